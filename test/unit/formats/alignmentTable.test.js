import {
  isAlignmentTable,
  readAlignmentTable,
  readStationTable,
} from '../../../src/formats/alignmentTable/readAlignmentTable.js';
import {roadOf} from '../../../src/survey/roads/road.js';
import {runToEnd} from '../../../src/survey/slices.js';
import {alignmentOf, expectTheCurve, line} from '../support/roads.js';

const read = (text) => runToEnd(readAlignmentTable(text));

const problemOf = (text) => {
  try {
    return read(text);
  } catch ({key, params}) {
    return {key, ...params};
  }
};

const IPS = `IP,N,E,R,A1,A2,Station
BP,1000,2000,,,,0+245
IP1,1300,2100,200,100,120,
EP,1400,2450,,,,`;

const ELEMENTS = `Type,Station,N,E,Azimuth,Length,Start radius,End radius
Line,245,1000,2000,18 26 05.816,184.797969,,
Clothoid,,,,,50,INF,200
Arc,,,,,133.149223,200,200
Clothoid,,,,,72,200,INF
Line,,,,,222.659824,,`;

test.each([
  ['an IP table', IPS],
  ['an IP table with a row of totals', `${IPS}\nTotal,3700,6550,200,,,`],
  [
    'a Korean IP table under a title',
    `1공구 IP 제원\n\n구분\tX좌표\tY좌표\t곡선반경(m)\tA1\tA2\t측점
B.P\t1,000.000\t2,000.000\t-\t-\t-\tNo.12+5.00
IP.1\t1,300.000\t2,100.000\t200\t100\t120
E.P\t1,400.000\t2,450.000\t-\t-\t-`,
  ],
  [
    'an IP table with spiral lengths, the easting first',
    'PI;Easting;Northing;Radius;Ls1;Ls2;Chainage\n1;2000,0;1000,0;0;0;0;245,0\n2;2100,0;1300,0;200;50;72\n3;2450,0;1400,0;0;0;0',
  ],
  ['an element table from one start and azimuth', ELEMENTS],
  [
    'an element table in packed degrees',
    ELEMENTS.replace('Azimuth', 'Azimuth (dms)').replace('18 26 05.816', '18.2605816'),
  ],
  [
    'an element table by coordinates, turn and parameter',
    `종류,측점,X,Y,길이,반지름,A,방향
직선,0+245,1000,2000,184.797969
완화곡선,,1175.314747,2058.438249,,,100,우
원곡선,,1222.016776,2076.199169,133.149223,200,,우
완화곡선,,1314.970532,2168.085543,,,120,우
직선,,1338.830642,2235.907248,222.659824
종점,,1400,2450`,
  ],
])('reads %s', (_name, text) => {
  const {alignment, findings} = read(text);
  expectTheCurve(alignment.elements);
  expect([alignment.elements[0].startStation, findings, isAlignmentTable(text)]).toEqual([
    '245',
    [],
    true,
  ]);
});

test('a list of trees with their radius is no alignment', () => {
  expect(isAlignmentTable('Name,N,E,Radius\nPine1,10,20,3\nPine2,14,25,2')).toBe(false);
});

test('an azimuth that could be DDD.MMSS is pointed out', () => {
  expect(read(ELEMENTS.replace('18 26 05.816', '18.2606')).findings).toMatchObject([
    {kind: 'decimalAzimuth'},
  ]);
});

test('a jump in an element table’s stations is an equation', () => {
  const {alignment} = read('Type,Station,N,E,Azimuth,Length\nLine,0,0,0,90,100\nLine,140,,,,50');
  expect(alignment.equations).toEqual([{station: '100', ahead: '140'}]);
});

test.each([
  [IPS.replace('2100', '21OO'), {key: 'roadFile.badCell', line: 3, column: 'E', value: '21OO'}],
  [IPS.replace('1300', ''), {key: 'roadFile.emptyCell', line: 3, column: 'N'}],
  [IPS.split('\n').slice(1).join('\n'), {key: 'roadFile.noHeader'}],
  [ELEMENTS.replace('Arc', 'Bloss'), {key: 'roadFile.badCell', line: 4, value: 'Bloss'}],
  [ELEMENTS.replace('18 26 05.816', ''), {key: 'roadFile.emptyCell', line: 2, column: 'Azimuth'}],
])('names what is wrong (%#)', (text, problem) => expect(problemOf(text)).toMatchObject(problem));

test('profile and cross-fall tables are read by the stations on the pegs', () => {
  const road = roadOf(alignmentOf([line(200)], {equations: [{station: '100', ahead: '1000'}]}));
  const rows = (kind, text) => runToEnd(readStationTable(text, kind, road));
  expect(rows('profile', '측점,계획고,종곡선장\nNo.0,10,\n1+020,12.5,40\n1+150,11,')).toEqual([
    {station: '0', elev: '10'},
    {station: '120', elev: '12.5', lengthIn: '20', lengthOut: '20'},
    {station: '250', elev: '11'},
  ]);
  expect(rows('crossFalls', 'Station,Left (%),Right (%)\n40,-2,1.5')).toEqual([
    {station: '40', left: '-2', right: '1.5'},
  ]);
});

test('an element table with no column for the type is told by its radii', () => {
  const untyped = ELEMENTS.replace(/^\w+,/gm, '').replace(/,,$/, ',INF,INF');
  expect(isAlignmentTable(untyped)).toBe(true);
  expect(read(untyped).alignment.elements).toEqual(read(ELEMENTS).alignment.elements);
});
