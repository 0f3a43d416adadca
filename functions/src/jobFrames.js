import {unpackGrid} from '../../src/formats/geoid/packed.js';
import {createDeriver, resolveFrame} from '../../src/survey/frame/index.js';
import {findGeoidFile} from '../../src/survey/geoid/choice.js';
import {pointIdsOf} from '../../src/survey/totalStation/setupSolver.js';
import {db, projectRef} from './admin.js';
import {recordsOfJob} from './records.js';
import {readSharedFile} from './sync/files.js';

const dataById = (docs) => new Map(docs.map((doc) => [doc.id, doc.data()]));

/** Returns `frameOf(job)` for the jobs of a project. Each geoid is downloaded once. */
export const createFrameLoader = (projectId) => {
  const files = projectRef(projectId).collection('geoidFiles');
  const grids = new Map();

  const loadGeoid = async ({id, name, sha256, storagePath}) => {
    if (!grids.has(id)) grids.set(id, readSharedFile(projectId, storagePath).then(unpackGrid));
    return {id, name, sha256, grid: await grids.get(id)};
  };

  return async (job) => {
    const list = async () => (await files.get()).docs.map((doc) => doc.data());
    const get = async (id) => (await list()).find((file) => file.id === id) ?? null;
    const file = await findGeoidFile(job, {get, list});
    return resolveFrame(job, file && (await loadGeoid(file)));
  };
};

/** A deriver for a job, having read only its setups and the points that they rest on. */
export const loadDeriver = async (job, frame) => {
  const project = projectRef(job.projectId);
  const setups = dataById((await recordsOfJob(job, 'setups').get()).docs);
  const ids = new Set([...setups.values()].flatMap(pointIdsOf));
  const refs = [...ids].map((id) => project.collection('points').doc(id));
  const points = dataById(refs.length > 0 ? await db().getAll(...refs) : []);
  return createDeriver({frame, getPoint: (id) => points.get(id), getSetup: (id) => setups.get(id)});
};
