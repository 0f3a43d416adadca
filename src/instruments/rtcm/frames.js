import {joinBytes, NO_BYTES} from '../../formats/bytes.js';

const PREAMBLE = 0xd3;
const HEADER_BYTES = 3;
const CRC_BYTES = 3;

const CRC_TABLE = Array.from({length: 256}, (_, byte) => {
  let crc = byte << 16;
  for (let bit = 0; bit < 8; bit += 1) crc = (crc << 1) ^ (crc & 0x800000 ? 0x1864cfb : 0);
  return crc;
});

/** CRC-24Q. Over a whole good frame it is 0. */
export const crc24q = (bytes) => {
  let crc = 0;
  for (let i = 0; i < bytes.length; i += 1) {
    crc = ((crc << 8) & 0xffffff) ^ CRC_TABLE[(crc >> 16) ^ bytes[i]];
  }
  return crc;
};

/** The message number, or null for an empty frame, which casters send to keep a line open. */
export const frameType = (frame) =>
  frame.length >= HEADER_BYTES + 2 + CRC_BYTES ? (frame[3] << 4) | (frame[4] >> 4) : null;

/** Where a frame that starts `at` would end: past the bytes if more must come, or -1 if none can. */
const frameEnd = (bytes, at) => {
  if (at + HEADER_BYTES > bytes.length) return Infinity;
  if (bytes[at + 1] > 0b11) return -1;
  return at + HEADER_BYTES + ((bytes[at + 1] << 8) | bytes[at + 2]) + CRC_BYTES;
};

/** Cuts a byte stream into RTCM 3 frames with a good CRC, and whatever else lies between them. */
export const createFramer = ({onFrame, onOther}) => {
  let unfinished = NO_BYTES;

  const scan = (bytes, isLast) => {
    let taken = 0;
    const skipTo = (end) => end > taken && onOther?.(bytes.subarray(taken, end));
    let at = bytes.indexOf(PREAMBLE);
    while (at >= 0) {
      const end = frameEnd(bytes, at);
      if (end > bytes.length && !isLast) break;
      const good = end > 0 && end <= bytes.length && crc24q(bytes.subarray(at, end)) === 0;
      if (good) {
        skipTo(at);
        onFrame(bytes.subarray(at, end));
        taken = end;
      }
      at = bytes.indexOf(PREAMBLE, good ? end : at + 1);
    }
    skipTo(at < 0 ? bytes.length : at);
    unfinished = at < 0 ? NO_BYTES : bytes.subarray(at);
  };

  return {
    push: (packet) => scan(joinBytes([unfinished, packet]), false),
    end: () => scan(unfinished, true),
  };
};

/** A signed field of the payload. At 38 bits it is too wide for the bitwise operators. */
const signedField = (frame, offset, width) => {
  const bitAt = (index) => (frame[HEADER_BYTES + (index >> 3)] >> (7 - (index & 7))) & 1;
  let value = -bitAt(offset);
  for (let i = 1; i < width; i += 1) value = value * 2 + bitAt(offset + i);
  return value;
};

const STATION_TYPES = [1005, 1006];
const STATION_PAYLOAD_BYTES = 19;

/** The base's Earth-centred `{x, y, z}` in metres, or null if the frame does not give it. */
export const basePosition = (frame) => {
  const long = frame.length >= HEADER_BYTES + STATION_PAYLOAD_BYTES + CRC_BYTES;
  if (!long || !STATION_TYPES.includes(frameType(frame))) return null;
  const [x, y, z] = [34, 74, 114].map((offset) => signedField(frame, offset, 38) / 10_000);
  return {x, y, z};
};
