import {bytesOf, createRig, epochAt, pass, ROVER, textOf} from '../../support/instruments.js';

let rig;
let link;
const status = (device = rig.device) => device.instruments.gnss.state.getState().status;

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
  rig = await createRig();
  link = rig.device.instruments.gnss;
});

afterEach(() => {
  rig.device.dispose();
  jest.useRealTimers();
});

describe('a link', () => {
  test('that cannot be made says so, and is not tried again', async () => {
    rig.receiver.reachable = false;
    await expect(link.connect(ROVER)).rejects.toThrow('link.failed.classic');
    await pass(60);
    expect([status(), rig.receiver.attempts]).toEqual(['idle', 1]);
  });

  test('that drops comes back by itself, however long that takes', async () => {
    await link.connect(ROVER);
    rig.receiver.reachable = false;
    rig.receiver.end.hangUp();
    await pass(3600);
    expect(status()).toBe('reconnecting');
    rig.receiver.reachable = true;
    await pass(5);
    expect([status(), rig.receiver.ends.length]).toEqual(['connected', 2]);
  });

  test('that goes dead without closing is opened again', async () => {
    await link.connect(ROVER);
    rig.receiver.end.send(epochAt(0));
    await pass(22);
    expect(rig.receiver.ends.map(({closed}) => closed)).toEqual([true, false]);
  });

  test('that is called off while it opens is closed', async () => {
    const connecting = link.connect(ROVER);
    link.disconnect();
    await expect(connecting).rejects.toThrow('common.cancelled');
    expect([status(), rig.receiver.end.closed]).toEqual(['idle', true]);
  });

  test('is made again after a restart, unless the user ended it', async () => {
    await link.connect(ROVER);
    rig.device = await rig.device.restart();
    await pass(0);
    expect(status()).toBe('connected');

    await rig.device.instruments.gnss.disconnect();
    rig.device = await rig.device.restart();
    await pass(60);
    expect([status(), rig.receiver.attempts]).toEqual(['idle', 2]);
  });

  test('that is lost ends a write that would never return', async () => {
    await link.connect(ROVER);
    rig.receiver.writeMs = 1e9;
    const writing = link.write(bytesOf('a'));
    await pass(0);
    rig.receiver.end.hangUp();
    await expect(writing).rejects.toThrow('link.lost');
  });

  test('that is asked for again waits for the first attempt to end', async () => {
    const attempts = Promise.allSettled([link.connect(ROVER), link.connect(ROVER)]);
    expect(rig.receiver.attempts).toBe(1);
    await attempts;
    expect([status(), rig.receiver.ends.map(({closed}) => closed)]).toEqual([
      'connected',
      [true, false],
    ]);
  });

  test('writes one thing at a time, and nothing of a lost link to the next', async () => {
    await link.connect(ROVER);
    rig.receiver.writeMs = 2000;
    const outcomes = Promise.allSettled(['a', 'b', 'c'].map((text) => link.write(bytesOf(text))));
    await pass(2.5);
    rig.receiver.end.hangUp();
    await pass(10);
    expect((await outcomes).map(({reason}) => reason?.key)).toEqual([
      undefined,
      'link.lost',
      'link.lost',
    ]);
    expect(rig.receiver.ends.map(({received}) => textOf(received))).toEqual(['ab', '']);
  });
});

describe('the foreground service', () => {
  const calls = () =>
    ['start', 'stop'].map((name) => rig.foregroundService[name].mock.calls.length);

  test('holds through a dropped link, and ends with the last instrument', async () => {
    await link.connect(ROVER);
    await rig.device.instruments.ts.connect({...ROVER, id: 'station'});
    await rig.device.instruments.ts.disconnect();
    rig.receiver.ends[0].hangUp();
    await pass(3600);
    expect(calls()).toEqual([1, 0]);
    await link.disconnect();
    await pass(0);
    expect(calls()).toEqual([1, 1]);
  });

  test('lets the phone sleep once the instrument has been away for a quarter of an hour', async () => {
    await link.connect(ROVER);
    rig.receiver.reachable = false;
    rig.receiver.end.hangUp();
    await pass(14 * 60);
    expect(calls()).toEqual([1, 0]);
    await pass(60);
    expect(calls()).toEqual([1, 1]);
  });

  test('that Android refuses is reported, and the link goes on', async () => {
    rig.foregroundService.start.mockRejectedValue(new Error('Not allowed'));
    await link.connect(ROVER);
    await pass(0);
    expect([status(), rig.device.background.state.getState().refused]).toEqual(['connected', true]);
  });
});

describe('a receiver profile', () => {
  const receiver = () => rig.device.receiver.state.getState();
  const save = (changes) => rig.device.receiver.saveProfile({...receiver().profile, ...changes});

  test('stays with its own receiver', async () => {
    await link.connect(ROVER);
    await save({antennaOffsetM: '0.134'});
    await link.connect({...ROVER, id: 'other'});
    expect(receiver()).toMatchObject({confirmed: false, profile: {antennaOffsetM: null}});
    await link.connect(ROVER);
    expect(receiver()).toMatchObject({confirmed: true, profile: {antennaOffsetM: '0.134'}});
  });

  test('sends its commands at every connection, and reports a refusal', async () => {
    await link.connect(ROVER);
    await save({commandSet: 'septentrio', port: 'COM1'});
    rig.receiver.end.send('$R', '? spm: Invalid command!');
    await pass(5);
    expect(receiver().setup).toBe('refused');

    rig.receiver.end.hangUp();
    await pass(1);
    rig.receiver.end.send('$R: spm');
    await pass(5);
    expect(receiver().setup).toBe('accepted');
    const [first, second] = rig.receiver.ends.map(({received}) => textOf(received));
    expect(first).toMatch(/^spm, Rover/);
    expect(second).toBe(first);
  });
});
