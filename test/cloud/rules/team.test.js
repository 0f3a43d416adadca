import {randomUUID} from 'node:crypto';
import {
  Bytes,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {db as adminDb} from '../../../functions/src/admin.js';
import {openRulesProject, TEAM} from '../support/rules.js';

let site;
beforeAll(async () => {
  site = await openRulesProject();
  await adminDb().doc('users/owner').set({email: 'a@b.test', displayName: 'A', certified: false});
});
afterAll(() => site.close());

const allows = (cases) =>
  test.each(cases)('%s', async (_, users, request) => {
    expect(await site.whoMay(request)).toEqual(users);
  });

describe('a user', () => {
  const user = (uid, id = 'owner') => doc(site.db(uid), 'users', id);
  const update = (values) => (uid) => updateDoc(user(uid), values);
  allows([
    ['reads only their own document', ['owner'], (uid) => getDoc(user(uid))],
    ['cannot list users', [], (uid) => getDocs(collection(site.db(uid), 'users'))],
    ['changes their own name', ['owner'], update({displayName: 'Crew A'})],
    ['cannot take an overlong name', [], update({displayName: 'x'.repeat(61)})],
    ['cannot certify themselves', [], update({certified: true})],
    ['cannot change their address', [], update({email: 'lead@b.test'})],
    ['cannot add a field', [], update({admin: true})],
    ['cannot create a certified self', [], (uid) => setDoc(user(uid, uid), {certified: true})],
    ['cannot delete their document', [], (uid) => deleteDoc(user(uid, uid))],
  ]);
});

describe('a project', () => {
  const projects = (uid) => collection(site.db(uid), 'projects');
  const update = (values) => (uid) => updateDoc(site.ref(uid), values);
  const listOf = (member) => (uid) =>
    getDocs(query(projects(uid), where('memberIds', 'array-contains', member)));
  const create = (uid) => setDoc(doc(projects(uid)), {name: 'A', ownerId: uid, memberIds: [uid]});
  allows([
    ['is read by its team', TEAM, (uid) => getDoc(site.ref(uid))],
    ['is listed only among your own', ['member'], listOf('member')],
    ['is not listed with all others', [], (uid) => getDocs(projects(uid))],
    ['is renamed by its owner', ['owner'], update({name: 'Bridge'})],
    ['takes no blank name', [], update({name: ' '})],
    ['takes no overlong name', [], update({name: 'x'.repeat(81)})],
    ['keeps its coordinate system', [], update({defaultCrsId: 'UTM-1N'})],
    ['keeps its owner', [], update({ownerId: 'member'})],
    ['keeps its member list', [], update({memberIds: ['owner', 'outsider']})],
    ['is not created by a client', [], create],
    ['is not deleted', [], (uid) => deleteDoc(site.ref(uid))],
  ]);
});

describe('a membership', () => {
  const own = (uid) => site.ref(uid, 'members', uid);
  const other = (uid) => site.ref(uid, 'members', 'member');
  allows([
    ['is read by the team', TEAM, (uid) => getDoc(other(uid))],
    ['is listed by the team', TEAM, (uid) => getDocs(collection(site.ref(uid), 'members'))],
    ['is not self-made', [], (uid) => setDoc(own(uid), {userId: uid, role: 'lead', active: true})],
    ['takes no self-granted role', [], (uid) => updateDoc(own(uid), {role: 'lead'})],
    ['is not changed by another', [], (uid) => updateDoc(other(uid), {active: false})],
    ['is not deleted', [], (uid) => deleteDoc(other(uid))],
  ]);
});

describe("a file's chunk", () => {
  const chunk = (uid, size = 3) => ({
    createdBy: uid,
    bytes: Bytes.fromUint8Array(new Uint8Array(size)),
  });
  const at = (uid, file = randomUUID(), index = '0') =>
    site.ref(uid, 'files', file, 'chunks', index);
  beforeAll(() => setDoc(at('owner', 'stored'), chunk('owner')));
  allows([
    ['is read by the team', TEAM, (uid) => getDoc(at(uid, 'stored'))],
    ['is uploaded by the team', TEAM, (uid) => setDoc(at(uid), chunk(uid))],
    ['is written once', [], (uid) => setDoc(at(uid, 'stored'), chunk(uid, 4))],
    ['names its real uploader', ['lead'], (uid) => setDoc(at(uid), chunk('lead'))],
    ['has a limited size', [], (uid) => setDoc(at(uid), chunk(uid, 300_000))],
    ['has no other field', [], (uid) => setDoc(at(uid), {...chunk(uid), more: 1})],
    ['lies within the largest file', [], (uid) => setDoc(at(uid, uid, '256'), chunk(uid))],
    ['is not deleted', [], (uid) => deleteDoc(at(uid, 'stored'))],
  ]);
});

describe.each([
  ['an invite', (uid) => doc(site.db(uid), 'invites', 'any')],
  ['an undeclared collection', (uid) => site.ref(uid, 'other', 'any')],
])('%s', (_, at) => {
  allows([
    ['is not read', [], (uid) => getDoc(at(uid))],
    ['is not listed', [], (uid) => getDocs(at(uid).parent)],
    ['is not written', [], (uid) => setDoc(at(uid), {createdBy: uid, role: 'lead'})],
    ['is not deleted', [], (uid) => deleteDoc(at(uid))],
  ]);
});

allows([
  [
    'points are not read across projects',
    [],
    (uid) => getDocs(collectionGroup(site.db(uid), 'points')),
  ],
]);
