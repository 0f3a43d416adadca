import {packReferencePoints, unpackReferencePoints} from '../../formats/referenceFile.js';
import {project, suggestCrsId} from '../../survey/crs/index.js';
import {designToJob} from '../../survey/frame/index.js';
import {applyReading} from '../../survey/gridFinder.js';
import {Problem} from '../../survey/problem.js';
import {MAX_SET_NAME} from '../../survey/records/exchange.js';
import {mapping, runInSlices} from '../../survey/slices.js';

/** Latitudes and longitudes are kept on the grid of their own place, which loses nothing. */
function* onOneGrid(points, reading) {
  const geographic = points[0].n == null;
  const crsId = geographic ? suggestCrsId(points[0]) : reading.crsId;
  const placed = yield* mapping(points, (given) => {
    const point = applyReading(given, reading);
    const grid = geographic ? project(crsId, point) : point;
    if (!grid) throw new Problem('importing.offGrid', {name: point.name});
    return {...point, n: grid.n, e: grid.e};
  });
  return {crsId, bytes: yield* packReferencePoints(placed)};
}

/** Control points that every job of a project shares. */
export const createReferenceService = ({store, sharedFiles}) => {
  const placedBySet = new Map();

  const add = async ({projectId, name: given, points, reading}, task) => {
    const name = given.slice(0, MAX_SET_NAME);
    const {crsId, bytes} = await runInSlices(onOneGrid(points, reading), task);
    const fileId = await sharedFiles.put({projectId, name, bytes});
    const create = {projectId, name, kind: 'points', fileId, crsId, count: points.length};
    const [set] = await store.commit([{collection: 'referenceSets', create}]);
    return set;
  };

  const change = (id, patch) => store.commit([{collection: 'referenceSets', id, patch}]);

  /** A set's points in the set's own coordinates. */
  const read = async ({projectId, fileId}) =>
    runInSlices(unpackReferencePoints(await sharedFiles.read(projectId, fileId)));

  const place = async (set, frame) => {
    const crsId = set.crsId ?? null;
    const toTarget = ({n, e, ...point}, index) => ({
      ...point,
      ...designToJob(frame, crsId, {n, e}),
      id: `${set.id}-${index}`,
      origin: 'reference',
      design: {crsId, n, e},
    });
    const targets = await runInSlices(mapping(await read(set), toTarget));
    return targets.filter(({n}) => n != null);
  };

  /** A set that has not reached the device yet gives no points; its tab says why. */
  const placeOnce = (set, frame) => {
    const key = [set.fileId, set.crsId, frame.tag].join();
    if (placedBySet.get(set.id)?.key !== key) {
      const points = place(set, frame).catch((error) => {
        placedBySet.delete(set.id);
        if (error instanceof Problem) return [];
        throw error;
      });
      placedBySet.set(set.id, {key, points});
    }
    return placedBySet.get(set.id).points;
  };

  return {
    add,
    read,
    /** A set's points as stakeout targets in a job's frame. */
    inFrame: placeOnce,
    rename: (id, name) => change(id, {name}),
    remove: (id) => change(id, {deleted: true}),
    restore: (id) => change(id, {deleted: false}),
  };
};
