import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import {RADIUS, SPACE, TOUCH} from '../css/theme.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

const VARIANTS = {
  primary: ({colors}) => [colors.primary, colors.onPrimary],
  secondary: ({colors}) => [colors.border, colors.text],
  tinted: ({tones}) => [tones.brand.tint, tones.brand.text],
  danger: ({tones}) => [tones.danger.tint, tones.danger.text],
  ghost: ({tones}) => ['transparent', tones.brand.text],
};

const Button = ({title, icon, variant = 'primary', large, busy, disabled, style, ...props}) => {
  const [backgroundColor, color] = VARIANTS[variant](useTheme());
  return (
    <Touchable
      aria-label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, large && styles.large, {backgroundColor}, style]}
      {...props}>
      {busy ? <ActivityIndicator aria-hidden color={color} /> : null}
      {icon && !busy ? <Icon name={icon} size={large ? 26 : 20} color={color} /> : null}
      <Text
        variant={large ? 'subtitle' : 'strong'}
        color={color}
        align="center"
        style={layoutStyles.shrink}>
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH.normal,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  large: {minHeight: TOUCH.large, borderRadius: RADIUS.dialog},
});

export default Button;
