import {createStore} from 'zustand/vanilla';
import {dueCheck} from '../../survey/checks/dueCheck.js';
import {evaluateCheck} from '../../survey/checks/evaluateCheck.js';
import {leftoverPoints} from '../../survey/checks/leftovers.js';
import {isCheck, visitsOf} from '../../survey/observations.js';
import {reviewPoints} from '../../survey/rules/pointFindings.js';
import {rulesOf} from '../../survey/rules/profiles.js';
import {runInSlices, runToEnd} from '../../survey/slices.js';

/** The open job's check shots, kept apart so that asking about them never walks its points. */
export const createCheckService = ({uid, session, corrections}) => {
  const state = createStore(() => ({checks: []}));
  const checks = new Map();
  let lastWorkAt = 0;

  const ownGnssVisits = (point) =>
    point.createdBy === uid
      ? visitsOf(point).filter(({observation}) => observation.source === 'gnss')
      : [];

  const handleChange = ({changed, removed, reset}) => {
    if (reset) {
      checks.clear();
      lastWorkAt = 0;
    }
    for (const {at} of changed.flatMap(ownGnssVisits)) lastWorkAt = Math.max(lastWorkAt, at);
    const added = changed.filter(isCheck);
    added.forEach((point) => checks.set(point.id, point));
    const gone = removed.filter((id) => checks.delete(id));
    if (reset || added.length + gone.length > 0) {
      state.setState({checks: [...checks.values()].sort((a, b) => b.createdAt - a.createdAt)});
    }
  };

  const getPoint = (id) => session.points.get(id);

  const reviewOf = (points) => reviewPoints({...session.state.getState(), points, getPoint});

  const review = async (options) => {
    await session.whenLoaded();
    return runInSlices(reviewOf(session.list()), options);
  };

  const leftovers = async (options) => {
    const reviewed = await review(options);
    const work = leftoverPoints({...reviewed, points: session.list(), uid, now: Date.now()});
    return runInSlices(work, options);
  };

  const evaluate = (point) => {
    const {job, frame} = session.state.getState();
    return evaluateCheck(point, {frame, getPoint, rules: rulesOf(job)});
  };

  /**
   * `{reason, occasion}` if this user should measure a known point before going on, or null.
   * `occasion` differs for each new demand, so that the app asks once for each.
   */
  const due = () => {
    const {job, memory, loaded} = session.state.getState();
    if (!loaded || !rulesOf(job).demandsChecks) return null;
    const [last] = state.getState().checks.flatMap(ownGnssVisits);
    const {streamId} = corrections.state.getState();
    const reason = dueCheck({
      lastCheck: last && {
        at: last.at,
        streamId: last.observation.streamId,
        passed: evaluate(last.point)?.passed,
      },
      lastWorkAt,
      exceededAt: memory.get('precisionExceededAt'),
      streamId,
      now: Date.now(),
    });
    const occasion = [reason, last?.at, streamId, new Date().toDateString()].join();
    return reason && {reason, occasion};
  };

  return {
    state,
    evaluate,
    due,
    review,
    leftovers,
    /** A review that is ready at once, as it leaves out the ties between shots and checks. */
    untiedReview: () => runToEnd(reviewOf([])),
    dispose: session.subscribe(handleChange),
  };
};
