import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import Icon from './Icon.jsx';

const IconDisc = ({name, tone = 'brand', size = 40}) => {
  const backgroundColor = useTheme().tones[tone].tint;
  const disc = {width: size, height: size, borderRadius: size / 2, backgroundColor};
  return (
    <View style={[layoutStyles.centred, disc]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
};

export default IconDisc;
