import {SHAPE} from '../drawing/model.js';
import {createBoxIndex} from './boxIndex.js';
import {createCells} from './pen.js';

const CELLS = 16_000;
/** A run that is longer than this many cells is always kept. */
const LONG_RUN_CELLS = 4;

/**
 * A second, smaller index of a large drawing, for views too wide to show more: of the short runs
 * on the layers that start on, it keeps one in each cell of `cellM`. Null where that saves little.
 */
export function* buildOverview({shapes, layers}, {rows, lengths, boxes}, bounds) {
  const extent = {width: bounds.maxE - bounds.minE, height: bounds.maxN - bounds.minN};
  const cellM = Math.sqrt(((extent.width + 1) * (extent.height + 1)) / CELLS);
  if (rows.length < 2 * CELLS || !(Math.min(extent.width, extent.height) > cellM)) return null;

  const claims = {line: createCells(extent, cellM), spot: createCells(extent, cellM)};
  const index = createBoxIndex();
  const kept = [];
  for (let run = 0; run < rows.length; run += 1) {
    if (run % 256 === 0) yield run / rows.length;
    if (!layers[shapes[rows[run] + SHAPE.layer]].visible) continue;
    const [minE, minN, maxE, maxN] = boxes.slice(run * 4, run * 4 + 4);
    const x = (minE + maxE) / 2 - bounds.minE;
    const y = (minN + maxN) / 2 - bounds.minN;
    const isInside = x >= 0 && y >= 0 && x <= extent.width && y <= extent.height;
    const isShort = Math.max(maxE - minE, maxN - minN) < LONG_RUN_CELLS * cellM;
    if (isInside && isShort && !claims[lengths[run] > 0 ? 'line' : 'spot'](x, y)) continue;
    index.add(minE, minN, maxE, maxN);
    kept.push(run);
  }
  return {cellM, search: (area) => index.search(area).map((i) => kept[i])};
}
