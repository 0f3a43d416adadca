import {createBackoff} from '../../timers.js';

export const RETRY_DELAYS_MS = [500, 2000, 5000, 15_000, 30_000, 60_000];

/**
 * A listener that failed stays dead, so this starts it again for as long as it is wanted.
 * `start({onError, onHealthy})` returns how to stop, and `onFailure` hears of errors, or null.
 */
export const keepAlive = (start, onFailure) => {
  const backoff = createBackoff(RETRY_DELAYS_MS);
  let wanted = false;
  let current = null;

  const halt = () => {
    backoff.cancel();
    current?.stop();
    current = null;
  };

  const restart = () => {
    halt();
    if (!wanted) return;
    const run = {};
    current = run;
    onFailure(null);
    run.stop = start({
      onHealthy: backoff.reset,
      onError: (error) => {
        if (current !== run) return;
        halt();
        backoff.schedule(restart);
        onFailure(error);
      },
    });
  };

  const setWanted = (value) => {
    if (value === wanted) return;
    wanted = value;
    backoff.reset();
    restart();
    if (!wanted) onFailure(null);
  };

  /** For when whatever made it fail has passed. */
  const revive = () => {
    backoff.reset();
    if (!current) restart();
  };

  return {setWanted, restart, revive};
};
