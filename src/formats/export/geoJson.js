import {formatFixed} from '../../utils/format.js';
import {encodeEach} from '../text.js';

const rounded = (value, places = 3) => (value == null ? null : Number(formatFixed(value, places)));

const feature = ({name, code, note, solution, n, e, elev, h, lat, lon}) => ({
  type: 'Feature',
  geometry: {
    type: 'Point',
    coordinates: [rounded(lon, 9), rounded(lat, 9), ...(h == null ? [] : [rounded(h)])],
  },
  properties: {
    name,
    code,
    northing: rounded(n),
    easting: rounded(e),
    elevation: rounded(elev),
    ellipsoidalHeight: rounded(h),
    solution,
    note: note ?? null,
  },
});

/** GeoJSON by RFC 7946, whose third coordinate is the height above the ellipsoid. */
export function* writeGeoJson(points) {
  const toText = (point, index) => `${index > 0 ? ',' : ''}\n${JSON.stringify(feature(point))}`;
  const ends = {head: '{"type":"FeatureCollection","features":[', tail: '\n]}\n'};
  return {bytes: yield* encodeEach(points, toText, ends)};
}
