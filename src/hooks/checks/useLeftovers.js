import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {useSyncState} from '../sync/useSyncState.js';

/**
 * What is still open in the job, by kind: a list of points, or a count. Undefined while it is first
 * worked out.
 */
export const useLeftovers = () => {
  const {session, checks, stakeout} = useServices();
  const version = useStore(session.state, (state) => state.version);
  const unsent = useSyncState((state) => state.unsent);
  const {data} = useQuery({
    queryKey: ['leftovers', version],
    queryFn: async ({signal}) => ({
      ...(await checks.leftovers({signal})),
      ...(await stakeout.openWork()),
    }),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
    throwOnError: true,
  });
  return data && {...data, unsent};
};
