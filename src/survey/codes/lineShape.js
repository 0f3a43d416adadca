import {traceSegment} from '../drawing/arcs.js';
import {segmentsOf} from '../lists.js';

// Three points that turn by less than this are a straight line; by nearly a half turn, a blunder.
const LEAST_SINE = 1e-6;

/** The bulge from `a` to `b` on the circle through `c`: the inscribed angle at `c` is half the sweep. */
const bulgeAround = (a, b, c) => {
  const [ax, ay, bx, by] = [a.e - c.e, a.n - c.n, b.e - c.e, b.n - c.n];
  const inscribedRad = Math.atan2(ax * by - ay * bx, ax * bx + ay * by);
  return Math.abs(Math.sin(inscribedRad)) < LEAST_SINE ? 0 : Math.tan(inscribedRad / 2);
};

/**
 * A line's points as `{n, e, elev, bulge}` in plain numbers. A point marked `arc` is the middle of a
 * circular arc from the point before it to the one after.
 */
export const verticesOf = (points, closed) => {
  const vertices = points.map(({n, e, elev}) => ({
    n: Number(n),
    e: Number(e),
    elev: elev == null ? null : Number(elev),
    bulge: 0,
  }));
  const at = (i) => vertices[closed ? (i + vertices.length) % vertices.length : i];
  points.forEach(({line}, i) => {
    const [before, middle, after] = [at(i - 1), at(i), at(i + 1)];
    if (!line?.arc || !before || !after) return;
    before.bulge ||= bulgeAround(before, middle, after);
    middle.bulge = bulgeAround(middle, after, before);
  });
  return vertices;
};

const asSpot = ({n, e, elev, bulge}) => ({x: e, y: n, z: elev, bulge});

/** The `[from, to]` of each segment, as the drawing code takes them. */
export const drawnSegments = ({vertices, closed}) =>
  segmentsOf({vertices: vertices.map(asSpot), closed});

/** The line with its arcs as chords, since a 3D polyline has no arcs. Every shot stays a vertex. */
export const tracedVertices = (line, toleranceM) =>
  [line.vertices[0]].concat(
    drawnSegments(line)
      .flatMap(([from, to]) => traceSegment(from, to, toleranceM))
      .slice(0, line.closed ? -1 : undefined)
      .map(({x, y, z}) => ({n: y, e: x, elev: z})),
  );
