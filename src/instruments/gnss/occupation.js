import {groundDistanceM} from '../../survey/crs/earth.js';
import {Problem} from '../../survey/problem.js';
import {hasPosition} from '../nmea/epoch.js';

// Fixed epochs further apart than both of these are two places, and their mean is neither.
const MOVED_M = 0.1;
const MOVED_SIGMAS = 5;

/** Gathers the epochs of one measurement, until it has `epochs` of them over `minSeconds`. */
export const createOccupation = ({epochs: wanted = 1, minSeconds = 0}) => {
  const epochs = [];
  let firstFixed = null;
  let elapsedMs = 0;

  const requireStill = (epoch) => {
    firstFixed ??= epoch;
    const sigmaM = Math.max(firstFixed.hPrecM ?? 0, epoch.hPrecM ?? 0);
    const movedM = groundDistanceM(firstFixed, epoch);
    if (movedM > Math.max(MOVED_M, MOVED_SIGMAS * sigmaM)) {
      throw new Problem('gnss.moved', {distance: movedM.toFixed(2)});
    }
  };

  /** Returns the progress, which is 1 once there are enough. Throws if the epoch spoils it. */
  const add = (epoch) => {
    if (!hasPosition(epoch)) throw new Problem('gnss.fixLost');
    if (epoch.solution === 'fixed') requireStill(epoch);
    const previous = epochs.at(-1) ?? epoch;
    elapsedMs += Math.max(0, epoch.timeMs - previous.timeMs);
    epochs.push(epoch);
    return Math.min(1, epochs.length / wanted, minSeconds > 0 ? elapsedMs / 1000 / minSeconds : 1);
  };

  return {epochs, add};
};
