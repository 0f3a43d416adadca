import {formatFixed, formatMetres} from '../../utils/format.js';
import {encodeEach} from '../text.js';

const ENTITIES = {'<': '&lt;', '>': '&gt;', '&': '&amp;', '"': '&quot;'};

const xml = (text) =>
  text.replace(/[^\t\n -\ufffd]/g, '').replace(/[<>&"]/g, (sign) => ENTITIES[sign]);

const data = (name, value) => (value ? `<Data name="${name}"><value>${value}</value></Data>` : '');

const metres = (name, value) => (value == null ? '' : data(name, formatMetres(value)));

const placemark = ({name, code, note, n, e, elev, h, lat, lon}) => {
  const altitude = elev == null ? '' : `,${formatMetres(elev)}`;
  const coordinates = `${formatFixed(lon, 9)},${formatFixed(lat, 9)}${altitude}`;
  return [
    `<Placemark><name>${xml(name)}</name><ExtendedData>`,
    data('code', xml(code)),
    metres('northing', n),
    metres('easting', e),
    metres('elevation', elev),
    metres('ellipsoidalHeight', h),
    data('note', xml(note ?? '')),
    `</ExtendedData><Point><coordinates>${coordinates}</coordinates></Point></Placemark>\n`,
  ].join('');
};

/** KML 2.2. Its altitude is above sea level, so it takes the elevation. */
export function* writeKml(points, {title}) {
  const head = `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${xml(title)}</name>
`;
  return {bytes: yield* encodeEach(points, placemark, {head, tail: '</Document></kml>\n'})};
}
