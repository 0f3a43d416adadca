import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '../../config/i18n.js';
import {useSetting} from '../../hooks/usePreference.js';
import {optionsOf} from '../../utils/options.js';
import {Card, Section, SelectRow} from '../index.js';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({value, label}));

const AppearanceSettings = () => {
  const {t} = useTranslation();
  const [language, setLanguage] = useSetting('language', null);
  const [theme, setTheme] = useSetting('theme', null);
  const system = {value: null, label: t('settings.system')};
  const themes = optionsOf(t, 'settings.themes', ['light', 'dark']);
  return (
    <Section title={t('settings.appearance')}>
      <Card flush>
        <SelectRow
          icon="language"
          title={t('settings.language')}
          options={[system, ...LANGUAGE_OPTIONS]}
          value={language}
          onChange={setLanguage}
        />
        <SelectRow
          icon="contrast"
          title={t('settings.theme')}
          options={[system, ...themes]}
          value={theme}
          onChange={setTheme}
        />
      </Card>
    </Section>
  );
};

export default AppearanceSettings;
