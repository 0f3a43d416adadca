import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import {RADIUS, SPACE, TOUCH} from '../css/theme.js';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

const ICONS = {success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle'};

/** A standing message, with an optional `action: {label, onPress}`. `flush` runs edge to edge. */
const Banner = ({tone = 'info', icon, title, message, action, flush}) => {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row role="alert" style={[styles.banner, !flush && styles.rounded, {backgroundColor}]}>
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} size={20} tone={tone} />
      <View style={[layoutStyles.grow, styles.words]}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" tone={tone}>
            {message}
          </Text>
        ) : null}
      </View>
      {action ? (
        <Touchable onPress={action.onPress} style={[layoutStyles.centred, styles.action]}>
          <Text variant="label" tone={tone} align="center" style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      ) : null}
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: {paddingHorizontal: SPACE.md},
  rounded: {borderRadius: RADIUS.card},
  words: {paddingVertical: SPACE.sm},
  action: {minHeight: TOUCH.normal, minWidth: TOUCH.normal, maxWidth: '35%'},
  link: {textDecorationLine: 'underline'},
});

export default Banner;
