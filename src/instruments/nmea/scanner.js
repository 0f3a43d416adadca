import {bytesToLatin1} from '../../formats/bytes.js';

// The standard says 82, but an RTK receiver's GGA is longer than that.
const MAX_SENTENCE = 256;
const CHECKSUM_LENGTH = '*hh'.length;
const WINDOW_BYTES = 4096;
const PROPRIETARY = 'P'.charCodeAt(0);

const HEX = Array.from({length: 256}, (_, code) => parseInt(String.fromCharCode(code), 16));

/**
 * The XOR of the bytes from `first` up to `end`. Without a JIT a loop over bytes would be most of
 * the cost of a sentence, so this goes by little-endian words and folds the result into a byte.
 */
const xorOf = (words, first, end) => {
  const last = end >> 2;
  let i = first >> 2;
  const before = words[i] & ~(-1 << (8 * (first & 3)));
  let sum = before ^ (words[last] & ~(-1 << (8 * (end & 3))));
  for (; i + 3 < last; i += 4) sum ^= words[i] ^ words[i + 1] ^ words[i + 2] ^ words[i + 3];
  for (; i < last; i += 1) sum ^= words[i];
  sum ^= sum >> 16;
  return (sum ^ (sum >> 8)) & 0xff;
};

const codeOf = (type) =>
  (type.charCodeAt(0) << 16) | (type.charCodeAt(1) << 8) | type.charCodeAt(2);

/**
 * Finds NMEA sentences in a byte stream, however it is cut into packets and whatever binary lies
 * between them. `handlers` has, for a type such as `GGA`, a function of the whole sentence. One
 * with a bad or missing checksum is dropped.
 */
export const createScanner = (handlers) => {
  const byCode = new Map(Object.entries(handlers).map(([type, handle]) => [codeOf(type), handle]));
  const bytes = new Uint8Array(WINDOW_BYTES);
  const words = new Int32Array(bytes.buffer);
  let held = 0;

  /** Returns where an unfinished sentence starts, or the length if there is none. */
  const scan = (length) => {
    const text = bytesToLatin1(bytes.subarray(0, length));
    const lastStar = length - CHECKSUM_LENGTH;
    let star = -1;
    for (let start = text.indexOf('$'), next; start >= 0; start = next) {
      if (star < start) star = text.indexOf('*', start);
      if (star < 0 || star > lastStar) return text.lastIndexOf('$');
      next = text.indexOf('$', start + 1);
      const handle = byCode.get(
        (bytes[start + 3] << 16) | (bytes[start + 4] << 8) | bytes[start + 5],
      );
      const whole = (next < 0 || next > star) && star - start < MAX_SENTENCE;
      // A maker's own sentence may look like a standard type: $PGRMC.
      if (!handle || !whole || bytes[start + 1] === PROPRIETARY) continue;
      if (xorOf(words, start + 1, star) === HEX[bytes[star + 1]] * 16 + HEX[bytes[star + 2]]) {
        handle(text.slice(start, star + CHECKSUM_LENGTH));
      }
    }
    return length;
  };

  const push = (packet) => {
    for (let at = 0; at < packet.length;) {
      const part = packet.subarray(at, at + WINDOW_BYTES - held);
      bytes.set(part, held);
      at += part.length;
      const length = held + part.length;
      const unfinished = scan(length);
      held = length - unfinished < MAX_SENTENCE + CHECKSUM_LENGTH ? length - unfinished : 0;
      bytes.copyWithin(0, length - held, length);
    }
  };

  return {push};
};
