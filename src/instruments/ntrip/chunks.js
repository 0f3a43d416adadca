import {bytesToLatin1} from '../../formats/bytes.js';
import {Problem} from '../../survey/problem.js';

const LINE_FEED = 0x0a;
const MAX_SIZE_LINE = 1024;
const SIZE_LINE = /^([\da-f]{1,8})\s*(;.*)?$/i;

/** Takes HTTP's chunked encoding off a body. Bytes are passed on without waiting for a whole chunk. */
export const createChunkDecoder = ({onBody, onEnd}) => {
  let line = '';
  let remaining = 0;
  let ended = false;

  const finishLine = () => {
    const text = line.trim();
    line = '';
    if (text === '') return;
    const size = SIZE_LINE.exec(text);
    if (!size) throw new Problem('ntrip.garbled');
    remaining = parseInt(size[1], 16);
    ended = remaining === 0;
    if (ended) onEnd();
  };

  const takeLine = (bytes) => {
    const feed = bytes.indexOf(LINE_FEED);
    const count = feed < 0 ? bytes.length : feed + 1;
    if (line.length + count > MAX_SIZE_LINE) throw new Problem('ntrip.garbled');
    line += bytesToLatin1(bytes.subarray(0, count));
    if (feed >= 0) finishLine();
    return count;
  };

  const takeData = (bytes) => {
    const count = Math.min(remaining, bytes.length);
    remaining -= count;
    onBody(bytes.subarray(0, count));
    return count;
  };

  return (bytes) => {
    for (let at = 0; at < bytes.length && !ended;) {
      at += (remaining > 0 ? takeData : takeLine)(bytes.subarray(at));
    }
  };
};
