import fc from 'fast-check';
import {keyPointsOf, listPegs, nearestPeg, stepStation} from '../../../../src/survey/roads/pegs.js';
import {roadOf} from '../../../../src/survey/roads/road.js';
import {
  formatStation,
  parseStation,
  readStation,
  stationLabel,
} from '../../../../src/survey/roads/stationText.js';
import {alignmentOf, anyPart, arc, line, metres, spiral} from '../../support/roads.js';

const CHAIN = {notation: 'chain', chainM: '20'};
const EVERY_20 = {intervalM: 20};

const withEquation = (equation) =>
  roadOf(alignmentOf([line(100)], {equations: [{station: '50', ...equation}]}));

const walk = (road, spacing, direction = 1) => {
  const stations = [direction > 0 ? road.start : road.end];
  while (stations.at(-1) != null) {
    stations.push(stepStation(road, stations.at(-1), direction, spacing));
  }
  return stations.slice(0, -1).map(Number);
};

const pegLabels = (road) => walk(road, EVERY_20).map((station) => stationLabel(road, station));

test.each(['No.12+5.00', 'no 12 + 5', 'NO.13-15', '0+245.00', 'STA. 0+245,0', '0K+245', '245'])(
  '%s is station 245',
  (typed) => expect(parseStation(typed)).toBe('245'),
);

test('12+5 is a chain station, and is not guessed at in kilometre notation', () => {
  expect(parseStation('12+5', CHAIN)).toBe('245');
  expect(parseStation('12+5', {...CHAIN, chainM: '25'})).toBe('305');
  expect(parseStation('12+005', CHAIN)).toBe('12005');
  expect(parseStation('12+5')).toBeNull();
});

test('rounding carries into the kilometre or the chain', () => {
  expect([245, 999.9996, -153.1, -0.0001].map((s) => formatStation(s))).toEqual([
    '0+245.000',
    '1+000.000',
    '-0+153.100',
    '0+000.000',
  ]);
  expect([245, 39.9999].map((s) => formatStation(s, CHAIN))).toEqual(['No.12+5.000', 'No.2+0.000']);
});

test('a station reads back as it was shown', () => {
  const style = fc.record({notation: fc.constantFrom('km', 'chain'), chainM: metres(1, 500)});
  fc.assert(
    fc.property(metres(-5000, 400_000), style, (station, chosen) => {
      expect(Number(parseStation(formatStation(station, chosen), chosen))).toBe(station);
    }),
  );
});

describe('station equations', () => {
  test('a jump ahead leaves stations out', () => {
    const road = withEquation({ahead: '5355'});
    expect(pegLabels(road)).toEqual([
      '0+000.000',
      '0+020.000',
      '0+040.000',
      '5+360.000',
      '5+380.000',
      '5+400.000',
      '5+405.000',
    ]);
    expect(readStation(road, '5+360')).toBe('55');
    expect(() => readStation(road, '0+060')).toThrow('road.noSuchStation');
  });

  test('a step back repeats stations, which then need their zone', () => {
    const road = withEquation({ahead: '35'});
    expect(pegLabels(road).slice(1, 5)).toEqual([
      '0+020.000',
      '0+040.000/1',
      '0+040.000/2',
      '0+060.000',
    ]);
    expect(() => readStation(road, '40')).toThrow('road.stationTwice');
    expect(readStation(road, '0+040/2')).toBe('55');
  });

  test('stations may count down after one', () => {
    const road = withEquation({ahead: '905', decreasing: true});
    expect(pegLabels(road).slice(3)).toEqual(['0+900.000', '0+880.000', '0+860.000', '0+855.000']);
  });
});

test('next and previous stop at the key points of a curve when asked to', () => {
  const road = roadOf(
    alignmentOf([line(25), spiral(10, null, 99), arc(12, 99), line(9)], {startStation: 5}),
  );
  expect(keyPointsOf(road).map(({kind}) => kind)).toEqual(['BP', 'TS', 'SC', 'EC', 'EP']);
  expect(walk(road, EVERY_20)).toEqual([5, 20, 40, 60, 61]);
  expect(walk(road, {...EVERY_20, withKeyPoints: true})).toEqual([5, 20, 30, 40, 52, 60, 61]);
  expect([-80, 29, 31, 40, 900].map((s) => nearestPeg(road, s, EVERY_20))).toEqual([
    '5',
    '20',
    '40',
    '40',
    '61',
  ]);
});

test('next, previous and the list visit the same pegs', () => {
  fc.assert(
    fc.property(
      fc.array(anyPart, {minLength: 2, maxLength: 4}),
      metres(5, 50),
      metres(-90, 90),
      (parts, intervalM, ahead) => {
        const road = roadOf(alignmentOf(parts, {equations: [{station: '1.5', ahead}]}));
        const spacing = {intervalM, withKeyPoints: true};
        const listed = listPegs(road, spacing).map((station) => expect.closeTo(station, 3));
        expect(walk(road, spacing)).toEqual(listed);
        expect(walk(road, spacing, -1).reverse()).toEqual(listed);
      },
    ),
    {numRuns: 40},
  );
});
