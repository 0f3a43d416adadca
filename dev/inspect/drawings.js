import {traceSegment} from '../../src/survey/drawing/arcs.js';
import {shapeAt} from '../../src/survey/drawing/model.js';
import {segmentsOf} from '../../src/survey/lists.js';
import {runToEnd} from '../../src/survey/slices.js';
import {readDxf, shapeCount} from '../../test/unit/support/readDxf.js';

const TOLERANCE = 0.002;

const pathOf = (shape) =>
  [shape.vertices[0]]
    .concat(segmentsOf(shape).flatMap(([from, to]) => traceSegment(from, to, TOLERANCE)))
    .map(({x, y}) => [x, y]);

/** One entry for each model-space entity. `texts` are those inside an insert. */
const entitiesOf = (drawing) => {
  const entities = [];
  for (let index = 0; index < shapeCount(drawing); index += 1) {
    const shape = shapeAt(drawing, index);
    const {type, layer, text, part} = shape;
    if (!part) entities.push({type, layer, text, paths: [], texts: []});
    if (text === null && type !== 'INSERT') entities.at(-1).paths.push(pathOf(shape));
    else if (text && part) entities.at(-1).texts.push(text);
  }
  return entities;
};

export const readers = {
  dxf: (bytes) => {
    const {drawing, skipped, units} = runToEnd(readDxf(bytes, {tolerance: TOLERANCE}));
    const {layers} = drawing;
    return {units, layers, entities: entitiesOf(drawing), skipped: Object.fromEntries(skipped)};
  },
};
