import {randomUUID} from 'node:crypto';
import {FieldValue} from 'firebase-admin/firestore';
import {firstRevision, nextRevision, operationId} from '../../../src/survey/sync/envelope.js';

// The server's operations are its own, so a device never takes one for its user's edit, even when
// that user asked for it.
const stamp = (uid) => ({op: operationId('server', randomUUID()), by: uid, at: Date.now()});

/** Devices pull a record when its `syncedAt` moves. */
export const published = (record) => ({...record, syncedAt: FieldValue.serverTimestamp()});

/** The whole document of a record made at `uid`'s request. `values` hold `id` and `projectId`. */
export const newRecord = (values, uid) => published(firstRevision(values, stamp(uid)));

/** The whole document of the revision after `stored`. Write it in the transaction that read that. */
export const revisedRecord = (stored, patch, uid) =>
  published(nextRevision(stored, {...stamp(uid), patch}));
