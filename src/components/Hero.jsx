import {useIsFocused} from '@react-navigation/native';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, useTheme} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import {RADIUS, SPACE} from '../css/theme.js';
import IconButton from './IconButton.jsx';
import Logo from './Logo.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';

const OVERLAP = 32;

/** The green header of a first screen. Its child, a card, overlaps the lower edge. */
const Hero = ({title, subtitle, actions = [], children}) => {
  const styles = useStyles();
  const color = useTheme().colors.onHero;
  const {top} = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View>
      {focused ? <StatusBar barStyle="light-content" /> : null}
      <View style={[styles.hero, {paddingTop: top}, children && styles.overlapped]}>
        <Row gap="md" style={[layoutStyles.column, styles.bar]}>
          <Logo size={44} color={color} />
          <View style={layoutStyles.grow}>
            <Text role="heading" variant="title" color={color} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            <Text variant="small" color={color} numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          </View>
          <Row gap="none">
            {actions.filter(Boolean).map((action) => (
              <IconButton key={action.label} color={color} {...action} />
            ))}
          </Row>
        </Row>
      </View>
      {children ? <View style={[layoutStyles.column, styles.card]}>{children}</View> : null}
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  hero: {
    backgroundColor: colors.hero,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  overlapped: {paddingBottom: OVERLAP},
  bar: {padding: SPACE.lg, paddingRight: SPACE.sm},
  card: {marginTop: -OVERLAP, paddingHorizontal: SPACE.lg},
}));

export default Hero;
