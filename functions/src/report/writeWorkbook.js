import {PassThrough} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import excel from 'exceljs';
import {grouped} from '../../../src/survey/lists.js';
import {mapping, runInSlices} from '../../../src/survey/slices.js';
import {isPublicSurvey, observationTable} from './tables/annex40.js';
import {asCell, column, isFigure} from './tables/cells.js';
import {jobTables, projectTables} from './tables/index.js';

const CHARACTERS_PER_SHARE = 1.5;
const MAX_SHEET_NAME = 31;

const HEADER_STYLE = {
  font: {bold: true},
  fill: {type: 'pattern', pattern: 'solid', fgColor: {argb: 'FFE6F7EF'}},
  alignment: {vertical: 'middle', horizontal: 'center', wrapText: true},
};

const valueAndFormat = (cell) => {
  if (cell.date) return [cell.date, 'yyyy-mm-dd hh:mm:ss'];
  if (!isFigure(cell)) return [cell.text || null, '@'];
  return [cell.value == null ? null : Number(cell.value), (0).toFixed(cell.places)];
};

/** Cells that look alike share one style object, which the library then looks up only once. */
const createCellWriter = () => {
  const styles = new Map();
  return (target, cell) => {
    const [value, numFmt] = valueAndFormat(cell);
    const key = `${numFmt} ${cell.align === 'left'} ${Boolean(cell.alert)}`;
    if (!styles.has(key)) {
      styles.set(key, {
        numFmt,
        alignment: {
          vertical: 'top',
          wrapText: true,
          ...(cell.align === 'left' && {horizontal: 'left'}),
        },
        ...(cell.alert && {font: {color: {argb: 'FFB91C1C'}}}),
      });
    }
    target.value = value;
    target.style = styles.get(key);
  };
};

const headersOf = ({columns}) =>
  columns.map(({title, groups}) => [...groups.slice(-1), title].join(' ').replaceAll('\n', ' '));

const tablesOfJob = (report, survey) =>
  jobTables(report, survey)
    .concat(isPublicSurvey(survey) ? observationTable(report, survey) : [])
    .map((table) => ({
      ...table,
      columns: [column(report.t('paper.job'), 12, () => survey.job.name), ...table.columns],
    }));

/** `{name, tables}` for each sheet. A sheet holds jobs of one frame, numbered as that frame's DXF is. */
const sheetsOf = (report) => [
  ...projectTables(report).map((table) => ({name: table.title, tables: [table]})),
  ...report.frames.flatMap((surveys, i) => {
    const suffix = report.frames.length > 1 ? ` ${i + 1}` : '';
    return grouped(
      surveys.flatMap((survey) => tablesOfJob(report, survey)),
      ({key}) => key,
    ).map((tables) => ({
      name: tables[0].title.slice(0, MAX_SHEET_NAME - suffix.length) + suffix,
      tables,
    }));
  }),
];

function* fill(workbook, sheets) {
  const writeCell = createCellWriter();
  for (const {name, tables} of sheets) {
    const sheet = workbook.addWorksheet(name, {views: [{state: 'frozen', ySplit: 1}]});
    sheet.columns = tables[0].columns.map(({width}) => ({width: 2 + width * CHARACTERS_PER_SHARE}));
    sheet.autoFilter = {from: 'A1', to: {row: 1, column: sheet.columns.length}};
    const header = sheet.addRow(headersOf(tables[0]));
    header.height = 32;
    header.eachCell((cell) => (cell.style = HEADER_STYLE));
    for (const {columns, items} of tables) {
      yield* mapping(items, (item) => {
        const row = sheet.addRow([]);
        columns.forEach(({cell}, i) => writeCell(row.getCell(i + 1), asCell(cell(item))));
        row.commit();
      });
    }
    sheet.commit();
  }
}

/** The report's tables as an .xlsx file. Text is always a string cell, so never a formula. */
export const writeWorkbook = async (report) => {
  const stream = new PassThrough();
  const bytes = buffer(stream);
  const workbook = new excel.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
    creator: report.author,
    lastModifiedBy: report.author,
    created: new Date(report.issuedAt),
  });
  await runInSlices(fill(workbook, sheetsOf(report)));
  await workbook.commit();
  return bytes;
};
