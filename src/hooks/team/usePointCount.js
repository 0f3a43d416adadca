import {useFocusEffect} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useServices} from '../../context/ServicesContext.jsx';

/** How many points a job holds, without loading them. Undefined until known. */
export const usePointCount = (jobId) => {
  const {store, projects} = useServices();
  const {data, refetch} = useQuery({
    queryKey: ['pointCount', jobId],
    queryFn: () => store.count('points', jobId),
  });
  useFocusEffect(
    useCallback(() => {
      refetch();
      // Points also arrive by sync, which stamps the project.
      return projects.state.subscribe(() => refetch());
    }, [projects, refetch]),
  );
  return data;
};
