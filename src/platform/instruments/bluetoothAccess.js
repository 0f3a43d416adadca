const NEARBY_DEVICES = [
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_SCAN',
];

// Before Android 12 these two permissions do not exist, and nothing needs asking.
const isAllowed = (status) => status === 'granted' || status === 'unavailable';

/** `classic` is react-native-bluetooth-classic, and `permissions` react-native-permissions. */
export const createBluetoothAccess = ({classic, permissions}) => {
  // Android tells that it will not ask again only in the answer to a request.
  let blocked = false;

  const access = async () => {
    if (!(await classic.isBluetoothAvailable())) return 'unavailable';
    const statuses = Object.values(await permissions.checkMultiple(NEARBY_DEVICES));
    if (!statuses.every(isAllowed)) return blocked ? 'blocked' : 'denied';
    return (await classic.isBluetoothEnabled()) ? 'ready' : 'off';
  };

  const requestAccess = async () => {
    blocked = Object.values(await permissions.requestMultiple(NEARBY_DEVICES)).includes('blocked');
  };

  const paired = async () =>
    (await classic.getBondedDevices()).map(({address, name, type}) => ({
      id: address,
      name,
      transport: type === 'LOW_ENERGY' ? 'ble' : 'classic',
    }));

  return {
    access,
    requestAccess,
    paired,
    // The library rejects when the user says no, which is no failure: Bluetooth stays off.
    turnOn: () => classic.requestBluetoothEnabled().catch(() => false),
    openAppSettings: () => permissions.openSettings('application'),
    openPairing: () => classic.openBluetoothSettings(),
  };
};

/** Both Bluetooth libraries crash the app when they connect without the permission. */
export const whenReady = (bluetooth, open) => async (device, handlers) => {
  const access = await bluetooth.access();
  if (access !== 'ready') throw new Error(`Bluetooth is ${access}`);
  return open(device, handlers);
};
