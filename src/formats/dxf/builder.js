import {SHAPE, SHAPE_SIZE, TYPE_NAMES, VERTEX_SIZE} from '../../survey/drawing/model.js';
import {Problem} from '../../survey/problem.js';
import {MAX_VERTICES} from './limits.js';

const grown = (array, needed) => {
  const larger = new array.constructor(needed * 2);
  larger.set(array);
  return larger;
};

/** The arrays of a drawing while they fill. They start with what most files of that size need. */
export const createBuilder = (fileBytes) => ({
  shapes: new Int32Array(fileBytes >> 5),
  shapesEnd: 0,
  vertices: new Float64Array(fileBytes >> 4),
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

/** Adds a shape and returns true, or counts it as skipped where its numbers are not sound. */
export const addShape = (builder, type, values, flags, layer, colour, text = -1) => {
  if (values.length === 0 || values.includes(NaN)) {
    countSkipped(builder, TYPE_NAMES[type]);
    return false;
  }
  const {shapesEnd: row, verticesEnd: start} = builder;
  const end = start + values.length;
  if (end > MAX_VERTICES * VERTEX_SIZE) throw new Problem('dxf.tooDetailed');
  if (end > builder.vertices.length) builder.vertices = grown(builder.vertices, end);
  builder.vertices.set(values, start);
  builder.verticesEnd = end;

  builder.shapesEnd += SHAPE_SIZE;
  if (builder.shapesEnd > builder.shapes.length) {
    builder.shapes = grown(builder.shapes, builder.shapesEnd);
  }
  const {shapes} = builder;
  shapes[row + SHAPE.first] = start / VERTEX_SIZE;
  shapes[row + SHAPE.count] = values.length / VERTEX_SIZE;
  shapes[row + SHAPE.type] = type;
  shapes[row + SHAPE.flags] = flags;
  shapes[row + SHAPE.layer] = layer;
  shapes[row + SHAPE.colour] = colour;
  shapes[row + SHAPE.text] = text;
  return true;
};
