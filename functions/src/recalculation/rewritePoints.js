import {FieldPath, GrpcStatus} from 'firebase-admin/firestore';
import {DERIVED_FIELDS} from '../../../src/survey/frame/index.js';
import {pickFields} from '../../../src/survey/sync/collections.js';
import {db, projectRef} from '../admin.js';

const PAGE = 400;
const MAX_ATTEMPTS = 8;

export const pointsOf = ({projectId, id}) =>
  projectRef(projectId).collection('points').where('jobId', '==', id);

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
  const firstPage = pointsOf(job).orderBy(FieldPath.documentId()).limit(PAGE);
  for (let query = firstPage; query;) {
    const docs = await rewritePage(query, derive);
    yield docs.length;
    query = docs.length === PAGE && firstPage.startAfter(docs.at(-1));
  }
}
