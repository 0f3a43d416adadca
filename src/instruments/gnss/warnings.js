import {hasPosition} from '../nmea/epoch.js';

export const MAX_CORRECTION_AGE_S = 10;

export const hasOldCorrections = (epoch) => epoch?.correctionAgeS > MAX_CORRECTION_AGE_S;

/** What is wrong with a connected receiver's output, as keys under `gnss.warning`. */
export const outputWarnings = (epoch) => {
  if (!epoch) return ['silent'];
  if (!hasPosition(epoch)) return ['noFix'];
  return [
    epoch.h === null && 'noHeight',
    epoch.hPrecM === null && 'noPrecision',
    epoch.coarse && 'coarse',
  ].filter(Boolean);
};
