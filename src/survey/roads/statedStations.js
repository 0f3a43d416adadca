import {dec, storedMetres} from '../decimal.js';

/** Tables print stations to the centimetre at worst. */
const JUMP_M = 0.02;

/**
 * Where the `statedStation` that a file gives its elements does not follow from their lengths, as
 * station equations.
 */
export const stationJumps = (drafts, startStation) => {
  const jumps = [];
  let station = dec(startStation);
  let leadM = null;
  for (const {statedStation, length} of drafts) {
    const newLeadM = statedStation == null ? leadM : statedStation - station;
    if (leadM != null && Math.abs(newLeadM - leadM) > JUMP_M) {
      jumps.push({station: storedMetres(station), ahead: storedMetres(statedStation)});
    }
    leadM = newLeadM;
    station = station.plus(length);
  }
  return jumps;
};
