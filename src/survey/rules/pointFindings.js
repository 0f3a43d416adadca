import {checkFindings} from '../checks/brackets.js';
import {controlFindings} from '../checks/control.js';
import {evaluateCheck} from '../checks/evaluateCheck.js';
import {isCheck} from '../observations.js';
import {breach, rulesOf} from './profiles.js';
import {unmetRules} from './unmetRules.js';

/**
 * Returns `findingsOf(point)`: every rule of the job's profile that one of its derived `points`
 * breaks, by its own figures, its repeated observations or the checks around it.
 */
export const createRuleCheck = ({job, frame, deriver, points, getPoint}) => {
  const rules = rulesOf(job);
  const hasFailed = (check) => evaluateCheck(check, {frame, getPoint, rules})?.passed === false;
  const byChecks = checkFindings(points, rules, hasFailed);
  return (point) => [
    ...unmetRules(point, rules),
    ...controlFindings(point, deriver, rules),
    ...(byChecks.get(point.id) ?? []),
    ...(isCheck(point) && hasFailed(point) ? [breach(rules, 'checkOverTolerance')] : []),
  ];
};
