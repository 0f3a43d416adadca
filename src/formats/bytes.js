import {strFromU8, strToU8} from 'fflate';

/** One character per byte, so that an index into the text is also an index into the bytes. */
export const bytesToLatin1 = (bytes) => strFromU8(bytes, true);

export const latin1ToBytes = (text) => strToU8(text, true);

export const NO_BYTES = new Uint8Array(0);

export const joinBytes = (parts) => {
  const filled = parts.filter((part) => part.length > 0);
  if (filled.length === 1) return filled[0];
  const joined = new Uint8Array(filled.reduce((size, part) => size + part.length, 0));
  let at = 0;
  for (const part of filled) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
};
