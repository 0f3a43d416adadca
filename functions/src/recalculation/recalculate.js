import {randomUUID} from 'node:crypto';
import {crsById, SITE_CRS_ID} from '../../../src/survey/crs/index.js';
import {frameSettings, recordedSettings} from '../../../src/survey/frame/settings.js';
import {nationalModels} from '../../../src/survey/geoid/choice.js';
import {Problem} from '../../../src/survey/problem.js';
import {isSame} from '../../../src/survey/sync/envelope.js';
import {projectRef} from '../admin.js';
import {createFrameLoader, loadDeriver} from '../jobFrames.js';
import {readAll, recordsOfJob} from '../records.js';
import {newRecord, revisedRecord} from '../sync/envelope.js';
import {rewritePoints} from './rewritePoints.js';
import {startRun} from './run.js';

/** The geoid fields that every job gets; none if each is to keep its own. */
const chosenGeoid = async ({projectId, geoidKind, geoidFileId}) => {
  if (!geoidKind && !geoidFileId) return {};
  if (geoidKind === 'none') return {geoidKind, geoidFileId: null};
  const files = await readAll(projectRef(projectId).collection('geoidFiles'));
  const file = geoidFileId
    ? files.find(({id}) => id === geoidFileId)
    : geoidKind === 'national' && nationalModels(files).at(-1);
  if (!file) throw new Problem('recalculate.noGeoid');
  return {geoidKind: file.kind, geoidFileId: file.id};
};

/** Gives the job a new frame unless it has the wanted one, and resolves to the frame it is in. */
const reframe = async (transaction, {projectId, id}, {wanted, frameOf, uid}) => {
  const ref = projectRef(projectId).collection('jobs').doc(id);
  const job = (await transaction.get(ref)).data();
  const next = {...job, ...wanted, ...(job.crsId === SITE_CRS_ID && {crsId: SITE_CRS_ID})};
  if (isSame(frameSettings(next), frameSettings(job))) return frameOf(job);

  const frame = await frameOf({...next, frameId: randomUUID()});
  const settings = recordedSettings(next, frame);
  const history = {
    id: frame.id,
    projectId,
    jobId: id,
    previousId: job.frameId,
    reason: 'recalculated',
  };
  const frameRef = projectRef(projectId).collection('frames').doc(frame.id);
  transaction.create(frameRef, newRecord({...history, ...settings}, uid));
  transaction.set(ref, revisedRecord(job, {frameId: frame.id, ...settings}, uid));
  return frame;
};

const countPoints = async (jobs) => {
  const counts = await Promise.all(jobs.map((job) => recordsOfJob(job, 'points').count().get()));
  return counts.reduce((total, snapshot) => total + snapshot.data().count, 0);
};

const recalculateJobs = async (run, jobs, context) => {
  // Frames first: as soon as they are out, every device shows the new coordinates.
  const frames = new Map();
  for (const job of jobs) {
    frames.set(job, await run.step({}, (transaction) => reframe(transaction, job, context)));
  }
  let pointsDone = 0;
  for (const [job, frame] of frames) {
    for await (const count of rewritePoints(job, await loadDeriver(job, frame))) {
      pointsDone += count;
      await run.step({pointsDone});
    }
  }
  await run.step({status: 'done', pointsTotal: pointsDone});
  return {jobs: jobs.length, points: pointsDone};
};

/** Running it again does only what is left: jobs and points that are up to date are not written. */
export const recalculate = async (args, uid) => {
  const {projectId, crsId} = args;
  if (!crsById(crsId)?.ellipsoid) throw new Problem('crs.unknown', {id: crsId});
  const wanted = {crsId, ...(await chosenGeoid(args))};
  const jobs = await readAll(projectRef(projectId).collection('jobs'));
  const run = await startRun({projectId, crsId, pointsTotal: await countPoints(jobs)}, uid);
  try {
    return await recalculateJobs(run, jobs, {wanted, frameOf: createFrameLoader(projectId), uid});
  } catch (error) {
    await run.fail();
    throw error;
  }
};
