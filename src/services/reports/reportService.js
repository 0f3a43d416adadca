import {Problem} from '../../survey/problem.js';
import {MAX_REPORT_CONFLICTS} from '../../survey/records/report.js';
import {isUnreachable} from '../cloudService.js';

const CALL_TIMEOUT_MS = 1_800_000;

const MIME_TYPES = {
  pdf: 'application/pdf',
  dxf: 'application/octet-stream',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const createReportService = (services) => {
  const {store, network, cloud, sync, quality, sharedFiles} = services;

  /** Resolves once the server has this user's work on the project. */
  const sendWork = async (projectId, task) => {
    if (!network.state.getState().online) throw new Problem('reports.offline');
    await sync.whenSent(projectId, task);
  };

  const runIdOf = async (reportId) => (await store.get('reports', reportId))?.runId;

  /**
   * Has the cloud make a report, or make the failed one `id` again. It resolves to the id, and the
   * record tells every member how the run stands.
   */
  const generate = async ({id = store.newId(), projectId, jobIds, language}, stationStyle) => {
    await sendWork(projectId);
    const earlierRunId = await runIdOf(id);
    const args = {
      projectId,
      jobIds,
      reportId: id,
      language,
      ...(stationStyle && {stationStyle}),
      utcOffsetMinutes: 0 - new Date().getTimezoneOffset(),
      conflicts: (await quality.conflictsIn(jobIds)).slice(0, MAX_REPORT_CONFLICTS),
    };
    try {
      await cloud.call('generateReport', args, {timeout: CALL_TIMEOUT_MS});
    } catch (error) {
      // A run that has begun goes on without this connection.
      if (!isUnreachable(error) || (await runIdOf(id)) === earlierRunId) throw error;
    }
    return id;
  };

  /** One of a report's `files`, ready for `documents`. It stays on the device once fetched. */
  const read = async (projectId, {fileId, name, kind}, task) => ({
    name,
    mimeType: MIME_TYPES[kind],
    bytes: await sharedFiles.read(projectId, fileId, task),
  });

  /** The project's jobs, each with its `pointCount`. */
  const listJobs = async (projectId) =>
    Promise.all(
      (await store.list('jobs', projectId)).map(async (job) => ({
        ...job,
        pointCount: await store.count('points', job.id),
      })),
    );

  return {sendWork, generate, listJobs, read};
};
