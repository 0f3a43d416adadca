import fc from 'fast-check';
import {endOf} from '../../../../src/survey/roads/elements.js';
import {findFaults} from '../../../../src/survey/roads/findings.js';
import {alignmentFromVertices, reverseVertices} from '../../../../src/survey/roads/polyline.js';
import {withReading} from '../../../../src/survey/roads/reading.js';
import {roadOf} from '../../../../src/survey/roads/road.js';
import pointToStation from '../../../vectors/point-to-station.json';
import stationToPoint from '../../../vectors/station-to-point.json';
import {alignmentOf, anyPart, arc, line, metres, near, plain, spiral} from '../../support/roads.js';

const place = (found) => plain(found, ['station', 'offset']);

describe('against SciPy', () => {
  test.each(stationToPoint.cases)('station and offset to a point %#', ({in: input, out}) => {
    const points = input.at.map((at) => plain(roadOf(input).pointAt(at.station, at.offset)));
    expect(points).toEqual(out.map(({n, e}) => ({n: near(n), e: near(e)})));
  });

  test.each(pointToStation.cases)('a point to station and offset %#', ({in: input, out}) => {
    const places = input.at.map((at) => place(roadOf(input).locate(at)));
    expect(places).toEqual(out.map((at) => ({station: near(at.station), offset: near(at.offset)})));
  });

  test.each([
    ['between two radii', spiral(100, 300, 1000), 98.98692564, 12.71915862],
    ['that winds past a full turn', spiral(200, null, 15), 53.09670344, 34.43945358],
  ])('a clothoid %s', (_name, part, n, e) => {
    expect(plain(endOf(alignmentOf([part]).elements[0]))).toEqual({n: near(n, 6), e: near(e, 6)});
  });
});

test('station and offset to a point and back agree to 0.1 mm', () => {
  const parts = fc.array(anyPart, {minLength: 1, maxLength: 12});
  fc.assert(
    fc.property(
      parts,
      metres(0, 6),
      metres(0, 1),
      metres(-25, 25),
      (shape, azimuthRad, share, offset) => {
        const start = {n: 4_150_000.123, e: 320_000.456};
        const road = roadOf(alignmentOf(shape, {start, azimuthRad, startStation: 1234.5}));
        const station = 1234.5 + share * (road.end - road.start);
        const found = road.locate(road.pointAt(station, offset), station + 5);
        expect(Math.abs(found.station - station)).toBeLessThan(0.0001);
        expect(Math.abs(found.offset - offset)).toBeLessThan(0.0001);
        expect(found.beyond).toBeNull();
      },
    ),
    {numRuns: 300},
  );
});

test('no part of the road is nearer than the place that is found', () => {
  const parts = fc.array(anyPart, {minLength: 1, maxLength: 8});
  fc.assert(
    fc.property(parts, metres(-300, 600), metres(-300, 300), (shape, n, e) => {
      const road = roadOf(alignmentOf(shape));
      const distanceAt = (station) => {
        const point = road.pointAt(Math.min(Math.max(station, 0), road.end));
        return Math.hypot(point.n - n, point.e - e);
      };
      const sampled = Array.from({length: 60}, (_, i) => distanceAt((road.end * i) / 59));
      expect(distanceAt(road.locate({n, e}).station)).toBeLessThan(Math.min(...sampled) + 0.006);
    }),
    {numRuns: 60},
  );
});

test('a position beyond either end says so, and by how much', () => {
  const road = roadOf(alignmentOf([line(100), arc(50 * Math.PI, 100)]));
  const before = road.locate({n: -4, e: 2});
  const past = road.locate({n: 203, e: 107});
  expect([before.beyond, past.beyond]).toEqual(['start', 'end']);
  expect(place(before)).toEqual({station: near(-4), offset: near(2)});
  expect(place(past)).toEqual({station: near(107 + 50 * Math.PI), offset: near(-3)});
});

test('on a hairpin, a nearby station picks the branch', () => {
  const road = roadOf(alignmentOf([line(200), arc(10 * Math.PI, 10), line(200)]));
  expect(place(road.locate({n: 50, e: 14}))).toEqual({
    station: near(350 + 10 * Math.PI),
    offset: near(6),
  });
  expect(place(road.locate({n: 50, e: 14}, 50))).toEqual({station: near(50), offset: near(14)});
});

describe('polylines', () => {
  test('outside a sharp corner, the offset is the distance to it', () => {
    const road = roadOf(
      alignmentFromVertices([
        {n: 0, e: 0},
        {n: 100, e: 0},
        {n: 0, e: 10},
      ]),
    );
    expect(place(road.locate({n: 104, e: 3}))).toEqual({station: near(100), offset: near(-5)});
  });

  test('a positive bulge turns left, whichever end it is walked from', () => {
    const vertices = [
      {n: 0, e: 0, bulge: 1},
      {n: 0, e: 20},
    ];
    for (const path of [vertices, reverseVertices(vertices)]) {
      const road = roadOf(alignmentFromVertices(path));
      expect(plain(road.pointAt(5 * Math.PI))).toEqual({n: near(-10), e: near(10)});
    }
  });

  test('a closed one returns to its start, past repeated vertices', () => {
    const vertices = [
      {n: 0, e: 0},
      {n: 30, e: 0},
      {n: 30, e: 0},
      {n: 30, e: 40},
    ];
    expect(roadOf(alignmentFromVertices(vertices, {closed: true})).end).toBe('120');
  });

  test('a vertex with no elevation leaves its two segments with none', () => {
    const road = roadOf(
      alignmentFromVertices([
        {n: 0, e: 0, elev: 10},
        {n: 10, e: 0, elev: 12},
        {n: 20, e: 0, elev: null},
      ]),
    );
    expect(road.elevationAt(2.5).toString()).toBe('10.5');
    expect(road.elevationAt(15)).toBeNull();
  });
});

test('gaps and kinks are found with their stations', () => {
  const sound = alignmentOf([line(100), spiral(40, null, 200), arc(50, 200), line(30)]);
  expect(findFaults(sound)).toEqual([]);
  const [first, second] = alignmentOf([line(100), line(50)]).elements;
  const moved = {...second, start: {n: '100.03', e: '0.04'}, azimuthRad: String(Math.PI / 90)};
  expect(findFaults({...sound, elements: [first, moved]})).toEqual([
    {kind: 'gap', station: '100', metres: near(0.05)},
    {kind: 'kink', station: '100', degrees: near(2)},
  ]);
});

test('a file read as millimetres with its axes swapped shrinks and mirrors every point', () => {
  const alignment = alignmentOf([line(20), spiral(40, null, 90), arc(50, 90)], {
    start: {n: 5, e: 9},
    azimuthRad: 1,
  });
  for (const station of [10, 45, 100]) {
    const {n, e} = plain(roadOf(alignment).pointAt(station));
    const road = roadOf(withReading(alignment, {crsId: null, swapped: true, metresPerUnit: 0.001}));
    expect(plain(road.pointAt(station / 1000))).toEqual({
      n: near(e / 1000, 5),
      e: near(n / 1000, 5),
    });
  }
});
