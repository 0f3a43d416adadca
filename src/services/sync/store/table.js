import {Buffer} from 'buffer';
import {Problem, throwIfCancelled} from '../../../survey/problem.js';
import {batches} from '../../../survey/sync/batches.js';
import {createQueue} from '../../queue.js';
import {openJournal} from './journal.js';

const KEYS_PER_CALL = 900;
const PAGE = {count: KEYS_PER_CALL, weight: 600_000, weigh: ([, text]) => text.length};

// Android writes a row of any size, and then cannot read one over 2 MB.
const MAX_ROW_BYTES = 1_900_000;

const isTooLarge = (text) =>
  text.length > MAX_ROW_BYTES / 3 && Buffer.byteLength(text) > MAX_ROW_BYTES;

/** Throws a failed write as something that the user can act on. */
export const failToStore = (error) => {
  throw error instanceof Problem
    ? error
    : new Problem('store.cannotWrite', {detail: error.message});
};

function* serialized(rows) {
  for (const [key, value] of rows) {
    const text = JSON.stringify(value);
    if (isTooLarge(text)) throw new Problem('store.tooLarge');
    yield [key, text];
  }
}

/** JSON rows in AsyncStorage, with transactions of any size that run one after another. */
export const openTable = async (storage) => {
  const journal = await openJournal(storage);
  const inTurn = createQueue();
  let closed = false;

  /** The values of `keys`, in order, with null for a row that is not there. */
  const read = async (keys) => {
    const values = [];
    for (const some of batches(keys, {count: KEYS_PER_CALL})) {
      const journalled = some.map(journal.peek);
      const stored = await storage.getMany(some);
      some.forEach((key, i) => values.push(JSON.parse(journalled[i] ?? stored[key] ?? null)));
    }
    return values;
  };

  const writeJournalled = async (rows, {onProgress, signal}) => {
    try {
      let staged = 0;
      for (const page of batches(serialized(rows), PAGE)) {
        await journal.stage(page);
        staged += page.length;
        onProgress?.(staged / rows.size / 2);
        throwIfCancelled(signal);
      }
      await journal.commit();
    } finally {
      // The outcome is decided. If tidying up fails, the next write tries again and reports it.
      await Promise.allSettled([journal.settle((done) => onProgress?.((1 + done) / 2))]);
    }
  };

  const write = async (rows, options) => {
    await journal.settle();
    if (rows.size > KEYS_PER_CALL) await writeJournalled(rows, options);
    else await storage.setMany(Object.fromEntries(serialized(rows)));
  };

  // A row is removed by writing null, which is atomic with the rest. This only frees its space.
  const sweep = (keys) =>
    Promise.allSettled(
      [...batches(keys, {count: KEYS_PER_CALL})].map((some) => storage.removeMany(some)),
    );

  const run = async (work, options) => {
    const known = new Map();
    const written = new Map();
    const removed = new Set();
    const callbacks = [];
    const result = await work({
      load: async (keys) => {
        const missing = [...new Set(keys)].filter((key) => !written.has(key) && !known.has(key));
        (await read(missing)).forEach((value, i) => known.set(missing[i], value));
      },
      get: (key) => (written.has(key) ? written.get(key) : known.get(key)),
      set: (key, value) => {
        written.set(key, value);
        if (value === null) removed.add(key);
        else removed.delete(key);
      },
      onStored: (callback) => callbacks.push(callback),
    });
    if (written.size > 0) await write(written, options).catch(failToStore);
    // Apart from the transaction, so that a listener's fault never makes a stored shot look lost.
    callbacks.forEach((callback) => Promise.resolve().then(callback));
    await sweep(removed);
    return result;
  };

  /**
   * Runs `work({load, get, set, onStored})` alone, and stores all that it set, or nothing. `get`
   * answers for keys that were loaded or set.
   */
  const transact = async (work, options = {}) => {
    if (closed) throw new Problem('store.closed');
    return inTurn(() => run(work, options));
  };

  /** Takes no new transaction, and resolves when those under way have ended. */
  const close = () => {
    closed = true;
    return inTurn(() => {});
  };

  return {read, transact, close};
};
