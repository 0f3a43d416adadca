import {bytesToLatin1} from '../bytes.js';

const CHUNK_BYTES = 8192;
const LINE_FEED = 10;

/**
 * Yields a text DXF as batches of `{tags: [code, value, code, value…], progress}`. Each byte
 * becomes one character, and a value may still end in a carriage return.
 */
export function* textTags(bytes) {
  const lineEnd = bytes.subarray(0, CHUNK_BYTES).includes(LINE_FEED) ? '\n' : '\r';
  let unfinished = '';
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    const tags = bytesToLatin1(bytes.subarray(at, at + CHUNK_BYTES)).split(lineEnd);
    tags[0] = unfinished + tags[0];
    if (at + CHUNK_BYTES < bytes.length) unfinished = tags.pop();
    yield {tags, progress: at / bytes.length};
  }
}
