import {groupBy} from '../../../../src/survey/lists.js';
import {visitsOf} from '../../../../src/survey/observations.js';
import {isOpen} from '../../../../src/survey/quality/issues.js';
import {geoidLabel} from '../../../../src/utils/describeGeoid.js';
import {column, count, factTable} from './cells.js';
import {systemOf} from './frame.js';

export const describeFindings = (t, issues) => {
  const open = issues.filter(isOpen).length;
  return t('paper.findingCounts', {open, accepted: issues.length - open});
};

const periodOf = (points, clock) => {
  const times = points
    .flatMap(visitsOf)
    .map(({at}) => at)
    .sort((a, b) => a - b);
  return times.length > 0 && [...new Set([times[0], times.at(-1)].map(clock.date))].join(' – ');
};

const summaryTable = ({t, project, surveys, author, clock, issuedAt}, points) => {
  const period = periodOf(points, clock);
  return factTable(t, 'summary', t('paper.summary'), [
    [t('paper.project'), project.name],
    period && [t('paper.period'), period],
    [t('paper.points'), count(points.length)],
    [
      t('paper.findings'),
      describeFindings(
        t,
        surveys.flatMap(({issues}) => issues),
      ),
    ],
    [t('paper.preparedBy'), author],
    [t('paper.issued'), clock.cell(issuedAt)],
    [t('paper.units'), t('paper.unitsText', {offset: clock.offset})],
  ]);
};

const jobTable = ({t, surveys}) => ({
  key: 'jobs',
  title: t('reports.jobs'),
  items: surveys,
  columns: [
    column(t('paper.job'), 24, ({job}) => job.name),
    column(t('paper.crs'), 30, ({frame}) => systemOf(t, frame)),
    column(t('paper.geoid'), 21, ({frame}) => geoidLabel(t, frame)),
    column(t('paper.points'), 9, ({results}) => count(results.length)),
  ],
});

/** The project's leads, and everyone who stored a point of these jobs. */
const crewTable = ({t, members, nameOf}, points) => {
  const stored = groupBy(points, ({createdBy}) => createdBy);
  const isLead = ({active, role}) => active && role === 'lead';
  return {
    key: 'crew',
    title: t('paper.crew'),
    items: members
      .filter((member) => isLead(member) || stored.has(member.userId))
      .sort((a, b) => isLead(b) - isLead(a)),
    columns: [
      column(t('common.name'), 54, ({userId}) => nameOf(userId)),
      column(t('members.role'), 21, ({role}) => t(`members.roles.${role}`)),
      column(t('paper.points'), 9, ({userId}) => count(stored.get(userId)?.length ?? 0)),
    ],
  };
};

export const projectTables = (report) => {
  const points = report.surveys.flatMap(({results}) => results);
  return [summaryTable(report, points), jobTable(report), crewTable(report, points)];
};
