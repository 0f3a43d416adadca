import fc from 'fast-check';
import {packDrawing, unpackDrawing} from '../../../../src/formats/drawingFile.js';
import {fitted, HOME} from '../../../../src/survey/plan/camera.js';
import {buildDrawingSource} from '../../../../src/survey/plan/drawingSource.js';
import {placeLabels} from '../../../../src/survey/plan/labels.js';
import {createSketcher, pickAt} from '../../../../src/survey/plan/scene.js';
import {Problem} from '../../../../src/survey/problem.js';
import {runToEnd} from '../../../../src/survey/slices.js';
import {
  arc,
  block,
  circle,
  dxfText,
  entity,
  insert,
  layer,
  line,
  polyline,
  text,
  xyz,
} from '../../support/dxfText.js';
import {readDxf} from '../../support/readDxf.js';

const read = (source) => runToEnd(readDxf(Buffer.from(source)));

const corners = [
  [0, 0],
  [3, 4],
  [6, 0],
  [9, 5],
];
const everything = [
  line([1, 2], [3, 4], 8, 'A'),
  arc([1, 1], 2, 10, 350, xyz(210, [0.3, 0.1, 1])),
  circle([5, 5], 2),
  polyline(
    [
      [0, 0, 1],
      [5, 0],
      [5, 5],
    ],
    70,
    1,
  ),
  entity('POLYLINE', 70, 16, 71, 2, 72, 2),
  corners.map((at) => entity('VERTEX', xyz(10, at), 70, 64, 71, 1)),
  entity('ELLIPSE', xyz(10, [1, 1]), xyz(11, [4, 0]), 40, 0.5, 41, 0, 42, 3),
  entity(
    'SPLINE',
    71,
    3,
    [0, 0, 0, 0, 1, 1, 1, 1].map((knot) => [40, knot]),
    41,
    2,
    corners.map((at) => xyz(10, at)),
  ),
  entity(
    'SPLINE',
    70,
    1,
    corners.map((at) => xyz(11, at)),
  ),
  text([2, 2], 'BM %%c', 50, 30, 72, 1, 73, 2),
  entity('MTEXT', 40, 1, 71, 5, 1, '{\\C1;a\\Pb}'),
];
const whole = dxfText([everything, insert('B', [9, 9], 41, 2, 70, 2, 44, 3)], {
  header: [9, '$ACADVER', 1, 'AC1015', 9, '$DWGCODEPAGE', 3, 'ANSI_949'],
  layers: layer('A', 1),
  blocks: block('B', everything),
});

const binaryValue = (code, value) => {
  if (code < 10) return Buffer.from(`${value}\0`);
  return Buffer.from(
    (code >= 60 && code < 80 ? Int16Array : code === 90 ? Int32Array : Float64Array).of(
      Number(value),
    ).buffer,
  );
};

const binary = Buffer.concat([
  Buffer.from('AutoCAD Binary DXF\r\n\x1a\0'),
  ...whole
    .trim()
    .split('\n')
    .map((item, i, all) => (i % 2 ? binaryValue(Number(all[i - 1]), item) : binaryValue(70, item))),
]);

/** Damage may be refused with a message. Whatever is read must store, draw and answer a tap. */
const survives = (source) => {
  let drawing;
  try {
    drawing = unpackDrawing(packDrawing(read(source).drawing));
  } catch (error) {
    if (error instanceof Problem && error.key.startsWith('dxf.')) return;
    throw error;
  }
  expect(drawing.vertices.every(Number.isFinite)).toBe(true);
  const shown = runToEnd(buildDrawingSource({key: 'd', drawing, crsId: null}));
  const size = {width: 300, height: 300};
  const view = {...(fitted(shown.bounds(), size) ?? HOME), ...size};
  const sketches = createSketcher(view, () => true)([shown]);
  const drawn = [...sketches[0].strokes.values()].flatMap(({paths}) => paths.flat());
  expect(drawn.every(Number.isFinite)).toBe(true);
  placeLabels(sketches, view);
  pickAt([shown], view, {x: 150, y: 150}, () => true);
};

