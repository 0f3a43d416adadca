import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import {useTheme} from '../context/ThemeContext.jsx';

/** Decoration only: whatever holds an icon carries the accessible name. */
const Icon = ({name, size = 22, tone, color}) => {
  const {colors, tones} = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? tones[tone]?.text ?? colors.text}
    />
  );
};

export default Icon;
