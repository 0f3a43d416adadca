const LIFE_MS = 60_000;

/**
 * A reading tells where the pole was, so `state.lastObservation` is dropped before anyone can take
 * it for where the pole is. Returns the function that stops this.
 */
export const expireReadings = (state) => {
  let timer = null;
  const unsubscribe = state.subscribe(({lastObservation}, before) => {
    if (lastObservation === before.lastObservation) return;
    clearTimeout(timer);
    if (lastObservation) timer = setTimeout(() => state.setState({lastObservation: null}), LIFE_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};
