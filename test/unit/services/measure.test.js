import {checkAgainst} from '../../../src/survey/checks/evaluateCheck.js';
import {createRig, epochAt, NOON_MS, pass, ROVER} from '../support/instruments.js';
import {goodObservation, goodReading} from '../support/shots.js';

// Where `goodReading` lies in EPSG:5186, by PROJ.
const MARK = {n: '551885.0306', e: '198056.3667'};
const ABOVE_MARK = {lat: 37.5665, lon: 126.978, h: 62};

let rig, device;

const openJob = async (fields) => {
  const settings = {name: 'Site', crsId: 'KR-TM-CENTRAL', geoidKind: 'none', ...fields};
  await device.session.open((await device.jobs.create(settings)).id);
  await device.session.whenLoaded();
};

const remember = (values) => device.session.state.getState().memory.set(values);

beforeEach(async () => {
  jest.useFakeTimers({now: NOON_MS, doNotFake: ['setImmediate', 'nextTick']});
  rig = await createRig();
  device = rig.device;
});

afterEach(() => {
  device.dispose();
  jest.useRealTimers();
});

describe('the live position', () => {
  const live = () => device.live.state.getState();
  const saveProfile = (changes) =>
    device.receiver.saveProfile({...device.receiver.state.getState().profile, ...changes});

  beforeEach(async () => {
    await openJob({antennaHeightM: '2'});
    await device.instruments.gnss.connect(ROVER);
    rig.receiver.end.send(epochAt(0, ABOVE_MARK));
  });

  test('has no height, and gives no shot, until the antenna offset is entered', async () => {
    expect(live().position.n - MARK.n).toBeCloseTo(0, 3);
    expect(live().position.h).toBeNull();
    await expect(device.measure.observe('topo')).rejects.toThrow('survey.heightNeeded');

    await saveProfile({antennaOffsetM: '0.134'});
    expect(live().position.h).toBe('59.866');
  });

  test('follows the typed pole height, unless the receiver reports the tip', async () => {
    await saveProfile({antennaOffsetM: '0'});
    await remember({poleHeightM: '1,8'});
    expect(live().position.h).toBe('60.2');
    await remember({poleHeightM: '180'});
    expect(live().position.h).toBeNull();
    await saveProfile({atTip: true});
    expect(live().position.h).toBe('62');
  });

  test('names the rules that a shot would break, and is gone in silence', async () => {
    rig.receiver.end.send(epochAt(1, {...ABOVE_MARK, quality: 5, hPrecM: 0.2}));
    expect(live().unmet.map(({rule}) => rule)).toEqual(['notFixed', 'hPrecision']);
    await pass(4);
    expect(live()).toEqual({position: null, unmet: []});
  });
});

describe('a public survey day', () => {
  const OFF_MARK = {lat: '37.566502'};
  let known, minute;

  const due = () => device.checks.due()?.reason;
  const connectCaster = (streamId) => device.corrections.state.setState({streamId});

  const wait = (minutes) => {
    minute += minutes;
    jest.setSystemTime(goodObservation({minute}).endedAt);
  };

  const shoot = (draft, observed) => {
    wait(1);
    const {streamId} = device.corrections.state.getState();
    return device.measure.storeNew(goodReading({minute, streamId, ...observed}), draft);
  };

  const check = (observed) => {
    const {frame} = device.session.state.getState();
    return shoot({name: known.name, kind: 'check', check: checkAgainst(known, frame)}, observed);
  };

  const leftovers = async () =>
    Object.entries(await device.checks.leftovers()).flatMap(([group, points]) =>
      points.map(({name}) => `${name} ${group}`),
    );

  beforeEach(async () => {
    minute = 0;
    await openJob({ruleProfile: 'krPublic'});
    const reading = device.points.keyedReading({...MARK, elev: null});
    known = await device.measure.storeNew(reading, {name: 'BM1'});
    connectCaster('first');
  });

  test('wants a check at each turn that Article 204 names', async () => {
    expect(due()).toBe('beforeWork');
    await check();
    expect(due()).toBeUndefined();
    connectCaster('second');
    expect(due()).toBe('reconnected');
    await check(OFF_MARK);
    expect(due()).toBe('failed');
    await check();
    await remember({precisionExceededAt: Date.now() + 1});
    expect(due()).toBe('precision');
    await check();
    wait(15 * 60);
    expect(due()).toBe('beforeWork');
  });

  test('clears its points when a check on the wrong mark is deleted', async () => {
    await check();
    await shoot({name: 'P1'});
    const wrong = await check(OFF_MARK);
    expect(await leftovers()).toEqual(['P1 toRepeat']);
    await device.points.remove(wrong);
    expect(await leftovers()).toEqual(['P1 closingCheck']);
    await check();
    expect(await leftovers()).toEqual([]);
  });

  test('judges its checks again when the known point is corrected', async () => {
    await check();
    await shoot({name: 'P1'});
    await check();
    await device.points.edit(known, {observation: {...known.observation, n: '551885.2'}});
    expect(await leftovers()).toEqual(['P1 toRepeat']);
  });
});
