import {randomUUID} from 'node:crypto';
import {Problem} from '../../../src/survey/problem.js';
import {db, projectRef} from '../admin.js';
import {newRecord, revisedRecord} from '../sync/envelope.js';

/**
 * Takes over the project's recalculation record. An earlier run that is still going finds that at
 * its next step and stops, so two runs never leave a project half in each system.
 */
export const startRun = async ({projectId, crsId, pointsTotal}, uid) => {
  const project = projectRef(projectId);
  const ref = project.collection('recalculations').doc(projectId);
  const runId = randomUUID();

  await db().runTransaction(async (transaction) => {
    const stored = (await transaction.get(ref)).data();
    const fields = {runId, crsId, status: 'running', pointsDone: 0, pointsTotal};
    const first = {id: ref.id, projectId, ...fields};
    transaction.set(ref, stored ? revisedRecord(stored, fields, uid) : newRecord(first, uid));
    transaction.update(project, {defaultCrsId: crsId});
  });

  const ownRecord = async (transaction) => {
    const stored = (await transaction.get(ref)).data();
    return stored.runId === runId ? stored : null;
  };

  /** Runs `work(transaction)` and reports `progress`, unless another run has taken over. */
  const step = (progress, work) =>
    db().runTransaction(async (transaction) => {
      const stored = await ownRecord(transaction);
      if (!stored) throw new Problem('recalculate.overtaken');
      const outcome = await work?.(transaction);
      transaction.set(ref, revisedRecord(stored, progress, uid));
      return outcome;
    });

  const fail = () =>
    db().runTransaction(async (transaction) => {
      const stored = await ownRecord(transaction);
      if (stored) transaction.set(ref, revisedRecord(stored, {status: 'failed'}, uid));
    });

  return {step, fail};
};
