import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../context/ServicesContext.jsx';
import {useSetting} from './usePreference.js';

// A new screen gains the focus before the one under it hears that it has lost it.
let holders = 0;

/** Keeps the display on while the calling screen is in front, unless Settings says not to. */
export const useKeepAwake = () => {
  const {keepAwake} = useServices().platform;
  const [wanted] = useSetting('keepAwake', true);
  useFocusEffect(
    useCallback(() => {
      holders += 1;
      keepAwake(wanted);
      return () => {
        holders -= 1;
        if (holders === 0) keepAwake(false);
      };
    }, [keepAwake, wanted]),
  );
};
