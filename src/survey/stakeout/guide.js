import {aheadAndRight, azimuthBetween, roughDistance} from '../plane.js';
import {stakeDeltas} from './stakes.js';

/** The bullseye opens at `CLOSE_M` and stays until `LEAVE_M`, so that it never flickers. */
export const CLOSE_M = 1;
export const LEAVE_M = 1.3;

/** A shorter move is a swaying pole or the receiver's noise, and tells nothing of the way walked. */
const STRIDE_M = 0.6;

export const NO_GUIDE = {reading: null, close: false, trail: null, travelRad: null};

const travel = ({trail, travelRad}, position, close) => {
  if (!trail || close) return {trail: position, travelRad};
  if (roughDistance(trail, position) < STRIDE_M) return {trail, travelRad};
  return {trail: position, travelRad: azimuthBetween(trail, position)};
};

const towards = (from, to) =>
  to && roughDistance(from, to) >= STRIDE_M ? azimuthBetween(from, to) : null;

/** Which way the user faces, or null for north. Near the target no choice depends on the pole. */
const FACING = {
  north: () => null,
  travel: ({travelRad}) => travelRad,
  reference: ({close, position, target, reference}) =>
    towards(close ? target : position, reference),
  along: ({target}) => target.azimuthRad ?? null,
};

/**
 * The guide after one more `position`. Its `reading` has the stake deltas, and the move to make
 * as `ahead` and `right` of `facingRad`; where that is null they are north and east.
 * It has `arrived` when within tolerance, unless the position is `doubtful`, as a float one is.
 */
export const advanceGuide = (
  guide,
  {position, doubtful, target, stakeTolM, orientation, reference},
) => {
  if (position?.n == null || target?.n == null) return {...guide, reading: null};
  const deltas = stakeDeltas(position, target, stakeTolM);
  const close = deltas.distance.lte(guide.close ? LEAVE_M : CLOSE_M);
  const {trail, travelRad} = travel(guide, position, close && guide.close);
  const facingRad = FACING[orientation]({travelRad, close, position, target, reference});
  const move = aheadAndRight({...position, azimuthRad: facingRad ?? 0}, target);
  const arrived = deltas.withinTol && !doubtful;
  return {
    close,
    trail,
    travelRad,
    reading: {...deltas, ...move, facingRad, close, arrived, target},
  };
};

const WORDS = {
  compass: {ahead: ['north', 'south'], right: ['east', 'west']},
  facing: {ahead: ['forward', 'back'], right: ['right', 'left']},
};

/** A reading's move along one axis, `ahead` or `right`, as a `word` and unsigned `metres`. */
export const moveOf = (reading, axis) => {
  const words = WORDS[reading.facingRad == null ? 'compass' : 'facing'][axis];
  return {word: words[reading[axis].lt(0) ? 1 : 0], metres: reading[axis].abs()};
};
