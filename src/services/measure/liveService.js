import {createStore} from 'zustand/vanilla';
import {needsLocalization} from '../../survey/frame/index.js';
import {heightMemory, parseHeight} from '../../survey/heights.js';
import {rulesOf} from '../../survey/rules/profiles.js';
import {unmetRules} from '../../survey/rules/unmetRules.js';
import {stopAll} from '../subscriptions.js';

const NOWHERE = {position: null, unmet: []};

/** Where the pole tip is now, in the open job's frame, and the rules that a shot would break. */
export const createLiveService = ({session, instruments, receiver, gnss, totalStation}) => {
  const state = createStore(() => NOWHERE);

  /** Null while a height cannot be had: what was typed is not one, or the receiver is new. */
  const poleHeight = () => {
    const {job, memory} = session.state.getState();
    const {active} = instruments.state.getState();
    if (active === 'gnss') {
      const {confirmed, profile} = receiver.state.getState();
      if (!confirmed) return null;
      if (profile.atTip) return '0';
    }
    const {key, initialM} = heightMemory(job, active, totalStation.state.getState().reflectorless);
    return parseHeight(memory.get(key) ?? initialM, active);
  };

  const SOURCES = {
    gnss: (heightM) => {
      const observation = gnss.liveObservation(heightM);
      if (!observation || needsLocalization(session.state.getState().frame)) return null;
      const {solution, hPrecM, vPrecM} = gnss.state.getState().epoch;
      return {observation, solution, hPrecM, vPrecM};
    },
    ts: () => {
      const last = totalStation.state.getState().lastObservation;
      return last && {observation: last, solution: 'ts'};
    },
  };

  const locate = () => {
    const {job, deriver} = session.state.getState();
    if (!deriver) return NOWHERE;
    const heightM = poleHeight();
    const shot = SOURCES[instruments.state.getState().active](heightM ?? '0');
    const place = shot && deriver.position(shot.observation);
    if (place?.n == null) return NOWHERE;
    const {observation, ...quality} = shot;
    // A height that is typed after a reading may be of a pole that has been raised since.
    const wasRaised = observation.source === 'ts' && observation.targetHeightM - heightM !== 0;
    const heights = (heightM == null || wasRaised) && {h: null, elev: null};
    return {
      position: {...place, ...heights, ...quality, source: observation.source},
      unmet: unmetRules(shot, rulesOf(job)),
    };
  };

  const update = () => state.setState(locate(), true);

  let forgetMemory;
  const handleSession = (now, before) => {
    if (now.memory !== before.memory) {
      forgetMemory?.();
      forgetMemory = now.memory?.state.subscribe(update);
    }
    if (now.deriver !== before.deriver || now.job !== before.job) update();
  };

  const stops = [
    session.state.subscribe(handleSession),
    ...[instruments, receiver, gnss, totalStation].map((source) => source.state.subscribe(update)),
    () => forgetMemory?.(),
  ];

  return {state, poleHeight, dispose: () => stopAll(stops)};
};
