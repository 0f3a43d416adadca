import {averageOf} from '../../survey/numbers.js';

// Corrections come in a burst each second, so a single second's count would jump about.
const WINDOW_S = 5;

/** Reports bytes per second, once a second from the first `add`, and null when stopped. */
export const createRateMeter = (onRate) => {
  let counts = [];
  let count = 0;
  let timer = null;

  const tick = () => {
    counts = [...counts, count].slice(-WINDOW_S);
    count = 0;
    onRate(Math.round(averageOf(counts)));
  };

  const add = (bytes) => {
    count += bytes;
    timer ??= setInterval(tick, 1000);
  };

  const stop = () => {
    clearInterval(timer);
    [counts, count, timer] = [[], 0, null];
    onRate(null);
  };

  return {add, stop};
};
