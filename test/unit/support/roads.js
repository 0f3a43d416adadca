import fc from 'fast-check';
import {chainElements, endOf, newAlignment} from '../../../src/survey/roads/elements.js';

/** An alignment of `parts` laid end to end. */
export const alignmentOf = (
  parts,
  {start = {n: 0, e: 0}, azimuthRad = 0, startStation, ...rest} = {},
) => {
  let next = {...start, azimuthRad};
  const drafts = parts.map((part) => {
    const draft = {...part, start: next, azimuthRad: next.azimuthRad};
    next = endOf(draft);
    return draft;
  });
  return newAlignment({elements: chainElements(drafts, startStation), ...rest});
};

export const line = (length) => ({type: 'line', length});
export const arc = (length, radius) => ({type: 'arc', length, radius});
export const spiral = (length, startRadius, endRadius) => ({
  type: 'spiral',
  length,
  startRadius,
  endRadius,
});

export const metres = (min, max) =>
  fc.integer({min: min * 1000, max: max * 1000}).map((mm) => mm / 1000);

const anyRadius = fc
  .tuple(metres(60, 3000), fc.constantFrom(1, -1))
  .map(([size, sense]) => size * sense);

export const anyPart = fc.oneof(
  metres(1, 300).map(line),
  fc.tuple(metres(1, 60), anyRadius).map((values) => arc(...values)),
  fc.tuple(metres(1, 60), fc.option(anyRadius), anyRadius).map((values) => spiral(...values)),
);

export const near = (value, digits = 4) => expect.closeTo(value, digits);

/** The named fields as plain numbers. */
export const plain = (object, keys = ['n', 'e']) =>
  Object.fromEntries(keys.map((key) => [key, object[key] == null ? null : Number(object[key])]));

/**
 * One curve of R 200 between clothoids of A 100 and 120, solved with SciPy by shooting from the
 * start to the end. Each row is an element's length and end point.
 */
export const CURVE = {
  ips: [
    {n: 1000, e: 2000},
    {n: 1300, e: 2100, radius: 200, aIn: 100, aOut: 120},
    {n: 1400, e: 2450},
  ],
  ends: [
    [184.797969, 1175.314747, 2058.438249],
    [50, 1222.016776, 2076.199169],
    [133.149223, 1314.970532, 2168.085543],
    [72, 1338.830642, 2235.907248],
    [222.659824, 1400, 2450],
  ],
};

export const expectTheCurve = (elements, digits = 4) => {
  const ends = elements.map((element) =>
    [element.length, endOf(element).n, endOf(element).e].map(Number),
  );
  expect(ends).toEqual(CURVE.ends.map((row) => row.map((value) => near(value, digits))));
};
