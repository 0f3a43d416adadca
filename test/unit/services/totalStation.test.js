import {checkDifferences} from '../../../src/survey/totalStation/checks.js';
import {createStationDevice, expectNear} from '../support/totalStation.js';

const LINKED = ['geocom', 'gsi', 'sokkia', 'topcon'];
const STEP = {north: -30, east: 40, up: 3};
const THERE = {n: 970, e: 2040, elev: 53};

let device;
const start = async (...options) => {
  device = await createStationDevice(...options);
  await device.setUp();
  device.movePole(STEP);
  return device;
};
const stateOf = () => device.totalStation.state.getState();

afterEach(() => {
  device.dispose();
  jest.useRealTimers();
});

describe.each(LINKED)('over %s', (protocol) => {
  test.each([false, true])('a shot lands on the pole (gon: %s)', async (gon) => {
    const {reading, ...position} = await (await start(protocol, {gon})).shoot();
    expectNear(position, THERE);
    expect(reading).toMatchObject({solution: 'ts', raw: expect.stringMatching(/\d{7}/)});
  });

  test.each(['checksum', 'noDistance', 'anglesOnly', 'notLevel', 'silent'])(
    'the fault %s gives a message and no position, and the next shot works',
    async (fault) => {
      const {instrument, shoot} = await start(protocol);
      await shoot();
      jest.useFakeTimers();
      instrument.settings.fault = fault;
      const failure = shoot().catch((error) => error);
      await jest.advanceTimersByTimeAsync(31_000);
      expect((await failure).key).toMatch(/^tsFault\./);
      expect(stateOf().lastObservation).toBeNull();
      instrument.settings.fault = 'none';
      expectNear(await shoot(), THERE);
    },
  );

  test.each([0, -30])(
    'a −30 mm prism counts once with the instrument set to %i',
    async (appliedMm) => {
      const {prefs, shoot} = await start(protocol, {prismMm: -30, appliedMm});
      await prefs.set({
        tsPrismMm: '-30',
        tsAppliedMm: protocol === 'topcon' ? `${appliedMm}` : '17',
      });
      const {reading, ...position} = await shoot();
      expectNear(position, THERE);
      expect(reading.observation.prismConstantM).toBe('-0.03');
    },
  );

  test('setting the circle ends the setup that relied on it', async () => {
    const {totalStation, shoot} = await start(protocol);
    await totalStation.setCircle(12.5);
    expectNear(await totalStation.read({targetHeightM: 0, anglesOnly: true}), {hzDeg: 12.5});
    await expect(shoot()).rejects.toThrow('tsFault.noSetup');
  });
});

test('a prism constant is not added to one that is unknown', async () => {
  const {prefs, shoot} = await start('topcon');
  await prefs.set({tsPrismMm: '-30'});
  await expect(shoot()).rejects.toThrow('tsFault.constantUnknown');
});

test('the backsight check shows a prism that is 23 mm out, and stays with the setup', async () => {
  const {totalStation, instrument, movePole, session} = await start();
  movePole({north: 100});
  instrument.settings.prismMm = 23.1;
  await totalStation.checkBacksight({targetHeightM: '2.1'});
  const {locate} = session.state.getState().deriver.setups;
  const differences = checkDifferences({...stateOf(), locate}, stateOf().setup.checks[0]);
  expectNear(differences, {dDistanceM: -0.0231, dHeightM: -0.1, dAcrossM: 0}, 0.0002);
  expect(stateOf().agrees).toBe(false);
});

test('units are confirmed once, again when they change, and a mismatch gives no shot', async () => {
  const {instrument, prompts, answers, shoot} = await start('sokkia');
  await shoot();
  expect(prompts.map(({faces}) => faces.map(({slopeM}) => Number(slopeM)))).toEqual([
    [100.001, 10.0001],
  ]);
  instrument.settings.gon = true;
  answers.confirm = () => null;
  await expect(shoot()).rejects.toThrow('tsFault.displayDiffers');
});

test('only what the instrument can do is offered', async () => {
  await start('geocom', {motorised: false});
  expect(stateOf().can).toMatchObject({targetType: true, turn: false, search: false, lock: false});
});

test('a robotic instrument turns, searches, locks and changes its target', async () => {
  const {totalStation, instrument} = await start();
  await totalStation.turnTo({hzDeg: 200, zenithDeg: 88});
  expectNear(instrument.display(), {hzDeg: 200, zenithDeg: 88});
  await totalStation.search();
  expectNear(instrument.display(), {slopeM: 50.122});
  await totalStation.setLock(true);
  await totalStation.setReflectorless(true);
  expect(instrument.settings).toMatchObject({locked: true, reflectorless: true});
});

