import {dec, storedDegrees, storedMetres, sum} from '../decimal.js';
import {designToJob} from './designs.js';
import {elevationOf, fromJobPosition, toJobPosition} from './positions.js';

// A position is `{n, e, h, elev, lat, lon, noElev}`, in decimal strings, with null for unknown.

// A job's shots come in long runs of one pole, and parsing its length is a sixth of deriving one.
let lastPole = {};

const poleLength = (heightM, offsetM) => {
  if (lastPole.heightM !== heightM || lastPole.offsetM !== offsetM) {
    lastPole = {heightM, offsetM, length: dec(heightM).plus(offsetM)};
  }
  return lastPole.length;
};

/** The ellipsoidal height of the pole's tip. */
export const tipHeight = ({antennaH, poleHeightM, antennaOffsetM, atTip}) => {
  if (antennaH == null) return null;
  if (atTip) return dec(antennaH);
  return dec(antennaH).minus(poleLength(poleHeightM ?? 0, antennaOffsetM ?? 0));
};

const asObserved = (degrees) => (typeof degrees === 'string' ? degrees : storedDegrees(degrees));

const fromPlace = (frame, place) => {
  const {n, e, h, elev, noElev} = toJobPosition(frame, place);
  return {n, e, h, elev, lat: asObserved(place.lat), lon: asObserved(place.lon), noElev};
};

/** Completes a position that is known in the job's coordinates. */
export const fromPlane = (frame, {n, e, h, elev, noElev}) => {
  const place = fromJobPosition(frame, {n, e, h});
  return {
    n: storedMetres(n),
    e: storedMetres(e),
    h: storedMetres(h),
    elev: storedMetres(elev),
    lat: storedDegrees(place?.lat),
    lon: storedDegrees(place?.lon),
    noElev: elev == null ? (noElev ?? 'notGiven') : null,
  };
};

export const gnssPosition = (frame, observation) =>
  fromPlace(frame, {lat: observation.lat, lon: observation.lon, h: tipHeight(observation)});

/** A keyed elevation is kept as given. Without one, a keyed `h` gives it. */
export const keyedPosition = (frame, observation) => {
  const {crsId, h, elev} = observation;
  const position =
    observation.n == null
      ? fromPlace(frame, observation)
      : fromPlane(frame, {...designToJob(frame, crsId, observation), h});
  if (elev != null) return {...position, elev: storedMetres(elev), noElev: null};
  if (h == null || position.lat == null) return {...position, noElev: 'notGiven'};
  return {...position, ...elevationOf(frame, position)};
};

const weightedMean = (values, sigmas) => {
  const known = values.map((value, i) => [value, sigmas[i]]).filter(([value]) => value != null);
  if (known.length === 0) return null;
  const weighted = known.every(([, sigma]) => Number(sigma) > 0);
  const weights = known.map(([, sigma]) => (weighted ? dec(sigma).pow(-2) : dec(1)));
  return sum(known.map(([value], i) => weights[i].times(value))).div(sum(weights));
};

/** Each component weighted by 1/σ², or equally where an observation has no σ for it. */
export const meanPosition = (frame, observations, positions) => {
  const component = (name, sigma) =>
    weightedMean(
      positions.map((position) => position[name]),
      observations.map((observation) => observation[sigma]),
    );
  return fromPlane(frame, {
    n: component('n', 'sigmaN'),
    e: component('e', 'sigmaE'),
    h: component('h', 'sigmaU'),
    elev: component('elev', 'sigmaU'),
    noElev: positions[0].noElev,
  });
};
