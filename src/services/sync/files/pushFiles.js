import {Bytes, getDocFromServer, setDoc} from 'firebase/firestore';
import {chunkCount, chunkRange, packChunk} from '../../../formats/chunks.js';
import {sendBatch} from '../cloud/pushRecords.js';
import {chunkRef, refusalOf} from '../cloud/remote.js';
import {outboxKey, rowKey, uploadKey} from '../store/keys.js';
import {readOutbox, settleOutbox} from '../store/outbox.js';
import {filePath} from './paths.js';

/** Resolves to null once the server has the chunk, or to the key of why it never will. */
const uploadChunk = async ({uid, platform}, manifest, index) => {
  const range = chunkRange(index, manifest.size);
  const bytes = await platform.files.read(filePath(uid, manifest.id), range);
  if (bytes?.length !== range.end - range.start) return 'sharedFiles.gone';
  const ref = chunkRef(platform.firebase.db, manifest, index);
  const packed = Bytes.fromUint8Array(packChunk(bytes));
  try {
    await setDoc(ref, {createdBy: uid, bytes: packed});
    return null;
  } catch (error) {
    if (!refusalOf(error)) throw error;
    // A chunk is written once, so sending it again after a lost answer is refused too.
    const stored = (await getDocFromServer(ref)).get('bytes');
    return stored?.isEqual(packed) ? null : refusalOf(error);
  }
};

/** Sends one chunk of the project's next file, or at last its manifest. False if there is none. */
export const pushFiles = async (services, projectId) => {
  const {ledger} = services;
  const batch = await readOutbox(ledger, outboxKey(projectId, 'files'), 1);
  if (batch.keys.length === 0) return false;
  const manifest = batch.rows[0]?.record;
  const sent = manifest && ((await ledger.get(uploadKey(manifest.id))) ?? 0);
  if (!manifest || sent === chunkCount(manifest.size)) {
    await sendBatch(services, projectId, batch);
    return true;
  }
  const reason = await uploadChunk(services, manifest, sent);
  if (reason) {
    await settleOutbox(services, batch, new Map([[rowKey('files', manifest.id), {reason}]]));
  } else await ledger.set(uploadKey(manifest.id), sent + 1);
  return true;
};
