import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import {SPACE} from '../css/theme.js';
import IconButton from './IconButton.jsx';
import Text from './Text.jsx';

/** `actions` are `{icon, label, onPress}`; false entries are left out. */
const Header = ({title, subtitle, actions = []}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: top + 2}]}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      <View style={layoutStyles.grow}>
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions.filter(Boolean).map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingBottom: 2,
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
}));

export default Header;
