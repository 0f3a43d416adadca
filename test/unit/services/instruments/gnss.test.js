import {setFlagsFromString} from 'node:v8';
import {runInNewContext} from 'node:vm';
import {epochText} from '../../../../dev/simulators/receiver/sentences.js';
import {tipHeight} from '../../../../src/survey/frame/index.js';
import {createRig, epochAt, ggaAt, gstAt, NOON_MS, pass, ROVER} from '../../support/instruments.js';

let rig;
let gnss;
const send = (...parts) => rig.receiver.end.send(...parts);
const epoch = () => gnss.state.getState().epoch;

/** Starts a measurement. `outcome` is its reading, or its problem's key, once it has ended. */
const measure = (options) => {
  const shot = {outcome: null, progress: []};
  const onProgress = (share) => shot.progress.push(share);
  gnss.observe({poleHeightM: '2', onProgress, ...options}).then(
    (reading) => (shot.outcome = reading),
    ({key}) => (shot.outcome = key),
  );
  return shot;
};

const sendSeconds = async (first, last, write = epochAt) => {
  for (let second = first; second <= last; second += 1) {
    send(write(second));
    await pass(1);
  }
};

beforeEach(async () => {
  jest.useFakeTimers({now: NOON_MS, doNotFake: ['setImmediate', 'nextTick']});
  rig = await createRig();
  gnss = rig.device.gnss;
  await rig.device.instruments.gnss.connect(ROVER);
  send(epochAt(0));
});

afterEach(() => {
  rig.device.dispose();
  jest.useRealTimers();
});

describe('the live position', () => {
  test('follows a GGA at once, and its precision when that comes', () => {
    send(ggaAt(1, {h: 60}));
    expect(epoch()).toMatchObject({h: 60, vPrecM: 0.02});
    send(gstAt(1, {vPrecM: 0.05}));
    expect(epoch()).toMatchObject({h: 60, vPrecM: 0.05});
  });

  test.each([
    ['says nothing', () => ''],
    ['repeats a frozen time', () => epochAt(0)],
    ['sends everything but GGA', gstAt],
  ])('is gone, and nothing can be measured, when the receiver %s', async (_, write) => {
    await sendSeconds(1, 5, write);
    expect([epoch(), gnss.liveObservation(2)]).toEqual([null, null]);
    await expect(gnss.observe({epochs: 1})).rejects.toThrow('gnss.silent');
  });

  test('is gone the moment the link drops', async () => {
    rig.receiver.end.hangUp();
    expect(epoch()).toBeNull();
    await expect(gnss.observe({epochs: 1})).rejects.toThrow('gnss.notConnected');
  });

  test('is current, and nothing has grown, after an hour at 20 Hz', () => {
    setFlagsFromString('--expose-gc');
    const heldBytes = () => {
      runInNewContext('gc')();
      return process.memoryUsage().heapUsed;
    };
    const fix = {lat: 37.5, lon: 127, h: 52, quality: 4, satellites: 19, pdop: 2, hdop: 1};
    const sky = epochText({...fix, timeMs: 0}, {withSky: true}).replace(/^.*(RMC|GGA).*\r\n/gm, '');
    const [before, timers] = [heldBytes(), jest.getTimerCount()];
    for (let tick = 1; tick <= 72_000; tick += 1) send(epochAt(tick / 20), tick % 20 ? '' : sky);
    expect(epoch().timeMs).toBe(NOON_MS + 3_600_000);
    expect(jest.getTimerCount()).toBe(timers);
    // The hour's sentences come to 15 MB.
    expect(heldBytes() - before).toBeLessThan(3e6);
  });
});

describe('a measurement', () => {
  test('of 30 epochs takes 30 GNSS times, however many sentences carry each', async () => {
    const shot = measure({epochs: 30});
    await sendSeconds(1, 29, (second) => epochAt(second).repeat(6));
    expect(shot.outcome).toBeNull();
    await sendSeconds(30, 30);
    expect(shot.outcome.epochs).toBe(30);
    expect(shot.progress).toEqual(Array.from({length: 30}, (_, i) => (i + 1) / 30));
  });

  test('leaves out the epoch from before the press', async () => {
    const shot = measure({epochs: 1});
    await sendSeconds(1, 1, (second) => epochAt(second, {h: 53}));
    expect(shot.outcome.observation.antennaH).toBe('53');
  });

  test('goes on until it has lasted its seconds, and says how long the fix had held', async () => {
    await sendSeconds(1, 4, (second) => epochAt(second, {quality: second < 3 ? 5 : 4}));
    const shot = measure({epochs: 2, minSeconds: 10});
    await sendSeconds(5, 20);
    expect(shot.outcome.observation).toMatchObject({
      epochs: 11,
      startedAt: NOON_MS + 5000,
      endedAt: NOON_MS + 15_000,
      fixedForS: 2,
      receiver: 'Rover',
      mountpoint: null,
    });
  });

  test.each([
    ['gnss.linkLost', () => rig.receiver.end.hangUp()],
    ['gnss.wentSilent', () => pass(3)],
    ['gnss.fixLost', () => send(ggaAt(3, {quality: 0}))],
    ['gnss.moved', () => send(epochAt(3, {lat: 37.500002}))],
    ['common.cancelled', (controller) => controller.abort()],
  ])('ends with %s, and does not go on afterwards', async (key, interrupt) => {
    const controller = new AbortController();
    const shot = measure({epochs: 5, signal: controller.signal});
    await sendSeconds(1, 2);
    await interrupt(controller);
    await pass(1);
    await sendSeconds(4, 12);
    expect(shot).toEqual({outcome: key, progress: [0.2, 0.4]});
  });
});

describe('the height of the pole tip', () => {
  const observeWith = async (changes) => {
    const {receiver} = rig.device;
    await receiver.saveProfile({...receiver.state.getState().profile, ...changes});
    const shot = measure({epochs: 2});
    await sendSeconds(1, 2);
    return shot.outcome.observation;
  };

  test('takes off the pole and the antenna offset once each, on screen and in the point', async () => {
    const observation = await observeWith({antennaOffsetM: '0.134'});
    expect(observation).toMatchObject({antennaH: '52', poleHeightM: '2', antennaOffsetM: '0.134'});
    expect(String(tipHeight(observation))).toBe('49.866');
    expect(String(tipHeight(gnss.liveObservation('2')))).toBe('49.866');
  });

  test('is taken as it comes from a receiver that compensates for tilt', async () => {
    expect(String(tipHeight(await observeWith({antennaOffsetM: '0.134', atTip: true})))).toBe('52');
  });
});
