import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

/** Holds what was drawn for the camera `drawnFor`, and keeps it in place under the `moving` one. */
const Sliding = ({drawnFor: {n, e, scale}, moving, margin = 0, children}) => {
  const slide = useAnimatedStyle(() => {
    const now = moving.get();
    return {
      transform: [
        {translateX: (e - now.e) * now.scale},
        {translateY: (now.n - n) * now.scale},
        {scale: now.scale / scale},
      ],
    };
  });
  const around = {top: -margin, right: -margin, bottom: -margin, left: -margin};
  return <Animated.View style={[styles.sheet, around, slide]}>{children}</Animated.View>;
};

const styles = StyleSheet.create({
  // With no back face it gets a layer of its own, which slides without being painted again.
  sheet: {position: 'absolute', pointerEvents: 'none', backfaceVisibility: 'hidden'},
});

export default Sliding;
