import {randomUUID} from 'node:crypto';
import {auth} from '../../functions/src/admin.js';
import {resetPasswordByLink} from '../cloud/support/mail.js';
import {createAccount, expect, test} from './support/fixtures.js';
import {certify, signOut, signUp, verifyEmail} from './support/team.js';

const createLocalJob = async (phone, name) => {
  await phone.tapRow('Local jobs');
  await phone.createJob({name, crsId: 'UTM-52N'});
  await phone.backTo('Settings');
};

test('a new user is introduced, signs up, waits, and is certified', async ({newPhone}) => {
  const phone = await newPhone();
  for (const [page, button] of ['Next', 'Next', 'Get started'].entries()) {
    await phone.control('img', `Page ${page + 1} of 3`).waitFor();
    await phone.inspect(`onboarding-${page + 1}`);
    await phone.tap(button);
  }

  const account = {
    displayName: 'Crew B',
    email: `${randomUUID().slice(0, 8)}@example.test`,
    password: randomUUID(),
  };
  await signUp(phone, account);
  await phone.inspect('pending');
  await expect(phone.control('button', 'New project')).toHaveCount(0);
  await verifyEmail(phone);

  const office = await newPhone();
  await office.signIn(await createAccount({displayName: 'Office', admin: true}));
  await certify(office, account);
  await office.tap(/^Certified/, 'radio');
  await office.inspect('admin');

  await phone.tap('Check again');
  await phone.see('No projects yet — create one');
});

test('a wrong password is refused, and the reset link sets another', async ({newPhone}) => {
  const [phone, {email}] = await Promise.all([newPhone(), createAccount()]);
  const password = randomUUID();
  await phone.tap('Skip');
  await phone.tap('Create account');
  await phone.see('Your name');
  await phone.inspect('sign-up');
  await phone.back();
  await phone.fill({'E-mail': email, Password: password});
  await phone.tap('Sign in');
  await phone.see('Wrong e-mail or password');
  await phone.inspect('sign-in');

  await phone.tap('Forgot your password?');
  await phone.tap('Send link');
  await phone.see('Check your inbox');
  await phone.inspect('reset-password');
  await resetPasswordByLink(email, password);
  await phone.tap('Back to sign in');
  await phone.signIn({email, password});
});

test('neither an unreachable service nor a revoked session locks the work away', async ({
  phone,
}) => {
  await createLocalJob(phone, 'Fence line');
  await phone.setUnreachable(true);
  await phone.restart();
  await phone.see('Fence line');
  await expect(phone.page.getByRole('alert').filter({hasText: /reach/})).toBeVisible();

  await auth().updateUser(phone.account.uid, {disabled: true});
  await phone.setUnreachable(false);
  await phone.restart();
  await phone.see('Sign in again');
  await phone.see('Fence line');
  await phone.inspect('session-lost');

  await auth().updateUser(phone.account.uid, {disabled: false});
  await phone.tap('Sign in again');
  await phone.fill({Password: phone.account.password});
  await phone.tap('Sign in');
  await expect(phone.text('Sign in again')).toHaveCount(0);
  await phone.see('Fence line');
});

test('a second account sees nothing of the first, whose unsent work waits', async ({phone}) => {
  const first = phone.account;
  await createLocalJob(phone, 'Fence line');
  await phone.setAirplaneMode(true);
  await phone.createProject('Riverside');
  await phone.createJob();
  await phone.backTo('Settings');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.see(/changes have not reached the server/);
  await phone.tap('Sign out');
  await phone.see('Welcome');

  await phone.setAirplaneMode(false);
  await phone.signIn(await createAccount());
  await phone.see('No projects yet — create one');
  await expect(phone.text('Continue surveying')).toHaveCount(0);
  await phone.tapRow('Local jobs');
  await phone.see('No local jobs yet');
  await phone.inspect('local-jobs');
  await phone.back();
  await signOut(phone);

  await phone.signIn(first);
  await phone.tapRow('Riverside');
  await phone.see('synced');
});

test('deleting an account erases it from the server and the device', async ({phone}) => {
  const {uid, email, password} = phone.account;
  await createLocalJob(phone, 'Fence line');
  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.see('1 local job exists only on this device. Export it first.');
  await phone.inspect('delete-account');
  await phone.fill({Password: password});
  await phone.tap('Delete account');
  await phone.tap('Delete for good');
  await phone.see('Welcome');

  // Only an account with the same id could open what was left behind.
  await auth().createUser({uid, email, password});
  await phone.signIn({email, password});
  await phone.tapRow('Local jobs');
  await phone.see('No local jobs yet');
});

test('settings outlive a restart, and lead to help and the licences', async ({phone}) => {
  await phone.tap('Settings');
  await phone.inspect('settings');
  await phone.tap('Change your name');
  await phone.fill({'Your name': 'Crew C'});
  await phone.tap('Save');
  await phone.tapRow('Point-name prefix');
  await phone.fill({'Point-name prefix': 'C1'});
  await phone.tap('Save');
  await phone.see(/do not end with a digit/);
  await phone.fill({'Point-name prefix': 'C-'});
  await phone.tap('Save');
  await phone.tap(/^Spoken prompts/, 'switch');

  await phone.tap('Help');
  await phone.tap('Why does the solution stay float?');
  await phone.inspect('help');
  await phone.back();
  await phone.tap('About');
  await phone.inspect('about');
  await phone.tapRow('Open-source licences');
  await phone.fill({Search: 'proj4'});
  await phone.tapRow('proj4');
  await phone.see(/Permission is hereby granted/);
  await phone.inspect('licence');

  await phone.restart();
  await phone.tap('Settings');
  await phone.see('Crew C');
  await phone.see('C-');
  await expect(phone.control('switch', /^Spoken prompts/)).not.toBeChecked();
  await phone.tapRow('Language');
  await phone.tap('한국어', 'radio');
  await phone.see('설정');
});
