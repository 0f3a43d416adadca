import {toDegrees, toRadians} from '../plane.js';
import {kinkBetween, roadOf} from './road.js';
import {byStation, ROUNDING_M} from './search.js';
import {roughPoint, shapeOf} from './shape.js';

/** One minute of arc moves a peg 15 m from the centreline by 4 mm. */
const KINK_RAD = toRadians(1 / 60);
const COORDINATE_STEP_M = 0.001;
const OVERLAP_M = 0.05;

/** A short element's direction is only as good as the rounded coordinates that gave it. */
export const isKink = (before, after) => {
  const doubtRad = COORDINATE_STEP_M / Math.min(before.length, after.length);
  return Math.abs(kinkBetween(before, after)) > Math.max(KINK_RAD, doubtRad);
};

const gapBetween = (before, after) => {
  const start = {n: before.start.n - after.start.n, e: before.start.e - after.start.e};
  const {n, e} = roughPoint(shapeOf(before), start, Number(before.length));
  return Math.hypot(n, e);
};

const jointFindings = (before, after) => {
  const station = after.startStation;
  const metres = gapBetween(before, after);
  const degrees = Math.abs(toDegrees(kinkBetween(before, after)));
  return [
    metres > ROUNDING_M && {kind: 'gap', station, metres},
    isKink(before, after) && {kind: 'kink', station, degrees},
  ].filter(Boolean);
};

const overlapFindings = (road, vips) =>
  vips.slice(1).flatMap(({station}, i) => {
    const reachM = road.profile.bendAt(i).afterM + road.profile.bendAt(i + 1).beforeM;
    const metres = reachM - (station - vips[i].station);
    return metres > OVERLAP_M ? [{kind: 'verticalOverlap', station, metres}] : [];
  });

const coverFindings = ({profile, start, end}, vips) => {
  if (vips.length < 2 || (profile.covers(Number(start)) && profile.covers(Number(end)))) return [];
  return [{kind: 'shortProfile', station: vips[0].station, to: vips.at(-1).station}];
};

/** What a surveyor should know before staking an alignment: `{kind, station, …}` along the road. */
export const findFaults = (alignment) => {
  const {elements, profile} = alignment;
  const road = roadOf(alignment);
  return elements
    .slice(1)
    .flatMap((after, i) => jointFindings(elements[i], after))
    .concat(overlapFindings(road, profile), coverFindings(road, profile))
    .sort(byStation);
};
