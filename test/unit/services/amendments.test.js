import {makePair} from '../../../src/survey/localization/pairs.js';
import {createTestDevice} from '../support/device.js';
import {
  computePairs,
  flatModel,
  HALL,
  misses,
  pointNamed,
  shotAt,
  SITE_CONTROL,
  storePoint,
} from '../support/frames.js';
import {goodObservation} from '../support/shots.js';

const CENTRAL = 'KR-TM-CENTRAL';

let device;
let job;
beforeEach(async () => {
  device = await createTestDevice();
});
afterEach(() => device.dispose());

const startJob = async (fields) => {
  job = await device.jobs.create({name: 'Day 1', crsId: CENTRAL, ...fields});
  await device.session.open(job.id);
};
const store = (name, observation) => storePoint(device, name, observation);
const keyIn = (name, position) =>
  store(name, device.points.keyedReading({elev: null, ...position}).observation);
const point = (name) => pointNamed(device, job, name);
const install = (undulationM, fields) =>
  device.geoids.install({
    ...flatModel(undulationM),
    name: `${undulationM}`,
    kind: 'national',
    ...fields,
  });

const apply = async (planning) => {
  const plan = await planning;
  await device.amendments.apply(plan);
  return plan;
};
const change = (wanted) => apply(device.amendments.planFrame(job.id, wanted));
const undo = () => apply(device.amendments.planUndo(job.id));

const localize = async () => {
  const pairs = [];
  for (const [i, {mark, site}] of SITE_CONTROL.entries()) {
    pairs.push(makePair(await keyIn(`CP${i}`, site), await store(`CP${i}m`, shotAt(mark))));
  }
  await change({localization: computePairs(await device.frames.resolve(job), pairs).localization});
  return pairs;
};

describe('the national geoid', () => {
  test('gives earlier points their elevation, and the job keeps it when a newer one follows', async () => {
    await startJob();
    expect(await store('P1', goodObservation())).toMatchObject({
      elev: null,
      noElev: 'geoidMissing',
    });
    await install(23.5);
    await install(23.57);
    device = await device.restart();
    expect((await point('P1')).elev).toBe('36.5');

    await startJob();
    expect((await store('P1', goodObservation())).elev).toBe('36.43');
  });

  test('goes from the device into a project once, for the cloud and the team', async () => {
    await device.projects.create({name: 'Bridge', defaultCrsId: CENTRAL});
    const [{id: projectId}] = device.projects.state.getState().projects;
    await startJob({projectId});
    await install(23.5);
    const frames = await Promise.all([job, job].map(device.frames.resolve));
    await startJob({projectId});
    const files = await device.store.list('geoidFiles', projectId);
    expect(files.map(({id}) => id)).toEqual([job.geoidFileId]);
    expect(frames[1].geoid.id).toBe(job.geoidFileId);
  });

  test('stays with a job that was made with it after it is removed', async () => {
    const file = await install(23.5);
    await startJob();
    await store('P1', goodObservation());
    await device.geoids.remove(file);
    expect((await point('P1')).elev).toBe('36.5');
    expect(await device.geoids.national(null)).toBeNull();
  });
});

