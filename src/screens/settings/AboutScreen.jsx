import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  Hint,
  ListRow,
  Logo,
  Screen,
  Stack,
  Subheading,
  Text,
} from '../../components/index.js';
import release from '../../config/release.json';
import {makeStyles, useTheme} from '../../context/ThemeContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {RADIUS, SPACE} from '../../css/theme.js';

const AboutScreen = ({navigation}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Screen title={t('about.title')}>
      <Stack centred gap="xs">
        <View style={[layoutStyles.centred, styles.badge]}>
          <Logo size={56} color={colors.onHero} />
        </View>
        <Text variant="title">{t('about.appName')}</Text>
        <Hint>{t('about.version', {version: release.version})}</Hint>
      </Stack>
      <Text align="center">{t('about.description')}</Text>
      <Card>
        <Subheading>{t('about.privacy')}</Subheading>
        <Hint>{t('about.privacyMessage')}</Hint>
      </Card>
      <Card flush>
        <ListRow
          icon="code-slash"
          title={t('about.licences')}
          subtitle={t('about.licencesDetail')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>
    </Screen>
  );
};

const useStyles = makeStyles(({colors}) => ({
  badge: {
    width: 88,
    height: 88,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.hero,
  },
}));

export default AboutScreen;
