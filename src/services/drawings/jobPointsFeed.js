import {createJobPointSource} from '../../survey/plan/surveyPoints.js';
import {isCancellation} from '../../survey/problem.js';
import {mapping, runInSlices} from '../../survey/slices.js';
import {DEPTH} from './liveScene.js';

export const feedJobPoints = ({session, uid}, {frame, scene}) => {
  const source = createJobPointSource({frame, uid});
  const loading = new AbortController();

  const unsubscribe = session.subscribe((change) => {
    source.update(change);
    scene.refresh();
  });

  // Each point is looked up when its turn comes, since it may change or go while the rest load.
  const load = (id) => session.points.has(id) && source.update({changed: [session.points.get(id)]});
  const task = {signal: loading.signal, onProgress: scene.refresh};
  runInSlices(mapping(Array.from(session.points.keys()), load), task).then(
    () => loading.signal.aborted || scene.refresh(),
    (error) => isCancellation(error) || scene.notify({key: source.key, error}),
  );
  scene.show(source, DEPTH.jobPoints);

  return () => {
    unsubscribe();
    loading.abort();
  };
};
