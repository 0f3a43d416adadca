import {v7 as uuid} from 'uuid';
import {Problem} from '../../../survey/problem.js';
import {declarationOf, pickFields, withGroup} from '../../../survey/sync/collections.js';
import {newRow, withEdit} from '../../../survey/sync/edits.js';
import {
  ENVELOPE,
  firstRevision,
  FORMAT,
  isSame,
  operationId,
} from '../../../survey/sync/envelope.js';
import {historyOf} from '../../../survey/sync/history.js';
import {faultyField} from '../../../survey/sync/shape.js';
import {rowKey} from './keys.js';

/** Ids rise with time, so records made in one millisecond keep their order on every device. */
export const newId = () => uuid();

/** Returns a function that gives each write of one action its `{op, by, at}`. */
export const createStamper = ({uid, clock}) => {
  const action = operationId(uid, newId().slice(-12));
  const at = clock.now();
  let count = 0;
  return () => ({op: `${action}.${(count += 1)}`, by: uid, at});
};

/** The row that a `create` change makes. */
const createdRow = ({collection, create}, stamp, projectId = create.projectId) => {
  const record = firstRevision(create, stamp());
  record.id ??= newId();
  record.projectId = projectId ?? null;
  return newRow(collection, record);
};

const checked = (row) => {
  const field = faultyField(row.collection, row.record);
  if (field) throw new Problem('store.badField', {field: `${row.collection}.${field}`});
  return row;
};

/** The part of `patch` that changes something. Fields that conflict as a group go as a group. */
const effectivePatch = ({collection, record}, patch) => {
  const isContent = (name) => name === 'deleted' || !(name in ENVELOPE || name === 'jobId');
  const names = Object.keys(patch).filter((n) => isContent(n) && !isSame(patch[n], record[n]));
  if (names.length === 0) return null;
  return pickFields({...record, ...patch}, withGroup(collection, names));
};

/** The keys that `rowsFor` needs loaded. */
export const keysFor = (changes) => {
  const keys = new Set();
  for (const {collection, create, id = create.id} of changes) {
    if (id) keys.add(rowKey(collection, id));
    if (create?.jobId) keys.add(rowKey('jobs', create.jobId));
  }
  return keys;
};

/** The rows that `changes` write, and the record that each leaves. Throws if one is not allowed. */
export const rowsFor = (changes, {tx, stamp, accessTo}) => {
  const rows = new Map();
  const find = (collection, id) =>
    rows.get(rowKey(collection, id)) ?? tx.get(rowKey(collection, id));

  const existing = (collection, id) => {
    const row = find(collection, id);
    if (!row) throw new Problem('store.missing');
    return row;
  };

  const put = (row) => {
    rows.set(rowKey(row.collection, row.record.id), row);
    return row.record;
  };

  const add = (change) => {
    const {collection, create} = change;
    const {scope, write} = declarationOf(collection);
    const {projectId = null} = scope === 'job' ? existing('jobs', create.jobId).record : create;
    if (write === 'server') throw new Problem('store.fixed');
    if (!accessTo(projectId).canAdd) throw new Problem('store.readOnly');
    if (create.id && find(collection, create.id)) throw new Problem('store.exists');
    return put(checked(createdRow(change, stamp, projectId)));
  };

  const edit = ({collection, id, patch: wanted}) => {
    const row = existing(collection, id);
    const access = accessTo(row.record.projectId);
    if (declarationOf(collection).write !== 'owner') throw new Problem('store.fixed');
    if (!access.canAdd) throw new Problem('store.readOnly');
    if (!access.canEdit(row.record)) throw new Problem('store.notYours');
    if (row.record.formatVersion > FORMAT) throw new Problem('store.newerFormat');
    const patch = effectivePatch(row, wanted);
    if (!patch) return row.record;
    // A deleted point keeps its values, so deleting replaces no version.
    if (collection === 'points' && Object.keys(patch).some((name) => name !== 'deleted')) {
      put(createdRow(historyOf(row.record, 'edit'), stamp));
    }
    return put(checked(withEdit(row, {...stamp(), patch})));
  };

  const records = changes.map((change) => (change.create ? add(change) : edit(change)));
  return {rows: [...rows.values()], records};
};

/** A verdict's row, and a history row for each version of a point that it replaced. */
export const rowsOfVerdict = ({row, replaced = []}, stamp) => {
  const points = row.collection === 'points' ? replaced : [];
  return [row, ...points.map((point) => createdRow(historyOf(point, 'conflict'), stamp))];
};
