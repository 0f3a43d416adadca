import {EARTH_RADIUS_M} from '../crs/earth.js';
import {dec, storedMetres} from '../decimal.js';
import {changeOrZero} from '../numbers.js';
import {toRadians, wrapAzimuth, wrapTurn} from '../plane.js';

// A reading is `{hzDeg, zenithDeg, slopeM, targetHeightM, prismConstantM, appliedConstantM}`, with
// `otherFace: {hzDeg, zenithDeg, slopeM}` where both faces were read. `slopeM` is what the
// instrument showed, so it already holds `appliedConstantM`. It is null for angles alone.

const REFRACTION = 0.13;

export const constantFromMillimetres = (millimetres) =>
  millimetres == null ? null : storedMetres(dec(millimetres).div(1000));

export const faceOf = ({hzDeg, zenithDeg, slopeM}) => ({hzDeg, zenithDeg, slopeM});

export const isFaceRight = ({zenithDeg}) => Number(zenithDeg) > 180;

const inFaceLeft = (face) => {
  const hzRad = toRadians(face.hzDeg);
  const zenithRad = face.zenithDeg == null ? null : toRadians(face.zenithDeg);
  const slopeM = face.slopeM == null ? null : Number(face.slopeM);
  return isFaceRight(face)
    ? {hzRad: wrapAzimuth(hzRad - Math.PI), zenithRad: 2 * Math.PI - zenithRad, slopeM}
    : {hzRad, zenithRad, slopeM};
};

/** How far the other face is from the first, once both are turned to face left. */
export const faceDifferences = (reading) => {
  const first = inFaceLeft(reading);
  const other = inFaceLeft(reading.otherFace);
  return {
    hzRad: wrapTurn(other.hzRad - first.hzRad),
    zenithRad: changeOrZero(first.zenithRad, other.zenithRad),
    slopeM: changeOrZero(first.slopeM, other.slopeM),
  };
};

/** A reading in face left, with its faces meaned and its prism constant counted exactly once. */
export const meanReading = (reading) => {
  const mean = inFaceLeft(reading);
  if (reading.otherFace) {
    const differences = faceDifferences(reading);
    mean.hzRad += differences.hzRad / 2;
    if (mean.zenithRad != null) mean.zenithRad += differences.zenithRad / 2;
    if (mean.slopeM != null) mean.slopeM += differences.slopeM / 2;
  }
  if (mean.slopeM != null) {
    mean.slopeM += changeOrZero(reading.appliedConstantM, reading.prismConstantM);
  }
  return mean;
};

/** The level distance and the rise from the instrument's axis to the prism, on a flat Earth. */
export const overFlatEarth = (zenithRad, slopeM) => ({
  levelM: slopeM * Math.sin(zenithRad),
  riseM: slopeM * Math.cos(zenithRad),
});

/**
 * The same on a sphere, with the line of sight bent by refraction. The level distance is the arc
 * at the instrument's own height, so one height factor serves every shot of a setup. Taking one
 * radius for the whole Earth costs under 0.5 mm of rise at 1 km.
 */
export const overCurvedEarth = (zenithRad, slopeM) => {
  const bendRad = (REFRACTION * slopeM * Math.sin(zenithRad)) / (2 * EARTH_RADIUS_M);
  const {levelM: out, riseM: up} = overFlatEarth(zenithRad + bendRad, slopeM);
  const centralRad = Math.atan2(out, EARTH_RADIUS_M + up);
  return {levelM: EARTH_RADIUS_M * centralRad, riseM: up + out * Math.tan(centralRad / 2)};
};
