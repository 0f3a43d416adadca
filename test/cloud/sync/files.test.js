import {createHash} from 'node:crypto';
import {readSharedFile, writeSharedFile} from '../../../functions/src/sync/files.js';
import {CHUNK_BYTES} from '../../../src/formats/chunks.js';
import {editPoint, newJob, newPoints, sampleFields} from '../../unit/support/records.js';
import {stopDevices} from '../support/device.js';
import {createSite, eventually} from '../support/site.js';

afterEach(stopDevices);

const noise = (outputLength) =>
  new Uint8Array(createHash('shake256', {outputLength}).update('file').digest());

const digest = (bytes) => createHash('sha256').update(bytes).digest('hex');

const BYTES = noise(5.5 * CHUNK_BYTES);

const failAfter = ({disk}, pattern, writes) => {
  let left = writes;
  disk.beforeWrite = (keys) => {
    if (keys.some((key) => pattern.test(key)) && (left -= 1) < 0) throw new Error('disk full');
  };
};

/** A site whose server has a file that the crew, with the project closed, has not fetched. */
const siteWithFile = async () => {
  const site = await createSite();
  const crew = await site.crew.restart();
  const file = {name: 'a.bin', bytes: BYTES, createdBy: site.lead.uid};
  const fileId = await writeSharedFile(site.projectId, file);
  const chunks = site.server.ref('files').doc(fileId).collection('chunks');
  return {...site, crew, fileId, chunks};
};

test.each([0, CHUNK_BYTES, BYTES.length])(
  'a file of %d bytes reaches the server and a teammate, who then has it offline',
  async (size) => {
    const {lead, crew, projectId} = await createSite();
    const bytes = BYTES.subarray(0, size);
    const fileId = await lead.sharedFiles.put({projectId, name: 'a.bin', bytes});
    await eventually(() => crew.sharedFiles.state.getState().version === 1);
    await crew.setOnline(false);
    expect(digest(await crew.sharedFiles.read(projectId, fileId))).toBe(digest(bytes));
    expect(digest(await readSharedFile(projectId, fileId))).toBe(digest(bytes));
  },
);

test('an upload that is cut off has no manifest, holds up no shot, and resumes', async () => {
  const {lead, projectId, job, server} = await createSite();
  failAfter(lead, /^upload/, 2);
  const fileId = await lead.sharedFiles.put({projectId, name: 'a.bin', bytes: BYTES});
  await eventually(() => lead.sync.state.getState().failure);
  const [point] = await lead.store.commit(newPoints(job.id, 1));
  await eventually(() => server.get('points', point.id));
  await expect(readSharedFile(projectId, fileId)).rejects.toThrow('sharedFiles.notUploaded');

  await lead.kill();
  lead.disk.beforeWrite = null;
  await (await lead.restart()).sync.whenSent(projectId);

  expect(digest(await readSharedFile(projectId, fileId))).toBe(digest(BYTES));
});

test('a download that is cut off goes on from the chunk where it stopped', async () => {
  const {crew, projectId, fileId, chunks} = await siteWithFile();
  failAfter(crew, /\.part$/, 3);
  await expect(crew.sharedFiles.read(projectId, fileId)).rejects.toThrow('store.cannotWrite');
  expect(await crew.sharedFiles.has(fileId)).toBe(false);
  crew.disk.beforeWrite = null;
  await chunks.doc('0').delete();

  const onProgress = jest.fn();
  expect(digest(await crew.sharedFiles.read(projectId, fileId, {onProgress}))).toBe(digest(BYTES));
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('a file whose hash is wrong is refused and not kept', async () => {
  const {crew, projectId, fileId, chunks} = await siteWithFile();
  await chunks.doc('1').set((await chunks.doc('0').get()).data());
  await expect(crew.sharedFiles.read(projectId, fileId)).rejects.toThrow('sharedFiles.damaged');
  await expect(readSharedFile(projectId, fileId)).rejects.toThrow('sharedFiles.damaged');
  expect(crew.disk.contents.size).toBe(0);
});

test('offline, a file that was never fetched says so', async () => {
  const {crew, projectId, fileId} = await siteWithFile();
  await crew.setOnline(false);
  await expect(crew.sharedFiles.read(projectId, fileId)).rejects.toThrow('sharedFiles.offline');
});

test('a local job moves into a project with its points, history and drawing', async () => {
  const {lead, crew, projectId} = await createSite();
  const [job] = await crew.store.commit([newJob(null)]);
  const [point] = await crew.store.commit(newPoints(job.id, 3));
  const fileId = await crew.sharedFiles.put({projectId: null, name: 'a.dxf', bytes: BYTES});
  const drawing = {...sampleFields('drawings'), jobId: job.id, fileId};
  await crew.store.commit([
    editPoint(point, {code: 'EP'}),
    {collection: 'drawings', create: drawing},
  ]);

  await crew.sync.moveJob(job.id, projectId);
  await crew.sync.whenSent(projectId);

  expect(await crew.store.list('jobs', null)).toEqual([]);
  await eventually(async () => {
    expect(await lead.store.list('points', job.id)).toEqual(
      await crew.store.list('points', job.id),
    );
    expect(await lead.store.pointHistory(point.id)).toHaveLength(1);
    expect(await lead.store.count('drawings', job.id)).toBe(1);
  });
  expect(digest(await lead.sharedFiles.read(projectId, fileId))).toBe(digest(BYTES));
  await expect(crew.sync.moveJob(job.id, projectId)).rejects.toThrow('sync.alreadyMoved');
});
