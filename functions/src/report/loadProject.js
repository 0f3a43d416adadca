import {FieldPath} from 'firebase-admin/firestore';
import {codeListId, codesOf} from '../../../src/survey/codes/codeList.js';
import {Problem} from '../../../src/survey/problem.js';
import {reportSizeProblem} from '../../../src/survey/quality/reportSize.js';
import {projectRef} from '../admin.js';
import {createFrameLoader, loadDeriver} from '../recalculation/jobFrames.js';

const PAGE = 1000;
const JOB_RECORDS = ['stakeRecords', 'setups', 'alignments', 'acceptedFindings'];

/** The records that are not deleted, each passed through `take` as its page arrives. */
const readAll = async (query, take = (record) => record) => {
  const firstPage = query.orderBy(FieldPath.documentId()).limit(PAGE);
  const records = [];
  for (let page = firstPage; page;) {
    const {docs} = await page.get();
    for (const record of docs.map((doc) => doc.data())) {
      if (!record.deleted) records.push(take(record));
    }
    page = docs.length === PAGE && firstPage.startAfter(docs.at(-1));
  }
  return records;
};

/** What `makeDeliverables` needs of a project: `{project, members, codes, jobs}`. */
export const loadProject = async (projectId, jobIds, onProgress) => {
  const ref = projectRef(projectId);
  const read = async (collection, id) => (await ref.collection(collection).doc(id).get()).data();
  const frameOf = createFrameLoader(projectId);
  let pointCount = 0;

  const loadJob = async (jobId) => {
    const job = await read('jobs', jobId);
    if (!job || job.deleted) throw new Problem('reports.jobGone');
    const ofJob = (collection) => ref.collection(collection).where('jobId', '==', jobId);
    const frame = await frameOf(job);
    const deriver = await loadDeriver(job, frame);
    const points = await readAll(ofJob('points'), (point) => {
      pointCount += 1;
      const problem = reportSizeProblem({jobCount: jobIds.length, pointCount});
      if (problem) throw problem;
      return deriver.derive(point);
    });
    const lists = await Promise.all(
      JOB_RECORDS.map(async (name) => [name, await readAll(ofJob(name))]),
    );
    return {job, frame, deriver, points, ...Object.fromEntries(lists)};
  };

  const jobs = [];
  for (const jobId of jobIds) {
    jobs.push(await loadJob(jobId));
    onProgress(jobs.length / jobIds.length);
  }
  return {
    jobs,
    project: (await ref.get()).data(),
    members: await readAll(ref.collection('members')),
    codes: codesOf(await read('codeLists', codeListId(projectId))),
  };
};
