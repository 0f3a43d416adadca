import {createDeriver, keyedCrsId, needsLocalization} from '../frame/index.js';
import {indexById} from '../lists.js';
import {Problem} from '../problem.js';
import {mapping} from '../slices.js';
import {declaredFields} from '../sync/collections.js';
import {createNameSettler} from './duplicates.js';
import {relinked, withPlaces} from './links.js';

const finder = (records) => {
  let byId = null;
  return (id) => (byId ??= indexById(records)).get(id);
};

const requirePlace = (frame, {name, observation}, position) => {
  if (observation.source === 'ts') return;
  if (observation.n == null && needsLocalization(frame)) {
    throw new Problem('importing.needsLocalization');
  }
  if (position.n == null) throw new Problem('importing.offGrid', {name});
};

/**
 * Sliceable work that turns a file's `records` into the `changes` of one commit, and a `tally` of
 * them. `names` is `{existing, policy, canEdit}`. A `restoring` import takes points as they are,
 * even those that the frame cannot place yet.
 */
export function* importChanges({records, jobId, importId, frame, kind, names, restoring}) {
  const getPoint = finder(records.points);
  const deriver = createDeriver({frame, getPoint, getSetup: finder(records.setups)});
  const settle = createNameSettler({incoming: records.points, ...names});
  const [replacedIds, skippedIds] = [new Map(), new Set()];
  const tally = {added: 0, renamed: 0, replaced: 0, skipped: 0};

  const placed = yield* mapping(records.points, (draft) => {
    const fate = settle(draft);
    if (!fate) {
      skippedIds.add(draft.id);
      return null;
    }
    const results = deriver.results(draft);
    if (!restoring) requirePlace(frame, draft, results);
    if (fate.replaces) replacedIds.set(draft.id, fate.replaces.id);
    else tally.added += 1;
    if (fate.name !== draft.name) tally.renamed += 1;
    return Object.assign({kind}, draft, results, {name: fate.name, jobId, importId});
  });

  const relink = (record) => (replacedIds.size > 0 ? relinked(record, replacedIds) : record);
  const points = yield* mapping(placed.filter(Boolean), (point) =>
    replacedIds.has(point.id)
      ? {
          collection: 'points',
          id: replacedIds.get(point.id),
          patch: declaredFields('points', relink(point)),
        }
      : {collection: 'points', create: relink(point)},
  );

  // A setup that stood on a skipped point keeps the file's values for it, so its shots stay put.
  const standAlone = (place) => {
    if (!skippedIds.has(place.pointId)) return relink(place);
    const {n, e, elev} = deriver.results(getPoint(place.pointId));
    return n == null ? place : {name: place.name, crsId: keyedCrsId(frame), n, e, elev};
  };
  const setups = yield* mapping(records.setups, (setup) => ({
    collection: 'setups',
    create: {...withPlaces(setup, standAlone), jobId, importId},
  }));

  const sentences = yield* mapping(
    records.rawObservations.filter(({pointId}) => !skippedIds.has(pointId)),
    (raw) => ({collection: 'rawObservations', create: {...relink(raw), jobId}}),
  );

  return {
    changes: setups.concat(points, sentences),
    tally: {...tally, replaced: replacedIds.size, skipped: skippedIds.size},
  };
}
