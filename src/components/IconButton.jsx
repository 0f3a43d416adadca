import {makeStyles} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import {RADIUS, TOUCH} from '../css/theme.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** `variant`: plain, `filled` beside inputs, or `floating` over a plan. */
const IconButton = ({icon, label, variant, large, tone, color, style, ...props}) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[layoutStyles.centred, styles.button, styles[variant], large && styles.large, style]}
      {...props}>
      <Icon name={icon} size={24} tone={tone} color={color} />
    </Touchable>
  );
};

const useStyles = makeStyles(({colors, shadow}) => ({
  button: {width: TOUCH.normal, height: TOUCH.normal, borderRadius: RADIUS.card},
  large: {width: 56, height: TOUCH.large, borderRadius: RADIUS.dialog},
  filled: {backgroundColor: colors.field},
  floating: {backgroundColor: colors.card, borderRadius: RADIUS.pill, ...shadow},
}));

export default IconButton;
