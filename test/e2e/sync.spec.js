import {db} from '../../functions/src/admin.js';
import {createAccount, expect, test} from './support/fixtures.js';
import {shareJob} from './support/sync.js';

const at = (name, n = '551000') => ({name, n, e: '198000', elev: '30'});

const projectOf = async ({account}) =>
  (await db().collection('projects').where('ownerId', '==', account.uid).get()).docs[0].ref;

const serverPoints = async (lead) =>
  (await (await projectOf(lead)).collection('points').get()).docs.map((point) => point.data());

const edit = async (phone, values) => {
  await phone.tap('Edit');
  await phone.fill(values);
  await phone.tap('Save');
  await phone.seeNoDialog();
};

test('acceptance 2: an offline job is pending, then synced; the next account sees none of it', async ({
  phone,
}) => {
  await phone.setAirplaneMode(true);
  await phone.createProject();
  await phone.createJob({crsId: 'UTM-52N'});
  await phone.keyIn(at('K1', '4150000.125'));
  await phone.see('pending');
  await phone.restart();
  await phone.backTo('Settings');
  await phone.tap('Sync');
  await phone.see('New project, not on the server yet');
  await phone.inspect('sync-unsent');
  await phone.back();
  await phone.tapRow('Riverside');
  await phone.see('pending');

  await phone.setAirplaneMode(false);

  await phone.see('synced');
  expect(await serverPoints(phone)).toMatchObject([{name: 'K1', n: '4150000.125'}]);

  await phone.backTo('Settings');
  await phone.tap('Settings');
  await phone.tapRow('Sign out');
  await phone.see('Sign out?');
  await phone.tap('Sign out');
  await phone.signIn(await createAccount());
  await phone.see('No projects yet — create one');
  await expect(phone.page.getByText(/Riverside|Day 1/)).toHaveCount(0);
});

test('acceptance 9: a lead and a member share points and settle a conflict', async ({
  phone: lead,
  newPhone,
}) => {
  test.slow();
  const crew = await shareJob(lead, newPhone);
  await crew.keyIn(at('A1'));
  await crew.tap('Points');
  await lead.keyIn(at('L1'));
  await crew.tapRow('L1');
  await crew.see('Only Lead or a lead can edit or delete this point.');
  await expect(crew.control('button', 'Delete')).toBeDisabled();
  await crew.back();

  await lead.tap('Points');
  await lead.tapRow('A1');
  await crew.setAirplaneMode(true);
  await edit(lead, {Northing: '551000.012'});
  await crew.tapRow('A1');
  await edit(crew, {Code: 'NAIL'});
  await Promise.all(
    [lead, crew].map((phone) => phone.backTo().then(() => phone.keyIn(at('P101')))),
  );
  await expect.poll(() => serverPoints(lead)).toHaveLength(3);
  await crew.setAirplaneMode(false);

  await crew.backTo('New job');
  await crew.see('2 items need your decision');
  await crew.tap('Review');
  await crew.see('Same name');
  await crew.inspect('sync');
  await crew.tap('Rename');
  await expect(crew.input('New name')).toHaveValue('P102');
  await crew.tap('Save');
  await crew.tapRow('Point A1');
  await expect(crew.control('row', 'Who You Lead')).toBeVisible();
  await expect(crew.control('row', 'N ≠ 551000.000 551000.012 +12 mm')).toBeVisible();
  await crew.inspect('conflict');
  await crew.tap('Keep mine');
  await crew.see('All your project work is on the server');

  await lead.tap('Points');
  await lead.control('button', /^P102/).waitFor();
  await lead.tapRow('A1');
  await lead.seeFigures({Northing: '551000.000'});
  await lead.tap('History');
  const dropped = lead.control('group', 'Not kept in a conflict').locator('..');
  await dropped.waitFor();
  await lead.inspect('point-history');
  await dropped.getByRole('button', {name: 'Restore'}).click();
  await expect
    .poll(() => serverPoints(lead))
    .toContainEqual(expect.objectContaining({name: 'A1', n: '551000.012', code: ''}));
});

test("rejected work can be retried, and a removed member's work exported", async ({
  phone: lead,
  newPhone,
}) => {
  test.slow();
  const crew = await shareJob(lead, newPhone);
  const membership = (await projectOf(lead)).collection('members').doc(crew.account.uid);
  await membership.update({role: 'lead'});
  await lead.keyIn(at('L1'));
  await crew.tap('Points');
  await crew.tapRow('L1');
  await crew.setAirplaneMode(true);
  await edit(crew, {Code: 'NAIL'});
  await membership.update({role: 'member'});
  await crew.setAirplaneMode(false);
  await crew.backTo('New job');
  await crew.tap('Review');
  await crew.see('Only a lead of this project can do that.');
  await crew.inspect('sync-rejected');
  await membership.update({role: 'lead'});
  await crew.tap('Retry');
  await crew.see('All your project work is on the server');
  expect(await serverPoints(lead)).toMatchObject([{code: 'NAIL'}]);

  await crew.back();
  await crew.tapRow('Day 1');
  await crew.setAirplaneMode(true);
  await crew.keyIn(at('A1', '551001.5'));
  await lead.backTo('New job');
  await lead.tap(/Members/, 'tab');
  await lead.tap('Options for Crew A');
  await lead.text('Remove from project').click();
  await lead.tap('Remove');
  await expect.poll(async () => (await membership.get()).get('active')).toBe(false);
  await crew.setAirplaneMode(false);
  await crew.backTo('Settings');
  await crew.tap('Sync');
  await crew.see(/You are no longer a member of this project/);
  await crew.inspect('sync-removed');
  await crew.tap('Export Day 1');
  expect(String((await crew.takeFile('Points as CSV')).bytes)).toContain(
    'A1,551001.500,198000.000',
  );
});
