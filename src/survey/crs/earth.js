import {toRadians} from '../plane.js';

export const ELLIPSOIDS = {
  GRS80: {a: 6378137, rf: 298.257222101},
  WGS84: {a: 6378137, rf: 298.257223563},
  // Korean 1985: EPSG operation 5189, rewritten about the Earth's centre. It is good to about 1 m.
  Bessel: {
    a: 6377397.155,
    rf: 299.1528128,
    toWgs84: '-114.61999,475.96297,675.01833,1.162,-2.347,-1.592,6.342',
  },
};

/** For where a sphere will do. */
export const EARTH_RADIUS_M = 6_371_000;

const {a: EQUATOR_M, rf: INVERSE_FLATTENING} = ELLIPSOIDS.GRS80;
const E2 = (2 - 1 / INVERSE_FLATTENING) / INVERSE_FLATTENING;

export const normalRadiusM = (lat) => EQUATOR_M / Math.sqrt(1 - E2 * Math.sin(toRadians(lat)) ** 2);

/** Ground metres at the height `h` per metre on the ellipsoid, by its Gaussian mean radius. */
export const heightFactor = ({lat, h}) =>
  1 + (Number(h ?? 0) * EQUATOR_M) / (normalRadiusM(lat) ** 2 * Math.sqrt(1 - E2));

const toEarthCentred = ({lat, lon, h}) => {
  const normalM = normalRadiusM(lat);
  const fromAxisM = (normalM + (h ?? 0)) * Math.cos(toRadians(lat));
  return {
    x: fromAxisM * Math.cos(toRadians(lon)),
    y: fromAxisM * Math.sin(toRadians(lon)),
    z: (normalM * (1 - E2) + (h ?? 0)) * Math.sin(toRadians(lat)),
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
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chord / 2 / EARTH_RADIUS_M));
};
