import {dec} from '../decimal.js';
import {needsLocalization} from '../frame/index.js';
import {groupBy} from '../lists.js';
import {isCheck} from '../observations.js';
import {reviewPoints} from '../rules/pointFindings.js';
import {mapping} from '../slices.js';
import {byAge} from '../sync/envelope.js';
import {setupAgrees} from '../totalStation/checks.js';

// An issue is `{id, jobId, collection, name, reasons, acceptance}`, and has its `point`, `stake`
// or `setup` where there is one. A reason is a broken rule: `{rule, value, limit, article}`.

const CONFLICT = {rule: 'conflict'};

const OWN_RULES = [
  'stakeout',
  'duplicateName',
  'outsideGeoid',
  'notLocalized',
  'notPlaced',
  'setup',
  'conflict',
];

/** Whether a reason comes from the job's rule profile, and so is about how the point was observed. */
export const isOfProfile = ({rule}) => !OWN_RULES.includes(rule);

export const hasReason = ({reasons}, rule) => reasons.some((reason) => reason.rule === rule);

/** A conflict is settled by choosing a version, not by giving a reason. */
export const isAcceptable = (issue) => !hasReason(issue, 'conflict');

export const isOpen = ({acceptance}) => !acceptance;

const keyOf = ({rule, value}) =>
  [rule, value == null || rule === 'notFixed' ? value : dec(value).toFixed(3)].join(':');

/** An acceptance covers these reasons at these sizes: a miss that grows is an issue again. */
export const acceptanceOf = ({id, jobId, reasons}, note) => ({
  jobId,
  subjectId: id,
  reasons: reasons.map(keyOf),
  note,
});

function* pointIssues(survey) {
  const {job, frame, points, stakes} = survey;
  const isRough = needsLocalization(frame);
  const uses = new Map();
  yield* mapping(points, (point) => {
    if (!isCheck(point)) uses.set(point.name, (uses.get(point.name) ?? 0) + 1);
  });
  const stakeOf = new Map(stakes.map((stake) => [stake.point.id, stake]));
  const {findingsOf} = yield* reviewPoints(survey);

  const issues = yield* mapping(points, (point) => {
    const stake = stakeOf.get(point.id);
    const reasons = [
      ...findingsOf(point),
      stake?.withinTol === false && {rule: 'stakeout', value: stake.distance, limit: job.stakeTolM},
      !isCheck(point) && uses.get(point.name) > 1 && {rule: 'duplicateName'},
      point.noElev === 'outsideGeoid' && {rule: 'outsideGeoid'},
      isRough && point.n != null && point.observation.source === 'gnss' && {rule: 'notLocalized'},
      point.n == null && {rule: 'notPlaced'},
    ].filter(Boolean);
    const {id, name} = point;
    return reasons.length > 0 && {id, collection: 'points', name, point, stake, reasons};
  });
  return issues.filter(Boolean).sort((a, b) => byAge(a.point, b.point));
}

const setupIssues = ({job, solvedSetups}) =>
  solvedSetups
    .filter((solved) => solved.station && !setupAgrees(solved, job))
    .map(({setup}) => ({
      id: setup.id,
      collection: 'setups',
      name: setup.name,
      setup,
      reasons: [{rule: 'setup'}],
    }));

const withConflicts = (issues, conflicts) => {
  const byId = new Map(issues.map((issue) => [issue.id, issue]));
  for (const {id, collection, name} of conflicts) {
    const issue = byId.get(id) ?? {id, collection, name, reasons: []};
    byId.set(id, {...issue, reasons: [...issue.reasons, CONFLICT]});
  }
  return [...byId.values()];
};

/** The rules let any member store an acceptance, so it is here that only the owner's or a lead's counts. */
const createAcceptanceFinder = ({acceptedFindings, members}) => {
  const leads = new Set(members.filter(({role}) => role === 'lead').map(({userId}) => userId));
  const bySubject = groupBy([...acceptedFindings].sort(byAge), ({subjectId}) => subjectId);
  const isEntitled = ({createdBy}, {point, setup}) =>
    createdBy === (point ?? setup).createdBy || leads.has(createdBy);
  const covers = (record, issue) =>
    isAcceptable(issue) &&
    isEntitled(record, issue) &&
    issue.reasons.every((reason) => record.reasons.includes(keyOf(reason)));
  return (issue) => bySubject.get(issue.id)?.findLast((record) => covers(record, issue)) ?? null;
};

/**
 * The quality check of a `jobSurvey`, on the device and in the report: one issue for each point,
 * setup or job with anything against it. `conflicts` are `{id, collection, jobId, name}`. Sliceable.
 */
export function* findIssues(survey, conflicts) {
  const jobId = survey.job.id;
  const found = (yield* pointIssues(survey)).concat(setupIssues(survey));
  const ofJob = conflicts.filter((conflict) => conflict.jobId === jobId);
  const findAcceptance = createAcceptanceFinder(survey);
  return yield* mapping(withConflicts(found, ofJob), (issue) => ({
    ...issue,
    jobId,
    acceptance: findAcceptance(issue),
  }));
}
