import {db, projectRef} from '../../functions/src/admin.js';
import {rewritePoints} from '../../functions/src/recalculation/rewritePoints.js';
import {startRun} from '../../functions/src/recalculation/run.js';
import {newRecord} from '../../functions/src/sync/envelope.js';
import {createDeriver, resolveFrame} from '../../src/survey/frame/index.js';
import {makePair} from '../../src/survey/localization/pairs.js';
import {
  computePairs,
  flatModel,
  HALL,
  misses,
  pointNamed,
  shotAt,
  SITE_CONTROL,
  storePoint,
} from '../unit/support/frames.js';
import {goodObservation} from '../unit/support/shots.js';
import {createCloudDevice, stopDevices} from './support/device.js';
import {eventually, openProject} from './support/site.js';
import {createCaller, createTeam, readProject, refusal} from './team/callers.js';

const CENTRAL = 'KR-TM-CENTRAL';
const UTM = 'UTM-52N';

afterEach(stopDevices);

/** Resolves once the device holds the record and `holds(record)`. */
const arrival = (device, collection, id, holds = Boolean) =>
  eventually(async () => {
    const record = await device.store.get(collection, id);
    return record && holds(record) ? record : null;
  });

const deviceIn = async (projectId, account) =>
  openProject(await createCloudDevice(account), projectId);

const startSite = async (fields) => {
  const team = await createTeam();
  const {projectId} = team;
  const office = await deviceIn(projectId, team.lead);
  const job = await office.jobs.create({projectId, name: 'Day 1', crsId: CENTRAL, ...fields});
  await office.session.open(job.id);
  const ref = (collection, id) => projectRef(projectId).collection(collection).doc(id);
  const stored = async (collection, id) => (await ref(collection, id).get()).data();
  const recalculate = (options) => office.recalculation.run(projectId, {crsId: UTM, ...options});
  return {...team, office, job, ref, stored, recalculate};
};

test('measured and keyed points come out as PROJ has them, in the cloud and on a second device', async () => {
  const {projectId, office, member, job, stored, recalculate} = await startSite();
  const points = [
    await storePoint(office, 'Shot', goodObservation()),
    await storePoint(office, 'Keyed', {
      source: 'keyed',
      crsId: CENTRAL,
      ...HALL.central,
      elev: '36.5',
    }),
  ];
  const file = await office.geoids.install({...flatModel(23.5), name: 'Flat', kind: 'user'});
  const outcome = await recalculate({geoid: {geoidKind: 'user', geoidFileId: file.id}});

  expect(outcome).toEqual({jobs: 1, points: 2});
  for (const {id} of points) {
    expect(misses(await stored('points', id), {...HALL.utm, elev: 36.5, rev: 1})).toEqual([]);
  }
  expect(await stored('recalculations', projectId)).toMatchObject({status: 'done', pointsDone: 2});

  const crew = await deviceIn(projectId, member);
  const {geoidFileId} = await arrival(crew, 'jobs', job.id);
  await crew.sharedFiles.fetch(
    projectId,
    (await arrival(crew, 'geoidFiles', geoidFileId)).storagePath,
  );
  for (const {id, name} of points) {
    await arrival(crew, 'points', id);
    expect(misses(await pointNamed(crew, job, name), {...HALL.utm, elev: 36.5})).toEqual([]);
  }
});

test('a job localized to site control keeps its coordinates, and a site job is left alone', async () => {
  const {projectId, office, job, stored, recalculate} = await startSite({geoidKind: 'none'});
  const pairs = [];
  for (const [i, {mark, site}] of SITE_CONTROL.entries()) {
    const known = await storePoint(office, `CP${i}`, office.points.keyedReading(site).observation);
    pairs.push(makePair(known, await storePoint(office, `CP${i}m`, shotAt(mark))));
  }
  const corner = await storePoint(office, 'P1', shotAt({n: 551300, e: 198300, h: 65}));
  const {localization} = computePairs(await office.frames.resolve(job), pairs);
  await office.amendments.apply(await office.amendments.planFrame(job.id, {localization}));
  const local = await office.jobs.create({projectId, name: 'Tunnel', crsId: 'SITE'});
  await recalculate();

  expect(await stored('jobs', job.id)).toMatchObject({crsId: UTM});
  expect(misses(await stored('points', corner.id), {n: 700, e: 5300, elev: 15})).toEqual([]);
  expect(await stored('points', pairs[1].gridPointId)).toMatchObject(SITE_CONTROL[1].site);
  expect(await stored('jobs', local.id)).toMatchObject({crsId: 'SITE', rev: 1});
});

test('a total-station shot turns and stretches with the grid that its setup was given in', async () => {
  const {office, job, stored, recalculate} = await startSite();
  const mark = {crsId: CENTRAL, n: '551585.031', e: HALL.central.e};
  const station = await storePoint(office, 'S1', {source: 'keyed', ...mark});
  const create = {
    jobId: job.id,
    name: 'S1',
    method: 'known',
    instrumentHeightM: '1.5',
    station: {name: 'S1', pointId: station.id},
    azimuth: {...mark, deg: '0'},
    sights: [{hzDeg: '0', use: 'all'}],
    fixedScale: '1',
    scaleCrsId: CENTRAL,
  };
  const [{id: setupId}] = await office.store.commit([{collection: 'setups', create}]);
  const reading = {source: 'ts', setupId, hzDeg: '0', zenithDeg: '90', slopeM: '300'};
  const shot = await storePoint(office, 'T1', reading);
  await recalculate();
  expect(misses(await stored('points', shot.id), HALL.utm)).toEqual([]);
});

