import {randomUUID} from 'node:crypto';
import {createStore} from 'zustand/vanilla';
import {auth} from '../../../functions/src/admin.js';
import {loadPreferences} from '../../../src/services/preferencesService.js';
import {createAccountService} from '../../../src/services/team/accountService.js';
import {createMemoryDisk} from '../../unit/support/memoryDisk.js';
import {createAccount} from '../support/accounts.js';
import {openVerificationLink, resetPasswordByLink} from '../support/mail.js';
import {connect} from './callers.js';

const started = [];
afterEach(() => started.splice(0).forEach((account) => account.dispose()));

/** One run of the app. A new `firebase` has no session, as if Auth's own storage were lost. */
const startApp = async ({disk = createMemoryDisk(), firebase = connect().firebase} = {}) => {
  const settings = await loadPreferences(disk.mount().openStorage('device'));
  const network = {state: createStore(() => ({online: true}))};
  const account = createAccountService({platform: {firebase}, settings, network});
  started.push(account);
  return {account, network, disk, read: account.state.getState};
};

const startSignedIn = async (options) => {
  const [app, login] = await Promise.all([startApp(), createAccount(options)]);
  await app.account.signIn(login);
  return {...app, login};
};

const until = ({state}, holds) =>
  new Promise((resolve) => state.subscribe((now) => holds(now) && resolve(now)));

test('a new account is neither certified nor admin, and the link verifies it', async () => {
  const {account, read} = await startApp();
  const email = `${randomUUID()}@example.test`;
  const form = {displayName: 'Crew A', email, password: randomUUID(), language: 'ko'};
  await account.signUp(form);
  expect(read().user).toMatchObject({
    displayName: 'Crew A',
    emailVerified: false,
    certified: false,
    admin: false,
  });

  await openVerificationLink(email);
  await account.refresh();
  expect(read().user.emailVerified).toBe(true);
  await expect(account.signUp(form)).rejects.toMatchObject({key: 'account.emailInUse'});
});

test('a wrong password and an unknown address read alike', async () => {
  const {account, read} = await startApp();
  for (const email of [(await createAccount()).email, 'nobody@example.test']) {
    await expect(account.signIn({email, password: 'wrong'})).rejects.toMatchObject({
      key: 'account.wrongCredentials',
    });
    await expect(account.sendPasswordReset({email, language: 'en'})).resolves.toBeUndefined();
  }
  expect(read().user).toBeNull();
});

test('the reset link sets a new password', async () => {
  const {account, read} = await startApp();
  const {uid, email} = await createAccount();
  const password = randomUUID();
  await account.sendPasswordReset({email, language: 'en'});
  await resetPasswordByLink(email, password);
  await account.signIn({email, password});
  expect(read().user.uid).toBe(uid);
});

test('the app starts from the saved account while Firebase never answers', async () => {
  const {disk, login} = await startSignedIn();
  const stalled = {onAuthStateChanged: () => () => {}, authStateReady: () => new Promise(() => {})};
  const {read} = await startApp({disk, firebase: {auth: stalled}});
  expect(read()).toMatchObject({user: {uid: login.uid, certified: true}, sessionLost: false});
});

test('offline keeps the account, and reconnecting brings its certification', async () => {
  const {account, network, login, read} = await startSignedIn({certified: false});
  network.state.setState({online: false});
  await auth().setCustomUserClaims(login.uid, {certified: true});
  await expect(account.refresh()).rejects.toMatchObject({key: 'cloud.unreachable'});
  expect(read()).toMatchObject({user: {certified: false}, unreachable: true, sessionLost: false});

  network.state.setState({online: true});
  const {user} = await until(account, ({unreachable}) => !unreachable);
  expect(user.certified).toBe(true);
});

test('a revoked session keeps the account and asks for the password', async () => {
  const {account, login, read} = await startSignedIn();
  await auth().updateUser(login.uid, {disabled: true});
  await expect(account.refresh()).rejects.toMatchObject({key: 'account.disabled'});
  expect(read()).toMatchObject({user: {uid: login.uid}, sessionLost: true, unreachable: false});
});

test('a lost session comes back by signing in again', async () => {
  const {disk, login} = await startSignedIn();
  const {account, read} = await startApp({disk});
  await expect(account.refresh()).rejects.toMatchObject({key: 'account.sessionLost'});
  expect(read()).toMatchObject({user: {uid: login.uid}, sessionLost: true, unreachable: false});
  await account.signIn(login);
  expect(read()).toMatchObject({user: {uid: login.uid}, sessionLost: false});
});

test('signing out holds against a refresh under way, and across a restart', async () => {
  const {account, disk, read} = await startSignedIn();
  await Promise.allSettled([account.refresh(), account.signOut()]);
  expect(read()).toEqual({user: null, sessionLost: false, unreachable: false});
  expect((await startApp({disk})).read().user).toBeNull();
});
