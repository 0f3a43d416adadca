import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {traceSegment} from '../../../../src/survey/drawing/arcs.js';
import {shapeAt} from '../../../../src/survey/drawing/model.js';
import {segmentsOf} from '../../../../src/survey/lists.js';
import {runToEnd} from '../../../../src/survey/slices.js';
import {inScratchFolder, runWithEzdxf} from '../../support/cadTools.js';
import {readDxf, shapeCount} from '../../support/readDxf.js';

const ROUNDS = 2;
const PROBES = 12;
const {abs, hypot, max, min, sqrt} = Math;

const gapToSegment = (p, a, b) => {
  const [dx, dy, dz] = [b[0] - a[0], b[1] - a[1], b[2] - a[2]];
  const [px, py, pz] = [p[0] - a[0], p[1] - a[1], p[2] - a[2]];
  const t = min(1, max(0, (px * dx + py * dy + pz * dz) / (dx * dx + dy * dy + dz * dz) || 0));
  return sqrt((px - t * dx) ** 2 + (py - t * dy) ** 2 + (pz - t * dz) ** 2);
};

const gapToPath = (point, path) =>
  path.reduce((least, a, i) => min(least, gapToSegment(point, a, path[i + 1] ?? a)), Infinity);

const lengthOf = (path) =>
  path.slice(1).reduce((sum, b, i) => sum + hypot(...b.map((value, k) => value - path[i][k])), 0);

const traced = (shape) =>
  [shape.vertices[0]]
    .concat(segmentsOf(shape).flatMap(([from, to]) => traceSegment(from, to, 2e-4)))
    .map(({x, y, z}) => [x, y, z]);

/** Each shape's path, under the type of the model-space entity that it comes from. */
const pathsOf = (drawing) => {
  let within;
  return Array.from({length: shapeCount(drawing)}, (_, i) => shapeAt(drawing, i)).flatMap(
    (shape) => {
      if (!shape.part) within = shape.type;
      const path = traced(shape);
      return shape.type === 'INSERT'
        ? []
        : {within, type: shape.type, path, length: lengthOf(path)};
    },
  );
};

/** What is left over when each of ezdxf's paths is paired with one of ours within 0.002. */
const differences = (bytes, answers) => {
  const {drawing, skipped} = runToEnd(readDxf(bytes));
  expect([...skipped]).toEqual([]);
  expect(drawing.texts.filter((text) => text !== '맨홀' && text !== '도로')).toEqual([]);
  const ours = new Set(pathsOf(drawing));
  const isPaired = (within, pieces) => {
    const theirs = pieces.flat();
    const probes = theirs.filter((_, i) => i % Math.ceil(theirs.length / PROBES) === 0);
    const length = pieces.reduce((sum, piece) => sum + lengthOf(piece), 0);
    const isSame = (our) =>
      our.within === within &&
      abs(our.length - length) <= length / 1000 &&
      max(...probes.map((point) => gapToPath(point, our.path))) < 0.002;
    return ours.delete([...ours].find(isSame));
  };
  const missing = answers.flatMap(([within, shapes]) =>
    shapes.flatMap((pieces, i) => (isPaired(within, pieces) ? [] : `their ${within} ${i}`)),
  );
  return missing.concat([...ours].map(({within, type}) => `our ${within} ${type}`));
};

test('random drawings from R12 to R2018, text and binary, lie in 3D where ezdxf puts them @readback', () => {
  inScratchFolder((folder) => {
    const script = 'test/unit/formats/dxf/varied.py';
    const drawings = Object.entries(JSON.parse(runWithEzdxf(script, folder, ROUNDS)));
    expect(drawings).toHaveLength(7 * ROUNDS);
    for (const [name, answers] of drawings) {
      for (const file of [`${name}.asc`, `${name}.bin`]) {
        const faults = differences(readFileSync(join(folder, file)), answers);
        expect({file, faults}).toEqual({file, faults: []});
      }
    }
  });
});
