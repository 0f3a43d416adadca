import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {useJob} from '../useJob.js';

/** What `currentStake` and `currentTarget` need. It is a new object whenever a point changes. */
export const useStakeContext = () => {
  const {session} = useServices();
  const {job, frame} = useJob();
  const version = useStore(session.state, (state) => state.version);
  return useMemo(
    () => ({frame, stakeTolM: job.stakeTolM, getPoint: (id) => session.points.get(id), version}),
    [frame, job.stakeTolM, session, version],
  );
};
