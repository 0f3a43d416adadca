// What Android would say about Bluetooth: `ready`, `off`, `denied` or `blocked`. It is kept in
// localStorage, where the panel and the tests can switch it.
const KEY = 'preview.bluetooth';

export const bluetoothAccess = () => localStorage.getItem(KEY) ?? 'ready';

export const setBluetoothAccess = (access) => {
  localStorage.setItem(KEY, access);
  dispatchEvent(new StorageEvent('storage', {key: KEY}));
};

/** `listDevices()` resolves to the simulated ones. Every system prompt is answered with yes. */
export const createBluetoothStandIn = (listDevices) => {
  const over = async (transport) =>
    (await listDevices())
      .filter((device) => device.transport === transport)
      .map(({id, name}) => ({id, name, transport}));
  const agree = async () => setBluetoothAccess('ready');

  return {
    access: async () => bluetoothAccess(),
    requestAccess: async () => bluetoothAccess() === 'denied' && agree(),
    turnOn: agree,
    openAppSettings: agree,
    openPairing: () => {},
    paired: () => over('classic'),
    scan: async (onDevice) => (await over('ble')).forEach((device) => onDevice(device)),
    stopScan: () => {},
  };
};
