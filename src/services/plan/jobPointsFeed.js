import {createJobPointSource} from '../../survey/plan/surveyPoints.js';
import {isCancellation} from '../../survey/problem.js';
import {mapping, runInSlices} from '../../survey/slices.js';
import {stopAll} from '../subscriptions.js';
import {DEPTH} from './liveScene.js';

export const feedJobPoints = ({session, codes, uid}, {frame, scene}) => {
  // A teammate's point keeps the team's colour, so that it can be told from one's own.
  const restyle = ({kind, code, createdBy}) => {
    const entry = kind === 'topo' && codes.state.getState().featureOf(code);
    return entry && {symbol: entry.symbol, ...(createdBy === uid && {ink: entry.colour})};
  };
  const source = createJobPointSource({frame, uid, restyle});
  const loading = new AbortController();

  const update = (change) => {
    source.update(change);
    scene.refresh();
  };
  const stops = [session.subscribe(update), codes.state.subscribe(() => update({}))];

  // Each point is looked up when its turn comes, since it may change or go while the rest load.
  const load = (id) => session.points.has(id) && source.update({changed: [session.points.get(id)]});
  const task = {signal: loading.signal, onProgress: scene.refresh};
  runInSlices(mapping(Array.from(session.points.keys()), load), task).then(
    () => loading.signal.aborted || scene.refresh(),
    (error) => isCancellation(error) || scene.notify({key: source.key, error}),
  );
  scene.show(source, DEPTH.jobPoints);

  return () => {
    stopAll(stops);
    loading.abort();
  };
};
