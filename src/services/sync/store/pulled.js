import {batches} from '../../../survey/sync/batches.js';
import {withServerCopy} from '../../../survey/sync/edits.js';
import {rowKey} from './keys.js';

// A shot can be stored between any two slices.
const SLICE = {count: 200};

const storeSlice = async (tx, collection, records) => {
  const jobKeys = records.flatMap(({jobId}) => (jobId ? rowKey('jobs', jobId) : []));
  await tx.load(records.map(({id}) => rowKey(collection, id)).concat(jobKeys));
  // The rules do not look a job up, so a record could name one of another project.
  const isInOwnProject = ({jobId, projectId}) => {
    const job = jobId && tx.get(rowKey('jobs', jobId));
    return !job || job.record.projectId === projectId;
  };
  const rowWith = (record) =>
    withServerCopy(collection, tx.get(rowKey(collection, record.id)), record);
  await tx.putRows(records.filter(isInOwnProject).map(rowWith).filter(Boolean));
};

/** Stores the server's copies of records, where they are news. */
export const storePulled = async (ledger, collection, records) => {
  for (const slice of batches(records, SLICE)) {
    await ledger.transact((tx) => storeSlice(tx, collection, slice));
  }
};
