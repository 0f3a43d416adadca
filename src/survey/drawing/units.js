import {METRES_IN} from '../units.js';
import {bulkOf} from './extent.js';
import {TEXT_LAYOUT_SIZE, VERTEX_SIZE} from './model.js';

/** Metres in each unit, as plain numbers. */
export const DRAWING_UNITS = Object.fromEntries(
  Object.entries(METRES_IN).map(([unit, metres]) => [unit, metres.toNumber()]),
);

/**
 * A copy of a drawing in metres, as sliceable work. `swapped` is for one drawn with its northings
 * along x: exchanging the axes mirrors it, so its arcs turn the other way.
 */
export function* inMetres(drawing, {units, swapped}) {
  const factor = DRAWING_UNITS[units];
  if (factor === 1 && !swapped) return drawing;
  const from = drawing.vertices;
  const vertices = new Float64Array(from.length);
  for (let i = 0; i < from.length; i += VERTEX_SIZE) {
    vertices[i] = from[swapped ? i + 1 : i] * factor;
    vertices[i + 1] = from[swapped ? i : i + 1] * factor;
    vertices[i + 2] = from[i + 2] * factor;
    vertices[i + 3] = swapped ? 0 - from[i + 3] : from[i + 3];
    if (i % 8192 === 0) yield i / from.length;
  }
  const textLayouts = drawing.textLayouts.slice();
  for (let i = 0; i < textLayouts.length; i += TEXT_LAYOUT_SIZE) {
    textLayouts[i] *= factor;
    if (swapped && textLayouts[i + 1] !== 0) textLayouts[i + 1] = Math.PI / 2 - textLayouts[i + 1];
  }
  return {...drawing, vertices, textLayouts};
}

const GRID_EASTINGS_M = {least: 50_000, most: 2_000_000};
const LARGEST_SITE_M = 20_000;

/**
 * The units to offer first. CAD templates say inches or millimetres whatever is drawn in them, so
 * in a job `onGrid` the file is overruled where only another unit gives it a grid's eastings.
 */
export const likelyUnits = (declared, positions, onGrid) => {
  const {middle, size} = bulkOf(positions.map(({e}) => e));
  const fits = (units) =>
    middle * DRAWING_UNITS[units] >= GRID_EASTINGS_M.least &&
    middle * DRAWING_UNITS[units] <= GRID_EASTINGS_M.most &&
    size * DRAWING_UNITS[units] <= LARGEST_SITE_M;
  return (onGrid && [declared, 'm', 'mm'].find(fits)) || (declared ?? 'm');
};
