import {controlFindings, controlSummary} from '../../../../src/survey/checks/control.js';
import {observationsOf} from '../../../../src/survey/observations.js';
import {rulesOf} from '../../../../src/survey/rules/profiles.js';
import {unmetRules} from '../../../../src/survey/rules/unmetRules.js';
import {formatFixed, formatMetres} from '../../../../src/utils/format.js';

// The form asks about this figure, whatever limit the job has.
const FORM_PDOP = 3;

const RECORDED = [
  'satellites',
  'pdop',
  'startedAt',
  'endedAt',
  'epochs',
  'sigmaN',
  'sigmaE',
  'sigmaU',
];

const inPlanAndHeight = (h, v) => h != null && `H ${formatMetres(h)} m\nV ${formatMetres(v)} m`;

/**
 * The twelve `{answer, remark}` of the network RTK checklist for one control point. An answer is
 * true, false, or null where nobody recorded it.
 */
export const checklistOf = (t, {job, deriver}, point) => {
  const rules = rulesOf(job);
  const sessions = observationsOf(point).filter(({source}) => source === 'gnss');
  const broken = [...unmetRules(point, rules), ...controlFindings(point, deriver, rules)];
  const meets = (...names) => !broken.some(({rule}) => names.includes(rule));
  const all = (field) => sessions.map((session) => session[field]);
  const isRecorded = (field) => all(field).every((value) => value != null);
  const by = (field, judge) => (isRecorded(field) ? judge(all(field)) : []);
  const highest = (values) => ({value: formatFixed(Math.max(...values), 1)});

  const {skyOpen, noInterference, heightConfirmed, reinitialized} = point.answers ?? {};
  const {spreadHM, spreadVM} = controlSummary(point, deriver);
  const isFixed = (solution) => solution === 'fixed';

  return [
    by('mountpoint', (names) => [true, [...new Set(names)].join(', ')]),
    [skyOpen],
    [noInterference],
    [heightConfirmed],
    by('correctionAgeS', (ages) => [meets('correctionAge'), t('annex.oldest', highest(ages))]),
    by('satellites', (counts) => [
      meets('satellites'),
      t('annex.fewest', {value: Math.min(...counts)}),
    ]),
    by('pdop', (pdops) => [Math.max(...pdops) <= FORM_PDOP, t('annex.highest', highest(pdops))]),
    [meets('notFixed'), t(`solution.${point.solution}`)],
    [meets('sessions', 'sessionSpread') && reinitialized, inPlanAndHeight(spreadHM, spreadVM)],
    [
      RECORDED.every(isRecorded),
      t('annex.sessions', {sessions: sessions.length, epochs: point.epochs}),
    ],
    by('solution', (solutions) => [solutions.every(isFixed)]),
    meets('precisionUnknown')
      ? [meets('hPrecision', 'vPrecision'), inPlanAndHeight(point.hPrecM, point.vPrecM)]
      : [],
  ].map(([answer = null, remark]) => ({answer, remark: remark || ''}));
};
