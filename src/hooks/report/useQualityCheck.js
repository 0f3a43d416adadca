import {useIsFocused} from '@react-navigation/native';
import {useServices} from '../../context/ServicesContext.jsx';
import {isOpen} from '../../survey/quality/issues.js';
import {useStoreQuery} from '../useStoreQuery.js';

/** `{open, accepted, pointCount, jobNames}` of a job, or of a whole project. Undefined until known. */
export const useQualityCheck = ({projectId, jobId}) => {
  const {store, quality} = useServices();

  const check = async () => {
    const jobs = jobId ? [await store.get('jobs', jobId)] : await store.list('jobs', projectId);
    const {issues, pointCount} = await quality.check(jobs.map(({id}) => id));
    return {
      pointCount,
      open: issues.filter(isOpen),
      accepted: issues.filter((issue) => !isOpen(issue)),
      jobNames: new Map(jobs.map(({id, name}) => [id, name])),
    };
  };

  return useStoreQuery(['quality', projectId, jobId], check, {paused: !useIsFocused()});
};
