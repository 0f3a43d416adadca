import './realPdfkit.js';
import {buildDemoProject} from '../../../dev/demo/seed.js';
import {makePair} from '../../../src/survey/localization/pairs.js';
import {alignmentAlong} from '../../../src/survey/roads/polyline.js';
import {sectionTags} from '../../../src/survey/roads/sections.js';
import {auditDxf} from '../support/cadTools.js';
import {createTestDevice} from '../support/device.js';
import {dxfContents, misplacedWords, pdfPages, sheetRows} from '../support/readBack.js';
import {editJob} from '../support/records.js';
import {deliverablesOf} from '../support/reports.js';
import {openSite, ORIGIN, spot} from './site.js';

const textOf = (pdf) => pdfPages(pdf).join('\n');

describe.each([
  [
    'en',
    {
      results: 'Results',
      name: 'Point',
      north: 'Grid coordinates X (N) [m]',
      over: 'over',
      peg: '0+020.000',
    },
  ],
  [
    'ko',
    {
      results: '성과표',
      name: '측점',
      north: '투영평면좌표 X(N) 좌표 [m]',
      over: '초과',
      peg: 'No.1+0.000',
    },
  ],
])('the demo project in %s', (language, words) => {
  let points, made;
  beforeAll(async () => {
    const device = await createTestDevice();
    const job = await buildDemoProject(device);
    points = device.session.list().filter(({kind}) => kind !== 'check');
    made = await deliverablesOf(device, [job], {language});
  });

  test('the PDF has every point, the stakes and the sections, with nothing on top of anything @readback', () => {
    const text = textOf(made.pdf);
    for (const {name, n, e, elev} of points) {
      const row = text.match(new RegExp(`^${name} 37\\.\\d{8} 126\\.\\d{8} .*`, 'm'))[0].split(' ');
      [n, e, elev].forEach((value, i) =>
        expect(Math.abs(row[4 + i] - value)).toBeLessThan(0.00051),
      );
    }
    expect(text).toContain(
      `PILE2 551822.000 198102.000 33.000 PILE2-S1 -0.031 0.016 0.035 0.161 ${words.over}`,
    );
    expect(text).toContain(`Access road ${words.peg} S20-1 -8.000 31.359 30.754 0.605`);
    expect(text).toContain('EPSG:5186');
    expect(made.issueCount).toBe(2);
    expect(misplacedWords(made.pdf)).toEqual([]);
  });

  test('the DXF is sound, and has the points and lines in 3D on the layers of their codes @readback', () => {
    expect(auditDxf(made.dxf)).toContain('No errors found.');
    const drawn = dxfContents(made.dxf);
    expect(drawn.points.map(({coordinates}) => coordinates).sort()).toEqual(
      points.map(({n, e, elev}) => [e, n, elev].map(Number)).sort(),
    );
    expect(drawn.points.filter(({layer}) => layer === 'TREE')).toHaveLength(3);
    const building = drawn.lines.find(({layer}) => layer === 'BUILDING').coordinates;
    expect([building.length, building[0], building[4]]).toEqual([
      5,
      building[4],
      [198040, 551810, 32.018],
    ]);
    const texts = drawn.texts.map(({text}) => text);
    expect(texts).toEqual(
      expect.arrayContaining([...points.map(({name}) => name), '1:500 (A3)', words.peg]),
    );
  });

  test('the workbook has the same coordinates, as numbers @readback', () => {
    const rows = sheetRows(made.xlsx, words.results);
    expect(rows.map((row) => [row[words.name], row[words.north]]).sort()).toEqual(
      points.map(({name, n}) => [name, Number(n)]).sort(),
    );
  });
});

test('names stay whole and stay text @readback', async () => {
  const long = '한강대교 남단 교대 A1 기초 말뚝 '.repeat(3) + '끝';
  const names = ['007', '1E5', '=1+1', '__proto__', '{{count}}', 'W'.repeat(64), long, '%%d'];
  const site = await openSite({name: long + long.slice(0, 35)});
  for (const [i, name] of names.entries()) {
    await site.keyIn(name, spot(i * 10, i * 7), {code: name});
  }
  const {pdf, dxf, xlsx, files} = await deliverablesOf(site.device, [site.job], {
    project: {name: `../${long}`},
  });

  expect(
    sheetRows(xlsx, 'Results')
      .map((row) => row.Point)
      .sort(),
  ).toEqual([...names].sort());
  expect(auditDxf(dxf)).toContain('No errors found.');
  expect(dxfContents(dxf).texts.map(({text}) => text)).toEqual(
    expect.arrayContaining(names.slice(0, -1)),
  );
  expect(pdfPages(pdf)[1].match(/W/g)).toHaveLength(2 * 64);
  expect(misplacedWords(pdf)).toEqual([]);
  expect(files[0].name).toMatch(/^_한강대교 [^/]* 2027-01-08\.pdf$/);
});

