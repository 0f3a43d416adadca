import {checkOn} from './support/checks.js';
import {expect, test} from './support/fixtures.js';
import {measureAt} from './support/points.js';

const MARK = {n: 551800, e: 198000};

test('a failed check names its likely cause', async ({phone}) => {
  await phone.startSurvey();
  await phone.keyIn({name: 'OLD', n: MARK.n - 100_000, e: MARK.e});
  await phone.standAt(MARK);
  await phone.tap('Check shot');
  await checkOn(phone, {known: 'OLD', verdict: 'failed'});
  await phone.see(/false northing/);
  await phone.seeFigures({ΔN: '100000.000', ΔE: '0.000', ΔH: '—'});
});

test('a taken name can be stored as a check, or as another observation', async ({phone}) => {
  await phone.startSurvey();
  await phone.tap('Topo survey');
  await measureAt(phone, 'P1', MARK);
  await phone.standAt({...MARK, n: MARK.n + 0.02});
  const measureAgain = async (choice) => {
    await expect(phone.input('Point name')).toHaveValue('P2');
    await phone.fill({'Point name': 'P1'});
    await phone.tap('Measure');
    await phone.tap(choice);
  };

  await measureAgain('Store as check');
  await phone.see('The check passed');
  await phone.seeFigures({ΔN: '0.020', ΔH: '0.000'});
  await phone.tap('Done');

  await measureAgain('Add as another observation');
  await expect(phone.input('Point name')).toHaveValue('P2');
  await phone.tap('Points');
  await phone.tap(/^P1 fixed/);
  await phone.seeFigures({Northing: '551800.010', 'Largest difference, H / V': '20 / 0 mm'});
});

test('Before you leave lists what is open, and each row leads to its cure', async ({
  phone,
  sim,
}) => {
  await phone.startSurvey();
  await phone.keyIn({name: 'BM1', ...MARK});
  await phone.tap('Topo survey');
  sim.receiver.set({fix: 'float'});
  await phone.see('float');
  await phone.tap('Measure');
  await phone.tap('Store marked');
  await phone.see('Stored P1');
  sim.receiver.set({fix: 'fixed'});
  await phone.back();

  await phone.tap('Before you leave');
  await phone.see('Still to do');
  await phone.inspect('before-you-leave');
  await phone.tapRow('Float and single points');
  await phone.tapRow('P1');
  await phone.tap('Measure again');
  await phone.inspect('measure-again');
  await phone.tap('Measure');
  await phone.see('fixed');
  await phone.control('button', 'Delete').waitFor();
  await phone.back();

  await phone.tapRow('Shots since your last check');
  await phone.standAt(MARK);
  await checkOn(phone, {known: 'BM1'});
  await phone.tap('Done');
  await phone.see('Ready to leave');
});
