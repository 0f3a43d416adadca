import {Pressable, StyleSheet} from 'react-native';

/** The base of everything that can be pressed: a button to screen readers, dimmed under a thumb. */
const Touchable = ({style, disabled, onPress, role = 'button', ...props}) => (
  <Pressable
    role={role}
    // Android enables a view again only for `false`. After `undefined`, just its label takes a tap.
    disabled={Boolean(disabled)}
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
