import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {hasPosition} from '../../instruments/nmea/epoch.js';
import {stopAll} from '../subscriptions.js';
import {createBackoff, createCountdown} from '../timers.js';
import {openStream} from './casterConnection.js';
import {createCorrectionRelay} from './correctionRelay.js';
import {createRateMeter} from './rateMeter.js';

const RETRY_DELAYS_MS = [5000, 10_000, 30_000];
/** A stream must last this long before the delays start again from the shortest. */
const STEADY_MS = 10_000;
const PUT_AWAY_MS = 120_000;

const IDLE = {
  status: 'idle',
  profile: null,
  streamId: null,
  bytesPerSecond: null,
  base: null,
  problem: null,
  retryAt: null,
};

/**
 * Asking again with a wrong password gets an account locked. A mountpoint that has worked may
 * only be offline for a moment, but one that never has is misspelt.
 */
const isPermanent = ({key}, hasWorked) =>
  key === 'ntrip.unauthorized' ||
  (!hasWorked && ['ntrip.noMountpoint', 'ntrip.notCaster', 'link.badHost'].includes(key));

/**
 * Streams a caster to the receiver. `status` is `idle`, `waiting` (for the receiver),
 * `connecting`, `streaming`, `retrying` or `failed`.
 */
export const createCorrectionsService = ({
  platform,
  prefs,
  network,
  instruments,
  receiver,
  gnss,
  casters,
}) => {
  const state = createStore(() => IDLE);
  const link = instruments.gnss;
  const meter = createRateMeter((bytesPerSecond) => state.setState({bytesPerSecond}));
  const backoff = createBackoff(RETRY_DELAYS_MS);
  let wanted = null;
  let stream = null;

  const currentGga = () => {
    const {epoch} = gnss.state.getState();
    return hasPosition(epoch) ? epoch.sources.gga.sentence : null;
  };

  // Corrections between two set-up commands would be read as part of the second.
  const isReady = () =>
    link.state.getState().status === 'connected' && receiver.state.getState().setup !== 'sending';

  const halt = () => {
    backoff.cancel();
    meter.stop();
    stream?.close();
    stream = null;
  };

  const handleEnd = (problem, startedAt) => {
    halt();
    if (isPermanent(problem, wanted.hasWorked)) {
      wanted = null;
      state.setState({status: 'failed', problem, streamId: null});
      prefs.set({activeCasterId: null}).catch((error) => state.setState({problem: error}));
      return;
    }
    if (startedAt !== null && Date.now() - startedAt >= STEADY_MS) backoff.reset();
    const delayMs = backoff.schedule(dial);
    state.setState({status: 'retrying', problem, retryAt: Date.now() + delayMs});
  };

  const dial = () => {
    halt();
    state.setState({status: 'connecting', retryAt: null});
    const relay = createCorrectionRelay(link, {isReady, onBase: (base) => state.setState({base})});
    let startedAt = null;

    const onBody = (bytes) => {
      if (startedAt === null) {
        startedAt = Date.now();
        wanted.hasWorked = true;
        state.setState({status: 'streaming', streamId: uuid(), base: null, problem: null});
      }
      meter.add(bytes.length);
      relay.push(bytes);
    };
    const onEnd = (problem) => handleEnd(problem, startedAt);
    stream = openStream(platform.openCaster, wanted.caster, {currentGga, onBody, onEnd});
  };

  /** Saves `caster`, a profile with its password, and streams it. */
  const connect = async (caster) => {
    const profile = await casters.save(caster);
    await prefs.set({activeCasterId: profile.id});
    wanted = {caster, hasWorked: false};
    backoff.reset();
    state.setState({...IDLE, status: 'connecting', profile});
    dial();
  };

  const disconnect = () => {
    halt();
    wanted = null;
    state.setState(IDLE);
    return prefs.set({activeCasterId: null});
  };

  /** A caster's account allows few connections, so none is held for a receiver that was put away. */
  const rest = () => {
    if (!wanted) return;
    halt();
    state.setState(({profile}) => ({...IDLE, status: 'waiting', profile}));
  };
  const absence = createCountdown(PUT_AWAY_MS, rest);

  const followLink = ({status}) => {
    absence.stop();
    if (status === 'idle') rest();
    if (status === 'reconnecting') absence.restart();
    if (status === 'connected' && wanted && state.getState().status === 'waiting') dial();
  };

  const resume = async (profile) => {
    state.setState({status: 'waiting', profile});
    const password = await casters.passwordOf(profile.id);
    if (state.getState().profile !== profile) return;
    wanted = {caster: {...profile, password}, hasWorked: true};
    followLink(link.state.getState());
  };

  const stops = [
    link.state.subscribe(followLink),
    gnss.state.subscribe(() => stream?.offerPosition()),
    network.state.subscribe(({online}, before) => {
      if (online && !before.online && state.getState().status === 'retrying') dial();
    }),
  ];

  const last = casters.list().find(({id}) => id === prefs.get('activeCasterId'));
  if (last) resume(last).catch((problem) => state.setState({status: 'failed', problem}));

  const dispose = () => {
    stopAll(stops);
    absence.stop();
    halt();
    state.setState(IDLE);
  };

  return {state, connect, disconnect, dispose};
};
