import Flatbush from 'flatbush';
import {dec, sum} from '../decimal.js';
import {segmentsOf} from '../lists.js';
import {deltas, leftOf, roughDistance} from '../plane.js';
import {Problem} from '../problem.js';

export const MAX_CORNERS = 2000;

const isSamePlace = (a, b) => roughDistance(a, b) < 0.0005;

const side = (a, b, place) => Math.sign(leftOf(a, b, place));

const cross = ([a, b], [c, d]) =>
  side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0;

const boxOf = ([a, b]) => [
  Math.min(a.e, b.e),
  Math.min(a.n, b.n),
  Math.max(a.e, b.e),
  Math.max(a.n, b.n),
];

// An arc's chord may cross a side that the arc itself clears, so only straight sides are judged.
const crossesItself = (sides) => {
  const straight = sides.filter(([from]) => !Number(from.bulge));
  if (straight.length < 2) return false;
  const index = new Flatbush(straight.length);
  straight.forEach((each) => index.add(...boxOf(each)));
  index.finish();
  return straight.some((each) =>
    index.search(...boxOf(each)).some((i) => cross(each, straight[i])),
  );
};

/** A side's length, and the signed area between it and `origin`. Anticlockwise is positive. */
const measureSide = (origin, [from, to]) => {
  const [a, b] = [from, to].map(({n, e}) => ({
    n: dec(n).minus(origin.n),
    e: dec(e).minus(origin.e),
  }));
  const triangle = a.e.times(b.n).minus(b.e.times(a.n)).div(2);
  const chord = deltas(from, to).distance;
  const sweep = 4 * Math.atan(from.bulge ?? 0);
  if (sweep === 0) return {length: chord, area: triangle};
  const radius = chord.div(2 * Math.sin(sweep / 2));
  const segment = radius.pow(2).times((sweep - Math.sin(sweep)) / 2);
  return {length: radius.times(sweep), area: triangle.plus(segment)};
};

/** A closed figure. A corner's `bulge`, as in DXF, makes the side that leaves it an arc. */
export const measurePolygon = (corners) => {
  const sides = segmentsOf({vertices: corners, closed: true}).filter(
    ([from, to]) => !isSamePlace(from, to),
  );
  if (crossesItself(sides)) throw new Problem('calculations.crossed');
  const measured = sides.map((each) => measureSide(corners[0], each));
  return {
    areaM2: sum(measured.map(({area}) => area)).abs(),
    perimeterM: sum(measured.map(({length}) => length)),
  };
};
