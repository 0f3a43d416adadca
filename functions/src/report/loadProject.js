import {codeListId, codesOf} from '../../../src/survey/codes/codeList.js';
import {Problem} from '../../../src/survey/problem.js';
import {reportSizeProblem} from '../../../src/survey/quality/reportSize.js';
import {projectRef} from '../admin.js';
import {createFrameLoader, loadDeriver} from '../jobFrames.js';
import {readAll, recordsOfJob} from '../records.js';

const JOB_RECORDS = ['stakeRecords', 'setups', 'alignments', 'acceptedFindings'];

/** What `makeDeliverables` needs of a project: `{project, members, codes, jobs}`. */
export const loadProject = async (projectId, jobIds, onProgress) => {
  const ref = projectRef(projectId);
  const read = async (collection, id) => (await ref.collection(collection).doc(id).get()).data();
  const frameOf = createFrameLoader(projectId);
  let pointCount = 0;

  const loadJob = async (jobId) => {
    const job = await read('jobs', jobId);
    if (!job || job.deleted) throw new Problem('reports.jobGone');
    const frame = await frameOf(job);
    const deriver = await loadDeriver(job, frame);
    const points = await readAll(recordsOfJob(job, 'points'), (point) => {
      pointCount += 1;
      const problem = reportSizeProblem({jobCount: jobIds.length, pointCount});
      if (problem) throw problem;
      return deriver.derive(point);
    });
    const lists = await Promise.all(
      JOB_RECORDS.map(async (name) => [name, await readAll(recordsOfJob(job, name))]),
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