test('a long table repeats its header on numbered pages, and a crowded plan hides labels but loses none @readback', async () => {
  const site = await openSite();
  for (let i = 0; i < 120; i += 1) {
    await site.shoot(`P${i + 1}`, spot(i < 60 ? i / 100 : i, (i % 2) / 10));
  }
  await site.keyIn('Mistyped', spot(-100_000, 0));
  const {pdf, dxf} = await deliverablesOf(site.device, [site.job]);

  const pages = pdfPages(pdf);
  pages.forEach((page, i) => expect(page).toContain(`Page ${i + 1} of ${pages.length}`));
  const listing = pages.filter((page) => /^P\d+ 37\./m.test(page));
  expect(listing.length).toBeGreaterThan(2);
  listing.forEach((page) => expect(page).toContain('Grid coordinates'));
  expect(listing.join('\n').match(/^P\d+(?= 37\.)/gm)).toEqual(
    Array.from({length: 120}, (_, i) => `P${i + 1}`),
  );
  expect(pages.at(-1)).toContain('1 distant point lies outside');
  expect(misplacedWords(pdf)).toEqual([]);

  expect(auditDxf(dxf)).toContain('No errors found.');
  const labels = dxfContents(dxf).texts.filter(({layer}) => layer.startsWith('NAMES'));
  expect(labels).toHaveLength(121);
  expect(new Set(labels.map(({layer}) => layer))).toEqual(new Set(['NAMES', 'NAMES-CROWDED']));
});

test('only jobs in one frame are drawn together @readback', async () => {
  const device = await createTestDevice();
  const jobs = [];
  for (const [i, crsId] of [
    'KR-TM-CENTRAL',
    'KR-TM-CENTRAL',
    'KR-TM-WEST',
    'SITE',
    'SITE',
  ].entries()) {
    const site = await openSite({name: `Job ${i}`, crsId}, device);
    await site.keyIn(`P${i}`, spot(i, i));
    jobs.push(site.job);
  }
  const {files, pdf} = await deliverablesOf(device, jobs);
  const namesIn = ({bytes}) =>
    dxfContents(bytes)
      .texts.filter(({layer}) => layer === 'NAMES')
      .map(({text}) => text)
      .sort();

  expect(
    files
      .filter(({kind}) => kind === 'dxf')
      .map(namesIn)
      .sort(),
  ).toEqual([['P0', 'P1'], ['P2'], ['P3'], ['P4']]);
  expect(new Set(files.map(({name}) => name)).size).toBe(6);
  expect(pdfPages(pdf).filter((page) => page.includes('Legend'))).toHaveLength(4);
});

test('a localization is reported with its residuals, and site coordinates under no national name @readback', async () => {
  const site = await openSite();
  const pairs = [];
  for (const [i, [north, east, elev]] of [
    [0, 0, 10],
    [100, 0, 10],
    [0, 100, 10.09],
  ].entries()) {
    const known = {id: `known${i}`, name: `CP${i}`, n: 1000 + north, e: 2000 + east, elev};
    pairs.push(makePair(known, await site.shoot(`G${i}`, spot(north, east))));
  }
  const localization = {pairs, site: true, holdScale: false, controlCrsId: site.job.crsId};
  await site.device.store.commit([editJob(site.job, {localization, localizationId: 'fit'})]);
  const {pdf} = await deliverablesOf(site.device, [site.job]);

  const text = textOf(pdf);
  expect(text).toContain('CP2 G2 Horizontal and vertical 0.000 0.000 0.000 0.060');
  expect(text).toContain('Vertical shift dH [m] -25.970');
  expect(text).toMatch(/^G1 .* 1100\.000 2000\.000 10\.030/m);
  expect(text).toContain('Transverse Mercator, origin 38°, 127°');
  expect(text).not.toContain('EPSG');
});

test('site coordinates that nothing ties to the Earth are listed under no ellipsoid @readback', async () => {
  const site = await openSite({crsId: 'SITE'});
  await site.keyIn('K1', {n: 10, e: 20, elev: '3'});
  const text = textOf((await deliverablesOf(site.device, [site.job])).pdf);

  expect(text).toMatch(/^K1 10\.000 20\.000 3\.000/m);
  expect(text).not.toContain('GRS80');
});

test('a long road has profile sheets where it was surveyed @readback', async () => {
  const site = await openSite();
  const {alignments, session} = site.device;
  const vertices = [0, 3000].map((north) => ({...spot(north, 0), elev: 36}));
  const [road] = await alignments.save([
    alignmentAlong({name: 'Road', crsId: site.job.crsId, vertices}),
  ]);
  for (const station of [600, 700]) {
    const draft = sectionTags(session.state.getState().frame, road, station, spot(station, 0));
    await site.shoot(`S${station}`, spot(station, 0), {draft});
  }
  const text = textOf((await deliverablesOf(site.device, [site.job])).pdf);

  expect(text.match(/\S+ ~ \S+/g)).toEqual(['0+500.000 ~ 1+000.000']);
});

test('a report needs a point, and a check shot is none @readback', async () => {
  const site = await openSite();
  await site.check({...ORIGIN, name: 'BM1', origin: 'reference'}, ORIGIN);
  await expect(deliverablesOf(site.device, [site.job])).rejects.toMatchObject({
    key: 'reports.noPoints',
  });
});