test('what an offline crew measured, edited and renamed meanwhile lands in the new frame', async () => {
  const {projectId, office, member, stored, recalculate} = await startSite();
  const crew = await deviceIn(projectId, member);
  const job = await crew.jobs.create({projectId, name: 'Crew A', crsId: CENTRAL});
  await crew.session.open(job.id);
  const early = await storePoint(crew, 'P1', goodObservation());
  await crew.sync.whenSent(projectId);

  await crew.setOnline(false);
  await recalculate();
  const late = await storePoint(crew, 'P2', goodObservation());
  await crew.points.edit(early, {code: 'KERB'});
  await crew.store.commit([{collection: 'jobs', id: job.id, patch: {name: 'North side'}}]);
  await crew.setOnline(true);
  await crew.sync.whenSent(projectId);

  expect(crew.sync.state.getState()).toMatchObject({conflicts: 0, rejected: 0, unsent: 0});
  expect(await stored('jobs', job.id)).toMatchObject({name: 'North side', crsId: UTM});
  for (const device of [crew, office]) {
    await arrival(device, 'jobs', job.id, ({crsId}) => crsId === UTM);
    await arrival(device, 'points', late.id);
    await arrival(device, 'points', early.id, ({code}) => code === 'KERB');
    expect(misses(await pointNamed(device, job, 'P1'), HALL.utm)).toEqual([]);
    expect(misses(await pointNamed(device, job, 'P2'), HALL.utm)).toEqual([]);
  }
});

test('a run that failed halfway is finished by the next, which writes only what is left', async () => {
  const {projectId, office, lead, job, ref, stored} = await startSite();
  const point = office.points.prepare({
    name: 'P',
    solution: 'fixed',
    observation: goodObservation(),
  });
  const ids = Array.from({length: 450}, (_, i) => `${job.id}-${1000 + i}`);
  const batch = db().batch();
  ids.forEach((id) => batch.set(ref('points', id), newRecord({...point, id, projectId}, lead.uid)));
  await office.sync.whenSent(projectId);
  await office.kill();
  await batch.commit();
  const call = () => lead.call('recalculateProject', {projectId, crsId: UTM});
  const last = ref('points', ids.at(-1));
  await last.update({observation: {source: 'keyed', crsId: 'FROM-A-NEWER-APP', n: '1', e: '2'}});

  await expect(call()).rejects.toMatchObject(refusal('crs.unknown'));
  expect(await stored('recalculations', projectId)).toMatchObject({
    status: 'failed',
    pointsDone: 400,
    pointsTotal: 450,
  });
  const {updateTime} = await ref('points', ids[0]).get();

  await last.update({observation: point.observation});
  expect(await call()).toEqual({jobs: 1, points: 450});
  expect(misses(await stored('points', last.id), HALL.utm)).toEqual([]);
  expect((await ref('points', ids[0]).get()).updateTime).toEqual(updateTime);
  expect(await stored('jobs', job.id)).toMatchObject({rev: 2});
});

test('a point that is edited between the read and the write is derived from the edit', async () => {
  const {projectId, office, job, ref, stored} = await startSite();
  const {id} = await storePoint(office, 'P1', goodObservation());
  await office.sync.whenSent(projectId);
  const batch = db().batch();
  const commit = batch.commit.bind(batch);
  batch.commit = () => ref('points', id).update({'observation.poleHeightM': '1.8'}).then(commit);
  jest.spyOn(db(), 'batch').mockReturnValueOnce(batch);

  await rewritePoints(job, createDeriver({frame: resolveFrame({crsId: UTM})})).next();
  expect(misses(await stored('points', id), {...HALL.utm, h: 60.2})).toEqual([]);
});

test('an earlier run stops once a later one has taken over', async () => {
  const {projectId, lead, stored, recalculate} = await startSite();
  const earlier = await startRun({projectId, crsId: UTM, pointsTotal: 0}, lead.uid);
  await recalculate({crsId: 'KR-TM-EAST'});
  await expect(earlier.step({pointsDone: 1})).rejects.toThrow('recalculate.overtaken');
  await earlier.fail();
  expect(await stored('recalculations', projectId)).toMatchObject({status: 'done'});
  expect(await readProject(projectId)).toMatchObject({defaultCrsId: 'KR-TM-EAST'});
});

test('only a lead may recalculate, and only to a system and geoid that exist', async () => {
  const {projectId, lead, member} = await createTeam();
  const refused = (caller, args, key) =>
    expect(
      caller.call('recalculateProject', {projectId, crsId: CENTRAL, ...args}),
    ).rejects.toMatchObject(refusal(key));
  await refused(member, {}, 'cloud.notLead');
  await refused(await createCaller(), {}, 'cloud.notMember');
  await refused(lead, {crsId: 'SITE'}, 'crs.unknown');
  await refused(lead, {geoidKind: 'national'}, 'recalculate.noGeoid');
  await refused(lead, {geoidFileId: '../other'}, 'cloud.badRequest');
  expect(await readProject(projectId)).toMatchObject({defaultCrsId: UTM});
});
