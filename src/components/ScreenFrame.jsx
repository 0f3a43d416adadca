import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import {useClearance} from '../hooks/useClearance.js';

/** Keeps a whole screen clear of the keyboard and the system bars. Its header takes the top one. */
const ScreenFrame = ({children}) => {
  const clearance = useClearance();
  const backgroundColor = useTheme().colors.page;
  return <View style={[layoutStyles.fill, clearance, {backgroundColor}]}>{children}</View>;
};

export default ScreenFrame;
