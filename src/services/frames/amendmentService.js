import {createStore} from 'zustand/vanilla';
import {SITE_CRS_ID} from '../../survey/crs/index.js';
import {withCorrectedHeight} from '../../survey/frame/heights.js';
import {createDeriver, DERIVED_FIELDS} from '../../survey/frame/index.js';
import {summarizeMovement} from '../../survey/frame/movement.js';
import {frameSettings, recordedSettings} from '../../survey/frame/settings.js';
import {indexById} from '../../survey/lists.js';
import {draftIn} from '../../survey/localization/draft.js';
import {followPoints} from '../../survey/localization/pairs.js';
import {Problem} from '../../survey/problem.js';
import {mapping, runInSlices} from '../../survey/slices.js';
import {pickFields} from '../../survey/sync/collections.js';
import {isSame} from '../../survey/sync/envelope.js';
import {retagging, untagging} from './retagging.js';

// Quick beside the deriving, which is what the progress bar follows.
const mapInSlices = (items, transform, task) =>
  runInSlices(mapping(items, transform), {signal: task?.signal});

/** Looks records up by id, as they will be once `changes` are stored. */
const lookUp = (collection, records, changes) => {
  const byId = indexById(records);
  for (const change of changes) {
    if (change.collection !== collection || !byId.has(change.id)) continue;
    byId.set(change.id, {...byId.get(change.id), ...change.patch, frameTag: null});
  }
  return (id) => byId.get(id);
};

/** The job under a frame and some changes: a function from a point's id to the derived point. */
const imagine = ({points, setups}, frame, changes = []) => {
  const getPoint = lookUp('points', points, changes);
  const {derive} = createDeriver({frame, getPoint, getSetup: lookUp('setups', setups, changes)});
  return (id) => getPoint(id) && derive(getPoint(id));
};

const observedPart = (point) => pickFields(point, ['observation', 'repeats']);

/**
 * Corrections to a job after it was measured. Each `plan…` stores nothing of the job and resolves
 * to `{job, frame, changes, movement, undo}`, for the user to see before `apply`. `undo` plans
 * the way back. All take `{onProgress, signal}` last.
 */
