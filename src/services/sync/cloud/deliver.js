import {nextToSend} from '../../../survey/sync/edits.js';
import {rowKey} from '../store/keys.js';
import {readRecords, refusalOf} from './remote.js';

const keyOf = ({collection, record}) => rowKey(collection, record.id);

const readCopies = async (db, writes) => {
  const copies = new Map();
  for (const collection of new Set(writes.map((write) => write.collection))) {
    const ids = writes.filter((w) => w.collection === collection).map(({record}) => record.id);
    for (const record of await readRecords(db, writes[0].record.projectId, collection, ids)) {
      copies.set(keyOf({collection, record}), record);
    }
  }
  return copies;
};

/**
 * Sends each row's oldest edit, and puts what came of it in `outcomes` under the row's key:
 * `{landed}`, `{server}` if the server has a newer revision, or `{reason}` if it refused for good.
 * Throws if the server gave no answer, and then all of it can be sent again.
 */
export const deliver = async (rows, {db, account, send, outcomes}) => {
  let tokenIsFresh = false;

  const attempt = async (writes) => {
    if (writes.length === 0) return;
    try {
      await send(writes);
      writes.forEach((write) => outcomes.set(keyOf(write), {landed: true}));
    } catch (error) {
      if (!refusalOf(error)) throw error;
      await explain(writes, refusalOf(error));
    }
  };

  // One refused write fails its whole batch. The server's copies explain most refusals, and
  // halving finds the rest.
  const explain = async (writes, reason) => {
    const isFinal = tokenIsFresh && (writes.length === 1 || reason === 'cloud.notLead');
    if (!tokenIsFresh) await account.refresh();
    tokenIsFresh = true;
    const copies = await readCopies(db, writes);
    const open = [];
    for (const write of writes) {
      const server = copies.get(keyOf(write));
      if (server?.rev >= write.record.rev) outcomes.set(keyOf(write), {server});
      else if (isFinal) outcomes.set(keyOf(write), {reason});
      else open.push(write);
    }
    const half = open.length < writes.length ? open.length : Math.ceil(open.length / 2);
    await attempt(open.slice(0, half));
    await attempt(open.slice(half));
  };

  await attempt(rows.map((row) => ({collection: row.collection, record: nextToSend(row)})));
};
