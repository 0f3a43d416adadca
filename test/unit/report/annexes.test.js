import './realPdfkit.js';
import {checklistOf} from '../../../functions/src/report/tables/annex39.js';
import {createI18n} from '../../../src/config/i18n.js';
import {withObservation} from '../../../src/survey/observations.js';
import {misplacedWords, pdfPages, sheetRows} from '../support/readBack.js';
import {deliverablesOf} from '../support/reports.js';
import {openSite, ORIGIN, spot} from './site.js';

const {t} = createI18n('en');
const NETWORK = {mountpoint: 'VRS-RTCM32', receiver: 'Rover 1'};
const ALL_YES = {skyOpen: true, noInterference: true, heightConfirmed: true, reinitialized: true};

/** A control point of three sessions, 0, 6 and `north` millimetres north of the origin. */
const observeControl = async ({answers = null, north = 12, ...lastSession} = {}) => {
  const site = await openSite({ruleProfile: 'krPublic', hTolM: '0.05', vTolM: '0.1'});
  const {points} = site.device;
  let point = await site.shoot('CP1', ORIGIN, {
    ...NETWORK,
    draft: {kind: 'control', useMean: true, answers},
  });
  point = await points.edit(point, withObservation(point, site.observe(spot(0.006, 0), NETWORK)));
  const last = site.observe(spot(north / 1000, 0), {...NETWORK, ...lastSession});
  return {...site, point: await points.edit(point, withObservation(point, last))};
};

test.each([
  ['all is well', {answers: ALL_YES}, 'YYYYYYYYYYYY'],
  ['the surveyor answered nothing', {}, 'Y---YYYY-YYY'],
  ['the surveyor said no', {answers: {skyOpen: false, reinitialized: false}}, 'YN--YYYYNYYY'],
  ['the sessions disagree', {answers: ALL_YES, north: 80}, 'YYYYYYYYNYYY'],
  [
    'the sky was poor',
    {answers: ALL_YES, pdop: 3.1, satellites: 6, correctionAgeS: 3},
    'YYYYNNNYYYYY',
  ],
  ['a session was float', {answers: ALL_YES, solution: 'float', sigmaN: '0.2'}, 'YYYYYYYNYYNN'],
  [
    'the receiver told little',
    {answers: ALL_YES, mountpoint: null, correctionAgeS: null, pdop: null, sigmaU: null},
    '-YYY-Y-YYNY-',
  ],
])('Annex 39 when %s', async (_, conditions, expected) => {
  const {device, job, point} = await observeControl(conditions);
  const answers = checklistOf(t, await device.points.load(job.id), point);
  expect(answers.map(({answer}) => ({true: 'Y', false: 'N', null: '-'})[answer]).join('')).toBe(
    expected,
  );
});

test.each([
  ['ko', '관측기록부'],
  ['en', 'observation record'],
])(
  'Annex 40 in %s has each session and their mean, on a form for each antenna height @readback',
  async (language, title) => {
    const site = await observeControl();
    await site.shoot('P1', spot(10, 10), {...NETWORK, poleHeightM: '1.8'});
    const {pdf} = await deliverablesOf(site.device, [site.job], {language});

    const [control, detail, ...more] = pdfPages(pdf).filter(
      (page) => page.includes(title) && page.includes('E/X'),
    );
    expect(control).toContain(
      'CP1 1 09:01:00 09:01:10 1.4 18 0.8 0.6 2.0 198000.000 / 551800.000 / 60.000',
    );
    expect(control).toContain('198000.000 / 551800.012 / 60.000 198000.000 / 551800.006 / 60.000');
    expect([control, detail].map((page) => page.match(/\( (\S+) m \)/)[1])).toEqual([
      '2.000',
      '1.800',
    ]);
    expect(more).toEqual([]);
    expect(misplacedWords(pdf)).toEqual([]);
  },
);

test('the workbook has the sessions as numbers @readback', async () => {
  const {device, job} = await observeControl();
  const rows = sheetRows((await deliverablesOf(device, [job])).xlsx, 'GNSS observations');
  expect(rows.map((row) => row['Observed (m) N'])).toEqual([551800, 551800.006, 551800.012]);
});