describe('a change of frame', () => {
  test('shows what will move, stores nothing until applied, and is undone step by step', async () => {
    await install(23.5);
    await startJob();
    await store('P1', goodObservation());
    const geoidFileId = (await install(23.6, {kind: 'user'})).id;

    const plan = await device.amendments.planFrame(job.id, {geoidKind: 'user', geoidFileId});
    expect(misses(plan.movement, {moved: 1, mostInPlanM: 0, mostInHeightM: -0.1})).toEqual([]);
    expect((await point('P1')).elev).toBe('36.5');
    await apply(plan);
    const {movement} = await change({crsId: 'UTM-52N', geoidKind: 'none'});
    expect(movement.lost).toEqual({elev: 1, position: 0});
    expect(misses(await point('P1'), {...HALL.utm, elev: null})).toEqual([]);

    await undo();
    expect(misses(await point('P1'), {...HALL.central, elev: 36.4})).toEqual([]);
    await undo();
    expect((await point('P1')).elev).toBe('36.5');
    await expect(undo()).rejects.toThrow('amend.nothingToUndo');
  });

  test('is refused if the job changed while it was being looked at', async () => {
    await startJob();
    const plan = await device.amendments.planFrame(job.id, {geoidKind: 'none'});
    await change({crsId: 'UTM-52N'});
    await expect(apply(plan)).rejects.toThrow('amend.overtaken');
  });

  test('can keep typed numbers under the right system, and undo touches only those', async () => {
    await startJob({crsId: 'EPSG:5181'});
    await keyIn('Typed', HALL.central);
    await store('Imported', {source: 'keyed', crsId: CENTRAL, ...HALL.central});
    await store('Shot', goodObservation());
    const northings = async () =>
      (await device.points.load(job.id)).points.map(({n}) => Math.round(n));

    await change({crsId: CENTRAL, keepTyped: true});
    expect(await northings()).toEqual([551885, 551885, 551885]);
    await undo();
    expect(await northings()).toEqual([551885, 451885, 451885]);
  });

  test('to site coordinates leaves typed points and targets where they are', async () => {
    await startJob();
    await keyIn('CP', {n: '1000', e: '5000'});
    const design = {crsId: CENTRAL, n: '1010', e: '5000', elev: null};
    const create = {jobId: job.id, targetId: 'corner', targetName: 'Corner', design};
    const [{id}] = await device.store.commit([{collection: 'stakeTargets', create}]);
    const tags = async () => [
      (await point('CP')).observation.crsId,
      (await device.store.get('stakeTargets', id)).design.crsId,
    ];

    expect((await change({crsId: 'SITE'})).movement.moved).toBe(0);
    expect(await tags()).toEqual([null, null]);
    await undo();
    expect(await tags()).toEqual([CENTRAL, CENTRAL]);
  });

  test('records the parameters as they are fitted again', async () => {
    await startJob({geoidKind: 'none'});
    await localize();
    const recorded = async () => (await device.store.get('jobs', job.id)).localization.params;
    const before = await recorded();
    const {movement} = await change({crsId: 'UTM-52N'});
    expect(movement).toMatchObject({total: 6, moved: 0});
    expect(misses(before, {rotationRad: -Math.PI / 2, dH: -50}, 1e-6)).toEqual([]);
    expect(Math.abs((await recorded()).rotationRad - before.rotationRad)).toBeCloseTo(0.0213, 3);
  });
});

describe('a correction of heights', () => {
  const correct = (points, correction) =>
    apply(
      device.amendments.planHeights(
        job.id,
        points.map(({id}) => id),
        correction,
      ),
    );

  test('mends an antenna offset that was counted twice, on the chosen points only', async () => {
    await startJob();
    const twice = {antennaOffsetM: '0.134'};
    const chosen = [
      await store('P1', goodObservation(twice)),
      await store('P2', goodObservation({...twice, poleHeightM: '1.5'})),
    ];
    await store('P3', goodObservation(twice));
    const stored = async () => (await device.store.list('points', job.id)).map(({h}) => h);

    const plan = await correct(chosen, {antennaOffsetM: '0'});
    expect(await stored()).toEqual(['60', '60.5', '59.866']);
    await apply(plan.undo());
    expect(await stored()).toEqual(['59.866', '60.366', '59.866']);
  });

  test('is not undone on a point that was measured again since', async () => {
    await startJob();
    const shot = await store('P1', goodObservation());
    await correct([shot], {heightM: '1.8'});
    await device.points.edit(shot, {observation: goodObservation({antennaH: '70'})});
    await apply(device.amendments.state.getState().lastHeights.undo());
    expect((await point('P1')).h).toBe('68');
    expect(device.amendments.state.getState().lastHeights).toBeNull();
  });

  test('fits the localization again where its control was shot with the wrong pole', async () => {
    await startJob({geoidKind: 'none'});
    const pairs = await localize();
    await store('P1', shotAt({n: 551100, e: 198100, h: 60}));
    await correct(
      pairs.map((pair) => ({id: pair.measuredPointId})),
      {heightM: '1.8'},
    );
    expect([(await point('CP0m')).elev, (await point('P1')).elev]).toEqual(['10', '9.8']);
  });

  test('carries total-station shots along with the point that they were taken from', async () => {
    await install(23.5);
    await startJob();
    const station = await store('S1', shotAt({n: 551000, e: 200000}));
    const backsight = await store('B1', shotAt({n: 551100, e: 200000}));
    const reading = {
      hzDeg: '0',
      zenithDeg: '90',
      slopeM: '10',
      targetHeightM: '1.5',
      prismConstantM: '0',
    };
    const create = {
      jobId: job.id,
      name: 'S1',
      method: 'known',
      instrumentHeightM: '1.5',
      station: {name: 'S1', pointId: station.id},
      sights: [
        {...reading, slopeM: '100', use: 'all', target: {name: 'B1', pointId: backsight.id}},
      ],
    };
    const [setup] = await device.store.commit([{collection: 'setups', create}]);
    const shot = await store('T1', {source: 'ts', setupId: setup.id, ...reading});

    expect((await correct([station], {heightM: '1.8'})).movement.moved).toBe(2);
    expect(misses(await point('T1'), {n: 551010, elev: 36.7})).toEqual([]);
    await correct([shot], {heightM: '2'});
    expect(misses(await point('T1'), {elev: 36.2})).toEqual([]);
  });
});
