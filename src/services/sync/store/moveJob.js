import {Problem} from '../../../survey/problem.js';
import {batches} from '../../../survey/sync/batches.js';
import {COLLECTIONS} from '../../../survey/sync/collections.js';
import {newRow} from '../../../survey/sync/edits.js';
import {asFirstRevision} from '../../../survey/sync/envelope.js';
import {createStamper} from './changes.js';
import {listKey, rowKey} from './keys.js';
import {readList} from './pagedList.js';

const FILE_FIELDS = ['fileId', 'storagePath'];
const SLICE = {count: 200};

// What points are derived from goes before them, and what refers to them goes after.
const rank = ([name, {fields}]) => {
  if (name === 'points') return 1;
  return 'pointId' in fields ? 2 : 0;
};

const JOB_COLLECTIONS = [...COLLECTIONS]
  .filter(([, {scope}]) => scope === 'job')
  .sort((a, b) => rank(a) - rank(b))
  .map(([name]) => name);

const requireLocal = (job) => {
  if (job?.projectId !== null) throw new Problem('sync.alreadyMoved');
};

/** Moves a local job, with all its records and files, into a project: all of it or nothing. */
export const moveJob = async (services, jobId, projectId, options) => {
  const {ledger, store, projects, geoids} = services;
  if (!projects.accessTo(projectId).canAdd) throw new Problem('store.readOnly');
  const job = await store.get('jobs', jobId);
  requireLocal(job);
  const geoid = await geoids.carry(job, projectId);

  await ledger.transact(async (tx) => {
    const stamp = createStamper(services);
    const fileIds = new Set();

    const move = async (collection, ids, patch) => {
      for (const slice of batches(ids, SLICE)) {
        const keys = slice.map((id) => rowKey(collection, id));
        await tx.load(keys);
        const records = keys.map((key) => tx.get(key)?.record).filter((r) => r?.projectId === null);
        for (const record of records) {
          FILE_FIELDS.forEach((field) => record[field] && fileIds.add(record[field]));
        }
        const moved = (record) => asFirstRevision({...record, ...patch, projectId}, stamp().op);
        await tx.putRows(records.map((record) => newRow(collection, moved(record))));
      }
    };

    requireLocal(await store.get('jobs', jobId));
    await move('jobs', [jobId], geoid);
    for (const collection of JOB_COLLECTIONS) {
      await move(collection, await readList(ledger, listKey(collection, jobId)));
    }
    await move('files', [...fileIds]);
  }, options);
};
