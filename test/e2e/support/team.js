import {expect} from '@playwright/test';
import {openVerificationLink} from '../../cloud/support/mail.js';

/** From the sign-in form to Projects, as an account that is neither verified nor certified. */
export const signUp = async (phone, account) => {
  await phone.tap('Create account');
  await phone.fill({
    'Your name': account.displayName,
    'E-mail': account.email,
    Password: account.password,
  });
  await phone.tap('Create account');
  await phone.see('Account pending certification');
  phone.account = account;
};

/** On Projects. */
export const verifyEmail = async (phone) => {
  await openVerificationLink(phone.account.email);
  await phone.tap('I opened it');
  await expect(phone.text('Verify your e-mail')).toHaveCount(0);
};

/** From an admin's Projects to the list of accounts. */
export const certify = async (phone, {email, displayName}) => {
  await phone.tap('Settings');
  await phone.tapRow('Certify accounts');
  await phone.fill({Search: email});
  await phone.control('group', displayName).getByRole('button', {name: 'Certify'}).click();
  await phone.see(`Certify ${displayName}?`);
  await phone.tap('Certify');
  await phone.see('Nothing matches');
};

/** From a project to its Members tab. */
export const invite = async (phone, email, role = 'Member') => {
  await phone.tap('Members', 'tab');
  await phone.tap('Invite member');
  await phone.fill({'E-mail': email});
  await phone.tap(role, 'radio');
  await phone.tap('Invite');
  await phone.see(email);
};

/** From Projects to the sign-in form. */
export const signOut = async (phone) => {
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.see('Sign out?');
  await phone.tap('Sign out');
  await phone.see('Welcome');
};
