import {stepsFor} from '../../survey/drawing/arcs.js';
import {PART, TYPE, VERTEX_SIZE} from '../../survey/drawing/model.js';
import {entryOf} from '../../survey/lists.js';
import {totalOf} from '../../survey/numbers.js';
import {Problem} from '../../survey/problem.js';
import {added, lengthOf, scaled} from '../../survey/vectors.js';
import {countSkipped} from './builder.js';
import {BY_BLOCK, BY_LAYER} from './colours.js';
import {path} from './entities.js';
import {MAX_BLOCK_DEPTH, MAX_VERTICES, soundOrNaN} from './limits.js';
import {placePath, placeText, toleranceBefore} from './shapes.js';
import {traceSpline} from './splines.js';
import {compose, move} from './transform.js';

const LAYER_ZERO = 0;

/** The fewest vertices that each item will take. Refuses blocks that run away, before placing any. */
export const weighItems = (items) => {
  const blocks = new Map();

  const weighBlock = (block, depth) => {
    if (depth > MAX_BLOCK_DEPTH) throw new Problem('dxf.runawayBlocks');
    const byDepth = entryOf(blocks, block, () => []);
    byDepth[depth] ??= totalOf(block.items, ({entity}) => weigh(entity, depth));
    return byDepth[depth];
  };

  const weigh = (entity, depth) => {
    if (entity.form === 'path') return entity.vertices.length / VERTEX_SIZE || 1;
    if (entity.form === 'mesh') return entity.paths.length;
    if (entity.form === 'spline') return entity.spline.controls.length;
    if (entity.form !== 'insert') return 1;
    const each = Math.max(1, weighBlock(entity.block, depth + 1) + entity.attributes.length);
    return 1 + entity.rows * entity.columns * each;
  };

  const weights = items.map(({entity}) => weigh(entity, 0));
  const total = totalOf(weights);
  if (total > MAX_VERTICES) throw new Problem('dxf.runawayBlocks');
  return {weights, total};
};

const curveThrough = (type, points, closed) => {
  const values = points.flatMap((point) => [point[0], point[1], point[2], 0]).map(soundOrNaN);
  return {...path(type, values, closed, null), traced: true};
};

const traceEllipse = ({centre, major, minor, startRad, sweepRad, closed}, tolerance) => {
  const steps = stepsFor(Math.max(lengthOf(major), lengthOf(minor)), sweepRad, tolerance);
  return Array.from({length: closed ? steps : steps + 1}, (_, step) => {
    const angle = startRad + (sweepRad * step) / steps;
    return added(centre, added(scaled(major, Math.cos(angle)), scaled(minor, Math.sin(angle))));
  });
};

/** From a block's coordinates to one cell of its insert, and the bare step from the first cell. */
const cellTransforms = (insert, row, column) => {
  const {at, angleRad, scale, system, block} = insert;
  const across = [Math.cos(angleRad), Math.sin(angleRad), 0];
  const up = [-across[1], across[0], 0];
  const step = added(scaled(across, column * insert.columnStep), scaled(up, row * insert.rowStep));
  const cell = {
    x: scaled(across, scale[0]),
    y: scaled(up, scale[1]),
    z: [0, 0, scale[2]],
    origin: added(at, step),
  };
  cell.origin = move(cell, scaled(block.base, -1));
  return {
    contents: compose(system, cell),
    attributes: {x: [1, 0, 0], y: [0, 1, 0], z: [0, 0, 1], origin: move(system, step)},
  };
};

/** Inside a block, layer 0 and "by block" mean the insert's. A frozen or invisible one hides all. */
function* placeInside(placement, transform, items, parent) {
  const inner = {...placement, transform: compose(placement.transform, transform), flags: PART};
  const {frozen, concealed, colour: layerColour} = placement.layers[parent.layer];
  const blockColour = parent.colour === BY_LAYER ? layerColour : parent.colour;
  for (const {entity, layer, colour} of items) {
    yield* placeItem(inner, {
      entity,
      layer: layer === LAYER_ZERO || frozen || concealed ? parent.layer : layer,
      colour: colour === BY_BLOCK ? blockColour : colour,
    });
  }
}

function* placeInsert(placement, item) {
  const {entity: insert, layer, colour} = item;
  const anchor = path(TYPE.INSERT, [...insert.at, 0], false, insert.system);
  if (!placePath(placement, anchor, layer, colour)) return;
  if (insert.block.absent) countSkipped(placement.builder, insert.block.absent);
  for (let row = 0; row < insert.rows; row += 1) {
    for (let column = 0; column < insert.columns; column += 1) {
      const {contents, attributes} = cellTransforms(insert, row, column);
      yield* placeInside(placement, contents, insert.block.items, item);
      yield* placeInside(placement, attributes, insert.attributes, item);
      yield;
    }
  }
}

function* placeSpline(placement, {entity, layer, colour}) {
  const work = traceSpline(
    entity.spline,
    toleranceBefore(placement.transform, placement.tolerance),
  );
  let step = work.next();
  for (; !step.done; step = work.next()) {
    if (step.value > MAX_VERTICES) throw new Problem('dxf.tooDetailed');
    yield;
  }
  placePath(placement, curveThrough(TYPE.SPLINE, step.value, false), layer, colour);
}

const placeEllipse = (placement, ellipse, layer, colour) => {
  const points = traceEllipse(ellipse, toleranceBefore(placement.transform, placement.tolerance));
  placePath(placement, curveThrough(TYPE.ELLIPSE, points, ellipse.closed), layer, colour);
};

function* placeMesh(placement, {entity, layer, colour}) {
  const rest = {...placement, flags: PART};
  let current = placement;
  for (const edges of entity.paths) {
    if (placePath(current, edges, layer, colour)) current = rest;
    yield;
  }
}

const AT_ONCE = {
  path: placePath,
  text: placeText,
  ellipse: placeEllipse,
  skipped: ({builder}, {name}) => countSkipped(builder, name),
};
const IN_STEPS = {insert: placeInsert, spline: placeSpline, mesh: placeMesh};

/** Adds `{entity, layer, colour}` to the drawing, yielding after each small step. */
export function* placeItem(placement, item) {
  const {entity, layer, colour} = item;
  if (IN_STEPS[entity.form]) yield* IN_STEPS[entity.form](placement, item);
  else AT_ONCE[entity.form](placement, entity, layer, colour);
  yield;
}
