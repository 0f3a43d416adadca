import {randomUUID} from 'node:crypto';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, setLogLevel} from 'firebase/firestore';
import {projectRef} from '../../../functions/src/admin.js';
import {emulatorAddress} from '../../emulators/environment.js';

const member = {role: 'member', active: true};

// `uncertified` is on the roster, and `outsider` leads another project.
const MEMBERSHIPS = {
  uncertified: member,
  removed: {...member, active: false},
  member,
  owner: member,
  lead: {...member, role: 'lead'},
};

const USERS = ['signedOut', 'outsider', ...Object.keys(MEMBERSHIPS)];

export const TEAM = ['member', 'owner', 'lead'];

export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

const seedProject = async (ownerId, memberships) => {
  const project = projectRef(randomUUID());
  const memberIds = Object.keys(memberships).filter((uid) => memberships[uid].active);
  await project.set({name: 'Site', defaultCrsId: 'UTM-52N', ownerId, memberIds});
  for (const [userId, membership] of Object.entries(memberships)) {
    await project
      .collection('members')
      .doc(userId)
      .set({userId, ...membership});
  }
  return project.id;
};

/** A new project, and one user of each kind. A user's id is the name of their kind. */
export const openRulesProject = async () => {
  setLogLevel('silent');
  const {projectId: firebaseProject, host, ports} = emulatorAddress();
  const environment = await initializeTestEnvironment({
    projectId: firebaseProject,
    firestore: {host, port: ports.firestore},
  });
  const contextOf = (uid) =>
    uid === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(uid, uid === 'uncertified' ? {} : {certified: true});
  const databases = new Map(USERS.map((uid) => [uid, contextOf(uid).firestore()]));
  const projectId = await seedProject('owner', MEMBERSHIPS);
  await seedProject('outsider', {outsider: MEMBERSHIPS.lead});

  return {
    projectId,
    db: (uid) => databases.get(uid),
    /** A document under the project, as that user sees it. */
    ref: (uid, ...path) => doc(databases.get(uid), 'projects', projectId, ...path),
    /** The users for whom `request(uid)` is allowed. */
    whoMay: async (request) => {
      const answers = await Promise.all(USERS.map((uid) => isAllowed(request(uid))));
      return USERS.filter((_, i) => answers[i]);
    },
    close: () => environment.cleanup(),
  };
};
