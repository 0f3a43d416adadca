import {dec, difference, storedMetres} from '../decimal.js';
import {clamp} from '../numbers.js';
import {indexAtStation, ROUNDING_M} from './search.js';

// A profile is a list of vertical intersection points in station order. One with a null `elev`
// leaves the grades on both sides of it unknown.

/** The curve of a vertical intersection point: a parabola of `length` or else a circle of `radius`. */
export const vipCurve = ({length, radius}) => {
  if (!(length > 0)) return Number(radius) ? {radius: storedMetres(dec(radius).abs())} : {};
  const half = storedMetres(dec(length).div(2));
  return {lengthIn: half, lengthOut: half};
};

const gradeBetween = (from, to) => {
  const run = difference(to.station, from.station);
  const rise = difference(to.elev, from.elev);
  return run.isZero() ? null : (rise?.div(run) ?? null);
};

/** Two parabolas that meet under the intersection point; with equal lengths they are one. */
const parabola = (vip, gradeIn, gradeOut) => {
  const [lengthIn, lengthOut] = [dec(vip.lengthIn), dec(vip.lengthOut)];
  const change = gradeOut.minus(gradeIn);
  const middle = change.times(lengthIn).times(lengthOut).div(lengthIn.plus(lengthOut).times(2));
  const riseAt = (run) => {
    const [grade, length] = run.isNeg() ? [gradeIn, lengthIn] : [gradeOut, lengthOut];
    const share = length.minus(run.abs()).div(length);
    return grade.times(run).plus(middle.times(share).times(share));
  };
  return {beforeM: lengthIn.toNumber(), afterM: lengthOut.toNumber(), riseAt};
};

/** A true circle that touches both grades. They decide between crest and sag. */
const circle = (vip, gradeIn, gradeOut) => {
  const [slopeIn, slopeOut] = [Math.atan(gradeIn.toNumber()), Math.atan(gradeOut.toNumber())];
  const tangentM = vip.radius * Math.tan(Math.abs(slopeOut - slopeIn) / 2);
  const radius = dec(vip.radius).times(slopeOut > slopeIn ? 1 : -1);
  const beforeM = tangentM * Math.cos(slopeIn);
  const riseAt = (run) => {
    const fromStart = run.plus(beforeM);
    const slope = Math.asin(fromStart.div(radius).toNumber() + Math.sin(slopeIn));
    return fromStart.times(Math.tan((slopeIn + slope) / 2)).minus(gradeIn.times(beforeM));
  };
  return {beforeM, afterM: tangentM * Math.cos(slopeOut), riseAt};
};

const NO_CURVE = {beforeM: 0, afterM: 0};

const curveOf = (vip, gradeIn, gradeOut) => {
  if (!gradeIn || !gradeOut) return NO_CURVE;
  if (vip.radius > 0) return circle(vip, gradeIn, gradeOut);
  return vip.lengthIn > 0 && vip.lengthOut > 0 ? parabola(vip, gradeIn, gradeOut) : NO_CURVE;
};

export const createProfile = (vips) => {
  const bends = [];

  /** The grade that leaves point `i`, and how far its curve reaches `beforeM` and `afterM` it. */
  const bendAt = (i) => {
    if (!bends[i]) {
      const gradeIn = i > 0 ? gradeBetween(vips[i - 1], vips[i]) : null;
      const gradeOut = i + 1 < vips.length ? gradeBetween(vips[i], vips[i + 1]) : null;
      bends[i] = {...curveOf(vips[i], gradeIn, gradeOut), gradeOut};
    }
    return bends[i];
  };

  const covers = (stationM) =>
    vips.length > 1 &&
    vips[0].station - stationM <= ROUNDING_M &&
    stationM - vips.at(-1).station <= ROUNDING_M;

  /** The centreline's elevation, or null where the profile does not reach. */
  const elevationAt = (station) => {
    const stationM = Number(station);
    if (!covers(stationM)) return null;
    const i = clamp(indexAtStation(vips, stationM), 0, vips.length - 2);
    const [behind, ahead] = [bendAt(i), bendAt(i + 1)];
    if (ahead.riseAt && vips[i + 1].station - stationM < ahead.beforeM) {
      return ahead.riseAt(difference(station, vips[i + 1].station)).plus(vips[i + 1].elev);
    }
    const run = difference(station, vips[i].station);
    if (behind.riseAt && run.lt(behind.afterM)) return behind.riseAt(run).plus(vips[i].elev);
    return behind.gradeOut?.times(run).plus(vips[i].elev) ?? null;
  };

  return {elevationAt, bendAt, covers};
};
