import {entryOf} from '../lists.js';
import {isPlaced} from './bounds.js';
import {toScreen} from './camera.js';
import {createPen} from './pen.js';

/**
 * What one source draws in one view, in screen points and for any renderer:
 *   strokes  `{ink, weight, dashed, paths: [[x, y, x, y…]…]}`
 *   marks    `{ink, symbol, spots: [x, y, x, y…]}`
 *   labels   wishes, of which labels.js grants those that fit
 * An ink is a tone of the theme, `#RRGGBB`, or a drawing's colour number.
 */
export const createSketch = (view) => {
  const strokes = new Map();
  const marks = new Map();
  const labels = [];
  const pen = createPen(view);

  const pathsFor = ({ink, weight = 1, dashed = false}) =>
    entryOf(strokes, `${ink} ${weight} ${dashed}`, () => ({ink, weight, dashed, paths: []})).paths;

  /** A line through `{n, e, bulge}` positions. */
  const line = (positions, {closed, ...style}) => {
    const corners = positions.filter(isPlaced);
    const spots = corners.map((corner) => toScreen(view, corner));
    const paths = pathsFor(style);
    spots.slice(0, closed ? undefined : -1).forEach((from, i) => {
      const to = spots[(i + 1) % spots.length];
      pen(paths, from.x, from.y, to.x, to.y, Number(corners[i].bulge ?? 0));
    });
  };

  const mark = (x, y, {ink, symbol}) =>
    entryOf(marks, `${ink} ${symbol}`, () => ({ink, symbol, spots: []})).spots.push(x, y);

  return {view, strokes, marks, labels, pathsFor, line, mark};
};
