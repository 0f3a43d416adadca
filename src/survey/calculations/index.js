import {dec, Decimal, raised} from '../decimal.js';
import {azimuthBetween, deltas, pointAlong, toDegrees, toRadians} from '../plane.js';
import {Problem} from '../problem.js';
import {
  lineAlong,
  lineThrough,
  meetCircles,
  meetLineAndCircle,
  meetLines,
  placeOnLine,
  pointOnLine,
} from './intersections.js';
import {measurePolygon} from './polygon.js';

const inverse = ([from, to], _, scale) => {
  const {dN, dE, dH, distance} = deltas(from, to);
  const apart = !distance.isZero();
  const groundDistance = distance.div(scale);
  return {
    figures: {
      distance,
      azimuth: apart ? toDegrees(azimuthBetween(from, to)) : null,
      dN,
      dE,
      dH,
      grade: dH && apart ? dH.div(groundDistance).times(100) : null,
      groundDistance,
      slopeDistance: dH && Decimal.hypot(groundDistance, dH),
    },
  };
};

const area = (corners, _, scale) => {
  const {areaM2, perimeterM} = measurePolygon(corners);
  return {
    figures: {area: areaM2, perimeter: perimeterM, groundArea: areaM2.div(scale).div(scale)},
  };
};

const polar = ([from], {azimuth, distance, dH}) => {
  const elev = dH == null ? null : raised(from.elev, dH);
  return {places: [{...pointAlong(from, toRadians(azimuth), distance), elev}]};
};

const offset = ([a, b], {along, right}) => ({
  places: [pointOnLine(lineThrough(a, b), along, right ?? 0)],
});

const lines = ([a, b, c, d]) => ({places: [meetLines(lineThrough(a, b), lineThrough(c, d))]});

/** A bearing points one way, so a meeting behind its start is not a solution. */
const aheadOf = (rays, places) => {
  const ahead = places.filter((place) =>
    rays.every((ray) => placeOnLine(ray, place).along.gt(-1e-6)),
  );
  if (ahead.length === 0) throw new Problem('calculations.behind');
  return {places: ahead};
};

const bearings = ([a, b], {azimuthA, azimuthB}) => {
  const rays = [lineAlong(a, toRadians(azimuthA)), lineAlong(b, toRadians(azimuthB))];
  return aheadOf(rays, [meetLines(...rays)]);
};

const distances = ([a, b], {distanceA, distanceB}) => ({
  places: meetCircles({centre: a, radiusM: distanceA}, {centre: b, radiusM: distanceB}),
});

const bearingDistance = ([a, b], {azimuthA, distanceB}) => {
  const ray = lineAlong(a, toRadians(azimuthA));
  return aheadOf([ray], meetLineAndCircle(ray, {centre: b, radiusM: distanceB}));
};

/**
 * Each takes so many `points` (an area takes any number) and some typed `inputs`, each of a kind:
 * an 'angle', a 'length' over zero, a 'signed' length, an 'offset' that may be left out, or a 'rise'.
 */
export const CALCULATIONS = {
  inverse: {points: 2, inputs: {}, solve: inverse},
  area: {points: null, inputs: {}, solve: area},
  polar: {points: 1, inputs: {azimuth: 'angle', distance: 'length', dH: 'rise'}, solve: polar},
  offset: {points: 2, inputs: {along: 'signed', right: 'offset'}, solve: offset},
  lines: {points: 4, inputs: {}, solve: lines},
  bearings: {points: 2, inputs: {azimuthA: 'angle', azimuthB: 'angle'}, solve: bearings},
  distances: {points: 2, inputs: {distanceA: 'length', distanceB: 'length'}, solve: distances},
  bearingDistance: {
    points: 2,
    inputs: {azimuthA: 'angle', distanceB: 'length'},
    solve: bearingDistance,
  },
};

export const isHorizontalLength = (kind) => kind !== 'angle' && kind !== 'rise';

/**
 * Gives `{figures}`, or `{places}` with one or two solutions, or throws a `Problem`. `scale` is the
 * job's grid metres per ground metre; with `onGround`, typed lengths were taped and are scaled by it.
 */
export const calculate = (name, {points, values = {}, scale = 1, onGround = false}) => {
  const {inputs, solve} = CALCULATIONS[name];
  const onGrid = Object.entries(values).map(([input, value]) => {
    const taped = onGround && value != null && isHorizontalLength(inputs[input]);
    return [input, taped ? dec(value).times(scale) : value];
  });
  return solve(points, Object.fromEntries(onGrid), scale);
};
