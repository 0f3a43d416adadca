import {dec, Decimal} from '../decimal.js';
import {deltas} from '../plane.js';
import {Problem} from '../problem.js';

// A line is `{from, n, e}`: a point on it and its unit direction. A circle is `{centre, radiusM}`.

// About 0.2″. Lines closer to parallel than this meet nowhere that can be trusted.
const PARALLEL = 1e-6;
// Distances that miss each other by less than this are taken to touch.
const TOUCH_M = 0.0005;

const between = (from, to) => {
  const span = deltas(from, to);
  if (span.distance.lt(TOUCH_M)) throw new Problem('calculations.samePlace');
  return span;
};

export const lineThrough = (from, to) => {
  const {dN, dE, distance} = between(from, to);
  return {from, n: dN.div(distance), e: dE.div(distance)};
};

export const lineAlong = (from, azimuthRad) => ({
  from,
  n: dec(Math.cos(azimuthRad)),
  e: dec(Math.sin(azimuthRad)),
});

/** The point `along` a line and `offset` to its right. */
export const pointOnLine = ({from, n, e}, along, offset = 0) => ({
  n: n.times(along).minus(e.times(offset)).plus(from.n),
  e: e.times(along).plus(n.times(offset)).plus(from.e),
});

/** The reverse of `pointOnLine`. */
export const placeOnLine = ({from, n, e}, point) => {
  const {dN, dE} = deltas(from, point);
  return {along: dN.times(n).plus(dE.times(e)), offset: dE.times(n).minus(dN.times(e))};
};

export const meetLines = (first, second) => {
  const sine = first.n.times(second.e).minus(first.e.times(second.n));
  if (sine.abs().lt(PARALLEL)) throw new Problem('calculations.parallel');
  return pointOnLine(first, placeOnLine(second, first.from).offset.div(sine));
};

/** Half the chord that lies `apart` from a circle's centre, either way; only one at a tangent. */
const halfChords = (radiusM, apart) => {
  const half = Decimal.max(0, dec(radiusM).pow(2).minus(apart.pow(2))).sqrt();
  return half.lt(TOUCH_M) ? [dec(0)] : [half.neg(), half];
};

/** One or two points, in the line's direction. */
export const meetLineAndCircle = (line, {centre, radiusM}) => {
  const {along, offset} = placeOnLine(line, centre);
  if (offset.abs().minus(radiusM).gt(TOUCH_M)) throw new Problem('calculations.noMeeting');
  return halfChords(radiusM, offset).map((half) => pointOnLine(line, along.plus(half)));
};

/** One or two points: left, then right, of the line from the first centre to the second. */
export const meetCircles = (first, second) => {
  const {distance} = between(first.centre, second.centre);
  const [r1, r2] = [dec(first.radiusM), dec(second.radiusM)];
  const gap = Decimal.max(distance.minus(r1).minus(r2), r1.minus(r2).abs().minus(distance));
  if (gap.gt(TOUCH_M)) throw new Problem('calculations.noMeeting');
  const along = r1.pow(2).minus(r2.pow(2)).plus(distance.pow(2)).div(distance.times(2));
  const base = lineThrough(first.centre, second.centre);
  return halfChords(r1, along).map((half) => pointOnLine(base, along, half));
};
