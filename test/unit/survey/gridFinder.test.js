import {resolveFrame} from '../../../src/survey/frame/index.js';
import {
  applyReading,
  distanceOf,
  findGridReadings,
  LENGTH_UNITS,
  readingKey,
} from '../../../src/survey/gridFinder.js';
import {preview} from '../support/pointFiles.js';

// 37.45°N 126.9°E in each system, by PROJ.
const CENTRAL = {n: 538959.5, e: 191151.6};
const BESSEL = {n: 438654.3, e: 191081.7};
const WEST = {n: 540650.2, e: 368128.4};
const UTM_K = {n: 1939148.2, e: 946930.4};
const UTM_52 = {n: 4146864.7, e: 314246.2};

const given = {crsId: 'KR-TM-CENTRAL'};
const site = {frame: resolveFrame(given), anchors: [CENTRAL]};
const readingsOf = (...positions) => findGridReadings({...site, given, positions});

test.each([
  ['the next belt', WEST, 'KR-TM-WEST,false,1'],
  ['UTM-K', UTM_K, 'KR-UTMK,false,1'],
  ['UTM', UTM_52, 'UTM-52N,false,1'],
  ['swapped axes', {n: CENTRAL.e, e: CENTRAL.n}, 'KR-TM-CENTRAL,true,1'],
  ['millimetres', {n: CENTRAL.n * 1000, e: CENTRAL.e * 1000}, 'KR-TM-CENTRAL,false,0.001'],
])('data in %s has one reading that fits', (_, position, key) => {
  expect(readingsOf(position).map(readingKey)).toEqual([key]);
});

test('old cadastral data fits both Bessel and the old false northing', () => {
  const [grs80, bessel, ...others] = readingsOf(BESSEL);
  expect([grs80.crsId, bessel.crsId, others]).toEqual(['EPSG:5181', 'EPSG:5174', []]);
  expect(bessel.distanceM).toBeLessThan(1);
  expect(grs80.distanceM).toBeCloseTo(300, -2);
});

test('latitudes and longitudes in the same file point out the right datum', () => {
  const [point] = preview(`lat,lon,X,Y\n37.45,126.9,${BESSEL.n},${BESSEL.e}`).listing.points;
  const agreeing = readingsOf(point).filter(({agrees}) => agrees);
  expect(agreeing.map(({crsId}) => crsId)).toEqual(['EPSG:5174']);
});

test('a stray point at the origin does not move the data', () => {
  const positions = [{n: 0, e: 0}, CENTRAL, CENTRAL, CENTRAL];
  expect(distanceOf(given, {...site, positions})).toBe(0);
});

test('data from elsewhere has no reading', () => {
  expect(readingsOf({n: 1000, e: 5000}, {n: 9e10, e: 9e10})).toEqual([]);
});

test('a job in site coordinates tries only axes and units', () => {
  const search = {frame: resolveFrame({crsId: 'SITE'}), anchors: [{n: 1000, e: 5000}]};
  const readings = findGridReadings({...search, given: {}, positions: [{n: 5e6, e: 1e6}]});
  expect(readings).toMatchObject([{crsId: null, swapped: true, metresPerUnit: 0.001}]);
});

test('a reading is applied in exact decimals, and leaves an unknown height unknown', () => {
  const point = {n: '3937000', e: '1.1', elev: null};
  expect(applyReading(point, {swapped: true, metresPerUnit: LENGTH_UNITS.ft})).toEqual({
    n: '0.33528',
    e: '1199997.6',
    elev: null,
  });
  expect(Number(applyReading(point, {metresPerUnit: LENGTH_UNITS.usft}).n)).toBeCloseTo(1.2e6, 7);
});
