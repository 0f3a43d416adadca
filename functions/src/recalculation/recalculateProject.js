import {randomUUID} from 'node:crypto';
import {string} from 'yup';
import {crsById, SITE_CRS_ID} from '../../../src/survey/crs/index.js';
import {frameSettings, recordedSettings} from '../../../src/survey/frame/settings.js';
import {nationalModels} from '../../../src/survey/geoid/choice.js';
import {Problem} from '../../../src/survey/problem.js';
import {GEOID_KINDS, MAX_CRS_ID} from '../../../src/survey/records/frames.js';
import {isSame} from '../../../src/survey/sync/envelope.js';
import {projectRef} from '../admin.js';
import {callable, idArgument, requireLead} from '../callable.js';
import {newRecord, revisedRecord} from '../sync/envelope.js';
import {createFrameLoader, loadDeriver} from './jobFrames.js';
import {pointsOf, rewritePoints} from './rewritePoints.js';
import {startRun} from './run.js';

const listOf = async (projectId, collection) => {
  const {docs} = await projectRef(projectId).collection(collection).get();
  return docs.map((doc) => doc.data()).filter(({deleted}) => !deleted);
};

/** The geoid fields that every job gets; none if each is to keep its own. */
const chosenGeoid = async ({projectId, geoidKind, geoidFileId}) => {
  if (!geoidKind && !geoidFileId) return {};
  if (geoidKind === 'none') return {geoidKind, geoidFileId: null};
  const files = await listOf(projectId, 'geoidFiles');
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
  const counts = await Promise.all(jobs.map((job) => pointsOf(job).count().get()));
  return counts.reduce((total, snapshot) => total + snapshot.data().count, 0);
};

const recalculate = async (run, jobs, context) => {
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
export const recalculateProject = callable(
  {
    timeoutSeconds: 3600,
    memory: '512MiB',
    args: {
      projectId: idArgument(),
      crsId: string().required().max(MAX_CRS_ID),
      geoidKind: string().oneOf(GEOID_KINDS).nullable(),
      geoidFileId: idArgument().notRequired(),
    },
  },
  async (args, caller) => {
    const {projectId, crsId} = args;
    await requireLead(caller, projectId);
    if (!crsById(crsId)?.ellipsoid) throw new Problem('crs.unknown', {id: crsId});
    const wanted = {crsId, ...(await chosenGeoid(args))};
    const jobs = await listOf(projectId, 'jobs');
    const run = await startRun(
      {projectId, crsId, pointsTotal: await countPoints(jobs)},
      caller.uid,
    );
    try {
      const frameOf = createFrameLoader(projectId);
      return await recalculate(run, jobs, {wanted, frameOf, uid: caller.uid});
    } catch (error) {
      await run.fail();
      throw error;
    }
  },
);
