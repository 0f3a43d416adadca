import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useSyncState} from './useSyncState.js';

/** What `read` finds on the device, read again after each write. Undefined until it is known. */
export const useStoreQuery = (queryKey, read) => {
  const writes = useSyncState((state) => state.writes);
  const {data, isFetching, refetch} = useQuery({
    queryKey,
    queryFn: async () => ({writes, found: await read()}),
    gcTime: 0,
    structuralSharing: false,
    throwOnError: true,
  });
  const isStale = !isFetching && data?.writes !== writes;

  useEffect(() => {
    if (isStale) refetch();
  }, [isStale, data, refetch]);

  return data?.found;
};
