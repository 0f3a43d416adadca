import {createStore} from 'zustand/vanilla';
import {createDeriver} from '../../survey/frame/index.js';
import {Problem} from '../../survey/problem.js';
import {loadPreferences} from '../preferencesService.js';
import {createEmitter, stopAll, until} from '../subscriptions.js';
import {createDerivedPoints} from './derivedPoints.js';

const CLOSED = {job: null, frame: null, deriver: null, memory: null, loaded: false, error: null};

/**
 * The one job that is open. It is ready to measure in before its points have loaded, and its
 * points follow every change to its frame, its setups and the store.
 */
export const createSessionService = ({store, frames, projects, prefs, storage}) => {
  const state = createStore(() => ({...CLOSED, version: 0}));
  const changes = createEmitter();
  const lastDerived = new WeakMap();
  let views = null;
  let stops = [];
  let consulted = new Set();

  const advance = (fields) => state.setState(({version}) => ({...fields, version: version + 1}));

  const publish = (change) => {
    changes.emit({changed: [], removed: [], reset: false, ...change});
    advance();
  };

  const updateLoaded = () => {
    const loaded = Boolean(views?.points.state.getState().loaded) && derived.isIdle();
    if (loaded !== state.getState().loaded) state.setState({loaded});
  };

  const derived = createDerivedPoints({
    derive: (id) => {
      const record = views.points.records.get(id);
      if (!record) return undefined;
      const point = state.getState().deriver.derive(lastDerived.get(record) ?? record);
      if (point !== record) lastDerived.set(record, point);
      return point;
    },
    onChange: publish,
    onPause: updateLoaded,
  });

  const forgetPoints = () => {
    derived.clear();
    publish({reset: true});
  };

  // A deriver remembers the setups that it solved, so it is replaced when one of them changes, or
  // a point that it consulted to solve one.
  const deriveAll = ({job, frame} = state.getState()) => {
    const moved = frame.tag !== state.getState().frame?.tag;
    const {points, setups} = views;
    consulted = new Set();
    const getPoint = (id) => {
      consulted.add(id);
      return points.records.get(id);
    };
    const deriver = createDeriver({frame, getPoint, getSetup: (id) => setups.records.get(id)});
    if (moved) derived.clear();
    state.setState({job, frame, deriver, ...(moved && {loaded: false})});
    if (moved) publish({reset: true});
    derived.refresh(points.records.keys());
  };

  const handlePoints = ({changed, removed}) => {
    const ids = changed.map(({id}) => id).concat(removed);
    if (ids.some((id) => consulted.has(id))) deriveAll();
    derived.refresh(ids);
  };

  // Nobody may go on working in a job that could not be read whole.
  const fail = (error) => state.setState({error});

  let latestResolve = 0;
  const followJob = async () => {
    const {id, projectId} = state.getState().job;
    const turn = ++latestResolve;
    const job = await store.get('jobs', id);
    const frame = await frames.resolve(job);
    if (turn !== latestResolve) return;
    if (job.projectId !== projectId) await open(id);
    else if (frame.tag === state.getState().frame.tag) advance({job});
    else deriveAll({job, frame});
  };

  const release = () => {
    latestResolve += 1;
    stopAll(stops);
    Object.values(views ?? {}).forEach((view) => view.release());
    [views, stops] = [null, []];
  };

  const close = () => {
    release();
    state.setState(CLOSED);
    forgetPoints();
  };

  const open = async (jobId) => {
    const job = await store.get('jobs', jobId);
    if (!job || job.deleted) throw new Problem('job.gone');
    const {job: current, error} = state.getState();
    if (current?.id === jobId && current.projectId === job.projectId && !error) return;

    const [frame, memory] = await Promise.all([
      frames.resolve(job),
      loadPreferences(storage, `memory/${jobId}`),
      prefs.set({lastJobId: jobId}),
    ]);
    const setups = store.view('setups', jobId);
    await setups.whenLoaded();

    release();
    views = {setups, points: store.view('points', jobId), jobs: store.view('jobs', job.projectId)};
    derived.clear();
    state.setState({job, frame, memory, loaded: false, error: null});
    forgetPoints();
    deriveAll();
    stops = [
      views.points.subscribe(handlePoints),
      views.setups.subscribe(() => deriveAll()),
      views.jobs.subscribe(() => followJob().catch(fail)),
      frames.state.subscribe(() => followJob().catch(fail)),
    ];
    views.points.whenLoaded().catch(fail);
    if (job.projectId) projects.open(job.projectId);
  };

  const whenLoaded = () =>
    until([state], () => {
      const {loaded, error} = state.getState();
      if (error) throw error;
      return loaded;
    });

  const {points} = derived;
  const list = () => derived.list({loading: !state.getState().loaded});
  return {state, points, list, subscribe: changes.subscribe, open, whenLoaded, dispose: close};
};
