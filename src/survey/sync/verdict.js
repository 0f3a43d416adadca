import {contentOf, declarationOf, pickFields, withGroup} from './collections.js';
import {acknowledged, newRow, nextToSend, rowOn} from './edits.js';
import {asFirstRevision, authorOf, isSame, MAX_OPS} from './envelope.js';

// What becomes of unsent edits when the server has moved on. Each function gives the new `row`
// and the versions that it `replaced`, which a point keeps in its history.

const changedFields = (collection, from, to) =>
  Object.keys(contentOf(collection, to)).filter((name) => !isSame(from?.[name], to[name]));

const touches = ({patch}, names) => names.some((name) => name in patch);

const mergedPatch = (edits) => edits.reduce((all, {patch}) => ({...all, ...patch}), {});

/** What is left of an edit without the fields `names`: one edit, or none. */
const editsApartFrom = (edit, names) => {
  const rest = Object.keys(edit.patch).filter((name) => !names.includes(name));
  return rest.length > 0 ? [{...edit, patch: pickFields(edit.patch, rest)}] : [];
};

const hasLanded = (sent, server) => {
  if (server.ops.includes(sent.ops[0])) return true;
  const creationDroppedOff = sent.rev === 1 && server.rev > MAX_OPS;
  return (
    creationDroppedOff && server.createdBy === sent.createdBy && server.createdAt === sent.createdAt
  );
};

/** The row's edits, with a creation spelled out as a patch of everything. */
const editsOf = ({collection, base, edits}, sent) => {
  if (base) return edits;
  const {ops, updatedBy: by, updatedAt: at} = sent;
  return [{op: ops[0], by, at, patch: contentOf(collection, sent)}, ...edits.slice(1)];
};

const isConflict = ({collection, base, server}, edits, contested) => {
  const {conflicts} = declarationOf(collection);
  const baseAt = server.ops.indexOf(base?.ops[0]);
  const byOthers =
    baseAt < 0 || server.ops.slice(0, baseAt).some((op) => authorOf(op) !== edits[0].by);
  if (!conflicts || !byOthers) return false;
  if (conflicts === true) return true;
  return (
    conflicts.some((name) => contested.includes(name)) &&
    edits.some((edit) => touches(edit, conflicts))
  );
};

/** An edit of fields that the server left alone always stands. For the rest, the later one wins. */
const lastWriteWins = ({collection, record, base, server}, edits, contested) => {
  const isWhole = declarationOf(collection).conflicts === true;
  // Coordinates that were derived from one version must not pass for those of a blend of two.
  const stale = collection === 'points' && {frameTag: ''};
  const kept = [];
  const replaced = new Set();
  let mine = base;
  for (const edit of edits) {
    mine = {...mine, ...edit.patch};
    const collides = touches(edit, contested);
    const loses = collides && edit.at < server.updatedAt;
    if (collides) replaced.add(loses ? record : server);
    // A reading never takes on the quality figures of the reading that it beat.
    const beaten = collides && isWhole && pickFields(mine, contested);
    if (!loses) kept.push({...edit, patch: {...edit.patch, ...beaten, ...stale}});
    else if (!isWhole) kept.push(...editsApartFrom(edit, contested));
  }
  return {row: rowOn(collection, server, kept), replaced: [...replaced]};
};

/** Judges a row whose `server` copy is newer than its base. */
export const reconciled = (row) => {
  const {collection, record, base, server} = row;
  const sent = nextToSend(row);
  const serverEquals = (version) => changedFields(collection, version, server).length === 0;
  if (hasLanded(sent, server)) return {row: acknowledged(row)};
  if (serverEquals(record)) return {row: rowOn(collection, server)};
  if (serverEquals(sent)) return {row: rowOn(collection, server, row.edits.slice(1))};
  if (declarationOf(collection).write !== 'owner') {
    return {row: {...row, hold: {reason: 'sync.refused'}}};
  }
  const edits = editsOf(row, sent);
  const contested = withGroup(collection, changedFields(collection, base, server));
  if (isConflict(row, edits, contested)) return {row: {...row, hold: {conflict: true}}};
  return lastWriteWins(row, edits, contested);
};

export const keepingMine = ({collection, record, edits, server}, stamp) => {
  const isWhole = declarationOf(collection).conflicts === true;
  const patch = isWhole ? contentOf(collection, record) : mergedPatch(edits);
  return {row: rowOn(collection, server, [{...stamp, patch}]), replaced: [server]};
};

/** Edits of fields that were not in conflict, such as a job's name, are still sent. */
export const keepingTheirs = ({collection, record, edits, server}, stamp) => {
  const {conflicts} = declarationOf(collection);
  const mine = {...stamp, patch: mergedPatch(edits)};
  const rest = conflicts === true ? [] : editsApartFrom(mine, conflicts);
  return {row: rowOn(collection, server, rest), replaced: [record]};
};

/** Queues a rejected record again as it now stands, so that a correction can get through. */
export const retried = ({collection, record, base, edits, server}, {op, by}) => {
  const row = base
    ? rowOn(collection, base, [{op, by, at: record.updatedAt, patch: mergedPatch(edits)}])
    : newRow(collection, asFirstRevision(record, op));
  return {row: {...row, ...(server && {server})}};
};

/** Goes back to the server's version. A record that the server never had is kept. */
export const discarded = (row) => {
  const server = row.server ?? row.base;
  return server ? {row: rowOn(row.collection, server), replaced: [row.record]} : {row};
};
