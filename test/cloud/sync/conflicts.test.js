import {revisedRecord} from '../../../functions/src/sync/envelope.js';
import {editJob, editPoint, newPoint} from '../../unit/support/records.js';
import {createCloudDevice, stopDevices} from '../support/device.js';
import {createSite, eventually, openProject} from '../support/site.js';

const DAY_MS = 86_400_000;

afterEach(stopDevices);

const reconnect = async (device, projectId) => {
  await device.setOnline(true);
  await device.sync.whenSent(projectId);
  return device.sync.listHeld();
};

/** The crew edits its point twice offline, while the lead changes it. */
const bothEdit = async (leadPatch) => {
  const site = await createSite();
  const {lead, crew, job, send, projectId} = site;
  const [point] = await send(crew, newPoint(job.id, 'P1'));
  await eventually(() => lead.store.get('points', point.id));
  await crew.setOnline(false);
  await crew.store.commit([editPoint(point, {code: 'first'})]);
  await crew.store.commit([editPoint(point, {code: 'crew'}), newPoint(job.id, 'P2')]);
  await send(lead, editPoint(point, leadPatch));
  return {...site, point, held: await reconnect(crew, projectId)};
};

test.each([
  ['keepMine', 'crew', 'lead'],
  ['keepTheirs', 'lead', 'crew'],
])(
  'two users edit one point, and %s puts the other version in history',
  async (choice, kept, lost) => {
    const {lead, crew, point, held, server, projectId} = await bothEdit({code: 'lead'});
    expect(held).toMatchObject([{record: {code: 'crew'}, server: {code: 'lead'}}]);
    expect(await crew.sync.conflictedIds()).toEqual(new Set([point.id]));
    expect(await server.list('points')).toMatchObject([{code: 'lead'}, {name: 'P2'}]);

    await crew.sync[choice](held);
    await crew.sync.whenSent(projectId);

    const stored = await server.get('points', point.id);
    expect(stored.code).toBe(kept);
    expect(await crew.store.get('points', point.id)).toEqual(stored);
    await eventually(async () => {
      expect(await lead.store.get('points', point.id)).toEqual(stored);
      const history = await lead.store.pointHistory(point.id);
      expect(history.find(({cause}) => cause === 'conflict').version.code).toBe(lost);
    });
  },
);

test('an edit against a delete is a conflict, and keeping the edit brings the point back', async () => {
  const {crew, point, held, server, projectId} = await bothEdit({deleted: true});
  expect(held).toMatchObject([{hold: {conflict: true}, server: {deleted: true}}]);
  await crew.sync.keepMine(held);
  await crew.sync.whenSent(projectId);
  expect(await server.get('points', point.id)).toMatchObject({code: 'crew', deleted: false});
});

test('a choice made on a version that has since changed is asked again', async () => {
  const {lead, crew, point, held, send} = await bothEdit({code: 'lead'});
  await send(lead, editPoint(point, {code: 'lead again'}));
  await eventually(async () => (await crew.sync.listHeld())[0].server.code === 'lead again');
  await crew.sync.keepMine(held);
  expect(crew.sync.state.getState().conflicts).toBe(1);
});

test("of one user's two devices the later edit wins, though their clocks are days apart", async () => {
  const site = await createSite({crew: {clockErrorMs: DAY_MS}});
  const {accounts, crew: fast, job, send, server, projectId} = site;
  const [point] = await send(fast, newPoint(job.id, 'P1'));
  await fast.setOnline(false);
  await fast.store.commit([editPoint(point, {code: 'earlier'})]);
  const slow = await createCloudDevice(accounts.crew, {clockErrorMs: -DAY_MS});
  await openProject(slow, projectId);
  const {updatedAt} = await fast.store.get('points', point.id);
  await eventually(() => slow.clock.now() > updatedAt);
  await send(slow, editPoint(point, {code: 'later'}));

  expect(await reconnect(fast, projectId)).toEqual([]);

  expect((await server.get('points', point.id)).code).toBe('later');
  expect((await fast.store.get('points', point.id)).code).toBe('later');
  expect((await server.list('pointHistory')).map(({version}) => version.code)).toContain('earlier');
});

describe('a recalculation while the job is edited offline', () => {
  const recalculateDuring = async (patch) => {
    const site = await createSite();
    const {lead, job, server, projectId} = site;
    await lead.setOnline(false);
    await lead.store.commit([editJob(job, {...job, ...patch})]);
    const frame = {frameId: 'recalculated', crsId: 'UTM-51N'};
    await server
      .ref('jobs')
      .doc(job.id)
      .set(revisedRecord(job, frame, lead.uid));
    return {...site, held: await reconnect(lead, projectId)};
  };

  test('and a rename both stand', async () => {
    const {held, server, job} = await recalculateDuring({name: 'Renamed'});
    expect(held).toEqual([]);
    expect(await server.get('jobs', job.id)).toMatchObject({name: 'Renamed', crsId: 'UTM-51N'});
  });

  test.each([
    ['keepMine', {frameId: 'mine', crsId: 'UTM-52N', geoidKind: 'national'}],
    ['keepTheirs', {frameId: 'recalculated', crsId: 'UTM-51N', geoidKind: 'none'}],
  ])('conflicts with a change of frame, and %s keeps one frame whole', async (choice, frame) => {
    const patch = {name: 'Renamed', frameId: 'mine', geoidKind: 'national'};
    const {lead, held, server, job, projectId} = await recalculateDuring(patch);
    expect(held).toMatchObject([{hold: {conflict: true}}]);
    await lead.sync[choice](held);
    await lead.sync.whenSent(projectId);
    expect(await server.get('jobs', job.id)).toMatchObject({name: 'Renamed', ...frame});
  });
});

test('two offline crews store one name: both points survive, flagged until one is renamed', async () => {
  const {lead, crew, job, send, projectId} = await createSite();
  await crew.setOnline(false);
  const [theirs] = await send(lead, newPoint(job.id, 'P101'));
  const [mine] = await crew.store.commit([newPoint(job.id, 'P101')]);
  await reconnect(crew, projectId);

  for (const device of [lead, crew]) {
    await eventually(() => device.sync.state.getState().clashes === 1);
    expect(await device.sync.listClashes()).toEqual([expect.arrayContaining([theirs, mine])]);
  }
  await send(crew, editPoint(mine, {name: 'A101'}));
  await eventually(() => lead.sync.state.getState().clashes === 0);
  expect(await lead.sync.listClashes()).toEqual([]);
});
