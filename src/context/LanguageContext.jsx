import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from './ServicesContext.jsx';

/** Holds the translator to the chosen language, or to the system's until one is chosen. */
export const LanguageProvider = ({children}) => {
  const {changeLanguage} = useTranslation().i18n;
  const {platform, settings} = useServices();
  const language = useStore(settings.state, (chosen) => chosen.language) ?? platform.locale;
  useEffect(() => {
    changeLanguage(language);
  }, [changeLanguage, language]);
  return children;
};

/** `en` or `ko`. */
export const useLanguage = () => useTranslation().i18n.resolvedLanguage;
