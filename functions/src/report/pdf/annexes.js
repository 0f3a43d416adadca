import {rodHeightOf} from '../../../../src/survey/frame/heights.js';
import {observationsOf} from '../../../../src/survey/observations.js';
import {formatMetres, joinParts} from '../../../../src/utils/format.js';
import {checklistOf} from '../tables/annex39.js';
import {formColumns, observationRecords} from '../tables/annex40.js';
import {systemOf} from '../tables/frame.js';
import {addFormRow} from './boxes.js';
import {LANDSCAPE, PORTRAIT} from './flow.js';
import {addGrid} from './table.js';
import {COLOURS} from './type.js';

const CHECKLIST_LOOK = {size: 10, rule: COLOURS.text, rowHeight: 30};
const RECORD_LOOK = {size: 8, rule: COLOURS.text, rowHeight: 17};
const MARKS = new Map([
  [true, '○'],
  [false, '×'],
]);
const MOST_PLACES_NAMED = 6;

const startForm = (flow, t, number, title) => {
  flow.paragraph(t('annex.label', {number}), {size: 9});
  flow.paragraph(title, {font: 'bold', size: 17, align: 'centre'});
  flow.add(10);
};

const addChecklist = (flow, {t, clock}, survey, point) => {
  const sessions = observationsOf(point);
  const row = (pairs, look) => addFormRow(flow, pairs, {...CHECKLIST_LOOK, ...look});
  const itemRow = (cells, look) =>
    row(
      [8, 62, 10, 20].map((share, i) => [share, cells[i]]),
      look,
    );

  startForm(flow, t, 39, t('annex.checklist'));
  row([
    [23, t('annex.pointNumber')],
    [77, point.name],
  ]);
  row([
    [23, t('annex.startedAt')],
    [25, clock.cell(sessions[0].startedAt)],
    [22, t('annex.endedAt')],
    [30, clock.cell(sessions.at(-1).endedAt)],
  ]);
  itemRow([t('annex.number'), t('annex.item'), t('annex.confirmed'), t('paper.remarks')]);
  checklistOf(t, survey, point).forEach(({answer, remark}, i) => {
    const mark = {text: MARKS.get(answer) ?? '', font: 'bold', align: 'centre', alert: !answer};
    itemRow([String(i + 1), t(`annex.items.${i + 1}`), mark, remark], {rowHeight: 47});
  });
  flow.add(5);
  flow.paragraph(t('annex.marks'), {size: 8, colour: COLOURS.muted});
};

const placesOf = (t, sessions) => {
  const names = [...new Set(sessions.map(({point}) => point.name))];
  if (names.length <= MOST_PLACES_NAMED) return names.join(', ');
  return `${names[0]} – ${names.at(-1)} (${t('point.count', {count: names.length})})`;
};

const antennaHeightOf = (t, observation) => {
  const heightM = rodHeightOf(observation);
  const [box, value] = heightM == null ? ['□', ' '.repeat(12)] : ['■', formatMetres(heightM)];
  return `${box} ${t('annex.vertical')}    □ ${t('annex.slant')}    ( ${value} m )`;
};

const addRecordHead = (flow, {t, clock, nameOf}, {job, frame}, sessions) => {
  const [{point, observation, at}] = sessions;
  const row = (label, pairs, look) =>
    addFormRow(flow, [[14, label], ...pairs], {...RECORD_LOOK, ...look});
  const twoFacts = (left, value, right, ...rest) =>
    row(t(left), [[29, value], [19, t(right)], ...rest]);
  const mountpoints = new Set(sessions.map((session) => session.observation.mountpoint));

  row(t('annex.jobName'), [[86, job.name]]);
  twoFacts('annex.date', clock.date(at), 'annex.receiverModel', [38, observation.receiver]);
  twoFacts(
    'annex.observer',
    nameOf(point.createdBy),
    'annex.receiverSerial',
    [20],
    [9, t('annex.firmware')],
    [9],
  );
  twoFacts('annex.place', placesOf(t, sessions), 'annex.antennaModel', [38]);
  twoFacts('annex.workStart', clock.time(observation.startedAt ?? at), 'annex.antennaSerial', [38]);
  twoFacts('annex.workEnd', clock.time(sessions.at(-1).at), 'annex.antennaHeight', [
    38,
    antennaHeightOf(t, observation),
  ]);
  row(t('paper.remarks'), [[86, joinParts(systemOf(t, frame), ...mountpoints)]], {rowHeight: 34});
  flow.add(12);
};

/** Annex 39 for each GNSS control point of a job, and Annex 40 for all its GNSS work. Sliceable. */
export function* addAnnexes(flow, report, survey) {
  const {t} = report;
  const subject = survey.job.name;
  const mark = (number, title) => flow.mark(`${t('annex.label', {number})} ${title}`, 1);

  const control = survey.results.filter(
    ({kind, observation}) => kind === 'control' && observation.source === 'gnss',
  );
  for (const [i, point] of control.entries()) {
    flow.newPage({size: PORTRAIT, subject});
    if (i === 0) mark(39, t('annex.checklist'));
    addChecklist(flow, report, survey, point);
    yield 0;
  }

  const columns = formColumns(report, survey);
  const title = t('annex.record');
  const onNewPage = () => startForm(flow, t, 40, t('paper.continued', {title}));
  for (const [i, items] of observationRecords(report, survey).entries()) {
    flow.newPage({size: LANDSCAPE, subject});
    if (i === 0) mark(40, title);
    startForm(flow, t, 40, title);
    addRecordHead(flow, report, survey, items);
    yield* addGrid(flow, {columns, items}, {look: RECORD_LOOK, onNewPage});
  }
}
