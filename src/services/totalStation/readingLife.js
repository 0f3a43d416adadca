import {stopAll} from '../subscriptions.js';
import {createCountdown} from '../timers.js';

const LIFE_MS = 60_000;

/**
 * A reading tells where the pole was, so `state.lastObservation` is dropped before anyone can take
 * it for where the pole is. Returns the function that stops this.
 */
export const expireReadings = (state) => {
  const life = createCountdown(LIFE_MS, () => state.setState({lastObservation: null}));
  const unsubscribe = state.subscribe(({lastObservation}, before) => {
    if (lastObservation === before.lastObservation) return;
    if (lastObservation) life.restart();
    else life.stop();
  });
  return () => stopAll([unsubscribe, life.stop]);
};
