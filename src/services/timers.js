/** Calls `onExpiry` once `ms` have passed since the last `restart()`. */
export const createCountdown = (ms, onExpiry) => {
  let timer;
  const stop = () => clearTimeout(timer);
  const restart = () => {
    stop();
    timer = setTimeout(onExpiry, ms);
  };
  return {restart, stop};
};

/** A timer that takes the next of `delaysMs` after each failure, and then keeps to the last. */
export const createBackoff = (delaysMs) => {
  let failures = 0;
  let timer;
  const cancel = () => clearTimeout(timer);

  /** Returns the delay. */
  const schedule = (retry) => {
    const delayMs = delaysMs[failures] ?? delaysMs.at(-1);
    cancel();
    timer = setTimeout(retry, delayMs);
    failures += 1;
    return delayMs;
  };

  const reset = () => {
    failures = 0;
  };

  return {schedule, cancel, reset};
};
