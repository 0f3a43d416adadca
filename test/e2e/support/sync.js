import {createAccount} from './fixtures.js';
import {invite} from './team.js';

/** Leaves the lead and a newly invited member, who is the result, on the menu of a shared job. */
export const shareJob = async (lead, newPhone) => {
  const account = await createAccount({displayName: 'Crew A'});
  const crew = await newPhone();
  await Promise.all([crew.signIn(account), lead.createProject('Riverside')]);
  await invite(lead, account.email);
  await lead.control('button', 'Options for Crew A').waitFor();
  await lead.tap(/Jobs/, 'tab');
  await lead.createJob({name: 'Day 1'});
  await crew.tapRow('Riverside');
  await crew.tapRow('Day 1');
  return crew;
};
