import {useEffect, useState} from 'react';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';

const SCAN_MS = 12_000;

/** BLE devices, which need no pairing, as a scan finds them. */
export const useNearbyDevices = () => {
  const {bluetooth} = useServices().platform;
  const {showError} = useDialogs();
  const [devices, setDevices] = useState(null);
  const [scanning, setScanning] = useState(false);

  useEffect(() => {
    if (!scanning) return undefined;
    const add = (device) =>
      setDevices((found) => (found.some(({id}) => id === device.id) ? found : [...found, device]));
    const fail = (error) => {
      setScanning(false);
      showError(error);
    };
    bluetooth.scan(add, fail).catch(fail);
    const timer = setTimeout(() => setScanning(false), SCAN_MS);
    return () => {
      clearTimeout(timer);
      bluetooth.stopScan();
    };
  }, [bluetooth, scanning, showError]);

  const scan = () => {
    setDevices([]);
    setScanning(true);
  };

  return {devices, scanning, scan};
};
