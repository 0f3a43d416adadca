import {Buffer} from 'buffer';

// Bytes cross to Android as base64, which takes the JavaScript thread, so they go in pieces.
const PIECE_BYTES = 192 * 1024;

/** The app's private files, by relative path. `fs` is @dr.pogodin/react-native-fs. */
export const createFiles = (fs, root = fs.DocumentDirectoryPath) => {
  const absolutePath = (path) => `${root}/${path}`;
  let writes = 0;

  /** In bytes, or null if there is no such file. */
  const size = async (path) =>
    (await fs.exists(absolutePath(path))) ? (await fs.stat(absolutePath(path))).size : null;

  /** The bytes from `start` up to `end`, or null if there is no such file. */
  const read = async (path, {start = 0, end = Infinity} = {}) => {
    const total = await size(path);
    if (total === null) return null;
    const bytes = new Uint8Array(Math.max(0, Math.min(end, total) - start));
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      const length = Math.min(PIECE_BYTES, bytes.length - at);
      const piece = await fs.read(absolutePath(path), length, start + at, 'base64');
      bytes.set(Buffer.from(piece, 'base64'), at);
    }
    return bytes;
  };

  /** Creates the file, and its folders, if need be. */
  const append = async (path, bytes) => {
    const file = absolutePath(path);
    await fs.mkdir(file.slice(0, file.lastIndexOf('/')));
    let at = 0;
    do {
      const length = Math.min(PIECE_BYTES, bytes.length - at);
      const piece = Buffer.from(bytes.buffer, bytes.byteOffset + at, length);
      await fs.appendFile(file, piece.toString('base64'), 'base64');
      at += length;
    } while (at < bytes.length);
  };

  const move = (from, to) => fs.moveFile(absolutePath(from), absolutePath(to));

  /** Removes a file or a whole folder, if it is there. */
  const remove = async (path) => {
    if (await fs.exists(absolutePath(path))) await fs.unlink(absolutePath(path));
  };

  /** Leaves either the whole new content at `path`, or what was there before. */
  const write = async (path, bytes) => {
    writes += 1;
    const temporary = `${path}.${writes}.tmp`;
    try {
      await remove(temporary);
      await append(temporary, bytes);
      await move(temporary, path);
    } finally {
      await remove(temporary);
    }
  };

  const sha256 = (path) => fs.hash(absolutePath(path), 'sha256');

  return {size, read, append, move, remove, write, sha256, absolutePath};
};
