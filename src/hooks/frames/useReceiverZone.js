import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {hasPosition} from '../../instruments/nmea/epoch.js';
import {isFarOutsideZone, suggestCrsId} from '../../survey/crs/index.js';

/** The system for where the receiver stands, and whether that is far outside `crsId`. */
export const useReceiverZone = (crsId) => {
  const {state} = useServices().gnss;
  return {
    suggestedId: useStore(state, ({epoch}) => (hasPosition(epoch) ? suggestCrsId(epoch) : null)),
    farOutside: useStore(state, ({epoch}) => hasPosition(epoch) && isFarOutsideZone(crsId, epoch)),
  };
};
