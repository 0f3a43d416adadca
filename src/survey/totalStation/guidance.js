import {difference} from '../decimal.js';
import {toDegrees, wrapAzimuth, wrapTurn} from '../plane.js';
import {isFaceRight, meanReading} from './reduction.js';
import {aimAt} from './station.js';

export const inOtherFace = ({hzDeg, zenithDeg}) => ({
  hzDeg: (Number(hzDeg) + 180) % 360,
  zenithDeg: 360 - zenithDeg,
});

/**
 * The circle readings that point at a prism over `target`, in the face of the telescope's present
 * `angles`, and `turnDeg` to get there (clockwise positive; null while the angles are unknown).
 */
export const pointingTo = (station, target, {angles, targetHeightM = 0}) => {
  const {hzRad, levelM} = aimAt(station, target);
  const aboveMarkM = difference(target.elev, station.elev)?.toNumber();
  const riseM =
    aboveMarkM == null ? 0 : aboveMarkM + Number(targetHeightM) - station.instrumentHeightM;
  const faceLeft = {hzDeg: toDegrees(hzRad), zenithDeg: toDegrees(Math.atan2(levelM, riseM))};
  return {
    ...(angles && isFaceRight(angles) ? inOtherFace(faceLeft) : faceLeft),
    levelM,
    turnDeg: angles ? toDegrees(wrapTurn(hzRad - meanReading(angles).hzRad)) : null,
  };
};

/** How far the pole must go on the ground: away from the instrument, and to its right. */
export const poleMove = (station, target, reading) => {
  const aim = aimAt(station, target);
  const {hzRad, zenithRad, slopeM} = meanReading(reading);
  const turnRad = wrapAzimuth(aim.hzRad - hzRad);
  return {
    outM: aim.levelM * Math.cos(turnRad) - station.earth(zenithRad, slopeM).levelM,
    rightM: aim.levelM * Math.sin(turnRad),
  };
};
