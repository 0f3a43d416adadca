import {StyleSheet, View} from 'react-native';
import {makeStyles} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import {RADIUS, SPACE} from '../css/theme.js';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

const Tab = ({title, icon, count, selected, onPress}) => {
  const styles = useStyles();
  const tone = selected ? 'brand' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={selected}
      onPress={onPress}
      style={[layoutStyles.grow, layoutStyles.centred, styles.tab]}>
      <Row gap="xs" style={[styles.mark, selected && styles.selected]}>
        <Icon name={selected ? icon : `${icon}-outline`} tone={tone} />
        {count > 0 ? (
          <Text variant="label" tone={tone} maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        ) : null}
      </Row>
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </Touchable>
  );
};

/** A bottom-tab navigator's `tabBar`. Each screen's options are `{title, icon, count}`. */
const TabBar = ({state, descriptors, navigation}) => {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Row role="tablist" gap="none" style={layoutStyles.column}>
        {state.routes.map(({key, name}, index) => (
          <Tab
            key={key}
            {...descriptors[key].options}
            selected={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Row>
    </View>
  );
};

const useStyles = makeStyles(({colors, tones}) => ({
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  tab: {minHeight: 60, gap: 2},
  mark: {height: 30, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.pill, overflow: 'hidden'},
  selected: {backgroundColor: tones.brand.tint},
}));

export default TabBar;
