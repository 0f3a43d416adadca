import {editPoint, newJob, newPoint, newPoints} from '../../support/records.js';
import {createProjectJob} from './projectJob.js';

/** Lets so many writes through and fails all after them, as a kill or a full disk does. */
const cutAfter = (disk, writes) => {
  const cut = {reached: false};
  let left = writes;
  disk.beforeWrite = () => {
    left -= 1;
    cut.reached = left < 0;
    if (cut.reached) throw new Error('database or disk is full');
  };
  return cut;
};

const contents = async (phone, {id: jobId}, projectId) => ({
  points: (await phone.store.list('points', jobId)).map(({name}) => name),
  counted: await phone.store.count('points', jobId),
  named: (await phone.store.findPointsByName(jobId, 'P0')).length,
  localJobs: (await phone.store.list('jobs', null)).length,
  outbox: (await phone.sync.listUnsent(projectId)).length,
  unsent: phone.sync.state.getState().unsent,
});

const ACTIONS = {
  'a shot': async ({phone, job}) => ({
    job,
    act: () => phone.store.commit([newPoint(job.id, 'P0')]),
  }),

  'an import that also overwrites': async ({phone, job}) => {
    const [old] = await phone.store.commit([newPoint(job.id, 'old')]);
    const changes = [editPoint(old, {name: 'new'}), ...newPoints(job.id, 1000)];
    return {job, act: () => phone.store.commit(changes)};
  },

  'moving a local job': async ({phone, job: {projectId}}) => {
    const [job] = await phone.store.commit([newJob(null)]);
    await phone.store.commit(newPoints(job.id, 1000));
    return {job, act: () => phone.sync.moveJob(job.id, projectId)};
  },
};

/** Runs an action whose writes are cut short, and reads the store before, after, and next run. */
const runCut = async (prepare, writes) => {
  const site = await createProjectJob();
  const {job, act} = await prepare(site);
  const read = (phone) => contents(phone, job, site.job.projectId);
  const before = await read(site.phone);
  const cut = cutAfter(site.phone.disk, writes);
  const failure = await act().then(
    () => null,
    (error) => error.key,
  );
  const wasCut = cut.reached;
  const seen = [await read(site.phone)];

  const phone = await site.phone.restart();
  seen.push(await read(phone));
  phone.disk.beforeWrite = null;
  await phone.projects.rename(site.job.projectId, 'A later write');
  seen.push(await read(await phone.restart()));
  const keys = [...phone.disk.databases.get(`account-${phone.uid}`).keys()];
  return {before, failure, wasCut, seen, litter: keys.filter((key) => key.startsWith('journal'))};
};

test.each(Object.entries(ACTIONS))(
  '%s, cut off at any write, is whole if reported stored and absent if not',
  async (_, prepare) => {
    const {
      before,
      seen: [whole],
    } = await runCut(prepare, Infinity);
    expect(whole.outbox).toBeGreaterThan(before.outbox);
    for (let writes = 0, wasCut = true; wasCut; writes += 1) {
      const run = await runCut(prepare, writes);
      expect([null, 'store.cannotWrite']).toContain(run.failure);
      expect(run.seen).toEqual(Array(3).fill(run.failure ? before : whole));
      expect(run.litter).toEqual([]);
      wasCut = run.wasCut;
    }
  },
);

test('a shot and its outbox entry are one write', async () => {
  const {phone, job} = await createProjectJob();
  phone.disk.beforeWrite = jest.fn();
  const [{id}] = await phone.store.commit([newPoint(job.id, 'P1')]);
  expect(phone.disk.beforeWrite.mock.calls).toEqual([
    [expect.arrayContaining([`record/points/${id}`, `outbox/${job.projectId}/records`])],
  ]);
});

test.each([0.2, 0.55])('an import cancelled at %d of the way stores nothing', async (share) => {
  const {phone, job} = await createProjectJob();
  const controller = new AbortController();
  const onProgress = (progress) => progress >= share && controller.abort();
  const commit = phone.store.commit(newPoints(job.id, 1000), {
    onProgress,
    signal: controller.signal,
  });
  await expect(commit).rejects.toThrow('common.cancelled');
  expect(await (await phone.restart()).store.list('points', job.id)).toEqual([]);
});
