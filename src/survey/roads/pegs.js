import {storedMetres} from '../decimal.js';
import {entryOf} from '../lists.js';
import {isKink} from './findings.js';
import {byStation, indexAtStation, SAME_STATION_M} from './search.js';

const JOINTS = {
  'line arc': 'BC',
  'arc line': 'EC',
  'line spiral': 'TS',
  'spiral arc': 'SC',
  'arc spiral': 'CS',
  'spiral line': 'ST',
  'spiral spiral': 'SS',
};

const jointKind = (before, after) => {
  const types = `${before.type} ${after.type}`;
  if (types === 'arc arc') return before.radius * after.radius > 0 ? 'PCC' : 'PRC';
  if (types === 'line line') return isKink(before, after) ? 'IP' : null;
  return JOINTS[types];
};

const listKeyPoints = ({elements, start, end, stationing}) => {
  const joints = elements
    .slice(1)
    .map((after, i) => ({station: after.startStation, kind: jointKind(elements[i], after)}));
  const equations = stationing.zones
    .slice(1)
    .map(({station}) => ({station: storedMetres(station), kind: 'EQ'}));
  return [{station: start, kind: 'BP'}]
    .concat(joints, equations, {station: end, kind: 'EP'})
    .filter(({kind}) => kind)
    .sort(byStation)
    .filter(({station}, i, all) => i === 0 || station - all[i - 1].station > SAME_STATION_M);
};

const keyPoints = new WeakMap();

/** The ends, the tangent points, the corners and the equations of a road: `{station, kind}`. */
export const keyPointsOf = (road) => entryOf(keyPoints, road, listKeyPoints);

export const keyPointAt = (road, station) => {
  const all = keyPointsOf(road);
  const found = all[indexAtStation(all, Number(station) + SAME_STATION_M)];
  return found && station - found.station <= SAME_STATION_M ? found.kind : null;
};

const nextKeyPoint = (road, fromM, direction) => {
  const all = keyPointsOf(road);
  return all[indexAtStation(all, fromM) + (direction > 0 ? 1 : 0)]?.station;
};

/** The first station of a zone past `fromM` whose peg reads a whole number of intervals. */
const nextRound = (zone, fromM, direction, intervalM) => {
  const [lowM, highM] = [zone.station - SAME_STATION_M, zone.end + SAME_STATION_M];
  const edgeM = direction > 0 ? Math.max(fromM, lowM) : Math.min(fromM, highM);
  const count = (direction > 0 ? Math.ceil : Math.floor)((edgeM - zone.origin) / intervalM);
  const station = zone.origin.plus(count * intervalM);
  return station.gte(lowM) && station.lte(highM) ? station : null;
};

/**
 * The peg after (`direction` 1) or before (−1) `station`, or null at the end of the road. Pegs stand
 * at both ends, at whole intervals of the stations that people read and, `withKeyPoints`, at those.
 */
export const stepStation = (road, station, direction, {intervalM, withKeyPoints}) => {
  const fromM = Number(station) + direction * SAME_STATION_M;
  const [next] = road.stationing.zones
    .map((zone) => nextRound(zone, fromM, direction, Number(intervalM)))
    .concat(road.start, road.end, withKeyPoints ? nextKeyPoint(road, fromM, direction) : null)
    .filter((candidate) => candidate != null && (candidate - fromM) * direction > 0)
    .sort((a, b) => (a - b) * direction);
  return storedMetres(next);
};

/** Only a mistyped coordinate makes a road with more, and listing them would exhaust the phone. */
const MOST_PEGS = 100_000;

const roundStations = ({station, end, origin}, intervalM) => {
  const originM = origin.toNumber();
  const first = Math.ceil((station - SAME_STATION_M - originM) / intervalM);
  const last = Math.floor((end + SAME_STATION_M - originM) / intervalM);
  const length = Math.min(last - first + 1, MOST_PEGS);
  return Array.from({length}, (_, i) => originM + (first + i) * intervalM);
};

/** All the pegs that `stepStation` visits, as plain numbers for a list. */
export const listPegs = (road, {intervalM, withKeyPoints}) =>
  road.stationing.zones
    .flatMap((zone) => roundStations(zone, Number(intervalM)))
    .concat(Number(road.start), Number(road.end))
    .concat(withKeyPoints ? keyPointsOf(road).map(({station}) => Number(station)) : [])
    .sort((a, b) => a - b)
    .filter((station, i, all) => i === 0 || station - all[i - 1] > SAME_STATION_M);

/** The peg closest to `station`, which may lie beyond either end. */
export const nearestPeg = (road, station, spacing) => {
  const before = stepStation(road, Number(station) + 2 * SAME_STATION_M, -1, spacing);
  const after = stepStation(road, station, 1, spacing);
  if (before == null || after == null) return before ?? after;
  return station - before <= after - station ? before : after;
};
