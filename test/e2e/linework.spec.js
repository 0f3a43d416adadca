import {auditDxf, readWithGdal} from '../unit/support/cadTools.js';
import {exportJob} from './support/exchange.js';
import {expect, test} from './support/fixtures.js';
import {flatGeoid, installGeoid} from './support/frames.js';

const at = (east, north, h = 60) => ({n: 551800 + north, e: 198000 + east, h});

const shooter = (phone) => {
  let count = 0;
  return async (button, ...places) => {
    for (const place of places) {
      await phone.standAt(place);
      await phone.tap(button);
      await expect(phone.input('Point name')).toHaveValue(`P${(count += 1) + 1}`);
    }
  };
};

/** The polylines that GDAL finds in the job's DXF, as `[layer, [east, north, elevation]…]`. */
const exportedLines = async (phone) => {
  const {bytes} = await exportJob(phone, 'DXF');
  expect(auditDxf(bytes)).toContain('No errors found.');
  const local = ([x, y, z = 0]) =>
    [x - 198000, y - 551800, z].map((value) => Number(value.toFixed(3)) + 0);
  return readWithGdal(bytes)
    .filter(({geometry}) => geometry.type === 'LineString')
    .map(({properties, geometry}) => [properties.Layer, ...geometry.coordinates.map(local)]);
};

test('an edge, a kerb arc and a building, at one tap a shot, reach the DXF @readback', async ({
  phone,
}) => {
  await phone.startSurvey();
  await phone.tap('Topo survey');
  await phone.tap('Install');
  await installGeoid(phone, 'Install NGII’s file', flatGeoid('flat.gri', 23));
  await phone.back();
  await phone.tap('Code grid', 'switch');

  const shoot = shooter(phone);
  await shoot('Measure EP', at(0, -4), at(10, -4, 60.5));
  await shoot('Measure KB', at(0, 5));
  await phone.tap('Arc', 'checkbox');
  await shoot('Measure KB', at(3, 4), at(5, 0));
  await shoot('Measure BLD', at(8, 2), at(14, 2), at(14, 6), at(30, 30));
  await phone.tap('Undo the last shot');
  await phone.see('Deleted P9');
  await phone.standAt(at(8, 6));
  await phone.tap('Measure BLD');
  await phone.see('Stored P9');
  await phone.tap('Close');
  await phone.see('Closed BLD');
  await shoot('Measure EP', at(16, -2, 61));
  await phone.inspect('topo-grid');
  await phone.tap('More');
  await phone.tap('Open lines');
  await phone.see('3 points, last P10');
  await phone.inspect('open-lines');
  await phone.tap('Another line like EP');
  await expect(phone.input('Code')).toHaveValue('EP2');
  await phone.back();

  const lines = await exportedLines(phone);
  expect(lines).toHaveLength(3);
  expect(lines).toContainEqual(['ROAD-EDGE', [0, -4, 37], [10, -4, 37.5], [16, -2, 38]]);
  expect(lines).toContainEqual([
    'BUILDING',
    [8, 2, 37],
    [14, 2, 37],
    [14, 6, 37],
    [8, 6, 37],
    [8, 2, 37],
  ]);
  const [, ...kerb] = lines.find(([layer]) => layer === 'ROAD-KERB');
  expect(kerb.length).toBeGreaterThan(10);
  kerb.forEach(([east, north]) => expect(Math.hypot(east, north)).toBeCloseTo(5, 2));
});

test('a zigzag across a road cycles the codes into three lines @readback', async ({phone}) => {
  await phone.startSurvey();
  await phone.tap('Topo survey');
  await phone.tap('More');
  await phone.tap('Zigzag across a road');
  await phone.inspect('zigzag');
  await phone.tap('Begin');
  await shooter(phone)('Measure', at(0, 3), at(0, 0), at(0, -3), at(9, -3), at(9, 0), at(9, 3));
  await phone.inspect('topo-zigzag');
  await phone.back();

  expect(await exportedLines(phone)).toEqual([
    ['ROAD-EDGE', [0, 3, 0], [9, 3, 0]],
    ['ROAD-CENTRE', [0, 0, 0], [9, 0, 0]],
    ['ROAD-EDGE', [0, -3, 0], [9, -3, 0]],
  ]);
});

test('the code list takes a CSV and a typed code, and stars put them on the grid', async ({
  phone,
}) => {
  await phone.startSurvey();
  await phone.tap('Code list');
  await phone.see('EP · Road edge');
  await phone.inspect('code-list');
  await phone.pickFile('Import CSV', {
    name: 'codes.csv',
    content: '코드;설명;형태\n석축;돌쌓기;선\n',
  });
  await phone.tap('Replace the list');
  await phone.see('석축 · 돌쌓기');
  await expect(phone.text('EP · Road edge')).toHaveCount(0);

  await phone.tap('New code');
  await phone.fill({Code: 'WELL', Description: 'Well'});
  await phone.choose('Symbol', 'Circle');
  await phone.inspect('code-editor');
  await phone.tap('Save');
  await phone.tap('Favourite WELL', 'checkbox');
  await phone.back();

  await phone.tap('Topo survey');
  await phone.tap('Code grid', 'switch');
  await expect(phone.page.getByRole('button', {name: /^Measure /})).toHaveText(['WELLWell']);
});
