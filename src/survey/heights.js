import {parseTypedNumber} from './typed.js';

/** By instrument: where the job remembers the typed height, and the metres that it may span. */
export const HEIGHTS = {
  gnss: {key: 'poleHeightM', min: 0, max: 10},
  // A prism can hang from a soffit.
  ts: {key: 'targetHeightM', min: -10, max: 10},
};

/** Where a job remembers the height in use, and what it starts as. A laser spot is on no pole. */
export const heightMemory = (job, source, reflectorless) =>
  source === 'ts' && reflectorless
    ? {key: 'spotHeightM', initialM: '0'}
    : {key: HEIGHTS[source].key, initialM: job.antennaHeightM};

/** The height in metres, or null where what was typed is not a plausible one. */
export const parseHeight = (typed, source) => {
  const {min, max} = HEIGHTS[source];
  const height = parseTypedNumber(typed);
  return height != null && height >= min && height <= max ? height : null;
};
