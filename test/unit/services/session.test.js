import fc from 'fast-check';
import {controlFindings, controlSummary} from '../../../src/survey/checks/control.js';
import {canRepeat, withoutObservation} from '../../../src/survey/observations.js';
import {shiftFor} from '../../../src/survey/offsetShot.js';
import {rulesOf} from '../../../src/survey/rules/profiles.js';
import {createTestDevice} from '../support/device.js';
import {goodReading} from '../support/shots.js';

// Where `goodReading` lies in EPSG:5186, by PROJ.
const MARK = {n: 551885.0306, e: 198056.3667};

let device, job;

beforeEach(async () => {
  device = await createTestDevice();
  job = await device.jobs.create({name: 'Site', crsId: 'KR-TM-CENTRAL', geoidKind: 'none'});
  await device.session.open(job.id);
});

afterEach(() => device.dispose());

const shoot = (name, observed, fields) =>
  device.measure.storeNew(goodReading(observed), {name, ...fields});

const until = (holds) =>
  new Promise((resolve) => device.session.state.subscribe((state) => holds(state) && resolve()));

const changeCrs = async (crsId) => {
  const moved = until(({frame, loaded}) => frame?.crsId === crsId && loaded);
  const patch = {crsId, frameId: device.store.newId()};
  await device.store.commit([{collection: 'jobs', id: job.id, patch}]);
  await moved;
};

test('a shot and its sentences are there after a restart', async () => {
  const {id} = await device.measure.storeNew({...goodReading(), raw: '$GNGGA'}, {name: 'P1'});
  device = await device.restart();
  await device.session.open(job.id);
  await device.session.whenLoaded();

  const point = device.session.points.get(id);
  expect(Number(point.n)).toBeCloseTo(MARK.n, 3);
  expect(point).toMatchObject({h: '60', solution: 'fixed'});
  expect(point.elev ?? null).toBeNull();
  expect(await device.store.list('rawObservations', job.id)).toMatchObject([
    {pointId: id, nmea: '$GNGGA'},
  ]);
});

test('opening another job leaves nothing of the first', async () => {
  await shoot('P1');
  const other = await device.jobs.create({name: 'Other', crsId: 'UTM-52N'});
  await device.session.open(other.id);
  await device.session.whenLoaded();
  expect(device.session.list()).toEqual([]);
});

test('the open job shows that it was deleted, and keeps a shot that was under way', async () => {
  const setDeleted = (deleted) =>
    Promise.all([
      until((state) => state.job?.deleted === deleted),
      device.store.commit([{collection: 'jobs', id: job.id, patch: {deleted}}]),
    ]);
  await setDeleted(true);
  await shoot('P1');
  await setDeleted(false);
  expect(device.session.list()).toMatchObject([{name: 'P1'}]);
});

test('the open job follows its move into a project', async () => {
  await shoot('P1');
  const project = await device.projects.create({name: 'Road', defaultCrsId: 'UTM-52N'});
  const moved = until((state) => state.job?.projectId === project.id && state.loaded);
  await device.sync.moveJob(job.id, project.id);
  await moved;
  await changeCrs('UTM-52N');
  expect(device.session.list()).toMatchObject([{name: 'P1', projectId: project.id}]);
});

test('a job that could not be read does not spoil the next', async () => {
  jest.spyOn(device.frames, 'resolve').mockRejectedValueOnce(new Error('Unreadable'));
  const failed = until(({error}) => error);
  await device.store.commit([{collection: 'jobs', id: job.id, patch: {name: 'Yard'}}]);
  await failed;
  await expect(device.session.whenLoaded()).rejects.toThrow('Unreadable');

  await device.session.open((await device.jobs.create({name: 'Other', crsId: 'UTM-52N'})).id);
  expect(device.session.state.getState().error).toBeNull();
});

test('an offset shot stays on its spot when the grid turns under it', async () => {
  const {deriver} = device.session.state.getState();
  const shift = shiftFor(
    {side: 'right', distanceM: '10', dH: '-0.5'},
    {
      position: MARK,
      previous: {...MARK, n: MARK.n - 5},
      referenceAzimuthRad: deriver.referenceAzimuth(goodReading().observation),
    },
  );
  const point = await shoot('P1', {}, {shift});
  expect(point.n - MARK.n).toBeCloseTo(0, 3);
  expect(point.e - MARK.e).toBeCloseTo(10, 3);
  expect(point.h).toBe('59.5');

  await changeCrs('UTM-52N');
  const {n, e} = device.session.points.get(point.id);
  // PROJ, for the spot 10 m east of the mark.
  expect(Math.hypot(n - 4159640.4286, e - 321434.2838)).toBeLessThan(0.001);
});

