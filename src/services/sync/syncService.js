import {createStore} from 'zustand/vanilla';
import {totalOf} from '../../survey/numbers.js';
import {Problem} from '../../survey/problem.js';
import {until} from '../subscriptions.js';
import {createConnection} from './cloud/connection.js';
import {createAttention} from './store/attention.js';
import {moveJob} from './store/moveJob.js';
import {watchClashes} from './store/watchClashes.js';

const totalsOf = ({tally, writes}) => {
  const total = (name) => totalOf(tally, (entry) => entry[name]);
  return {
    writes,
    tally,
    unsent: total('unsent'),
    conflicts: total('conflicts'),
    rejected: total('rejected'),
  };
};

/**
 * `state` counts the records that are `unsent`, in `conflicts` or `rejected`, in all and by job
 * (`tally`), and the shared names left to mend (`clashes`). `reached` is whether the server answers,
 * or null before it is known. `downloads` and `file` are what is being fetched.
 */
export const createSyncService = (services) => {
  const {ledger, projects} = services;
  const state = createStore(() => ({
    ...totalsOf(ledger.state.getState()),
    clashes: 0,
    connected: false,
    reached: null,
    failure: null,
    downloads: [],
    file: null,
  }));
  ledger.state.subscribe((counts) => state.setState(totalsOf(counts)));
  const attention = createAttention(services);
  watchClashes(services, attention.listClashes, (clashes) => state.setState({clashes}));
  const connection = createConnection(services, state);

  const requireServer = () => {
    const {connected, reached} = state.getState();
    if (!connected || reached === false) throw new Problem('cloud.unreachable');
  };

  /** Resolves when the server has all of the project's work that is not held for the user. */
  const whenSent = (projectId, {signal} = {}) => {
    const earlierFailure = state.getState().pushFailure;
    const isSent = () => {
      const {tally, pushFailure} = state.getState();
      const {pending, removed, refusal} = projects.find(projectId);
      const hasUnsent = tally.some((entry) => entry.projectId === projectId && entry.unsent > 0);
      if (!pending && !hasUnsent) return true;
      if (removed || refusal) throw new Problem(refusal ?? 'cloud.notMember');
      if (pushFailure && pushFailure !== earlierFailure) throw pushFailure;
      requireServer();
      return false;
    };
    connection.wake();
    return until([state, projects.state], isSent, signal);
  };

  /** Retries whatever is waiting, and resolves once projects and roles are the server's. */
  const refresh = async () => {
    for (const {id, refusal} of projects.state.getState().projects) {
      if (refusal) await projects.update(id, {refusal: null});
    }
    connection.renew();
    await until([state], () => {
      const {reached, rosterFailure} = state.getState();
      if (rosterFailure) throw rosterFailure;
      requireServer();
      return reached;
    });
  };

  return {
    ...attention,
    state,
    whenSent,
    refresh,
    follow: connection.follow,
    moveJob: (jobId, projectId, options) => moveJob(services, jobId, projectId, options),
    dispose: connection.dispose,
  };
};
