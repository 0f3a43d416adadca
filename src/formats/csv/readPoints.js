import {Problem} from '../../survey/problem.js';
import {MAX_CODE, MAX_NAME, MAX_NOTE} from '../../survey/records/points.js';
import {readDegrees, readPackedDegrees} from './angles.js';
import {unguardedText} from './writeCsv.js';

const MAX_LENGTHS = {name: MAX_NAME, code: MAX_CODE, note: MAX_NOTE};
const AXES = ['n', 'e', 'lat', 'lon'];
const MAX_DEGREES = {lat: 90, lon: 180};

/** Further than any grid reaches, even in millimetres. */
const MAX_COORDINATE = 1e11;

/** How field software and people write "no height". */
const NO_HEIGHT = /^(?:[-–—?*]+|n\/?a|null|<null>|none|-9{4,}(?:[.,][09]*)?)$/i;
const SUMMARY = /^(?:(?:grand |sub)?totals?|sum|average|합 ?계|총 ?계|소 ?계|평 ?균):?$/i;

/** Reads the cells of one row, and remembers the first that is wrong as its `fault`. */
class RowReader {
  constructor(table, layout) {
    this.number = table.number;
    this.joiner = table.separator;
    this.columns = layout.columns;
    this.readAngle = layout.packed ? readPackedDegrees : readDegrees;
    this.width = layout.usualWidth;
  }

  start(cells) {
    this.cells = cells;
    this.fault = null;
  }

  refuse(key, role, value = '') {
    this.fault ??= {key: `badRow.${key}`, params: {role, value: value.slice(0, 40)}};
    return null;
  }

  text(role) {
    const column = this.columns[role];
    // A description in the last column is often written with its separators unquoted.
    const runsOn = column === this.width - 1 && this.cells.length > this.width;
    const cell = runsOn
      ? this.cells.slice(column).filter(Boolean).join(this.joiner)
      : this.cells[column];
    if (!cell) return '';
    const text = unguardedText(cell);
    if (text.length > MAX_LENGTHS[role]) this.refuse('tooLong', role, text);
    return role === 'note' ? text : text.replace(/[^ -\uffff]+/g, ' ');
  }

  figure(role, value, limit) {
    const cell = this.cells[this.columns[role]];
    if (value === null) return this.refuse(cell ? 'notANumber' : 'missing', role, cell);
    return Math.abs(value) <= limit ? value : this.refuse('outOfRange', role, cell);
  }

  length(role) {
    return this.figure(role, this.number(this.cells[this.columns[role]]), MAX_COORDINATE);
  }

  height(role) {
    const cell = this.cells[this.columns[role]];
    return !cell || NO_HEIGHT.test(cell) ? null : this.length(role);
  }

  degrees(role) {
    const value = this.readAngle(this.cells[this.columns[role]], this.number);
    return this.figure(role, value, MAX_DEGREES[role]);
  }

  /** Latitude and longitude beside grid values are not stored, but show which grid those are in. */
  degreesBeside() {
    if (this.columns.lat == null) return null;
    const [lat, lon] = ['lat', 'lon'].map((role) =>
      readDegrees(this.cells[this.columns[role]], this.number),
    );
    return Number(lat) && Number(lon) && Math.abs(lat) < MAX_DEGREES.lat ? {lat, lon} : null;
  }

  /** A comma in a number or a space in a name makes two cells, and a piece passes for a coordinate. */
  isShifted() {
    const {cells, columns, width} = this;
    const spilled =
      this.joiner === ' '
        ? /^-?\d+[.,]\d+$/.test(cells[columns.code ?? width])
        : this.joiner === ',' && cells[width];
    return Boolean(spilled) && AXES.some((role) => /^-?\d+$/.test(cells[columns[role]]));
  }
}

const readPoint = (row, geographic) => {
  const point = {name: row.text('name'), code: row.text('code'), note: row.text('note') || null};
  if (SUMMARY.test(point.name)) row.refuse('summary', 'name', point.name);
  if (row.isShifted()) row.refuse('shifted', 'n');
  if (geographic) {
    point.lat = row.degrees('lat');
    point.lon = row.degrees('lon');
    point.h = row.height('h');
  } else {
    point.n = row.length('n');
    point.e = row.length('e');
    Object.assign(point, row.degreesBeside());
  }
  point.elev = row.height('elev');
  return point;
};

/**
 * Sliceable work that gives `{points, problems: [{line, key, params}]}`. Points hold the file's
 * own numbers, as `n`, `e` and `elev` or as `lat`, `lon`, `h` and `elev`. A row with anything
 * wrong gives a problem and no point. Without a name column, points are numbered from 1.
 */
export function* readPoints(table, layout) {
  const {columns, geographic, firstRow, titles} = layout;
  const role = (geographic ? ['lat', 'lon'] : ['n', 'e']).find((needed) => columns[needed] == null);
  if (role) throw new Problem('pointFile.chooseColumn', {role});

  const points = [];
  const problems = [];
  const row = new RowReader(table, layout);
  for (let index = firstRow; index < table.rows.length; index += 1) {
    const {line, cells} = table.rows[index];
    row.start(cells);
    const point = readPoint(row, geographic);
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
