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
import {writeSharedFile} from '../sync/files.js';
import {makeDeliverables} from './deliverables.js';
import {fontPaths} from './fonts.js';
import {loadProject} from './loadProject.js';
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

const generate = async (request, run) => {
  const {projectId, jobIds, uid} = request;
  const loaded = await loadProject(projectId, jobIds, run.stage(0, 25));
  const {files: made, ...counts} = await makeDeliverables(
    {...request, ...loaded, issuedAt: Date.now()},
    {fonts: fontPaths(), onProgress: run.stage(25, 85)},
  );
  const files = [];
  for (const {kind, name, bytes} of made) {
    const fileId = await writeSharedFile(projectId, {name, bytes, createdBy: uid});
    files.push({kind, name, size: bytes.length, fileId});
    run.stage(85, 100)(files.length / made.length);
  }
  const pathOf = (wanted) => files.find(({kind}) => kind === wanted).fileId;
  return {...counts, files, pdfPath: pathOf('pdf'), dxfPath: pathOf('dxf')};
};

const failureOf = (error) => {
  if (error instanceof Problem) return {key: error.key, params: error.params};
  logError('A report failed', error);
  return {key: 'common.unexpectedError', params: {detail: String(error.message).slice(0, 200)}};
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

    const outcome = await generate(request, run).then(
      (made) => ({status: 'done', percent: 100, ...made}),
      (error) => ({status: 'failed', failure: failureOf(error)}),
    );
    await run.finish(outcome);
    return {reportId, status: outcome.status};
  },
);
