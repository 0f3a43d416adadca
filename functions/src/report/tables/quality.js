import {evaluateCheck} from '../../../../src/survey/checks/evaluateCheck.js';
import {isCheck} from '../../../../src/survey/observations.js';
import {isOpen} from '../../../../src/survey/quality/issues.js';
import {rulesOf} from '../../../../src/survey/rules/profiles.js';
import {byAge} from '../../../../src/survey/sync/envelope.js';
import {describeIssue} from '../../../../src/utils/describeIssue.js';
import {column, flagged, metres} from './cells.js';
import {describeFindings} from './project.js';

export const checkTable = ({t, clock, nameOf}, {job, frame, points, getPoint}) => {
  const rules = rulesOf(job);
  const difference = (title, name) => column(title, 8, (check) => metres(check[name]));
  return {
    key: 'checks',
    title: t('checks.list'),
    note: t('paper.checksNote', {h: rules.limits.repeatHM, v: rules.limits.repeatVM}),
    items: points
      .filter(isCheck)
      .sort(byAge)
      .map((point) => ({point, ...evaluateCheck(point, {frame, getPoint, rules})})),
    columns: [
      column(t('checks.known'), 12, ({point}) => point.name),
      column(t('paper.time'), 15, ({point}) =>
        clock.cell(point.observation.endedAt ?? point.createdAt),
      ),
      column(t('paper.surveyor'), 12, ({point}) => nameOf(point.createdBy)),
      difference(t('coordinate.dN'), 'dN'),
      difference(t('coordinate.dE'), 'dE'),
      difference(t('checks.plan'), 'distance'),
      difference(t('coordinate.dH'), 'dH'),
      column(t('paper.verdict'), 8, ({passed}) =>
        passed == null ? '' : flagged(t(passed ? 'checks.passed' : 'checks.failed'), !passed),
      ),
    ],
  };
};

export const findingTable = ({t, clock, nameOf}, {issues}) => ({
  key: 'findings',
  title: t('paper.findings'),
  note: issues.length > 0 ? describeFindings(t, issues) : t('paper.noFindings'),
  always: true,
  items: issues,
  columns: [
    column(t('paper.point'), 12, ({name}) => name),
    column(t('paper.finding'), 42, (issue) => describeIssue(t, issue)),
    column(t('paper.status'), 8, (issue) =>
      flagged(t(isOpen(issue) ? 'paper.open' : 'paper.accepted'), isOpen(issue)),
    ),
    column(
      t('paper.acceptance'),
      26,
      ({acceptance}) =>
        acceptance &&
        `${acceptance.note}\n${nameOf(acceptance.createdBy)}, ${clock.date(acceptance.createdAt)}`,
    ),
  ],
});
