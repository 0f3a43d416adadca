import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {useOnline} from '../useOnline.js';
import {useSyncState} from './useSyncState.js';

/** 'online', 'offline', or 'unreachable' where there is a network and no answer from the server. */
export const useConnection = () => {
  const online = useOnline();
  const signInIsSilent = useStore(useServices().account.state, ({unreachable}) => unreachable);
  const reached = useSyncState((state) => state.reached);
  if (!online) return 'offline';
  return signInIsSilent || reached === false ? 'unreachable' : 'online';
};
