import {createStore} from 'zustand/vanilla';
import {Problem} from '../../../survey/problem.js';

export const createSharedFilesService = ({uid, platform, store}) => {
  const state = createStore(() => ({version: 0}));
  const pathOf = (fileId) => `${uid}/shared/${fileId}`;

  const put = async ({projectId, name, bytes}) => {
    const id = store.newId();
    await platform.files.write(pathOf(id), bytes);
    const sha256 = await platform.files.sha256(pathOf(id));
    await store.commit([
      {collection: 'files', create: {id, projectId, name, size: bytes.length, sha256}},
    ]);
    return id;
  };

  const read = async (projectId, fileId) => {
    const bytes = await platform.files.read(pathOf(fileId));
    if (!bytes) throw new Problem('sharedFiles.offline');
    return bytes;
  };

  return {state, put, read};
};
