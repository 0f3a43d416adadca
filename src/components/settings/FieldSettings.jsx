import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreference, useSetting} from '../../hooks/usePreference.js';
import {namePrefixInput} from '../../utils/teamInputs.js';
import {Card, ListRow, Section, SingleFieldModal, SwitchRow} from '../index.js';

const FieldSettings = () => {
  const {t} = useTranslation();
  const [prefix, setPrefix] = usePreference('namePrefix', '');
  const [speech, setSpeech] = usePreference('speech', true);
  const [keepAwake, setKeepAwake] = useSetting('keepAwake', true);
  const [editing, setEditing] = useState(false);
  return (
    <Section title={t('settings.field')}>
      <Card flush>
        <ListRow
          icon="pricetag"
          title={t('settings.prefix')}
          subtitle={prefix || t('settings.noPrefix')}
          onPress={() => setEditing(true)}
        />
        <SwitchRow
          icon="volume-high"
          title={t('settings.speech')}
          subtitle={t('settings.speechDetail')}
          value={speech}
          onChange={setSpeech}
        />
        <SwitchRow
          icon="sunny"
          title={t('settings.keepAwake')}
          subtitle={t('settings.keepAwakeDetail')}
          value={keepAwake}
          onChange={setKeepAwake}
        />
      </Card>
      {editing ? (
        <SingleFieldModal
          hideLabel
          title={t('settings.prefix')}
          label={t('settings.prefix')}
          hint={t('settings.prefixHint')}
          icon="pricetag-outline"
          autoCapitalize="characters"
          value={prefix}
          input={namePrefixInput}
          onSave={setPrefix}
          onClose={() => setEditing(false)}
        />
      ) : null}
    </Section>
  );
};

export default FieldSettings;
