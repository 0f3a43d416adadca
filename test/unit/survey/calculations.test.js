import fc from 'fast-check';
import {calculate} from '../../../src/survey/calculations/index.js';
import {misses} from '../support/frames.js';

const at = (n, e, more) => ({n: String(4159000 + n), e: String(321000 + e), ...more});

const placesOf = (name, points, values, more) =>
  calculate(name, {points, values, ...more}).places.map(({n, e}) =>
    [n.minus(4159000), e.minus(321000)].map((value) => Number(value.toFixed(6)) + 0),
  );

const areaOf = (...points) => calculate('area', {points}).figures;

test('inverse gives grid and ground figures', () => {
  const points = [at(0, 0, {elev: '10'}), at(-30, -40, {elev: '5'})];
  const {figures} = calculate('inverse', {points, scale: 0.9996});
  const expected = {
    distance: 50,
    azimuth: 233.1301,
    dH: -5,
    groundDistance: 50.02,
    slopeDistance: 50.2693,
    grade: -9.996,
  };
  expect(misses(figures, expected, 0.0001)).toEqual([]);
});

test('what an inverse cannot know is empty', () => {
  const {figures} = calculate('inverse', {points: [at(0, 0, {elev: '1'}), at(0, 0)]});
  expect(figures).toMatchObject({azimuth: null, dH: null, grade: null, slopeDistance: null});
});

test('an area is the same either way round, and with its first corner repeated', () => {
  const ell = [at(0, 0), at(20, 0), at(20, 10), at(10, 10), at(10, 30), at(0, 30)];
  for (const corners of [ell, [...ell].reverse(), [...ell, ell[0]]]) {
    expect(misses(areaOf(...corners), {area: 400, perimeter: 100}, 0)).toEqual([]);
  }
});

test('arcs add to an area or bite into it', () => {
  const square = (bulge) => areaOf(at(0, 0, {bulge}), at(0, 20), at(20, 20), at(20, 0));
  const perimeter = 60 + 10 * Math.PI;
  expect(misses(square(1), {area: 400 + 50 * Math.PI, perimeter}, 1e-9)).toEqual([]);
  expect(misses(square(-1), {area: 400 - 50 * Math.PI, perimeter}, 1e-9)).toEqual([]);
});

test('a taped distance is brought to the grid, and a height difference is not', () => {
  const given = {
    points: [at(0, 0, {elev: '10'})],
    values: {azimuth: '90', distance: '100', dH: '2'},
    scale: 0.9996,
  };
  const [taped] = calculate('polar', {...given, onGround: true}).places;
  expect(misses(taped, at(0, 99.96, {elev: 12}), 1e-6)).toEqual([]);
  expect(misses(calculate('polar', given).places[0], at(0, 100), 1e-6)).toEqual([]);
});

test.each([
  ['offset', [at(0, 0), at(0, 50)], {along: '10', right: '3'}, [[-3, 10]]],
  ['lines', [at(0, 0), at(1, 1), at(0, 20), at(1, 19)], {}, [[10, 10]]],
  ['bearings', [at(0, 0), at(0, 20)], {azimuthA: '45', azimuthB: '315'}, [[10, 10]]],
  [
    'distances',
    [at(0, 0), at(0, 50)],
    {distanceA: '30', distanceB: '40'},
    [
      [24, 18],
      [-24, 18],
    ],
  ],
  ['distances', [at(0, 0), at(0, 50)], {distanceA: '30', distanceB: '20'}, [[0, 30]]],
  [
    'bearingDistance',
    [at(0, 0), at(10, 3)],
    {azimuthA: '0', distanceB: '5'},
    [
      [6, 0],
      [14, 0],
    ],
  ],
  ['bearingDistance', [at(0, 0), at(1, 3)], {azimuthA: '0', distanceB: '5'}, [[5, 0]]],
])('%s finds its points', (name, points, values, expected) => {
  expect(placesOf(name, points, values)).toEqual(expected);
});

test.each([
  ['crossed', 'area', [at(0, 0), at(10, 10), at(10, 0), at(0, 10)], {}],
  ['parallel', 'lines', [at(0, 0), at(1, 1), at(0, 5), at(2, 7)], {}],
  ['samePlace', 'offset', [at(0, 0), at(0, 0)], {along: '1'}],
  ['behind', 'bearings', [at(0, 0), at(0, 20)], {azimuthA: '225', azimuthB: '315'}],
  ['noMeeting', 'distances', [at(0, 0), at(0, 50)], {distanceA: '30', distanceB: '19.99'}],
  ['noMeeting', 'distances', [at(0, 0), at(0, 5)], {distanceA: '30', distanceB: '10'}],
  ['noMeeting', 'bearingDistance', [at(0, 0), at(10, 6)], {azimuthA: '0', distanceB: '5'}],
])('%s is named in %s', (key, name, points, values) => {
  expect(() => calculate(name, {points, values})).toThrow(`calculations.${key}`);
});

test('the distances to any point lead back to it', () => {
  const metres = fc.integer({min: 1, max: 500});
  fc.assert(
    fc.property(metres, metres, metres, (base, n, e) => {
      const values = {distanceA: Math.hypot(n, e), distanceB: Math.hypot(n, e - base)};
      expect(placesOf('distances', [at(0, 0), at(0, base)], values)[0]).toEqual([n, e]);
    }),
  );
});
