import {FieldPath} from 'firebase-admin/firestore';
import {projectRef} from './admin.js';

const PAGE = 1000;

export const recordsOfJob = ({projectId, id}, collection) =>
  projectRef(projectId).collection(collection).where('jobId', '==', id);

const readDocuments = async (query) => (await query.get()).docs;

/** Yields a query's documents `size` at a time, as `read(page)` gives them. */
export async function* pagesOf(query, size, read = readDocuments) {
  const firstPage = query.orderBy(FieldPath.documentId()).limit(size);
  for (let page = firstPage; page;) {
    const docs = await read(page);
    yield docs;
    page = docs.length === size && firstPage.startAfter(docs.at(-1));
  }
}

/** The records that are not deleted, each passed through `take` as its page arrives. */
export const readAll = async (query, take = (record) => record) => {
  const records = [];
  for await (const docs of pagesOf(query, PAGE)) {
    for (const record of docs.map((doc) => doc.data())) {
      if (!record.deleted) records.push(take(record));
    }
  }
  return records;
};
