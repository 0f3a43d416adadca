import {ARCHIVE_EXTENSION} from '../archive/writeArchive.js';
import {writeCsv} from './csv.js';
import {writeDxf} from './dxf.js';
import {writeGeoJson} from './geoJson.js';
import {writeGsi} from './gsi.js';
import {writeKml} from './kml.js';
import {writeSdr} from './sdr.js';

// Android's save dialog adds ".txt" to a text file whose extension it does not know.
const BYTES = 'application/octet-stream';

/** `needs` names the coordinate without which a format cannot hold a point. */
export const EXPORT_FORMATS = {
  csv: {extension: 'csv', mimeType: 'text/csv', write: writeCsv},
  dxf: {extension: 'dxf', mimeType: BYTES, write: writeDxf, needs: 'n'},
  tribrach: {extension: ARCHIVE_EXTENSION, mimeType: BYTES},
  gsi: {extension: 'gsi', mimeType: BYTES, write: writeGsi, needs: 'n'},
  sdr: {extension: 'sdr', mimeType: BYTES, write: writeSdr, needs: 'n'},
  kml: {
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    write: writeKml,
    needs: 'lat',
  },
  geojson: {extension: 'geojson', mimeType: BYTES, write: writeGeoJson, needs: 'lat'},
};
