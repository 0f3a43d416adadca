import {useMemo} from 'react';
import {useJobPoints} from '../useJob.js';

/** How many of the open job's points were observed from each setup, by its id. */
export const useShotCounts = () => {
  const {points, loaded} = useJobPoints();
  const counts = useMemo(() => {
    const bySetup = new Map();
    const count = ({setupId}) => setupId && bySetup.set(setupId, (bySetup.get(setupId) ?? 0) + 1);
    for (const {observation, repeats} of loaded ? points : []) {
      count(observation);
      repeats?.filter(({setupId}) => setupId !== observation.setupId).forEach(count);
    }
    return bySetup;
  }, [points, loaded]);
  return (setupId) => (loaded ? (counts.get(setupId) ?? 0) : null);
};
