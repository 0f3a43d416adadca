import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {solvers} from '../../../../dev/inspect/totalStation.js';
import {createDeriver, resolveFrame} from '../../../../src/survey/frame/index.js';
import {verifyFaces} from '../../../../src/survey/totalStation/checks.js';
import {pointingTo, poleMove} from '../../../../src/survey/totalStation/guidance.js';
import {solveSetup} from '../../../../src/survey/totalStation/solveSetup.js';
import {shotPosition} from '../../../../src/survey/totalStation/station.js';
import {expectNear} from '../../support/totalStation.js';

const vectors = (name) => JSON.parse(readFileSync(`test/vectors/${name}.json`, 'utf8'));

const ORIGIN = {n: 0, e: 0, elev: 0};
const NORTHWARD = {method: 'known', instrumentHeightM: 0, sights: [{hzDeg: 0}]};
const station = solveSetup(
  {...NORTHWARD, station: ORIGIN, azimuth: {deg: 0, ...ORIGIN}, fixedScale: 1},
  {locate: (place) => place},
);

const sightFrom = (from, orientationDeg, point, hasDistance = true) => ({
  point: {elev: 0, ...point},
  hzDeg: (Math.atan2(point.e - from.e, point.n - from.n) * 180) / Math.PI - orientationDeg,
  zenithDeg: 90,
  slopeM: hasDistance ? Math.hypot(point.n - from.n, point.e - from.e) : null,
});
const resect = (sights) => solvers.tsResection({instrumentHeightM: 0, sights});

describe('shots', () => {
  test.each(['ts-shot', 'ts-resection'])('match the plane answers of %s', (name) => {
    const {op, cases} = vectors(name);
    for (const each of cases) expectNear(solvers[op](each.in), each.out, 0.0002);
  });

  test('a level sight of 1 km rises 68 mm by curvature and refraction', () => {
    const position = shotPosition(station, {hzDeg: 0, zenithDeg: 90, slopeM: 1000});
    expectNear(position, {elev: 0.0683}, 0.0001);
  });

  test('two faces cancel collimation and index error, also across zero', () => {
    const otherFace = {hzDeg: 179.99, zenithDeg: 270.02, slopeM: 10.002};
    const reading = {hzDeg: 0.01, zenithDeg: 90.02, slopeM: 9.998, otherFace};
    expectNear(shotPosition(station, reading), {n: 10, e: 0, elev: 0}, 0.00002);
  });

  test.each([
    [{hzDeg: 10, zenithDeg: 90, slopeM: 50}, 'tsFault.sameFace'],
    [{hzDeg: 191, zenithDeg: 270, slopeM: 50}, 'tsFault.facesDiffer'],
    [{hzDeg: 190, zenithDeg: 270, slopeM: 50.1}, 'tsFault.facesDiffer'],
  ])('a second face of %j is refused', (otherFace, key) => {
    expect(() => verifyFaces({hzDeg: 10, zenithDeg: 90, slopeM: 50, otherFace})).toThrow(key);
  });
});

describe.each(vectors('ts-ground-to-grid').cases)('ground to grid in $crsId', (truth) => {
  const frame = resolveFrame({crsId: truth.crsId, geoidKind: 'none'});
  const getPoint = (id) => {
    const {lat, lon, h} = truth.targets[id.slice(1)] ?? truth.station;
    return {observation: {source: 'keyed', lat, lon, h}};
  };
  const readings = truth.targets.map(({hzDeg, zenithDeg, slopeM}, i) => ({
    hzDeg,
    zenithDeg,
    slopeM,
    targetHeightM: 2,
    target: {pointId: `t${i}`},
  }));

  test.each([
    {method: 'known', station: {pointId: 'station'}, sights: [readings[3]]},
    {method: 'resection', sights: readings.slice(0, 3)},
  ])('a $method setup lands within 1 mm of PROJ out to 2 km', (setup) => {
    const getSetup = () => ({...setup, instrumentHeightM: 1.5});
    const {position} = createDeriver({frame, getPoint, getSetup});
    truth.targets.forEach(({n, e, h}, i) => {
      const shot = position({source: 'ts', setupId: 's', ...readings[i]});
      expectNear(shot, {n, e}, truth.station.h > 1000 ? 0.0015 : 0.001);
      expectNear(shot, {h});
    });
  });
});

