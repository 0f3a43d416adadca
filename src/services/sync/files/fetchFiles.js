import {authorOf} from '../../../survey/sync/envelope.js';

// Trying again would not help. Whoever opens such a file is told why.
const LASTING = ['sharedFiles.damaged', 'sharedFiles.tooLarge'];

const FRESH_MS = 7 * 24 * 3600 * 1000;
const SMALL_BYTES = 5 * 2 ** 20;

/** The server's files are reports. They pile up, and no field work needs them, so most wait for a tap. */
const isWanted = ({ops, size, createdAt}, now) =>
  authorOf(ops[0]) !== 'server' || (size <= SMALL_BYTES && now - createdAt < FRESH_MS);

/** Fetches the project's files one at a time, as they become known. Returns how to stop. */
export const fetchFiles = ({store, sharedFiles, clock}, projectId, {onProgress, onError}) => {
  const view = store.view('files', projectId);
  let queue = Promise.resolve();
  let stopped = false;

  const fetchOne = async ({id, name}) => {
    if (stopped || (await sharedFiles.has(id))) return;
    try {
      await sharedFiles.fetch(projectId, id, {
        onProgress: (progress) => onProgress({name, progress}),
      });
    } finally {
      onProgress(null);
    }
  };

  const enqueue = (manifest) => {
    if (!isWanted(manifest, clock.now())) return;
    queue = queue
      .then(() => fetchOne(manifest))
      .catch((error) => LASTING.includes(error.key) || onError(error));
  };

  view.records.forEach(enqueue);
  const unsubscribe = view.subscribe(({changed}) => changed.forEach(enqueue));
  return () => {
    stopped = true;
    unsubscribe();
    view.release();
  };
};
