import * as callables from '../../../functions/src/team/index.js';
import {connect, createCaller, createTeam, newProject, readMember, refusal} from './callers.js';

let callers;
let validArgs;
let projectId;

beforeAll(async () => {
  const team = await createTeam();
  projectId = team.projectId;
  callers = {
    lead: team.lead,
    member: team.member,
    outsider: await createCaller(),
    removed: await createCaller(),
    uncertified: await createCaller({certified: false}),
    admin: await createCaller({admin: true}),
  };
  await team.lead.call('inviteMember', {projectId, email: callers.removed.email, role: 'lead'});
  await team.lead.call('removeMember', {projectId, userId: callers.removed.uid});

  const {email, uid} = callers.uncertified;
  validArgs = {
    cancelInvite: {projectId, email},
    claimInvites: {},
    createProject: newProject(),
    deleteAccount: {},
    inviteMember: {projectId, email, role: 'lead'},
    listAccounts: {},
    listInvites: {projectId},
    removeMember: {projectId, userId: team.lead.uid},
    setCertified: {userId: uid, certified: true},
    setDisplayName: {displayName: 'Crew B'},
    setMemberRole: {projectId, userId: team.member.uid, role: 'lead'},
  };
});

describe.each(Object.keys(callables))('%s', (name) => {
  test('refuses someone who is signed out', () =>
    expect(connect().call(name, validArgs[name])).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    }));

  test('refuses an argument that it does not know', () =>
    expect(callers.lead.call(name, {...validArgs[name], admin: true})).rejects.toMatchObject(
      refusal('cloud.badRequest'),
    ));
});

const FOR_LEADS = ['cancelInvite', 'inviteMember', 'listInvites', 'removeMember', 'setMemberRole'];
const FOR_ADMINS = ['listAccounts', 'setCertified'];

test.each([
  ['createProject', 'uncertified', 'cloud.notCertified'],
  ...FOR_LEADS.flatMap((name) => [
    [name, 'uncertified', 'cloud.notCertified'],
    [name, 'outsider', 'cloud.notMember'],
    [name, 'admin', 'cloud.notMember'],
    [name, 'removed', 'cloud.notMember'],
    [name, 'member', 'cloud.notLead'],
  ]),
  ...FOR_ADMINS.flatMap((name) => [
    [name, 'uncertified', 'admin.notAdmin'],
    [name, 'lead', 'admin.notAdmin'],
  ]),
])('%s refuses the %s caller', async (name, who, key) => {
  await expect(callers[who].call(name, validArgs[name])).rejects.toMatchObject({
    code: 'functions/permission-denied',
    ...refusal(key),
  });
  expect(await readMember(projectId, callers.member)).toMatchObject({role: 'member'});
});

test.each([
  ['createProject', {projectId: 'a/members/b'}],
  ['createProject', {name: ''}],
  ['createProject', {name: '   '}],
  ['createProject', {name: 'x'.repeat(81)}],
  ['createProject', {defaultCrsId: 'UTM-61N'}],
  ['inviteMember', {email: 'crew'}],
  ['inviteMember', {email: ['crew@example.com']}],
  ['inviteMember', {role: 'owner'}],
  ['cancelInvite', {email: null}],
  ['listInvites', {projectId: 7}],
  ['removeMember', {userId: '../other'}],
  ['setMemberRole', {role: 'admin'}],
  ['setCertified', {certified: 'true'}],
  ['listAccounts', {pageToken: 1}],
  ['setDisplayName', {displayName: ''}],
  ['setDisplayName', {displayName: 'x'.repeat(61)}],
])('%s refuses %j', (name, bad) =>
  expect(callers.lead.call(name, {...validArgs[name], ...bad})).rejects.toMatchObject(
    refusal('cloud.badRequest'),
  ),
);
