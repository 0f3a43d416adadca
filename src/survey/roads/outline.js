import {clamp, evenly} from '../numbers.js';
import {roughPlace} from '../plane.js';
import {roadOf} from './road.js';
import {roughPoint, shapeOf, turnBound} from './shape.js';

// Plain numbers, for drawing.

const FINE_WITHIN_M = 300;
const FINE_SAG_M = 0.005;
const COARSE_STEP_RAD = 0.1;
const MOST_STEPS = 400;
const PROFILE_SAMPLES = 100;

const stepsFor = (element, shape, nearStation) => {
  const distanceM =
    Math.abs(nearStation - element.startStation - shape.lengthM / 2) - shape.lengthM / 2;
  const steps =
    distanceM < FINE_WITHIN_M
      ? Math.sqrt((shape.lengthM * turnBound(shape)) / (8 * FINE_SAG_M))
      : turnBound(shape) / COARSE_STEP_RAD;
  return clamp(Math.ceil(steps), 1, MOST_STEPS);
};

/** The centreline as points; round `nearStation`, if given, within 5 mm of its curves. */
export const outlineOf = ({elements}, nearStation) =>
  elements.flatMap((element, index) => {
    const shape = shapeOf(element);
    const start = roughPlace(element.start);
    const steps = stepsFor(element, shape, nearStation);
    const length = index === elements.length - 1 ? steps + 1 : steps;
    return Array.from({length}, (_, i) => roughPoint(shape, start, (shape.lengthM * i) / steps));
  });

/** The profile as `{x: station, y: elevation}`, where the road has one. */
export const profileOutline = (alignment) => {
  const road = roadOf(alignment);
  const [startM, endM] = [Number(road.start), Number(road.end)];
  const bends = alignment.profile.length > PROFILE_SAMPLES ? [] : alignment.profile;
  const samples = evenly(startM, endM, PROFILE_SAMPLES).slice(0, -1);
  return [...samples, endM, ...bends.map(({station}) => Number(station))]
    .filter((x) => x >= startM && x <= endM)
    .sort((a, b) => a - b)
    .map((x) => ({x, y: road.elevationAt(x)?.toNumber()}))
    .filter(({y}) => y != null);
};
