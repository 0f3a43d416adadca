import {disableNetwork, enableNetwork, getDocsFromCache} from 'firebase/firestore';
import {CURSOR_LAG_MS} from '../../../src/services/sync/cloud/pullCollection.js';
import {recordsRef} from '../../../src/services/sync/cloud/remote.js';
import {editPoint, newJob, newPoint, newPoints} from '../../unit/support/records.js';
import {createCloudDevice, stopDevices} from '../support/device.js';
import {countPulled, createSite, eventually, openProject} from '../support/site.js';

const HOUR_MS = 3_600_000;

afterEach(async () => {
  jest.restoreAllMocks();
  await stopDevices();
});

const holds = (device, job, count) =>
  eventually(async () => expect(await device.store.count('points', job.id)).toBe(count));

const cursorOf = (device, projectId) => device.ledger.get(`cursor/${projectId}/points`);

/** Lets the device store only so many more points. */
const fillDiskAfter = ({disk}, points) => {
  let room = points;
  disk.beforeWrite = (keys) => {
    const added = keys.filter((key) => key.startsWith('record/points')).length;
    if (added > room) throw new Error('disk full');
    room -= added;
  };
};

test("a teammate's point enters an open view, and leaves it when deleted", async () => {
  const {lead, crew, job, send} = await createSite();
  const {records} = lead.store.view('points', job.id);
  const [point] = await send(crew, newPoint(job.id, 'P1'));
  await eventually(() => expect(records.get(point.id)).toEqual(point));
  await send(crew, editPoint(point, {deleted: true}));
  await eventually(() => records.size === 0);
});

test('a first download of one timestamp shows progress, resumes, and is not read again', async () => {
  const {accounts, lead, projectId, job, server} = await createSite();
  await server.seed(newPoints(job.id, 1200), lead.uid, HOUR_MS);
  let phone = await createCloudDevice(accounts.crew);
  const shown = [];
  phone.sync.state.subscribe(({downloads}) => shown.push(...downloads));
  fillDiskAfter(phone, 600);
  phone.projects.open(projectId);
  await eventually(() => phone.sync.state.getState().failure);
  expect(shown).toContainEqual({projectId, done: 500, total: 1200});

  phone = await phone.restart();
  phone.disk.beforeWrite = null;
  expect(await countPulled(phone, projectId)).toBe(700);
  expect(await phone.store.count('points', job.id)).toBe(1200);

  expect(await countPulled(await phone.restart(), projectId)).toBe(0);
});

test('a write that commits minutes after its timestamp is still pulled, whatever the clock', async () => {
  const {lead, crew, projectId, job, send, server} = await createSite({
    crew: {clockErrorMs: 24 * HOUR_MS},
  });
  await send(lead, newPoint(job.id, 'P1'));
  await holds(crew, job, 1);
  await crew.kill();
  await server.seed([newPoint(job.id, 'slow')], lead.uid, CURSOR_LAG_MS / 2);
  await holds(await openProject(await crew.restart(), projectId), job, 2);
});

test('the empty answers of a silent network do not move the cursor, and Sync now redials', async () => {
  const {lead, crew, projectId, job, send} = await createSite();
  const phone = await crew.restart();
  const before = await cursorOf(phone, projectId);
  await send(lead, newPoint(job.id, 'P1'));
  await disableNetwork(phone.platform.firebase.db);
  phone.projects.open(projectId);
  await phone.clock.serverTime();
  await eventually(() => phone.sync.state.getState().reached === false);
  await send(lead, newPoint(job.id, 'P2'));
  expect(await cursorOf(phone, projectId)).toEqual(before);

  await phone.sync.refresh();
  await holds(phone, job, 2);
  await eventually(async () => (await cursorOf(phone, projectId)).since > before.since);
});

test('records that could not be stored keep the cursor back, and the listener starts again', async () => {
  const {lead, crew, projectId, job, send} = await createSite();
  const phone = await crew.restart();
  const before = await cursorOf(phone, projectId);
  await send(lead, newPoint(job.id, 'P1'));
  fillDiskAfter(phone, 0);
  phone.projects.open(projectId);
  await eventually(() => phone.sync.state.getState().failure);
  expect(await cursorOf(phone, projectId)).toEqual(before);

  phone.disk.beforeWrite = null;
  await holds(phone, job, 1);
});

test('an open project moves its cursor on, lets go of an import, and reads it no more', async () => {
  const intervals = jest.spyOn(global, 'setInterval');
  const {lead, crew, projectId, job, server} = await createSite();
  await lead.kill();
  const phone = await crew.restart();
  await server.seed(newPoints(job.id, 600), lead.uid, 0);
  intervals.mockClear();
  expect(await countPulled(phone, projectId)).toBe(600);
  const inMemory = async () =>
    (await getDocsFromCache(recordsRef(phone.platform.firebase.db, projectId, 'points'))).size;
  expect(await inMemory()).toBe(600);

  jest.spyOn(phone.clock, 'serverTime').mockResolvedValue(Date.now() + CURSOR_LAG_MS);
  const [tick] = intervals.mock.calls.findLast(([, period]) => period === CURSOR_LAG_MS / 2);
  await tick();

  await server.seed([newPoint(job.id, 'later')], lead.uid, 0);
  await holds(phone, job, 601);
  expect(await inMemory()).toBe(1);
  expect(await countPulled(await phone.restart(), projectId)).toBe(1);
});

test("a job deleted under an offline crew keeps the crew's shots, and a lead restores it", async () => {
  const {lead, crew, projectId, send} = await createSite();
  const [job] = await send(crew, newJob(projectId));
  await eventually(() => lead.store.get('jobs', job.id));
  await lead.setOnline(false);
  await lead.store.commit(newPoints(job.id, 3));
  await crew.jobs.remove(job);
  await lead.setOnline(true);
  await eventually(async () => (await lead.store.listDeleted('jobs', projectId)).length === 1);

  await lead.jobs.restore(job);

  await eventually(async () => !(await crew.store.get('jobs', job.id)).deleted);
  await holds(crew, job, 3);
});

test('both crews get all points when each pushes while pulling over a failing link', async () => {
  const {lead, crew, job, send} = await createSite();
  const {db} = crew.platform.firebase;
  for (let round = 0; round < 5; round += 1) {
    await disableNetwork(db);
    await crew.store.commit(newPoints(job.id, 20, `A${round}-`));
    await send(lead, ...newPoints(job.id, 10, `L${round}-`));
    await enableNetwork(db);
    await send(lead, ...newPoints(job.id, 10, `M${round}-`));
  }
  await holds(lead, job, 200);
  await holds(crew, job, 200);
});

test('a denied listener is replaced when the member is let back in', async () => {
  const {accounts, lead, crew, projectId, job, send} = await createSite();
  await lead.team.removeMember({projectId, userId: crew.uid});
  await eventually(() => crew.projects.find(projectId).removed);
  await send(lead, newPoint(job.id, 'P1'));

  await lead.team.invite({projectId, email: accounts.crew.email, role: 'lead'});

  await holds(crew, job, 1);
  expect(crew.projects.find(projectId)).toMatchObject({removed: false, role: 'lead'});
});

test('refreshing again and again, also just after reconnecting, finds the server', async () => {
  const {crew} = await createSite();
  await crew.sync.refresh();
  await crew.sync.refresh();
  await crew.setOnline(false);
  await crew.setOnline(true);
  await crew.sync.refresh();
  expect(crew.sync.state.getState()).toMatchObject({reached: true, failure: null});
});
