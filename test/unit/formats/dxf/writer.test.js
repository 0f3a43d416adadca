import fc from 'fast-check';
import {createDxfWriter} from '../../../../src/formats/dxf/writer.js';
import {shapeAt} from '../../../../src/survey/drawing/model.js';
import {runToEnd} from '../../../../src/survey/slices.js';
import {auditDxf, readWithGdal} from '../../support/cadTools.js';
import {readDxf, shapeCount} from '../../support/readDxf.js';

const A = {name: '기준점 똠1', n: '551234.123456', e: '201234.654321', elev: '12.3'};
const B = {name: 'B', n: '551240', e: '201250', elev: null};

const written = (draw) => {
  const writer = createDxfWriter();
  draw(writer);
  return writer.toBytes();
};

const readBack = (bytes) => runToEnd(readDxf(bytes)).drawing;

const site = written((writer) => {
  writer.layer('도로/경계', '#FE0101');
  writer.block('맨홀', (pen) => pen.circle('0', {n: 0, e: 0}, 0.5));
  writer.surveyPoint(A);
  writer.surveyPoint(B);
  writer.polyline3d('도로/경계', [A, {...B, elev: '13'}]);
  writer.polyline('kerb', [{...A, bulge: 0.5}, B], {closed: true, elev: 7});
  writer.line('KERB', A, B);
  writer.insert('kerb', '맨홀', A, {scale: 2});
  writer.text('*\n0\nEOF', A, 'one\n0\nEOF', {align: 'centre', valign: 'middle', rotationDeg: 30});
});

test('a drawing, and an empty one, pass ezdxf audit @readback', () => {
  expect(auditDxf(site)).toContain('No errors found');
  expect(auditDxf(written(() => {}))).toContain('No errors found');
});

test('GDAL reads back the same coordinates and Hangul @readback', () => {
  const features = readWithGdal(site).map(({properties, geometry}) => ({
    ...properties,
    ...geometry,
  }));
  expect(features).toMatchObject([
    {Layer: 'POINTS', coordinates: [201234.654321, 551234.123456, 12.3]},
    {Layer: 'NAMES', Text: '기준점 똠1'},
    {Layer: 'ELEVATIONS', Text: '12.300'},
    {Layer: 'POINTS'},
    {Layer: 'NAMES', Text: 'B'},
    {
      Layer: '도로_경계',
      coordinates: [
        [201234.654321, 551234.123456, 12.3],
        [201250, 551240, 13],
      ],
    },
    {Layer: 'kerb'},
    {Layer: 'kerb'},
    {Layer: 'kerb', coordinates: expect.arrayContaining([[201235.654321, 551234.123456, 12.3]])},
    {Layer: '_ 0 EOF', Text: 'one 0 EOF'},
  ]);
});

test('colours, bulges and heights come back through the reader', () => {
  const drawing = readBack(site);
  expect(shapeAt(drawing, 5)).toMatchObject({type: 'POLYLINE', colour: 0xff0000});
  expect(shapeAt(drawing, 6)).toMatchObject({closed: true, vertices: [{bulge: 0.5, z: 7}, {z: 7}]});
});

test('any name stays the text that was typed', () => {
  const piece = fc.constantFrom(
    '%',
    '%%d',
    '^',
    '^J',
    '\\',
    '\\P',
    'U+0041',
    'M+3B0A1',
    '{',
    '가',
    'ő',
    '₩',
    '🌲',
    '1',
    'c',
  );
  fc.assert(
    fc.property(fc.array(piece, {minLength: 1}), (pieces) => {
      const name = pieces.join('');
      expect(readBack(written((writer) => writer.text('0', A, name))).texts).toEqual([name]);
    }),
    {numRuns: 300},
  );
});

test('a large export keeps every entity, each with a handle of its own @readback', () => {
  const bytes = written((writer) => {
    for (let i = 0; i < 2000; i += 1) writer.surveyPoint({...A, name: `P${i}`});
  });
  expect(shapeCount(readBack(bytes))).toBe(6000);
  expect(new Set(readWithGdal(bytes).map(({properties}) => properties.EntityHandle)).size).toBe(
    6000,
  );
});
