import {
  collection as collectionAt,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getDocsFromServer,
  query,
  runTransaction,
  serverTimestamp,
  waitForPendingWrites,
  where,
  writeBatch,
} from 'firebase/firestore';
import {Problem} from '../../../survey/problem.js';
import {batches} from '../../../survey/sync/batches.js';
import {isUnreachable} from '../../cloudService.js';

const IDS_PER_QUERY = 30;
const WRITES_PER_BATCH = 20;
const REFUSALS = ['permission-denied', 'invalid-argument', 'failed-precondition', 'not-found'];

const isDenied = (error) => error.code === 'permission-denied';

/** The key of why the server said no, or null if the error is not the server's answer. */
export const refusalOf = (error) => {
  if (error instanceof Problem) return isUnreachable(error) ? null : error.key;
  return REFUSALS.includes(error.code) ? 'sync.refused' : null;
};

/** Firestore's error in the user's terms, where it has any. */
export const asProblem = (error) => {
  if (error.code === 'unavailable') return new Problem('cloud.unreachable');
  return isDenied(error) ? new Problem('cloud.notMember') : error;
};

/** Left to itself, Firestore can take over a minute to notice that the server is back. */
export const redial = (db) => {
  disableNetwork(db);
  enableNetwork(db);
};

export const recordsRef = (db, projectId, collection) =>
  collectionAt(db, 'projects', projectId, collection);

export const chunkRef = (db, {projectId, id}, index) =>
  doc(recordsRef(db, projectId, 'files'), id, 'chunks', String(index));

export const recordOf = (snapshot) => {
  const {syncedAt, ...record} = snapshot.data();
  return record;
};

const setAll = (db, writer, writes) => {
  for (const {collection, record} of writes) {
    const ref = doc(recordsRef(db, record.projectId, collection), record.id);
    writer.set(ref, {...record, syncedAt: serverTimestamp()});
  }
  return writer;
};

/** Resolves to whether the server answered, which it must within the SDK's 15 seconds. */
const writeAtOnce = (db, writes) =>
  runTransaction(db, async (transaction) => setAll(db, transaction, writes), {maxAttempts: 1}).then(
    () => true,
    (error) => (refusalOf(error) ? Promise.reject(error) : false),
  );

/**
 * Sets `{collection, record}` writes, in order. A `writeBatch` waits out any network, but costs
 * the phone the square of its size, so many writes go as a transaction if the link can carry it.
 */
export const writeRecords = async (db, writes) => {
  if (writes.length > WRITES_PER_BATCH && (await writeAtOnce(db, writes))) return;
  for (const some of batches(writes, {count: WRITES_PER_BATCH})) {
    await setAll(db, writeBatch(db), some).commit();
  }
};

// An answer that shows a write of ours that is still on its way proves nothing.
const readSettled = async (db, wanted) => {
  const snapshot = await getDocsFromServer(wanted);
  if (!snapshot.metadata.hasPendingWrites) return snapshot.docs;
  await waitForPendingWrites(db);
  return readSettled(db, wanted);
};

/** The server's own copies of those of `ids` that it has. */
export const readRecords = async (db, projectId, collection, ids) => {
  const answers = await Promise.all(
    [...batches(ids, {count: IDS_PER_QUERY})].map((some) =>
      readSettled(
        db,
        query(recordsRef(db, projectId, collection), where(documentId(), 'in', some)),
      ),
    ),
  );
  return answers.flat().map(recordOf);
};
