import {dec, Decimal, difference} from './decimal.js';

const FULL_TURN = 2 * Math.PI;

export const toRadians = (degrees) => (Number(degrees) * Math.PI) / 180;

export const toDegrees = (radians) => (Number(radians) * 180) / Math.PI;

/** The same direction in [0, 2π). */
export const wrapAzimuth = (radians) => ((radians % FULL_TURN) + FULL_TURN) % FULL_TURN;

/** The same direction in [−π, π), for the shorter way round. */
export const wrapTurn = (radians) => wrapAzimuth(radians + Math.PI) - Math.PI;

/** `to − from` as decimals. `dH` is null where either elevation is unknown. */
export const deltas = (from, to) => {
  const dN = difference(to.n, from.n);
  const dE = difference(to.e, from.e);
  return {dN, dE, dH: difference(to.elev, from.elev), distance: Decimal.hypot(dN, dE)};
};

/** Grid azimuth in radians, clockwise from north. */
export const azimuthBetween = (from, to) =>
  wrapAzimuth(Math.atan2(difference(to.e, from.e).toNumber(), difference(to.n, from.n).toNumber()));

/** The point `distanceM` from `from` along an azimuth, as decimals. */
export const pointAlong = (from, azimuthRad, distanceM) => ({
  n: dec(distanceM).times(Math.cos(azimuthRad)).plus(from.n),
  e: dec(distanceM).times(Math.sin(azimuthRad)).plus(from.e),
});
