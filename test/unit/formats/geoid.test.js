import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {demoGeoidText, demoUndulation, NATIONAL_SIZE} from '../../../dev/demo/demoGeoid.js';
import {readGeoid} from '../../../src/formats/geoid/index.js';
import {packGrid, unpackGrid} from '../../../src/formats/geoid/packed.js';
import {gridBounds, undulationAt} from '../../../src/survey/geoid/grid.js';
import {Problem} from '../../../src/survey/problem.js';
import {runToEnd} from '../../../src/survey/slices.js';
import {misses, readGeoidText, vectors} from '../support/frames.js';

const sample = (ending) => readFileSync(`test/vectors/grids/sample.${ending}`);
const gridOf = (text) => readGeoidText(text).grid;
const at = (text, lat, lon) => undulationAt(gridOf(text), {lat, lon});

const LIST = '37.5 127.0 20.5\n37.5 127.5 21.5\n37.0 127.0 22.5\n37.0 127.5 23.5\n';

const isg = (fields, rows) =>
  `A title\nbegin_of_head ==\n${fields}\nnrows = 2\nncols = 2\nend_of_head ==\n${rows}`;
const bounds = (south, north, west, east, step) =>
  `lat min = ${south}\nlat max = ${north}\nlon min = ${west}\nlon max = ${east}\n` +
  `delta lat = ${step}\ndelta lon = ${step}`;

test('every format interpolates as PROJ does', () => {
  const {cases, tolerance} = vectors('geoid');
  const wrong = cases.flatMap(({in: {file, ...place}, out}) => {
    const {grid} = runToEnd(readGeoid(readFileSync(`test/vectors/${file}`)));
    return misses({undulation: undulationAt(grid, place)}, out, tolerance);
  });
  expect(wrong).toEqual([]);
});

test.each([
  [
    'a title, CRLF and blank lines',
    `KN model\r\n2024\r\nlat lon N\r\n${LIST.replace(/\n/g, '\r\n\r\n')}`,
  ],
  ['commas', LIST.replace(/ /g, ',')],
  ['semicolons and decimal commas', LIST.replace(/ /g, ';').replace(/\./g, ',')],
  ['another order of rows', `${LIST.trim().split('\n').reverse().join('\n')}`],
  ['longitude first', LIST.replace(/^(\S+) (\S+)/gm, '$2 $1')],
  ['UTF-16', Buffer.from(`\ufeff${LIST}`, 'utf16le')],
  ['GRAVSOFT rows', '37 37.5 127 127.5 .5 .5\n\n20.5\n21.5 22.5\n23.5'],
  [
    'ESRI centres',
    'NCOLS 2\nNROWS 2\nXLLCENTER 127\nYLLCENTER 37\nCELLSIZE 0.5\n20.5 21.5\n22.5 23.5',
  ],
  ['ISG nodes', isg(bounds(37, 37.5, 127, 127.5, 0.5), '20.5 21.5\n22.5 23.5')],
  [
    'ISG cell edges in degrees and minutes',
    isg(
      bounds('36°45\'00"', '37°45\'00"', '126°45\'00"', '127°45\'00"', '0°30\'00"'),
      '20.5 21.5\n22.5 23.5',
    ),
  ],
])('one grid reads alike with %s', (_, text) => {
  expect(gridOf(text)).toEqual(gridOf(LIST));
  expect(at(text, 37.125, 127.25)).toBe(22.5);
});

test('an ISG file gives its name, and feet become metres', () => {
  const text = isg(
    `model name : G12\ndata units : feet\n${bounds(37, 38, 127, 128, 1)}`,
    '100 100\n100 100',
  );
  expect(readGeoidText(text).name).toBe('G12');
  expect(at(text, 37.5, 127.5)).toBe(30.48);
});

test('a grid in the layout of the national one keeps its step of 0.01636°', () => {
  const grid = gridOf(demoGeoidText(NATIONAL_SIZE));
  const extent = {south: 32.99796, north: 39.00208, west: 123.99796, east: 131.998};
  expect(misses({...grid, ...gridBounds(grid)}, {...extent, latStep: 0.01636}, 1e-9)).toEqual([]);
  const busan = {lat: 35.1, lon: 129.04};
  expect(undulationAt(unpackGrid(packGrid(grid)), busan)).toBeCloseTo(demoUndulation(busan), 2);
});

test.each(['9999', '-9999.0', 'NaN'])('there is no height beside a node of %s', (none) => {
  const text = `37 38 126 128 1 1\n20 22 ${none}\n20 22 24`;
  expect([at(text, 37.5, 126.5), at(text, 37.5, 127), at(text, 37.5, 127.01)]).toEqual([
    21,
    22,
    null,
  ]);
});

test('longitudes from 0 to 360 serve the west, the date line and the seam', () => {
  expect(at('40 41 280 281 1 1\n1 3\n1 3', 40.5, -79.5)).toBe(2);
  expect(at('-17 -16 179 181 1 1\n1 3 5\n1 3 5', -16.5, -179.5)).toBe(4);
  expect(at('-90 90 0 270 180 90\n1 2 3 4\n1 2 3 4', 0, -45)).toBe(2.5);
});

test.each([
  ['unknown', ''],
  ['unknown', 'P1,551885.031,198056.367,38.2\n'],
  ['wrongCount', '37 38 126 128 1 1\n20 22 24\n20 22'],
  ['wrongCount', '37 38 126 127 1 1\n20 22 24\n20 22 24'],
  ['wrongCount', `${LIST}36.5 127.0 2`],
  ['notNumber', '37 38 126 127 1 1\n20 22\n20 ***'],
  ['notNumber', LIST.replace('20.5', '#REF!')],
  ['notThree', `${LIST}36.5 127.0\n`],
  ['notUndulation', '37 38 126 127 1 1\n20 22\n20 640'],
  ['notDegrees', 'ncols 2\nnrows 2\nxllcorner 198000\nyllcorner 551000\ncellsize 100\n1 2 3 4'],
  ['badHeader', '37 38 126 127 0.4 1\n1 2 3 4'],
  ['tooManyNodes', '-90 90 0 360 0.001 0.001\n1'],
  ['irregular', `${LIST}37.21 127.37 20\n`],
  ['twoValues', `${LIST}37.0 127.0 25\n`],
  ['noValues', '37 38 126 127 1 1\n9999 9999 9999 9999'],
])('a bad file is refused as %s', (key, text) => {
  expect(() => readGeoidText(text)).toThrow(`geoidFile.${key}`);
});

test('a damaged file is read, or refused in words', () => {
  const files = fc.constantFrom(...['asc', 'dat', 'gri', 'gtx', 'isg'].map(sample));
  const outcomeOf = (bytes) => {
    try {
      return runToEnd(readGeoid(bytes)).grid.nodes.length > 0;
    } catch (error) {
      return error instanceof Problem;
    }
  };
  fc.assert(
    fc.property(files, fc.nat(300), fc.uint8Array({maxLength: 6}), (file, offset, damage) => {
      const bytes = new Uint8Array(file);
      bytes.set(damage, offset);
      expect(outcomeOf(bytes)).toBe(true);
    }),
  );
});
