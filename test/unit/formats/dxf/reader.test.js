import iconv from 'iconv-lite';
import {arcBetween, pointOnArc} from '../../../../src/survey/drawing/arcs.js';
import {
  entityCount,
  FOREGROUND,
  SHAPE,
  SHAPE_SIZE,
  shapeAt,
} from '../../../../src/survey/drawing/model.js';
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
  section,
  text,
  xyz,
} from '../../support/dxfText.js';
import {readDxf, shapeCount} from '../../support/readDxf.js';

const read = (source, {savedAs = 'utf8', ...options} = {}) => {
  const result = runToEnd(readDxf(iconv.encode(source, savedAs), options));
  const {drawing} = result;
  return {
    ...result,
    shapes: Array.from({length: shapeCount(drawing)}, (_, i) => shapeAt(drawing, i)),
  };
};

const near = (x, y) => ({x: expect.closeTo(x, 9), y: expect.closeTo(y, 9)});
const middleOf = ({vertices: [from, to]}) => pointOnArc(arcBetween(from, to), 0.5);
const version = (name, codePage) => [9, '$ACADVER', 1, name, 9, '$DWGCODEPAGE', 3, codePage];
const FROM_BELOW = xyz(210, [0, 0, -1]);

describe('geometry', () => {
  test('lines are kept, and a 3D solid is skipped and counted', () => {
    const {shapes, skipped} = read(
      dxfText([line([1, 2, 3], [4, 5, 6]), entity('3DSOLID', 1, 'x')]),
    );
    expect(shapes).toMatchObject([
      {
        type: 'LINE',
        vertices: [
          {x: 1, y: 2, z: 3},
          {x: 4, y: 5, z: 6},
        ],
      },
    ]);
    expect([...skipped]).toEqual([['3DSOLID', 1]]);
  });

  test('a polyline keeps its exact bulges and its height', () => {
    const corners = [
      [200000.123456789, 550000, 0.414213562373095],
      [200010, 550010],
    ];
    const [{vertices, closed}] = read(dxfText(polyline(corners, 38, 41.25, 70, 129))).shapes;
    expect(vertices[0]).toEqual({
      x: 200000.123456789,
      y: 550000,
      z: 41.25,
      bulge: 0.414213562373095,
    });
    expect(closed).toBe(true);
  });

  test('an arc with extrusion (0, 0, −1) lies on the mirrored side, in a block too', () => {
    const mirrored = arc([10, 0], 5, -45, 45, FROM_BELOW);
    const blocks = block('KERB', mirrored);
    const inserts = [insert('KERB', [100, 0]), insert('KERB', [100, 0], FROM_BELOW)];
    const arcs = read(dxfText([mirrored, inserts], {blocks})).shapes.filter(
      ({type}) => type === 'ARC',
    );
    expect(arcs.map(middleOf)).toEqual([near(-15, 0), near(85, 0), near(-85, 0)]);
    expect(arcs.some(({traced}) => traced)).toBe(false);
  });

  test('a spline with only fit points is the natural cubic through them', () => {
    const fit = [
      [0, 0],
      [3, 4],
      [6, 0],
    ].map((point) => xyz(11, point));
    const [{vertices}] = read(dxfText(entity('SPLINE', 71, 3, fit))).shapes;
    // x is linear in the parameter, and y = 6u − 2u³ along the first chord.
    expect(vertices).toContainEqual(expect.objectContaining(near(1.5, 2.75)));
    expect(vertices.at(-1)).toMatchObject(near(6, 0));
  });

  test('a closed spline through the corners of a square has no kink', () => {
    const fit = [
      [1, 0],
      [0, 1],
      [-1, 0],
      [0, -1],
    ].map((point) => xyz(11, point));
    const [{vertices}] = read(dxfText(entity('SPLINE', 70, 11, fit))).shapes;
    for (const y of [11 / 16, -11 / 16]) {
      expect(vertices).toContainEqual(expect.objectContaining(near(11 / 16, y)));
    }
  });

  test('a polyface mesh gives its edges, and a smoothed polyline leaves out its frame', () => {
    const vertex = (at, flags, ...tags) => entity('VERTEX', xyz(10, at), 70, flags, tags);
    const corners = [
      [1, 1, 5],
      [2, 1, 6],
      [2, 2, 7],
    ].map((at) => vertex(at, 192));
    const mesh = [entity('POLYLINE', 70, 64), corners, vertex([0, 0], 128, 71, 1, 72, -2, 73, 3)];
    const smooth = [
      entity('POLYLINE', 70, 4),
      vertex([9, 9], 16),
      vertex([3, 3], 8),
      vertex([4, 4], 8),
    ];
    const {shapes} = read(dxfText([smooth, entity('SEQEND'), mesh]));
    expect(shapes).toMatchObject([
      {traced: true, vertices: [{x: 3}, {x: 4}]},
      {closed: true, vertices: [{z: 5}, {z: 6}, {z: 7}]},
    ]);
  });

  test('an entity with a broken number is counted as skipped, never drawn at zero', () => {
    const broken = ['1.2.3', '', ' ', '1e999', '1.#QNAN'].map((x) => line([x, 5], [1, 1]));
    const {shapes, skipped} = read(dxfText(broken));
    expect([shapes, [...skipped]]).toEqual([[], [['LINE', 5]]]);
  });
});

