import fc from 'fast-check';
import {settleOutbox, readOutbox} from '../../../../src/services/sync/store/outbox.js';
import {dec} from '../../../../src/survey/decimal.js';
import {nextTurn} from '../../../../src/survey/slices.js';
import {restoring} from '../../../../src/survey/sync/history.js';
import {createTestDevice} from '../../support/device.js';
import {editJob, editPoint, newJob, newPoint, newPoints} from '../../support/records.js';
import {createProjectJob, receive} from './projectJob.js';

const names = (points) => points.map(({name}) => name);

test('lists, counts, names, views and the outbox agree after any edits and restarts', async () => {
  const name = fc.constantFrom('P1', 'p1', '__proto__', 'a/b#0', '측점\t1\n');
  const step = fc.record({
    name,
    target: fc.nat(),
    act: fc.constantFrom('add', 'add', 'rename', 'toggle', 'restart'),
  });
  const property = async (steps) => {
    let {phone, job} = await createProjectJob();
    let view = phone.store.view('points', job.id);
    const model = [];
    for (const {act, target, name: chosen} of steps) {
      const point = model[target % model.length];
      if (act === 'restart') {
        phone = await phone.restart();
        view = phone.store.view('points', job.id);
      } else if (act === 'add' || !point) {
        const [{id}] = await phone.store.commit([newPoint(job.id, chosen)]);
        model.push({id, name: chosen, deleted: false});
      } else {
        const patch = act === 'rename' ? {name: chosen} : {deleted: !point.deleted};
        await phone.store.commit([editPoint(Object.assign(point, patch), patch)]);
      }
    }
    const live = model.filter(({deleted}) => !deleted);
    const groups = [...new Set(names(model))].map((n) => [n, live.filter((p) => p.name === n)]);
    await view.whenLoaded();
    expect(await phone.store.list('points', job.id)).toMatchObject(live);
    expect(await phone.store.count('points', job.id)).toBe(live.length);
    expect(await phone.store.listDeleted('points', job.id)).toHaveLength(
      model.length - live.length,
    );
    for (const [each, points] of groups) {
      expect(await phone.store.findPointsByName(job.id, each)).toMatchObject(points);
    }
    const clashes = groups.filter(([, points]) => points.length > 1).length;
    expect(phone.ledger.state.getState().clashes).toBe(clashes);
    expect(await phone.sync.listClashes()).toHaveLength(clashes);
    const unsent = await phone.sync.listUnsent(job.projectId);
    expect(unsent).toHaveLength(phone.sync.state.getState().unsent);
    expect(unsent.filter(({collection}) => collection === 'points')).toHaveLength(model.length);
  };
  await fc.assert(fc.asyncProperty(fc.array(step, {maxLength: 120, size: 'max'}), property), {
    numRuns: 12,
  });
});

test.each([
  ['a number for a coordinate', {n: 1.5}, 'n'],
  ['NaN for a coordinate', {e: 'NaN'}, 'e'],
  ['an undeclared field', {colour: 'red'}, 'colour'],
  ['a missing field', {kind: null}, 'kind'],
  ['a class instance', {observation: {lat: dec(1)}}, 'observation'],
  ['an undefined value', {observation: {lat: undefined}}, 'observation'],
  ['a nested array', {repeats: [[1]]}, 'repeats'],
  ['more than a document holds', {observation: {text: 'x'.repeat(2 ** 20)}}, 'observation'],
])('a commit with %s stores nothing', async (_, fields, field) => {
  const {phone, job} = await createProjectJob();
  const commit = phone.store.commit([newPoint(job.id, 'P1'), newPoint(job.id, 'P2', fields)]);
  await expect(commit).rejects.toMatchObject({params: {field: `points.${field}`}});
  expect(await phone.store.list('points', job.id)).toEqual([]);
});

test("a member adds to a lead's job and changes only their own points", async () => {
  const {phone, job} = await createProjectJob();
  await phone.projects.update(job.projectId, {role: 'member'});
  const [own] = await phone.store.commit([newPoint(job.id, 'A1')]);
  const theirs = await receive(phone, 'points', {
    ...own,
    id: 'theirs',
    name: 'L1',
    createdBy: 'lead',
  });
  const remove = (point) => phone.store.commit([editPoint(point, {deleted: true})]);
  await expect(remove(theirs)).rejects.toThrow('store.notYours');
  await remove(own);
  expect(names(await phone.store.list('points', job.id))).toEqual(['L1']);
});

test('a pull never replaces unsent work', async () => {
  const {phone, job} = await createProjectJob();
  const [point] = await phone.store.commit([newPoint(job.id, 'P1')]);
  await receive(phone, 'points', {...point, rev: 5, deleted: true});
  expect(await phone.store.list('points', job.id)).toEqual([point]);
  expect((await phone.sync.listUnsent(job.projectId)).at(-1).server.rev).toBe(5);
});

test('each replaced version of a point is kept, and can be restored', async () => {
  const {phone, job} = await createProjectJob();
  const [point] = await phone.store.commit([newPoint(job.id, 'P1')]);
  await phone.store.commit([editPoint(point, {name: 'P1'})]);
  await phone.store.commit([editPoint(point, {n: '101', note: 'moved'})]);
  const history = await phone.store.pointHistory(point.id);
  expect(history).toMatchObject([{version: {n: '100'}}]);

  const [restored] = await phone.store.commit([restoring(point.id, history[0].version)]);
  expect(restored).toMatchObject({n: '100', note: null});
  expect((await phone.store.pointHistory(point.id))[1].version.n).toBe('101');
});

