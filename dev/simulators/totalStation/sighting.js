const RADIANS = Math.PI / 180;
const EQUATOR_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.0066943800229;
// Light bends towards the ground on an arc some 7.7 times as wide as the Earth's.
const RAY_RADIUS_M = 49_000_000;

const geocentric = ({lat, lon, h}) => {
  const [sin, cos] = [Math.sin(lat * RADIANS), Math.cos(lat * RADIANS)];
  const normalM = EQUATOR_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sin ** 2);
  return [
    (normalM + h) * cos * Math.cos(lon * RADIANS),
    (normalM + h) * cos * Math.sin(lon * RADIANS),
    (normalM * (1 - ECCENTRICITY_SQUARED) + h) * sin,
  ];
};

/** What a level instrument at `from` sees of `to`. No map projection comes into it. */
export const sighting = (from, to) => {
  const origin = geocentric(from);
  const [x, y, z] = geocentric(to).map((value, i) => value - origin[i]);
  const [lat, lon] = [from.lat * RADIANS, from.lon * RADIANS];
  const outward = x * Math.cos(lon) + y * Math.sin(lon);
  const east = y * Math.cos(lon) - x * Math.sin(lon);
  const north = z * Math.cos(lat) - outward * Math.sin(lat);
  const up = z * Math.sin(lat) + outward * Math.cos(lat);
  const distanceM = Math.hypot(x, y, z);
  const zenith = Math.atan2(Math.hypot(north, east), up) - distanceM / (2 * RAY_RADIUS_M);
  return {azimuthDeg: Math.atan2(east, north) / RADIANS, zenithDeg: zenith / RADIANS, distanceM};
};
