import {dec, storedMetres} from '../decimal.js';
import {deltas, roughDistance} from '../plane.js';
import {MAX_DESIGN_NAME} from '../records/stakeout.js';
import {aimedAt, chainElements, checkRowCount, endStationOf, newAlignment} from './elements.js';

const STRAIGHT_BULGE = 1e-9;
const SAME_VERTEX_M = 0.001;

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

/** Of vertices in one place the last is kept, since its bulge shapes the segment that follows. */
const withoutRepeats = (path) => {
  const kept = [];
  for (let i = path.length - 1; i >= 0; i -= 1) {
    const next = kept.at(-1);
    const repeated = next && roughDistance(path[i], next) < SAME_VERTEX_M;
    if (!repeated) kept.push(path[i]);
  }
  return kept.reverse();
};

/** An alignment through `vertices: [{n, e, elev, bulge}]`, graded evenly between them. */
export const alignmentFromVertices = (vertices, {closed = false} = {}) => {
  const path = closed ? [...vertices, vertices[0]] : vertices;
  const corners = withoutRepeats(path);
  checkRowCount('elements', corners.length - 1);
  const segments = corners.slice(1).map((end, i) => segmentBetween(corners[i], end));
  const elements = chainElements(segments);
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

/** `alignmentFromVertices` with a name, in the coordinates of `crsId`. */
export const alignmentAlong = ({name, crsId, vertices, closed}) => ({
  ...alignmentFromVertices(vertices, {closed}),
  name: name.slice(0, MAX_DESIGN_NAME),
  crsId: crsId ?? null,
});
