import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase/app';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import {projectRef} from '../../../functions/src/admin.js';
import {connectToEmulators} from '../../emulators/client.js';
import {emulatorAddress} from '../../emulators/environment.js';
import {createAccount} from '../support/accounts.js';

const apps = [];
afterAll(() => Promise.all(apps.map(deleteApp)));

export const connect = () => {
  const firebase = connectToEmulators(emulatorAddress(), randomUUID());
  apps.push(firebase.auth.app);
  const call = async (name, args) => (await httpsCallable(firebase.functions, name)(args)).data;
  return {firebase, call};
};

/** A new account, signed in. Its token keeps the claims that it was created with. */
export const createCaller = async (options) => {
  const caller = {...(await createAccount(options)), ...connect()};
  await signInWithEmailAndPassword(caller.firebase.auth, caller.email, caller.password);
  return caller;
};

export const newProject = () => ({
  projectId: randomUUID(),
  name: 'Bridge',
  defaultCrsId: 'UTM-52N',
});

export const createProjectOf = async (lead) =>
  (await lead.call('createProject', newProject())).projectId;

export const createTeam = async () => {
  const lead = await createCaller({displayName: 'Lead'});
  const member = await createCaller({displayName: 'Crew A'});
  const projectId = await createProjectOf(lead);
  await lead.call('inviteMember', {projectId, email: member.email, role: 'member'});
  return {projectId, lead, member};
};

export const readProject = async (projectId) => (await projectRef(projectId).get()).data();

export const readMember = async (projectId, {uid}) =>
  (await projectRef(projectId).collection('members').doc(uid).get()).data();

export const refusal = (key) => ({details: {key}});
