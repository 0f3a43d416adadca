import iconv from 'iconv-lite';
import {dxfText, line} from '../unit/support/dxfText.js';
import {exportJob, importPoints} from './support/exchange.js';
import {expect, test} from './support/fixtures.js';
import {flatGeoid} from './support/frames.js';
import {pickPoint} from './support/points.js';

const SITE = ['P1,551800.123,198050.456,31.5,CP', 'P2,551840,198090,32.25,EP'];

const linesOf = ({bytes}) => String(bytes).trim().split('\r\n').slice(1);

const open = async (phone, name, content) => {
  await phone.tap('Import');
  await phone.pickFile('Choose a file', {name, content});
};

test.beforeEach(({phone}) => phone.createProject());

test('a Korean spreadsheet is previewed, imported offline, undone and exported', async ({
  phone,
}) => {
  await phone.createJob();
  await phone.setAirplaneMode(true);
  await importPoints(phone, SITE);

  const sheet = `기준점 성과표\n\n점명,X,Y,표고,코드\n도근1,198060.5,551810.25,30.1,철재
P1,198070,551820,,맨홀\n도근3,미정,551830,30,\n도근4,198075,,30,\n`;
  await open(phone, '기준점.csv', iconv.encode(sheet, 'cp949'));
  await phone.see('Line 6: Northing is not a clear number: “미정”');
  await expect(phone.control('radio', /north and east swapped/)).toBeChecked();
  await expect(phone.control('radio', 'East, north')).toBeChecked();
  await phone.inspect('import-swapped');
  await phone.tap('Show all');
  await phone.see('Line 7');
  await phone.inspect('import-bad-rows');
  await phone.tap('Close');

  await phone.tap('Import 2 points');
  await phone.see('도근1 Northing 551810.250 Easting 198060.500');
  await phone.inspect('import-axes');
  await phone.tap('Yes, import');
  await phone.see('1 name is already in use');
  await phone.inspect('import-duplicates');
  await phone.tap('Overwrite all');
  await phone.see('1 point imported · 1 overwritten');
  await phone.inspect('import');
  await phone.back();
  expect(linesOf(await exportJob(phone))).toEqual([
    'P1,551820.000,198070.000,,맨홀',
    'P2,551840.000,198090.000,32.250,EP',
    '도근1,551810.250,198060.500,30.100,철재',
  ]);

  await phone.tap('Import');
  await phone.tap('Undo the import of 기준점.csv');
  await phone.tap('Undo');
  await phone.see('Import undone');
  await phone.back();
  await phone.tap('Export');
  await phone.inspect('export');
  await phone.tap('Code', 'checkbox');
  await phone.tap('East, north', 'radio');
  const file = await phone.takeFile('Save');
  expect(file.name).toBe('Day 1.csv');
  expect(linesOf(file)).toEqual([
    'P1,198050.456,551800.123,31.500',
    'P2,198090.000,551840.000,32.250',
  ]);
});

test('where two grids fit, the import waits for the user to choose', async ({phone}) => {
  await phone.createJob();
  await importPoints(phone, SITE);
  await open(phone, 'old.csv', 'name;northing;easting\nOLD1;451810,5;198060,5');
  await phone.see('As given, this data lies 100 km from the site');
  await expect(phone.control('radio', /EPSG:5174/)).not.toBeChecked();
  await expect(phone.control('radio', /EPSG:5181/)).not.toBeChecked();
  await expect(phone.control('button', 'Import 1 point')).toBeDisabled();
  await phone.inspect('import-two-grids');
  await phone.tap(/^Keep it as given/, 'radio');
  await expect(phone.control('button', 'Import 1 point')).toBeEnabled();
  await phone.tap(/EPSG:5181/, 'radio');
  await phone.tap('Import 1 point');
  await phone.see('1 point imported');
  await phone.back();
  expect(linesOf(await exportJob(phone))[2]).toBe('OLD1,551810.500,198060.500,,');
});

test('a job on the old false northing does not take Bessel data for its own', async ({phone}) => {
  await phone.createJob({crsId: 'EPSG:5181'});
  await phone.keyIn({name: 'K1', n: 451800, e: 198050});
  await open(phone, 'old.csv', 'name,northing,easting\nOLD1,451810.5,198060.5');
  await phone.see('These coordinates fit more than one system');
  await expect(phone.control('radio', /EPSG:5181/)).not.toBeChecked();
  await expect(phone.control('button', 'Import 1 point')).toBeDisabled();
  await phone.tap(/EPSG:5181/, 'radio');
  await expect(phone.control('button', 'Import 1 point')).toBeEnabled();
});

test('the columns and unit of a bare list are the user’s to set', async ({phone}) => {
  await phone.createJob();
  await open(phone, 'feet.txt', '1 1000 2000 100 OAK\n2 1100 2050 110 PINE\n3 1020 2150 105 ELM');
  await phone.see('1 · OAK');
  await phone.inspect('import-preview');
  await phone.choose('Northing', 'Column 3');
  await phone.choose('Name', 'Column 5');
  await phone.choose('Unit', 'Feet');
  await phone.inspect('import-columns');
  await phone.tap('Import 3 points');
  await phone.tap('Yes, import');
  await phone.see('3 points imported');
  await phone.back();
  expect(linesOf(await exportJob(phone))[0]).toBe('OAK,609.600,304.800,30.480,1');
});

