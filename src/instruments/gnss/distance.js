import {toRadians} from '../../survey/plane.js';

// These distances only inform and sort, so they use plain numbers.

const EQUATOR_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const MEAN_DIAMETER_M = 12_742_018;

/** WGS 84 latitude, longitude and height as Earth-centred `{x, y, z}`. */
export const toEarthCentred = ({lat, lon, h}) => {
  const sinLat = Math.sin(toRadians(lat));
  const normal = EQUATOR_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat ** 2);
  const fromAxis = (normal + (h ?? 0)) * Math.cos(toRadians(lat));
  return {
    x: fromAxis * Math.cos(toRadians(lon)),
    y: fromAxis * Math.sin(toRadians(lon)),
    z: (normal * (1 - ECCENTRICITY_SQUARED) + (h ?? 0)) * sinLat,
  };
};

/** The straight line from a position to an Earth-centred point, such as a base. */
export const baselineM = (position, {x, y, z}) => {
  const from = toEarthCentred(position);
  return Math.hypot(x - from.x, y - from.y, z - from.z);
};

/** The distance over the ground between two latitudes and longitudes, to 1% up to 15,000 km. */
export const groundDistanceM = (from, to) => {
  const onEllipsoid = ({lat, lon}) => ({lat, lon});
  const chord = baselineM(onEllipsoid(from), toEarthCentred(onEllipsoid(to)));
  return MEAN_DIAMETER_M * Math.asin(Math.min(1, chord / MEAN_DIAMETER_M));
};
