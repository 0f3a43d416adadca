import {clamp} from '../survey/numbers.js';
import {roundLength} from '../survey/plan/camera.js';

const PADDING_SHARE = 0.08;

const axis = (values, {from, to, leastSpan, widestTick}) => {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  const span = Math.max(most - least, leastSpan) * (1 + 2 * PADDING_SHARE);
  const low = (least + most - span) / 2;
  const step = roundLength(span / Math.max(2, Math.abs(to - from) / widestTick));
  const first = Math.ceil(low / step);
  const length = Math.floor((low + span) / step) - first + 1;
  return {
    from,
    to,
    places: Math.max(0, -Math.floor(Math.log10(step))),
    ticks: Array.from({length}, (_, i) => (first + i) * step),
    place: (value) => from + (to - from) * clamp((value - low) / span, 0, 1),
  };
};

/** Axes that fit `points` into a view. `place(value)` gives pixels, and stops at the edges. */
export const chartScale = (points, {width, height}, margin) => ({
  x: axis(
    points.map(({x}) => x),
    {from: margin.left, to: width - margin.right, leastSpan: 10, widestTick: 130},
  ),
  y: axis(
    points.map(({y}) => y),
    {from: height - margin.bottom, to: margin.top, leastSpan: 1, widestTick: 60},
  ),
});
