import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {Text} from '../index.js';

const initialsOf = (name) =>
  name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

const Avatar = ({name, tone = 'brand', large}) => {
  const size = large ? 56 : 40;
  const backgroundColor = useTheme().tones[tone].tint;
  const disc = {width: size, height: size, borderRadius: size / 2, backgroundColor};
  return (
    <View aria-hidden style={[layoutStyles.centred, disc]}>
      <Text variant={large ? 'subtitle' : 'label'} tone={tone} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
};

export default Avatar;
