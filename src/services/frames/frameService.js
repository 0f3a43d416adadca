import {createStore} from 'zustand/vanilla';
import {unpackGrid} from '../../formats/geoid/packed.js';
import {resolveFrame} from '../../survey/frame/index.js';
import {findGeoidFile} from '../../survey/geoid/choice.js';
import {Problem} from '../../survey/problem.js';

export const createFrameService = ({store, sharedFiles, geoids}) => {
  const state = createStore(() => ({version: 0}));
  const grids = new Map();

  const loadGeoid = async ({id, name, sha256, projectId, storagePath}) => {
    try {
      if (!grids.has(sha256)) {
        grids.set(sha256, unpackGrid(await sharedFiles.read(projectId, storagePath)));
      }
      return {id, name, sha256, grid: grids.get(sha256)};
    } catch (error) {
      if (error instanceof Problem) return null;
      throw error;
    }
  };

  /** The job's frame, with its geoid if that is on the device. */
  const resolve = async (job) => {
    const file = await findGeoidFile(job, {
      get: (id) => store.get('geoidFiles', id),
      list: () => geoids.list(job.projectId),
    });
    return resolveFrame(job, file && (await loadGeoid(file)));
  };

  return {state, resolve};
};
