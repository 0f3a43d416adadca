import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Icon, ListRow, Screen, Stack, Text} from '../../components/index.js';
import {SPACE} from '../../css/theme.js';

const TOPIC_ICONS = {
  start: 'flag',
  float: 'radio',
  caster: 'key',
  elevation: 'trending-up',
  mismatch: 'locate',
  offline: 'cloud-offline',
  conflict: 'git-compare',
  invite: 'people',
};

const Topic = ({name, icon}) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Card flush>
      <ListRow
        aria-expanded={open}
        icon={icon}
        title={t(`help.topics.${name}.question`)}
        chevron={false}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
        onPress={() => setOpen(!open)}
      />
      {open ? <Text style={styles.answer}>{t(`help.topics.${name}.answer`)}</Text> : null}
    </Card>
  );
};

const HelpScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen title={t('help.title')} subtitle={t('help.subtitle')}>
      <Stack gap="sm">
        {Object.entries(TOPIC_ICONS).map(([name, icon]) => (
          <Topic key={name} name={name} icon={icon} />
        ))}
      </Stack>
    </Screen>
  );
};

const styles = StyleSheet.create({answer: {padding: SPACE.lg, paddingTop: 0, lineHeight: 24}});

export default HelpScreen;
