import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {useSyncState} from '../sync/useSyncState.js';
import {useDeviceQuery} from '../useDeviceQuery.js';

/**
 * What is still open in the job, by kind: a list of points, or a count. Undefined while it is first
 * worked out.
 */
export const useLeftovers = () => {
  const {session, checks, stakeout} = useServices();
  const version = useStore(session.state, (state) => state.version);
  const unsent = useSyncState((state) => state.unsent);
  const read = async ({signal}) => ({
    ...(await checks.leftovers({signal})),
    ...(await stakeout.openWork()),
  });
  const {data} = useDeviceQuery(['leftovers', version], read, {
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  return data && {...data, unsent};
};
