import {parseDxf} from '../../../src/formats/dxf/parse.js';
import {completeDxf} from '../../../src/formats/dxf/reader.js';
import {SHAPE_SIZE} from '../../../src/survey/drawing/model.js';
import {stage} from '../../../src/survey/slices.js';

/** Reads a text or binary DXF, R12 to R2018, in its own units, as sliceable work. */
export function* readDxf(bytes, {tolerance = 0.001, encoding} = {}) {
  const parsed = yield* stage(parseDxf(bytes), 0, 0.8);
  return yield* stage(completeDxf(parsed, {tolerance, encoding}), 0.8, 1);
}

export const shapeCount = (drawing) => drawing.shapes.length / SHAPE_SIZE;