test('a log becomes a point, and its raw export a job of its own', async ({phone}) => {
  await phone.createJob();
  await open(
    phone,
    'log.txt',
    '$GNGGA,010200.00,3800.0000000,N,12700.0000000,E,4,12,0.8,36.000,M,24.000,M,1.0,0001*6D\r\n',
  );
  await phone.tapRow('Pole and names');
  await phone.fill({'Pole height (m)': '1.8', 'Start of each name': '기준'});
  await phone.tap('Apply');
  await phone.see('기준1');
  await phone.inspect('import-log');
  await phone.tap('Import 1 point');
  await phone.see('1 point imported');
  await phone.back();
  expect(linesOf(await exportJob(phone))).toEqual(['기준1,600000.000,200000.000,,,58.200']);
  const raw = await exportJob(phone, 'Raw observations');

  await phone.tap('Export');
  await phone.choose('Format', 'Leica GSI-16');
  await phone.tap('Share');
  await phone.see(/기준1 → __1/);
  await phone.inspect('export-renamed');
  expect(String((await phone.takeFile('Export')).bytes)).toContain('82..10+0000000600000000');

  await phone.backTo('New job');
  await phone.createJob({name: 'Other grid', crsId: 'UTM-52N'});
  await open(phone, raw.name, raw.bytes);
  await expect(phone.control('radio', /^As a new job/)).toBeChecked();
  await phone.inspect('import-raw');
  await phone.tap('Import 1 point');
  await phone.see('Job restored');
});

test('a drawing, a road and a geoid each go on to their own screen', async ({phone}) => {
  await phone.createJob();
  await open(phone, 'road.csv', 'IP,N,E,R\nBP,551800,198000,\nEP,551900,198000,');
  await phone.seeFigures({Length: '100.000 m'});
  await phone.tap('Import 1 alignment');
  await phone.see('1 alignment imported');
  await phone.backTo('Export');

  await open(phone, 'site.dxf', dxfText(line([198000, 551800], [198030, 551820])));
  await phone.tap('Import (Metres)');
  await phone.see('1 entity imported');
  await phone.backTo('Export');

  await open(phone, 'seoul.gri', flatGeoid('seoul.gri', 23.25).content);
  await phone.seeFigures({Spacing: '0.1°'});
  await phone.tap('Save');
  await phone.see('seoul');
});

test('a cancelled import stores nothing, and leaves its preview open', async ({phone}) => {
  await phone.createJob();
  const rows = Array.from({length: 100_000}, (_, i) => `P${i},${551000 + i / 100},198000.5`);
  await open(phone, 'many.csv', ['Name,Northing,Easting', ...rows].join('\n'));
  await phone.tap('Import 100,000 points');
  await phone.tap('Cancel');
  await expect(phone.control('button', 'Import 100,000 points')).toBeEnabled();
  await phone.backTo('Export');
  await phone.tap('Export');
  await phone.see('Nothing to export yet');
});

test('a table of angles gives points only from columns that the user chose', async ({phone}) => {
  await phone.createJob();
  await open(phone, 'shots.csv', 'Point,Hz,SD,First,Second\nA,12.3456,23.456,1000.5,2000.5');
  await phone.see(/^This file seems to hold angles/);
  await phone.inspect('import-readings');
  await phone.choose('Northing', /1000\.5/);
  await phone.choose('Easting', /2000\.5/);
  await expect(phone.control('button', 'Import 1 point')).toBeEnabled();
});

test('files that cannot be imported say what to do', async ({phone}) => {
  await phone.createJob();
  await phone.tap('Import');
  for (const [content, advice] of [
    ['AC1032\0\0\0', /Save it as DXF/],
    ['PK\x03\x04', /Save the sheet as CSV/],
    [Buffer.alloc(20 * 2 ** 20 + 1), /larger than 20 MB/],
  ]) {
    await phone.pickFile('Choose a file', {name: 'site.dxf', content});
    await phone.see(advice);
    await phone.tap('OK');
  }
  await phone.pickFile('Choose a file', {name: 'notes.txt', content: 'Bring the tripod'});
  await phone.see('No row of this file holds a pair of coordinates.');
});

test('reference points reach another device, and stay there offline', async ({phone, newPhone}) => {
  await phone.tap(/Reference data/, 'tab');
  await phone.see('No reference data yet');
  await phone.inspect('reference-empty');
  const content = ['Name,N,E,Z,Code', ...SITE].join('\n');
  await phone.pickFile('Upload DXF or CSV', {name: 'control.csv', content});
  await phone.tap('Share 2 points');
  await phone.tap('Options for control.csv');
  await phone.tap('Rename');
  await phone.fill({Name: 'Site control'});
  await phone.tap('Save');
  await phone.see('Site control');
  await phone.inspect('reference');

  const other = await newPhone();
  await other.signIn(phone.account);
  for (const offline of [false, true]) {
    if (offline) await other.setUnreachable(true).then(other.restart);
    await other.tapRow('Riverside');
    await other.tap(/Reference data/, 'tab');
    await other.tapRow('Site control');
    await other.see(/551800\.123.*198050\.456/);
  }
  await other.inspect('reference-points');
  await other.tap('Close');
  await other.tap(/Jobs/, 'tab');
  await other.createJob();
  await other.tap('Check shot');
  await pickPoint(other, 'Known point', 'P2');
  await expect(other.control('button', /^Known point: P2/)).toBeVisible();

  await phone.tap('Options for Site control');
  await phone.tap('Remove');
  await phone.see('Remove Site control?');
  await phone.tap('Remove');
  await phone.see('No reference data yet');
});
