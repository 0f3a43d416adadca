import {useCallback, useMemo, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {shallow} from 'zustand/shallow';
import {HOME} from '../../survey/plan/camera.js';

/**
 * A plan has two cameras. Fingers move `moving`, off the JavaScript thread, and what was drawn for
 * `settled` slides along with it. The plan is drawn again only when they lift.
 */
export const usePlanCamera = () => {
  const moving = useSharedValue(HOME);
  const [settled, setSettled] = useState(HOME);

  const settle = useCallback(
    (camera) => setSettled((last) => (shallow(last, camera) ? last : camera)),
    [],
  );

  const moveTo = useCallback(
    (camera) => {
      moving.set(camera);
      settle(camera);
    },
    [moving, settle],
  );

  return useMemo(() => ({moving, settled, settle, moveTo}), [moving, settled, settle, moveTo]);
};
