import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../../context/ThemeContext.jsx';
import {RADIUS, TOUCH} from '../../css/theme.js';
import Banner from '../Banner.jsx';

const SHOWN_MS = 2500;
const SHOWN_WITH_ACTION_MS = 8000;

/** Lies over the header's title, where it hides neither the figures nor the main action. */
const Toast = ({toast, onDone}) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {message, action} = toast;

  useEffect(() => {
    const timer = setTimeout(onDone, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, onDone]);

  const handlePress = () => {
    onDone();
    action.onPress();
  };

  return (
    <View aria-live="polite" style={[styles.toast, {top: top + 4}, !action && styles.passive]}>
      <Banner
        tone="success"
        title={message}
        action={action && {label: action.label, onPress: handlePress}}
      />
    </View>
  );
};

const useStyles = makeStyles(({tones, shadow}) => ({
  toast: {
    position: 'absolute',
    left: TOUCH.normal + 4,
    right: TOUCH.normal + 4,
    maxWidth: 480,
    minHeight: 44,
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: tones.success.tint,
    ...shadow,
  },
  passive: {pointerEvents: 'none'},
}));

export default Toast;
