import {useCallback} from 'react';
import {useStore} from 'zustand';
import {useDialogs} from '../context/DialogContext.jsx';
import {useServices} from '../context/ServicesContext.jsx';

const useRemembered = (source, key, fallback) => {
  const {showError} = useDialogs();
  const value = useStore(source.state, (values) => values[key]);
  const setValue = useCallback(
    (next) => source.set({[key]: next}).catch(showError),
    [source, key, showError],
  );
  return [value ?? fallback, setValue];
};

/** Like `useState`, but remembered for the signed-in account. */
export const usePreference = (key, fallback) => useRemembered(useServices().prefs, key, fallback);

/** Like `useState`, but remembered for this device. */
export const useSetting = (key, fallback) => useRemembered(useServices().settings, key, fallback);

/** Like `useState`, but remembered for the open job on this device. */
export const useJobMemory = (key, fallback) => {
  const memory = useStore(useServices().session.state, (session) => session.memory);
  return useRemembered(memory, key, fallback);
};
