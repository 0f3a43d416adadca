import {doc, getDocFromServer} from 'firebase/firestore';
import {totalOf} from '../../../survey/numbers.js';
import {nextTurn} from '../../../survey/slices.js';
import {COLLECTIONS} from '../../../survey/sync/collections.js';
import {createCollectionPull, CURSOR_LAG_MS} from './pullCollection.js';
import {recordsRef} from './remote.js';

/**
 * Downloads what the device lacks of a project, then follows it. `onProgress` gets `{done, total}`
 * in records until every collection is up to date, and then null. Returns how to stop.
 */
export const pullProject = (services, projectId, {onProgress, onHealthy, onError}) => {
  const {uid, platform, clock, projects} = services;
  const pulls = [...COLLECTIONS.keys()].map((collection) =>
    createCollectionPull(services, projectId, collection),
  );
  const behind = new Set(pulls);
  const counts = new Map();
  let stopped = false;

  const report = () => {
    const sum = (name) => totalOf([...counts.values()], (count) => count[name]);
    if (!stopped) {
      onProgress(behind.size > 0 ? {done: sum('done'), total: sum('total')} : null);
    }
  };

  const listen = (pull, serverTime) => {
    const onCurrent = async () => {
      if (behind.delete(pull)) report();
      if (behind.size > 0) return;
      onHealthy();
      await projects.markSynced(projectId);
    };
    pull.listen(serverTime, {onCurrent, onError});
  };

  const follow = async (pull, serverTime) => {
    await pull.catchUp(serverTime, (count) => {
      counts.set(pull, count);
      onHealthy();
      report();
    });
    listen(pull, serverTime);
  };

  // A quiet listener may be a stalled one. All reads share its stream and are answered as of one
  // moment, so a read that succeeds shows that it has heard everything up to the time before it.
  const moveCursors = async () => {
    if (!pulls.some((pull) => pull.lagsBehind())) return;
    const serverTime = await clock.serverTime();
    await getDocFromServer(doc(recordsRef(platform.firebase.db, projectId, 'members'), uid));
    await nextTurn();
    await Promise.all(pulls.map((pull) => pull.confirm(serverTime)));
    pulls.filter((pull) => pull.isLaden()).forEach((pull) => listen(pull, serverTime));
  };

  report();
  clock
    .serverTime()
    .then((serverTime) => Promise.all(pulls.map((pull) => follow(pull, serverTime))))
    .catch(onError);
  const timer = setInterval(() => moveCursors().catch(onError), CURSOR_LAG_MS / 2);

  return () => {
    clearInterval(timer);
    stopped = true;
    pulls.forEach((pull) => pull.stop());
    onProgress(null);
  };
};
