import {dec, Decimal, difference, storedMetres} from './decimal.js';

export const FULL_TURN = 2 * Math.PI;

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

/** How far `position` lies `ahead` of and to the `right` of `from`, which faces `azimuthRad`. */
export const aheadAndRight = (from, position) => {
  const [dN, dE] = [difference(position.n, from.n), difference(position.e, from.e)];
  const [cos, sin] = [dec(Math.cos(from.azimuthRad)), dec(Math.sin(from.azimuthRad))];
  return {ahead: dN.times(cos).plus(dE.times(sin)), right: dE.times(cos).minus(dN.times(sin))};
};

export const swapAxes = (place) => ({...place, n: place.e, e: place.n});

export const storedPlace = ({n, e, elev}) => ({
  n: storedMetres(n),
  e: storedMetres(e),
  elev: storedMetres(elev),
});

// The rest are plain numbers, for comparing, searching and drawing.

export const roughPlace = ({n, e}) => ({n: Number(n), e: Number(e)});

export const roughDistance = (from, to) => Math.hypot(to.n - from.n, to.e - from.e);

/** Positive where `place` lies to the left of the line from `a` to `b`. */
export const leftOf = (a, b, place) =>
  (b.e - a.e) * (place.n - a.n) - (b.n - a.n) * (place.e - a.e);