test('an edit that lands while a view loads is not undone by the older page', async () => {
  const {phone, job} = await createProjectJob();
  const [first, second] = await phone.store.commit(newPoints(job.id, 3));
  const {getMany} = phone.storage;
  phone.storage.getMany = async (keys) => {
    const rows = await getMany(keys);
    if (keys.length === 3) {
      phone.storage.getMany = getMany;
      await phone.store.commit([editPoint(first, {deleted: true}), editPoint(second, {name: 'X'})]);
    }
    return rows;
  };
  expect(names(await phone.store.list('points', job.id))).toEqual(['X', 'P2']);
});

test('starting, finding a name and storing a shot touch as little in a large job as in a small', async () => {
  const charactersMoved = async (count) => {
    const {phone, job} = await createProjectJob();
    await phone.store.commit(newPoints(job.id, count));
    const rows = phone.disk.databases.get(`account-${phone.uid}`);
    const [reads, writes] = [jest.spyOn(rows, 'get'), jest.spyOn(rows, 'set')];
    const again = await phone.restart();
    await again.store.findPointsByName(job.id, 'P7');
    await again.store.commit([newPoint(job.id, 'new')]);
    return JSON.stringify([reads.mock.results, writes.mock.calls]).length;
  };
  expect(await charactersMoved(3200)).toBeLessThan(1.05 * (await charactersMoved(32)));
});

test('a second account on the device sees nothing of the first', async () => {
  const {phone, job} = await createProjectJob();
  await phone.store.commit([newJob(null)]);
  const fileId = await phone.sharedFiles.put({name: 'a', bytes: Uint8Array.of(1)});
  const other = await createTestDevice({uid: 'crew-b', disk: phone.disk});
  expect(other.projects.state.getState().projects).toEqual([]);
  expect(other.sync.state.getState().unsent).toBe(0);
  expect(await other.store.list('jobs', null)).toEqual([]);
  expect(await other.store.get('jobs', job.id)).toBeNull();
  expect(await other.sharedFiles.has(fileId)).toBe(false);
});

test('what a newer app stored is left untouched', async () => {
  const {phone, job} = await createProjectJob();
  const [point] = await phone.store.commit([newPoint(job.id, 'P1')]);
  const newer = await receive(phone, 'points', {...point, id: 'newer', formatVersion: 2});
  await expect(phone.store.commit([editPoint(newer, {code: 'X'})])).rejects.toThrow(
    'store.newerFormat',
  );
  await phone.storage.setItem('format', '2');
  await expect(phone.restart()).rejects.toThrow('store.newerFormat');
});

test('a file over the limit, or whose manifest cannot be stored, leaves nothing behind', async () => {
  const {phone} = await createProjectJob();
  const put = (projectId, size) =>
    phone.sharedFiles.put({projectId, name: 'a', bytes: new Uint8Array(size)});
  await expect(put(null, 64 * 2 ** 20 + 1)).rejects.toThrow('sharedFiles.tooLarge');
  await expect(put('not-mine', 1)).rejects.toThrow('store.readOnly');
  expect(phone.disk.contents.size).toBe(0);
});

test("a point pulled from another project does not enter this project's job", async () => {
  const {phone, job} = await createProjectJob();
  const [point] = await phone.store.commit([newPoint(job.id, 'P1')]);
  await receive(phone, 'points', {...point, id: 'stray', projectId: 'other'});
  expect(await phone.store.list('points', job.id)).toEqual([point]);
});

test('a shared name asks for a decision only from those who can make it', async () => {
  const {phone, job} = await createProjectJob();
  const [point] = await phone.store.commit([newPoint(job.id, 'P1')]);
  for (const id of ['b', 'c']) {
    await receive(phone, 'points', {...point, id, name: 'P2', createdBy: id});
  }
  const clashesAfter = (change) =>
    change.then(nextTurn).then(() => phone.sync.state.getState().clashes);
  expect(await clashesAfter(phone.projects.update(job.projectId, {role: 'member'}))).toBe(0);
  expect(await clashesAfter(phone.projects.update(job.projectId, {role: 'lead'}))).toBe(1);
  expect(await clashesAfter(phone.store.commit([editJob(job, {deleted: true})]))).toBe(0);
});

test('the unsent records can be listed while the outbox is being drained', async () => {
  const {phone, job} = await createProjectJob();
  const points = await phone.store.commit(newPoints(job.id, 100));
  const batch = await readOutbox(phone.ledger, `outbox/${job.projectId}/records`, 71);
  const {getMany} = phone.storage;
  phone.storage.getMany = async (keys) => {
    phone.storage.getMany = getMany;
    const head = await getMany(keys);
    await settleOutbox(phone, batch, new Map(batch.keys.map((key) => [key, {landed: true}])));
    return head;
  };
  const unsent = await phone.sync.listUnsent(job.projectId);
  expect(unsent.map(({record}) => record)).toEqual(points.slice(70));
});

test('a job deleted after its move into a project is not among the deleted local jobs', async () => {
  const {phone, job: shared} = await createProjectJob();
  const [job] = await phone.store.commit([newJob(null)]);
  await phone.sync.moveJob(job.id, shared.projectId);
  await phone.jobs.remove(job);
  expect(await phone.store.listDeleted('jobs', null)).toEqual([]);
  expect(await phone.store.listDeleted('jobs', shared.projectId)).toMatchObject([{id: job.id}]);
});
