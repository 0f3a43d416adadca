import {createStore} from 'zustand/vanilla';
import {unpackGrid} from '../../formats/geoid/packed.js';
import {resolveFrame} from '../../survey/frame/index.js';
import {stopAll} from '../subscriptions.js';

export const createFrameService = ({store, sharedFiles, geoids}) => {
  /** `version` rises when a job's frame may resolve differently: a geoid has come or gone. */
  const state = createStore(() => ({version: 0}));
  const grids = new Map();
  const awaited = new Set();

  const announce = () => state.setState(({version}) => ({version: version + 1}));
  const stops = [
    store.watch('geoidFiles', announce),
    sharedFiles.state.subscribe(() => awaited.size > 0 && announce()),
  ];

  // A job opens without waiting for a download. Sync fetches the file, and then `version` rises.
  const loadGeoid = async ({id, name, sha256, projectId, storagePath}) => {
    if (!grids.has(sha256)) {
      awaited.add(sha256);
      if (!(await sharedFiles.has(storagePath))) return null;
      grids.set(sha256, unpackGrid(await sharedFiles.read(projectId, storagePath)));
      awaited.delete(sha256);
    }
    return {id, name, sha256, grid: grids.get(sha256)};
  };

  /** The job's frame, with its geoid if that has reached this device. */
  const resolve = async (job) => {
    const file = await geoids.fileOf(job);
    return resolveFrame(job, file && (await loadGeoid(file)));
  };

  return {state, resolve, dispose: () => stopAll(stops)};
};
