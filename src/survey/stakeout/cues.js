import {moveOf} from './guide.js';

const PAUSE_MS = {far: 5000, close: 3000};

/** Having arrived, the pole must stray this many tolerances before arriving counts again. */
const STRAY_TOLERANCES = 2;

/** A move this much smaller than the other is not worth a word. */
const MINOR_SHARE = 0.2;

/** A distance as coarse as a person would call it out: `{unit, count}`. */
export const spokenAmount = (metres) => {
  if (metres >= 9.95) return {unit: 'metres', count: Math.round(metres)};
  if (metres >= 0.995) return {unit: 'metres', count: Math.round(metres * 10) / 10};
  if (metres >= 0.0095) return {unit: 'centimetres', count: Math.round(metres * 100)};
  return {unit: 'millimetres', count: Math.round(metres * 1000)};
};

const spokenMoves = (reading) => {
  const moves = [moveOf(reading, 'ahead'), moveOf(reading, 'right')];
  const longestM = Math.max(moves[0].metres, moves[1].metres);
  return moves
    .filter(({metres}) => metres.gte(longestM * MINOR_SHARE))
    .map(({word, metres}) => ({word, ...spokenAmount(metres.toNumber())}));
};

/**
 * Decides when to interrupt someone who is walking to a target. Give it each reading and the time;
 * it answers `{pulse, say}`. `pulse` is `close`, `arrived` or null. `say` is `arrived`, a list of
 * moves, or null. It repeats nothing and leaves time to act between sentences.
 */
export const createCueTimer = () => {
  let wasClose = false;
  let arrived = false;
  let last = {atMs: -Infinity, words: null};

  const directions = (reading, nowMs, urgent) => {
    if (!urgent && nowMs - last.atMs < PAUSE_MS[reading.close ? 'close' : 'far']) return null;
    const moves = spokenMoves(reading);
    const words = JSON.stringify(moves);
    if (words === last.words) return null;
    last = {atMs: nowMs, words};
    return moves;
  };

  return (reading, stakeTolM, nowMs) => {
    const entered = reading.close && !wasClose;
    wasClose = reading.close;
    if (reading.arrived && !arrived) {
      arrived = true;
      last = {atMs: nowMs, words: null};
      return {pulse: 'arrived', say: 'arrived'};
    }
    if (reading.distance.gt(stakeTolM * STRAY_TOLERANCES)) arrived = false;
    return {
      pulse: entered ? 'close' : null,
      say: arrived || reading.withinTol ? null : directions(reading, nowMs, entered),
    };
  };
};
