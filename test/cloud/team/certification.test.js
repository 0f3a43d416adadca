import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {auth, db} from '../../../functions/src/admin.js';
import {emulatorAddress} from '../../emulators/environment.js';
import {createAccount} from '../support/accounts.js';
import {
  createCaller,
  createProjectOf,
  createTeam,
  newProject,
  readMember,
  readProject,
  refusal,
} from './callers.js';

let admin;

beforeAll(async () => {
  admin = await createCaller({admin: true});
});

const setCertified = ({uid}, certified) => admin.call('setCertified', {userId: uid, certified});

const claimsOf = async ({uid}) => (await auth().getUser(uid)).customClaims;

test('certifying keeps other claims, and turns waiting invites into memberships', async () => {
  const {projectId, lead} = await createTeam();
  const newcomer = await createAccount({certified: false, admin: true});
  await lead.call('inviteMember', {projectId, email: newcomer.email, role: 'member'});
  expect(await readMember(projectId, newcomer)).toBeUndefined();

  await setCertified(newcomer, true);
  expect(await claimsOf(newcomer)).toEqual({certified: true, admin: true});
  expect((await db().doc(`users/${newcomer.uid}`).get()).get('certified')).toBe(true);
  expect(await readMember(projectId, newcomer)).toMatchObject({active: true});
});

test('withdrawing ends access at once, and the project gets a new lead', async () => {
  const {projectId, lead, member} = await createTeam();
  await setCertified(lead, false);

  // The token in hand still says `certified`.
  await expect(lead.call('listInvites', {projectId})).rejects.toMatchObject(
    refusal('cloud.notMember'),
  );
  await expect(lead.call('createProject', newProject())).rejects.toMatchObject(
    refusal('cloud.notCertified'),
  );
  expect(await readMember(projectId, member)).toMatchObject({role: 'lead'});

  await setCertified(lead, true);
  expect(await readProject(projectId)).toMatchObject({
    ownerId: member.uid,
    memberIds: [member.uid],
  });
});

test('a project with one member comes back with their certification', async () => {
  const lead = await createCaller();
  const projectId = await createProjectOf(lead);
  const before = await readProject(projectId);
  await setCertified(lead, false);
  expect((await readProject(projectId)).memberIds).toEqual([]);
  await setCertified(lead, true);
  expect(await readProject(projectId)).toEqual(before);
  expect(await readMember(projectId, lead)).toMatchObject({active: true, role: 'lead'});
});

test('a former admin is refused although the token still says admin', async () => {
  const former = await createCaller({admin: true});
  await auth().setCustomUserClaims(former.uid, {certified: true});
  await expect(former.call('listAccounts')).rejects.toMatchObject(refusal('admin.notAdmin'));
});

test('an account that does not exist is named as the cause', () =>
  expect(setCertified({uid: 'nobody'}, true)).rejects.toMatchObject(
    refusal('admin.noSuchAccount'),
  ));

test('the account list holds nothing secret', async () => {
  const {accounts} = await admin.call('listAccounts');
  expect(Object.keys(accounts[0]).sort()).toEqual([
    'admin',
    'certified',
    'createdAt',
    'displayName',
    'email',
    'emailVerified',
    'uid',
  ]);
});

describe("the operator's script", () => {
  const run = (...args) =>
    promisify(execFile)(
      process.execPath,
      ['functions/tools/makeAdmin.js', emulatorAddress().projectId, ...args],
      {env: process.env},
    );

  test('makes an admin, and takes that back', async () => {
    const account = await createAccount({certified: false});
    await run(account.email);
    expect(await claimsOf(account)).toEqual({certified: true, admin: true});
    await run(account.email, '--revoke');
    expect(await claimsOf(account)).toEqual({certified: true, admin: false});
  });

  test('refuses an address that is not verified', async () => {
    const account = await createAccount({certified: false, emailVerified: false});
    await expect(run(account.email)).rejects.toMatchObject({
      stderr: expect.stringContaining('is not verified'),
    });
    expect(await claimsOf(account)).toEqual({certified: false, admin: false});
  });
});
