import {useMemo} from 'react';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {usualStationStyle} from '../../survey/roads/stationText.js';
import {usePreference} from '../usePreference.js';

/** Like `useState` for how stations are written. */
export const useStationStyle = () => {
  const language = useLanguage();
  const usual = useMemo(() => usualStationStyle(language), [language]);
  return usePreference('stationStyle', usual);
};
