import {crsById} from '../../survey/crs/index.js';
import {defaultGeoidKind, frameSettings, JOB_DEFAULTS} from '../../survey/frame/settings.js';
import {Problem} from '../../survey/problem.js';

export const createJobService = ({store, geoids}) => {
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

  return {create};
};
