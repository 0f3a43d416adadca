import {storedMetres} from '../decimal.js';
import {deltas} from '../plane.js';
import {lineTarget} from './lines.js';
import {currentTarget, storedTarget} from './targets.js';

/** Target minus position, as decimals. A positive `dH` is fill; it is null with no elevation. */
export const stakeDeltas = (position, target, stakeTolM) => {
  const {dN, dE, dH, distance} = deltas(position, target);
  return {dN, dE, dH, distance, withinTol: distance.lte(stakeTolM)};
};

/** `cut`, `fill`, `grade` (to the millimetre) or null, for a target `dH` above the pole's tip. */
export const cutOrFill = (dH) => {
  if (dH == null) return null;
  if (Math.abs(dH) < 0.0005) return 'grade';
  return dH > 0 ? 'fill' : 'cut';
};

/** The fields of the stake record for an as-staked `point`. */
export const newStakeRecord = ({frame, stakeTolM, kind, target, line = null}, point) => {
  const {dN, dE, dH, withinTol} = stakeDeltas(point, target, stakeTolM);
  return {
    ...storedTarget(frame, target),
    pointId: point.id,
    kind,
    line,
    dN: storedMetres(dN),
    dE: storedMetres(dE),
    dH: storedMetres(dH),
    withinTol,
  };
};

/**
 * A stake record as it stands today, after any change of frame, pole height or tolerance:
 * `{point, target, dN, dE, dH, distance, withinTol}`. `getPoint(id)` gives the job's derived points.
 * Null once the as-staked point is deleted, or while it has no position.
 */
export const currentStake = (record, {frame, getPoint, stakeTolM}) => {
  const point = getPoint(record.pointId);
  if (point?.n == null || point.deleted) return null;
  const target = record.line
    ? {...lineTarget(frame, record.line, record.line.offset, point), name: record.targetName}
    : currentTarget(record, {frame, getPoint});
  if (target.n == null) return null;
  return {point, target, ...stakeDeltas(point, target, stakeTolM)};
};
