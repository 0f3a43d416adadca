import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAction} from '../useAction.js';

const SCAN_MS = 12_000;

const byName = (a, b) => a.name.localeCompare(b.name);

const lookAround = async (bluetooth) => {
  const access = await bluetooth.access();
  return {access, paired: access === 'ready' ? (await bluetooth.paired()).sort(byName) : []};
};

/**
 * `access` is `ready`, `off`, `denied`, `blocked` or `unavailable`, and undefined until known.
 * `perform(name)` runs one of the adapter's prompts and looks again.
 */
export const useBluetooth = () => {
  const {bluetooth} = useServices().platform;
  const {data, error, refetch} = useQuery({
    queryKey: ['bluetooth'],
    queryFn: () => lookAround(bluetooth),
  });

  // Pairing and permissions are changed in Android's settings, while the app is behind them.
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => state === 'active' && refetch());
    return () => watch.remove();
  }, [refetch]);

  const [perform] = useAction(async (name) => {
    await bluetooth[name]();
    await refetch();
  });

  return {...data, error, perform, refetch};
};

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
