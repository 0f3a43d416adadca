import {SITE_CRS_ID} from '../../survey/crs/index.js';
import CrsPicker from '../frames/CrsPicker.jsx';

/** The system that a design's coordinates are in, where null stands for site coordinates. */
const DesignGridPicker = ({value, onChange}) => (
  <CrsPicker
    allowSite
    value={value ?? SITE_CRS_ID}
    onChange={(crsId) => onChange(crsId === SITE_CRS_ID ? null : crsId)}
  />
);

export default DesignGridPicker;
