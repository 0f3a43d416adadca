import {bracketShots, checkFindings} from '../checks/brackets.js';
import {controlFindings} from '../checks/control.js';
import {evaluateCheck} from '../checks/evaluateCheck.js';
import {isCheck} from '../observations.js';
import {breach, rulesOf} from './profiles.js';
import {unmetRules} from './unmetRules.js';

/**
 * Sliceable work that gives the `brackets` of a job's derived `points`, and `findingsOf(point)`:
 * every rule that one breaks, by its own figures, its repeated observations or the checks around it.
 */
export function* reviewPoints({job, frame, deriver, points, getPoint}) {
  const rules = rulesOf(job);
  const hasFailed = (check) => evaluateCheck(check, {frame, getPoint, rules})?.passed === false;
  const brackets = yield* bracketShots(points);
  const byChecks = yield* checkFindings(brackets, rules, hasFailed);
  const findingsOf = (point) => [
    ...unmetRules(point, rules),
    ...controlFindings(point, deriver, rules),
    ...(byChecks.get(point.id) ?? []),
    ...(isCheck(point) && hasFailed(point) ? [breach(rules, 'checkOverTolerance')] : []),
  ];
  return {brackets, findingsOf};
}
