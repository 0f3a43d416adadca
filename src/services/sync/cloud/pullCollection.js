import {
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import {MAX_WRITES} from '../../../survey/sync/batches.js';
import {cursorKey} from '../store/keys.js';
import {storePulled} from '../store/pulled.js';
import {recordOf, recordsRef} from './remote.js';

/** A write's timestamp is taken before it commits, so only what is this old is complete. */
export const CURSOR_LAG_MS = 5 * 60_000;

// A record with a write on its way is left out of a page, so a page must outnumber those.
const PAGE_SIZE = 2 * MAX_WRITES;

const MAX_HEARD = 100;

const syncTimeOf = (document) => document.get('syncedAt')?.toMillis() ?? 0;

const storeDocuments = (ledger, collection, documents) => {
  const settled = documents.filter(({metadata}) => !metadata.hasPendingWrites);
  return storePulled(ledger, collection, settled.map(recordOf));
};

/**
 * Pulls one collection of a project. Its cursor is `{since, after}`: the device has every record
 * synced up to the time `since` and, within a download, up to the document `after`.
 */
export const createCollectionPull = ({platform, ledger}, projectId, collection) => {
  const records = recordsRef(platform.firebase.db, projectId, collection);
  const key = cursorKey(projectId, collection);
  let cursor;
  let queue = Promise.resolve();
  let heard = null;
  let newestSeen = 0;
  let stopped = false;
  let unsubscribe;

  const pastCursor = () => where('syncedAt', '>', Timestamp.fromMillis(cursor.since));

  const moveCursor = async (to) => {
    await ledger.set(key, to);
    cursor = to;
  };

  // A batch shares one timestamp, so a position needs the document's id too.
  const remaining = (horizon) => {
    const upToHorizon = where('syncedAt', '<=', Timestamp.fromMillis(horizon));
    const all = query(
      records,
      pastCursor(),
      upToHorizon,
      orderBy('syncedAt'),
      orderBy(documentId()),
    );
    if (!cursor.after) return all;
    const {seconds, nanoseconds, id} = cursor.after;
    return query(all, startAfter(new Timestamp(seconds, nanoseconds), id));
  };

  /** Downloads in pages, each of which moves the cursor, whatever is older than the lag. */
  const catchUp = async (serverTime, onProgress) => {
    cursor = (await ledger.get(key)) ?? {since: 0};
    const horizon = serverTime - CURSOR_LAG_MS;
    if (horizon - cursor.since < CURSOR_LAG_MS) return;
    let total = 0;
    for (let done = 0; !stopped;) {
      const {docs} = await getDocsFromServer(query(remaining(horizon), limit(PAGE_SIZE)));
      if (docs.length === 0) return moveCursor({since: horizon});
      if (done === 0 && docs.length > MAX_WRITES) {
        total = (await getCountFromServer(remaining(horizon))).data().count;
      }
      await storeDocuments(ledger, collection, docs);
      const {seconds, nanoseconds} = docs.at(-1).get('syncedAt');
      await moveCursor({...cursor, after: {seconds, nanoseconds, id: docs.at(-1).id}});
      done += docs.length;
      onProgress({done, total: Math.max(done, total)});
    }
  };

  // Once a step fails, none after it runs, so the cursor never passes what was not stored.
  const inOrder = (step) => (queue = queue.then(step));

  /** Moves the cursor up to a time that the listener is known to have heard everything until. */
  const confirm = async (serverTime) => {
    const since = serverTime - CURSOR_LAG_MS;
    if (!heard || heard.metadata.fromCache || stopped) return;
    await inOrder(() => since > cursor.since && moveCursor({since}));
  };

  /** Stores every change from now on. `serverTime` must have been given before this call. */
  const listen = (serverTime, {onCurrent, onError}) => {
    const handleSnapshot = async (snapshot) => {
      const documents = snapshot
        .docChanges({includeMetadataChanges: true})
        .filter(({type}) => type !== 'removed')
        .map(({doc}) => doc);
      heard = snapshot;
      for (const one of documents) newestSeen = Math.max(newestSeen, syncTimeOf(one));
      const storing = inOrder(() => storeDocuments(ledger, collection, documents));
      await Promise.all([storing, confirm(serverTime)]);
      if (!snapshot.metadata.fromCache) await onCurrent();
    };
    if (stopped) return;
    unsubscribe?.();
    heard = null;
    unsubscribe = onSnapshot(
      query(records, pastCursor()),
      {includeMetadataChanges: true},
      (snapshot) => handleSnapshot(snapshot).catch(onError),
      onError,
    );
  };

  /**
   * Whether to `listen` anew. Firestore keeps all that a listener has heard and goes through it at
   * each change, so after a large import every shot would cost as much as the job is big.
   */
  const isLaden = () =>
    heard?.size > MAX_HEARD && syncTimeOf(heard.docs[Math.floor(heard.size / 2)]) <= cursor.since;

  const stop = () => {
    stopped = true;
    unsubscribe?.();
  };

  return {catchUp, listen, confirm, isLaden, stop, lagsBehind: () => newestSeen > cursor?.since};
};
