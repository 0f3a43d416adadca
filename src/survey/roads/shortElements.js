import {wrapTurn} from '../plane.js';
import {ROUNDING_M} from './search.js';
import {azimuthAt, shapeOf} from './shape.js';

const SHORT_M = 5;

/** Two points, each rounded to the millimetre, can be this far off the line between them. */
const SIDEWAYS_M = 0.0015;

/**
 * A short element aimed by rounded coordinates can point anywhere, and would throw an offset peg
 * with it. Where rounding explains the difference, it carries on the direction before it.
 */
export const steadyShortElements = (drafts) => {
  let carriedRad = drafts.find(({length}) => length > ROUNDING_M)?.azimuthRad;
  return drafts.map((draft) => {
    const lengthM = Number(draft.length);
    const sidewaysM = lengthM * Math.abs(wrapTurn(draft.azimuthRad - carriedRad));
    const doubtful = lengthM <= ROUNDING_M || (lengthM < SHORT_M && sidewaysM <= SIDEWAYS_M);
    const steady = doubtful ? {...draft, azimuthRad: carriedRad ?? draft.azimuthRad} : draft;
    if (lengthM > ROUNDING_M) carriedRad = azimuthAt(shapeOf(steady), lengthM);
    return steady;
  });
};
