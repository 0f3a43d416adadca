import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {useDeviceQuery} from '../useDeviceQuery.js';

/** The deriver of any job, open or not. Undefined while it loads, or with no job. */
export const useDeriver = (jobId) => {
  const {session, points} = useServices();
  const open = useStore(session.state, ({job, deriver}) => (job?.id === jobId ? deriver : null));
  const read = async () => (await points.load(jobId)).deriver;
  const {data} = useDeviceQuery(['deriver', jobId], read, {enabled: Boolean(jobId) && !open});
  return open ?? data;
};
