import {useSyncState} from './useSyncState.js';

/** Changes that exist only on this device: queued, in conflict or rejected. */
export const useUnsentCount = () =>
  useSyncState(({unsent, conflicts, rejected}) => unsent + conflicts + rejected);
