import {bytesToLatin1} from '../bytes.js';

const SENTINEL = 'AutoCAD Binary DXF\r\n\x1a\0';
const BATCH = 4096;
const WIDE_CODE_MARK = 255;

// The kind of value that each range of group codes carries. Every other code carries a string.
const RANGES = {
  double: [10, 59, 110, 149, 210, 239, 460, 469, 1010, 1059],
  short: [60, 79, 170, 179, 270, 289, 370, 389, 400, 409, 1060, 1070],
  long: [90, 99, 420, 429, 440, 459, 1071, 1071],
  huge: [160, 169],
  byte: [290, 299],
  chunk: [310, 319, 1004, 1004],
};

const KINDS = new Array(1072);
for (const [kind, ends] of Object.entries(RANGES)) {
  for (let i = 0; i < ends.length; i += 2) KINDS.fill(kind, ends[i], ends[i + 1] + 1);
}

export const isBinaryDxf = (bytes) =>
  bytesToLatin1(bytes.subarray(0, SENTINEL.length)) === SENTINEL;

/** Past the end of the file, numbers read as NaN and `at` keeps counting. */
const createCursor = (bytes) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const number = (getter, size) => () => {
    cursor.at += size;
    return cursor.at <= bytes.length ? view[getter](cursor.at - size, true) : NaN;
  };
  const cursor = {
    at: SENTINEL.length,
    double: number('getFloat64', 8),
    short: number('getInt16', 2),
    long: number('getInt32', 4),
    huge: number('getInt32', 8),
    byte: number('getUint8', 1),
    chunk: () => {
      cursor.at += 1 + (bytes[cursor.at] ?? 0);
      return '';
    },
    string: () => {
      const start = cursor.at;
      const zero = bytes.indexOf(0, start);
      cursor.at = (zero < 0 ? bytes.length : zero) + 1;
      return bytesToLatin1(bytes.subarray(start, cursor.at - 1));
    },
  };
  return cursor;
};

/** Yields a binary DXF in the same batches as `textTags`. */
export function* binaryTags(bytes) {
  const cursor = createCursor(bytes);
  const narrowCode = () => {
    const code = cursor.byte();
    return code === WIDE_CODE_MARK ? cursor.short() : code;
  };
  // The first code is 0. Up to R12 it takes one byte, and after that two.
  const readCode = bytes[cursor.at + 1] === 0 ? cursor.short : narrowCode;
  while (cursor.at < bytes.length) {
    const tags = [];
    while (tags.length < BATCH && cursor.at < bytes.length) {
      const code = readCode();
      const value = cursor[KINDS[code] ?? 'string']();
      if (cursor.at <= bytes.length) tags.push(code, value);
    }
    yield {tags, progress: Math.min(1, cursor.at / bytes.length)};
  }
}
