import {useServices} from '../../context/ServicesContext.jsx';
import {jobOf} from '../../survey/sync/collections.js';
import {useProjects} from '../useProjects.js';
import {useStoreQuery} from '../useStoreQuery.js';
import {useSyncState} from './useSyncState.js';

const UNSENT_NAMED = 60;

const readWork = async ({sync, store}) => {
  const {tally} = sync.state.getState();
  const projectIds = [...new Set(tally.map(({projectId}) => projectId))];
  const [held, clashes, ...unsent] = await Promise.all([
    sync.listHeld(),
    sync.listClashes(),
    ...projectIds.map((id) => sync.listUnsent(id, UNSENT_NAMED)),
  ]);
  const jobIds = new Set(tally.concat(clashes.flat()).flatMap(({jobId}) => jobId ?? []));
  const jobs = await Promise.all([...jobIds].map((id) => store.get('jobs', id)));
  return {
    clashes,
    conflicts: held.filter(({hold}) => hold.conflict),
    rejected: held.filter(({hold}) => hold.reason),
    unsent: unsent.flat(),
    jobNames: new Map(jobs.filter(Boolean).map(({id, name}) => [id, name])),
  };
};

/**
 * All that the server lacks or that needs a decision, or null while it is read. `waiting` has each
 * project with unsent work, and for each of its jobs the count and the first `rows`.
 */
export const useSyncWork = () => {
  const services = useServices();
  const {projects} = useProjects();
  const tally = useSyncState((state) => state.tally);
  const work = useStoreQuery(['syncWork'], () => readWork(services));
  if (!work) return null;

  const rowsOf = ({projectId, jobId}) =>
    work.unsent.filter(
      ({collection, record}) =>
        record.projectId === projectId && jobOf(collection, record) === jobId,
    );
  const waitingIn = (project) => ({
    project,
    jobs: tally
      .filter(({projectId, unsent}) => projectId === project.id && unsent > 0)
      .map((entry) => ({...entry, rows: rowsOf(entry)})),
  });
  const waiting = projects
    .map(waitingIn)
    .filter(({project, jobs}) => project.pending || jobs.length > 0);
  return {...work, waiting};
};
