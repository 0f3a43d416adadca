import {createStore} from 'zustand/vanilla';
import {createNmeaReader} from '../../instruments/nmea/reader.js';
import {createEmitter, stopAll} from '../subscriptions.js';
import {createCountdown} from '../timers.js';

/** A pause this long ends an epoch, so that a 1 Hz receiver is not followed a second late. */
const END_OF_BURST_MS = 250;
/** With no new epoch for this long, the last position no longer counts as live. */
const SILENCE_MS = 3000;
/** A receiver that loses power closes no socket. One that stops talking is dialled again. */
const DEAD_LINK_MS = 20_000;

/**
 * The epochs on a link. `state.epoch` is the newest, as far as it has arrived, or null in silence.
 * `subscribe` gets each once, when it is complete.
 */
export const createEpochFeed = (link) => {
  const state = createStore(() => ({epoch: null}));
  const complete = createEmitter();
  const newReader = () => createNmeaReader({onEpoch: complete.emit});
  let reader = newReader();
  let lastGga = null;

  const burst = createCountdown(END_OF_BURST_MS, () => reader.flush());
  const silence = createCountdown(SILENCE_MS, () => state.setState({epoch: null}));
  const deadLink = createCountdown(DEAD_LINK_MS, link.reconnect);
  const stopCountdowns = () => [burst, silence, deadLink].forEach(({stop}) => stop());

  const stopReading = link.onData((bytes) => {
    reader.push(bytes);
    burst.restart();
    deadLink.restart();
    const epoch = reader.latest();
    const shown = state.getState().epoch;
    if (epoch && epoch.sources.gga !== lastGga) {
      lastGga = epoch.sources.gga;
      silence.restart();
      state.setState({epoch});
    } else if (shown && epoch !== shown) {
      state.setState({epoch});
    }
  });

  const stopWatching = link.state.subscribe(({status}) => {
    if (status === 'connected') return;
    stopCountdowns();
    reader = newReader();
    state.setState({epoch: null});
  });

  const dispose = () => stopAll([stopReading, stopWatching, stopCountdowns]);

  return {state, subscribe: complete.subscribe, sky: () => reader.sky(), dispose};
};