describe('blocks', () => {
  test('an array repeats its contents and its visible attributes, and counts as one entity', () => {
    const attribute = (words, flags) => entity('ATTRIB', xyz(10, [11, 1]), 1, words, 70, flags);
    const definitions = [entity('ATTDEF', 1, 'ask', 70, 0), entity('ATTDEF', 1, 'fixed', 70, 2)];
    const array = [
      insert('pile', [10, 0], 70, 2, 44, 5),
      attribute('P1', 0),
      attribute('secret', 1),
    ];
    const {shapes, drawing, skipped} = read(dxfText(array, {blocks: block('PILE', definitions)}));
    const texts = shapes.filter((shape) => shape.text).map((s) => [s.text, s.vertices[0].x]);
    expect(texts).toEqual([
      ['fixed', 10],
      ['P1', 11],
      ['fixed', 15],
      ['P1', 16],
    ]);
    expect([entityCount(drawing), skipped.size]).toEqual([1, 0]);
  });

  test('layer 0 and "by block" take the layer and colour of the insert', () => {
    const dot = (...tags) => circle([0, 0], 1, tags);
    const blocks = block('B', dot(8, '0'), dot(8, 'own', 62, 0), dot(8, 'own'), dot(420, 0x123456));
    const layers = [layer('Road', 1), layer('OWN', 5)];
    const {shapes} = read(dxfText(insert('B', [0, 0], 8, 'ROAD', 62, 3), {layers, blocks}));
    expect(shapes.slice(1).map((shape) => [shape.layer, shape.colour])).toEqual([
      ['Road', 0xff0000],
      ['OWN', 0x00ff00],
      ['OWN', 0x0000ff],
      ['Road', 0x123456],
    ]);
  });

  test('blocks may follow the entities, and missing or external ones are reported', () => {
    const external = [entity('BLOCK', 2, 'SITE', 70, 4), entity('ENDBLK')];
    const source = [
      section(
        'ENTITIES',
        ['B', 'GONE', 'SITE'].map((name) => insert(name, [5, 5])),
      ),
      section('BLOCKS', block('B', line([0, 0], [1, 0]), entity('HATCH')), external),
    ];
    const {shapes, skipped} = read(source.flat(Infinity).join('\n'));
    expect(shapes[1].vertices[1]).toMatchObject({x: 6, y: 5});
    expect(Object.fromEntries(skipped)).toEqual({HATCH: 1, INSERT: 1, XREF: 1});
  });
});

describe('layers', () => {
  test('those that are off or frozen start hidden, as do entities marked invisible', () => {
    const layers = [layer('off', -30), layer('frozen', 7, 1), layer('__proto__', 253)];
    const {drawing} = read(dxfText(line([0, 0], [1, 1], 8, '__proto__', 60, 1), {layers}));
    expect(drawing.layers.slice(1)).toEqual([
      {name: 'off', colour: 0xff7f00, visible: false, concealed: false},
      {name: 'frozen', colour: FOREGROUND, visible: false, concealed: false},
      {name: '__proto__', colour: 0xadadad, visible: true, concealed: false},
      {name: '__proto__', colour: 0xadadad, visible: false, concealed: true},
    ]);
  });

  test('an invisible insert hides what its block has on other layers', () => {
    const blocks = block('A', line([0, 0], [1, 1], 8, 'KERB'));
    const {drawing} = read(dxfText(insert('A', [5, 5], 60, 1), {blocks}));
    expect(drawing.layers[drawing.shapes[SHAPE_SIZE + SHAPE.layer]].visible).toBe(false);
  });
});

