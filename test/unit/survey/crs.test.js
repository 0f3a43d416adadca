import fc from 'fast-check';
import {
  combinedScale,
  convertGrid,
  crsById,
  customCrsId,
  isFarOutsideZone,
  NAMED_SYSTEMS,
  project,
  suggestCrsId,
  unproject,
} from '../../../src/survey/crs/index.js';
import {HALL, misses, vectors} from '../support/frames.js';

test.each([
  ['project', project],
  ['project-bessel', project],
  ['unproject', unproject],
])('%s agrees with PROJ', (name, convert) => {
  const {cases, tolerance} = vectors(name);
  expect(cases.flatMap((one) => misses(convert(one.in.crs, one.in), one.out, tolerance))).toEqual(
    [],
  );
});

test('unproject undoes project in every system, across the datum shift too', () => {
  const near = fc.double({min: -1.5, max: 1.5, noNaN: true});
  const height = fc.integer({min: -50, max: 2000});
  fc.assert(
    fc.property(
      fc.constantFrom(...NAMED_SYSTEMS.slice(0, 20)),
      near,
      near,
      height,
      (crs, dLat, dLon, h) => {
        const place = {lat: 36 + dLat, lon: crs.lon0 + dLon};
        const plane = project(crs.id, {...place, h});
        expect(misses(unproject(crs.id, {...plane, h}), place, 1e-10)).toEqual([]);
      },
    ),
  );
});

test('a custom projection with the parameters of UTM 52N is UTM 52N', () => {
  const id = customCrsId({...crsById('UTM-52N'), k0: '0.99960'});
  expect(id).toBe('TM:WGS84:0:129:0.9996:500000:0');
  expect(misses(convertGrid(HALL.central, 'KR-TM-CENTRAL', id), HALL.utm)).toEqual([]);
});

test.each(['', 'UTM-61N', '__proto__', 'TM:GRS80:0:0:0:0:0', 'TM:GRS80:0:0:1:0:0 +units=ft'])(
  '%p names no system',
  (id) => {
    expect(crsById(id)).toBeNull();
    expect(() => project(id, {lat: 0, lon: 0})).toThrow('crs.unknown');
  },
);

test('a place a quarter of the globe away has no coordinates', () => {
  expect(project('UTM-52N', {lat: 0, lon: 39})).toBeNull();
  expect(unproject('UTM-52N', {n: 0, e: 2e7})).toBeNull();
});

test('the scale agrees with PROJ on the ellipsoid, and falls 157 ppm per km of height', () => {
  expect(combinedScale('UTM-52N', {lat: 37.5665, lon: 126.978})).toBeCloseTo(0.99999281, 7);
  expect(combinedScale('UTM-52N', {lat: 37.5665, lon: 128.5})).toBeCloseTo(0.99962402, 7);
  expect(combinedScale('KR-TM-CENTRAL', {lat: 36, lon: 128})).toBeCloseTo(1.00010013, 7);
  expect(combinedScale('KR-TM-CENTRAL', {lat: 36, lon: 127, h: 1000})).toBeCloseTo(0.999843, 6);
});

test.each([
  ['Seoul', 37.57, 126.98, 'KR-TM-CENTRAL'],
  ['Busan', 35.1, 129.04, 'KR-TM-EAST'],
  ['Dokdo', 37.24, 131.87, 'KR-TM-EASTSEA'],
  ['Baengnyeongdo', 37.96, 124.67, 'KR-TM-WEST'],
  ['Fukuoka', 33.59, 130.4, 'UTM-52N'],
  ['Santiago', -33.45, -70.67, 'UTM-19S'],
  ['Taveuni', -16.8, 179.99, 'UTM-60S'],
])('%s is given its zone', (_, lat, lon, crsId) => {
  expect(suggestCrsId({lat, lon})).toBe(crsId);
  expect(isFarOutsideZone(crsId, {lat, lon})).toBe(false);
});

test.each([
  ['KR-TM-CENTRAL', 36, 128.2, false],
  ['KR-TM-CENTRAL', 35.1, 129.04, true],
  ['KR-TM-CENTRAL', -20, 127, true],
  ['UTM-52S', 37.5, 127, true],
  ['UTM-1S', -16.8, 179.9, false],
  ['SITE', 0, 0, false],
])('%s at %d, %d: far outside is %p', (crsId, lat, lon, far) => {
  expect(isFarOutsideZone(crsId, {lat, lon})).toBe(far);
});
