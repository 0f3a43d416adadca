import {Problem} from '../../survey/problem.js';
import {parseStation} from '../../survey/roads/stationText.js';
import {findHeader} from '../csv/header.js';

/** What tables print where a value does not apply, or a radius is infinite. */
const BLANK = /^([-–—∞]*|inf(inity)?|n\/?a|null|none|무한대?)$/i;
const TOTAL = /^(total|sum|합\s*계|총?계):?$/i;
const LARGEST = 1e9;

// X is the northing, as in Korean tables. The import offers the other order where that fits better.
export const COLUMNS = {
  station: [
    'station',
    'startstation',
    'sta',
    'stastart',
    'chainage',
    '측점',
    '시점측점',
    '누가거리',
    '추가거리',
  ],
  n: [
    'northing',
    'north',
    'n',
    'startnorthing',
    'startn',
    'x',
    'startx',
    'x좌표',
    '시점x',
    '좌표x',
  ],
  e: ['easting', 'east', 'e', 'starteasting', 'starte', 'y', 'starty', 'y좌표', '시점y', '좌표y'],
  radius: ['radius', 'r', '곡선반지름', '곡선반경', '반지름', '반경'],
  a: ['a', 'parameter', '파라미터', '매개변수'],
};

const rowReader =
  (table, {index, columns}, style) =>
  (row) => {
    const title = (role) => table.rows[index].cells[columns[role]];
    const text = (role) => {
      const cell = row.cells[columns[role]] ?? '';
      return BLANK.test(cell) ? '' : cell;
    };
    const unreadable = (role) =>
      new Problem(text(role) ? 'roadFile.badCell' : 'roadFile.emptyCell', {
        line: row.line,
        column: title(role) ?? role,
        value: text(role).slice(0, 40),
      });

    /** The cell as `parse` reads it, or null if it is blank. */
    const read = (role, parse) => {
      const value = text(role) ? parse(text(role)) : null;
      if (value == null && text(role)) throw unreadable(role);
      return value;
    };
    const bounded = (value) => (Math.abs(value) < LARGEST ? value : null);
    const number = (role) => read(role, (cell) => bounded(table.number(cell)));
    const required = (role) => {
      if (!text(role)) throw unreadable(role);
      return number(role);
    };
    const station = () =>
      read('station', (cell) => bounded(table.number(cell) ?? parseStation(cell, style)));
    return {line: row.line, title, text, read, number, required, station, unreadable};
  };

/**
 * The rows under the header that names all of `needed`, or null if there is none. Each row reads
 * its cells by role, and names its line when one is wrong. Notes, totals and repeated headers are left out.
 */
export const rowsUnderHeader = (table, names, needed, style) => {
  const header = findHeader(table.rows, names);
  if (!header || needed.some((role) => header.columns[role] === undefined)) return null;
  const hasFigure = (row) =>
    Object.keys(header.columns).some(
      (role) => role !== 'name' && row.text(role) !== row.title(role) && /\d/.test(row.text(role)),
    );
  return table.rows
    .slice(header.index + 1)
    .filter(({cells}) => cells.filter(Boolean).length > 1 && !TOTAL.test(cells.find(Boolean)))
    .map(rowReader(table, header, style))
    .filter(hasFigure);
};
