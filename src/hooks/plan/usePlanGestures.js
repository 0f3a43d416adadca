import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {panned, zoomed} from '../../survey/plan/camera.js';

/** A gloved tap wanders further than a bare one. */
const TAP_SLOP = 10;

/** Pan, pinch and tap as one gesture. `onGrab` says that the user has taken over the camera. */
export const usePlanGestures = ({
  camera: {moving, settle},
  size: {width, height},
  onGrab,
  onTap,
}) => {
  const holds = useSharedValue(0);

  const onActivate = () => {
    'worklet';
    holds.set(holds.get() + 1);
    scheduleOnRN(onGrab);
  };

  const onDeactivate = () => {
    'worklet';
    holds.set(Math.max(0, holds.get() - 1));
    if (holds.get() === 0) scheduleOnRN(settle, moving.get());
  };

  const pan = usePanGesture({
    minDistance: TAP_SLOP,
    averageTouches: true,
    onActivate,
    onDeactivate,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      moving.set(panned(moving.get(), changeX, changeY));
    },
  });

  const pinch = usePinchGesture({
    onActivate,
    onDeactivate,
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      moving.set(zoomed(moving.get(), scaleChange, focalX - width / 2, focalY - height / 2));
    },
  });

  const tap = useTapGesture({
    maxDistance: TAP_SLOP,
    onActivate: ({x, y}) => {
      'worklet';
      scheduleOnRN(onTap, {x, y});
    },
  });

  return useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
};
