import {SHAPE} from '../drawing/model.js';
import {boundsOfView} from './camera.js';

/** A view with more segments than this loses detail until about this many are left. */
const SEGMENT_BUDGET = 8000;
const STEP = {finest: 0.75, coarsest: 6};
const FINEST_GRAIN = 1.5;

/** The runs in `bounds` whose layers are on. */
export const runsIn = ({drawing, runs, layers}, bounds, isOn) => {
  const found = runs.index.search(bounds);
  const shown = layers.map(isOn);
  if (shown.every(Boolean)) return found;
  return found.filter((run) => shown[drawing.shapes[runs.rows[run] + SHAPE.layer]]);
};

/** The size of square, in screen points, of which the budget covers what shows of the drawing. */
const grainFor = (bounds, {width, height, scale}) => {
  const across = Math.min(width, (bounds.maxE - bounds.minE) * scale);
  const down = Math.min(height, (bounds.maxN - bounds.minN) * scale);
  return Math.max(FINEST_GRAIN, Math.sqrt((across * down) / SEGMENT_BUDGET));
};

/** The overview's runs, if it is fine enough for this view and even they are too many to draw. */
const overviewRuns = ({overview, layers}, view, grain, isOn) => {
  const fits = overview?.cellM * view.scale <= grain && layers.every((l) => isOn(l) === l.visible);
  const found = fits ? overview.search(boundsOfView(view)) : [];
  return found.length > SEGMENT_BUDGET ? found : null;
};

/** How far apart a line's vertices must be, in screen points, for `found` to keep to the budget. */
const stepFor = ({lengths, boxes}, found, scale) => {
  if (found.length >= SEGMENT_BUDGET) return Infinity;
  let segments = 0;
  let totalM = 0;
  for (const run of found) {
    segments += lengths[run];
    if (lengths[run] > 1) {
      totalM += Math.hypot(
        boxes[run * 4 + 2] - boxes[run * 4],
        boxes[run * 4 + 3] - boxes[run * 4 + 1],
      );
    }
  }
  if (segments <= SEGMENT_BUDGET) return STEP.finest;
  return Math.max(STEP.finest, (totalM * scale) / (SEGMENT_BUDGET - found.length));
};

/**
 * The runs to draw, and how finely. First lines lose vertices that are less than a `step` apart.
 * Only if that is not enough are segments dropped where squares of `grain` have ink already.
 */
export const chooseDetail = (placed, view, isOn) => {
  const grain = grainFor(placed.bounds, view);
  const found = overviewRuns(placed, view, grain, isOn) ?? runsIn(placed, boundsOfView(view), isOn);
  const step = stepFor(placed.runs, found, view.scale);
  return step <= 2 * STEP.coarsest
    ? {found, grain: 0, step: Math.min(step, STEP.coarsest)}
    : {found, grain, step: grain};
};
