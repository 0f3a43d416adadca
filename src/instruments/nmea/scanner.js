import {bytesToLatin1, joinBytes, NO_BYTES} from '../bytes.js';

// The standard says 82, but an RTK receiver's GGA is longer than that.
const MAX_SENTENCE = 256;
const CHECKSUM_LENGTH = '*hh'.length;

const HEX = Array.from({length: 256}, (_, code) => parseInt(String.fromCharCode(code), 16));

const checksumHolds = (bytes, start, star) => {
  let sum = 0;
  let i = start + 1;
  // Without a JIT the loop's own bookkeeping is most of its cost, so it takes four bytes a turn.
  for (const last = star - 3; i < last; i += 4) {
    sum ^= bytes[i] ^ bytes[i + 1] ^ bytes[i + 2] ^ bytes[i + 3];
  }
  for (; i < star; i += 1) sum ^= bytes[i];
  return sum === HEX[bytes[star + 1]] * 16 + HEX[bytes[star + 2]];
};

/**
 * Finds NMEA sentences in a byte stream, however it is cut into packets and whatever binary lies
 * between them. `handlers` maps a type, such as `GGA`, to a function of the whole sentence. One
 * with a bad or missing checksum is dropped.
 */
export const createScanner = (handlers) => {
  let unfinished = NO_BYTES;

  const push = (packet) => {
    const bytes = unfinished.length > 0 ? joinBytes([unfinished, packet]) : packet;
    const text = bytesToLatin1(bytes);
    const lastStar = text.length - CHECKSUM_LENGTH;
    let start = text.indexOf('$');
    let star = -1;
    while (start >= 0) {
      if (star < start) star = text.indexOf('*', start);
      if (star < 0 || star > lastStar) break;
      const next = text.indexOf('$', start + 1);
      const handle = handlers.get(text.slice(start + 3, start + 6));
      const whole = (next < 0 || next > star) && star - start < MAX_SENTENCE;
      // A maker's own sentences start with P, and may look like a standard type: $PGRMC.
      if (handle && whole && text[start + 1] !== 'P' && checksumHolds(bytes, start, star)) {
        handle(text.slice(start, star + CHECKSUM_LENGTH));
      }
      start = next;
    }
    const tail = start < 0 ? NO_BYTES : bytes.subarray(text.lastIndexOf('$'));
    unfinished = tail.length < MAX_SENTENCE + CHECKSUM_LENGTH ? tail : NO_BYTES;
  };

  return {push};
};
