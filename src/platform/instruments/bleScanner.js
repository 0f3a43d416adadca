import {Problem} from '../../survey/problem.js';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const LOW_LATENCY = 2;
const LOCATION_IS_OFF = 601;

const needsLocation = () => new Problem('bluetooth.needsLocation');

export const createBleScanner = ({getManager, permissions}) => {
  let wanted = false;

  /** Before Android 12 there is no permission for scanning, and a scan counts as locating. */
  const requirePermission = async () => {
    if ((await permissions.check(SCAN)) !== 'unavailable') return;
    if ((await permissions.request(LOCATION)) !== 'granted') throw needsLocation();
  };

  // Many instruments leave their serial service out of the advertisement, so nothing is filtered.
  const scan = async (onDevice, onError) => {
    wanted = true;
    await requirePermission();
    if (!wanted) return;
    await getManager().startDeviceScan(null, {scanMode: LOW_LATENCY}, (error, device) => {
      const name = device?.localName ?? device?.name;
      if (error) onError(error.errorCode === LOCATION_IS_OFF ? needsLocation() : error);
      else if (name) onDevice({id: device.id, name, transport: 'ble'});
    });
  };

  const stopScan = () => {
    wanted = false;
    return getManager().stopDeviceScan();
  };

  return {scan, stopScan};
};
