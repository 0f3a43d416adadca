import {randomUUID} from 'node:crypto';
import {warn} from 'firebase-functions/logger';
import {Problem} from '../../../src/survey/problem.js';
import {deadlineOf} from '../../../src/survey/sync/runs.js';
import {db, projectRef} from '../admin.js';
import {newRecord, revisedRecord} from '../sync/envelope.js';

const HEARTBEAT_MS = 2000;

/**
 * Makes a report's record pending, taking it over if its last run failed or died, and keeps telling
 * it the progress until `finish`. Resolves to null if that report is already done.
 */
export const startRun = async ({projectId, reportId, jobIds, language, uid}) => {
  const ref = projectRef(projectId).collection('reports').doc(reportId);
  const runId = randomUUID();
  const fields = {jobIds, language, runId, status: 'pending', percent: 0, failure: null, files: []};

  const started = await db().runTransaction(async (transaction) => {
    const stored = (await transaction.get(ref)).data();
    if (stored?.status === 'done') return false;
    if (stored?.status === 'pending' && Date.now() < deadlineOf(stored)) {
      throw new Problem('reports.stillRunning');
    }
    const first = {id: reportId, projectId, ...fields};
    transaction.set(ref, stored ? revisedRecord(stored, fields, uid) : newRecord(first, uid));
    return true;
  });
  if (!started) return null;

  const write = (patch) =>
    db().runTransaction(async (transaction) => {
      const stored = (await transaction.get(ref)).data();
      const isOwn = stored?.runId === runId && stored.status === 'pending';
      if (isOwn) transaction.set(ref, revisedRecord(stored, patch, uid));
    });

  let percent = 0;
  let beat = null;
  const heartbeat = setInterval(() => {
    beat ??= write({percent})
      .catch((error) => warn('A report could not tell its progress', error))
      .finally(() => (beat = null));
  }, HEARTBEAT_MS);

  return {
    /** The `onProgress` of the part of the work between two percentages. */
    stage: (from, to) => (share) => {
      percent = Math.max(percent, Math.round(from + (to - from) * share));
    },
    finish: async (outcome) => {
      clearInterval(heartbeat);
      await beat;
      await write(outcome);
    },
  };
};
