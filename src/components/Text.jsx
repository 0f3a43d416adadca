import {Text as NativeText} from 'react-native';
import {useTheme} from '../context/ThemeContext.jsx';
import {TYPE} from '../css/theme.js';

/** `variant` is a key of the type scale, and `tone` a key of the theme's tones. */
const Text = ({variant = 'body', tone, color, align, style, ...props}) => {
  const {colors, tones} = useTheme();
  const look = {color: color ?? tones[tone]?.text ?? colors.text, textAlign: align};
  return <NativeText style={[TYPE[variant], look, style]} {...props} />;
};

export default Text;
