import {pause} from '../../../survey/slices.js';
import {MAX_WRITES} from '../../../survey/sync/batches.js';
import {outboxKey} from '../store/keys.js';
import {readOutbox, settleOutbox} from '../store/outbox.js';
import {deliver} from './deliver.js';
import {writeRecords} from './remote.js';

// Firestore sustains about 500 writes a second to a collection with a rising indexed field.
const MS_PER_WRITE = 2;

/** Sends what `readOutbox` gave, and records the answers. */
export const sendBatch = async (services, projectId, batch) => {
  const {uid, platform, account, cloud} = services;
  const {db} = platform.firebase;
  const outcomes = new Map();
  // A row with a newer copy beside it can be judged as it is.
  const rows = batch.rows.filter((row) => !row.server);
  const sendWith = (send, some) => deliver(rows.filter(some), {db, account, send, outcomes});
  const isOwn = ({record}) => record.createdBy === uid;

  await sendWith((writes) => writeRecords(db, writes), isOwn);
  try {
    await sendWith(
      (writes) => cloud.call('editAsLead', {projectId, writes}),
      (row) => !isOwn(row),
    );
  } finally {
    // If only the function is down, a lead's edits go to the back and the lead's shots go on.
    await settleOutbox(services, batch, outcomes);
  }
};

/** Sends the project's next batch of records. Resolves to whether there was one. */
export const pushRecords = async (services, projectId) => {
  const batch = await readOutbox(services.ledger, outboxKey(projectId, 'records'), MAX_WRITES);
  if (batch.keys.length === 0) return false;
  const isBulk = batch.rows.length === MAX_WRITES;
  const pace = isBulk && pause(MAX_WRITES * MS_PER_WRITE);
  await sendBatch(services, projectId, batch);
  await pace;
  return true;
};
