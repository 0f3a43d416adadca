import {batches} from '../../../survey/sync/batches.js';
import {byAge} from '../../../survey/sync/envelope.js';
import {discarded, keepingMine, keepingTheirs, retried} from '../../../survey/sync/verdict.js';
import {createStamper, rowsOfVerdict} from './changes.js';
import {standingOf} from './indexes.js';
import {CLASHES_KEY, HELD_KEY, LANES, outboxKey, rowKey} from './keys.js';
import {append, dropFirst, readList} from './pagedList.js';

/** The work that waits for the user, or for a network, and what the user can do about it. */
export const createAttention = (services) => {
  const {ledger, projects} = services;

  const prune = (list, holds) =>
    ledger.transact(async (tx) => {
      const listed = await readList(ledger, list);
      await tx.load([list].concat(listed));
      dropFirst(tx, list, listed.length);
      new Set(listed).forEach((key) => holds(tx.get(key)) && append(tx, list, key));
    });

  /** The values of the keys in a list that still pass `holds`. It can be read on a full disk. */
  const readPruned = async (list, holds) => {
    const listed = await readList(ledger, list);
    const values = (await ledger.read([...new Set(listed)])).filter(holds);
    if (values.length < listed.length / 2) await Promise.allSettled([prune(list, holds)]);
    return values;
  };

  /** Rows `{collection, record, server, hold}` that are in conflict or were rejected. */
  const listHeld = () => readPruned(HELD_KEY, (row) => row.hold);

  /** Each group of a job's points that share a name, oldest first, in jobs that are in use. */
  const listClashes = async () => {
    const groups = await readPruned(CLASHES_KEY, (ids) => ids?.length > 1);
    const points = await ledger.readRecords('points', groups.flat());
    const byId = new Map(points.map((point) => [point.id, point]));
    const clashes = groups.map((ids) => ids.map((id) => byId.get(id)).sort(byAge));
    const jobs = await ledger.readRecords(
      'jobs',
      clashes.map(([{jobId}]) => jobId),
    );
    return clashes.filter(
      ([{projectId}], i) => !jobs[i]?.deleted && projects.accessTo(projectId).canAdd,
    );
  };

  /** The rows in a project's outbox, in the order that they will be sent. */
  const listUnsent = async (projectId, limit) => {
    const lanes = LANES.map((lane) => readList(ledger, outboxKey(projectId, lane), limit));
    const rows = await ledger.read([...new Set((await Promise.all(lanes)).flat())]);
    return rows.filter((row) => standingOf(row) === 'unsent');
  };

  // A row is decided on only as the user saw it. If it has changed since, it stays held.
  const deciding = (standing, decide) => (seenRows) =>
    ledger.transact(async (tx) => {
      const stamp = createStamper(services);
      for (const seen of batches(seenRows, {count: 200})) {
        const keys = seen.map(({collection, record}) => rowKey(collection, record.id));
        await tx.load(keys);
        const rows = keys
          .map(tx.get)
          .filter(
            (row, i) => standingOf(row) === standing && row.server?.rev === seen[i].server?.rev,
          );
        await tx.putRows(rows.flatMap((row) => rowsOfVerdict(decide(row, stamp()), stamp)));
      }
    });

  /** The row of a record that is in conflict, or null. */
  const conflictOf = async (collection, id) => {
    const row = await ledger.get(rowKey(collection, id));
    return row?.hold?.conflict ? row : null;
  };

  return {
    conflictOf,
    listHeld,
    listClashes,
    listUnsent,
    keepMine: deciding('conflicts', keepingMine),
    keepTheirs: deciding('conflicts', keepingTheirs),
    retry: deciding('rejected', retried),
    discard: deciding('rejected', discarded),
    /** Resolves to the set of the ids of all records in conflict. */
    conflictedIds: async () =>
      new Set((await listHeld()).filter(({hold}) => hold.conflict).map(({record}) => record.id)),
  };
};
