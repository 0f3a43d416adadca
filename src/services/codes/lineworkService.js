import {createStore} from 'zustand/vanilla';
import {drawsLines} from '../../survey/codes/codeList.js';
import {createLinework} from '../../survey/codes/linework.js';
import {runInSlices} from '../../survey/slices.js';
import {createEmitter, stopAll} from '../subscriptions.js';

/** The open job's lines. `state.openLines` are those that this user can still add to. */
export const createLineworkService = ({uid, store, session, points, codes}) => {
  const state = createStore(() => ({openLines: []}));
  const changes = createEmitter();
  const announced = new Set();
  let linework = createLinework(codes.state.getState().codes);
  let waiting = new Map();
  let joined = false;
  let settled = Promise.resolve();

  const announce = (change) => {
    change.removed.forEach((line) => announced.delete(line));
    change.added.forEach((line) => announced.add(line));
    changes.emit(change);
    state.setState({openLines: linework.openLines(uid)});
  };

  // Points load newest first, so lines are joined once all are there and not again for each page.
  const catchUp = async () => {
    if ((joined && waiting.size === 0) || !session.state.getState().loaded) return;
    const [target, batch] = [linework, waiting];
    waiting = new Map();
    const change = await runInSlices(target.update(batch));
    if (target !== linework) return;
    joined = true;
    if (change.added.length + change.removed.length > 0) announce(change);
  };

  const schedule = () => (settled = settled.then(catchUp));

  const startOver = () => {
    linework = createLinework(codes.state.getState().codes);
    waiting = new Map(session.points);
    joined = false;
    announced.clear();
    announce({reset: true, added: [], removed: []});
    schedule();
  };

  const stops = [
    session.subscribe(({changed, removed, reset}) => {
      if (reset) startOver();
      changed.forEach((point) => waiting.set(point.id, point));
      removed.forEach((id) => waiting.set(id, null));
    }),
    session.state.subscribe(schedule),
    codes.state.subscribe(startOver),
  ];

  /** The `line` of this user's next shot with a code; null for a code that draws none. */
  const marksFor = (code, {start = false, arc = false} = {}) => {
    if (!drawsLines(codes.state.getState().featureOf(code))) return null;
    // Until the lines are joined nothing is known of the open one, and a shot with no run joins it.
    if (!start && !joined) return {arc};
    const open = start ? null : linework.openLine(uid, code);
    const run = open?.points.find(({line}) => line?.run)?.line.run;
    return {start: !open, arc, run: run ?? store.newId().slice(-12)};
  };

  /** Ends an open line at its last point, joining it to its first if `close`. */
  const finish = (line, close) => {
    const last = line.points.at(-1);
    return points.edit(last, {line: {...last.line, [close ? 'close' : 'end']: true}});
  };

  return {
    state,
    marksFor,
    finish,
    lines: () => [...announced],
    subscribe: changes.subscribe,
    whenSettled: () => settled,
    dispose: () => stopAll(stops),
  };
};
