import {misplacedWords, pdfPages, sheetRows} from '../unit/support/readBack.js';
import {checkOn, chooseProfile} from './support/checks.js';
import {expect, test} from './support/fixtures.js';
import {startCorrections} from './support/instruments.js';
import {measureAt} from './support/points.js';
import {generateReport, runQualityCheck, takeReport} from './support/report.js';

const MARK = {n: 551800, e: 198000};
const CONTROL = {n: 551850, e: 198040};

const east = (metres) => ({...MARK, e: MARK.e + metres});

/** On a survey screen: presses `button`, is asked for a check, and makes it. */
const checkWhenAsked = async (phone, button, demand) => {
  await phone.tap(button);
  await phone.see('A check is due');
  await phone.see(demand);
  await phone.tap('Check now');
  await phone.standAt(MARK);
  await checkOn(phone, {known: 'BM1'});
  await phone.backTo(button);
};

const observeControl = async (phone) => {
  for (const session of [1, 2, 3]) {
    await phone.standAt({...CONTROL, n: CONTROL.n + 0.004 * session});
    await phone.tap(`Session ${session}`);
    await phone.see(session < 3 ? `Sessions observed: ${session} of 3` : 'Annex 39 checklist');
  }
  const answer = (question, name) =>
    phone.control('radiogroup', question).getByRole('radio', {name}).click();
  await answer(/sky open/, 'Yes');
  await answer(/antenna height/, 'Yes');
  await answer(/reinitialize/, 'No');
  await phone.tap('Save');
};

test('a public survey day: a failed closing check marks the points since the reconnection @readback', async ({
  phone,
  sim,
}) => {
  // A second of GNSS time an epoch, so that the rules' waits pass quickly.
  sim.receiver.set({timeScale: 10});
  await phone.startSurvey();
  await chooseProfile(phone, 'Korean public survey');
  await startCorrections(phone, sim);
  await phone.keyIn({name: 'BM1', ...MARK});
  await phone.nextEpochs(21);

  await phone.tap('Control point');
  await checkWhenAsked(phone, 'Session 1', /before work \(Art\. 204\)/);
  await observeControl(phone);
  await phone.backTo();
  await phone.tap('Topo survey');
  await measureAt(phone, 'P1', east(10));
  await measureAt(phone, 'P2', east(20));

  sim.caster.dropLink();
  await phone.see(/^The caster reconnected/);
  await checkWhenAsked(phone, 'Measure', /^The caster reconnected/);
  await measureAt(phone, 'P3', east(30));
  await measureAt(phone, 'P4', east(40));
  await phone.backTo();

  await phone.tap('Check shot');
  await phone.standAt(east(0.12));
  await checkOn(phone, {known: 'BM1', verdict: 'failed'});
  await phone.backTo();

  await runQualityCheck(phone, '3 issues');
  await expect(phone.page.getByRole('button', {name: /Art\. 204/})).toHaveText([
    /P3Repeat this point/,
    /P4Repeat this point/,
    /BM1This check is over tolerance/,
  ]);
  await phone.tap('All reports');
  await phone.choose('Language', '한국어');
  await generateReport(phone);
  const {pdf, xlsx} = await takeReport(phone);

  expect(sheetRows(xlsx, '품질 점검 결과').map((row) => row.측점)).toEqual(['P3', 'P4', 'BM1']);
  expect(sheetRows(xlsx, '점검 기록').map((row) => row.판정)).toEqual(['합격', '합격', '불합격']);
  const [checklist, record] = ['[별표 39]', '[별표 40]'].map((label) =>
    pdfPages(pdf).find((page) => page.trim().startsWith(label)),
  );
  expect(checklist).toContain('측점번호 CP1');
  const markOf = (item) => checklist.match(new RegExp(`^${item}\\b.*?([○×])`, 'm'))?.[1] ?? '-';
  expect(Array.from({length: 12}, (_, i) => markOf(i + 1)).join('')).toBe('○○-○○○○○×○○○');
  expect(record.match(/^\w+ \d(?= \d\d:)/gm)).toEqual([
    'BM1 1',
    'CP1 1',
    'CP1 2',
    'CP1 3',
    'P1 1',
    'P2 1',
    'BM1 1',
    'P3 1',
    'P4 1',
    'BM1 1',
  ]);
  expect(record).toContain('198040.000 / 551850.012 / 60.000 198040.000 / 551850.008 / 60.000');
  expect(misplacedWords(pdf)).toEqual([]);
});
