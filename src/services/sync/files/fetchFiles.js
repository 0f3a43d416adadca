// Trying again would not help. Whoever opens such a file is told why.
const LASTING = ['sharedFiles.damaged', 'sharedFiles.tooLarge'];

/** Fetches the project's files one at a time, as they become known. Returns how to stop. */
export const fetchFiles = ({store, sharedFiles}, projectId, {onProgress, onError}) => {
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
