import fc from 'fast-check';
import Papa from 'papaparse';
import {createI18n} from '../../../../src/config/i18n.js';
import {csvText, unguardedText} from '../../../../src/formats/csv/writeCsv.js';
import {CSV_COLUMNS} from '../../../../src/formats/export/csv.js';
import {instrumentNames} from '../../../../src/formats/export/instrumentNames.js';
import {auditDxf, readWithGdal} from '../../support/cadTools.js';
import {exportFrom, importInto, preview} from '../../support/pointFiles.js';
import {NMEA_LOG, startJob} from './support.js';

const POINTS =
  'Name,N,E,Z,Code\nP1,551234.5675,198765.4324,-1.25,EP\n=1+1,600000,200000,,"맨홀, <A&B>"';

const exported = async (formatId, options, content = POINTS) => {
  const {device, job} = await startJob();
  await importInto(device, job, content);
  const file = await exportFrom(device, job, formatId, options);
  return {...file, text: String(file.bytes), lines: String(file.bytes).split('\r\n')};
};

test('CSV is marked as UTF-8 for Excel, and a formula stays text', async () => {
  const {name, lines} = await exported('csv');
  expect(name).toBe('Day 1.csv');
  expect(lines).toEqual([
    '\ufeffName,Northing,Easting,Elevation,Code',
    'P1,551234.568,198765.432,-1.250,EP',
    `'=1+1,600000.000,200000.000,,"맨홀, <A&B>"`,
    '',
  ]);
});

test('CSV for CAD has the chosen columns, east first, and nothing before the first name', async () => {
  const options = {columns: ['elev', 'n', 'e', 'name'], eastFirst: true, header: false};
  expect((await exported('csv', options, 'A,1.5,2.5,3')).text).toBe('A,2.500,1.500,3.000\r\n');
});

test('without a geoid, h goes under its own name and the elevation stays empty', async () => {
  const {lines} = await exported('csv', {}, NMEA_LOG);
  expect(lines[0]).toMatch(/Elevation,Code,Ellipsoidal height$/);
  expect(lines[1]).toBe('G1,600000.000,200000.000,,,60.000');
});

test.each(['en', 'ko'])('a CSV with every column imports back in %s', async (language) => {
  const options = {columns: CSV_COLUMNS, eastFirst: true, t: createI18n(language).t};
  expect(preview((await exported('csv', options)).bytes).listing.points).toMatchObject([
    {name: 'P1', n: '551234.568', e: '198765.432', elev: '-1.250', code: 'EP'},
    {name: '=1+1', elev: null, code: '맨홀, <A&B>'},
  ]);
});

test('any text is one inert cell, and comes back as it was', () => {
  const text = fc.string({unit: fc.constantFrom(...`=+-@'",;\n가1 `), minLength: 1});
  fc.assert(
    fc.property(text, (typed) => {
      const [[cell, last]] = Papa.parse(`${csvText(typed)},x`, {delimiter: ','}).data;
      expect(cell).not.toMatch(/^[=+\-@]/);
      expect([unguardedText(cell), last]).toEqual([typed, 'x']);
    }),
  );
});

test('GSI-16 has the easting in word 81, and no word for an unknown height', async () => {
  const {lines} = await exported('gsi');
  expect(lines[0]).toBe(
    '*110001+00000000000000P1 81..10+0000000198765432 82..10+0000000551234568 ' +
      '83..10-0000000000001250 71....+00000000000000EP ',
  );
  expect(lines[1]).not.toContain(' 83');
});

test('SDR33 declares north first, in fields of 16', async () => {
  const {lines} = await exported('sdr');
  expect(lines[0]).toMatch(/^00NMSDR33.{31}113111$/);
  expect(lines[2]).toBe(
    '08KI              P1551234.568      198765.432      -1.250          EP              ',
  );
});

test.each(['gsi', 'sdr'])('%s imports back', async (formatId) => {
  const {points} = preview((await exported(formatId)).bytes).listing;
  expect(
    points.map(({name, n, e, elev}) => [name, Number(n), Number(e), elev && Number(elev)]),
  ).toEqual([
    ['P1', 551234.568, 198765.432, -1.25],
    ['=1+1', 600000, 200000, null],
  ]);
});

test('names that an instrument cannot hold stay different from all others', () => {
  const names = fc.uniqueArray(
    fc.string({unit: fc.constantFrom(...'가나_1 '), minLength: 1, maxLength: 18}),
  );
  fc.assert(
    fc.property(names, (given) => {
      const fitted = given.map(instrumentNames(given.map((name) => ({name}))).nameOf);
      expect(new Set(fitted).size).toBe(given.length);
      fitted.forEach((name) => expect(name).toMatch(/^[!-~]{1,16}$/));
    }),
  );
});

test('KML and GeoJSON put longitude first, each with its own kind of height', async () => {
  const content = 'name,lat,lon,elevation,h\n<A&B>,38,127,31,55';
  const {text} = await exported('kml', {}, content);
  expect(text).toContain('<name>&lt;A&amp;B&gt;</name>');
  expect(text).toContain('<coordinates>127.000000000,38.000000000,31.000</coordinates>');
  expect(JSON.parse((await exported('geojson', {}, content)).text).features).toMatchObject([
    {geometry: {coordinates: [127, 38, 55]}, properties: {name: '<A&B>', elevation: 31}},
  ]);
});

test('DXF passes an audit, and GDAL reads back its coordinates, layers and Hangul @readback', async () => {
  const {bytes} = await exported('dxf', {}, POINTS.replace('P1', '도근1'));
  expect(auditDxf(bytes)).toContain('No errors found.');
  const features = readWithGdal(bytes);
  expect(features[0].geometry.coordinates).toEqual([198765.4324, 551234.5675, -1.25]);
  expect(features.map(({properties}) => properties)).toMatchObject([
    {Layer: 'ROAD-EDGE'},
    {Layer: 'NAMES', Text: '도근1'},
    {Layer: 'ELEVATIONS', Text: '-1.250'},
    {Layer: 'POINTS-NO-ELEVATION'},
    {Layer: 'NAMES', Text: '=1+1'},
  ]);
});

test('check shots are left out, and site coordinates make no KML', async () => {
  const {device, job, pointsOf} = await startJob({crsId: 'SITE'});
  await importInto(device, job, POINTS);
  const [{id}] = await pointsOf();
  await device.store.commit([{collection: 'points', id, patch: {kind: 'check'}}]);
  expect((await exportFrom(device, job, 'csv')).count).toBe(1);
  await expect(exportFrom(device, job, 'kml')).rejects.toThrow('exporting.nonePlaced.lat');
});

test('someone who was removed from the project can export, but not import', async () => {
  const {device, newJob} = await startJob();
  const project = await device.projects.create({name: 'Riverside', defaultCrsId: 'KR-TM-CENTRAL'});
  const job = await newJob({projectId: project.id});
  await importInto(device, job, POINTS);
  await device.projects.update(project.id, {removed: true});
  expect((await exportFrom(device, job, 'tribrach')).count).toBe(2);
  await expect(importInto(device, job, POINTS)).rejects.toThrow('store.readOnly');
});
