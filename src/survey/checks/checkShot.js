import {difference} from '../decimal.js';
import {poleHeightOf} from '../observations.js';
import {deltas} from '../plane.js';

const between = (value, low, high) => Math.abs(value) >= low && Math.abs(value) <= high;
const about = (value, size, margin) => between(value, size - margin, size + margin);

// Each classic blunder has a size of its own. The first that fits is named.
const CAUSES = {
  falseNorthing: ({dN, dE}) => (about(dN, 1e5, 600) || about(dN, 5e4, 600)) && between(dE, 0, 600),
  // 10.405″ of longitude is 251 m at the northern border and 269 m on Jeju.
  meridian: ({dN, dE}) => between(dE, 245, 275) && between(dN, 0, 20),
  swapped: ({measured, known, distance}) =>
    distance > 10 && Math.hypot(measured.n - known.e, measured.e - known.n) < 1,
  belt: ({dN, dE}) => between(dE, 170e3, 190e3) && between(dN, 0, 10e3),
  datum: ({dN, dE}) => between(dN, 280, 390) && between(dE, 0, 260),
  position: ({planPassed}) => !planPassed,
  geoid: ({dH}) => between(dH, 10, 110),
  pole: ({dH, poleHeightM}) => (poleHeightM > 0.3 ? about(dH, poleHeightM, 0.2) : dH > 1 && dH < 4),
  height: () => true,
};

/** Heights are compared as elevations, or else as `h`; `dH` is null where the two share neither. */
export const differencesFrom = (known, measured) => {
  const found = deltas(known, measured);
  return {...found, dH: found.dH ?? difference(measured.h, known.h)};
};

/** Measured minus known, against the job's limits for observing a point again. */
export const compareWithKnown = (measured, known, {limits}) => {
  const {dN, dE, dH, distance} = differencesFrom(known, measured);
  const planPassed = distance.lte(limits.repeatHM);
  const heightPassed = dH == null || dH.abs().lte(limits.repeatVM);
  return {dN, dE, dH, distance, planPassed, heightPassed, passed: planPassed && heightPassed};
};

/** The likely reason for a comparison that failed, as a key of `checks.cause`. */
export const likelyCause = (measured, known, {dN, dE, dH, distance, planPassed}) => {
  const facts = {
    measured,
    known,
    planPassed,
    dN: Number(dN),
    dE: Number(dE),
    dH: Number(dH),
    distance: Number(distance),
    poleHeightM: Number(poleHeightOf(measured.observation)),
  };
  return Object.keys(CAUSES).find((cause) => CAUSES[cause](facts));
};
