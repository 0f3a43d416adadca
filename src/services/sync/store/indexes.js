import {isCheck} from '../../../survey/observations.js';
import {jobOf, scopeOf} from '../../../survey/sync/collections.js';
import {
  CLASH_COUNT_KEY,
  CLASHES_KEY,
  countKey,
  HELD_KEY,
  historyKey,
  laneOf,
  listKey,
  nameKey,
  outboxKey,
  rowKey,
  TALLY_KEY,
} from './keys.js';
import {append} from './pagedList.js';

// Each index says under which key a row belongs (`keyOf`, falsy for none), and what to do when it
// enters or leaves. They change in the row's own transaction, so they cannot drift from it.

/** 'synced' (as local records are too), 'unsent', 'conflicts' or 'rejected'. */
export const standingOf = ({edits, hold}) => {
  if (!edits) return 'synced';
  if (!hold) return 'unsent';
  return hold.conflict ? 'conflicts' : 'rejected';
};

const appendRowKey = (tx, key, {collection, record}) =>
  append(tx, key, rowKey(collection, record.id));

const add = (tx, key, step) => tx.set(key, (tx.get(key) ?? 0) + step);

const lists = {
  keyOf: ({collection, record}) => listKey(collection, scopeOf(collection, record)),
  enter: (tx, key, {record}) => append(tx, key, record.id),
};

const counts = {
  keyOf: ({collection, record}) =>
    !record.deleted && countKey(collection, scopeOf(collection, record)),
  enter: (tx, key) => add(tx, key, 1),
  leave: (tx, key) => add(tx, key, -1),
};

const lookups = {
  keyOf: ({collection, record}) => {
    if (collection === 'pointHistory') return historyKey(record.pointId);
    const named = collection === 'points' && !record.deleted && !isCheck(record);
    return named && nameKey(record.jobId, record.name);
  },
  enter: (tx, key, {collection, record}) => {
    const ids = tx.get(key) ?? [];
    ids.push(record.id);
    tx.set(key, ids);
    if (collection !== 'points' || ids.length !== 2) return;
    append(tx, CLASHES_KEY, key);
    add(tx, CLASH_COUNT_KEY, 1);
  },
  leave: (tx, key, {record}) => {
    const ids = tx.get(key).filter((id) => id !== record.id);
    tx.set(key, ids.length > 0 ? ids : null);
    if (ids.length === 1) add(tx, CLASH_COUNT_KEY, -1);
  },
};

const outbox = {
  keyOf: (row) =>
    standingOf(row) === 'unsent' && outboxKey(row.record.projectId, laneOf(row.collection)),
  enter: appendRowKey,
};

const held = {keyOf: ({hold}) => hold && HELD_KEY, enter: appendRowKey};

const INDEXES = [lists, counts, lookups, outbox, held];

const addToTally = (tx, row, step) => {
  if (!row?.edits) return;
  const {projectId} = row.record;
  const jobId = jobOf(row.collection, row.record);
  const tally = tx.get(TALLY_KEY) ?? [];
  let entry = tally.find((other) => other.jobId === jobId && other.projectId === projectId);
  if (!entry) {
    entry = {projectId, jobId, unsent: 0, conflicts: 0, rejected: 0};
    tally.push(entry);
  }
  entry[standingOf(row)] += step;
  if (entry.unsent + entry.conflicts + entry.rejected === 0) tally.splice(tally.indexOf(entry), 1);
  tx.set(TALLY_KEY, tally);
};

/** Brings every index in line with `steps`, each a row as it was and is: `{before, after}`. */
export const updateIndexes = async (tx, steps) => {
  const moves = [];
  const keys = new Set([TALLY_KEY, CLASHES_KEY, CLASH_COUNT_KEY]);
  for (const {before, after} of steps) {
    for (const index of INDEXES) {
      const from = (before && index.keyOf(before)) || null;
      const to = index.keyOf(after) || null;
      if (from === to) continue;
      moves.push({index, from, to, row: after});
      keys.add(from).add(to);
    }
  }
  keys.delete(null);
  await tx.load(keys);
  for (const {index, from, to, row} of moves) {
    if (from) index.leave?.(tx, from, row);
    if (to) index.enter(tx, to, row);
  }
  for (const {before, after} of steps) {
    addToTally(tx, after, 1);
    addToTally(tx, before, -1);
  }
};
