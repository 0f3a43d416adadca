import {joinBytes} from '../../formats/bytes.js';
import {basePosition, createFramer} from '../../instruments/rtcm/frames.js';
import {pause} from '../../survey/slices.js';

const STALE_MS = 2000;
const MAX_QUEUED_BYTES = 32_768;
const WRITE_BYTES = 1024;

// Behind most radios is a 115,200-baud serial port with a small buffer. BLE carries less.
const BYTES_PER_SECOND = {classic: 11_000, tcp: 11_000, ble: 4000};

/**
 * Passes one caster stream to the receiver, in order and no faster than it can take it. When the
 * link cannot keep up, the oldest frames go, whole: late corrections are worse than missing ones.
 */
export const createCorrectionRelay = (link, {isReady, onBase}) => {
  let queue = [];
  let queuedBytes = 0;
  let writing = false;
  let isRtcm3 = false;

  const takeOldest = () => {
    const {bytes} = queue.shift();
    queuedBytes -= bytes.length;
    return bytes;
  };

  const dropStale = () => {
    const oldest = Date.now() - STALE_MS;
    while (queue.length > 0 && (queue[0].at < oldest || queuedBytes > MAX_QUEUED_BYTES)) {
      takeOldest();
    }
  };

  const enqueue = (bytes) => {
    queue.push({bytes, at: Date.now()});
    queuedBytes += bytes.length;
  };

  const clear = () => {
    queue = [];
    queuedBytes = 0;
  };

  const nextWrite = () => {
    const frames = [takeOldest()];
    let size = frames[0].length;
    while (queue.length > 0 && size + queue[0].bytes.length <= WRITE_BYTES) {
      size += queue[0].bytes.length;
      frames.push(takeOldest());
    }
    return joinBytes(frames);
  };

  const drain = async () => {
    writing = true;
    while (queue.length > 0 && isReady()) {
      const bytes = nextWrite();
      const rate = BYTES_PER_SECOND[link.state.getState().device.transport];
      // A failed write means a lost link, which reconnects by itself.
      await Promise.all([link.write(bytes).catch(clear), pause((1000 * bytes.length) / rate)]);
      dropStale();
    }
    clear();
    writing = false;
  };

  const framer = createFramer({
    onFrame: (frame) => {
      isRtcm3 = true;
      enqueue(frame);
      const base = basePosition(frame);
      if (base) onBase(base);
    },
    // RTCM 2 and CMR streams pass as they are. Between RTCM 3 frames, other bytes are damage.
    onOther: (bytes) => isRtcm3 || enqueue(bytes),
  });

  const push = (bytes) => {
    framer.push(bytes);
    dropStale();
    if (!writing) drain();
  };

  return {push};
};
