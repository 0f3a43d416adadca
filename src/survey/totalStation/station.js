import {dec, difference, raised} from '../decimal.js';
import {toDegrees, wrapAzimuth, wrapTurn} from '../plane.js';
import {chordOf} from './localGrid.js';
import {meanReading} from './reduction.js';

// A station is a solved setup: its mark `{n, e, elev, h}` as decimals, `instrumentHeightM`,
// `orientationRad` (the azimuth of the circle's zero), its local `grid` and its `earth`.

/** From the station's mark up to the foot of the pole. */
const markRise = (station, reading, riseM) =>
  station.instrumentHeightM + riseM - Number(reading.targetHeightM ?? 0);

export const sightAzimuth = (station, reading) =>
  wrapAzimuth(meanReading(reading).hzRad + station.orientationRad);

/**
 * The foot of the pole as `{n, e, elev, h}`, or null for a reading with no distance. A resected
 * station is stored as a point with the reading `{atStation: true}`.
 */
export const shotPosition = (station, reading) => {
  if (reading.atStation) return asMark(station);
  const {hzRad, zenithRad, slopeM} = meanReading(reading);
  if (slopeM == null || zenithRad == null) return null;
  const {levelM, riseM} = station.earth(zenithRad, slopeM);
  const azimuthRad = hzRad + station.orientationRad;
  const {lengthM, bendRad} = chordOf(station.grid, azimuthRad, levelM);
  const dH = markRise(station, reading, riseM).toFixed(7);
  return {
    n: station.n.plus((lengthM * Math.cos(azimuthRad + bendRad)).toFixed(7)),
    e: station.e.plus((lengthM * Math.sin(azimuthRad + bendRad)).toFixed(7)),
    elev: raised(station.elev, dH),
    h: raised(station.h, dH),
  };
};

/** The face-left circle reading and the level ground distance that reach a grid position. */
export const aimAt = (station, target) => {
  const [dN, dE] = ['n', 'e'].map((axis) => difference(target[axis], station[axis]).toNumber());
  const [azimuthRad, gridM] = [Math.atan2(dE, dN), Math.hypot(dN, dE)];
  const {lengthM, bendRad} = chordOf(station.grid, azimuthRad, gridM);
  return {
    hzRad: wrapAzimuth(azimuthRad - bendRad - station.orientationRad),
    levelM: gridM === 0 ? 0 : gridM ** 2 / lengthM,
  };
};

/** How far a known point is above the station's mark. Angles alone borrow the known distance. */
export const riseTo = (station, reading, known) => {
  const {zenithRad, slopeM} = meanReading(reading);
  if (zenithRad == null || (slopeM == null && Math.sin(zenithRad) < 0.01)) return null;
  const lengthM = slopeM ?? aimAt(station, known).levelM / Math.sin(zenithRad);
  return markRise(station, reading, station.earth(zenithRad, lengthM).riseM);
};

const heightMiss = (station, reading, known) => {
  const kind = ['elev', 'h'].find((key) => station[key] != null && known[key] != null);
  const riseM = riseTo(station, reading, known);
  return kind && riseM != null ? station[kind].plus(riseM).minus(known[kind]).toNumber() : null;
};

/** Measured minus known, for a reading to a known point. What was not measured is null. */
export const sightDifferences = (station, reading, known) => {
  const {hzRad, zenithRad, slopeM} = meanReading(reading);
  const aim = aimAt(station, known);
  const turnRad = wrapTurn(hzRad - aim.hzRad);
  const hasDistance = slopeM != null && zenithRad != null;
  return {
    dAngleDeg: toDegrees(turnRad),
    dAcrossM: turnRad * aim.levelM,
    dDistanceM: hasDistance ? station.earth(zenithRad, slopeM).levelM - aim.levelM : null,
    dHeightM: heightMiss(station, reading, known),
  };
};

export const asMark = ({n, e, elev, h}) => ({
  n: dec(n),
  e: dec(e),
  elev: elev == null ? null : dec(elev),
  h: h == null ? null : dec(h),
});
