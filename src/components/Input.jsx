import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {makeStyles, useTheme} from '../context/ThemeContext.jsx';
import {fieldStyles} from '../css/fieldStyles.js';
import {layoutStyles} from '../css/layoutStyles.js';
import {SPACE, TOUCH, TYPE} from '../css/theme.js';
import FieldFrame from './FieldFrame.jsx';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

/** A labelled text box. `compact` puts the label inside, for the sheet of a survey screen. */
const Input = ({
  label,
  hideLabel,
  compact,
  icon,
  unit,
  trailing,
  hint,
  error,
  selectTextOnFocus,
  ...props
}) => {
  const styles = useStyles();
  const {tones} = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame label={compact || hideLabel ? null : label} hint={hint} error={error}>
      <View style={[styles.box, focused && styles.focused, error && styles.invalid]}>
        {icon ? <Icon name={icon} size={20} tone={focused ? 'brand' : 'muted'} /> : null}
        <View style={layoutStyles.grow}>
          {compact ? (
            <Text
              aria-hidden
              variant="caption"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.innerLabel}>
              {label}
            </Text>
          ) : null}
          <TextInput
            aria-label={label}
            autoCorrect={false}
            disableFullscreenUI
            maxFontSizeMultiplier={compact ? 1.3 : undefined}
            placeholderTextColor={tones.muted.text}
            // Left on, it has Android select all again at the next layout, in the middle of typing.
            selectTextOnFocus={selectTextOnFocus && !focused}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.input, compact && styles.compact, props.multiline && styles.multiline]}
            {...props}
          />
        </View>
        {unit ? <Text tone="muted">{unit}</Text> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
};

const useStyles = makeStyles((theme) => ({
  ...fieldStyles(theme),
  input: {
    ...TYPE.body,
    minHeight: TOUCH.normal,
    padding: 0,
    color: theme.colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  compact: {...TYPE.strong, paddingTop: SPACE.lg},
  multiline: {minHeight: 96, paddingVertical: SPACE.md, verticalAlign: 'top'},
  innerLabel: {position: 'absolute', top: 3, left: 0, right: 0, pointerEvents: 'none'},
  trailing: {marginRight: -SPACE.md},
}));

export default Input;
