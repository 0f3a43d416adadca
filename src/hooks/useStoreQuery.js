import {useEffect} from 'react';
import {useSyncState} from './sync/useSyncState.js';
import {useDeviceQuery} from './useDeviceQuery.js';

/** What `read` finds on the device, or undefined at first. Unless `paused`, each write renews it. */
export const useStoreQuery = (queryKey, read, {paused} = {}) => {
  const writes = useSyncState((state) => state.writes);
  const {data, isFetching, refetch} = useDeviceQuery(queryKey, async () => ({
    writes,
    found: await read(),
  }));
  const isStale = !paused && !isFetching && data?.writes !== writes;

  useEffect(() => {
    if (isStale) refetch();
  }, [isStale, data, refetch]);

  return data?.found;
};
