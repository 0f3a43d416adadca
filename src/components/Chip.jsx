import {makeStyles, useTheme} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import {RADIUS, SPACE, TOUCH} from '../css/theme.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

const Chip = ({label, icon, selected = false, role = 'checkbox', style, ...props}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = selected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={[layoutStyles.centred, styles.chip, selected && styles.selected, style]}
      {...props}>
      {icon ? <Icon name={icon} size={18} color={color} /> : null}
      <Text variant="label" color={color} align="center" style={layoutStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles(({colors}) => ({
  chip: {
    flexDirection: 'row',
    gap: SPACE.xs,
    minHeight: TOUCH.normal,
    minWidth: TOUCH.normal,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  selected: {backgroundColor: colors.primary},
}));

export default Chip;
