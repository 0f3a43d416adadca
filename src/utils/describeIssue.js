import {isOfProfile} from '../survey/quality/issues.js';
import {describeRule} from './describeRule.js';
import {formatMetres} from './format.js';

const describeReason = (t, reason) => {
  const {rule, value, limit} = reason;
  return isOfProfile(reason)
    ? describeRule(t, reason)
    : t(`quality.reason.${rule}`, {value: formatMetres(value), limit: formatMetres(limit)});
};

/** All that an issue of the quality check holds against its subject, a line for each reason. */
export const describeIssue = (t, {reasons}) =>
  reasons.map((reason) => (reasons.length > 1 ? '• ' : '') + describeReason(t, reason)).join('\n');
