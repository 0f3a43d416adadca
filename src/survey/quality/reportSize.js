import {Problem} from '../problem.js';
import {MAX_REPORT_JOBS, MAX_REPORT_POINTS} from '../records/report.js';

/** The Problem with a report of this size, or null. */
export const reportSizeProblem = ({jobCount, pointCount}) => {
  if (pointCount === 0) return new Problem('reports.noPoints');
  if (jobCount <= MAX_REPORT_JOBS && pointCount <= MAX_REPORT_POINTS) return null;
  return new Problem('reports.tooLarge', {jobs: MAX_REPORT_JOBS, points: MAX_REPORT_POINTS});
};
