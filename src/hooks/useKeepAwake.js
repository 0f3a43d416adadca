import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../context/ServicesContext.jsx';
import {useSetting} from './usePreference.js';

/** Keeps the display on while the calling screen is in front, unless Settings says not to. */
export const useKeepAwake = () => {
  const {keepAwake} = useServices().platform;
  const [wanted] = useSetting('keepAwake', true);
  useFocusEffect(
    useCallback(() => {
      keepAwake(wanted);
      return () => {
        keepAwake(false);
      };
    }, [keepAwake, wanted]),
  );
};
