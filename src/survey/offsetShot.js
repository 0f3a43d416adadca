import {storedDegrees} from './decimal.js';
import {azimuthBetween, deltas, toDegrees, toRadians, wrapAzimuth} from './plane.js';
import {Problem} from './problem.js';

/** Degrees clockwise from the direction of travel. */
export const SIDES = {left: -90, right: 90, ahead: 0, behind: 180};

// Over less than this, centimetres of noise swing the direction by degrees.
const SHORTEST_TRAVEL_M = 0.5;

const storedAngle = (radians) => storedDegrees(toDegrees(wrapAzimuth(radians)));

/** The same offset on the ground, for an observation whose reference direction differs. */
export const turnedShift = (shift, turnRad) => ({
  ...shift,
  angleDeg: storedAngle(toRadians(shift.angleDeg) + turnRad),
});

/**
 * The `shift` of an offset shot. `offset` is `{side, azimuthDeg, distanceM, dH}`: a side is taken
 * from the line from `previous` to `position`, and with none the grid azimuth is used.
 */
export const shiftFor = (offset, {position, previous, referenceAzimuthRad}) => {
  const {side, azimuthDeg, distanceM, dH} = offset;
  let azimuthRad = toRadians(azimuthDeg);
  if (side in SIDES) {
    if (previous?.n == null || deltas(previous, position).distance.lt(SHORTEST_TRAVEL_M)) {
      throw new Problem('offsetShot.noDirection', {least: SHORTEST_TRAVEL_M});
    }
    azimuthRad = azimuthBetween(previous, position) + toRadians(SIDES[side]);
  }
  return {angleDeg: storedAngle(azimuthRad - referenceAzimuthRad), distanceM, dH: dH ?? '0'};
};
