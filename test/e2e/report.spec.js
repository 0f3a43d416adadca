import {projectRef} from '../../functions/src/admin.js';
import {newRecord} from '../../functions/src/sync/envelope.js';
import {projectsOf} from '../../functions/src/team/roster.js';
import {auditDxf} from '../unit/support/cadTools.js';
import {dxfContents, pdfPages, sheetRows} from '../unit/support/readBack.js';
import {expect, test} from './support/fixtures.js';
import {measureAt} from './support/points.js';
import {
  acceptIssue,
  generateReport,
  readingBack,
  runQualityCheck,
  takeReport,
} from './support/report.js';

const placeOf = (number) => ({n: 551800.125 + 10 * number, e: 198000.25 + number ** 2});

test('acceptance check 11: one float point among five is one issue, and the report is done', async ({
  phone,
  sim,
}) => {
  await phone.startSurvey();
  await phone.tap('Topo survey');
  for (const number of [1, 2, 3, 4]) await measureAt(phone, `P${number}`, placeOf(number));
  sim.receiver.set({fix: 'float'});
  await phone.standAt(placeOf(5));
  await phone.tap('Measure');
  await phone.tap('Store marked');
  await phone.see('Stored P5');
  await phone.back();

  await runQualityCheck(phone, '1 issue');
  await phone.see('5 points checked');
  await phone.inspect('quality');
  await phone.tapRow('P5 • The solution is float, not fixed');
  await phone.inspect('quality-issue');
  await phone.tapRow('Open the point');
  await phone.seeFigures({Northing: '551850.125', Easting: '198025.250'});
  await phone.back();

  await generateReport(phone);
  const {pdf, dxf, xlsx} = await takeReport(phone);
  await phone.inspect('reports');
  await readingBack(() => {
    expect(pdfPages(pdf).join('\n')).toMatch(/^P5 .* 551850\.125 198025\.250 .* float$/m);
    expect(auditDxf(dxf)).toContain('No errors found.');
    const inWorkbook = sheetRows(xlsx, 'Results').map((row) =>
      ['Y (E)', 'X (N)'].map((axis) => row[`Grid coordinates ${axis} [m]`]),
    );
    const stood = [1, 2, 3, 4, 5]
      .map(placeOf)
      .map(({n, e}) => [expect.closeTo(e, 3), expect.closeTo(n, 3)]);
    expect(dxfContents(dxf).points.map(({coordinates}) => coordinates.slice(0, 2))).toEqual(stood);
    expect(inWorkbook).toEqual(stood);
  });

  await phone.setAirplaneMode(true);
  await phone.see(/^A new report needs a connection/);
  expect((await takeReport(phone)).pdf.equals(pdf)).toBe(true);
});

test('offline, an issue is accepted with a reason, or mended by staking again', async ({phone}) => {
  const target = placeOf(0);
  await phone.startSurvey();
  await phone.setAirplaneMode(true);
  await phone.keyIn({name: 'K1', ...target});
  await phone.tap('Points');
  await phone.tapRow('K1');
  await phone.tap('Stake');
  await phone.standAt({...target, n: target.n + 0.05});
  await phone.tap('Stake');
  await phone.see('Staked as K1-S1');
  await phone.backTo();

  await runQualityCheck(phone, '1 issue');
  await phone.see('Staked 0.050 m from its target, tolerance 0.020 m');
  await acceptIssue(phone, 'K1-S1', 'Rock at the spot');
  await phone.see('Ready to deliver');
  await phone.inspect('quality-clear');
  await phone.tap('Accepted (1)', 'radio');
  await phone.tap(/^K1-S1 .*Rock at the spot/);
  await phone.tapRow('Withdraw the acceptance');
  await phone.see('1 issue');

  await phone.tapRow('K1-S1');
  await phone.tapRow('Stake again');
  await phone.standAt(target);
  await phone.tap('Stake');
  await phone.see('Staked as K1-S2');
  await phone.back();
  await phone.see('No open issues');
});

test('a run that died shows as failed, and Retry finishes it', async ({phone}) => {
  await phone.createProject();
  await phone.createJob();
  await phone.keyIn({name: 'K1', ...placeOf(0)});
  await phone.see('synced');
  await runQualityCheck(phone, 'No open issues');
  await phone.tap('All reports');
  await phone.see('No reports yet');

  const [{id: projectId}] = (await projectsOf(phone.account.uid).get()).docs;
  const jobIds = (await projectRef(projectId).collection('jobs').get()).docs.map(({id}) => id);
  const run = {
    id: 'run',
    projectId,
    jobIds,
    language: 'en',
    runId: 'first',
    status: 'pending',
    percent: 40,
    files: [],
  };
  const ref = projectRef(projectId).collection('reports').doc(run.id);
  await ref.set(newRecord(run, phone.account.uid));
  await expect(phone.control('progressbar', 'Making the report')).toHaveAttribute(
    'aria-valuenow',
    '40',
  );

  await ref.set({...newRecord(run, phone.account.uid), rev: 2, updatedAt: 1});
  await phone.see('The server stopped before the report was finished.');
  await phone.inspect('reports-failed');
  await phone.tap('Retry');
  await phone.see('done');
  await expect(phone.text('failed')).toHaveCount(0);
});
