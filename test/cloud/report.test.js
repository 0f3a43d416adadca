import {randomUUID} from 'node:crypto';
import {doc, updateDoc} from 'firebase/firestore';
import {buildDemoProject} from '../../dev/demo/seed.js';
import {startRun} from '../../functions/src/report/run.js';
import {faultyField} from '../../src/survey/sync/shape.js';
import {dxfContents, pdfPages} from '../unit/support/readBack.js';
import {editJob, editPoint, newPoint, newPoints} from '../unit/support/records.js';
import {createAccount} from './support/accounts.js';
import {createCloudDevice, stopDevices} from './support/device.js';
import {isAllowed} from './support/rules.js';
import {createSite, eventually, openProject} from './support/site.js';

afterEach(stopDevices);

const reportOn = (device, id, status) =>
  eventually(async () => {
    const report = await device.store.get('reports', id);
    expect(report).toMatchObject({status});
    return report;
  });

const bytesOf = async (device, report, kind) =>
  (
    await device.reports.read(
      report.projectId,
      report.files.find((file) => file.kind === kind),
    )
  ).bytes;

const requestFor = ({projectId, job}) => ({projectId, jobIds: [job.id], language: 'en'});

test('a report waits for unsent work, and finds what the device finds @readback', async () => {
  const lead = await createCloudDevice(await createAccount({displayName: 'Lead'}));
  await lead.setOnline(false);
  const job = await buildDemoProject(lead);
  const request = requestFor({projectId: job.projectId, job});
  const {issues, pointCount} = await lead.quality.check([job.id]);
  await lead.quality.accept(issues[0], 'Under the power line');
  await expect(lead.reports.generate(request)).rejects.toMatchObject({key: 'reports.offline'});

  await lead.setOnline(true);
  const id = await lead.reports.generate(request);
  const report = await reportOn(await openProject(lead, job.projectId), id, 'done');
  expect(report).toMatchObject({pointCount, issueCount: issues.length - 1, percent: 100});
  expect(faultyField('reports', report)).toBeNull();
  const text = pdfPages(await bytesOf(lead, report, 'pdf')).join('\n');
  expect(text).toContain('Under the power line');
  expect(text).toContain('Staked 0.035 m from its target');
  expect(text).toMatch(/^T1 .* 551828\.000 198044\.000 32\.551/m);
});

test('every member gets the files and keeps them offline, but only a lead makes them @readback', async () => {
  const site = await createSite();
  const {lead, crew, job, projectId, send} = site;
  const [, gone] = await send(crew, newPoint(job.id, 'P1'), newPoint(job.id, 'P2', {n: '150'}));
  await send(crew, editPoint(gone, {deleted: true}));
  await expect(crew.reports.generate(requestFor(site))).rejects.toMatchObject({
    key: 'cloud.notLead',
  });
  const outsider = await createCloudDevice(await createAccount());
  await expect(outsider.cloud.call('generateReport', requestFor(site))).rejects.toMatchObject({
    key: 'cloud.notMember',
  });

  const {reportId} = await lead.cloud.call('generateReport', {projectId, jobIds: [job.id]});
  const report = await reportOn(crew, reportId, 'done');
  await eventually(() => crew.sharedFiles.has(report.dxfPath));
  const offline = await crew.restart({online: false});
  expect(dxfContents(await bytesOf(offline, report, 'dxf')).points).toMatchObject([
    {coordinates: [200, 100, 10]},
  ]);

  const ref = doc(lead.platform.firebase.db, 'projects', projectId, 'reports', reportId);
  expect(await isAllowed(updateDoc(ref, {issueCount: 9}))).toBe(false);
});

test('a job of more than one page of records is read whole', async () => {
  const site = await createSite();
  const {lead, crew, job, server} = site;
  await crew.kill();
  const office = await lead.restart();
  await server.seed(newPoints(job.id, 1001), lead.uid, 0);
  const {reportId} = await office.cloud.call('generateReport', requestFor(site));
  expect(await server.get('reports', reportId)).toMatchObject({status: 'done', pointCount: 1001});
});

test('a failed report gives its reason, and a retry takes its place @readback', async () => {
  const site = await createSite();
  const {lead, job, server} = site;
  const failed = await reportOn(lead, await lead.reports.generate(requestFor(site)), 'failed');
  expect(failed.failure.key).toBe('reports.noPoints');

  await lead.store.commit([newPoint(job.id, 'P1')]);
  const done = await reportOn(lead, await lead.reports.generate(failed), 'done');
  await lead.reports.generate(failed);
  expect(await server.list('reports')).toMatchObject([
    {id: failed.id, failure: null, pdfPath: done.pdfPath},
  ]);

  await lead.store.commit([editJob(job, {deleted: true})]);
  const orphan = await reportOn(lead, await lead.reports.generate(requestFor(site)), 'failed');
  expect(orphan.failure.key).toBe('reports.jobGone');
});

test('a run is taken over only once it has gone silent, and then has no more say', async () => {
  const site = await createSite();
  const {lead, job, server} = site;
  await site.send(lead, newPoint(job.id, 'P1'));
  const request = {...requestFor(site), id: randomUUID()};
  const noHeartbeat = jest.spyOn(global, 'setInterval').mockReturnValue(null);
  const stalled = await startRun({...request, reportId: request.id, uid: lead.uid});
  noHeartbeat.mockRestore();
  await expect(lead.reports.generate(request)).rejects.toMatchObject({key: 'reports.stillRunning'});

  await server.ref('reports').doc(request.id).update({updatedAt: 1});
  await lead.reports.generate(request);
  await stalled.finish({status: 'failed'});
  expect(await server.get('reports', request.id)).toMatchObject({status: 'done'});
});

test('the lead’s open conflict is in the check and in the report @readback', async () => {
  const site = await createSite();
  const {lead, crew, job, send} = site;
  const [point] = await send(crew, newPoint(job.id, 'P1'));
  await eventually(() => lead.store.get('points', point.id));
  await lead.setOnline(false);
  await lead.store.commit([editPoint(point, {code: 'MH'})]);
  await send(crew, editPoint(point, {code: 'TR'}));
  await lead.setOnline(true);

  const report = await reportOn(lead, await lead.reports.generate(requestFor(site)), 'done');
  expect((await lead.quality.check([job.id])).issues).toMatchObject([
    {name: 'P1', reasons: [{rule: 'conflict'}]},
  ]);
  expect(pdfPages(await bytesOf(lead, report, 'pdf')).join()).toContain(
    'P1 Two edits are in conflict open',
  );
});
