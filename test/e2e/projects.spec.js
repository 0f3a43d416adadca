import {createAccount, expect, test} from './support/fixtures.js';
import {invite} from './support/team.js';

test('acceptance 1: an empty start, then a created project is in the list', async ({
  phone,
  newPhone,
}) => {
  await phone.see('No projects yet — create one');
  await phone.inspect('projects-empty');
  await phone.tap('New project');
  await phone.fill({'Project name': 'Riverside'});
  await phone.chooseCrs('UTM-52N');
  await phone.inspect('new-project');
  await phone.tap('Create');
  await expect(phone.control('button', /^Riverside/)).toContainText('Lead');
  await expect(phone.text('No projects yet — create one')).toHaveCount(0);

  await phone.tapRow('Riverside');
  await phone.see(/^Synced /);
  await phone.tap('Project menu');
  await phone.inspect('project-menu');
  await phone.tap('Rename project');
  await phone.fill({'Project name': 'Harbour'});
  await phone.tap('Save');

  const tablet = await newPhone();
  await tablet.signIn(phone.account);
  await tablet.see('Harbour');
});

test('a local job moves into a project, continues in one tap, and is deleted', async ({phone}) => {
  await phone.createProject('Riverside');
  await phone.back();
  await phone.tapRow('Local jobs');
  await phone.createJob({name: 'Fence line', crsId: 'KR-TM-CENTRAL'});
  await phone.keyIn({name: 'CP1', n: 551000, e: 198000});
  await phone.backTo('New job');
  await phone.tap('Options for Fence line');
  await phone.tap('Move into a project');
  await phone.tap('Riverside', 'radio');
  await phone.tap('Move');
  await phone.see('No local jobs yet');

  await phone.restart();
  await phone.see('Riverside · 1 point');
  await phone.inspect('projects');
  await phone.tap('Continue surveying Fence line');
  await phone.control('heading', 'Topo survey').waitFor();
  await phone.backTo('Settings');

  await phone.tapRow('Riverside');
  await phone.see('synced');
  await phone.inspect('project-jobs');
  await phone.tap('Options for Fence line');
  await phone.tap('Delete job');
  await phone.tap('Delete');
  await phone.see('No jobs yet');
  await phone.back();
  await expect(phone.text('Continue surveying')).toHaveCount(0);
});

test('a lead invites and promotes a member, then leaves', async ({phone, newPhone}) => {
  const crew = await newPhone();
  await crew.signIn(await createAccount({displayName: 'Crew A'}));
  await phone.createProject('Riverside');
  await invite(phone, crew.account.email);
  await invite(phone, 'crew-b@example.test', 'Lead');
  await phone.inspect('members');
  await phone.tap('Cancel the invite to crew-b@example.test');
  await expect(phone.text('Pending invites')).toHaveCount(0);

  await crew.tapRow('Riverside');
  await crew.tap('Members', 'tab');
  await crew.see('Leads invite members and change roles.');
  await phone.tap('Options for Crew A');
  await phone.tapRow('Make lead');
  await crew.tap('Invite member');
  await crew.inspect('invite');
  await crew.tap('Close');

  await phone.tap('Project menu');
  await phone.tap('Leave project');
  await phone.tap('Leave');
  await phone.see('Read-only');
  await crew.see('1 member');
});

test('a project is read-only while certification is withdrawn', async ({phone, newPhone}) => {
  await phone.createProject('Riverside');
  await phone.see(/^Synced /);

  const office = await newPhone();
  await office.signIn(await createAccount({displayName: 'Office', admin: true}));
  const decide = async (list, verb) => {
    await office.tap(list, 'radio');
    await office.tap(verb);
    await office.see(new RegExp(`^${verb} .*\\?$`));
    await office.tap(verb);
    await office.see('Nothing matches');
  };
  await office.tap('Settings');
  await office.tapRow('Certify accounts');
  await office.fill({Search: phone.account.email});
  await decide(/^Certified/, 'Withdraw');

  await phone.restart();
  await phone.see('Account pending certification');
  await phone.tapRow('Riverside');
  await phone.see(/You are no longer a member/);
  await expect(phone.control('button', 'New job')).toHaveCount(0);
  await phone.back();

  await decide(/^Pending/, 'Certify');
  await phone.tap('Check again');
  await phone.tapRow('Riverside');
  await phone.control('button', 'New job').waitFor();
});
