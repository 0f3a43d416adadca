import {buildDemoProject} from '../../../dev/demo/seed.js';
import {findIssues, isOpen} from '../../../src/survey/quality/issues.js';
import {jobSurvey} from '../../../src/survey/quality/jobSurvey.js';
import {runToEnd} from '../../../src/survey/slices.js';
import {createTestDevice} from '../support/device.js';
import {editJob} from '../support/records.js';
import {openSite, ORIGIN, spot} from './site.js';

const issuesOf = async ({device, job}) => (await device.quality.check([job.id])).issues;

const summarise = (issues) =>
  issues.map(({name, reasons}) => [name, ...reasons.map(({rule}) => rule)]);

const openIn = async (site) => summarise((await issuesOf(site)).filter(isOpen));

test('one point is one issue with all its reasons, and keyed points are not held to GNSS rules', async () => {
  const site = await openSite();
  await site.shoot('Good', ORIGIN);
  await site.keyIn('Typed', spot(5, 5));
  await site.shoot('Twice', spot(1, 0), {solution: 'float', hPrecM: '0.2'});
  await site.keyIn('Twice', spot(2, 0));
  await site.shoot('No GST', spot(3, 0), {hPrecM: null});
  await site.shoot('At the limit', spot(4, 0), {hPrecM: '0.03'});
  await site.shoot('Far', spot(-200_000, 0));

  expect((await openIn(site)).sort()).toEqual([
    ['Far', 'outsideGeoid'],
    ['No GST', 'precisionUnknown'],
    ['Twice', 'duplicateName'],
    ['Twice', 'notFixed', 'hPrecision', 'duplicateName'],
  ]);
});

test('GNSS points on the old datum are issues until the job is localized', async () => {
  const site = await openSite({crsId: 'EPSG:5174'});
  await site.shoot('P1', ORIGIN);
  await site.keyIn('K1', ORIGIN);
  expect(await openIn(site)).toEqual([['P1', 'notLocalized']]);
});

test('a target is judged by its latest stake', async () => {
  const site = await openSite();
  const target = await site.keyIn('K1', ORIGIN);
  await site.stake('K1-S1', target, spot(0.03, 0.04));
  const [issue] = await issuesOf(site);
  expect([issue.name, issue.reasons[0].value.toFixed(3)]).toEqual(['K1-S1', '0.050']);

  const again = await site.stake('K1-S2', target, spot(0.01, 0));
  expect(await openIn(site)).toEqual([]);
  await site.device.points.remove(again);
  expect(await openIn(site)).toEqual([['K1-S1', 'stakeout']]);
});

test('an acceptance holds until it is withdrawn, the miss changes or another reason appears', async () => {
  const site = await openSite();
  const {quality, points, store} = site.device;
  const target = await site.keyIn('K1', ORIGIN);
  await site.stake('K1-S1', target, spot(0.03, 0));
  const accept = async () => {
    const [record] = await quality.accept((await issuesOf(site))[0], 'Rock');
    expect(await openIn(site)).toEqual([]);
    return record;
  };

  await quality.withdraw(await accept());
  expect(await openIn(site)).toHaveLength(1);
  await accept();
  await points.edit(target, {observation: {...target.observation, n: '551799'}});
  expect(await openIn(site)).toHaveLength(1);
  await accept();
  await store.commit([editJob(site.job, {hTolM: '0.005'})]);
  expect(await openIn(site)).toEqual([['K1-S1', 'hPrecision', 'stakeout']]);
});

test.each([
  ['crew-a', false],
  ['lead', false],
  ['crew-b', true],
  ['stranger', true],
])("crew-a's point, accepted by %s, is open: %s", async (createdBy, open) => {
  const site = await openSite();
  const {quality} = site.device;
  await site.shoot('P1', ORIGIN, {solution: 'float'});
  const [record] = await quality.accept((await issuesOf(site))[0], 'Under trees');
  const loaded = {
    ...(await quality.load(site.job.id)),
    acceptedFindings: [{...record, createdBy}],
    members: [
      {userId: 'lead', role: 'lead'},
      {userId: 'crew-a', role: 'member'},
      {userId: 'crew-b', role: 'member'},
    ],
  };
  expect(runToEnd(findIssues(runToEnd(jobSurvey(loaded)), [])).map(isOpen)).toEqual([open]);
});

test('an open conflict is an issue that no reason settles', async () => {
  const site = await openSite();
  const {device, job} = site;
  const point = await site.shoot('P1', ORIGIN, {solution: 'float'});
  const conflicts = [
    {id: point.id, collection: 'points', jobId: job.id, name: 'P1'},
    {id: job.id, collection: 'jobs', jobId: job.id, name: job.name},
    {id: 'other', collection: 'points', jobId: 'another job', name: 'P9'},
  ];
  const find = async () =>
    runToEnd(findIssues(runToEnd(jobSurvey(await device.quality.load(job.id))), conflicts));

  await device.quality.accept((await find())[0], 'Under trees');
  expect(summarise((await find()).filter(isOpen))).toEqual([
    ['P1', 'notFixed', 'conflict'],
    ['Day 1', 'conflict'],
  ]);
});

test('total-station points answer for their setup, not for GNSS rules', async () => {
  const device = await createTestDevice();
  const site = {device, job: await buildDemoProject(device)};
  const [setup] = await device.store.list('setups', site.job.id);
  const ofStation = async (patch) => {
    await device.store.commit([{collection: 'setups', id: setup.id, patch}]);
    return (await openIn(site)).filter(([name]) => /^(T\d|BM)/.test(name)).sort();
  };

  expect(await ofStation({name: 'BM1'})).toEqual([]);
  expect(await ofStation({instrumentHeightM: '1.8'})).toEqual([['BM1', 'setup']]);
  expect(await ofStation({deleted: true})).toEqual(
    ['T1', 'T2', 'T3'].map((name) => [name, 'notPlaced']),
  );
});
