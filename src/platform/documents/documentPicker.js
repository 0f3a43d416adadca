/** The picker rejects when the user backs out; this gives null instead. */
export const unlessCancelled = (picker, dialog) =>
  dialog.catch((error) => {
    if (error?.code === picker.errorCodes.OPERATION_CANCELED) return null;
    throw error;
  });

/** Gives `pickDocument()`, which resolves to `{name, size, read(), release()}` or null. */
export const createDocumentPicker = ({picker, disk}) => {
  const copyToCache = async (uri) => {
    const files = [{uri, fileName: 'picked'}];
    const [copy] = await picker.keepLocalCopy({files, destination: 'cachesDirectory'});
    if (copy.status !== 'success') throw new Error(copy.copyError);
    return decodeURIComponent(copy.localUri.replace(/^file:\/*/, ''));
  };

  return async () => {
    const [chosen] = (await unlessCancelled(picker, picker.pick())) ?? [];
    if (!chosen) return null;

    // A cloud drive may not know a file's size until it has been fetched.
    let path = chosen.size == null ? await copyToCache(chosen.uri) : null;
    return {
      name: chosen.name ?? '',
      size: chosen.size ?? (await disk.size(path)),
      read: async () => {
        path ??= await copyToCache(chosen.uri);
        return disk.read(path);
      },
      release: () => path && disk.remove(path),
    };
  };
};
