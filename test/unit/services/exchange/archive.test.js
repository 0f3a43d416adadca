import {exportFrom, importInto, preview} from '../../support/pointFiles.js';
import {NMEA_LOG, RW5_BOOK, startJob} from './support.js';

const pair = (lat, lon, n, e) => ({
  measured: {lat, lon, h: '60'},
  grid: {n, e, elev: '35'},
  used: true,
});
const LOCALIZED = {
  localizationId: 'first-localization',
  localization: {
    pairs: [pair('38', '127', '1000', '5000'), pair('38.001', '127', '1111', '5000')],
    site: true,
    controlCrsId: 'KR-TM-CENTRAL',
    baseCrsId: 'KR-TM-CENTRAL',
  },
};

const essence = (points) =>
  points.map(({name, code, kind, solution, n, e, h, elev, lat, lon, observation}) => [
    [name, code, kind, solution, n, e, h, elev, lat, lon],
    {...observation, setupId: null},
  ]);

const surveyed = async (fields) => {
  const context = await startJob(fields);
  const {device, job} = context;
  await importInto(device, job, NMEA_LOG, {poleHeightM: '1.8', control: true});
  await importInto(device, job, RW5_BOOK, {crsId: null});
  return {...context, bytes: (await exportFrom(device, job, 'tribrach')).bytes};
};

test('a raw export imports back to the same points, with their setups and sentences', async () => {
  const {device, job, newJob, pointsOf, bytes} = await surveyed();
  const copy = await newJob();
  await importInto(device, copy, bytes);
  const points = await pointsOf(copy);
  expect(essence(points)).toEqual(essence(await pointsOf(job)));

  const [setup] = await device.store.list('setups', copy.id);
  const named = (wanted) => points.find(({name}) => name === wanted);
  expect(named('T1').observation.setupId).toBe(setup.id);
  expect(setup.station.pointId).toBe(named('S1').id);
  expect(await device.store.list('rawObservations', copy.id)).toMatchObject([
    {pointId: named('G1').id, nmea: expect.stringContaining('010200.00')},
    {pointId: named('G2').id},
  ]);
});

test('a localized job comes back on another device with the same coordinates', async () => {
  const {pointsOf, bytes} = await surveyed(LOCALIZED);
  const other = await startJob({crsId: 'UTM-52N'});
  const restored = await other.pointsOf(
    await other.device.imports.restoreJob(null, preview(bytes)),
  );
  expect(restored[0]).toMatchObject({n: '1000', e: '5000', elev: '33.2'});
  expect(essence(restored)).toEqual(essence(await pointsOf()));
});

test('a job is not restored on another geoid than its own', async () => {
  const {device, bytes} = await surveyed();
  const text = String(bytes).replace('"geoid":null', '"geoid":{"name":"KNGeoid18","sha256":"ab"}');
  await expect(device.imports.restoreJob(null, preview(text))).rejects.toThrow(
    'archive.geoidMissing',
  );
  expect(await device.store.list('jobs', null)).toHaveLength(1);
});

test('a file that was cut short says so, and one from a newer version is refused', async () => {
  const text = String((await surveyed()).bytes);
  expect(preview(text).listing).toMatchObject({problems: [], notices: []});
  expect(preview(text.slice(0, text.indexOf('"G2"'))).listing).toMatchObject({
    points: [{name: 'G1'}],
    problems: [{line: 5}],
    notices: [{key: 'archive.cutShort'}],
  });
  expect(() => preview(text.replace('"version":1', '"version":2'))).toThrow('archive.newer');
});
