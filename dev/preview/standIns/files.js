import {bytesToHex} from '@noble/hashes/utils.js';

const STORE = 'files';

const openDatabase = (name) =>
  new Promise((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** The phone's private files, as blobs in IndexedDB. */
export const createFileStandIns = ({runId}) => {
  const opening = openDatabase(`${runId}-files`);

  const transact = async (work) => {
    const transaction = (await opening).transaction(STORE, 'readwrite');
    const request = work(transaction.objectStore(STORE));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  };

  const blobAt = (path) => transact((store) => store.get(path));
  const put = (path, parts) => transact((store) => store.put(new Blob(parts), path));

  const read = async (path, {start, end} = {}) => {
    const blob = await blobAt(path);
    return blob ? new Uint8Array(await blob.slice(start, end).arrayBuffer()) : null;
  };

  const remove = (path) =>
    transact((store) => {
      store.delete(IDBKeyRange.bound(`${path}/`, `${path}/\uffff`));
      return store.delete(path);
    });

  const files = {
    read,
    remove,
    size: async (path) => (await blobAt(path))?.size ?? null,
    write: (path, bytes) => put(path, [bytes]),
    append: async (path, bytes) => put(path, [(await blobAt(path)) ?? '', bytes]),
    move: async (from, to) => {
      await put(to, [await blobAt(from)]);
      await remove(from);
    },
    sha256: async (path) =>
      bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', await read(path)))),
    absolutePath: (path) => `/${path}`,
  };
  return {files};
};
