import {designToJob, storedDesign} from '../frame/index.js';
import {compareWithKnown, likelyCause} from './checkShot.js';

/** What a check shot keeps of the known point that was picked for it. */
export const checkAgainst = (known, frame) => ({
  knownId: known.origin === 'reference' ? null : known.id,
  ...storedDesign(frame, known),
});

/**
 * A derived check shot's differences and verdict, with a `cause` if it failed; null while the frame
 * cannot place it. It follows corrections to a known point of the job, and outlives its deletion.
 */
export const evaluateCheck = (point, {frame, getPoint, rules}) => {
  const {knownId, crsId, elev} = point.check;
  const known = (knownId && getPoint(knownId)) || {...designToJob(frame, crsId, point.check), elev};
  if (point.n == null || known.n == null) return null;
  const result = compareWithKnown(point, known, rules);
  return {...result, known, cause: result.passed ? null : likelyCause(point, known, result)};
};
