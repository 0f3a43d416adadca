import {deflateSync, inflateSync} from 'fflate';
import {Problem} from '../survey/problem.js';

// A shared file travels in chunks. Each is compressed by itself, so a transfer can stop after any
// of them and go on later.

export const CHUNK_BYTES = 256 * 1024;

/** What cannot be compressed grows by a few bytes. */
export const MAX_PACKED_BYTES = CHUNK_BYTES + 1024;

const MAX_SHARED_FILE_MB = 64;
export const MAX_SHARED_FILE_BYTES = MAX_SHARED_FILE_MB * 2 ** 20;

export const requireShareableSize = (size) => {
  if (size < 0 || size > MAX_SHARED_FILE_BYTES) {
    throw new Problem('sharedFiles.tooLarge', {megabytes: MAX_SHARED_FILE_MB});
  }
};

export const chunkCount = (size) => Math.max(1, Math.ceil(size / CHUNK_BYTES));

export const chunkRange = (index, size) => ({
  start: index * CHUNK_BYTES,
  end: Math.min((index + 1) * CHUNK_BYTES, size),
});

export const packChunk = (bytes) => deflateSync(bytes, {level: 1});

export const damagedFile = () => new Problem('sharedFiles.damaged');

/** Never gives more than a chunk, whatever `packed` would expand to. */
export const unpackChunk = (packed) => {
  try {
    return inflateSync(packed, {out: new Uint8Array(CHUNK_BYTES)});
  } catch {
    throw damagedFile();
  }
};
