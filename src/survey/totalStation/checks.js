import {toRadians} from '../plane.js';
import {Problem} from '../problem.js';
import {faceDifferences, isFaceRight} from './reduction.js';
import {shotPosition, sightDifferences} from './station.js';

const MAX_FACE_ANGLE_RAD = toRadians(3 / 60);
const MAX_FACE_MISS_M = 0.02;
const NOMINAL_SIGHT = {zenithDeg: 90, slopeM: 100};

/** Refuses two faces that cannot be of one target. An instrument's own errors pass, and cancel. */
export const verifyFaces = (reading) => {
  if (isFaceRight(reading) === isFaceRight(reading.otherFace)) {
    throw new Problem('tsFault.sameFace');
  }
  const {hzRad, zenithRad, slopeM} = faceDifferences(reading);
  const angleRad = Math.max(Math.abs(hzRad), Math.abs(zenithRad));
  const isAside =
    angleRad > MAX_FACE_ANGLE_RAD && angleRad * (reading.slopeM ?? Infinity) > MAX_FACE_MISS_M;
  if (isAside || Math.abs(slopeM) > MAX_FACE_MISS_M) throw new Problem('tsFault.facesDiffer');
};

/** The sight that a backsight check repeats. */
export const backsightOf = ({sights}) => sights.find(({use}) => use !== 'none');

/** A mark with only an azimuth is known by the first reading to it. */
const againstFirstReading = (station, first, reading) => {
  const known = shotPosition(station, first);
  if (known) return sightDifferences(station, reading, known);
  const hzDeg = Number(first.hzDeg) + (isFaceRight(first) ? 180 : 0);
  const along = shotPosition(station, {...NOMINAL_SIGHT, hzDeg});
  return {...sightDifferences(station, reading, along), dDistanceM: null, dHeightM: null};
};

/** Measured minus known for one sight of a solved setup, or null if its point is gone. */
export const differencesOf = ({setup, station, locate}, sight) => {
  if (!sight.target) return againstFirstReading(station, setup.sights[0], sight);
  const known = locate(sight.target);
  const differences = known && sightDifferences(station, sight, known);
  return differences && sight.use === 'plan' ? {...differences, dHeightM: null} : differences;
};

/** A check is held against whatever its sight names now, so it follows a correction. */
export const checkDifferences = (solved, check) => {
  const {target, use} = solved.setup.sights[check.sightIndex];
  return differencesOf(solved, {...check, target, use});
};

/** Which of a sight's differences are past the job's tolerances. */
export const excessesOf = (differences, {hTolM, vTolM}) => ({
  dDistanceM: Math.abs(differences?.dDistanceM) > hTolM,
  dAcrossM: Math.abs(differences?.dAcrossM) > hTolM,
  dHeightM: Math.abs(differences?.dHeightM) > vTolM,
});

export const isWithinTolerance = (differences, job) =>
  !Object.values(excessesOf(differences, job)).includes(true);

/** Whether every sight in use, and the latest backsight check, is within the job's tolerances. */
export const setupAgrees = (solved, job) => {
  const {sights, checks} = solved.setup;
  return [
    ...sights.filter(({use}) => use !== 'none').map((sight) => differencesOf(solved, sight)),
    ...(checks ?? []).slice(-1).map((check) => checkDifferences(solved, check)),
  ].every((differences) => isWithinTolerance(differences, job));
};
