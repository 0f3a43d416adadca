import {createBackoff} from '../../timers.js';
import {pushFiles} from '../files/pushFiles.js';
import {pushProject} from '../projects/pushProject.js';
import {pushRecords} from './pushRecords.js';
import {RETRY_DELAYS_MS} from './retries.js';

const STEPS = [pushProject, pushRecords, pushFiles];

/** The one worker that drains an account's outboxes. Call `wake` whenever there may be work. */
export const createPushWorker = (services, {isConnected, onFailure}) => {
  const {projects} = services;
  const backoff = createBackoff(RETRY_DELAYS_MS);
  let running = false;
  let woken = false;

  const mayRun = (step, {removed, refusal, pending}) =>
    isConnected() && !removed && !refusal && (!pending || step === pushProject);

  // Projects and lanes take turns, and one that fails holds up no other. A wake starts the turns
  // afresh, since there may be a new project.
  const drain = async () => {
    const turns = projects.state
      .getState()
      .projects.flatMap(({id}) => STEPS.map((step) => ({id, step})));
    let failure = null;
    for (let busy = true; busy && (failure || !woken);) {
      busy = false;
      for (const turn of turns) {
        if (turn.failed || !mayRun(turn.step, projects.find(turn.id))) continue;
        try {
          if (!(await turn.step(services, turn.id))) continue;
          busy = true;
          if (!failure) onFailure(null);
          await projects.markSynced(turn.id);
        } catch (error) {
          turn.failed = true;
          failure = error;
        }
      }
    }
    return failure;
  };

  const wake = async () => {
    woken = true;
    if (running) return;
    running = true;
    backoff.cancel();
    let failure = null;
    // A failed try can itself wake the worker, so after one it always waits.
    while (woken && !failure && isConnected()) {
      woken = false;
      failure = await drain();
    }
    running = false;
    if (failure && isConnected()) backoff.schedule(wake);
    else backoff.reset();
    onFailure(isConnected() ? failure : null);
  };

  return {wake, forgetFailures: backoff.reset};
};
