import {observationsOf} from '../../survey/observations.js';
import {Problem} from '../../survey/problem.js';
import {declaredFields} from '../../survey/sync/collections.js';
import {isSame} from '../../survey/sync/envelope.js';
import {pointIdsOf} from '../../survey/totalStation/setupSolver.js';

const DELETE = {deleted: true};

/** The patch that takes one point back, or null where it has been observed or corrected since. */
const reversalOf = async (store, point, entry) => {
  if (point.createdAt === point.updatedAt && entry.replaced === 0 && point.rev === 1) return DELETE;
  const versions = (await store.pointHistory(point.id)).map(({version}) => version).concat(point);
  const index = versions.findIndex(({importId}) => importId === entry.id);
  if (!isSame(observationsOf(versions[index]), observationsOf(point))) return null;
  return index === 0 ? DELETE : declaredFields('points', versions[index - 1]);
};

/**
 * The `changes` that undo an import: what it added goes, and what it overwrote comes back. Work
 * done since is never lost, so the count of points `kept` for that reason comes with them.
 */
export const undoChanges = async (store, jobId, entry) => {
  const changes = [];
  const [deletedIds, setupsInUse] = [new Set(), new Set()];
  let kept = 0;

  for (const point of await store.list('points', jobId)) {
    const imported = point.importId === entry.id;
    const patch = imported ? await reversalOf(store, point, entry) : null;
    if (patch) changes.push({collection: 'points', id: point.id, patch});
    else observationsOf(point).forEach(({setupId}) => setupsInUse.add(setupId));
    if (patch === DELETE) deletedIds.add(point.id);
    if (imported && !patch) kept += 1;
  }

  for (const setup of await store.list('setups', jobId)) {
    if (setup.importId === entry.id && !setupsInUse.has(setup.id)) {
      changes.push({collection: 'setups', id: setup.id, patch: DELETE});
    } else if (pointIdsOf(setup).some((id) => deletedIds.has(id))) {
      throw new Problem('importing.setupDepends', {name: setup.name});
    }
  }
  return {changes, kept};
};
