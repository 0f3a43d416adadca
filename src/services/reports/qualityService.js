import {isCheck} from '../../survey/observations.js';
import {acceptanceOf, findIssues} from '../../survey/quality/issues.js';
import {jobSurvey} from '../../survey/quality/jobSurvey.js';
import {runInSlices} from '../../survey/slices.js';
import {jobOf} from '../../survey/sync/collections.js';

/** The quality check, on what this device holds. */
export const createQualityService = ({store, projects, points, sync}) => {
  const conflictsIn = async (jobIds) =>
    (await sync.listHeld())
      .filter(({hold}) => hold.conflict)
      .map(({collection, record}) => {
        const {id, name} = record;
        return {id, collection, name, jobId: jobOf(collection, record)};
      })
      .filter(({jobId}) => jobIds.includes(jobId));

  /** What `jobSurvey` takes. */
  const load = async (jobId) => {
    const [loaded, stakeRecords, setups, acceptedFindings] = await Promise.all([
      points.load(jobId),
      ...['stakeRecords', 'setups', 'acceptedFindings'].map((name) => store.list(name, jobId)),
    ]);
    const members = projects.find(loaded.job.projectId)?.members ?? [];
    return {...loaded, stakeRecords, setups, acceptedFindings, members};
  };

  /** Resolves to `{issues, pointCount}`. */
  const check = async (jobIds) => {
    const conflicts = await conflictsIn(jobIds);
    const found = [];
    let pointCount = 0;
    for (const jobId of jobIds) {
      const survey = await runInSlices(jobSurvey(await load(jobId)));
      found.push(await runInSlices(findIssues(survey, conflicts)));
      pointCount += survey.points.filter((point) => !isCheck(point)).length;
    }
    return {issues: found.flat(), pointCount};
  };

  const change = (values) => store.commit([{collection: 'acceptedFindings', ...values}]);

  return {
    conflictsIn,
    load,
    check,
    accept: (issue, note) => change({create: acceptanceOf(issue, note)}),
    withdraw: ({id}) => change({id, patch: {deleted: true}}),
  };
};
