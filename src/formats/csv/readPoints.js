import {Problem} from '../../survey/problem.js';
import {startsOtherTable} from './otherTables.js';
import {readPoint, RowReader} from './pointRow.js';

/**
 * Sliceable work that gives `{points, problems: [{line, key, params}]}`. Points hold the file's
 * own numbers, as `n`, `e` and `elev` or as `lat`, `lon`, `h` and `elev`. A row with anything
 * wrong gives a problem and no point. Without a name column, points are numbered from 1.
 */
export function* readPoints(table, layout) {
  const {columns, geographic, firstRow, titles} = layout;
  const role = (geographic ? ['lat', 'lon'] : ['n', 'e']).find((needed) => columns[needed] == null);
  if (role) throw new Problem(`pointFile.${layout.other ?? 'chooseColumn'}`, {role});

  const points = [];
  const problems = [];
  const row = new RowReader(table, layout);
  let wordRows = [];
  let inOtherTable = false;
  for (let index = firstRow; index < table.rows.length; index += 1) {
    const {line, cells} = table.rows[index];
    row.start(cells);
    const point = readPoint(row, geographic);
    if (row.fault && cells.length > 2 && !cells.some(table.number)) {
      wordRows = [...wordRows.slice(-2), cells];
    } else if (!row.fault && wordRows.length > 0) {
      inOtherTable = startsOtherTable(wordRows.splice(0), layout, table) ?? inOtherTable;
    }
    if (inOtherTable) row.refuse('otherTable', 'n');
    if (!row.fault) {
      point.name ||= columns.name == null ? String(points.length + 1) : `L${line}`;
      points.push(point);
    } else if (!titles?.every((title, column) => title === cells[column])) {
      problems.push({line, ...row.fault});
    }
    if (index % 256 === 255) yield index / table.rows.length;
  }
  return {points, problems};
}
