import {randomUUID} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import {Timestamp} from 'firebase-admin/firestore';
import {db, projectRef} from '../../../functions/src/admin.js';
import {newRecord} from '../../../functions/src/sync/envelope.js';
import {batches} from '../../../src/survey/sync/batches.js';
import {newJob} from '../../unit/support/records.js';
import {createAccount} from './accounts.js';
import {createCloudDevice} from './device.js';

const MAX_TRIES = 3000;

/** Repeats `check` until it neither throws nor gives false or null, and resolves to its result. */
export const eventually = async (check) => {
  for (let tries = 1; ; tries += 1) {
    try {
      const result = await check();
      if (result === false || result === null) throw new Error(`Never held: ${check}`);
      return result;
    } catch (error) {
      if (tries === MAX_TRIES) throw error;
    }
    await pause(20);
  }
};

/** Opens a project on a device, and resolves when the device is up to date with it. */
export const openProject = async (device, projectId) => {
  device.projects.open(projectId);
  await eventually(() => {
    const {downloads, failure} = device.sync.state.getState();
    return device.projects.find(projectId)?.pending === false && !failure && downloads.length === 0;
  });
  return device;
};

/** What the server holds of a project. */
export const serverOf = (projectId) => {
  const ref = (collection) => projectRef(projectId).collection(collection);
  const recordOf = (snapshot) => {
    const {syncedAt, ...record} = snapshot.data();
    return record;
  };
  return {
    ref,
    list: async (collection) => (await ref(collection).get()).docs.map(recordOf),
    get: async (collection, id) => {
      const snapshot = await ref(collection).doc(id).get();
      return snapshot.exists ? recordOf(snapshot) : null;
    },
    /** Writes `create` changes as records that were all synced at one moment, `ageMs` ago. */
    seed: async (changes, uid, ageMs) => {
      const syncedAt = Timestamp.fromMillis(Date.now() - ageMs);
      for (const some of batches(changes, {count: 500})) {
        const batch = db().batch();
        for (const {collection, create} of some) {
          const record = newRecord({id: randomUUID(), ...create, projectId}, uid);
          batch.set(ref(collection).doc(record.id), {...record, syncedAt});
        }
        await batch.commit();
      }
    },
  };
};

/** A synced project with one job, open on the devices of its `lead` and of a member, `crew`. */
export const createSite = async (options = {}) => {
  const accounts = {lead: await createAccount(), crew: await createAccount()};
  const lead = await createCloudDevice(accounts.lead, options.lead);
  const {id: projectId} = await lead.projects.create({name: 'Site', defaultCrsId: 'UTM-52N'});
  const [job] = await lead.store.commit([newJob(projectId)]);
  await lead.sync.whenSent(projectId);
  await lead.team.invite({projectId, email: accounts.crew.email, role: 'member'});
  const crew = await createCloudDevice(accounts.crew, options.crew);
  await Promise.all([lead, crew].map((device) => openProject(device, projectId)));

  /** Commits `changes` and resolves, once the server has answered, to the stored records. */
  const send = async (device, ...changes) => {
    const records = await device.store.commit(changes);
    await device.sync.whenSent(projectId);
    return records;
  };

  return {accounts, lead, crew, projectId, job, send, server: serverOf(projectId)};
};

/** Opens a project, and resolves to the number of points that the server sent for that. */
export const countPulled = async (device, projectId) => {
  const {getMany} = device.storage;
  let count = 0;
  // The device looks up its own row for each document that arrives.
  device.storage.getMany = (keys) => {
    count += keys.filter((key) => key.startsWith('record/points/')).length;
    return getMany(keys);
  };
  await openProject(device, projectId);
  device.storage.getMany = getMany;
  return count;
};
