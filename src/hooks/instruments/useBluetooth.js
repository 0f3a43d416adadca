import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAction} from '../useAction.js';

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
