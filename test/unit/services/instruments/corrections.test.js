import {
  createInputSorter,
  observationMessage,
  stationMessage,
} from '../../../../dev/simulators/rtcm.js';
import {
  createRig,
  epochAt,
  ggaAt,
  NOON_MS,
  pass,
  ROVER,
  textOf,
} from '../../support/instruments.js';

const CASTER = {
  host: 'caster.example',
  port: 2101,
  tls: false,
  version: 2,
  mountpoint: 'VRS',
  username: 'crew',
  password: 'open sesame',
};
const ICY = 'ICY 200 OK\r\n';
const FRAME = observationMessage(1074, 94, 7);
const TABLE = 'SOURCETABLE 200 OK\r\n\r\nSTR;FAR;;;;;;;;35;129;0\r\nSTR;NEAR;;;;;;;;37;127;0\r\n';

let rig;
const state = () => rig.device.corrections.state.getState();
const positionsSent = () => rig.caster.end.received.slice(1).map((bytes) => textOf([bytes]));

const connect = async () => {
  await rig.device.corrections.connect(CASTER);
  await pass(0);
};

const regainNetwork = () => {
  // The test device has no Firebase for sync to reach.
  rig.device.sync.dispose();
  rig.device.network.state.setState({online: true});
};

/** A second of a working day: the rover reports, and the caster sends. */
const work = async (seconds, from = 1) => {
  for (let second = from; second < from + seconds; second += 1) {
    rig.receiver.end.send(epochAt(second));
    rig.caster.end.send(FRAME);
    await pass(1);
  }
};

beforeEach(async () => {
  jest.useFakeTimers({now: NOON_MS, doNotFake: ['setImmediate', 'nextTick']});
  rig = await createRig();
  await rig.device.instruments.gnss.connect(ROVER);
});

afterEach(() => {
  rig.device.dispose();
  jest.useRealTimers();
});

describe('the rover’s position', () => {
  test('goes to the caster at once and then every ten seconds', async () => {
    rig.receiver.end.send(epochAt(0));
    await connect();
    expect(positionsSent()).toEqual([ggaAt(0)]);
    rig.caster.end.send(ICY);
    await work(25);
    expect(positionsSent()).toEqual([ggaAt(0), ggaAt(10), ggaAt(20)]);
    expect(state()).toMatchObject({status: 'streaming', bytesPerSecond: 100});
  });

  test('goes as soon as there is one, and never without a fix', async () => {
    await connect();
    rig.receiver.end.send(ggaAt(0, {quality: 0}));
    rig.receiver.end.send(ggaAt(1, {quality: 1}));
    expect(positionsSent()).toEqual([ggaAt(1, {quality: 1})]);
  });
});

describe('the receiver', () => {
  test('gets a chunked stream byte for byte', async () => {
    await connect();
    const stream = textOf([stationMessage([-3e6, 4e6, 3.8e6]), FRAME, FRAME]);
    rig.caster.end.send('HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n');
    for (const chunk of stream.match(/.{1,37}/gs)) {
      rig.caster.end.send(`${chunk.length.toString(16)}\r`);
      rig.caster.end.send(`\n${chunk}\r\n`);
    }
    await pass(1);
    expect(textOf(rig.receiver.end.received)).toBe(stream);
    expect(state().base).toEqual({x: -3e6, y: 4e6, z: 3.8e6});
  });

  test('gets a stream that is not RTCM 3 as it is', async () => {
    await connect();
    rig.caster.end.send(ICY, '\x02\x00\x93\x04\xd3\x7f\x01\x02\x55\x03');
    await pass(1);
    expect(textOf(rig.receiver.end.received)).toBe('\x02\x00\x93\x04\xd3\x7f\x01\x02\x55\x03');
  });

  test('on a link too slow for the mountpoint gets fresh, whole frames in order', async () => {
    await rig.device.instruments.gnss.connect({...ROVER, transport: 'ble'});
    await connect();
    rig.caster.end.send(ICY);
    for (let second = 1; second <= 60; second += 1) {
      rig.caster.end.send(...Array(20).fill(observationMessage(1077, 594, second)));
      await pass(1);
    }
    const {received} = rig.receiver.end;
    const tally = {frame: jest.fn(), damaged: jest.fn()};
    received.forEach(createInputSorter(tally));
    expect(tally.frame).toHaveBeenCalledTimes(textOf(received).length / 600);
    expect(textOf(received).length / 60).toBeCloseTo(4000, -2);
    const seconds = received.map((frame) => frame[100]);
    expect(seconds).toEqual([...seconds].sort((a, b) => a - b));
    expect(seconds.at(-1)).toBeGreaterThanOrEqual(58);
  });

  test('gets nothing that arrived while it was away', async () => {
    await connect();
    rig.receiver.end.hangUp();
    rig.caster.end.send(ICY, observationMessage(1074, 50, 1));
    await pass(1);
    await work(1);
    expect(textOf(rig.receiver.end.received)).toBe(textOf([FRAME]));
  });

  test('gets no corrections in the middle of its set-up commands', async () => {
    await connect();
    const {receiver} = rig.device;
    await receiver.saveProfile({
      ...receiver.state.getState().profile,
      commandSet: 'custom',
      customCommands: 'A\nB',
    });
    rig.caster.end.send(ICY);
    await work(3);
    expect(textOf(rig.receiver.end.received)).toBe(`A\r\nB\r\n${textOf([FRAME])}`);
  });
});

