import {useFocusEffect} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useServices} from '../../context/ServicesContext.jsx';

// A download brings points by the thousand, and they are counted together.
const RECOUNT_MS = 250;

/** How many points a job holds, without loading them. Undefined until known. */
export const usePointCount = (jobId) => {
  const {store} = useServices();
  const {data, refetch} = useQuery({
    queryKey: ['pointCount', jobId],
    queryFn: () => store.count('points', jobId),
  });

  useFocusEffect(
    useCallback(() => {
      let timer;
      const recount = () => {
        timer = null;
        refetch();
      };
      recount();
      const stopWatching = store.watch('points', (point) => {
        if (point.jobId === jobId) timer ??= setTimeout(recount, RECOUNT_MS);
      });
      return () => {
        stopWatching();
        clearTimeout(timer);
      };
    }, [store, jobId, refetch]),
  );
  return data;
};
