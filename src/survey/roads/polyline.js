import {dec, storedMetres} from '../decimal.js';
import {deltas} from '../plane.js';
import {
  aimedAt,
  chainElements,
  checkRowCount,
  endStationOf,
  newAlignment,
  SHORTEST_M,
} from './elements.js';

const STRAIGHT_BULGE = 1e-9;

/** A bulge is the tangent of a quarter of the angle turned, positive to the left. */
const segmentBetween = (start, end) => {
  const chord = deltas(start, end).distance;
  if (!(Math.abs(start.bulge) > STRAIGHT_BULGE)) {
    return aimedAt({type: 'line', start, length: chord}, end);
  }
  const turnRad = -4 * Math.atan(start.bulge);
  const radius = chord.div(dec(Math.sin(turnRad / 2)).times(2));
  return aimedAt({type: 'arc', start, radius, length: radius.times(turnRad)}, end);
};

const isRepeated = (vertex, next) =>
  next && Math.hypot(next.n - vertex.n, next.e - vertex.e) < 2 * SHORTEST_M;

/** An alignment through `vertices: [{n, e, elev, bulge}]`, graded evenly between them. */
export const alignmentFromVertices = (vertices, {closed = false, startStation = 0} = {}) => {
  const path = closed ? [...vertices, vertices[0]] : vertices;
  const corners = path.filter((vertex, i) => !isRepeated(vertex, path[i + 1]));
  checkRowCount('elements', corners.length - 1);
  const segments = corners.slice(1).map((end, i) => segmentBetween(corners[i], end));
  const elements = chainElements(segments, startStation);
  const profile = corners.map(({elev}, i) => ({
    station: elements[i]?.startStation ?? storedMetres(endStationOf(elements[i - 1])),
    elev: storedMetres(elev),
  }));
  const graded = profile.some(({elev}, i) => elev != null && profile[i + 1]?.elev != null);
  return newAlignment({elements, profile: graded ? profile : []});
};

/** The same path, walked from its other end. A closed one keeps its first vertex. */
export const reverseVertices = (vertices, closed = false) => {
  const path = closed ? [...vertices, vertices[0]] : vertices;
  const reversed = path.map((vertex, i) => ({...vertex, bulge: -(path[i - 1]?.bulge ?? 0)}));
  return reversed.reverse().slice(0, vertices.length);
};
