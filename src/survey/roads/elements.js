import {dec, storedMetres} from '../decimal.js';
import {azimuthBetween, wrapAzimuth} from '../plane.js';
import {Problem} from '../problem.js';
import {MAX_ROWS} from '../records/stakeout.js';
import {azimuthAt, meanDirection, shapeOf, turnBound} from './shape.js';

/** Producers pad their files with elements of no length. Anything shorter than this is one. */
export const SHORTEST_M = 0.00005;

const LARGEST_M = 1e9;
const MOST_TURN_RAD = 6 * Math.PI;

/** The centreline point `along` an element, as decimals, and the azimuth there. */
export const pointOnElement = (element, along) => {
  const shape = shapeOf(element);
  const distance = dec(along);
  const alongM = distance.toNumber();
  const mean = meanDirection(shape, alongM);
  return {
    n: distance.times(mean.n).plus(element.start.n),
    e: distance.times(mean.e).plus(element.start.e),
    azimuthRad: azimuthAt(shape, alongM),
  };
};

export const endOf = (element) => pointOnElement(element, element.length);

export const endStationOf = ({startStation, length}) => dec(startStation).plus(length);

/** The angle from an element's first tangent to its chord. */
export const chordAngle = (element) => {
  const {n, e} = meanDirection(shapeOf({...element, azimuthRad: 0}), Number(element.length));
  return Math.atan2(e, n);
};

/** The element, turned about its start until its chord points at `end`. */
export const aimedAt = (element, end) => ({
  ...element,
  azimuthRad: azimuthBetween(element.start, end) - chordAngle(element),
});

/** False for a length and radius that no road has, which would also take long to compute. */
export const isPlausible = (element) =>
  element.length >= 0 &&
  element.length < LARGEST_M &&
  !(turnBound(shapeOf(element)) > MOST_TURN_RAD);

export const checkRowCount = (table, count) => {
  const max = MAX_ROWS[table];
  if (count > max) throw new Problem(`roadFile.tooMany.${table}`, {max});
};

const storedRadii = ({type, radius, startRadius, endRadius}) =>
  type === 'spiral'
    ? {startRadius: storedMetres(startRadius), endRadius: storedMetres(endRadius)}
    : {radius: storedMetres(radius)};

/** Elements in their stored form, stationed from `startStation`, without those of no length. */
export const chainElements = (drafts, startStation = 0) => {
  const kept = drafts.filter(({length}) => Number(length) >= SHORTEST_M);
  if (kept.length === 0) throw new Problem('roadFile.noLength');
  checkRowCount('elements', kept.length);
  let station = dec(startStation);
  return kept.map((draft) => {
    const element = {
      type: draft.type,
      startStation: storedMetres(station),
      length: storedMetres(draft.length),
      start: {n: storedMetres(draft.start.n), e: storedMetres(draft.start.e)},
      azimuthRad: wrapAzimuth(Number(draft.azimuthRad)).toFixed(13),
      ...storedRadii(draft),
    };
    station = endStationOf(element);
    return element;
  });
};

/** An alignment with every table present. */
export const newAlignment = (parts) => ({
  name: '',
  crsId: null,
  elements: [],
  profile: [],
  crossFalls: [],
  equations: [],
  ips: null,
  ...parts,
});
