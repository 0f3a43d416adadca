import {createStore} from 'zustand/vanilla';
import {DEFAULT_EPOCHS} from '../../config/constants.js';
import {codeWord} from '../../survey/codes/codeList.js';
import {HEIGHTS} from '../../survey/heights.js';
import {withObservation} from '../../survey/observations.js';
import {Problem} from '../../survey/problem.js';
import {MAX_RAW_CHARACTERS} from '../../survey/records/points.js';
import {rulesOf} from '../../survey/rules/profiles.js';
import {secondsFor} from '../../survey/rules/unmetRules.js';

// What an overwritten point must not keep from its earlier self.
const BLANK = Object.fromEntries(
  'hPrecM vPrecM epochs repeats useMean shift station offset section answers importId'
    .split(' ')
    .map((field) => [field, null]),
);

const rawChanges = ({id, jobId}, raw) => {
  const changes = [];
  for (let start = 0; start < raw?.length; start += MAX_RAW_CHARACTERS) {
    const nmea = raw.slice(start, start + MAX_RAW_CHARACTERS);
    const receivedAt = Date.now() + changes.length;
    changes.push({collection: 'rawObservations', create: {jobId, pointId: id, nmea, receivedAt}});
  }
  return changes;
};

/** Takes readings with whichever instrument is active, and stores them as points. */
export const createMeasureService = (services) => {
  const {store, clock, prefs, session, points, live, instruments, gnss, totalStation} = services;
  const state = createStore(() => ({measuring: false, progress: 0}));
  let controller = null;

  const read = (source, heightM, kind, signal) =>
    source === 'ts'
      ? Promise.all([
          totalStation.observe({targetHeightM: heightM, signal}),
          session.whenLoaded(),
        ]).then(([reading]) => reading)
      : gnss.observe({
          poleHeightM: heightM,
          epochs: prefs.get('epochs') ?? DEFAULT_EPOCHS,
          minSeconds: secondsFor(rulesOf(session.state.getState().job), kind),
          onProgress: (progress) => state.setState({progress}),
          signal,
        });

  /** A reading for a point of this `kind`. Nothing is stored yet. */
  const observe = async (kind) => {
    const {active} = instruments.state.getState();
    const heightM = live.poleHeight();
    if (heightM == null) throw new Problem('survey.heightNeeded', HEIGHTS[active]);
    if (controller) throw new Problem('survey.busy');
    controller = new AbortController();
    state.setState({measuring: true, progress: 0});
    try {
      return await read(active, heightM, kind, controller.signal);
    } finally {
      controller = null;
      state.setState({measuring: false});
    }
  };

  /** One write holds the point, its raw data and whatever `also(point)` adds. */
  const commit = async (change, point, raw, also) => {
    const extra = (await also?.(point)) ?? [];
    const [stored] = await store.commit([change, ...rawChanges(point, raw), ...extra]);
    return stored;
  };

  const revise = (existing, patch, raw, also) => {
    const change = points.revision(existing, patch);
    return commit(change, {...existing, ...change.patch}, raw, also);
  };

  /** With its code, a point keeps its place in its line. With another, it is that code's latest shot. */
  const overwrite = (existing, {raw, ...reading}, {line, ...draft}, also) => {
    const recoded = codeWord(draft.code ?? existing.code) !== codeWord(existing.code);
    const marks = recoded && {line: line ? {...line, at: clock.now()} : null};
    return revise(existing, {...BLANK, kind: 'topo', ...reading, ...draft, ...marks}, raw, also);
  };

  const cancel = () => controller?.abort();

  return {
    state,
    observe,
    overwrite,
    cancel,
    dispose: cancel,

    storeNew: ({raw, ...reading}, draft, also) => {
      const point = points.prepare({...reading, ...draft});
      return commit({collection: 'points', create: point}, point, raw, also);
    },

    addObservation: (existing, {observation, raw}, fields) => {
      const {useMean} = rulesOf(session.state.getState().job);
      return revise(existing, {...withObservation(existing, observation), useMean, ...fields}, raw);
    },
  };
};