test.each(['geocom', 'sokkiaMotorised', 'gsi'])(
  'both faces over %s cancel its errors',
  async (protocol) => {
    device = await createStationDevice(protocol, {collimationSeconds: 40});
    const {settings} = device.instrument;
    device.answers.turnOver = () => {
      if (protocol === 'gsi') settings.faceRight = !settings.faceRight;
    };
    await device.prefs.set({tsBothFaces: true});
    await device.setUp();
    device.movePole(STEP);
    expectNear(await device.shoot(), THERE);
  },
);

test('keyed readings need no link, and can be called off', async () => {
  device = await createStationDevice('keyed');
  const typed = [
    {hzDeg: '0', slopeM: '100'},
    {hzDeg: '90', slopeM: '20'},
  ];
  device.answers.keyed = () => ({zenithDeg: '90', ...typed.shift()});
  await device.setUp();
  expectNear(await device.shoot(), {n: 1000, e: 2020, elev: 49.5});

  const controller = new AbortController();
  device.answers.keyed = () => controller.abort();
  await expect(device.shoot({signal: controller.signal})).rejects.toThrow('common.cancelled');
  expect(stateOf().prompt).toBeNull();
});

test('losing the link stops a measurement', async () => {
  const {instrument, link, shoot} = await start();
  jest.useFakeTimers();
  instrument.settings.fault = 'silent';
  const failure = shoot().catch((error) => error);
  await jest.advanceTimersByTimeAsync(100);
  link.drop();
  expect((await failure).key).toBe('tsFault.linkLost');
  expect(stateOf().ready).toBe(false);
});

test('the angles follow the telescope while they are watched', async () => {
  const {totalStation, instrument} = await start();
  jest.useFakeTimers();
  const stop = totalStation.watchAngles();
  instrument.turnTo(77, 90);
  await jest.advanceTimersByTimeAsync(1000);
  stop();
  instrument.turnTo(99, 90);
  await jest.advanceTimersByTimeAsync(1000);
  expectNear(stateOf().angles, {hzDeg: 77});
});

test('a setup left overnight asks once whether the instrument has moved', async () => {
  const {prompts, answers, shoot} = await start();
  jest.useFakeTimers({now: Date.now() + 14 * 3600_000, advanceTimers: true});
  answers.stillThere = () => {};
  await shoot();
  await shoot();
  expect(prompts.map(({kind}) => kind)).toEqual(['stillThere']);
});

test('so does a setup that was made with another instrument', async () => {
  const {instruments, prompts, answers, shoot} = await start();
  await instruments.ts.connect({id: 'spare', name: 'Spare', transport: 'classic'});
  answers.stillThere = () => {};
  await shoot();
  expect(prompts.map(({kind}) => kind)).toEqual(['stillThere']);
});

test('and one that is still active after a new setup was begun and given up', async () => {
  const {totalStation, prompts, answers, shoot} = await start();
  await totalStation.readSight({targetHeightM: '2'});
  answers.stillThere = () => {};
  await shoot();
  await shoot();
  expect(prompts.map(({kind}) => kind)).toEqual(['stillThere']);
});

test('a setup outlives a restart, and holds only in its own job', async () => {
  const {job, restart} = await start();
  device = await restart();
  await device.session.open(job.id);
  await device.session.whenLoaded();
  expectNear(stateOf().station, {n: 1000, e: 2000});
  const other = await device.jobs.create({projectId: null, name: 'Other', crsId: 'SITE'});
  await device.session.open(other.id);
  expect(stateOf()).toMatchObject({setup: null, ready: false});
});

test('a correction moves stored shots and can be undone, and a deleted station stops work', async () => {
  const {totalStation, measure, points, session, a, shoot} = await start();
  const {id} = await measure.storeNew((await shoot()).reading, {name: 'C'});
  const undo = await totalStation.correctSetup(stateOf().setup, {instrumentHeightM: '1.6'});
  expectNear(session.points.get(id), {...THERE, elev: 53.1});
  await undo();
  expectNear(session.points.get(id), THERE);

  await points.edit(session.points.get(a.pointId), {deleted: true});
  expect(session.points.get(id).n).toBeNull();
  await expect(shoot()).rejects.toThrow('setupProblem.missingPoint');
});

test('a wrong prism constant is corrected on stored shots, once however often it is done', async () => {
  const {instrument, measure, amendments, session, job, shoot} = await start();
  instrument.settings.prismMm = -30;
  const {id} = await measure.storeNew((await shoot()).reading, {name: 'C'});
  expectNear(session.points.get(id), {n: 969.982, e: 2040.024});
  const prism = {prismConstantM: '-0.03', appliedConstantM: '0'};
  await amendments.apply(await amendments.planHeights(job.id, [id], {prism}));
  await amendments.apply(await amendments.planHeights(job.id, [id], {prism}));
  expectNear(session.points.get(id), THERE);
});
