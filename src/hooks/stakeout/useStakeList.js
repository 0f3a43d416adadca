import {useMemo} from 'react';
import {stakedIds} from '../../survey/stakeout/stakeList.js';
import {currentTarget, designTargets} from '../../survey/stakeout/targets.js';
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

/** Placing a long list in the frame is slow, so it is not done again for every new point. */
const useListedTargets = (entries) => {
  const {frame, getPoint} = useStakeContext();
  const placed = useMemo(() => {
    const once = new Map(entries.map((entry) => [entry.targetId, entry]));
    return Array.from(once.values(), (entry) =>
      currentTarget(entry, {frame, getPoint: () => null}),
    );
  }, [entries, frame]);
  return useMemo(
    () => placed.map((target) => getPoint(target.id) ?? target).filter(({n}) => n != null),
    [placed, getPoint],
  );
};

/** The targets that are still `open`. Until someone makes a list, every design point is one. */
export const useStakeList = () => {
  const {job, frame} = useJob();
  const {points, loaded: pointsLoaded} = useJobPoints();
  const references = useReferencePoints();
  const {records: entries, loaded: listLoaded} = useRecords('stakeTargets', job.id);
  const {records, staked, loaded} = useStakeRecords();
  const automatic = listLoaded && entries.length === 0;

  const listed = useListedTargets(entries);

  const open = useMemo(() => {
    const targets = automatic ? designTargets(frame, points, references) : listed;
    return targets.filter(({id}) => !staked.has(id));
  }, [automatic, frame, points, references, listed, staked]);

  return {open, entries, records, automatic, loaded: loaded && listLoaded && pointsLoaded};
};