describe('text', () => {
  // In UTF-8 '습' and '고' hold the byte of a no-break space, and in CP949 '똠' ends in a letter.
  const words = '똠방 습지 표고';
  const labelled = (value, header) => dxfText(text([0, 0], value, 8, value), {header});
  const escaped = words.replace(/[가-힣]/g, (c) => `\\U+${c.charCodeAt(0).toString(16)}`);

  test.each([
    ['CP949', labelled(words, version('AC1015', 'ansi_949')), {savedAs: 'cp949'}],
    ['CP949 under its R12 name', labelled(words, version('AC1009', 'KSC5601')), {savedAs: 'cp949'}],
    ['CP949 with no header', labelled(words, []), {savedAs: 'cp949'}],
    ['UTF-8 that names another code page', labelled(words, version('AC1032', 'ANSI_949')), {}],
    ['UTF-8 saved from Notepad', `\ufeff${labelled(words, version('AC1015', 'ANSI_949'))}`, {}],
    ['escapes', labelled(escaped, version('AC1015', 'ANSI_1252')), {}],
    [
      'a code page chosen by the user',
      labelled(words, version('AC1015', 'ANSI_1252')),
      {savedAs: 'cp949', encoding: 'CP949'},
    ],
  ])('Hangul in %s', (_, source, options) => {
    expect(read(source, options).shapes).toMatchObject([{text: words, layer: words}]);
  });

  test.each([
    ['TEXT', [1, '%%c20 %%P0.5 45%%d 5%%% %%uM%%u \\M+3B0A1'], 'Ø20 ±0.5 45° 5% M 가'],
    ['TEXT', [1, 'C:\\Plans\\{a}'], 'C:\\Plans\\{a}'],
    ['MTEXT', [3, '{\\f맑은 고딕|b0;\\C1;EL', 1, '}\\P\\H2x;1\\S1/2;\\~\\{m\\}'], 'EL\n1 1/2 {m}'],
    ['MTEXT', [1, 'm\\S2^ ;', 101, 'Embedded Object', 1, 'other'], 'm2'],
  ])('%s %j reads as it looks', (type, tags, expected) => {
    const source = dxfText(entity(type, tags), {header: version('AC1032', 'ANSI_1252')});
    expect(read(source).shapes[0].text).toBe(expected);
  });
});

describe('the file as it was saved', () => {
  const clean = dxfText(
    [
      polyline(
        [
          [1.5, 2, 1],
          [3, 4],
        ],
        8,
        'A',
      ),
      text([1, 1], 'BM'),
    ],
    {header: [9, '$INSUNITS', 70, 4]},
  );

  test.each([
    ['CRLF', clean.replaceAll('\n', '\r\n')],
    ['CR', clean.replaceAll('\n', '\r')],
    ['padded lines', clean.replaceAll('\n', ' \r\r\n  ')],
    ['comments and blank lines', `\n\n999\nmade by hand\n${clean}\n\n\x1a`],
    ['decimal commas', clean.replace('1.5', '1,5')],
    ['no EOF', clean.replace('\n0\nEOF\n', '')],
  ])('%s changes nothing', (_, source) => {
    expect(read(source)).toEqual(read(clean));
    expect(read(source)).toMatchObject({units: 'mm', shapes: {length: 2}});
  });

  test('a long file is read across its chunks', () => {
    const lines = Array.from({length: 5000}, (_, i) => line([i + 0.25, 1], [2, i]));
    const {shapes} = read(dxfText(lines).replaceAll('\n', '\r\n'));
    expect(shapes.map(({vertices}) => vertices[0].x)).toEqual(lines.map((_, i) => i + 0.25));
  });
});
