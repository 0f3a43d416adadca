import {createInstance} from 'i18next';
import * as en from './translations/en/index.js';
import * as ko from './translations/ko/index.js';

export const LANGUAGES = {en: 'English', ko: '한국어'};

/** A ready translator. The app, the report and the inspector each make their own. */
export const createI18n = (language, plugins = []) => {
  const i18n = createInstance();
  plugins.forEach((plugin) => i18n.use(plugin));
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: {...en}}, ko: {translation: {...ko}}},
    initAsync: false,
    showSupportNotice: false,
    interpolation: {escapeValue: false},
  });
  return i18n;
};
