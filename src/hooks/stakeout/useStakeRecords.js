import {useMemo} from 'react';
import {stakedIds} from '../../survey/stakeout/stakeList.js';
import {useJob} from '../useJob.js';
import {useRecords} from '../useRecords.js';
import {useStakeContext} from './useStakeContext.js';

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
