import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {isFarOutsideZone, suggestCrsId} from '../../survey/crs/index.js';

const placed = (epoch) => epoch?.lat != null;

/** The system for where the receiver stands, and whether that is far outside `crsId`. */
export const useReceiverZone = (crsId) => {
  const {state} = useServices().gnss;
  return {
    suggestedId: useStore(state, ({epoch}) => (placed(epoch) ? suggestCrsId(epoch) : null)),
    farOutside: useStore(state, ({epoch}) => placed(epoch) && isFarOutsideZone(crsId, epoch)),
  };
};
