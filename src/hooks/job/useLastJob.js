import {useAccess} from '../useAccess.js';
import {usePreference} from '../usePreference.js';
import {useRecord} from '../useRecords.js';

/** The job that was open last, if the user can still measure in it. */
export const useLastJob = () => {
  const [jobId] = usePreference('lastJobId', null);
  const job = useRecord('jobs', jobId);
  const {canAdd} = useAccess(job?.projectId ?? null);
  return job && !job.deleted && canAdd ? job : null;
};
