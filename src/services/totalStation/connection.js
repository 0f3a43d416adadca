import {createConversation} from '../../instruments/totalStation/conversation.js';
import {KEYED, PROTOCOLS} from '../../instruments/totalStation/protocols.js';
import {cancellation, Problem, throwIfCancelled} from '../../survey/problem.js';
import {createQueue} from '../queue.js';
import {onAbort, stopAll} from '../subscriptions.js';

const DEFAULT_PROTOCOL = 'geocom';

/**
 * Keeps the chosen protocol's driver on the total-station link, and gives it to one piece of work
 * at a time. It maintains `protocol`, `online`, `can` and `reflectorless` in `state`.
 */
export const createConnection = ({link, prefs, state, prompts}) => {
  const conversation = createConversation((bytes) => link.write(bytes));
  const inTurn = createQueue();
  let driver = null;
  let discovered = false;

  const interrupt = (error) => {
    conversation.interrupt(error);
    prompts.dismiss();
  };

  const discover = async () => {
    const {can, reflectorless} = await driver.discover();
    discovered = true;
    state.setState((now) => ({can: {...now.can, ...can}, reflectorless}));
  };

  const run = async (work, signal) => {
    throwIfCancelled(signal);
    if (!state.getState().online) throw new Problem('tsFault.notConnected');
    const stopListening = onAbort(signal, () => interrupt(cancellation()));
    try {
      if (driver?.discover && !discovered) await discover();
      const result = await work(driver);
      throwIfCancelled(signal);
      return result;
    } finally {
      stopListening();
    }
  };

  /** Runs `work(driver)` in its turn. With keyed readings there is no driver. */
  const withDriver = (work, signal) => inTurn(() => run(work, signal));

  const follow = () => {
    const protocol = prefs.get('tsProtocol') ?? DEFAULT_PROTOCOL;
    const online = protocol === KEYED || link.state.getState().status === 'connected';
    const before = state.getState();
    if (protocol === before.protocol && online === before.online) return;
    interrupt(new Problem('tsFault.linkLost'));
    const {create, can} = PROTOCOLS[protocol];
    driver = create?.(conversation) ?? null;
    discovered = false;
    const forgotten = {reflectorless: null, locked: false, angles: null, lastObservation: null};
    state.setState({protocol, online, can: online ? can : {}, ...forgotten});
    // A silent instrument is asked again, and reported, when the user first needs it.
    if (online) withDriver(() => null);
  };

  const stops = [
    link.onData(conversation.receive),
    link.state.subscribe(follow),
    prefs.state.subscribe(follow),
  ];
  follow();

  return {
    withDriver,
    dispose: () => {
      stopAll(stops);
      state.setState({online: false});
      interrupt(cancellation());
    },
  };
};
