// format-1.json.gz is a phone that holds the demo project, all unsent, and its raw export, as
// version 1.0.0 wrote them. Never write it again: a new format gets a new file and a migration.
import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {entityCount} from '../../../src/survey/drawing/model.js';
import {createTestDevice} from '../support/device.js';
import {createMemoryDisk} from '../support/memoryDisk.js';
import {importInto} from '../support/pointFiles.js';

const saved = JSON.parse(gunzipSync(readFileSync('test/unit/released/format-1.json.gz')));

const bytesOf = (base64) => new Uint8Array(Buffer.from(base64, 'base64'));

let device, job;

beforeEach(async () => {
  const disk = createMemoryDisk();
  saved.databases.forEach(([name, rows]) => disk.databases.set(name, new Map(rows)));
  saved.files.forEach(([path, content]) => disk.contents.set(path, bytesOf(content)));
  device = await createTestDevice({disk});
  await device.session.open(device.prefs.get('lastJobId'));
  await device.session.whenLoaded();
  ({job} = device.session.state.getState());
});

afterEach(() => device.dispose());

/** A GNSS shot and a total-station shot, derived afresh, are where the demo site has them. */
const expectDemoPoints = async (jobId) => {
  const {points, deriver} = await device.points.load(jobId);
  const placeOf = (name) => {
    const {n, e, elev} = deriver.results(points.find((point) => point.name === name));
    return [n, e, elev].map((value) => Number(value).toFixed(2));
  };
  expect(points).toHaveLength(56);
  expect(placeOf('P19')).toEqual(['551796.00', '198070.00', '31.87']);
  expect(placeOf('T3')).toEqual(['551826.00', '198063.00', '32.59']);
};

test('its points, geoid and setup give the same coordinates', () => expectDemoPoints(job.id));

test('its lines, stakes, reference data and unsent work are all there', async () => {
  await device.linework.whenSettled();
  expect(device.linework.lines()).toHaveLength(6);
  expect(await device.stakeout.openWork()).toEqual({openTargets: 2, missingSections: 0});

  const [control, , drawing] = await device.store.list('referenceSets', job.projectId);
  expect(await device.references.read(control)).toHaveLength(4);
  expect(entityCount(await device.drawings.read(drawing))).toBe(4);
  expect(device.sync.state.getState().unsent).toBeGreaterThan(56);
});

test('its raw export imports whole', async () => {
  const {projectId, crsId, geoidKind, geoidFileId} = job;
  const copy = await device.jobs.create({name: 'Copy', projectId, crsId, geoidKind, geoidFileId});
  await importInto(device, copy, bytesOf(saved.rawExport));
  await expectDemoPoints(copy.id);
});
