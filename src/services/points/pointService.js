import {createDeriver, keyedCrsId} from '../../survey/frame/index.js';
import {indexById} from '../../survey/lists.js';
import {freeName} from '../../survey/names.js';
import {isCheck} from '../../survey/observations.js';
import {Problem} from '../../survey/problem.js';
import {mapping, runInSlices} from '../../survey/slices.js';
import {pointIdsOf} from '../../survey/totalStation/setupSolver.js';

const OBSERVED = ['observation', 'repeats', 'useMean', 'shift'];

export const createPointService = ({store, frames, session}) => {
  const coordinatesOf = (point) => session.state.getState().deriver.results(point);

  /** A new point of the open job, ready to be a `create` of `store.commit`. */
  const prepare = (draft) => {
    const point = {id: store.newId(), jobId: session.state.getState().job.id, code: '', ...draft};
    return {kind: 'topo', ...point, ...coordinatesOf(point)};
  };

  /** The store change that applies `patch`, with new coordinates if it touches what was observed. */
  const revision = (point, patch) => ({
    collection: 'points',
    id: point.id,
    patch: OBSERVED.some((field) => field in patch)
      ? {...patch, ...coordinatesOf({...point, ...patch})}
      : patch,
  });

  const named = async (jobId, name) => (await store.findPointsByName(jobId, name))[0] ?? null;

  const freeNameIn = (jobId, name) => freeName(name, (each) => named(jobId, each));

  /** Any job with all its points derived, for work on more than the open one. */
  const load = async (jobId, options) => {
    const job = await store.get('jobs', jobId);
    const [frame, records, setups] = await Promise.all([
      frames.resolve(job),
      store.list('points', jobId),
      store.list('setups', jobId).then(indexById),
    ]);
    const stored = indexById(records);
    const deriver = createDeriver({
      frame,
      getPoint: (id) => stored.get(id),
      getSetup: (id) => setups.get(id),
    });
    const points = await runInSlices(
      mapping(records, (record) => deriver.derive(record)),
      options,
    );
    return {job, frame, deriver, points};
  };

  const edit = async (point, patch) => (await store.commit([revision(point, patch)]))[0];

  const remove = async (point) => {
    const setups = await store.list('setups', point.jobId);
    const resting = setups.find((setup) => pointIdsOf(setup).includes(point.id));
    if (resting) throw new Problem('point.underSetup', {name: point.name, setup: resting.name});
    return edit(point, {deleted: true});
  };

  return {
    prepare,
    revision,
    named,
    load,
    edit,
    remove,
    freeName: freeNameIn,

    /** A point whose name was given to another meanwhile comes back under the next free one. */
    restore: async (point) =>
      edit(point, {
        deleted: false,
        name: isCheck(point) ? point.name : await freeNameIn(point.jobId, point.name),
      }),

    /** A reading for coordinates that were typed or computed in the open job. */
    keyedReading: ({n, e, elev}) => {
      const crsId = keyedCrsId(session.state.getState().frame);
      return {solution: 'keyed', observation: {source: 'keyed', crsId, n, e, elev}};
    },
  };
};
