import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const watchKeyboard = (onChange) => {
  const watches = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => watches.forEach((watch) => watch.remove());
};

// Android gives the height above the navigation bar, which is negative for a floating keyboard.
const keyboardHeight = () => (Keyboard.isVisible() ? Math.max(0, Keyboard.metrics().height) : 0);

/**
 * The padding that keeps a view that fills the window clear of the keyboard, the navigation bar and
 * a camera cut-out at the side. KeyboardAvoidingView would miss a keyboard that is already open.
 */
export const useClearance = () => {
  const {left, right, bottom} = useSafeAreaInsets();
  const keyboard = useSyncExternalStore(watchKeyboard, keyboardHeight);
  return {paddingLeft: left, paddingRight: right, paddingBottom: bottom + keyboard};
};
