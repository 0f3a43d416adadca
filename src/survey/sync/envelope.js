import {flag, id, integer, list} from '../records/fields.js';

export const FORMAT = 1;
export const MAX_OPS = 20;
export const MAX_OP_LENGTH = 200;

/** What every record carries beside its declared fields. The server's copy adds `syncedAt`. */
export const ENVELOPE = {
  id,
  projectId: id,
  createdBy: id,
  createdAt: integer,
  updatedBy: id,
  updatedAt: integer,
  deleted: flag,
  rev: integer,
  ops: list(MAX_OPS),
  formatVersion: integer,
};

/** No revision may change these. */
export const FIXED_FIELDS = ['id', 'projectId', 'jobId', 'createdBy', 'createdAt'];

export const operationId = (author, unique) => `${author}:${unique}`;

export const authorOf = (op) => op.split(':')[0];

/** The first revision of `values`, which hold the record's `id` and `projectId`. */
export const firstRevision = (values, {op, by, at}) => ({
  deleted: false,
  ...values,
  createdBy: by,
  createdAt: at,
  updatedBy: by,
  updatedAt: at,
  rev: 1,
  ops: [op],
  formatVersion: FORMAT,
});

/** A record that the server never had, as it stands, with the edits that led there forgotten. */
export const asFirstRevision = (record, op) => ({...record, rev: 1, ops: [op]});

export const nextRevision = (record, {patch, op, by, at}) => ({
  ...record,
  ...patch,
  updatedBy: by,
  updatedAt: at,
  rev: record.rev + 1,
  ops: [op, ...record.ops].slice(0, MAX_OPS),
});

/** Deep equality of stored values, where null and absent are the same. */
export const isSame = (a, b) => {
  if (a == null || b == null) return a == null && b == null;
  if (a === b || typeof a !== 'object' || typeof b !== 'object') return a === b;
  if (Array.isArray(a) && a.length !== b.length) return false;
  return Object.keys({...a, ...b}).every((key) => isSame(a[key], b[key]));
};

/** Whether `record` is `uid`'s revision of exactly `stored`. The rules ask the same. */
export const follows = (record, stored, uid) =>
  record.rev === stored.rev + 1 &&
  record.updatedBy === uid &&
  record.formatVersion === FORMAT &&
  typeof record.ops[0] === 'string' &&
  record.ops[0].length <= MAX_OP_LENGTH &&
  authorOf(record.ops[0]) === uid &&
  !stored.ops.includes(record.ops[0]) &&
  isSame(record.ops.slice(1), stored.ops.slice(0, MAX_OPS - 1)) &&
  FIXED_FIELDS.every((name) => record[name] === stored[name]);

/** Sorts records oldest first, in the same order on every device. */
export const byAge = (a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
