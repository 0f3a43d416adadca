import fc from 'fast-check';
import {Problem} from '../../../../src/survey/problem.js';
import {createNameSettler} from '../../../../src/survey/importing/duplicates.js';
import {exportFrom, importInto, preview} from '../../support/pointFiles.js';
import {NMEA_LOG, RW5_BOOK, startJob} from './support.js';

const FIRST = 'A,1.5,2.5,3\nB,4.5,5.5,6';
const SECOND = 'A,7.5,8.5,\nA_2,1.1,1.2,1\nC,2.1,2.2,2\nC,3.1,3.2,3';
const BEFORE = ['A,1.5,2.5,3', 'B,4.5,5.5,6'];

test('a file in another system, order and unit lands in the job’s coordinates', async () => {
  const {device, job, pointsOf} = await startJob();
  const reading = {crsId: 'EPSG:5181', swapped: true, metresPerUnit: 0.001, control: true};
  await importInto(device, job, 'A,198000250,450000500,12345', reading);
  expect(await pointsOf()).toMatchObject([
    {n: '550000.5', e: '198000.25', elev: '12.345', kind: 'control', solution: 'keyed'},
  ]);
});

test.each([
  ['rename', [...BEFORE, 'A_3,7.5,8.5,', 'A_2,1.1,1.2,1', 'C,2.1,2.2,2', 'C_2,3.1,3.2,3']],
  ['skip', [...BEFORE, 'A_2,1.1,1.2,1', 'C,2.1,2.2,2']],
  ['overwrite', ['A,7.5,8.5,', BEFORE[1], 'A_2,1.1,1.2,1', 'C,2.1,2.2,2', 'C_2,3.1,3.2,3']],
])('"%s" settles every duplicate, and is undone after a restart', async (policy, rows) => {
  const {device, job, rowsOf} = await startJob({crsId: 'SITE'});
  await importInto(device, job, FIRST);
  expect(await device.imports.duplicates(job, preview(SECOND).listing.points)).toEqual({
    names: ['A', 'C'],
    replaceable: 1,
  });
  await importInto(device, job, SECOND, {policy});
  expect(await rowsOf()).toEqual(rows);

  const {imports, points} = await device.restart();
  await imports.undo(job.id, (await imports.history(job.id))[0]);
  expect((await points.load(job.id)).points).toMatchObject([
    {name: 'A', n: '1.5', elev: '3'},
    {name: 'B'},
  ]);
  await imports.undo(job.id, (await imports.history(job.id))[0]);
  expect((await points.load(job.id)).points).toEqual([]);
});

test('a teammate’s point is never overwritten, whatever it is called', () => {
  const incoming = [{name: '__proto__'}];
  const existing = new Map([['__proto__', {createdBy: 'crew-b'}]]);
  const settle = createNameSettler({incoming, existing, policy: 'overwrite', canEdit: () => false});
  expect(settle(incoming[0])).toEqual({name: '__proto___2'});
});

test('undo keeps a point that has been observed since', async () => {
  const {device, job, pointsOf} = await startJob({crsId: 'SITE'});
  const entry = await importInto(device, job, FIRST);
  const [a, b] = await pointsOf();
  await device.store.commit([
    {collection: 'points', id: a.id, patch: {repeats: [a.observation]}},
    {collection: 'points', id: b.id, patch: {code: 'EP'}},
  ]);
  expect(await device.imports.undo(job.id, entry)).toBe(1);
  expect(await pointsOf()).toMatchObject([{name: 'A'}]);
});

test('undo is refused while a later setup stands on the points', async () => {
  const {device, job, pointsOf, rowsOf} = await startJob({crsId: 'SITE'});
  const entry = await importInto(device, job, FIRST);
  const station = {name: 'A', pointId: (await pointsOf())[0].id};
  const setup = {name: 'A', method: 'known', instrumentHeightM: '1.5', station, sights: []};
  await device.store.commit([{collection: 'setups', create: {...setup, jobId: job.id}}]);
  await expect(device.imports.undo(job.id, entry)).rejects.toThrow('importing.setupDepends');
  expect(await rowsOf()).toEqual(BEFORE);
});

test('a cancelled or refused import stores nothing', async () => {
  const {device, job, rowsOf} = await startJob();
  const many = Array.from({length: 1500}, (_, i) => `P${i},550000.5,200000.5\n`).join('');
  const controller = new AbortController();
  const task = {signal: controller.signal, onProgress: (done) => done > 0.5 && controller.abort()};
  await expect(importInto(device, job, many, {task})).rejects.toThrow('common.cancelled');
  await expect(
    importInto(device, job, `${many}X,1.5,9000000000.5`, {crsId: 'EPSG:5181'}),
  ).rejects.toThrow('importing.offGrid');
  expect(await rowsOf()).toEqual([]);
  expect(await device.imports.history(job.id)).toEqual([]);
});

test('degrees are projected, but not in a job that has no tie to the Earth', async () => {
  const {device, job, newJob, pointsOf} = await startJob();
  const text = 'name,lat,lon,h\nO,38,127,55';
  await importInto(device, job, text);
  expect(await pointsOf()).toMatchObject([{n: '600000', e: '200000', h: '55', elev: null}]);
  await expect(importInto(device, await newJob({crsId: 'SITE'}), text)).rejects.toThrow(
    'importing.needsLocalization',
  );
});