test('the text and binary samples hold the same drawing', () => {
  expect(read(binary)).toEqual(read(whole));
  expect(read(whole).skipped.size).toBe(0);
});

test.each([
  ['text', Buffer.from(whole)],
  ['binary', binary],
])('a %s file cut before its end is refused', (_, bytes) => {
  const lastSectionEnd = bytes.lastIndexOf('ENDSEC');
  fc.assert(
    fc.property(fc.nat(lastSectionEnd), (length) => {
      expect(() => read(bytes.subarray(0, length))).toThrow(/^dxf\.(cutShort|notDxf|damaged)$/);
    }),
  );
});

test.each([
  ['text', Buffer.from(whole)],
  ['binary', binary],
])('changed bytes never crash the %s reader', (_, bytes) => {
  const edits = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(edits, (changes) => {
      const damaged = Buffer.from(bytes);
      changes.forEach(([at, byte]) => damaged.writeUInt8(byte, at));
      survives(damaged);
    }),
    {numRuns: 300},
  );
});

test('wild values never crash or hang the reader or the plan', () => {
  const lines = whole.split('\n');
  const wild = fc.constantFrom(
    0,
    -1,
    0.5,
    64,
    128,
    1e9,
    -1e13,
    1e-300,
    1e308,
    'NaN',
    'Infinity',
    '',
    'B',
    'constructor',
    'ENDSEC',
    'SECTION',
    'INSERT',
    'VERTEX',
    'BLOCK',
    'ATTRIB',
  );
  const edits = fc.array(fc.tuple(fc.nat((lines.length >> 1) - 1), wild), {
    minLength: 1,
    maxLength: 12,
  });
  fc.assert(
    fc.property(edits, (changes) => {
      const values = new Map(changes.map(([pair, value]) => [pair * 2 + 1, value]));
      survives(lines.map((original, i) => values.get(i) ?? original).join('\n'));
    }),
    {numRuns: 300},
  );
});

describe('refusals', () => {
  const dot = circle([0, 0], 1);
  const chain = (length, copies) =>
    Array.from({length}, (_, i) =>
      block(`B${i}`, dot, Array(copies).fill(insert(`B${i + 1}`, [1, 1]))),
    );

  test.each([
    ['a block that holds itself', block('B0', insert('b0', [1, 1])), []],
    ['blocks that multiply', chain(12, 10), []],
    ['blocks nested too deep', chain(500, 1), []],
    ['a huge array', block('B0', dot), [70, 30000, 71, 30000, 44, 1, 45, 1]],
    ['a huge array of nothing', block('B0'), [70, 30000, 71, 30000, 44, 1, 45, 1]],
  ])('%s is refused before any of it is placed', (_, blocks, tags) => {
    const work = readDxf(Buffer.from(dxfText(insert('B0', [0, 0], tags), {blocks})));
    const someSteps = () => Array.from({length: 50}, () => work.next());
    expect(someSteps).toThrow('dxf.runawayBlocks');
  });

  test('a file over 20 MB is refused at once', () => {
    expect(() => readDxf(new Uint8Array(20 * 2 ** 20 + 1)).next()).toThrow('dxf.tooLarge');
  });

  test('a line out of step is named', () => {
    expect(() => read('0\nSECTION\n2\nENTITIES\n0\nLINE\nRoad\n10\n1\n')).toThrow(
      expect.objectContaining({key: 'dxf.damaged', params: {line: 7}}),
    );
  });

  test('a stored drawing that is cut short is refused', () => {
    const packed = packDrawing(read(whole).drawing);
    expect(unpackDrawing(Uint8Array.of(0, ...packed).subarray(1))).toEqual(read(whole).drawing);
    for (const length of [0, 10, packed.length - 1]) {
      expect(() => unpackDrawing(packed.subarray(0, length))).toThrow('drawings.unreadable');
    }
  });
});