test('an offset is taped on the ground, and so scaled to the grid', async () => {
  await changeCrs('UTM-52N');
  const onMeridian = {lon: '129', antennaH: '2'};
  const {e} = await shoot('P1', onMeridian, {shift: {angleDeg: '90', distanceM: '50', dH: '0'}});
  expect(Number(e)).toBeCloseTo(500_000 + 50 * 0.9996, 4);
});

test('a side needs a direction of travel', () =>
  expect(() => shiftFor({side: 'left', distanceM: '1'}, {position: MARK, previous: MARK})).toThrow(
    'offsetShot.noDirection',
  ));

test('overwriting drops the old offset, and history keeps the old point', async () => {
  const old = await shoot('P1', {}, {shift: {angleDeg: '90', distanceM: '3', dH: '0'}});
  const point = await device.measure.overwrite(old, goodReading({antennaH: '63'}), {name: 'P1'});
  expect(point).toMatchObject({id: old.id, h: '61'});
  expect(Number(point.e)).toBeCloseTo(MARK.e, 3);
  expect(await device.store.pointHistory(old.id)).toHaveLength(1);
});

test('a restored point does not take a name that was given away', async () => {
  const first = await shoot('P1');
  await device.points.remove(first);
  await shoot('P1');
  expect((await device.points.restore(first)).name).toBe('P2');
});

describe('a control point', () => {
  const observeTwice = async () => {
    const first = await shoot('CP1', {antennaH: '62', sigmaU: '0.01'}, {kind: 'control'});
    const second = goodReading({antennaH: '62.1', sigmaU: '0.02', solution: 'float'});
    return device.measure.addObservation(first, second);
  };

  test('is the mean weighted by 1/σ², and as good as its worst session', async () => {
    // Weights 4 to 1: 60 + 0.1 / 5.
    expect(await observeTwice()).toMatchObject({h: '60.02', solution: 'float', vPrecM: '0.02'});
  });

  test('is its first observation under the cadastral rules', async () => {
    const changed = until((state) => state.job?.ruleProfile === 'krCadastral');
    const patch = {ruleProfile: 'krCadastral'};
    await device.store.commit([{collection: 'jobs', id: job.id, patch}]);
    await changed;
    expect((await observeTwice()).h).toBe('60');
  });

  test('shows how far its sessions are apart, and what is missing', async () => {
    const point = await observeTwice();
    const {deriver} = device.session.state.getState();
    const {sessions, spreadVM, sigmaVM} = controlSummary(point, deriver);
    expect(sessions.map(({dH}) => String(dH))).toEqual(['-0.02', '0.08']);
    expect(String(spreadVM)).toBe('0.1');
    expect(Number(sigmaVM)).toBeCloseTo(0.1 / Math.SQRT2, 9);

    const broken = (rules) => controlFindings(point, deriver, rules).map(({rule}) => rule);
    expect(broken(rulesOf(job))).toEqual(['sessionSpread']);
    expect(broken(rulesOf({...job, ruleProfile: 'krPublic'}))).toEqual(['sessions']);
  });

  test('is as it was once a bad session is removed', async () => {
    const point = await observeTwice();
    const mended = await device.points.edit(point, withoutObservation(point, 1));
    expect(mended).toMatchObject({h: '60', solution: 'fixed', vPrecM: '0.01'});
  });

  test('takes no session from another mark', async () => {
    const point = await shoot('CP1');
    expect(canRepeat(point, await shoot('near', {lat: '37.5665003'}))).toBe(true);
    expect(canRepeat(point, await shoot('far', {lat: '37.56651'}))).toBe(false);
  });
});

test('the list is the store’s points, newest first, after any edits', async () => {
  await device.session.whenLoaded();
  const step = fc.tuple(fc.constantFrom('add', 'edit', 'remove'), fc.nat());
  await fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 6}), async (steps) => {
      for (const [action, pick] of steps) {
        const all = [...device.session.points.values()];
        const point = all[pick % all.length];
        if (action === 'add' || !point) await shoot(`P${pick}`);
        else if (action === 'edit') await device.points.edit(point, {code: `C${pick}`});
        else await device.points.remove(point);
      }
      const listed = device.session.list();
      const times = listed.map(({createdAt}) => createdAt);
      expect(new Set(listed)).toEqual(new Set(await device.store.list('points', job.id)));
      expect(times).toEqual([...times].sort((a, b) => b - a));
    }),
    {numRuns: 25},
  );
});
