import {clamp} from '../numbers.js';
import {boundsAround, boundsOf, centreOf, isEmpty} from './bounds.js';

// A camera is `{n, e, scale}`: the centre of the plan, and screen points per metre. A view is a
// camera with a `width` and `height`. Grid north is always up.

const MIN_SCALE = 2e-5;
const MAX_SCALE = 20_000;
const WALKING_SCALE = 8;
const CLOSEST_FIT_SCALE = 80;
/** Keeps fitted content clear of the buttons and the scale bar. */
const FIT_PADDING = {x: 64, y: 44};

export const HOME = {n: 0, e: 0, scale: WALKING_SCALE};

export const toScreen = (view, {n, e}) => ({
  x: view.width / 2 + (Number(e) - view.e) * view.scale,
  y: view.height / 2 - (Number(n) - view.n) * view.scale,
});

export const toGround = (view, {x, y}) => ({
  n: view.n - (y - view.height / 2) / view.scale,
  e: view.e + (x - view.width / 2) / view.scale,
});

export const boundsOfView = (view) =>
  boundsAround(view, view.width / 2 / view.scale, view.height / 2 / view.scale);

export const panned = ({n, e, scale}, dx, dy) => {
  'worklet';
  return {n: n + dy / scale, e: e - dx / scale, scale};
};

/** Zooms about a spot `dx` and `dy` from the centre of the screen, which stays where it is. */
export const zoomed = (camera, factor, dx = 0, dy = 0) => {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, camera.scale * factor));
  const shift = 1 / camera.scale - 1 / scale;
  return {n: camera.n - dy * shift, e: camera.e + dx * shift, scale};
};

/** The camera that shows all of `bounds`, or null if they are empty. */
export const fitted = (bounds, {width, height}, padding = FIT_PADDING) => {
  if (isEmpty(bounds)) return null;
  const scale = Math.min(
    Math.max(width - 2 * padding.x, width / 2) / (bounds.maxE - bounds.minE),
    Math.max(height - 2 * padding.y, height / 2) / (bounds.maxN - bounds.minN),
  );
  const limited = clamp(scale, MIN_SCALE, CLOSEST_FIT_SCALE);
  return {...centreOf(bounds), scale: scale === Infinity ? WALKING_SCALE : limited};
};

const isWithin = (view, position, share) => {
  const {x, y} = toScreen(view, position);
  return (
    Math.abs(x / view.width - 0.5) <= share / 2 && Math.abs(y / view.height - 0.5) <= share / 2
  );
};

/**
 * Where the camera must go to keep `position` and any `targets` in sight, or null where it can
 * stay. It moves in steps, so that walking does not redraw the plan at every epoch.
 */
export const following = (view, position, targets, arriving = false) => {
  const all = [position].concat(targets);
  if (targets.length === 0) {
    const central = !arriving && isWithin(view, position, 0.5);
    return central ? null : {...centreOf(boundsOf(all)), scale: view.scale};
  }
  const ideal = fitted(boundsOf(all), view);
  const stillGood = all.every((spot) => isWithin(view, spot, 0.95)) && ideal.scale < view.scale * 2;
  return stillGood && !arriving ? null : {...ideal, scale: ideal.scale * 0.9};
};

/** The largest of 1, 2, 5, 10, 20… that is no more than `length`. */
export const roundLength = (length) => {
  const power = 10 ** Math.floor(Math.log10(length));
  const step = [5, 2].find((each) => each * power <= length) ?? 1;
  return Number((step * power).toPrecision(1));
};
