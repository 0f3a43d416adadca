import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext.jsx';
import {RADIUS, SPACE} from '../css/theme.js';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';

/** A status in a word, on its tone's tint. */
const Pill = ({label, icon, tone = 'muted'}) => {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row gap="xs" style={[styles.pill, {backgroundColor}]}>
      {icon ? <Icon name={icon} size={14} tone={tone} /> : null}
      <Text variant="caption" tone={tone} style={styles.label} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: {paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill},
  label: {fontWeight: '700'},
});

export default Pill;
