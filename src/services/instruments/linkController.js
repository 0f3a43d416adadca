import {createStore} from 'zustand/vanilla';
import {cancellation, Problem} from '../../survey/problem.js';
import {createEmitter} from '../subscriptions.js';
import {createBackoff} from '../timers.js';

const RETRY_DELAYS_MS = [1000, 2000, 5000];

/**
 * Keeps one instrument connected, over whichever of `links` its device names, until it is told to
 * disconnect. A device is `{id, name, transport}`, with `host` and `port` for TCP.
 *
 * Each of `links` is `open(device, {onData(bytes), onClose()})`, resolving to `{write, close}`.
 */
export const createLinkController = ({links, prefs, preference}) => {
  const state = createStore(() => ({status: 'idle', device: null}));
  const data = createEmitter();
  const backoff = createBackoff(RETRY_DELAYS_MS);
  const dialling = new Map();
  // Whatever an earlier attempt reports late is ignored.
  let attempt = null;

  const release = () => {
    backoff.cancel();
    const {link, abandonWrite} = attempt ?? {};
    attempt = null;
    link?.close();
    abandonWrite?.();
  };

  const dial = async (own, device) => {
    if (attempt !== own) return 'superseded';
    const link = await links[device.transport](device, {
      onData: (bytes) => attempt === own && data.emit(bytes),
      onClose: () => {
        own.closed = true;
        if (attempt === own && own.link) reconnect();
      },
    }).catch(() => null);
    if (attempt !== own) {
      link?.close();
      return 'superseded';
    }
    if (!link || own.closed) return 'failed';
    own.link = link;
    state.setState({status: 'connected'});
    return 'connected';
  };

  /** Bluetooth cannot call an attempt off, and refuses a second to the same device meanwhile. */
  const open = (device) => {
    const own = {link: null, closed: false, writing: Promise.resolve()};
    attempt = own;
    const earlier = dialling.get(device.id);
    const outcome = earlier ? earlier.then(() => dial(own, device)) : dial(own, device);
    dialling.set(device.id, outcome);
    return outcome;
  };

  const keepTrying = async () => {
    if ((await open(state.getState().device)) === 'failed') backoff.schedule(keepTrying);
  };

  /** Drops a link that is lost, or seems so, and opens it again. */
  const reconnect = () => {
    release();
    state.setState({status: 'reconnecting'});
    backoff.reset();
    backoff.schedule(keepTrying);
  };

  const disconnect = () => {
    release();
    state.setState({status: 'idle', device: null});
    return prefs.set({[preference]: null});
  };

  const connect = async (device) => {
    release();
    state.setState({status: 'connecting', device});
    const outcome = await open(device);
    if (outcome === 'superseded') throw cancellation();
    if (outcome === 'failed') {
      await disconnect();
      throw new Problem(`link.failed.${device.transport}`, {name: device.name});
    }
    await prefs.set({[preference]: device});
  };

  /** A write to a dead socket may never return, so it also ends with its link. */
  const send = (own, bytes) =>
    new Promise((resolve, reject) => {
      own.abandonWrite = resolve;
      Promise.resolve(own.link.write(bytes)).then(resolve, reject);
    });

  /** Writes go out whole and in order. What was queued for a lost link never reaches the next. */
  const write = async (bytes) => {
    const own = attempt;
    if (!own?.link) throw new Problem('link.notConnected');
    own.writing = own.writing
      .then(() => attempt === own && send(own, bytes))
      .catch(() => attempt === own && reconnect());
    await own.writing;
    if (attempt !== own) throw new Problem('link.lost');
  };

  const lastDevice = prefs.get(preference);
  if (lastDevice) {
    state.setState({status: 'reconnecting', device: lastDevice});
    keepTrying();
  }

  return {state, connect, disconnect, reconnect, write, onData: data.subscribe, dispose: release};
};
