import {dec} from '../../survey/decimal.js';
import {LENGTH_UNITS} from '../../survey/gridFinder.js';
import {MAX_CODE, MAX_NAME, MAX_NOTE} from '../../survey/records/points.js';
import {readDegrees, readPackedDegrees} from './angles.js';
import {unitIn} from './pointHeaders.js';
import {unguardedText} from './writeCsv.js';

const MAX_LENGTHS = {name: MAX_NAME, code: MAX_CODE, note: MAX_NOTE};
const CONTROLS = /[^ -\uffff]+/;
const AXES = ['n', 'e', 'lat', 'lon'];
const MAX_DEGREES = {lat: 90, lon: 180};
const HEMISPHERES = {lat: /^[NS]$/, lon: /^[EW]$/};

/** Further than any grid reaches, even in millimetres. */
const MAX_DIGITS = 11;

/** How field software and people write "no height". */
const NO_HEIGHT = /^(?:[-–—?*]+|#?n\/?a|nan|null|<null>|none|-9{4,}(?:[.,][09]*)?)$/i;
const SUMMARY = /^(?:(?:grand |sub)?totals?|sum|average|합 ?계|총 ?계|소 ?계|평 ?균):?$/i;

/** Minutes and seconds follow both degrees, in columns that nothing else has taken. */
const hasSplitAngles = ({columns, splitAngles}) =>
  [columns.lat, columns.lon].every(
    (at) =>
      splitAngles[at] && !Object.values(columns).some((other) => other > at && other < at + 3),
  );

/** Reads the cells of one row, and remembers the first that is wrong as its `fault`. */
export class RowReader {
  constructor(table, layout) {
    this.number = table.number;
    this.joiner = table.separator;
    this.columns = layout.columns;
    this.readAngle = layout.packed ? readPackedDegrees : readDegrees;
    this.width = layout.usualWidth;
    this.hasSplitAngles = hasSplitAngles(layout);
    const heightUnit = unitIn(layout.titles?.[this.columns.elev ?? this.columns.h]);
    this.metresPerHeight = heightUnit === layout.unit ? null : LENGTH_UNITS[heightUnit];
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
    return role === 'note' || !CONTROLS.test(text) ? text : text.split(CONTROLS).join(' ');
  }

  figure(role, value, limit) {
    const cell = this.cells[this.columns[role]];
    if (value === null) return this.refuse(cell ? 'notANumber' : 'missing', role, cell);
    return Math.abs(value) <= limit ? value : this.refuse('outOfRange', role, cell);
  }

  length(role) {
    const value = this.number(this.cells[this.columns[role]]);
    return value?.length <= MAX_DIGITS ? value : this.figure(role, value, 10 ** MAX_DIGITS);
  }

  height(role) {
    const cell = this.cells[this.columns[role]];
    const value = !cell || NO_HEIGHT.test(cell) ? null : this.length(role);
    return value && this.metresPerHeight
      ? dec(value).times(this.metresPerHeight).toString()
      : value;
  }

  angleText(role) {
    const {cells} = this;
    const at = this.columns[role];
    if (!this.hasSplitAngles) return cells[at];
    const side = [cells[at + 3], cells[at - 1]].find((cell) => HEMISPHERES[role].test(cell));
    return [0, 1, 2].map((part) => cells[at + part] || '?').join(' ') + (side ?? '');
  }

  degrees(role) {
    const value = this.readAngle(this.angleText(role), this.number);
    return this.figure(role, value, MAX_DEGREES[role]);
  }

  /** Latitude and longitude beside grid values are not stored, but show which grid those are in. */
  degreesBeside() {
    const [lat, lon] = ['lat', 'lon'].map((role) => readDegrees(this.angleText(role), this.number));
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

export const readPoint = (row, geographic) => {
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
    if (row.columns.lat != null) Object.assign(point, row.degreesBeside());
  }
  point.elev = row.height('elev');
  if (row.metresPerHeight) point.heightInMetres = true;
  return point;
};
