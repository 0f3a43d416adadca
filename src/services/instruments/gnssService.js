import {createOccupation} from '../../instruments/gnss/occupation.js';
import {observationFromEpochs, readingFromEpochs} from '../../instruments/gnss/reading.js';
import {hasPosition} from '../../instruments/nmea/epoch.js';
import {cancellation, Problem} from '../../survey/problem.js';
import {onAbort, stopAll} from '../subscriptions.js';
import {createEpochFeed} from './epochFeed.js';

export const createGnssService = (services) => {
  const link = services.instruments.gnss;
  const feed = createEpochFeed(link);
  const {state} = feed;
  const isConnected = () => link.state.getState().status === 'connected';

  let fixedSinceMs = null;
  const trackFix = (epoch) => {
    fixedSinceMs = epoch?.solution === 'fixed' ? (fixedSinceMs ?? epoch.timeMs) : null;
  };
  feed.subscribe(trackFix);
  state.subscribe(({epoch}) => epoch ?? trackFix(null));

  const fixedForS = ({solution, timeMs}) =>
    solution === 'fixed' ? Math.max(0, timeMs - (fixedSinceMs ?? timeMs)) / 1000 : null;

  const settingAt = (epoch, poleHeightM) => {
    const {name, antennaOffsetM, atTip} = services.receiver.state.getState().profile;
    const {streamId, profile} = services.corrections.state.getState();
    return {
      poleHeightM,
      antennaOffsetM,
      atTip,
      receiver: name,
      streamId,
      mountpoint: streamId && profile.mountpoint,
      fixedForS: fixedForS(epoch),
    };
  };

  const liveObservation = (poleHeightM) => {
    const {epoch} = state.getState();
    if (!hasPosition(epoch) || !isConnected()) return null;
    return observationFromEpochs([epoch], settingAt(epoch, poleHeightM));
  };

  const requirePosition = () => {
    const {epoch} = state.getState();
    if (!isConnected()) throw new Problem('gnss.notConnected');
    if (!epoch) throw new Problem('gnss.silent');
    if (!hasPosition(epoch)) throw new Problem('gnss.noFix');
    return epoch;
  };

  const gather = ({poleHeightM, onProgress, signal, ...length}, stops) =>
    new Promise((resolve, reject) => {
      // The epoch on screen was observed before the press, when the pole may not have been plumb.
      const before = requirePosition().sources.gga;
      const occupation = createOccupation(length);
      let setting = null;

      const take = (epoch) => {
        if (epoch.sources.gga === before) return;
        try {
          const progress = occupation.add(epoch);
          setting ??= settingAt(epoch, poleHeightM);
          onProgress?.(progress);
          if (progress === 1) resolve(readingFromEpochs(occupation.epochs, setting));
        } catch (error) {
          reject(error);
        }
      };
      const stopIfLost = ({epoch}) =>
        epoch ?? reject(new Problem(isConnected() ? 'gnss.wentSilent' : 'gnss.linkLost'));
      const cancel = () => reject(cancellation());

      if (signal?.aborted) cancel();
      stops.push(feed.subscribe(take), state.subscribe(stopIfLost), onAbort(signal, cancel));
    });

  /** Averages the next `epochs`, over `minSeconds` at least. Any break in them is a `Problem`. */
  const observe = (options) => {
    const stops = [];
    return gather(options, stops).finally(() => stopAll(stops));
  };

  return {state, liveObservation, observe, sky: feed.sky, dispose: feed.dispose};
};
