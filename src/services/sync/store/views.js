import {createStore} from 'zustand/vanilla';
import {batches} from '../../../survey/sync/batches.js';
import {scopeOf} from '../../../survey/sync/collections.js';
import {createEmitter} from '../../subscriptions.js';
import {listKey} from './keys.js';
import {readList} from './pagedList.js';

const PAGE = {count: 250};

const openView = (ledger, collection, scopeId) => {
  const records = new Map();
  const state = createStore(() => ({version: 0, loaded: false, error: null}));
  const {subscribe, emit} = createEmitter();
  // What was written while loading is newer than anything that the loading reads.
  let overtaken = new Set();
  let closed = false;

  const belongs = (record) => !record.deleted && scopeOf(collection, record) === scopeId;

  const publish = (arrived, flags) => {
    const changed = [];
    const removed = [];
    for (const record of arrived) {
      if (belongs(record)) {
        records.set(record.id, record);
        changed.push(record);
      } else if (records.delete(record.id)) {
        removed.push(record.id);
      }
    }
    if (changed.length + removed.length === 0 && !flags) return;
    state.setState(({version}) => ({version: version + 1, ...flags}));
    emit({changed, removed});
  };

  const unsubscribe = ledger.subscribe((steps) => {
    const latest = new Map();
    for (const {after, revised} of steps) {
      if (!revised || after.collection !== collection) continue;
      latest.set(after.record.id, after.record);
      overtaken?.add(after.record.id);
    }
    publish(latest.values());
  });

  // Listeners hear of the first page at once, and then whenever the view has doubled, so that
  // those who go through all of it each time still do linear work.
  const load = async () => {
    const ids = (await readList(ledger, listKey(collection, scopeId))).reverse();
    const waiting = [];
    const take = () => waiting.splice(0).filter(({id}) => !overtaken.has(id));
    for (const page of batches(ids, PAGE)) {
      if (closed) return;
      if (waiting.length >= records.size) publish(take());
      (await ledger.readRecords(collection, page)).forEach((record) => waiting.push(record));
    }
    publish(take(), {loaded: true});
    overtaken = null;
  };

  const loading = load();
  loading.catch((error) => state.setState({error}));

  const close = () => {
    closed = true;
    unsubscribe();
  };

  return {view: {records, state, subscribe, whenLoaded: () => loading}, close, holders: 0};
};

export const createViews = (ledger) => {
  const open = new Map();

  /** The live records of a scope, shared by all who hold it. Call `release` when done. */
  return (collection, scopeId = null) => {
    const key = listKey(collection, scopeId);
    if (!open.has(key)) open.set(key, openView(ledger, collection, scopeId));
    const shared = open.get(key);
    shared.holders += 1;
    let released = false;

    const release = () => {
      if (released) return;
      released = true;
      shared.holders -= 1;
      if (shared.holders > 0) return;
      shared.close();
      open.delete(key);
    };

    return {...shared.view, release};
  };
};
