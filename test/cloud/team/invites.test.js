import {randomUUID} from 'node:crypto';
import {auth, projectRef} from '../../../functions/src/admin.js';
import {createCaller, createTeam, readMember, readProject, refusal} from './callers.js';

const unusedEmail = () => `${randomUUID()}@example.test`;

let projectId;
let lead;
let member;

beforeEach(async () => {
  ({projectId, lead, member} = await createTeam());
});

const invite = (email, role = 'member') => lead.call('inviteMember', {projectId, email, role});

const pending = () => lead.call('listInvites', {projectId});

test('a verified, certified account joins at once, and the answer does not tell', async () => {
  const known = await createCaller();
  const unknown = unusedEmail();
  expect(await invite(known.email.toUpperCase(), 'lead')).toEqual({email: known.email});
  expect(await invite(unknown.toUpperCase())).toEqual({email: unknown});

  expect(await readMember(projectId, known)).toMatchObject({active: true, role: 'lead'});
  expect((await readProject(projectId)).memberIds).toContain(known.uid);
  expect(await pending()).toMatchObject([{email: unknown, role: 'member'}]);
});

test('an invite waits until its address is both verified and certified', async () => {
  const email = unusedEmail();
  await invite(email, 'lead');
  const late = await createCaller();

  await auth().updateUser(late.uid, {email, emailVerified: false});
  expect(await late.call('claimInvites')).toEqual({joined: 0});

  await auth().updateUser(late.uid, {emailVerified: true});
  await auth().setCustomUserClaims(late.uid, {certified: false});
  expect(await late.call('claimInvites')).toEqual({joined: 0});

  await auth().setCustomUserClaims(late.uid, {certified: true});
  expect(await late.call('claimInvites')).toEqual({joined: 1});
  expect(await readMember(projectId, late)).toMatchObject({active: true, role: 'lead'});
  expect(await pending()).toEqual([]);
});

test('a cancelled invite admits nobody', async () => {
  const late = await createCaller({emailVerified: false});
  await invite(late.email);
  await lead.call('cancelInvite', {projectId, email: late.email});
  await auth().updateUser(late.uid, {emailVerified: true});
  expect(await late.call('claimInvites')).toEqual({joined: 0});
  expect(await readMember(projectId, late)).toBeUndefined();
});

test('inviting an address again replaces its role, even with a slash in it', async () => {
  await invite('crew/a@example.test', 'lead');
  await invite('crew/a@example.test', 'member');
  expect(await pending()).toMatchObject([{email: 'crew/a@example.test', role: 'member'}]);
});

test('an invite that is sent twice admits its account once', async () => {
  const {uid, email} = await createCaller();
  expect([await invite(email), await invite(email)]).toEqual([{email}, {email}]);
  expect((await readProject(projectId)).memberIds).toEqual([lead.uid, member.uid, uid]);
  expect(await pending()).toEqual([]);
});

test('an invite cannot demote a lead, but brings a removed member back', async () => {
  await expect(invite(lead.email)).rejects.toMatchObject(refusal('members.alreadyMember'));
  await lead.call('removeMember', {projectId, userId: member.uid});
  await invite(member.email);
  expect(await readMember(projectId, member)).toMatchObject({active: true, email: member.email});
});

test('members and invites together stop at 100', async () => {
  await projectRef(projectId).update({memberIds: Array.from({length: 99}, (_, i) => `crew${i}`)});
  await invite(unusedEmail());
  await expect(invite(unusedEmail())).rejects.toMatchObject({
    details: {key: 'members.teamFull', params: {max: 100}},
  });
});
