import {createBleLink} from '../../../../src/platform/instruments/bleLink.js';
import {createBleScanner} from '../../../../src/platform/instruments/bleScanner.js';
import {
  createBluetoothAccess,
  whenReady,
} from '../../../../src/platform/instruments/bluetoothAccess.js';
import {createClassicLink} from '../../../../src/platform/instruments/classicLink.js';

const ADDRESS = '00:11:22:33:44:55';
const EVERY_BYTE = Buffer.from(Array.from({length: 256}, (_, byte) => byte));

const resolving = (value) => jest.fn(async () => value);
const subscribing = () => jest.fn(() => ({remove: jest.fn()}));
const listenerOf = (subscribe) => subscribe.mock.lastCall.at(-1);

let handlers;
beforeEach(() => {
  handlers = {onData: jest.fn(), onClose: jest.fn()};
});

describe('Bluetooth access', () => {
  const setUp = ({status, answer, enabled = true}) => {
    const all = (value) => async (names) => Object.fromEntries(names.map((name) => [name, value]));
    return createBluetoothAccess({
      classic: {
        isBluetoothAvailable: resolving(true),
        isBluetoothEnabled: resolving(enabled),
        getBondedDevices: resolving([
          {address: 'A', name: 'TS15', type: 'DUAL'},
          {address: 'B', name: 'Facet', type: 'LOW_ENERGY'},
        ]),
      },
      permissions: {checkMultiple: all(status), requestMultiple: all(answer)},
    });
  };

  test.each([
    [{status: 'granted'}, 'ready'],
    [{status: 'granted', enabled: false}, 'off'],
    [{status: 'unavailable'}, 'ready'],
    [{status: 'denied'}, 'denied'],
  ])('with %j is %s', async (phone, access) => {
    expect(await setUp(phone).access()).toBe(access);
  });

  test('is blocked once Android says so, and then no library is asked to connect', async () => {
    const bluetooth = setUp({status: 'denied', answer: 'blocked'});
    await bluetooth.requestAccess();
    const open = jest.fn();
    await expect(whenReady(bluetooth, open)({id: ADDRESS})).rejects.toThrow('blocked');
    expect(open).not.toHaveBeenCalled();
  });

  test('lists each paired device with the transport that reaches it', async () => {
    expect(await setUp({}).paired()).toEqual([
      {id: 'A', name: 'TS15', transport: 'classic'},
      {id: 'B', name: 'Facet', transport: 'ble'},
    ]);
  });
});

describe('a Classic link', () => {
  let classic;
  const open = () => createClassicLink(classic)({id: ADDRESS}, handlers);

  beforeEach(() => {
    jest.useFakeTimers();
    classic = {
      connectToDevice: resolving({}),
      isDeviceConnected: resolving(true),
      disconnectFromDevice: jest.fn().mockRejectedValue(new Error('NOT_CURRENTLY_CONNECTED')),
      writeToDevice: resolving(true),
      onDeviceRead: subscribing(),
      onDeviceDisconnected: subscribing(),
    };
  });
  afterEach(() => jest.useRealTimers());

  test('carries every byte value both ways', async () => {
    await (await open()).write(new Uint8Array(EVERY_BYTE));
    listenerOf(classic.onDeviceRead)({data: EVERY_BYTE.toString('base64')});
    expect(classic.writeToDevice).toHaveBeenCalledWith(ADDRESS, EVERY_BYTE);
    expect(handlers.onData).toHaveBeenCalledWith(EVERY_BYTE);
  });

  test('ends when its own device disconnects, and not when a headset does', async () => {
    await open();
    listenerOf(classic.onDeviceDisconnected)({device: {address: 'headset'}});
    expect(handlers.onClose).not.toHaveBeenCalled();
    listenerOf(classic.onDeviceDisconnected)({device: {address: ADDRESS}});
    expect(handlers.onClose).toHaveBeenCalledTimes(1);
  });

  test('notices a loss that no event reports', async () => {
    await open();
    classic.isDeviceConnected.mockRejectedValue(new Error('BLUETOOTH_NOT_ENABLED'));
    await jest.advanceTimersByTimeAsync(10_000);
    expect(handlers.onClose).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a BLE link', () => {
  const nordic = (digit) => `6e40000${digit}-b5a3-f393-e0a9-e50e24dcca9e`;

  const setUp = ({service = nordic(1), writeTo = 2, listenTo = 3} = {}) => {
    const outlet = {
      uuid: nordic(writeTo),
      isWritableWithoutResponse: true,
      writeWithoutResponse: resolving(),
    };
    const inlet = {uuid: nordic(listenTo), isNotifiable: true, monitor: subscribing()};
    const device = {
      mtu: 103,
      discoverAllServicesAndCharacteristics: resolving(),
      services: resolving([{uuid: service, characteristics: resolving([inlet, outlet])}]),
      requestConnectionPriority: resolving(),
      cancelConnection: resolving(),
      onDisconnected: subscribing(),
    };
    const opening = createBleLink(() => ({connectToDevice: resolving(device)}))(
      {id: ADDRESS},
      handlers,
    );
    return {opening, device, outlet, inlet};
  };

  test.each([{}, {writeTo: 3, listenTo: 2}])(
    'cuts writes to its MTU, with characteristics %j',
    async (wiring) => {
      const {opening, outlet, inlet} = setUp(wiring);
      await (await opening).write(EVERY_BYTE);
      const packets = outlet.writeWithoutResponse.mock.calls.map(([text]) =>
        Buffer.from(text, 'base64'),
      );
      expect(packets.map(({length}) => length)).toEqual([100, 100, 56]);
      expect(Buffer.concat(packets)).toEqual(EVERY_BYTE);
      listenerOf(inlet.monitor)(null, {value: EVERY_BYTE.toString('base64')});
      expect(handlers.onData).toHaveBeenCalledWith(EVERY_BYTE);
    },
  );

  test('reports its loss once, though the library reports it twice', async () => {
    const {opening, device, inlet} = setUp();
    await opening;
    listenerOf(inlet.monitor)(new Error('Device was disconnected'), null);
    listenerOf(device.onDisconnected)(null, device);
    expect(handlers.onClose).toHaveBeenCalledTimes(1);
  });

  test('lets go of a device that has no serial service', async () => {
    const {opening, device} = setUp({service: '0000180f-0000-1000-8000-00805f9b34fb'});
    await expect(opening).rejects.toThrow('no serial service');
    expect(device.cancelConnection).toHaveBeenCalled();
  });
});

describe('a BLE scan', () => {
  const setUp = (scanPermission) => {
    const manager = {startDeviceScan: resolving()};
    const permissions = {check: resolving(scanPermission), request: resolving('denied')};
    return {manager, ...createBleScanner({getManager: () => manager, permissions})};
  };

  test('lists named devices, and needs no location from Android 12', async () => {
    const {scan, manager} = setUp('granted');
    const onDevice = jest.fn();
    await scan(onDevice);
    listenerOf(manager.startDeviceScan)(null, {id: 'A', name: null, localName: null});
    listenerOf(manager.startDeviceScan)(null, {id: 'B', name: null, localName: 'Facet'});
    expect(onDevice.mock.calls).toEqual([[{id: 'B', name: 'Facet', transport: 'ble'}]]);
  });

  test('explains why it needs location before that', async () => {
    await expect(setUp('unavailable').scan()).rejects.toThrow('bluetooth.needsLocation');
  });
});
