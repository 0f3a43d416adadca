import {LANGUAGES} from '../config/i18n.js';
import {joinParts} from './format.js';

/** One job by its name, and any other number by their count. */
export const describeJobs = (t, jobIds, jobs) =>
  (jobIds.length === 1 && jobs.find(({id}) => id === jobIds[0])?.name) ||
  t('reports.jobCount', {count: jobIds.length});

export const describeReport = (t, {jobIds, language, pointCount, issueCount}, jobs) =>
  joinParts(
    describeJobs(t, jobIds, jobs),
    pointCount > 0 && t('point.count', {count: pointCount}),
    issueCount > 0 && t('quality.issues', {count: issueCount}),
    LANGUAGES[language],
  );
