import {auth, db, projectRef} from '../../../functions/src/admin.js';
import {deleteAccount} from '../../../functions/src/team/index.js';
import {createCaller, createProjectOf, createTeam, readMember, refusal} from './callers.js';

const exists = async ({uid}) => (await auth().getUsers([{uid}])).users.length === 1;

test('the account goes, and its points stay with the project under its name', async () => {
  const {projectId, member} = await createTeam();
  const ownProjectId = await createProjectOf(member);
  await member.call('setDisplayName', {displayName: 'Crew B'});
  const point = projectRef(projectId).collection('points').doc('p1');
  await point.set({name: 'P1', createdBy: member.uid});

  await member.call('deleteAccount');

  expect(await exists(member)).toBe(false);
  expect((await db().doc(`users/${member.uid}`).get()).exists).toBe(false);
  expect((await point.get()).data()).toEqual({name: 'P1', createdBy: member.uid});
  expect(await readMember(projectId, member)).toMatchObject({
    active: false,
    email: null,
    displayName: 'Crew B',
  });
  expect(await readMember(ownProjectId, member)).toMatchObject({active: false});
});

test('the only lead of a crew is refused, and nothing changes', async () => {
  const {lead} = await createTeam();
  const ownProjectId = await createProjectOf(lead);
  await expect(lead.call('deleteAccount')).rejects.toMatchObject(refusal('members.lastLead'));
  expect(await exists(lead)).toBe(true);
  expect(await readMember(ownProjectId, lead)).toMatchObject({active: true});
});

test('a sign-in from long ago is not enough', async () => {
  const caller = await createCaller();
  const request = {auth: {uid: caller.uid, token: {auth_time: 0}}, data: {}};
  await expect(deleteAccount.run(request)).rejects.toMatchObject(refusal('account.sessionLost'));
  expect(await exists(caller)).toBe(true);
});
