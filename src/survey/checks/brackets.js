import {isCheck, observationsOf} from '../observations.js';
import {breach} from '../rules/profiles.js';
import {exceedsPrecision, unmetRules} from '../rules/unmetRules.js';

/** A pause this long ends a day's work: no check vouches for a shot across it. */
export const NEW_DAY_MS = 6 * 3600 * 1000;

/** Each time that an instrument observed `point` in this job, as `{point, observation, at}`. */
export const visitsOf = (point) =>
  point.importId
    ? []
    : observationsOf(point)
        .filter(({source}) => source !== 'keyed')
        .map((observation) => ({point, observation, at: observation.endedAt ?? point.createdAt}));

/** The visits of one person with one kind of instrument on one day, each list in time order. */
const workingDays = (points) => {
  const crews = new Map();
  for (const visit of points.flatMap(visitsOf)) {
    const crew = `${visit.point.createdBy} ${visit.observation.source}`;
    if (!crews.has(crew)) crews.set(crew, []);
    crews.get(crew).push(visit);
  }
  const days = [];
  for (const visits of crews.values()) {
    visits.sort((a, b) => a.at - b.at);
    visits.forEach((visit, i) => {
      if (i === 0 || visit.at - visits[i - 1].at > NEW_DAY_MS) days.push([]);
      days[days.length - 1].push(visit);
    });
  }
  return days;
};

/**
 * Ties shots to checks: a list of `{before, shots, after}`, where `shots` are the visits made
 * between two checks. A check that was not made is null.
 */
export const bracketShots = (points) =>
  workingDays(points).flatMap((visits) => {
    const brackets = [{before: null, shots: [], after: null}];
    for (const visit of visits) {
      const open = brackets[brackets.length - 1];
      if (isCheck(visit.point)) {
        open.after = visit;
        brackets.push({before: visit, shots: [], after: null});
      } else {
        open.shots.push(visit);
      }
    }
    return brackets.filter(({shots}) => shots.length > 0);
  });

/** The points that were shot just before or after one check. */
export const pointsBeside = (brackets, check) => [
  ...new Set(
    brackets
      .filter(({before, after}) => before?.point.id === check.id || after?.point.id === check.id)
      .flatMap(({shots}) => shots.map(({point}) => point)),
  ),
];

/**
 * What the checks say against each shot, as a Map from point id to broken rules. A shot beside a
 * failed check is to be repeated under any profile; a missing check counts where checks are demanded.
 */
export const checkFindings = (points, rules, hasFailed) => {
  const findings = new Map();
  if (!rules.demandsChecks && !points.some(isCheck)) return findings;

  const note = ({id}, rule) => {
    const found = findings.get(id) ?? [];
    if (!found.some((each) => each.rule === rule)) {
      findings.set(id, [...found, breach(rules, rule)]);
    }
  };

  for (const {before, shots, after} of bracketShots(points)) {
    const failed = [before, after].some((check) => check && hasFailed(check.point));
    let precisionWasExceeded = false;
    for (const {point, observation} of shots) {
      if (failed) note(point, 'failedCheck');
      if (!rules.demandsChecks || observation.source !== 'gnss') continue;
      const sameStream = before && before.observation.streamId === observation.streamId;
      if (!sameStream || precisionWasExceeded) note(point, 'noCheckBefore');
      if (!after) note(point, 'noCheckAfter');
      precisionWasExceeded ||= exceedsPrecision(unmetRules(point, rules));
    }
  }
  return findings;
};
