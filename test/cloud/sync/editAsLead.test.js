import {newPoint} from '../../unit/support/records.js';
import {createAccount} from '../support/accounts.js';
import {createCloudDevice, stopDevices} from '../support/device.js';
import {createSite} from '../support/site.js';

let site, point, other;
beforeAll(async () => {
  site = await createSite();
  [point, other] = await site.send(
    site.crew,
    newPoint(site.job.id, 'P1'),
    newPoint(site.job.id, 'P2'),
  );
});
afterAll(stopDevices);

const revision = (stored, {uid}, change, collection = 'points') => ({
  collection,
  record: {
    ...stored,
    code: 'EP',
    updatedBy: uid,
    rev: 2,
    ops: [`${uid}:2`, ...stored.ops],
    ...change,
  },
});

const edit = (device, ...writes) =>
  device.cloud.call('editAsLead', {projectId: site.projectId, writes});

test('a member, an outsider and an uncertified account are refused', async () => {
  const outsider = await createCloudDevice(await createAccount());
  const uncertified = await createCloudDevice(await createAccount({certified: false}));
  const as = (device) => edit(device, revision(point, device));
  await expect(as(site.crew)).rejects.toThrow('cloud.notLead');
  await expect(as(outsider)).rejects.toThrow('cloud.notMember');
  await expect(as(uncertified)).rejects.toThrow('cloud.notCertified');
});

test.each([
  ['an unknown field', {role: 'lead'}, 'cloud.badRequest'],
  ['a coordinate that is a number', {n: 1.5}, 'cloud.badRequest'],
  ['a path for an id', {id: '../members/x'}, 'cloud.badRequest'],
  ['a record that is not there', {id: 'missing'}, 'sync.refused'],
  ['a stale revision', {rev: 1}, 'sync.refused'],
  ['a rewritten past', {ops: ['x:1']}, 'sync.refused'],
  ['another owner', {createdBy: 'someone'}, 'sync.refused'],
  ['another editor', {updatedBy: 'someone'}, 'sync.refused'],
  ['another job', {jobId: 'other'}, 'sync.refused'],
  ['no project', {projectId: null}, 'sync.refused'],
])('%s is refused, with the rest of its call', async (_, change, reason) => {
  const {lead, server} = site;
  await expect(edit(lead, revision(other, lead), revision(point, lead, change))).rejects.toThrow(
    reason,
  );
  expect(await server.list('points')).toEqual([point, other]);
});

test.each(['members', 'frames', 'pointHistory'])('%s cannot be edited', async (collection) => {
  const write = revision(point, site.lead, {}, collection);
  await expect(edit(site.lead, write)).rejects.toThrow('cloud.badRequest');
});

test("a lead's revision lands once, and the point stays its owner's", async () => {
  const {lead, crew, job, send, server} = site;
  const [fresh] = await send(crew, newPoint(job.id, 'P3'));
  await edit(lead, revision(fresh, lead));
  await expect(edit(lead, revision(fresh, lead))).rejects.toThrow('sync.refused');
  expect(await server.get('points', fresh.id)).toMatchObject({
    rev: 2,
    code: 'EP',
    createdBy: crew.uid,
  });
});
