import {randomBytes} from 'node:crypto';

const SCREEN = {width: 1080, height: 1920, scale: 3, fontScale: 1};
export const RECEIVER = {address: '00:00:00:00:00:01', name: 'Rover', type: 'CLASSIC'};

const ABSENT = /FeatureFlags|Performance|Observer|Idle|Blob|AnimatedTurbo|^UIManager|^Expo|^__/;

const nothing = () => {};
const constants = (values) => ({getConstants: () => values});
const giving = (value, ...methods) =>
  Object.fromEntries(methods.map((method) => [method, async () => value]));

/** `members`, with `fallback` for every other method. */
const withAnyMethod = (members, fallback) =>
  new Proxy({then: undefined, ...members}, {get: (own, key) => (key in own ? own[key] : fallback)});

const createStorage = (rows) => ({
  getValues: async (db, keys) =>
    keys.map((key) => ({key, value: rows.get(`${db}/${key}`) ?? null})),
  setValues: async (db, entries) =>
    entries.forEach(({key, value}) => rows.set(`${db}/${key}`, value)),
  removeValues: async (db, keys) => keys.forEach((key) => rows.delete(`${db}/${key}`)),
});

// Worklets never run here.
const installing = (globals, name) => ({
  installTurboModule: () => {
    const members = {
      getStaticFeatureFlag: () => false,
      createSynchronizable: () => ({getDirty: () => false, setBlocking: nothing}),
    };
    globals[name] = withAnyMethod(members, () => ({}));
    return true;
  },
});

/** The native half of React Native and of each library, on a phone with no network. */
export const createNativeModules = (globals, device) => {
  const modules = {
    AppState: constants({initialAppState: 'active'}),
    DeviceInfo: constants({Dimensions: {windowPhysicalPixels: SCREEN}}),
    NativeDOMCxx: {
      linkRootNode: () => ({}),
      measureLayout: (view, parent, onFail, onSize) => onSize(0, 0, 360, 60),
    },
    NativeMicrotasksCxx: {queueMicrotask},
    PlatformConstants: constants({Version: 36, reactNativeVersion: {major: 0, minor: 86}}),

    ReactNativeFs: giving(false, 'exists'),
    ReactNativeKCKeepAwake: {
      activate: () => (device.awake = true),
      deactivate: () => (device.awake = false),
    },
    ReanimatedModule: installing(globals, '__reanimatedModuleProxy'),
    RNAsyncStorage: createStorage(device.rows),
    RNBackgroundActions: {
      start: async ({taskName}) => {
        device.inForeground = true;
        setImmediate(globals.RN$AppRegistry.startHeadlessTask, 1, taskName);
      },
      stop: async () => (device.inForeground = false),
    },
    RNBluetoothClassic: {
      ...giving(true, 'isBluetoothAvailable', 'isBluetoothEnabled'),
      ...giving(true, 'isDeviceConnected', 'disconnectFromDevice'),
      ...giving([RECEIVER], 'getBondedDevices'),
      ...giving(RECEIVER, 'connectToDevice'),
    },
    RNCNetInfo: giving({isConnected: false, isInternetReachable: false}, 'getCurrentState'),
    RNGestureHandlerModule: {installUIRuntimeBindings: () => true},
    RNGetRandomValues: {getRandomBase64: (size) => randomBytes(size).toString('base64')},
    RNPermissions: {
      checkMultiple: async (names) => Object.fromEntries(names.map((name) => [name, 'granted'])),
    },
    WorkletsModule: installing(globals, '__workletsModuleProxy'),
  };

  const get = (known, name) =>
    ABSENT.test(name) ? null : withAnyMethod({...constants({}), ...known[name]}, nothing);
  return new Proxy(modules, {get});
};
