import {nextRevision} from './envelope.js';

// How a row's unsent edits are queued and taken off. Only the oldest can have been sent, so it is
// frozen. Those behind it merge into one, which bounds the row however long it stays offline.

/** The row of a new record. Its first edit has no patch, since the record itself is that. */
export const newRow = (collection, record) =>
  record.projectId === null
    ? {collection, record}
    : {collection, record, base: null, edits: [{op: record.ops[0]}]};

/** The revision that the row's oldest edit makes. */
export const nextToSend = ({record, base, edits}) =>
  base ? nextRevision(base, edits[0]) : (edits[0].created ?? record);

export const withEdit = (row, edit) => {
  if (!row.edits) {
    const record = nextRevision(row.record, edit);
    return {...row, record, ...(record.projectId !== null && {base: row.record, edits: [edit]})};
  }
  const [first, second] = row.edits;
  const sent = nextToSend(row);
  const later = {...edit, patch: {...second?.patch, ...edit.patch}};
  const edits = [row.base ? first : {...first, created: sent}, later];
  return {...row, record: nextRevision(sent, later), edits};
};

/** The row of the server's copy with `edits` queued on it. */
export const rowOn = (collection, server, edits = []) =>
  edits.reduce(withEdit, {collection, record: server});

export const newerOf = (a, b) => (!a || b?.rev > a.rev ? b : a);

/** The row once the server has its oldest edit. */
export const acknowledged = (row) => {
  const {collection, record, edits} = row;
  const base = nextToSend(row);
  const server = newerOf(base, row.server);
  if (edits.length === 1) return rowOn(collection, server);
  return {collection, record, base, edits: edits.slice(1), ...(server !== base && {server})};
};

/** The row once a server's copy has arrived, or null if that is no news. Unsent edits stay. */
export const withServerCopy = (collection, row, server) => {
  if (!row) return rowOn(collection, server);
  if (row.record.projectId !== server.projectId) return null;
  const known = row.edits ? (row.server ?? row.base) : row.record;
  if (known && known.rev >= server.rev) return null;
  return row.edits ? {...row, server} : rowOn(collection, server);
};
