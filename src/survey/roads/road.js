import {dec, Decimal, difference} from '../decimal.js';
import {entryOf} from '../lists.js';
import {clamp} from '../numbers.js';
import {aheadAndRight, pointAlong, roughPlace, wrapTurn} from '../plane.js';
import {crossFallRise} from './crossFall.js';
import {endStationOf, pointOnElement} from './elements.js';
import {createNearestFinder} from './nearest.js';
import {createProfile} from './profile.js';
import {indexAtStation, SAME_STATION_M} from './search.js';
import {azimuthAt, shapeOf} from './shape.js';
import {createStationing} from './stationing.js';

/** A `near` station decides the branch only this far along the road, and this far from it. */
const NEAR_WINDOW_M = 30;
const NEAR_OFFSET_M = 60;

/** The angle between the end of one element and the start of the next; right is positive. */
export const kinkBetween = (before, after) =>
  wrapTurn(after.azimuthRad - azimuthAt(shapeOf(before), Number(before.length)));

const buildRoad = ({elements, profile: vips = [], crossFalls = [], equations = []}) => {
  const start = elements[0].startStation;
  const end = endStationOf(elements.at(-1)).toString();
  const starts = elements.map(({startStation}) => ({station: Number(startStation)}));
  const profile = createProfile(vips);
  let findNearest;

  const indexAt = (station) => Math.max(0, indexAtStation(starts, Number(station)));

  const pointAt = (station, offset = 0) => {
    const element = elements[indexAt(station)];
    const centre = pointOnElement(element, difference(station, element.startStation));
    return {...centre, ...pointAlong(centre, centre.azimuthRad + Math.PI / 2, offset)};
  };

  const elevationAt = (station, offset = 0) =>
    profile.elevationAt(station)?.plus(crossFallRise(crossFalls, station, offset)) ?? null;

  const nearestFoot = (position, near) => {
    findNearest ??= createNearestFinder(elements);
    const rough = roughPlace(position);
    if (near == null) return findNearest(rough);
    const nearM = clamp(Number(near), Number(start), Number(end));
    const foot = findNearest(rough, {from: nearM - NEAR_WINDOW_M, to: nearM + NEAR_WINDOW_M});
    return foot.square && foot.cost < NEAR_OFFSET_M ? foot : findNearest(rough);
  };

  const beyondOf = (stationM) => {
    if (stationM < start - SAME_STATION_M) return 'start';
    return stationM - SAME_STATION_M > end ? 'end' : null;
  };

  const locate = (position, near) => {
    const {index, alongM, aheadM, square} = nearestFoot(position, near);
    const element = elements[index];
    const foot = pointOnElement(element, alongM);
    const {ahead, right} = aheadAndRight(foot, position);
    const atFoot = dec(element.startStation).plus(alongM);
    const neighbour = square ? null : elements[index + Math.sign(aheadM)];
    if (!neighbour) {
      const station = atFoot.plus(ahead);
      return {station, offset: right, beyond: beyondOf(station.toNumber()), corner: false};
    }
    const kink = aheadM > 0 ? kinkBetween(element, neighbour) : kinkBetween(neighbour, element);
    const onLeft = Math.abs(kink) > Math.PI / 2 ? kink > 0 : right.isNeg();
    const offset = Decimal.hypot(ahead, right).times(onLeft ? -1 : 1);
    return {station: atFoot, offset, beyond: null, corner: true};
  };

  const stationing = createStationing(start, end, equations);
  return {elements, start, end, profile, stationing, indexAt, pointAt, elevationAt, locate};
};

const roads = new WeakMap();

/**
 * An alignment, ready to compute with. Everything is in the alignment's own coordinates and
 * unbroken stations, and right offsets are positive.
 *
 * - `pointAt(station, offset)` gives `{n, e, azimuthRad}`.
 * - `elevationAt(station, offset)` is null where there is no profile.
 * - `locate({n, e}, near?)` gives `{station, offset, beyond, corner}`. Past an end, `beyond` is
 *   `start` or `end` and the figures follow that end's tangent. Outside a `corner` the offset is the
 *   distance to it. `near` is a station that picks the branch where a road loops or doubles back.
 */
export const roadOf = (alignment) => entryOf(roads, alignment, buildRoad);
