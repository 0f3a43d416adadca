import {randomUUID} from 'node:crypto';
import {error as logError} from 'firebase-functions/logger';
import {array, number, object, string} from 'yup';
import {Problem} from '../../../src/survey/problem.js';
import {MAX_JOB_NAME} from '../../../src/survey/records/frames.js';
import {
  MAX_REPORT_CONFLICTS,
  MAX_REPORT_JOBS,
  REPORT_LANGUAGES,
} from '../../../src/survey/records/report.js';
import {callable, idArgument, requireLead} from '../callable.js';
import {REPORT_RESOURCES} from './resources.js';
import {startRun} from './run.js';

const ARGUMENTS = {
  projectId: idArgument(),
  jobIds: array(idArgument()).required().min(1).max(MAX_REPORT_JOBS),
  reportId: idArgument().optional(),
  language: string().oneOf(REPORT_LANGUAGES),
  utcOffsetMinutes: number().integer().min(-720).max(840),
  stationStyle: object({
    notation: string().required().oneOf(['km', 'chain']),
    chainM: string()
      .required()
      .matches(/^[1-9]\d{0,3}(\.\d{1,6})?$/),
  }).optional(),
  // Only the caller's device knows of its open conflicts.
  conflicts: array(
    object({
      id: idArgument(),
      jobId: idArgument(),
      collection: idArgument(),
      name: string().defined().max(MAX_JOB_NAME),
    }),
  ).max(MAX_REPORT_CONFLICTS),
};

const failureOf = (error) => {
  if (error instanceof Problem) return {key: error.key, params: error.params};
  logError('A report failed', error);
  return {key: 'common.unexpectedError', params: {detail: String(error.message).slice(0, 200)}};
};

const outcomeOf = async (request, run) => {
  try {
    const {makeReport} = await import('./makeReport.js');
    return {status: 'done', percent: 100, ...(await makeReport(request, run))};
  } catch (error) {
    return {status: 'failed', failure: failureOf(error)};
  }
};

/** Answers `{reportId, status}` when the run ends. A failed report's `reportId` makes it again. */
export const generateReport = callable(
  {...REPORT_RESOURCES, args: ARGUMENTS},
  async (args, caller) => {
    await requireLead(caller, args.projectId);
    const jobIds = [...new Set(args.jobIds)];
    const request = {reportId: randomUUID(), language: 'en', ...args, jobIds, uid: caller.uid};
    const {reportId} = request;
    const run = await startRun(request);
    if (!run) return {reportId, status: 'done'};

    const outcome = await outcomeOf(request, run);
    await run.finish(outcome);
    return {reportId, status: outcome.status};
  },
);
