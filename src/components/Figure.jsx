import {View} from 'react-native';
import {DASH} from '../utils/format.js';
import Text from './Text.jsx';

/** A large tabular value under its label. An unknown value is a grey dash. */
const Figure = ({label, value, tone, variant = 'heading', align, style}) => {
  const known = value != null && value !== DASH;
  return (
    <View role="group" aria-label={label} style={style}>
      <Text variant="caption" tone="muted" align={align} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text
        variant={variant}
        tone={known ? tone : 'muted'}
        align={align}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}>
        {value ?? DASH}
      </Text>
    </View>
  );
};

export default Figure;
