import {SHAPE_SIZE, TYPE_NAMES, VERTEX_SIZE} from '../../survey/drawing/model.js';
import {Problem} from '../../survey/problem.js';
import {MAX_COORDINATE, MAX_VERTICES} from './limits.js';

/** Below this a bulge is rounding noise: it bends a kilometre by less than 0.05 mm. */
const LEAST_BULGE = 1e-7;

const grown = (array, needed) => {
  const larger = new array.constructor(Math.ceil(needed * 1.5));
  larger.set(array);
  return larger;
};

/** The arrays of a drawing while they fill. */
export const createBuilder = () => ({
  shapes: new Int32Array(0),
  shapesEnd: 0,
  vertices: new Float64Array(0),
  verticesEnd: 0,
  texts: [],
  textLayouts: [],
  skipped: new Map(),
});

export const copyBuilder = (builder) => ({
  ...builder,
  shapes: builder.shapes.slice(0, builder.shapesEnd),
  // This has no room to spare, so it is copied only when something is added.
  vertices: builder.vertices.subarray(0, builder.verticesEnd),
  texts: builder.texts.slice(),
  textLayouts: builder.textLayouts.slice(),
  skipped: new Map(builder.skipped),
});

export const countSkipped = ({skipped}, type) => skipped.set(type, (skipped.get(type) ?? 0) + 1);

const writeVertices = (builder, values) => {
  const end = builder.verticesEnd + values.length;
  if (end > MAX_VERTICES * VERTEX_SIZE) throw new Problem('dxf.tooDetailed');
  if (end > builder.vertices.length) builder.vertices = grown(builder.vertices, end);
  const {vertices, verticesEnd} = builder;
  vertices.set(values, verticesEnd);
  for (let i = verticesEnd; i < end; i += VERTEX_SIZE) {
    const x = vertices[i];
    const y = vertices[i + 1];
    const z = vertices[i + 2];
    const bulge = vertices[i + 3];
    if (!(x * x + y * y + z * z + bulge * bulge < MAX_COORDINATE * MAX_COORDINATE)) return false;
    if (bulge !== 0 && Math.abs(bulge) < LEAST_BULGE) vertices[i + 3] = 0;
  }
  builder.verticesEnd = end;
  return end > verticesEnd;
};

/** Adds a shape and returns true, or counts it as skipped where its numbers are not sound. */
export const addShape = (builder, type, values, flags, layer, colour, text = -1) => {
  const first = builder.verticesEnd / VERTEX_SIZE;
  if (!writeVertices(builder, values)) {
    countSkipped(builder, TYPE_NAMES[type]);
    return false;
  }
  const at = builder.shapesEnd;
  builder.shapesEnd += SHAPE_SIZE;
  if (builder.shapesEnd > builder.shapes.length) {
    builder.shapes = grown(builder.shapes, builder.shapesEnd);
  }
  builder.shapes.set([first, values.length / VERTEX_SIZE, type, flags, layer, colour, text], at);
  return true;
};
