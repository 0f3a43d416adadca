import {createStore} from 'zustand/vanilla';
import {requireShareableSize} from '../../../formats/chunks.js';
import {Problem} from '../../../survey/problem.js';
import {MAX_SHARED_FILE_NAME} from '../../../survey/records/sync.js';
import {createEmitter} from '../../subscriptions.js';
import {asProblem} from '../cloud/remote.js';
import {failToStore} from '../store/table.js';
import {download} from './download.js';
import {filePath} from './paths.js';

/** Files that a project shares: on this device at once, and on its teammates' in time. */
export const createSharedFilesService = (services) => {
  const {uid, platform, network, store} = services;
  const {files} = platform;
  const state = createStore(() => ({version: 0}));
  const downloads = new Map();

  /** Resolves to the file's id once it is safe on this device. */
  const put = async ({projectId = null, name, bytes}) => {
    requireShareableSize(bytes.length);
    const id = store.newId();
    const path = filePath(uid, id);
    await files.write(path, bytes).catch(failToStore);
    try {
      const create = {
        id,
        projectId,
        name: name.slice(0, MAX_SHARED_FILE_NAME),
        size: bytes.length,
        sha256: await files.sha256(path),
      };
      await store.commit([{collection: 'files', create}]);
      return id;
    } catch (error) {
      await files.remove(path);
      throw error;
    }
  };

  const has = async (fileId) => (await files.size(filePath(uid, fileId))) !== null;

  const fetchMissing = async (wanted) => {
    if (await has(wanted.fileId)) return;
    if (wanted.projectId == null) throw new Problem('sharedFiles.gone');
    if (!network.state.getState().online) throw new Problem('sharedFiles.offline');
    await download(services, wanted);
    state.setState(({version}) => ({version: version + 1}));
  };

  /** Makes sure that the file is on this device. All who ask share one download. */
  const fetch = async (projectId, fileId, {onProgress} = {}) => {
    if (!downloads.has(fileId)) {
      const progress = createEmitter();
      const done = fetchMissing({projectId, fileId, onProgress: progress.emit});
      downloads.set(fileId, {progress, done: done.finally(() => downloads.delete(fileId))});
    }
    const {progress, done} = downloads.get(fileId);
    if (onProgress) progress.subscribe(onProgress);
    await done.catch((error) => Promise.reject(asProblem(error)));
  };

  const read = async (projectId, fileId, options) => {
    await fetch(projectId, fileId, options);
    return files.read(filePath(uid, fileId));
  };

  return {state, put, has, fetch, read};
};
