import {crsById} from '../../survey/crs/index.js';
import {defaultGeoidKind, frameSettings, JOB_DEFAULTS} from '../../survey/frame/settings.js';
import {Problem} from '../../survey/problem.js';

export const createJobService = ({store, geoids, projects}) => {
  /** Stores a job with its first frame, and resolves to the job. */
  const create = async ({id = store.newId(), projectId = null, ...fields}) => {
    const {crsId, geoidKind = defaultGeoidKind(crsId), geoidFileId} = fields;
    if (!crsById(crsId)) throw new Problem('crs.unknown', {id: crsId});
    const geoid = await geoids.settle(projectId, {geoidKind, geoidFileId});
    const settings = frameSettings({...fields, ...geoid});
    const frameId = store.newId();
    const [job] = await store.commit([
      {
        collection: 'jobs',
        create: {id, projectId, ...JOB_DEFAULTS, ...fields, ...settings, frameId},
      },
      {collection: 'frames', create: {id: frameId, jobId: id, ...settings, reason: 'created'}},
    ]);
    return job;
  };

  /** Every localized job on this device, whatever its project. */
  const listLocalized = async () => {
    const projectIds = [null, ...projects.state.getState().projects.map(({id}) => id)];
    const lists = await Promise.all(projectIds.map((id) => store.list('jobs', id)));
    return lists.flat().filter((job) => job.localization);
  };

  const setDeleted = async ({id}, deleted) =>
    (await store.commit([{collection: 'jobs', id, patch: {deleted}}]))[0];

  return {
    create,
    listLocalized,
    remove: (job) => setDeleted(job, true),
    restore: (job) => setDeleted(job, false),
  };
};
