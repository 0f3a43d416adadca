import {useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';

/** The deriver of any job, open or not. Undefined while it loads, or with no job. */
export const useDeriver = (jobId) => {
  const {session, points} = useServices();
  const open = useStore(session.state, ({job, deriver}) => (job?.id === jobId ? deriver : null));
  const {data} = useQuery({
    queryKey: ['deriver', jobId],
    queryFn: async () => (await points.load(jobId)).deriver,
    enabled: Boolean(jobId) && !open,
    gcTime: 0,
    throwOnError: true,
  });
  return open ?? data;
};
