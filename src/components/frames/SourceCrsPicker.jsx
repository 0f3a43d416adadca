import {SITE_CRS_ID} from '../../survey/crs/index.js';
import CrsPicker from './CrsPicker.jsx';

/** The system that a file or a design is in, where null stands for site coordinates. */
const SourceCrsPicker = ({value, onChange, ...props}) => (
  <CrsPicker
    allowSite
    value={value ?? SITE_CRS_ID}
    onChange={(crsId) => onChange(crsId === SITE_CRS_ID ? null : crsId)}
    {...props}
  />
);

export default SourceCrsPicker;
