import {clamp} from '../numbers.js';
import {wrapAzimuth} from '../plane.js';

const MAX_STEPS = 20_000;
const MAX_STEP_RAD = Math.PI / 4;

/** The arc that leaves `from` with its `bulge` and ends at `to`. Angles run anticlockwise from x. */
export const arcBetween = (from, to) => {
  const lean = (1 / from.bulge - from.bulge) / 4;
  const x = (from.x + to.x) / 2 - (to.y - from.y) * lean;
  const y = (from.y + to.y) / 2 + (to.x - from.x) * lean;
  return {
    x,
    y,
    radius: Math.hypot(from.x - x, from.y - y),
    startRad: Math.atan2(from.y - y, from.x - x),
    sweepRad: 4 * Math.atan(from.bulge),
  };
};

export const pointOnArc = ({x, y, radius, startRad, sweepRad}, fraction) => ({
  x: x + radius * Math.cos(startRad + sweepRad * fraction),
  y: y + radius * Math.sin(startRad + sweepRad * fraction),
});

/** How far along the arc a direction from its centre lies. Over 1 is off the arc. */
const fractionAt = ({startRad, sweepRad}, angleRad) =>
  wrapAzimuth((angleRad - startRad) * Math.sign(sweepRad)) / Math.abs(sweepRad);

/** How many chords keep within `tolerance` of an arc. */
export const stepsFor = (radius, sweepRad, tolerance) => {
  const stepRad = Math.min(MAX_STEP_RAD, Math.sqrt((8 * tolerance) / radius));
  return Math.min(MAX_STEPS, Math.ceil(Math.abs(sweepRad) / stepRad)) || 1;
};

/** The points after `from` that trace a straight or curved segment. */
export const traceSegment = (from, to, tolerance) => {
  if (!from.bulge) return [to];
  const arc = arcBetween(from, to);
  const steps = stepsFor(arc.radius, arc.sweepRad, tolerance);
  const points = [];
  for (let step = 1; step < steps; step += 1) {
    const {x, y} = pointOnArc(arc, step / steps);
    points.push({x, y, z: from.z + ((to.z - from.z) * step) / steps});
  }
  points.push(to);
  return points;
};

/** The points where the arc reaches furthest east, north, west or south between its ends. */
export const arcExtremes = (arc) =>
  [0, 1, 2, 3]
    .map((quarter) => fractionAt(arc, (quarter * Math.PI) / 2))
    .filter((fraction) => fraction < 1)
    .map((fraction) => pointOnArc(arc, fraction));

export const gapBetween = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

const nearestOnChord = (from, to, probe) => {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along = ((probe.x - from.x) * dx + (probe.y - from.y) * dy) / (dx * dx + dy * dy);
  const fraction = clamp(along || 0, 0, 1);
  return {x: from.x + dx * fraction, y: from.y + dy * fraction, fraction};
};

const nearestOnArc = (from, to, probe) => {
  const arc = arcBetween(from, to);
  const facing = fractionAt(arc, Math.atan2(probe.y - arc.y, probe.x - arc.x));
  const nearerEnd = gapBetween(probe, from) < gapBetween(probe, to) ? 0 : 1;
  const fraction = facing <= 1 ? facing : nearerEnd;
  return {...pointOnArc(arc, fraction), fraction};
};

/** The `{x, y, z}` of a straight or curved segment that is nearest to `probe`. */
export const nearestOnSegment = (from, to, probe) => {
  const {x, y, fraction} = (from.bulge ? nearestOnArc : nearestOnChord)(from, to, probe);
  return {x, y, z: from.z + (to.z - from.z) * fraction};
};
