import {useMemo} from 'react';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {DEFAULT_STATION_STYLE} from '../../survey/roads/stationText.js';
import {usePreference} from '../usePreference.js';

/** Like `useState` for how stations are written. Korean drawings count chains. */
export const useStationStyle = () => {
  const korean = useLanguage() === 'ko';
  const usual = useMemo(
    () => ({...DEFAULT_STATION_STYLE, ...(korean && {notation: 'chain'})}),
    [korean],
  );
  return usePreference('stationStyle', usual);
};
