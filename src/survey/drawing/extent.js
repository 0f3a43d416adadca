import {emptyBounds, extend, isEmpty} from '../plan/bounds.js';
import {arcBetween, arcExtremes} from './arcs.js';
import {CLOSED, SHAPE, SHAPE_SIZE, VERTEX_SIZE, vertexAt} from './model.js';

const SAMPLES = 1000;
const STRAY_SHARE = 0.05;
/** Anything further from the bulk of a drawing than this many times its size is a stray. */
const STRAY_DISTANCE = 20;

/** Vertices from all through a drawing, as `{n, e}`. */
export const samplePositions = ({vertices}) => {
  const total = vertices.length / VERTEX_SIZE;
  const count = Math.min(total, SAMPLES);
  return Array.from({length: count}, (_, i) => vertexAt(vertices, Math.floor((i * total) / count)))
    .map(({x, y}) => ({n: y, e: x}))
    .filter(({n, e}) => Number.isFinite(n + e));
};

/** The `middle` and `size` of the range that holds all but the outermost values. */
export const bulkOf = (values) => {
  const sorted = Float64Array.from(values).sort();
  const strays = Math.floor(sorted.length * STRAY_SHARE);
  const [low, high] = [sorted[strays], sorted[sorted.length - 1 - strays]];
  return {middle: (low + high) / 2, size: high - low};
};

function* boundsOfLayers(drawing, counts) {
  const {shapes, vertices} = drawing;
  const sample = samplePositions(drawing);
  const [east, north] = [bulkOf(sample.map(({e}) => e)), bulkOf(sample.map(({n}) => n))];
  const reach = STRAY_DISTANCE * Math.max(east.size, north.size) || Infinity;
  const bounds = emptyBounds();
  const include = (x, y) => {
    if (Math.abs(x - east.middle) <= reach && Math.abs(y - north.middle) <= reach) {
      extend(bounds, x, y);
    }
  };
  for (let row = 0; row < shapes.length; row += SHAPE_SIZE) {
    if (!counts(drawing.layers[shapes[row + SHAPE.layer]])) continue;
    const first = shapes[row + SHAPE.first];
    const last = first + shapes[row + SHAPE.count] - 1;
    for (let i = first; i <= last; i += 1) {
      include(vertices[i * VERTEX_SIZE], vertices[i * VERTEX_SIZE + 1]);
      if (vertices[i * VERTEX_SIZE + 3] !== 0 && (i < last || shapes[row + SHAPE.flags] & CLOSED)) {
        const arc = arcBetween(vertexAt(vertices, i), vertexAt(vertices, i < last ? i + 1 : first));
        arcExtremes(arc).forEach(({x, y}) => include(x, y));
      }
      if (i % 512 === 0) yield row / shapes.length;
    }
  }
  return bounds;
}

/**
 * The bounds of what a drawing shows at first, without strays such as a block left at the origin,
 * half a country away from the site. Sliceable work.
 */
export function* mainBounds(drawing) {
  const shown = yield* boundsOfLayers(drawing, ({visible}) => visible);
  return isEmpty(shown) ? yield* boundsOfLayers(drawing, () => true) : shown;
}
