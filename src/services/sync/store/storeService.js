import {throwIfCancelled} from '../../../survey/problem.js';
import {partOf} from '../../../survey/slices.js';
import {batches} from '../../../survey/sync/batches.js';
import {scopeOf} from '../../../survey/sync/collections.js';
import {byAge} from '../../../survey/sync/envelope.js';
import {createStamper, keysFor, newId, rowsFor} from './changes.js';
import {countKey, historyKey, listKey, nameKey} from './keys.js';
import {readList} from './pagedList.js';
import {createViews} from './views.js';

const SLICE = {count: 200};

/** The records on this device: the only way that the rest of the app reads or writes them. */
export const createStoreService = ({uid, ledger, clock, projects}) => {
  const view = createViews(ledger);

  const get = async (collection, id) => (await ledger.readRecords(collection, [id]))[0];

  /** The records of a scope that are not deleted, oldest first. */
  const list = async (collection, scopeId) => {
    const {records, whenLoaded, release} = view(collection, scopeId);
    await whenLoaded().finally(release);
    return [...records.values()].sort(byAge);
  };

  const listDeleted = async (collection, scopeId = null) => {
    // A job that was moved into a project stays in the list of local jobs.
    const isWanted = (record) => record.deleted && scopeOf(collection, record) === scopeId;
    const found = [];
    for (const ids of batches(await readList(ledger, listKey(collection, scopeId)), SLICE)) {
      found.push((await ledger.readRecords(collection, ids)).filter(isWanted));
    }
    return found.flat();
  };

  const lookUp = async (collection, key) =>
    (await ledger.readRecords(collection, (await ledger.get(key)) ?? [])).sort(byAge);

  /**
   * Stores `{collection, create}` and `{collection, id, patch}` changes with their outbox entries,
   * all or none, and resolves to the record that each left.
   */
  const commit = (changes, {onProgress, signal} = {}) =>
    ledger.transact(
      async (tx) => {
        const context = {tx, stamp: createStamper({uid, clock}), accessTo: projects.accessTo};
        const stored = [];
        for (const slice of batches(changes, SLICE)) {
          await tx.load(keysFor(slice));
          const {rows, records} = rowsFor(slice, context);
          await tx.putRows(rows);
          stored.push(...records);
          onProgress?.(stored.length / changes.length / 2);
          throwIfCancelled(signal);
        }
        return stored;
      },
      partOf({onProgress, signal}, 0.5, 1),
    );

  /** Calls back with each record of `collection` that a commit or a pull changes. */
  const watch = (collection, listener) =>
    ledger.subscribe((steps) => {
      for (const {after, revised} of steps) {
        if (revised && after.collection === collection) listener(after.record);
      }
    });

  return {
    get,
    list,
    listDeleted,
    view,
    watch,
    commit,
    newId,
    count: async (collection, scopeId) => (await ledger.get(countKey(collection, scopeId))) ?? 0,
    /** The job's points of exactly that name, check shots and deleted points aside. */
    findPointsByName: (jobId, name) => lookUp('points', nameKey(jobId, name)),
    pointHistory: (pointId) => lookUp('pointHistory', historyKey(pointId)),
  };
};
