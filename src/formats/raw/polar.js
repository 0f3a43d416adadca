import {toDegrees, toRadians} from '../../survey/plane.js';

/** `{zenithDeg, slopeM}` from whichever of these a record holds. `slopeM` is null for angles alone. */
export const asSlope = ({zenithDeg = null, slopeM, levelM, riseM}) => {
  if (slopeM > 0 && zenithDeg != null) return {zenithDeg, slopeM};
  if (slopeM > Math.abs(riseM ?? Infinity)) {
    return {zenithDeg: toDegrees(Math.acos(riseM / slopeM)), slopeM};
  }
  const sine = Math.abs(Math.sin(toRadians(zenithDeg)));
  if (levelM > 0 && sine > 0.01) return {zenithDeg, slopeM: (levelM / sine).toFixed(6)};
  if (levelM > 0 && riseM != null) {
    return {
      zenithDeg: toDegrees(Math.atan2(levelM, riseM)),
      slopeM: Math.hypot(levelM, riseM).toFixed(6),
    };
  }
  return {zenithDeg, slopeM: null};
};
