import fc from 'fast-check';
import {diagnose} from '../../../src/survey/localization/diagnosis.js';
import {
  applySimilarity,
  fitLocalization,
  fitObstacle,
} from '../../../src/survey/localization/fit.js';
import {followPoints, makePair, pairByName} from '../../../src/survey/localization/pairs.js';
import {misses, shotAt, vectors} from '../support/frames.js';

const MARKS = [
  {n: 4159600, e: 321400, elev: 30},
  {n: 4159800, e: 321450, elev: 31},
  {n: 4159650, e: 321650, elev: 32},
  {n: 4159700, e: 321500, elev: 33},
  {n: 4160900, e: 322700, elev: 34},
];

const moved = ({n, e, elev}) => ({n: n + 2, e: e + 2, elev: elev + 0.5});

const pairsOf = (count, toGrid = moved) =>
  MARKS.slice(0, count).map((measured, i) => ({
    name: `CP${i + 1}`,
    measured,
    grid: toGrid(measured),
    used: true,
  }));

const findings = (pairs, options) => {
  const {fault, suspect} = diagnose(pairs, fitLocalization(pairs, options), options);
  return [fault, suspect?.name];
};

test('the fit agrees with NumPy', () => {
  const {cases, tolerance} = vectors('localize');
  const wrong = cases.flatMap(({in: {pairs, probe}, out}) => {
    const {params, maxResidualM} = fitLocalization(pairs);
    return misses({...params, maxResidualM, ...applySimilarity(params, probe)}, out, tolerance);
  });
  expect(wrong).toEqual([]);
});

test('three pairs 2 m apart give tE and tN of 2, at UTM magnitudes', () => {
  const {params, maxResidualM} = fitLocalization(pairsOf(3));
  const expected = {tE: 2, tN: 2, shiftE: 2, shiftN: 2, scale: 1, dH: 0.5, maxResidualM: 0};
  expect(misses({...params, maxResidualM}, expected, 1e-9)).toEqual([]);
  expect(findings(pairsOf(3))).toEqual([null, undefined]);
});

test('any rotation and scale is found again, and holding the scale keeps the rotation', () => {
  const between = (min, max) => fc.double({min, max, noNaN: true});
  fc.assert(
    fc.property(between(-3, 3), between(0.999, 1.001), (rotationRad, scale) => {
      const [a, b] = [scale * Math.cos(rotationRad), scale * Math.sin(rotationRad)];
      const pairs = pairsOf(4, ({n, e}) => ({e: a * e - b * n + 7, n: b * e + a * n - 9}));
      expect(misses(fitLocalization(pairs).params, {scale, rotationRad}, 1e-9)).toEqual([]);
      const held = fitLocalization(pairs, {holdScale: true}).params;
      expect(misses(held, {scale: 1, rotationRad}, 1e-9)).toEqual([]);
    }),
  );
});

test('a pair counts only in the parts that it is used for', () => {
  const pairs = pairsOf(5);
  Object.assign(pairs[2], {mode: 'horizontal'}).grid.elev = 99;
  Object.assign(pairs[3], {mode: 'vertical'}).grid.n += 5;
  Object.assign(pairs[4], {used: false}).grid.e += 3;
  const {params, residuals, maxResidualM} = fitLocalization(pairs);
  expect(misses({...params, maxResidualM}, {tN: 2, dH: 0.5, maxResidualM: 0})).toEqual([]);
  expect([residuals[2].verticalM, residuals[3].horizontalM]).toEqual([null, null]);
  expect(residuals[4].horizontalM.toFixed(3)).toBe('3.000');
});

test('pairs that fix nothing are named', () => {
  const [first, second] = pairsOf(2);
  expect(fitObstacle([first])).toBe('tooFew');
  expect(fitObstacle([first, {...second, used: false}])).toBe('tooFew');
  expect(fitObstacle([first, {...second, mode: 'vertical'}])).toBe('tooFewInPlan');
  expect(fitObstacle([first, {...second, measured: first.measured}])).toBe('samePlace');
  expect(fitObstacle([first, second].map((pair) => ({...pair, mode: 'vertical'})))).toBeNull();
});

test('a benchmark that is 0.4 m high shows in the vertical residuals', () => {
  const pairs = pairsOf(4);
  pairs[1].grid.elev += 0.4;
  const verticals = fitLocalization(pairs).residuals.map(({verticalM}) => verticalM.toFixed(1));
  expect(verticals).toEqual(['-0.1', '0.3', '-0.1', '-0.1']);
  expect(findings(pairs)).toEqual(['residuals', 'CP2']);
});

test.each([0, 1, 2, 3, 4])(
  'a blunder in pair %d is found, even where it drags the fit along',
  (i) => {
    const pairs = pairsOf(5);
    pairs[i].grid.e += 1.5;
    expect(findings(pairs)[1]).toBe(`CP${i + 1}`);
  },
);

test('of three pairs, the one that spoils two distances is suspected', () => {
  const pairs = pairsOf(3);
  pairs[2].grid.e += 0.5;
  expect(findings(pairs, {holdScale: true})).toEqual(['residuals', 'CP3']);
});

test.each([2, 3, 5])('swapped axes are named with %d pairs', (count) => {
  expect(findings(pairsOf(count, ({n, e}) => ({n: e, e: n})))[0]).toBe('swapped');
});

test('feet and other implausible scales are named, and a turned site grid is not', () => {
  const scaled = (scale) => pairsOf(3, ({n, e}) => ({n: n * scale, e: e * scale}));
  expect(findings(scaled(1 / 0.3048))[0]).toBe('feet');
  expect(findings(scaled(1.01))[0]).toBe('scale');
  expect(findings(scaled(1.0004))[0]).toBeNull();
  expect(findings(pairsOf(3, ({n, e}) => ({n: -e, e: n})))[0]).toBeNull();
});

describe('pairs of stored points', () => {
  const known = (name) => ({
    id: name,
    name,
    n: '1',
    e: '2',
    elev: '3',
    observation: {source: 'keyed', n: '1'},
  });
  const shot = (name, changes) => ({
    id: name,
    name,
    observation: shotAt({n: 551000, e: 198000}, changes),
  });

  test('names match plain or marked, the newest shot wins, and nothing is paired twice', () => {
    const shots = ['CP1_GNSS2', 'CP1_GNSS', 'cp2m', 'CP10', 'GPS-BM', 'CP4'].map((name) =>
      shot(name),
    );
    const points = [...shots, ...['CP1', 'CP2', 'BM', 'CP4', '__proto__'].map(known)];
    const pairs = pairByName(points, [{name: 'CP4'}]);
    expect(pairs.map(({name, measuredName}) => `${name} ${measuredName}`)).toEqual([
      'BM GPS-BM',
      'CP2 cp2m',
      'CP1 CP1_GNSS2',
    ]);
  });

  test('a pair follows an edit of its points, and outlives them', () => {
    const localization = {pairs: [makePair(known('CP1'), shot('S'))]};
    const among =
      (...points) =>
      (id) =>
        points.find((point) => point.id === id);
    expect(followPoints(localization, among(known('CP1'), shot('S')))).toBe(localization);
    expect(followPoints(localization, among())).toBe(localization);
    const edited = among({...known('CP1'), elev: '4'}, shot('S', {poleHeightM: '1.8'}));
    expect(followPoints(localization, edited).pairs[0]).toMatchObject({
      grid: {elev: '4'},
      measured: {h: '60.2'},
    });
  });
});
