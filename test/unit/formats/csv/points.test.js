import fc from 'fast-check';
import {guessLayout, withColumn} from '../../../../src/formats/csv/pointLayout.js';
import {MAX_ROWS, readTable} from '../../../../src/formats/csv/table.js';
import {applyReading} from '../../../../src/survey/gridFinder.js';
import {runToEnd} from '../../../../src/survey/slices.js';
import {preview} from '../../support/pointFiles.js';

const number = (value) => (value == null ? null : Number(value));
const read = (content) =>
  preview(content).listing.points.map(({name, n, e, elev, code}) => [
    name,
    ...[n, e, elev].map(number),
    code,
  ]);
const faults = (content) => preview(content).listing.problems.map(({line, key}) => [line, key]);

const HEADER = 'Point,Northing,Easting,Elevation,Code\n';
const ROWS = 'P1,551234.567,198765.432,12.345,맨홀\nP2,551240.1,198770.2,-1.25,EP\n';
const CLEAN = HEADER + ROWS;
const POINTS = [
  ['P1', 551234.567, 198765.432, 12.345, '맨홀'],
  ['P2', 551240.1, 198770.2, -1.25, 'EP'],
];
const EUROPEAN = CLEAN.replaceAll(',', ';').replaceAll('.', ',');

test.each([
  ['as it is', CLEAN],
  ['with no header', ROWS],
  ['with tabs', CLEAN.replaceAll(',', '\t')],
  ['with runs of spaces', CLEAN.replaceAll(',', '   ')],
  ['with bars', CLEAN.replaceAll(',', '|')],
  ['with a space after each comma', CLEAN.replaceAll(',', ', ')],
  ['with decimal commas', EUROPEAN],
  ['with decimal commas and spaces', EUROPEAN.replaceAll(';', ' ')],
  ['with thousands points', EUROPEAN.replace(/(\d{3})(\d{3})/g, '$1.$2')],
  ['with thousands commas', CLEAN.replace(/(\d{3})(\d{3}\.\d+)/g, '"$1,$2"')],
  ['with every cell quoted', CLEAN.replace(/[^,\n]+/g, '"$&"')],
  ['under a title', `Control of 2 March 2026\n\nSurveyed by,Crew A\n${CLEAN}`],
  ['under a title, with no header', `Control points\n${ROWS}`],
  ['under a title with compass words', `North field,East side\n${ROWS}`],
  ['under an unknown header', `Pont,Észak,Kelet,Magasság,Kód\n${ROWS}`],
  ['with a row of units', `${HEADER},m,m,m,\n${ROWS}`],
  ['with a unit after each number', CLEAN.replace(/\.\d+/g, '$&m')],
  ['under longer names', `Marker,GCP_Northing,GCP_Easting,Elevation_masl,Code\n${ROWS}`],
  ['under a title with figures', `Job,12,2026\n${CLEAN}`],
  ['with its only header in the middle', ROWS.replace('P2', `${HEADER}P2`)],
  ['with blank rows', `sep=,\n${CLEAN.replaceAll('\n', '\n \n')},,,,\n`],
  ['with its header repeated', CLEAN.replace('P2', `${HEADER}P2`)],
  ['with old Mac line ends', CLEAN.replaceAll('\n', '\r')],
  ['with Hangul taken apart', CLEAN.normalize('NFD')],
  ['as UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['under Korean headers, where X is north', `점명,X좌표,Y좌표,표고(m),코드\n${ROWS}`],
  ['under long Korean names', `지적기준점명,평면직각종선좌표,평면직각횡선좌표,표고,코드\n${ROWS}`],
  ['under axes with a datum', `도근점번호,세계측지계X,세계측지계Y,표고,코드\n${ROWS}`],
  ['under a header of two rows', `점명,좌표,,표고,코드\n,X,Y,,\n${ROWS}`],
])('a list reads the same %s', (_, content) => {
  expect(read(content)).toEqual(POINTS);
  expect(faults(content)).toEqual([]);
});

test('CP949 is recognised from one word, even far down a long file', () => {
  const manhole = Buffer.from('b8c7c8a6', 'hex');
  const last = Buffer.concat([Buffer.from('P9,1.5,2.5,3.5,'), manhole]);
  expect(read(last)[0][4]).toBe('맨홀');
  const long = Buffer.concat([Buffer.from('P1,1.5,2.5,3.5,EP\r\n'.repeat(5000)), last]);
  expect(read(long)[5000][4]).toBe('맨홀');
});

test.each([
  ['Name,Easting,Northing', [2, 1], true],
  ['Name,X(E),Y(N)', [2, 1], true],
  ['Name,Y_North,X_East', [1, 2], true],
  ['Name,X,Y', [1, 2], false],
  ['Name,POINT_X,POINT_Y', [2, 1], false],
  ['Name,UTM N(X),UTM E(Y)', [1, 2], true],
  ['Name,X_UTM,Y_UTM', [2, 1], false],
  ['Name,E_LV95,N_LV95', [2, 1], false],
  ['Punto,Este,Norte', [2, 1], true],
  ['Name,Design easting,Design northing', [2, 1], true],
  ['', [1, 2], false],
])('"%s" gives north and east %j, and settles the axes: %s', (header, [n, e], axesNamed) => {
  const {listing, settings} = preview(`${header}\nA,1,2\n`);
  expect(listing.points).toMatchObject([{n: String(n), e: String(e)}]);
  expect(settings.layout.axesNamed).toBe(axesNamed);
});

test.each([
  ['101,10.5,20.5,3.5', ['101', 10.5, 20.5, 3.5, '']],
  ['101,10.5,20.5', ['101', 10.5, 20.5, null, '']],
  ['551234.5 198765.4 12.3', ['1', 551234.5, 198765.4, 12.3, '']],
  ['551234,198765,12', ['1', 551234, 198765, 12, '']],
  ['12.01,551234.5,198765.4,12.3', ['12.01', 551234.5, 198765.4, 12.3, '']],
  ['7,301,1000.412,2000.5,31.2', ['7', 1000.412, 2000.5, 31.2, '']],
  ['1000.412 2000.512 31.212 120', ['1', 1000.412, 2000.512, 31.212, '']],
  ['7 119,197 118,827 120,014', ['7', 119.197, 118.827, 120.014, '']],
  ['1-2-3,10.5,20.5,3.5', ['1-2-3', 10.5, 20.5, 3.5, '']],
  ['A,10:11:12,10.5,20.5,NaN', ['A', 10.5, 20.5, null, '10:11:12']],
  ['A,EP,10.5,20.5,3.5', ['A', 10.5, 20.5, 3.5, 'EP']],
  ['7,301,551234.5,198765.4,12.3', ['7', 551234.5, 198765.4, 12.3, '']],
])('with no header, %s is %j', (row, point) => {
  expect(read(row)).toEqual([point]);
});

test('bad rows are listed by line, and none is read as zero', () => {
  const text = `${HEADER}A,,2.5,3,x\n\nB,n/a,2.5,3,x\nC,1.5,2.5,#REF!,x\nD,1.5,2.5,,"two\nlines"
E,1,5,2,5,3,5,x\nF,1e14,2.5,3,x\n${'G'.repeat(65)},1.5,2.5,3,x\nH,"1,234",2.5,3,x\nTotal,9.5,9.5,9,\n`;
  expect(read(text)).toEqual([['D', 1.5, 2.5, null, 'two lines']]);
  expect(faults(text)).toEqual([
    [2, 'badRow.missing'],
    [4, 'badRow.notANumber'],
    [5, 'badRow.notANumber'],
    [8, 'badRow.shifted'],
    [9, 'badRow.outOfRange'],
    [10, 'badRow.tooLong'],
    [11, 'badRow.notANumber'],
    [12, 'badRow.summary'],
  ]);
});

test('a bad first row of a file with no header is not taken for a title', () => {
  expect(faults(`P0,oops,198765.1,,\n${ROWS}`)).toEqual([[1, 'badRow.notANumber']]);
});

test('between spaces, a title or a name of two words shifts no coordinate', () => {
  const text = 'Point Name  North  East  Elev\nA 1.5 2.5 3.5\nCP 1 1.5 2.5 3.5\nB 4.5 5.5 6.5';
  expect(read(text)).toEqual([
    ['A', 1.5, 2.5, 3.5, ''],
    ['B', 4.5, 5.5, 6.5, ''],
  ]);
  expect(faults(text)).toEqual([[3, 'badRow.shifted']]);
});

test('a stray quote swallows no later row, and a description keeps its commas', () => {
  const text = `${HEADER}A,1.5,2.5,3,"6 pipe\nB,1.5,2.5,-99999,oak, dead\n`;
  expect(read(text)).toEqual([
    ['A', 1.5, 2.5, 3, '"6 pipe'],
    ['B', 1.5, 2.5, null, 'oak,dead'],
  ]);
});

test.each([
  ['name,lat,lon\nA,-33.51,-70.26'],
  ['name,X,Y\nA,-70.26000000,-33.51000000'],
  ['A,-33.51000000,-70.26000000'],
  [`name;latitude;longitude\nA;33°30'36"S;70°15'36,0"W`],
  ['점명,위도,경도\nA,남위 33도 30분 36초,-70-15-36'],
  ['id,X,Y,lat,lon\nA,-70.26000,-33.51000,-33.51,-70.26'],
  ['Name,Tilt X,Tilt Y,Lat,Lon\nA,1.5,0.5,-33.51,-70.26'],
  ['점명,위도,,,경도,,,표고\nA,-33,30,36.0,-70,15,36.0,12.5'],
  ['A 33 30 36.000 S 70 15 36.000 W 12.5'],
  ['A S 33 30 36.000 W 70 15 36.000 12.5'],
  ['Name,Easting,Northing,Longitude,Latitude\nA,,,-70.26,-33.51'],
])('degrees are found in %j', (text) => {
  const [{lat, lon}] = preview(text).listing.points;
  expect([lat, lon].map(Number)).toEqual([-33.51, -70.26]);
});

test('degrees that are packed as DD.MMSS are read so once the user says so', () => {
  const text = 'name,lat,lon\nA,37.3036,-70.1536\nB,37.7036,-70.1536';
  const layout = {...preview(text).settings.layout, packed: true};
  const {points, problems} = preview(text, {layout}).listing;
  expect(points).toMatchObject([{lat: '37.51', lon: '-70.26'}]);
  expect(problems).toMatchObject([{line: 3}]);
});

test('an ellipsoidal height never becomes an elevation', () => {
  const first = (text) => preview(text).listing.points[0];
  expect(first('name,lat,lon,h\nA,37.5,127.1,55')).toMatchObject({h: '55', elev: null});
  expect(first('점명,X,Y,타원체고\nA,1,2,55').elev).toBeNull();
  expect(first('name,N,E,h,H\nA,1,2,55,31').elev).toBe('31');
});

test.each([
  'Name,Latitude,Longitude,Height (ellipsoid)\nA,37.5,127.1,55.5',
  'Name,Latitude,Longitude,Altitude (HAE)\nA,37.5,127.1,55.5',
  'Name,WGS84 Lat,WGS84 Lon,WGS84 H\nA,37.5,127.1,55.5',
  'Name,B,L,H\nA,37:30:00.0N,127:06:00.0E,55.5',
  '명칭,위도,경도,타원체고(m)\nA,127.1,37.5,55.5',
  '% GPST latitude(deg) longitude(deg) height(m) Q\n2026/03/02 01:02:03.000 37.500000 127.100000 55.5 1',
])('%j is above the ellipsoid', (text) => {
  const [{lat, lon, h, elev}] = preview(text).listing.points;
  expect([lat, lon, h, elev].map(number)).toEqual([37.5, 127.1, 55.5, null]);
});

test.each([
  'Height (Ellipsoidal),Height (Orthometric)',
  'Elevation,Ortho Height',
  'WGS84 H,Local H',
])('of %s, the second is the elevation', (heights) => {
  expect(read(`Name,N,E,${heights}\nA,1,2,55.5,31.2`)[0][3]).toBe(31.2);
});

test('heights in a unit of their own keep it, whatever the coordinates are in', () => {
  const [point] = preview('Pt,North,East,Elevation (ft)\nA,1000,2000,100').listing.points;
  expect(applyReading(point, {metresPerUnit: 1})).toMatchObject({n: '1000', elev: '30.48'});
  expect(applyReading(point, {metresPerUnit: 0.3048})).toMatchObject({n: '304.8', elev: '30.48'});
});

const SHOTS = Array.from(
  {length: 9},
  (_, i) => `${i},2${i}.515,25${i}.5${i}15,9${i}.${i % 6}${i}35`,
);

test.each([
  ['readings', 'Point,Hz,V,SD\n1,12.3456,90.1234,23.456'],
  ['readings', '측점,수평각,연직각,사거리\n1,12.3456,90.1234,23.456'],
  ['readings', 'Name,Station,Offset,Elevation\nA,100.0,-3.5,31.2'],
  ['readings', SHOTS.join('\n')],
  ['earthCentred', 'Name,X,Y,Z\nA,-3062000.5,4055400.5,3841800.5'],
])('%s become no points until the user chooses columns: %j', (kind, text) => {
  expect(() => preview(text)).toThrow(`pointFile.${kind}`);
  const layout = {...guessLayout(runToEnd(readTable(text))), columns: {n: 1, e: 2}};
  expect(preview(text, {layout}).listing.points).not.toEqual([]);
});

test('rows under a later header with other columns are left out', () => {
  const report = `Point ID  E  N  H\nA 20.5 10.5 3.5\nPoint ID  Hz  V  SD\nB 73.0632 90.2450 3.513
Point ID  N  E  H\nC 11.5 21.5 3.5\nStation ID  E  N  H\nD 22.5 12.5 3.5`;
  expect(read(report)).toEqual([
    ['A', 10.5, 20.5, 3.5, ''],
    ['D', 12.5, 22.5, 3.5, ''],
  ]);
  expect(faults(report)).toContainEqual([4, 'badRow.otherTable']);
  expect(faults(report)).toContainEqual([6, 'badRow.otherTable']);
});

test('a unit in the header is taken up', () => {
  expect(preview('Pt,North (ft),East (ft)\nA,1,2').settings.metresPerUnit).toBe('0.3048');
  const emlid = 'Name,Easting,Northing,CS name\nA,1,2,NAD83 / Zone (ft) + NAVD88 height (ft)';
  expect(preview(emlid).settings.metresPerUnit).toBe('0.3048');
  expect(preview('Pt,North,East\n,mm,mm\nA,1,2').settings.metresPerUnit).toBe('0.001');
});

test('two roles never share a column', () => {
  expect(withColumn({columns: {n: 1, e: 2}}, 'n', 2).columns).toEqual({n: 2, e: 1});
  expect(withColumn({columns: {code: 4}}, 'note', 4).columns).toEqual({note: 4});
});

test('a file with no coordinates, or too many rows, is refused', () => {
  expect(() => preview(HEADER)).toThrow('pointFile.noCoordinates');
  expect(() => preview('1,2\n'.repeat(MAX_ROWS + 1))).toThrow('pointFile.tooMany');
});

test('coordinates come back exactly, in any dialect', () => {
  const metres = fc.integer({min: -2e9, max: 2e9}).map((mm) => (mm / 1000).toFixed(3));
  const dialect = fc.constantFrom(',.', ';.', ';,', '\t.', '\t,', ' .', ' ,');
  const rows = fc.array(fc.tuple(metres, metres), {minLength: 1});
  fc.assert(
    fc.property(rows, dialect, (pairs, [separator, mark]) => {
      const lines = pairs.map((pair, i) =>
        [`P${i}`, ...pair].join(separator).replaceAll('.', mark),
      );
      expect(read(lines.join('\r\n')).map(([, n, e]) => [n, e])).toEqual(
        pairs.map((pair) => pair.map(Number)),
      );
    }),
  );
});
