import {totalOf} from '../survey/numbers.js';
import {Problem} from '../survey/problem.js';
import {joinBytes} from './bytes.js';
import {decodeText, encodeText} from './text.js';

// An imported drawing is stored as its arrays, end to end, so that opening it parses almost
// nothing. A table of 32-bit words comes first: the mark, the version, and the size of each part.

const MARK = 0x57445254;
const VERSION = 1;
const TABLE_BYTES = 24;

const bytesOf = (array) => new Uint8Array(array.buffer, array.byteOffset, array.byteLength);

export const packDrawing = ({vertices, shapes, textLayouts, layers, texts}) => {
  const words = encodeText(JSON.stringify({layers, texts}));
  const parts = [vertices, shapes, textLayouts, words].map(bytesOf);
  const table = Uint32Array.of(MARK, VERSION, ...parts.map(({length}) => length));
  return joinBytes([bytesOf(table), ...parts]);
};

export const unpackDrawing = (bytes) => {
  const {buffer, byteOffset} = bytes.byteOffset % 8 === 0 ? bytes : new Uint8Array(bytes);
  const table =
    bytes.length < TABLE_BYTES ? [] : new Uint32Array(buffer, byteOffset, TABLE_BYTES / 4);
  const [mark, version, ...sizes] = table;
  const isWhole = TABLE_BYTES + totalOf(sizes) === bytes.length;
  if (mark !== MARK || version !== VERSION || !isWhole) throw new Problem('drawings.unreadable');

  let at = byteOffset + TABLE_BYTES;
  const next = (Kind, i) => {
    at += sizes[i];
    return new Kind(buffer, at - sizes[i], sizes[i] / Kind.BYTES_PER_ELEMENT);
  };
  const kinds = [Float64Array, Int32Array, Float32Array, Uint8Array];
  const [vertices, shapes, textLayouts, words] = kinds.map(next);
  const {layers, texts} = JSON.parse(decodeText(words, 'UTF-8'));
  return {layers, shapes, vertices, texts, textLayouts};
};
