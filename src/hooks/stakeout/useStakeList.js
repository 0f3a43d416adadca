import {useMemo} from 'react';
import {stakedIds} from '../../survey/stakeout/stakeList.js';
import {currentTarget, isDesignPoint} from '../../survey/stakeout/targets.js';
import {useReferencePoints} from '../exchange/useReferencePoints.js';
import {useJob, useJobPoints} from '../useJob.js';
import {useRecords} from '../useRecords.js';
import {useStakeContext} from './useStaking.js';

/** The job's stake records that still have their point, newest first, and their targets' ids. */
export const useStakeRecords = () => {
  const context = useStakeContext();
  const {records, loaded} = useRecords('stakeRecords', useJob().job.id);
  return useMemo(
    () => ({
      records: records.filter(({pointId}) => context.getPoint(pointId)).reverse(),
      staked: stakedIds(records, context.getPoint),
      loaded,
    }),
    [records, loaded, context],
  );
};

/** The targets that are still `open`. Until someone makes a list, every design point is one. */
export const useStakeList = () => {
  const context = useStakeContext();
  const {points, loaded: pointsLoaded} = useJobPoints();
  const references = useReferencePoints();
  const {records: entries, loaded: listLoaded} = useRecords('stakeTargets', useJob().job.id);
  const {records, staked, loaded} = useStakeRecords();
  const automatic = listLoaded && entries.length === 0;

  const open = useMemo(() => {
    if (automatic) {
      return points
        .filter(isDesignPoint)
        .reverse()
        .concat(references)
        .filter(({id}) => !staked.has(id));
    }
    const once = new Map(entries.map((entry) => [entry.targetId, entry]));
    return Array.from(once.values())
      .filter(({targetId}) => !staked.has(targetId))
      .map((entry) => currentTarget(entry, context))
      .filter(({n}) => n != null);
  }, [automatic, points, references, entries, staked, context]);

  return {open, entries, records, automatic, loaded: loaded && listLoaded && pointsLoaded};
};
