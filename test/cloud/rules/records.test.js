import {randomUUID} from 'node:crypto';
import {
  collection as collectionAt,
  deleteDoc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  writeBatch,
} from 'firebase/firestore';
import {projectRef} from '../../../functions/src/admin.js';
import {COLLECTIONS} from '../../../src/survey/sync/collections.js';
import {sampleFields} from '../../unit/support/records.js';
import {isAllowed, openRulesProject, TEAM} from '../support/rules.js';

let site;
beforeAll(async () => {
  site = await openRulesProject();
});
afterAll(() => site.close());

const first = (collection, uid) => ({
  ...sampleFields(collection, {full: true}),
  ...(COLLECTIONS.get(collection).scope === 'job' && {jobId: 'job'}),
  id: randomUUID(),
  projectId: site.projectId,
  createdBy: uid,
  createdAt: 1,
  updatedBy: uid,
  updatedAt: 1,
  deleted: false,
  rev: 1,
  ops: [`${uid}:1`],
  formatVersion: 1,
});

const next = (stored, uid) => ({
  ...stored,
  updatedBy: uid,
  updatedAt: 2,
  rev: stored.rev + 1,
  ops: [`${uid}:next`, ...stored.ops].slice(0, 20),
});

const seed = async (collection, record) => {
  await projectRef(site.projectId).collection(collection).doc(record.id).set(record);
  return record;
};

const send = (uid, collection, record, id = record.id) =>
  setDoc(site.ref(uid, collection, id), {syncedAt: serverTimestamp(), ...record});

/** The names of the `variants` of a valid write that the rules let through. */
const acceptedOf = async (variants, write) => {
  const accepted = [];
  for (const [name, change] of Object.entries(variants)) {
    if (await isAllowed(write(change))) accepted.push(name);
  }
  return accepted;
};

const OUT_OF_SHAPE = {
  text: ({max}) => 'x'.repeat(max + 1),
  oneOf: () => 'unheard-of',
  map: ({max}) => Object.fromEntries(Array.from({length: max + 1}, (_, i) => [`k${i}`, i])),
  list: ({max}) => Array(max + 1).fill(1),
  id: () => '../other',
  decimal: () => 1.5,
  integer: () => 1.5,
  flag: () => 'true',
};

describe.each([...COLLECTIONS])('%s', (collection, {write, fields}) => {
  const revising = (ownerOf, change) => async (uid) => {
    const stored = await seed(collection, first(collection, ownerOf(uid)));
    return send(uid, collection, {...next(stored, uid), ...change?.(uid)});
  };

  test('only the team reads', async () => {
    const {id} = await seed(collection, first(collection, 'owner'));
    expect(await site.whoMay((uid) => getDoc(site.ref(uid, collection, id)))).toEqual(TEAM);
    expect(await site.whoMay((uid) => getDocs(collectionAt(site.ref(uid), collection)))).toEqual(
      TEAM,
    );
  });

  test(`${write === 'server' ? 'nobody' : 'only the team'} creates`, async () => {
    const creators = await site.whoMay((uid) => send(uid, collection, first(collection, uid)));
    expect(creators).toEqual(write === 'server' ? [] : TEAM);
  });

  test(`${write === 'owner' ? 'only its owner, while on the team,' : 'nobody'} revises`, async () => {
    const only = (users) => (write === 'owner' ? users : []);
    const owner = () => 'owner';
    expect(await site.whoMay(revising((uid) => uid))).toEqual(only(TEAM));
    expect(await site.whoMay(revising(owner, () => ({deleted: true})))).toEqual(only(['owner']));
    expect(await site.whoMay(revising(owner, (uid) => ({createdBy: uid})))).toEqual(
      only(['owner']),
    );
  });

  test('nobody deletes for good', async () => {
    const deleters = await site.whoMay(async (uid) => {
      const {id} = await seed(collection, first(collection, uid));
      return deleteDoc(site.ref(uid, collection, id));
    });
    expect(deleters).toEqual([]);
  });

  test('a forged author, an unknown field or a value out of shape is refused', async () => {
    const variants = {forged: {createdBy: 'lead'}, unknown: {role: 'lead'}};
    for (const [name, field] of Object.entries(fields)) {
      variants[name] = {[name]: OUT_OF_SHAPE[field.type](field)};
      if (!field.optional) variants[`no ${name}`] = {[name]: null};
    }
    const create = (change) =>
      send('owner', collection, {...first(collection, 'owner'), ...change});
    expect(await acceptedOf(variants, create)).toEqual([]);
  });
});

describe('the envelope', () => {
  test('of a new record is checked', async () => {
    const variants = {
      valid: {},
      otherEditor: {updatedBy: 'lead'},
      otherOperation: {ops: ['lead:1']},
      longOperation: {ops: [`owner:${'x'.repeat(300)}`]},
      noOperation: {ops: []},
      inventedPast: {ops: ['owner:2', 'lead:1']},
      laterRevision: {rev: 2},
      otherId: {id: 'other'},
      otherProject: {projectId: 'other'},
      ownClock: {syncedAt: Timestamp.fromMillis(1)},
      otherFormat: {formatVersion: 2},
      textTime: {updatedAt: 'now'},
    };
    const create = (change) => {
      const record = first('points', 'owner');
      return send('owner', 'points', {...record, ...change}, record.id);
    };
    expect(await acceptedOf(variants, create)).toEqual(['valid']);
  });

  test('of a revision is checked', async () => {
    const variants = {
      valid: {},
      staleRevision: {rev: 1},
      skippedRevision: {rev: 3},
      forgottenPast: {ops: ['owner:2']},
      otherPast: {ops: ['owner:2', 'owner:0']},
      repeatedOperation: {ops: ['owner:1', 'owner:1']},
      otherOperation: {ops: ['lead:2', 'owner:1']},
      givenAway: {createdBy: 'member'},
      backdated: {createdAt: 0},
      otherJob: {jobId: 'other'},
      ownClock: {syncedAt: Timestamp.fromMillis(1)},
      unknownField: {certified: true},
    };
    const revise = async (change) => {
      const stored = await seed('points', first('points', 'owner'));
      return send('owner', 'points', {...next(stored, 'owner'), ...change});
    };
    expect(await acceptedOf(variants, revise)).toEqual(['valid']);
  });

  test("a queued third revision does not erase a lead's second", async () => {
    const point = first('points', 'owner');
    await seed('points', next(point, 'lead'));
    const third = {...point, rev: 3, ops: ['owner:3', 'owner:2', 'owner:1']};
    expect(await isAllowed(send('owner', 'points', third))).toBe(false);
  });

  test('keeps twenty operations, and no more', async () => {
    const ops = Array.from({length: 20}, (_, i) => `owner:${20 - i}`);
    const revised = next(
      await seed('points', {...first('points', 'owner'), rev: 20, ops}),
      'owner',
    );
    const overlong = {...revised, ops: ['owner:next', ...ops]};
    expect(await isAllowed(send('owner', 'points', overlong))).toBe(false);
    expect(await isAllowed(send('owner', 'points', revised))).toBe(true);
  });
});

test('a full batch of full points with the longest Hangul names fits the rules', async () => {
  const batch = writeBatch(site.db('member'));
  for (let i = 0; i < 250; i += 1) {
    const point = {
      ...first('points', 'member'),
      name: '측'.repeat(64),
      syncedAt: serverTimestamp(),
    };
    batch.set(site.ref('member', 'points', point.id), point);
  }
  expect(await isAllowed(batch.commit())).toBe(true);
});
