import {packDrawing, unpackDrawing} from '../../formats/drawingFile.js';
import {parseDxf} from '../../formats/dxf/parse.js';
import {completeDxf} from '../../formats/dxf/reader.js';
import {SITE_CRS_ID} from '../../survey/crs/index.js';
import {samplePositions} from '../../survey/drawing/extent.js';
import {entityCount} from '../../survey/drawing/model.js';
import {DRAWING_UNITS, inMetres} from '../../survey/drawing/units.js';
import {resolveFrame} from '../../survey/frame/index.js';
import {buildDrawingSource} from '../../survey/plan/drawingSource.js';
import {Problem, throwIfCancelled} from '../../survey/problem.js';
import {MAX_SET_NAME} from '../../survey/records/exchange.js';
import {runInSlices, stage} from '../../survey/slices.js';

/** How far a stored ellipse or spline may lie from the true one. Arcs are exact. */
const CURVE_TOLERANCE_M = 0.001;

function* prepare(parsed, {units, swapped, encoding, rough}) {
  const tolerance = rough ? Infinity : CURVE_TOLERANCE_M / DRAWING_UNITS[units];
  const read = yield* stage(completeDxf(parsed, {tolerance, encoding}), 0, 0.8);
  const drawing = yield* stage(inMetres(read.drawing, {units, swapped}), 0.8, 1);
  return {...read, drawing, count: entityCount(drawing)};
}

function* open(bytes) {
  const parsed = yield* stage(parseDxf(bytes), 0, 0.9);
  const {drawing, units} = yield* stage(prepare(parsed, {units: 'm', rough: true}), 0.9, 1);
  return {parsed, declaredUnits: units, positions: samplePositions(drawing)};
}

function* preview(parsed, reading) {
  const {drawing, ...summary} = yield* prepare(parsed, {...reading, rough: true});
  const asDrawn = {crsId: null, frame: resolveFrame({crsId: SITE_CRS_ID})};
  return {...summary, source: yield* buildDrawingSource({key: 'preview', drawing, ...asDrawn})};
}

/** DXF drawings, kept for one job or as reference data of a whole project. */
export const createDrawingService = ({store, sharedFiles}) => {
  /** Without a `jobId` it becomes reference data. Resolves to `{collection, id}`. */
  const add = async ({parsed, name: given, projectId, jobId, crsId, ...reading}, task) => {
    const name = given.slice(0, MAX_SET_NAME);
    const {drawing, count} = await runInSlices(prepare(parsed, reading), task);
    if (count === 0) throw new Problem('dxf.nothingToDraw');
    const fileId = await sharedFiles.put({projectId, name, bytes: packDrawing(drawing)});
    throwIfCancelled(task?.signal);
    const collection = jobId ? 'drawings' : 'referenceSets';
    const home = jobId ? {jobId} : {projectId, kind: 'drawing'};
    const [{id}] = await store.commit([
      {collection, create: {...home, name, fileId, crsId, count}},
    ]);
    return {collection, id};
  };

  const setDeleted = ({collection, id}, deleted) =>
    store.commit([{collection, id, patch: {deleted}}]);

  return {
    /** Resolves to `{parsed, declaredUnits, positions}`, the last a sample in the file's units. */
    open: (bytes, task) => runInSlices(open(bytes), task),
    /** What `add` would store, with curves only roughly traced. */
    preview: (parsed, reading, task) => runInSlices(preview(parsed, reading), task),
    add,
    read: async ({projectId, fileId}) => unpackDrawing(await sharedFiles.read(projectId, fileId)),
    remove: (entry) => setDeleted(entry, true),
    restore: (entry) => setDeleted(entry, false),
  };
};
