import {useServices} from '../../context/ServicesContext.jsx';
import {SITE_CRS_ID} from '../../survey/crs/index.js';
import {needsLocalization} from '../../survey/frame/index.js';
import {useJob} from '../useJob.js';
import {useOnline} from '../useOnline.js';
import {usePreference} from '../usePreference.js';

const obstacleTo = (basemap, frame, online) => {
  if (!basemap) return 'plan.noMapsKey';
  if (frame.crsId === SITE_CRS_ID && needsLocalization(frame)) return 'plan.notOnEarth';
  return online ? null : 'plan.offline';
};

/** Whether imagery is `wanted` and `shown`. `obstacle` is the key of why there can be none. */
export const useSatellite = () => {
  const {basemap} = useServices().platform;
  const {frame} = useJob();
  const online = useOnline();
  const [wanted, setWanted] = usePreference('satellite', false);
  const obstacle = obstacleTo(basemap, frame, online);
  return {wanted, setWanted, obstacle, shown: wanted && !obstacle, basemap};
};
