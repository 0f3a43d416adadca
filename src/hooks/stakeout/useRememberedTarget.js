import {useCallback, useMemo} from 'react';
import {currentTarget, storedTarget} from '../../survey/stakeout/targets.js';
import {useJob, useJobPoint} from '../useJob.js';
import {useJobMemory} from '../usePreference.js';

/** Like `useState` for a target. The job remembers it, and it follows its point and the frame. */
export const useRememberedTarget = (key) => {
  const {frame} = useJob();
  const [stored, setStored] = useJobMemory(key, null);
  const point = useJobPoint(stored?.targetId);
  const target = useMemo(
    () => stored && currentTarget(stored, {frame, getPoint: () => point}),
    [stored, frame, point],
  );
  const setTarget = useCallback(
    (next) => setStored(next && storedTarget(frame, next)),
    [setStored, frame],
  );
  return [target?.n == null ? null : target, setTarget];
};
