import {GrpcStatus} from 'firebase-admin/firestore';
import {DERIVED_FIELDS} from '../../../src/survey/frame/index.js';
import {pickFields} from '../../../src/survey/sync/collections.js';
import {db} from '../admin.js';
import {pagesOf, recordsOfJob} from '../records.js';

const PAGE = 400;
const MAX_ATTEMPTS = 8;

// Only the cached results are written, not `rev` or `syncedAt`: every device derives the same for
// itself, so there is nothing to download and nothing for an offline edit to conflict with.
const rewritePage = async (query, derive, attempt = 1) => {
  const {docs} = await query.get();
  const batch = db().batch();
  let stale = 0;
  for (const doc of docs) {
    const point = doc.data();
    const derived = derive(point);
    if (derived === point) continue;
    batch.update(doc.ref, pickFields(derived, DERIVED_FIELDS), {lastUpdateTime: doc.updateTime});
    stale += 1;
  }
  try {
    if (stale > 0) await batch.commit();
    return docs;
  } catch (error) {
    const editedMeanwhile = error.code === GrpcStatus.FAILED_PRECONDITION;
    if (!editedMeanwhile || attempt === MAX_ATTEMPTS) throw error;
    return rewritePage(query, derive, attempt + 1);
  }
};

/** Brings a job's stored coordinates up to date, and yields the size of each page. */
export async function* rewritePoints(job, {derive}) {
  const rewrite = (page) => rewritePage(page, derive);
  for await (const docs of pagesOf(recordsOfJob(job, 'points'), PAGE, rewrite)) yield docs.length;
}
