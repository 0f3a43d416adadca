import {describeRule} from './describeRule.js';
import {formatMetres} from './format.js';

const OWN_REASONS = ['stakeout', 'duplicateName', 'outsideGeoid', 'notPlaced', 'setup', 'conflict'];

const describeReason = (t, reason) => {
  const {rule, value, limit} = reason;
  return OWN_REASONS.includes(rule)
    ? t(`quality.reason.${rule}`, {value: formatMetres(value), limit: formatMetres(limit)})
    : describeRule(t, reason);
};

/** All that an issue of the quality check holds against its subject, a line for each reason. */
export const describeIssue = (t, {reasons}) =>
  reasons.map((reason) => describeReason(t, reason)).join('\n');
