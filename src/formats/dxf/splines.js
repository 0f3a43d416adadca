import {clamp} from '../../survey/numbers.js';
import {added, between, cross, lengthOf, scaled, unit} from '../../survey/vectors.js';

const MAX_DEGREE = 15;
const MAX_HALVINGS = 10;

/** De Boor's algorithm, on control points `[x·w, y·w, z·w, w]`. */
const evaluate = ({degree, knots, controls}, span, t) => {
  const points = controls.slice(span - degree, span + 1);
  for (let round = 1; round <= degree; round += 1) {
    for (let j = degree; j >= round; j -= 1) {
      const low = knots[span - degree + j];
      const share = (t - low) / (knots[span + 1 + j - round] - low);
      const a = points[j - 1];
      const b = points[j];
      points[j] = [
        a[0] + (b[0] - a[0]) * share,
        a[1] + (b[1] - a[1]) * share,
        a[2] + (b[2] - a[2]) * share,
        a[3] + (b[3] - a[3]) * share,
      ];
    }
  }
  return scaled(points[degree], 1 / points[degree][3]);
};

const offChord = (from, to, point) => {
  const chord = between(from, to);
  const reach = between(from, point);
  return lengthOf(chord) > 0 ? lengthOf(cross(chord, reach)) / lengthOf(chord) : lengthOf(reach);
};

const traceSpan = (spline, span, tolerance, points) => {
  const at = (t) => evaluate(spline, span, t);
  // The quarter points are tried too, since the middle of an S-bend lies on its chord.
  const refine = (t0, t1, from, middle, to, halvings) => {
    const early = at(t0 * 0.75 + t1 * 0.25);
    const late = at(t0 * 0.25 + t1 * 0.75);
    const strays = [middle, early, late].some((point) => offChord(from, to, point) > tolerance);
    if (strays && halvings < MAX_HALVINGS) {
      refine(t0, (t0 + t1) / 2, from, early, middle, halvings + 1);
      refine((t0 + t1) / 2, t1, middle, late, to, halvings + 1);
    } else {
      points.push(to);
    }
  };
  const [start, end] = [spline.knots[span], spline.knots[span + 1]];
  if (points.length === 0) points.push(at(start));
  refine(start, end, at(start), at((start + end) / 2), at(end), 0);
};

/** Points along a spline, within `tolerance` of it. Yields how many there are so far. */
export function* traceSpline(spline, tolerance) {
  const points = [];
  for (let span = spline.degree; span < spline.controls.length; span += 1) {
    if (spline.knots[span + 1] > spline.knots[span]) traceSpan(spline, span, tolerance, points);
    yield points.length;
  }
  return points;
}

const evenKnots = (count, degree) =>
  Array.from({length: count + degree + 1}, (_, i) => clamp(i, degree, count));

/** A NURBS curve, or null where the figures do not make one. */
export const splineFromControls = ({degree, points, weights, knots}) => {
  const usable = Number.isInteger(degree) && degree >= 1 && degree <= MAX_DEGREE;
  if (!usable || points.length <= degree) return null;
  if (knots.length > 0 && knots.length !== points.length + degree + 1) return null;
  return {
    degree,
    knots: knots.length > 0 ? knots : evenKnots(points.length, degree),
    controls: points.map((point, i) => [...scaled(point, weights[i] ?? 1), weights[i] ?? 1]),
  };
};

/** Solves rows of `below·v[i−1] + on·v[i] + above·v[i+1] = equals` for vectors v. */
const solveTridiagonal = (rows) => {
  const reduced = [];
  rows.forEach(({below, on, above, equals}, i) => {
    const before = reduced[i - 1] ?? {above: 0, value: [0, 0, 0]};
    const pivot = on - below * before.above;
    const value = scaled(added(equals, scaled(before.value, -below)), 1 / pivot);
    reduced.push({above: above / pivot, value});
  });
  for (let i = rows.length - 2; i >= 0; i -= 1) {
    reduced[i].value = added(reduced[i].value, scaled(reduced[i + 1].value, -reduced[i].above));
  }
  return reduced.map(({value}) => value);
};

const tangentsAlong = (chords, startTangent, endTangent) => {
  const endRow = (tangent, chord, neighbour) =>
    tangent && lengthOf(tangent) > 0
      ? {below: 0, on: 1, above: 0, equals: unit(tangent)}
      : {below: 0, on: 2, above: 0, [neighbour]: 1, equals: scaled(unit(chord), 3)};
  const innerRow = (after, i) => {
    const [below, above] = [lengthOf(after), lengthOf(chords[i])];
    const equals = added(scaled(unit(chords[i]), 3 * below), scaled(unit(after), 3 * above));
    return {below, on: 2 * (below + above), above, equals};
  };
  return solveTridiagonal(
    [endRow(startTangent, chords[0], 'above')].concat(
      chords.slice(1).map(innerRow),
      endRow(endTangent, chords.at(-1), 'below'),
    ),
  );
};

/** The pull of an end fades fourfold at each point, so a loop is solved with this much run-up. */
const LOOP_RUN_UP = 16;

const tangentsAround = (chords) => {
  const count = chords.length;
  const wrapped = (_, i) => chords[(i + LOOP_RUN_UP * (count - 1)) % count];
  return tangentsAlong(Array.from({length: count + 2 * LOOP_RUN_UP}, wrapped)).slice(LOOP_RUN_UP);
};

/**
 * The cubic through fit points as CAD draws it: parametrised by chord length, and with no
 * curvature at an end that has no tangent. Null for fewer than two distinct points.
 */
export const splineThrough = ({points: given, closed, startTangent, endTangent}) => {
  const points = (closed ? given.concat(given.slice(0, 1)) : given).filter(
    (point, i, all) => i === 0 || lengthOf(between(all[i - 1], point)) > 0,
  );
  if (points.length < 2) return null;
  const chords = points.slice(1).map((point, i) => between(points[i], point));
  const tangents = closed
    ? tangentsAround(chords)
    : tangentsAlong(chords, startTangent, endTangent);
  const bezier = (chord, i) => [
    added(points[i], scaled(tangents[i], lengthOf(chord) / 3)),
    added(points[i + 1], scaled(tangents[i + 1], -lengthOf(chord) / 3)),
    points[i + 1],
  ];
  const tripled = points.flatMap((_, i) => [i, i, i]);
  return splineFromControls({
    degree: 3,
    points: [points[0]].concat(chords.flatMap(bezier)),
    weights: [],
    knots: [0].concat(tripled, chords.length),
  });
};
