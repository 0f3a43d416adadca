import {arcBetween, arcExtremes} from '../drawing/arcs.js';
import {mainBounds} from '../drawing/extent.js';
import {CLOSED, SHAPE, SHAPE_SIZE, VERTEX_SIZE, vertexAt} from '../drawing/model.js';
import {designConverter} from '../frame/index.js';
import {emptyBounds, extend, isEmpty} from './bounds.js';
import {createBoxIndex} from './boxIndex.js';
import {drawDrawing} from './drawDrawing.js';
import {buildOverview} from './overview.js';
import {pickDrawing} from './pickDrawing.js';

/** A long line is indexed in runs of this many segments, so that only what shows is walked. */
const RUN_SEGMENTS = 16;
const SLICE = 128;

function* converted(vertices, convert) {
  const result = vertices.slice();
  for (let i = 0; i < result.length; i += VERTEX_SIZE) {
    const {n, e} = convert({e: result[i], n: result[i + 1]});
    result[i] = e;
    result[i + 1] = n;
    if (i % (SLICE * VERTEX_SIZE) === 0) yield i / result.length;
  }
  return result;
}

const runBounds = (vertices, start, length, end) => {
  const bounds = extend(
    emptyBounds(),
    vertices[end * VERTEX_SIZE],
    vertices[end * VERTEX_SIZE + 1],
  );
  for (let i = start; i < start + length; i += 1) {
    extend(bounds, vertices[i * VERTEX_SIZE], vertices[i * VERTEX_SIZE + 1]);
    if (vertices[i * VERTEX_SIZE + 3] !== 0) {
      const to = vertexAt(vertices, i + 1 < start + length ? i + 1 : end);
      arcExtremes(arcBetween(vertexAt(vertices, i), to)).forEach(({x, y}) => extend(bounds, x, y));
    }
  }
  return bounds;
};

/**
 * Run i belongs to the shape at `rows[i]`. It has `lengths[i]` segments, none for a point or text,
 * from vertex `starts[i]`; its last segment goes to `ends[i]`, which closes the shape if need be.
 */
function* indexRuns(shapes, vertices) {
  const runs = {index: createBoxIndex(), rows: [], starts: [], lengths: [], ends: [], boxes: []};
  const usedLayers = new Set();
  for (let row = 0; row < shapes.length; row += SHAPE_SIZE) {
    const first = shapes[row + SHAPE.first];
    const count = shapes[row + SHAPE.count];
    const segments = count > 1 && shapes[row + SHAPE.flags] & CLOSED ? count : count - 1;
    usedLayers.add(shapes[row + SHAPE.layer]);
    for (let done = 0; done === 0 || done < segments; done += RUN_SEGMENTS) {
      const length = Math.min(RUN_SEGMENTS, segments - done);
      const end = first + ((done + length) % count);
      const bounds = runBounds(vertices, first + done, length, end);
      if (isEmpty(bounds)) continue;
      runs.index.add(bounds.minE, bounds.minN, bounds.maxE, bounds.maxN);
      runs.boxes.push(bounds.minE, bounds.minN, bounds.maxE, bounds.maxN);
      runs.starts.push(first + done);
      runs.lengths.push(length);
      runs.ends.push(end);
      if (runs.rows.push(row) % SLICE === 0) yield row / shapes.length;
    }
  }
  return {runs, usedLayers};
}

/** In CAD's order, where L2 comes before L10. */
const byName = (layers) =>
  layers
    .map((layer) => [layer.name.toUpperCase().replace(/\d+/g, (n) => n.padStart(12, '0')), layer])
    .sort(([a], [b]) => (a > b) - (a < b))
    .map(([, layer]) => layer);

/** Makes a source of a drawing in metres and in `crsId`, as `frame` places it. Sliceable work. */
export function* buildDrawingSource({key, name, drawing, frame, crsId}) {
  const convert = designConverter(frame, crsId);
  const vertices = convert ? yield* converted(drawing.vertices, convert) : drawing.vertices;
  const {runs, usedLayers} = yield* indexRuns(drawing.shapes, vertices);
  const bounds = yield* mainBounds({...drawing, vertices});
  const overview = yield* buildOverview(drawing, runs, bounds);
  const layers = drawing.layers.map((layer, i) => ({
    ...layer,
    key: `${key}/${i}`,
    ink: layer.colour,
  }));
  const placed = {drawing, vertices, runs, overview, layers, bounds, frame, crsId, name};
  return {
    key,
    name,
    layers: byName(layers.filter((_, i) => usedLayers.has(i))),
    bounds: () => bounds,
    draw: (sketch, isOn) => drawDrawing(placed, sketch, isOn),
    pick: (probe, isOn) => pickDrawing(placed, probe, isOn),
  };
}
