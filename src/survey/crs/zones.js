import {toDegrees, toRadians, wrapTurn} from '../plane.js';
import {crsById, customCrsId, KOREAN_SYSTEMS, UTM_SYSTEMS} from './catalogue.js';
import {heightFactor} from './earth.js';

// Work often runs a little over a zone's edge on purpose, to keep one site in one system.
const OVERLAP_DEG = 0.5;

// Boxes that take in Jeju, Ulleungdo and Dokdo, and leave out Tsushima and Kyushu.
const KOREA = [
  {south: 32, north: 34.75, west: 124, east: 129},
  {south: 34.75, north: 37, west: 124, east: 130},
  {south: 37, north: 39, west: 124, east: 132},
];

const isInKorea = ({lat, lon}, marginDeg = 0) =>
  KOREA.some(
    ({south, north, west, east}) =>
      Math.max(south - lat, lat - north, west - lon, lon - east) <= marginDeg,
  );

const degreesPastEdge = (crs, lon) =>
  Math.abs(toDegrees(wrapTurn(toRadians(lon - crs.lon0)))) - crs.halfWidthDeg;

/** The system that a surveyor at this place would choose: the Korean belt, or else the UTM zone. */
export const suggestCrsId = (place) => {
  const hemisphere = place.lat < 0 ? 'S' : 'N';
  const candidates = isInKorea(place)
    ? KOREAN_SYSTEMS.filter((crs) => crs.series === 'korea')
    : UTM_SYSTEMS.filter((crs) => crs.hemisphere === hemisphere);
  const nearer = (a, b) => (degreesPastEdge(a, place.lon) < degreesPastEdge(b, place.lon) ? a : b);
  return candidates.reduce(nearer).id;
};

export const isFarOutsideZone = (crsId, place) => {
  const crs = crsById(crsId);
  if (!crs?.ellipsoid) return false;
  if (crs.korean && !isInKorea(place, OVERLAP_DEG)) return true;
  if (crs.hemisphere === 'N' && place.lat < -OVERLAP_DEG) return true;
  if (crs.hemisphere === 'S' && place.lat > OVERLAP_DEG) return true;
  return degreesPastEdge(crs, place.lon) > OVERLAP_DEG;
};

/** A projection centred on a place, in which a grid metre is a ground metre at its height. */
export const groundCrsId = ({lat, lon, h}) =>
  customCrsId({
    ellipsoid: 'GRS80',
    lat0: Number(lat).toFixed(6),
    lon0: Number(lon).toFixed(6),
    k0: heightFactor({lat, h}),
    falseE: 0,
    falseN: 0,
  });
