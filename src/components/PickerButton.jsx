import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../context/ThemeContext.jsx';
import {fieldStyles} from '../css/fieldStyles.js';
import {layoutStyles} from '../css/layoutStyles.js';
import FieldFrame from './FieldFrame.jsx';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/** Looks like an input, shows the chosen `text`, and opens a chooser when pressed. */
const PickerButton = ({label, text, icon, compact, hint, error, ...props}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const shown = text || t('common.choose');
  return (
    <FieldFrame label={compact ? null : label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        style={[styles.box, error && styles.invalid]}
        {...props}>
        {icon ? <Icon name={icon} size={20} tone="muted" /> : null}
        <View style={layoutStyles.grow}>
          {compact ? (
            <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          ) : null}
          <Text
            variant={compact ? 'strong' : 'body'}
            tone={text ? undefined : 'muted'}
            maxFontSizeMultiplier={compact ? 1.3 : undefined}
            numberOfLines={compact ? 1 : 2}>
            {shown}
          </Text>
        </View>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
    </FieldFrame>
  );
};

const useStyles = makeStyles(fieldStyles);

export default PickerButton;
