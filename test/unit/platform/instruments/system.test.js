import {EventEmitter} from 'node:events';
import {createForegroundService} from '../../../../src/platform/instruments/foregroundService.js';
import {createSecrets} from '../../../../src/platform/instruments/secrets.js';
import {createCasterLink, createTcpLink} from '../../../../src/platform/instruments/tcpLink.js';

const ADDRESS = {host: 'receiver.example', port: 9001};

/** Shaped as react-native-tcp-socket. A socket connects if `answers(options)`. */
const createTcp = (answers = () => true) => {
  const sockets = [];
  const opening = (secure) => (options, onConnect) => {
    const write = jest.fn((bytes, encoding, done) => done());
    const socket = Object.assign(new EventEmitter(), {options, secure, write, destroy: jest.fn()});
    sockets.push(socket);
    queueMicrotask(() =>
      answers(options) ? onConnect() : socket.emit('error', new Error('No route')),
    );
    return socket;
  };
  return {sockets, createConnection: opening(false), connectTLS: opening(true)};
};

describe('a TCP link', () => {
  let handlers;
  beforeEach(() => {
    handlers = {onData: jest.fn(), onClose: jest.fn()};
  });

  test.each([true, false])('to a caster with TLS %s is opened that way', async (tls) => {
    const tcp = createTcp();
    await createCasterLink(tcp)({...ADDRESS, tls}, handlers);
    expect(tcp.sockets).toMatchObject([{secure: tls, options: ADDRESS}]);
  });

  test('reports its end once, and writes nothing after it', async () => {
    const tcp = createTcp();
    const link = await createCasterLink(tcp)(ADDRESS, handlers);
    const [socket] = tcp.sockets;
    await link.write(Uint8Array.of(1));
    socket.emit('end');
    await expect(link.write(Uint8Array.of(2))).rejects.toThrow('closed');
    socket.emit('close');
    expect(socket.write).toHaveBeenCalledTimes(1);
    expect(handlers.onClose).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['fulfilled', (options) => options.interface === 'wifi'],
    ['rejected', () => false],
  ])(
    'over Wi-Fi with no internet gives mobile data back when it is %s',
    async (status, answers) => {
      const routing = {restoreDefault: jest.fn()};
      const opening = createTcpLink(createTcp(answers), routing)(ADDRESS, handlers);
      expect(await Promise.allSettled([opening])).toMatchObject([{status}]);
      expect(routing.restoreDefault).toHaveBeenCalledTimes(1);
      expect(handlers.onClose).not.toHaveBeenCalled();
    },
  );
});

test('secrets are kept by name, with no prompt', async () => {
  const entries = new Map();
  const secrets = createSecrets({
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    setGenericPassword: async (username, password, {service, storage}) =>
      entries.set(service, {password, storage}),
    getGenericPassword: async ({service}) => entries.get(service) ?? false,
    resetGenericPassword: async ({service}) => entries.delete(service),
  });
  await secrets.set('one', 'first');
  await secrets.set('two', 'second');
  await secrets.remove('one');
  expect([await secrets.get('one'), await secrets.get('two')]).toEqual([null, 'second']);
  expect(entries.get('two').storage).toBe('KeystoreAESGCM_NoAuth');
});

describe('the foreground service', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const startService = async (currentState) => {
    const actions = {start: jest.fn(async () => {})};
    const permissions = {requestNotifications: jest.fn()};
    const appState = {currentState, addEventListener: jest.fn(() => ({remove: jest.fn()}))};
    const [onStarted, onRefused] = [jest.fn(), jest.fn()];
    const service = createForegroundService({actions, permissions, appState});
    service.start({title: 'Linked'}).then(onStarted, onRefused);
    await jest.advanceTimersByTimeAsync(0);
    return {actions, appState, onStarted, onRefused};
  };

  test('waits until the app is on screen', async () => {
    const {actions, appState} = await startService('background');
    expect(actions.start).not.toHaveBeenCalled();

    appState.currentState = 'active';
    appState.addEventListener.mock.lastCall[1]('active');
    await jest.advanceTimersByTimeAsync(0);
    expect(actions.start.mock.lastCall[1]).toMatchObject({
      taskTitle: 'Linked',
      foregroundServiceType: ['connectedDevice'],
    });
  });

  test('has started only when its task runs', async () => {
    const {actions, onStarted} = await startService('active');
    expect(onStarted).not.toHaveBeenCalled();

    actions.start.mock.lastCall[0]();
    await jest.advanceTimersByTimeAsync(0);
    expect(onStarted).toHaveBeenCalled();
  });

  test('counts as refused if its task never runs', async () => {
    const {onRefused} = await startService('active');
    await jest.runAllTimersAsync();
    expect(onRefused).toHaveBeenCalled();
  });
});