describe('a connection', () => {
  test.each([
    ['ntrip.unauthorized', 'HTTP/1.1 401 Unauthorized\r\n'],
    ['ntrip.noMountpoint', TABLE],
  ])('that fails with %s is not tried again, even after a restart', async (key, reply) => {
    await connect();
    rig.caster.end.send(reply);
    rig.caster.end.hangUp();
    regainNetwork();
    await pass(600);
    expect(state()).toMatchObject({status: 'failed', problem: {key}});
    rig.device = await rig.device.restart();
    await pass(600);
    expect(rig.caster.attempts).toBe(1);
  });

  test('that drops is tried again after 5, 10 and then every 30 seconds', async () => {
    await connect();
    rig.caster.reachable = false;
    rig.caster.end.hangUp();
    const attemptsAt = [];
    for (let second = 1; second <= 80; second += 1) {
      const before = rig.caster.attempts;
      await pass(1);
      if (rig.caster.attempts > before) attemptsAt.push(second);
    }
    expect(attemptsAt).toEqual([5, 15, 45, 75]);
  });

  test('is tried at once when the network returns, and counts as a new stream', async () => {
    await connect();
    rig.caster.end.send(ICY);
    await work(1);
    const first = rig.device.gnss.liveObservation(2);
    rig.caster.end.hangUp();
    regainNetwork();
    await pass(0);
    rig.caster.end.send(ICY);
    await work(15, 2);
    expect(first).toMatchObject({mountpoint: 'VRS', streamId: expect.any(String)});
    expect(rig.device.gnss.liveObservation(2).streamId).not.toBe(first.streamId);

    rig.caster.end.hangUp();
    expect(state().retryAt).toBe(Date.now() + 5000);
  });

  test('on which nothing arrives times out', async () => {
    await connect();
    rig.caster.end.send(ICY);
    await pass(20);
    expect(state()).toMatchObject({status: 'retrying', problem: {key: 'ntrip.silent'}});
    expect(rig.caster.end.closed).toBe(true);
  });

  test('resumes after a restart once the receiver is there, and rests when it is put away', async () => {
    await connect();
    rig.receiver.reachable = false;
    rig.device = await rig.device.restart();
    await pass(60);
    expect([state().status, rig.caster.attempts]).toEqual(['waiting', 1]);

    rig.receiver.reachable = true;
    await pass(5);
    const [first, second] = rig.caster.ends.map(({received}) => textOf(received));
    expect(second).toBe(first);

    await rig.device.instruments.gnss.disconnect();
    expect([state().status, rig.caster.end.closed]).toEqual(['waiting', true]);
  });

  test('is given up for a receiver that has been away for two minutes', async () => {
    await connect();
    rig.caster.end.send(ICY);
    rig.receiver.reachable = false;
    rig.receiver.end.hangUp();
    await work(119);
    expect(state().status).toBe('streaming');
    await work(1);
    expect([state().status, rig.caster.end.closed]).toEqual(['waiting', true]);
  });
});

describe('a saved caster', () => {
  test('has its password in the keystore and nowhere else, until it is removed', async () => {
    await connect();
    await connect();
    const {casters, prefs} = rig.device;
    expect([...rig.keystore.values()]).toEqual(['open sesame']);
    expect(JSON.stringify([prefs.state.getState(), state()])).not.toContain('sesame');
    await casters.remove(state().profile.id);
    expect([casters.list(), rig.keystore.size]).toEqual([[], 0]);
  });
});

describe('the source table', () => {
  const fetchWith = async (answer) => {
    const fetching = rig.device.casters.mountpoints(CASTER);
    await pass(0);
    answer(rig.caster.end);
    return fetching;
  };

  test('is sorted by distance from the rover', async () => {
    rig.receiver.end.send(epochAt(0));
    const table = await fetchWith(({send}) =>
      [`${TABLE}ENDSOURCE`, 'TABLE\r\n'].forEach((part) => send(part)),
    );
    expect(table.map(({name}) => name)).toEqual(['NEAR', 'FAR']);
    expect(textOf(rig.caster.end.received)).toMatch(/^GET \/ HTTP/);
  });

  test('is refused when it is cut short or never ends', async () => {
    await expect(fetchWith(({send, hangUp}) => [send(TABLE), hangUp()])).rejects.toThrow(
      'ntrip.dropped',
    );
    await expect(fetchWith(({send}) => [send(TABLE), send('x'.repeat(5e6))])).rejects.toThrow(
      'ntrip.tableTooBig',
    );
  });
});
