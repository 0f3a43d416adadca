import {isEmpty} from '../../survey/plan/bounds.js';
import {buildDrawingSource} from '../../survey/plan/drawingSource.js';
import {buildReferenceSource} from '../../survey/plan/surveyPoints.js';
import {runInSlices} from '../../survey/slices.js';
import {stopAll} from '../subscriptions.js';
import {DEPTH} from './liveScene.js';

const buildSource = async ({drawings, references}, record, frame, task) => {
  const {id: key, name, kind} = record;
  if (kind === 'points') {
    const points = await references.inFrame(record, frame);
    return runInSlices(buildReferenceSource({key, name, points}), task);
  }
  const drawing = await drawings.read(record);
  const crsId = record.crsId ?? null;
  return runInSlices(buildDrawingSource({key, name, drawing, frame, crsId}), task);
};

const contentOf = ({fileId, crsId, name}) => JSON.stringify([fileId, crsId, name]);

/** One source for each record that names a shared file. A missing file is tried as others arrive. */
const feedFiles = (services, view, {frame, scene}) => {
  const loads = new Map();

  const load = async (record) => {
    const {id: key, name, kind} = record;
    loads.get(key)?.controller.abort();
    const current = {record, controller: new AbortController(), missing: false};
    const {signal} = current.controller;
    loads.set(key, current);
    scene.notify({key, name});
    try {
      const source = await buildSource(services, record, frame, {signal});
      current.missing = isEmpty(source.bounds());
      const depth = kind === 'points' ? DEPTH.referencePoints : DEPTH.drawings;
      if (!signal.aborted) scene.show(source, depth);
    } catch (error) {
      current.missing = true;
      if (!signal.aborted) scene.notify({key, name, error});
    }
  };

  const drop = (id) => {
    loads.get(id)?.controller.abort();
    loads.delete(id);
    scene.remove(id);
  };

  const isNew = (record) =>
    !loads.has(record.id) || contentOf(loads.get(record.id).record) !== contentOf(record);

  const follow = ({changed, removed = []}) => {
    removed.forEach(drop);
    changed.filter(isNew).forEach(load);
  };

  const retry = () => loads.forEach(({record, missing}) => missing && load(record));

  follow({changed: [...view.records.values()]});
  const stops = [view.subscribe(follow), services.sharedFiles.state.subscribe(retry), view.release];
  return () => {
    stopAll(stops);
    loads.forEach(({controller}) => controller.abort());
  };
};

export const feedDrawings = (services, context) =>
  feedFiles(services, services.store.view('drawings', context.job.id), context);

export const feedReferenceData = (services, context) =>
  feedFiles(services, services.store.view('referenceSets', context.job.projectId), context);