test('a keyed azimuth turns with the grid when the job changes its coordinate system', () => {
  const mark = {crsId: 'KR-TM-CENTRAL', n: '551000', e: '198000'};
  const setup = {...NORTHWARD, station: {...mark, elev: '0'}, azimuth: {...mark, deg: '30'}};
  const observation = {source: 'ts', setupId: 's', hzDeg: 15, zenithDeg: 90, slopeM: 400};
  const [before, after] = ['KR-TM-CENTRAL', 'UTM-52N'].map((crsId) => {
    const frame = resolveFrame({crsId, geoidKind: 'none'});
    return createDeriver({frame, getSetup: () => setup}).position(observation);
  });
  expectNear(after, {lat: before.lat, lon: before.lon}, 5e-9);
});

describe('resection', () => {
  test('noisy sights give the least-squares answer of SciPy', () => {
    const sights = [
      [120, 30, 344.037, 123.701],
      [-40, 150, 74.93, 155.236],
      [-90, -60, 183.693, 108.16],
      [20, -210, 245.439, null],
    ].map(([n, e, hzDeg, slopeM]) => ({point: {n, e}, hzDeg, zenithDeg: 90, slopeM}));
    const found = resect(sights);
    expectNear(found, {n: -0.00554235, e: 0.0010489}, 1e-7);
    expect((found.orientationRad * 180) / Math.PI).toBeCloseTo(30.00044056, 7);
    expect(found.elev).toBeNull();
  });

  test('finds any station among three points, with or without distances', () => {
    const between = (min, max) => fc.integer({min, max});
    const leg = fc.record({
      spread: between(0, 50),
      metres: between(20, 120),
      measured: fc.boolean(),
    });
    const from = {n: 4_158_000.25, e: 321_000.75};
    fc.assert(
      fc.property(fc.tuple(leg, leg, leg), between(0, 8), (legs, eighths) => {
        const sights = legs.map(({spread, metres, measured}, i) => {
          const azimuth = ((120 * i + spread) * Math.PI) / 180;
          const point = {
            n: from.n + metres * Math.cos(azimuth),
            e: from.e + metres * Math.sin(azimuth),
          };
          return sightFrom(from, 45 * eighths, point, measured);
        });
        expectNear(resect(sights), {...from, elev: 0}, 1e-6);
      }),
    );
  });

  test.each([
    ['one point', [[100, 0]], true, 'tooFewSights'],
    [
      'one point twice',
      [
        [100, 0],
        [100, 0],
      ],
      true,
      'tooFewSights',
    ],
    [
      'two directions',
      [
        [100, 0],
        [0, 100],
      ],
      false,
      'tooFewSights',
    ],
    [
      'two points 5° apart',
      [
        [100, 0],
        [100, 9],
      ],
      true,
      'weakGeometry',
    ],
    [
      'two points at arm’s length',
      [
        [1, 0],
        [-1, 0],
      ],
      true,
      'weakGeometry',
    ],
    [
      'directions from the danger circle',
      [
        [50, 50],
        [100, 0],
        [50, -50],
      ],
      false,
      'weakGeometry',
    ],
  ])('refuses %s', (_name, points, hasDistance, key) => {
    const sights = points.map(([n, e]) => sightFrom(ORIGIN, 20, {n, e}, hasDistance));
    expect(() => resect(sights)).toThrow(`setupProblem.${key}`);
  });

  test('leaves out a sight, or only its height', () => {
    const [good, flat, wrong] = [
      {n: 80, e: 0},
      {n: 0, e: 80, elev: -9},
      {n: -80, e: 0},
    ].map((point) => sightFrom(ORIGIN, 0, point));
    const found = resect([good, {...flat, use: 'plan'}, {...wrong, slopeM: 70, use: 'none'}]);
    expectNear(found, ORIGIN, 1e-6);
  });
});

describe('guidance', () => {
  const target = {n: 30, e: 40, elev: 0};

  test('gives the shorter turn, in the face that the telescope is in', () => {
    const left = pointingTo(station, target, {angles: {hzDeg: 350, zenithDeg: 90}});
    const right = pointingTo(station, target, {angles: {hzDeg: 270, zenithDeg: 270}});
    expectNear(left, {hzDeg: 53.1301, turnDeg: 63.1301, levelM: 50, zenithDeg: 90});
    expectNear(right, {hzDeg: 233.1301, turnDeg: -36.8699, zenithDeg: 270});
  });

  test('moves the pole along and across the line of sight', () => {
    const reading = {hzDeg: 90, zenithDeg: 90, slopeM: 45};
    expectNear(poleMove(station, target, reading), {outM: -5, rightM: -30});
  });
});
