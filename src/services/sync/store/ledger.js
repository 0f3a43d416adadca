import {createStore} from 'zustand/vanilla';
import {Problem} from '../../../survey/problem.js';
import {FORMAT, isSame} from '../../../survey/sync/envelope.js';
import {createEmitter} from '../../subscriptions.js';
import {updateIndexes} from './indexes.js';
import {CLASH_COUNT_KEY, FORMAT_KEY, rowKey, TALLY_KEY} from './keys.js';
import {openTable} from './table.js';

/**
 * The rows that the store, the push and the pull share. A row is `{collection, record}`, where
 * `record` is what the user sees. While the server lacks some of it, the row also has:
 *
 * - `base`: the server's revision that the edits start from, or null for a new record
 * - `edits`: one or two `{op, by, at, patch}`, oldest first; each is sent as one revision
 * - `server`: a newer copy that arrived meanwhile
 * - `hold`: `{conflict: true}` or `{reason}`, while the edits wait for the user
 */
export const createLedger = async ({storage}) => {
  const table = await openTable(storage);
  let [format, tally, clashes] = await table.read([FORMAT_KEY, TALLY_KEY, CLASH_COUNT_KEY]);
  if (format > FORMAT) throw new Problem('store.newerFormat');
  const state = createStore(() => ({tally: tally ?? [], clashes: clashes ?? 0, writes: 0}));
  const changes = createEmitter();

  const announce = (tx, steps) => {
    format = FORMAT;
    state.setState(({writes}) => ({
      tally: tx.get(TALLY_KEY) ?? [],
      clashes: tx.get(CLASH_COUNT_KEY) ?? 0,
      writes: writes + 1,
    }));
    changes.emit(steps);
  };

  /** A table transaction that also has `putRows(rows)`, for rows that it has loaded or are new. */
  const transact = (work, options) =>
    table.transact(async (tx) => {
      const steps = [];
      const putRows = async (rows) => {
        const first = steps.length;
        for (const after of rows) {
          const key = rowKey(after.collection, after.record.id);
          const before = tx.get(key);
          steps.push({before, after, revised: !isSame(before?.record.ops, after.record.ops)});
          tx.set(key, after);
        }
        if (rows.length > 0) await updateIndexes(tx, steps.slice(first));
      };
      const result = await work({...tx, putRows});
      if (steps.length > 0) {
        if (format === null) tx.set(FORMAT_KEY, FORMAT);
        tx.onStored(() => announce(tx, steps));
      }
      return result;
    }, options);

  const readRecords = async (collection, ids) => {
    const rows = await table.read(ids.map((id) => rowKey(collection, id)));
    return rows.map((row) => row?.record ?? null);
  };

  return {
    state,
    transact,
    readRecords,
    read: table.read,
    get: async (key) => (await table.read([key]))[0],
    set: (key, value) => table.transact((tx) => tx.set(key, value)),
    /** Calls back with a transaction's `{before, after, revised}`: two rows, and if the record changed. */
    subscribe: changes.subscribe,
    dispose: table.close,
  };
};