test('a log gives its fixed epochs at the pole tip, each or as their mean', async () => {
  const {device, job, pointsOf} = await startJob();
  await importInto(device, job, NMEA_LOG, {poleHeightM: '2', antennaOffsetM: '0.1'});
  await importInto(device, job, NMEA_LOG, {mean: true, prefix: 'M'});
  expect(await pointsOf()).toMatchObject([
    {name: 'G1', n: '600000', e: '200000', h: '57.9', solution: 'fixed'},
    {name: 'G2', h: '57.92'},
    {name: 'M1', h: '60.01', epochs: 2},
  ]);
  const [{nmea}] = await device.store.list('rawObservations', job.id);
  expect(nmea).toContain('$GNGGA,010200.00');
  expect(preview(NMEA_LOG, {mean: true, fixedOnly: false}).listing.notices).toEqual([
    {key: 'nmeaImport.moved', params: {metres: '1.85'}},
  ]);
});

test.each(['rename', 'skip', 'overwrite'])(
  'an instrument’s shots stay put when its station is a duplicate to %s',
  async (policy) => {
    const {device, job, pointsOf, rowsOf} = await startJob({crsId: 'SITE'});
    await importInto(device, job, 'S1,1.5,2.5,3');
    const entry = await importInto(device, job, RW5_BOOK, {policy});
    const shot = (await pointsOf()).find(({name}) => name === 'T1');
    const {n, e, elev} = (await device.points.load(job.id)).deriver.results(shot);
    expect([n, e, elev].map((value) => Number(value).toFixed(3))).toEqual([
      '1000.000',
      '5010.000',
      '20.200',
    ]);
    expect(shot.solution).toBe('ts');

    await device.imports.undo(job.id, entry);
    expect(await rowsOf()).toEqual(['S1,1.5,2.5,3']);
    expect(await device.store.list('setups', job.id)).toEqual([]);
  },
);

test('an instrument’s file with its axes swapped is stored as the preview shows it', async () => {
  const {device, job, rowsOf} = await startJob({crsId: 'SITE'});
  await importInto(device, job, RW5_BOOK, {swapped: true});
  expect((await rowsOf())[0]).toBe('B1,5000,1100,20');
  expect(await device.store.list('setups', job.id)).toEqual([]);
});

test('a damaged file is imported or refused with a reason, and never crashes', async () => {
  const {device, job, newJob} = await startJob();
  for (const text of [NMEA_LOG, RW5_BOOK]) await importInto(device, job, text);
  const files = [
    ...[NMEA_LOG, RW5_BOOK, 'name;lat;lon\nA;37°30′;"127,5"\n'].map((text) => Buffer.from(text)),
    (await exportFrom(device, job, 'csv')).bytes,
    (await exportFrom(device, job, 'tribrach')).bytes,
  ];
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;.-e09\n')));
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), byte), {maxLength: 4});
  const cut = fc.option(fc.noBias(fc.nat()), {freq: 2});
  const survives = async (whole, changes, end) => {
    const bytes = Buffer.from(whole);
    changes.forEach(([at, value]) => (bytes[at % bytes.length] = value));
    const target = await newJob();
    try {
      await importInto(
        device,
        target,
        end === null ? bytes : bytes.subarray(0, end % bytes.length),
      );
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      expect(await device.store.count('points', target.id)).toBe(0);
    }
    await exportFrom(device, target, 'tribrach');
  };
  await fc.assert(fc.asyncProperty(fc.constantFrom(...files), edits, cut, survives), {
    numRuns: 200,
  });
});

test('an RW5 of GNSS points with no grid values is placed by its degrees, at the pole tip', async () => {
  const {device, job, pointsOf} = await startJob();
  const gnss = (name) => `GPS,PN${name},LA38.000000,LN127.000000,EL60.000,--EP`;
  await importInto(device, job, ['MO,AD0,UN0,AU1', gnss(1), 'LS,HR10.0', gnss(2)].join('\n'));
  const origin = {n: '600000', e: '200000', code: 'EP'};
  expect(await pointsOf()).toMatchObject([
    {...origin, h: null},
    {...origin, h: '56.952'},
  ]);
});

test('an RW5 point that was not fixed says so, in the preview and in the job', async () => {
  const {device, job, pointsOf} = await startJob();
  const shot = (name, status) => `GPS,PN${name},LA38.0000,LN127.0000,EL60.0,--
--GS,PN${name},N 600000.0,E 200000.0,EL35.0,--\n--HRMS:0.4, STATUS:${status}\n`;
  const content = `MO,AD0,UN1\n${shot('A', 'FIXED')}${shot('B', 'FLOAT')}`;
  expect(preview(content).listing.notices).toMatchObject([{params: {name: 'B'}}]);
  await importInto(device, job, content);
  expect((await pointsOf()).map(({note}) => note ?? '')).toEqual(['', 'HRMS:0.4, STATUS:FLOAT']);
});
