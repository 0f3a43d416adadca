import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';

/** Keeps a whole screen clear of the keyboard and the system bars. Its header takes the top one. */
const ScreenFrame = ({children}) => {
  const {left, right, bottom} = useSafeAreaInsets();
  const backgroundColor = useTheme().colors.page;
  const clear = {paddingLeft: left, paddingRight: right, paddingBottom: bottom, backgroundColor};
  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      <View style={[layoutStyles.fill, clear]}>{children}</View>
    </KeyboardAvoidingView>
  );
};

export default ScreenFrame;
