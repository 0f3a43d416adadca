import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useSyncState} from './useSyncState.js';

/** What `read` finds on the device, or undefined at first. Unless `paused`, each write renews it. */
export const useStoreQuery = (queryKey, read, {paused} = {}) => {
  const writes = useSyncState((state) => state.writes);
  const {data, isFetching, refetch} = useQuery({
    queryKey,
    queryFn: async () => ({writes, found: await read()}),
    gcTime: 0,
    structuralSharing: false,
    throwOnError: true,
  });
  const isStale = !paused && !isFetching && data?.writes !== writes;

  useEffect(() => {
    if (isStale) refetch();
  }, [isStale, data, refetch]);

  return data?.found;
};
