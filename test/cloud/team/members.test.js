import {createCaller, createTeam, newProject, readMember, readProject, refusal} from './callers.js';

describe('creating a project', () => {
  test('makes the caller its owner and lead, and can be repeated', async () => {
    const lead = await createCaller({displayName: 'Lead'});
    const {projectId, ...fields} = newProject();
    await lead.call('createProject', {projectId, ...fields});
    const created = await readProject(projectId);
    await lead.call('createProject', {projectId, ...fields, name: 'Changed'});

    expect(created).toMatchObject({...fields, ownerId: lead.uid, memberIds: [lead.uid]});
    expect(await readProject(projectId)).toEqual(created);
    expect(await readMember(projectId, lead)).toEqual({
      userId: lead.uid,
      role: 'lead',
      active: true,
      email: lead.email,
      displayName: 'Lead',
    });
  });

  test('cannot take over an id, nor bring a removed creator back', async () => {
    const {projectId, lead, member} = await createTeam();
    const again = {...newProject(), projectId};
    await expect(member.call('createProject', again)).rejects.toMatchObject(
      refusal('cloud.notMember'),
    );

    await lead.call('setMemberRole', {projectId, userId: member.uid, role: 'lead'});
    await member.call('removeMember', {projectId, userId: lead.uid});
    await lead.call('createProject', again);
    expect(await readProject(projectId)).toMatchObject({
      ownerId: member.uid,
      memberIds: [member.uid],
    });
  });
});

test('a member who leaves keeps a name for their points, but no address and no access', async () => {
  const {projectId, lead, member} = await createTeam();
  await member.call('removeMember', {projectId, userId: member.uid});
  expect(await readMember(projectId, member)).toMatchObject({
    active: false,
    email: null,
    displayName: 'Crew A',
  });
  expect((await readProject(projectId)).memberIds).toEqual([lead.uid]);
});

test('the last lead can neither leave nor step down', async () => {
  const {projectId, lead} = await createTeam();
  const self = {projectId, userId: lead.uid};
  const lastLead = refusal('members.lastLead');
  await expect(lead.call('removeMember', self)).rejects.toMatchObject(lastLead);
  await expect(lead.call('setMemberRole', {...self, role: 'member'})).rejects.toMatchObject(
    lastLead,
  );
});

test('of two leads who step down at once, one stays', async () => {
  const {projectId, lead, member} = await createTeam();
  await lead.call('setMemberRole', {projectId, userId: member.uid, role: 'lead'});
  const both = [lead, member];
  await Promise.allSettled(
    both.map(({call, uid}) => call('setMemberRole', {projectId, userId: uid, role: 'member'})),
  );
  const memberships = await Promise.all(both.map((who) => readMember(projectId, who)));
  expect(memberships.map(({role}) => role).sort()).toEqual(['lead', 'member']);
});

test('a role cannot be given to an outsider', async () => {
  const {projectId, lead} = await createTeam();
  const outsider = await createCaller();
  await expect(
    lead.call('setMemberRole', {projectId, userId: outsider.uid, role: 'lead'}),
  ).rejects.toMatchObject(refusal('members.gone'));
  expect(await readMember(projectId, outsider)).toBeUndefined();
});

test('a new display name reaches the teammates', async () => {
  const {projectId, member} = await createTeam();
  await member.call('setDisplayName', {displayName: '측량 2팀'});
  expect(await readMember(projectId, member)).toMatchObject({displayName: '측량 2팀'});
});
