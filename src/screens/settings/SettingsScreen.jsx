import {useTranslation} from 'react-i18next';
import {Card, ListRow, Screen, Section} from '../../components/index.js';
import AppearanceSettings from '../../components/settings/AppearanceSettings.jsx';
import FieldSettings from '../../components/settings/FieldSettings.jsx';
import ProfileCard from '../../components/settings/ProfileCard.jsx';
import {useUser} from '../../context/AccountContext.jsx';
import {useSignOut} from '../../hooks/account/useAccountActions.js';

const SettingsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {admin} = useUser();
  const [handleSignOut] = useSignOut();
  const go = (route) => () => navigation.navigate(route);
  return (
    <Screen title={t('settings.title')}>
      <ProfileCard />
      {admin ? (
        <Card flush>
          <ListRow
            icon="shield-checkmark"
            title={t('admin.title')}
            subtitle={t('admin.subtitle')}
            onPress={go('Admin')}
          />
        </Card>
      ) : null}
      <FieldSettings />
      <AppearanceSettings />
      <Section title={t('settings.support')}>
        <Card flush>
          <ListRow icon="help-buoy" tone="info" title={t('help.title')} onPress={go('Help')} />
          <ListRow
            icon="information-circle"
            tone="info"
            title={t('about.title')}
            onPress={go('About')}
          />
        </Card>
      </Section>
      <Section title={t('settings.account')}>
        <Card flush>
          <ListRow
            icon="log-out"
            tone="muted"
            chevron={false}
            title={t('account.signOut')}
            onPress={handleSignOut}
          />
          <ListRow
            icon="trash"
            tone="danger"
            title={t('account.delete')}
            onPress={go('DeleteAccount')}
          />
        </Card>
      </Section>
    </Screen>
  );
};

export default SettingsScreen;
