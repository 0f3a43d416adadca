import {Pressable, StyleSheet} from 'react-native';

/** The base of everything that can be pressed: a button to screen readers, dimmed under a thumb. */
const Touchable = ({style, disabled, onPress, role = 'button', ...props}) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={() => onPress()}
    style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});

export default Touchable;
