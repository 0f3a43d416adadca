import {auth} from '../../../functions/src/admin.js';
import {syncStateOf} from '../../../src/survey/sync/jobState.js';
import {editPoint, newJob, newPoint, newPoints} from '../../unit/support/records.js';
import {createAccount} from '../support/accounts.js';
import {createCloudDevice, stopDevices} from '../support/device.js';
import {createSite, eventually, serverOf} from '../support/site.js';

afterEach(stopDevices);

const ALL_SENT = {unsent: 0, conflicts: 0, rejected: 0};
const stateOf = (device) => device.sync.state.getState();
const settles = (device, state = ALL_SENT) =>
  eventually(() => expect(stateOf(device)).toMatchObject(state));

/** Changes a stored point behind the store's back, as an app with laxer checks would have. */
const tamper = ({disk, uid}, {id}, values) => {
  const rows = disk.databases.get(`account-${uid}`);
  const row = JSON.parse(rows.get(`record/points/${id}`));
  rows.set(`record/points/${id}`, JSON.stringify({...row, record: {...row.record, ...values}}));
};

test('a project, its new name, a job and points made offline follow after a restart', async () => {
  let phone = await createCloudDevice(await createAccount());
  await phone.setOnline(false);
  const {id} = await phone.projects.create({name: 'Site', defaultCrsId: 'UTM-52N'});
  const [job] = await phone.store.commit([newJob(id)]);
  const points = await phone.store.commit(newPoints(job.id, 300));
  await phone.projects.rename(id, 'Bridge');
  phone = await phone.restart();
  expect(syncStateOf(job, stateOf(phone).tally)).toBe('pending');
  await expect(phone.sync.whenSent(id)).rejects.toThrow('cloud.unreachable');

  await phone.setOnline(true);
  await phone.sync.whenSent(id);

  expect(await serverOf(id).list('points')).toEqual(points);
  expect(syncStateOf(job, stateOf(phone).tally)).toBe('synced');
  await phone.projects.rename(id, 'Viaduct');
  await eventually(
    async () => (await serverOf(id).ref('jobs').parent.get()).get('name') === 'Viaduct',
  );
});

test('a job is pending until the answer arrives, and a lost answer sends nothing twice', async () => {
  const {crew, job, server, send} = await createSite({crew: {relayed: true}});
  await send(crew, newPoint(job.id, 'P0'));
  crew.relay.loseAnswers();
  const [point] = await crew.store.commit([newPoint(job.id, 'P1')]);
  await eventually(() => server.get('points', point.id));
  expect(syncStateOf(job, stateOf(crew).tally)).toBe('pending');
  await crew.store.commit([editPoint(point, {code: 'EP'})]);

  crew.relay.cut();

  await settles(crew);
  expect(await server.get('points', point.id)).toMatchObject({rev: 2, code: 'EP'});
});

test('a large batch whose answer is lost lands once', async () => {
  const {crew, job, server} = await createSite({crew: {relayed: true}});
  crew.relay.loseAnswers();
  const points = await crew.store.commit(newPoints(job.id, 30));
  await eventually(() => server.get('points', points[0].id));

  crew.relay.cut();

  await settles(crew);
  expect(await server.list('points')).toEqual(points);
});

test("an edit whose answer was lost is no conflict with a lead's edit on top of it", async () => {
  const {lead, crew, job, server, send} = await createSite({crew: {relayed: true}});
  const [point] = await send(crew, newPoint(job.id, 'P1'));
  crew.relay.loseAnswers();
  await crew.store.commit([editPoint(point, {code: 'EP'})]);
  await eventually(async () => (await lead.store.get('points', point.id)).code === 'EP');
  await send(lead, editPoint(point, {name: 'P2'}));

  const again = await crew.restart();

  await settles(again);
  const stored = await server.get('points', point.id);
  expect(stored).toMatchObject({rev: 3, code: 'EP', name: 'P2'});
  expect(await again.store.get('points', point.id)).toEqual(stored);
});

test('a disk that fills before the answer is recorded loses nothing', async () => {
  const {crew, job, server} = await createSite();
  const points = await crew.store.commit(newPoints(job.id, 40));
  crew.disk.beforeWrite = () => {
    throw new Error('disk full');
  };
  await eventually(() => stateOf(crew).pushFailure?.key === 'store.cannotWrite');
  expect(stateOf(crew).unsent).toBe(40);

  crew.disk.beforeWrite = null;

  await settles(crew);
  expect(await server.list('points')).toEqual(points);
});

test('one refused record is held with its later edits, and the rest of its batch goes on', async () => {
  const {crew, job, server} = await createSite();
  await crew.setOnline(false);
  const points = await crew.store.commit(newPoints(job.id, 20));
  tamper(crew, points[7], {code: 'x'.repeat(500)});
  await crew.setOnline(true);
  await settles(crew, {unsent: 0, rejected: 1});
  await crew.store.commit([editPoint(points[7], {code: 'EP'})]);
  await settles(crew, {unsent: 0, rejected: 1});

  expect(await server.list('points')).toHaveLength(19);
  const held = await crew.sync.listHeld();
  expect(held).toMatchObject([{record: {name: 'P7'}, hold: {reason: 'sync.refused'}}]);

  await crew.sync.retry(held);
  await settles(crew);
  expect(await server.get('points', points[7].id)).toMatchObject({rev: 1, code: 'EP'});
});

test('a write refused for a stale token is sent again with a new one', async () => {
  const {crew, job, server} = await createSite();
  await crew.setOnline(false);
  const [point] = await crew.store.commit([newPoint(job.id, 'P1')]);
  await auth().setCustomUserClaims(crew.uid, {certified: false});
  await crew.platform.firebase.auth.currentUser.getIdToken(true);
  await auth().setCustomUserClaims(crew.uid, {certified: true});

  await crew.setOnline(true);

  await settles(crew);
  expect(await server.get('points', point.id)).toEqual(point);
});

test("a removed member's unsent work stays, and is sent when they are invited back", async () => {
  const {accounts, lead, crew, projectId, job, server} = await createSite();
  await crew.setOnline(false);
  const points = await crew.store.commit(newPoints(job.id, 3));
  await lead.team.removeMember({projectId, userId: crew.uid});
  await crew.setOnline(true);
  await eventually(() => crew.projects.find(projectId).removed);

  await expect(crew.store.commit([newPoint(job.id, 'P9')])).rejects.toThrow('store.readOnly');
  expect((await crew.sync.listUnsent(projectId)).map(({record}) => record)).toEqual(points);
  expect(await server.list('points')).toEqual([]);

  await lead.team.invite({projectId, email: accounts.crew.email, role: 'member'});
  await settles(crew);
  expect(await server.list('points')).toEqual(points);
});

test("a former lead's edit is rejected with the reason, and can be taken back", async () => {
  const {lead, crew, projectId, job, send} = await createSite();
  const [point] = await send(crew, newPoint(job.id, 'P1'));
  await lead.team.setRole({projectId, userId: crew.uid, role: 'lead'});
  await eventually(() => lead.store.get('points', point.id));
  await lead.setOnline(false);
  await lead.store.commit([editPoint(point, {deleted: true})]);
  await crew.team.setRole({projectId, userId: lead.uid, role: 'member'});

  await lead.setOnline(true);

  await settles(lead, {unsent: 0, rejected: 1});
  const held = await lead.sync.listHeld();
  expect(held[0].hold).toEqual({reason: 'cloud.notLead'});
  await lead.sync.discard(held);
  expect(await lead.store.get('points', point.id)).toEqual(point);
});
