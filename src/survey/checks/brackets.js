import {entryOf} from '../lists.js';
import {isCheck, visitsOf} from '../observations.js';
import {breach} from '../rules/profiles.js';
import {exceedsPrecision} from '../rules/unmetRules.js';
import {mapping} from '../slices.js';

/** A pause this long ends a day's work: no check vouches for a shot across it. */
export const NEW_DAY_MS = 6 * 3600 * 1000;

/**
 * The visits of each person with each kind of instrument, in time order. They are sorted a few
 * hours at a time, so that no step waits on the size of the job.
 */
function* visitsByCrew(points) {
  const crews = new Map();
  const file = (visit) => {
    const crew = `${visit.point.createdBy} ${visit.observation.source}`;
    const spells = entryOf(crews, crew, () => new Map());
    entryOf(spells, Math.floor(visit.at / NEW_DAY_MS), () => []).push(visit);
  };
  yield* mapping(points, (point) => visitsOf(point).forEach(file));

  const ordered = [];
  for (const spells of crews.values()) {
    const visits = [];
    for (const [, spell] of [...spells].sort(([a], [b]) => a - b)) {
      spell.sort((a, b) => a.at - b.at).forEach((visit) => visits.push(visit));
      yield 1;
    }
    ordered.push(visits);
  }
  return ordered;
}

/**
 * Ties shots to checks: a list of `{before, shots, after}`, where `shots` are the visits made
 * between two checks of one day. A check that was not made is null. Sliceable work.
 */
export function* bracketShots(points) {
  const brackets = [];
  const begin = (before) => brackets.push({before, shots: [], after: null});
  for (const visits of yield* visitsByCrew(points)) {
    yield* mapping(visits, (visit, i) => {
      if (i === 0 || visit.at - visits[i - 1].at > NEW_DAY_MS) begin(null);
      const open = brackets.at(-1);
      if (isCheck(visit.point)) {
        open.after = visit;
        begin(visit);
      } else {
        open.shots.push(visit);
      }
    });
  }
  return brackets.filter(({shots}) => shots.length > 0);
}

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
export function* checkFindings(brackets, rules, hasFailed) {
  const findings = new Map();
  const note = ({id}, rule) => {
    const found = entryOf(findings, id, () => []);
    if (!found.some((each) => each.rule === rule)) found.push(breach(rules, rule));
  };

  for (const {before, shots, after} of brackets) {
    const failed = [before, after].some((check) => check && hasFailed(check.point));
    let precisionWasExceeded = false;
    yield* mapping(shots, ({point, observation}) => {
      if (failed) note(point, 'failedCheck');
      if (!rules.demandsChecks || observation.source !== 'gnss') return;
      const sameStream = before && before.observation.streamId === observation.streamId;
      if (!sameStream || precisionWasExceeded) note(point, 'noCheckBefore');
      if (!after) note(point, 'noCheckAfter');
      precisionWasExceeded ||= exceedsPrecision(point, rules);
    });
    yield 1;
  }
  return findings;
}
