import {hasPosition} from './epoch.js';
import {createNmeaReader} from './reader.js';

const SLICE_BYTES = 8192;

/** Sliceable work that gives the epochs of a receiver's log that have a position. */
export function* readNmeaLog(bytes) {
  const epochs = [];
  const reader = createNmeaReader({onEpoch: (epoch) => hasPosition(epoch) && epochs.push(epoch)});
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    reader.push(bytes.subarray(at, at + SLICE_BYTES));
    yield at / bytes.length;
  }
  reader.flush();
  return epochs;
}