export const createAmendmentService = ({store, frames, geoids, projects}) => {
  /** The latest height correction, `{jobId, count, undo}`, for as long as the app runs. */
  const state = createStore(() => ({lastHeights: null}));

  const load = async (jobId) => {
    const job = await store.get('jobs', jobId);
    const [frame, points, setups] = await Promise.all([
      frames.resolve(job),
      store.list('points', jobId),
      store.list('setups', jobId),
    ]);
    return {job, frame, points, setups};
  };

  const finish = async (survey, frame, changes, task) => {
    const before = imagine(survey, survey.frame);
    const after = imagine(survey, frame, changes);
    const movement = await runInSlices(summarizeMovement(survey.points, {before, after}), task);
    const withResults = (change) =>
      change.collection === 'points'
        ? {...change, patch: {...change.patch, ...pickFields(after(change.id), DERIVED_FIELDS)}}
        : change;
    const complete = await mapInSlices(changes, withResults, task);
    return {job: survey.job, frame, movement, changes: complete};
  };

  const enterFrame = async (job, wanted, history) => {
    const frameId = store.newId();
    const next = {...job, ...wanted, frameId};
    if ('localization' in wanted) next.localizationId = wanted.localization && store.newId();
    if ('geoidKind' in wanted) Object.assign(next, await geoids.settle(job.projectId, wanted));
    const frame = await frames.resolve(next);
    const settings = recordedSettings(next, frame);
    const create = {id: frameId, jobId: job.id, previousId: job.frameId, ...settings, ...history};
    return {
      frame,
      changes: [
        {collection: 'frames', create},
        {collection: 'jobs', id: job.id, patch: {frameId, ...settings}},
      ],
    };
  };

  /**
   * `wanted` holds any of `crsId`, `geoidKind` with `geoidFileId`, and `localization`. With
   * `keepTyped`, typed coordinates keep their numbers in a new system and are not converted.
   */
  const planFrame = async (jobId, {keepTyped, ...wanted}, task) => {
    const survey = await load(jobId);
    const {job} = survey;
    const moves = wanted.crsId != null && wanted.crsId !== job.crsId;
    const becomesSite = wanted.crsId === SITE_CRS_ID && !job.localization;
    const typed = moves && !survey.frame.site ? await retagging(store, survey, wanted) : null;
    const canKeepTyped = typed?.changes.length > 0 && wanted.crsId !== SITE_CRS_ID;
    const keeps = canKeepTyped ? keepTyped : typed && becomesSite;
    const kept = keeps ? typed : {retagged: null, changes: []};
    if (keeps && job.localization) {
      wanted.localization = {
        ...draftIn(survey.frame, job.localization),
        controlCrsId: wanted.crsId,
      };
    }
    const reason = 'localization' in wanted && !moves ? 'localized' : 'edited';
    const {frame, changes} = await enterFrame(job, wanted, {reason, retagged: kept.retagged});
    const plan = await finish(survey, frame, changes.concat(kept.changes), task);
    return {...plan, canKeepTyped, undo: (undoTask) => planUndo(jobId, undoTask)};
  };

  /** Back to the frame that the job had before its current one. */
  const planUndo = async (jobId, task) => {
    const survey = await load(jobId);
    const {job} = survey;
    const current = await store.get('frames', job.frameId);
    const previous = current?.previousId && (await store.get('frames', current.previousId));
    if (!previous) throw new Problem('amend.nothingToUndo');
    const geoid = previous.geoidFileId && (await geoids.settle(job.projectId, previous));
    const patch = {frameId: previous.id, ...frameSettings({...previous, ...geoid})};
    const untagged = current.retagged ? await untagging(store, survey, current, previous) : [];
    const changes = [{collection: 'jobs', id: jobId, patch}].concat(untagged);
    return finish(survey, await frames.resolve({...job, ...patch}), changes, task);
  };

  /** Edits observations. A localization that rests on one of them is fitted again. */
  const planObservations = async (survey, changes, task) => {
    const {job, frame} = survey;
    const edited = new Set(changes.map(({id}) => id));
    const restsOnThem = job.localization?.pairs.some((pair) => edited.has(pair.measuredPointId));
    if (!restsOnThem || !projects.accessTo(job.projectId).canEdit(job)) {
      return finish(survey, frame, changes, task);
    }
    const pointOf = imagine(survey, frame, changes);
    const localization = followPoints(draftIn(frame, job.localization), pointOf);
    const refit = await enterFrame(job, {localization}, {reason: 'localized'});
    return finish(survey, refit.frame, refit.changes.concat(changes), task);
  };

  /** Each step is `{id, from, to}`. A point that no longer holds `from` is left as it is. */
  const planSteps = async (survey, steps, task) => {
    const getPoint = lookUp('points', survey.points, []);
    const changeOf = ({id, from, to}) =>
      getPoint(id) &&
      isSame(observedPart(getPoint(id)), from) && {collection: 'points', id, patch: to};
    const changes = (await mapInSlices(steps, changeOf, task)).filter(Boolean);
    return planObservations(survey, changes, task);
  };

  /** `correction` is `{heightM, antennaOffsetM, prism}`. Null leaves each as it was. */
  const planHeights = async (jobId, pointIds, correction, task) => {
    const survey = await load(jobId);
    const chosen = new Set(pointIds);
    const points = survey.points.filter(({id}) => chosen.has(id));
    const stepOf = (point) => ({
      id: point.id,
      from: observedPart(point),
      to: withCorrectedHeight(point, correction),
    });
    const steps = await mapInSlices(points, stepOf, task);
    const back = steps.map(({id, from, to}) => ({id, from: to, to: from}));
    const undo = async (undoTask) => ({
      ...(await planSteps(await load(jobId), back, undoTask)),
      lastHeights: null,
    });
    const lastHeights = {jobId, count: steps.length, undo};
    return {...(await planSteps(survey, steps, task)), undo, lastHeights};
  };

  /** Stores a plan, and `also` changes with it, all or nothing. */
  const apply = async ({job, changes, lastHeights}, {also = [], ...task} = {}) => {
    const {frameId} = await store.get('jobs', job.id);
    if (frameId !== job.frameId) throw new Problem('amend.overtaken');
    await store.commit(changes.concat(also), task);
    if (lastHeights !== undefined) state.setState({lastHeights});
  };

  return {state, planFrame, planUndo, planHeights, apply};
};
