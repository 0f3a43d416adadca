import {createHash} from 'node:crypto';

const MAX_KEYS = 998;

const openRows = (rows, beforeWrite) => {
  const withinLimit = (keys) => {
    if (keys.length > MAX_KEYS) throw new Error('too many SQL variables');
    return keys;
  };
  const setMany = async (entries) => {
    const keys = withinLimit(Object.keys(entries));
    beforeWrite(keys);
    keys.forEach((key) => rows.set(key, entries[key]));
  };
  const removeMany = async (keys) => {
    beforeWrite(withinLimit(keys));
    keys.forEach((key) => rows.delete(key));
  };
  return {
    setMany,
    removeMany,
    getItem: async (key) => rows.get(key) ?? null,
    getMany: async (keys) =>
      Object.fromEntries(withinLimit(keys).map((key) => [key, rows.get(key) ?? null])),
    setItem: (key, value) => setMany({[key]: value}),
    removeItem: (key) => removeMany([key]),
    clear: async () => rows.clear(),
  };
};

const openFiles = (contents, beforeWrite) => {
  const write = async (path, bytes) => {
    beforeWrite([path]);
    contents.set(path, new Uint8Array(bytes));
  };
  return {
    write,
    read: async (path, {start, end} = {}) => contents.get(path)?.slice(start, end) ?? null,
    size: async (path) => contents.get(path)?.length ?? null,
    append: (path, bytes) =>
      write(path, Buffer.concat([contents.get(path) ?? new Uint8Array(), bytes])),
    move: async (from, to) => {
      await write(to, contents.get(from));
      contents.delete(from);
    },
    remove: async (path) => {
      for (const other of contents.keys()) {
        if (`${other}/`.startsWith(`${path}/`)) contents.delete(other);
      }
    },
    sha256: async (path) => createHash('sha256').update(contents.get(path)).digest('hex'),
    absolutePath: (path) => `/memory/${path}`,
  };
};

/**
 * A phone's AsyncStorage and files, which outlive the app. Set `disk.beforeWrite` to a function
 * that throws to make writes fail. `mount(guard)` gives one run of the app its adapters.
 */
export const createMemoryDisk = () => {
  const disk = {databases: new Map(), contents: new Map(), beforeWrite: null};
  disk.mount = (guard) => {
    const beforeWrite = (keys) => {
      guard?.();
      disk.beforeWrite?.(keys);
    };
    const openStorage = (name) => {
      if (!disk.databases.has(name)) disk.databases.set(name, new Map());
      return openRows(disk.databases.get(name), beforeWrite);
    };
    return {openStorage, files: openFiles(disk.contents, beforeWrite)};
  };
  return disk;
};
