import {useCallback, useMemo} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {currentTarget, isPlace, isWithdrawn, storedTarget} from '../../survey/stakeout/targets.js';
import {useJob, useJobPoint} from '../useJob.js';
import {useJobMemory} from '../usePreference.js';
import {useRecords} from '../useRecords.js';

/**
 * Like `useState` for a target. The job remembers it, and it follows its point and the frame. A mere
 * place lapses with a change of system, which its drawing may have taken without conversion.
 */
export const useRememberedTarget = (key) => {
  const {job, frame} = useJob();
  const [stored, setStored] = useJobMemory(key, null);
  const point = useJobPoint(stored?.targetId);
  const pointsLoaded = useStore(useServices().session.state, (state) => state.loaded);
  const {records: referenceSets, loaded} = useRecords('referenceSets', job.projectId);

  const hasLapsed = ({targetId, jobCrsId}) =>
    isPlace(targetId)
      ? jobCrsId !== frame.crsId
      : loaded && pointsLoaded && isWithdrawn(targetId, {getPoint: () => point, referenceSets});
  const standing = stored && !hasLapsed(stored) ? stored : null;

  const target = useMemo(
    () => standing && currentTarget(standing, {frame, getPoint: () => point}),
    [standing, frame, point],
  );
  const setTarget = useCallback(
    (next) => setStored(next && {...storedTarget(frame, next), jobCrsId: frame.crsId}),
    [setStored, frame],
  );
  return [target?.n == null ? null : target, setTarget];
};
