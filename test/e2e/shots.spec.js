import {importPoints} from './support/exchange.js';
import {expect, test} from './support/fixtures.js';
import {measureAt} from './support/points.js';
import {tapPlanCentre} from './support/stakeout.js';
import {shareJob} from './support/sync.js';

const MARK = {n: 551800, e: 198000};

test('Back on a question does not throw a measured shot away', async ({phone, sim}) => {
  // In the browser, Escape is what Back is to a dialog on Android.
  const pressBack = () => phone.page.keyboard.press('Escape');
  await phone.startSurvey();
  await phone.tap('Topo survey');
  await measureAt(phone, 'P1', MARK);
  await expect(phone.input('Point name')).toHaveValue('P2');
  sim.receiver.set({fix: 'float'});
  await phone.see('float');
  await phone.fill({'Point name': 'P1', Code: 'NAIL bent'});
  await phone.tap('Code grid', 'switch');
  await phone.tap('Measure NAIL');

  await phone.see('Store this shot?');
  await pressBack();
  await phone.tap('Store marked');
  await phone.see('P1 already exists');
  await pressBack();
  await phone.tap('Rename');
  await phone.input('New name').waitFor();
  await pressBack();
  await phone.tap('Rename');
  await phone.tap('Store');
  await phone.tap('Points');
  await phone.see('P2 · NAIL bent');
});

test('a control point’s sessions are corrected together, and not dropped unasked', async ({
  phone,
}) => {
  await phone.startSurvey();
  await phone.tap('Control point');
  for (const session of [1, 2]) {
    await phone.standAt({...MARK, n: MARK.n + session / 100});
    await phone.tap(`Session ${session}`);
    await phone.control('button', `Session ${session + 1}`).waitFor();
  }
  await phone.see('2 sessions agree.');
  await phone.inspect('control');
  await phone.back();

  await phone.tap('Points');
  await phone.tapRow('CP1');
  await phone.tap('Edit');
  await phone.fill({'Pole height': '1.8'});
  await phone.tap('Save');
  await phone.seeFigures({Northing: '551800.015', 'Ellipsoidal h': '60.200'});

  await phone.tap('Measure again');
  await phone.tap('Measure');
  await phone.see(/Overwrite drops its 2 sessions/);
});

test('a check on the wrong mark marks the shots until it is deleted', async ({phone}) => {
  await phone.startSurvey();
  await phone.tap('Topo survey');
  await measureAt(phone, 'P1', MARK);
  await phone.back();
  await phone.tap('Check shot');
  await tapPlanCentre(phone);
  await phone.control('button', 'Known point: P1').waitFor();
  await phone.standAt({...MARK, e: MARK.e + 3});
  await phone.tap('Check');
  await phone.see('1 point to repeat');
  await phone.inspect('check-failed');
  await phone.tapRow('P1');
  await phone.see('Repeat this point: a check beside it failed');
  await phone.back();

  await phone.tap('Wrong mark? Delete this check');
  await phone.see('Delete the check on P1?');
  await phone.tap('Delete');
  await phone.control('button', 'Check').waitFor();
  await phone.back();
  await phone.tap('Points');
  await phone.see('1 point');
  await phone.control('button', /^P1 fixed/).waitFor();
});

test('a long list scrolls on and on, and stays small under the point that it opens', async ({
  phone,
}) => {
  await phone.tapRow('Local jobs');
  await phone.createJob({crsId: 'KR-TM-CENTRAL'});
  const row = (_, i) => `Q${i},${MARK.n + i},${MARK.e},35,GL`;
  await importPoints(phone, Array.from({length: 2000}, row));
  await phone.tap('Points');
  const rows = phone.page.getByText(/^Q\d+ · GL$/);
  const inTheMiddle = phone.control('button', /^Q(9|10)\d\d /);
  await rows.first().hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 4000);
    await expect(inTheMiddle).toBeVisible({timeout: 200});
  }).toPass({intervals: [0]});

  await inTheMiddle.click();
  await phone.seeFigures({Elevation: '35.000'});
  expect(await rows.count()).toBeLessThan(2000);
});

test('a keyed point’s elevation can be given later', async ({phone}) => {
  await phone.createProject();
  await phone.createJob();
  await phone.keyIn({name: 'BM1', ...MARK});
  await phone.tap('Points');
  await phone.tapRow('BM1');
  await phone.tap('Edit');
  await phone.fill({Elevation: '36,5'});
  await phone.tap('Save');
  await phone.seeFigures({Northing: '551800.000', Elevation: '36.500'});
});

test('a job that the lead deletes under a crew comes back with their shots', async ({
  phone: lead,
  newPhone,
}) => {
  const crew = await shareJob(lead, newPhone);
  await crew.connectReceiver();
  await crew.tap('Topo survey');
  await crew.setAirplaneMode(true);
  await crew.fill({'Point name': 'A1'});
  await measureAt(crew, 'A1', MARK);

  await lead.back();
  await lead.tap('Options for Day 1');
  await lead.tap('Delete job');
  await lead.tap('Delete');
  await lead.see('No jobs yet');
  await crew.setAirplaneMode(false);
  await crew.see(/^This job was deleted/);
  await expect(crew.control('button', 'Measure')).toBeDisabled();
  await crew.inspect('topo-job-deleted');

  await lead.tap('Project menu');
  await lead.tap('Deleted jobs');
  await lead.inspect('jobs-deleted');
  await lead.tap('Restore Day 1');
  await expect(crew.control('button', 'Measure')).toBeEnabled();
  await lead.back();
  await lead.tapRow('Day 1');
  await lead.see('1 point');
});
