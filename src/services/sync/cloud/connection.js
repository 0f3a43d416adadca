import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {stopAll} from '../../subscriptions.js';
import {fetchFiles} from '../files/fetchFiles.js';
import {watchProjects} from '../projects/watchProjects.js';
import {pullProject} from './pullProject.js';
import {createPushWorker} from './pushWorker.js';
import {asProblem, redial} from './remote.js';
import {keepAlive} from './retries.js';

// The open job's project stays live while the user looks into others.
const MAX_FOLLOWED = 3;

/** Runs the push and the pulls while the account can reach the cloud, and reports into `state`. */
export const createConnection = (services, state) => {
  const {uid, platform, network, account, ledger, clock, projects} = services;
  const followed = new Map();
  const failures = new Map();
  let disposed = false;
  let switchedOff = false;

  const isConnected = () => {
    const {user, sessionLost} = account.state.getState();
    const isAllowed = user?.uid === uid && user.certified && !sessionLost;
    return !disposed && network.state.getState().online && isAllowed;
  };

  const reportFailure = (source) => (error) => {
    if (error) failures.set(source, asProblem(error));
    else if (!failures.delete(source)) return;
    state.setState({
      failure: [...failures.values()][0] ?? null,
      pushFailure: failures.get('push'),
      rosterFailure: failures.get('roster'),
    });
  };

  const reportDownload = (projectId) => (progress) =>
    state.setState(({downloads}) => {
      const others = downloads.filter((download) => download.projectId !== projectId);
      return {downloads: progress ? [...others, {projectId, ...progress}] : others};
    });

  const markLoaded = () => {
    if (!projects.state.getState().loaded) projects.state.setState({loaded: true});
  };

  const push = createPushWorker(services, {isConnected, onFailure: reportFailure('push')});

  const retryNow = () => {
    followed.forEach((listeners) => listeners.forEach((listener) => listener.revive()));
    push.forgetFailures();
    push.wake();
  };

  const roster = keepAlive(({onHealthy, onError}) => {
    state.setState({reached: null});
    clock.serverTime();
    const onAnswer = (reached) => {
      if (reached) onHealthy();
      if (reached && !state.getState().reached) retryNow();
      state.setState({reached});
      markLoaded();
    };
    const handleError = (error) => {
      onError(error);
      markLoaded();
    };
    return watchProjects(services, {onAnswer, onError: handleError});
  }, reportFailure('roster'));

  const listenersOf = (id) => [
    keepAlive(
      (events) => pullProject(services, id, {...events, onProgress: reportDownload(id)}),
      reportFailure(`pull/${id}`),
    ),
    keepAlive(
      (events) =>
        fetchFiles(services, id, {...events, onProgress: (file) => state.setState({file})}),
      reportFailure(`files/${id}`),
    ),
  ];

  const update = () => {
    const connected = isConnected();
    if (connected !== state.getState().connected) state.setState({connected, reached: null});
    roster.setWanted(connected);
    [...followed].reverse().forEach(([id, listeners], age) => {
      const project = projects.find(id);
      const isLive = Boolean(project) && !project.pending && !project.removed && age < MAX_FOLLOWED;
      listeners.forEach((listener) => listener.setWanted(connected && isLive));
    });
    push.wake();
    if (!connected) markLoaded();
  };

  const follow = (projectId) => {
    if (projectId == null) return;
    const listeners = followed.get(projectId) ?? listenersOf(projectId);
    followed.delete(projectId);
    followed.set(projectId, listeners);
    update();
  };

  /** Asks for the projects afresh, and retries now whatever is waiting to. */
  const renew = () => {
    const {connected, reached, unsent} = state.getState();
    if (connected && (reached === false || unsent > 0)) redial(platform.firebase.db);
    roster.restart();
    retryNow();
  };

  // Android also reports a move between networks, as from a receiver's Wi-Fi to mobile data.
  const handleNetwork = ({online}, before) => {
    if (online && state.getState().reached === false) redial(platform.firebase.db);
    if (online === before.online) return;
    switchedOff = !online;
    (online ? enableNetwork : disableNetwork)(platform.firebase.db);
    update();
  };

  const stops = [
    network.state.subscribe(handleNetwork),
    account.state.subscribe(update),
    projects.state.subscribe(update),
    ledger.state.subscribe(({tally}) => tally.some(({unsent}) => unsent > 0) && push.wake()),
  ];
  update();

  const dispose = () => {
    disposed = true;
    stopAll(stops);
    if (switchedOff) enableNetwork(platform.firebase.db);
    update();
  };

  return {follow, renew, wake: push.wake, dispose};
};
