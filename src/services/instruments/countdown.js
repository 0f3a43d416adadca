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

export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
