import {Problem} from '../../survey/problem.js';
import {readDegrees} from './angles.js';
import {describeColumn, guessColumns, middleOf} from './guessColumns.js';
import {findPointHeader, unitIn} from './pointHeaders.js';

const SAMPLE_ROWS = 100;
const MAX_COLUMNS = 256;

const ROLE_LETTERS = {P: 'name', N: 'n', E: 'e', Z: 'elev', D: 'code', C: 'code'};

/** An order of columns as CAD programs spell it, such as `PENZD`. Other letters skip a column. */
export const columnsFromLetters = (letters) =>
  Object.fromEntries(
    Array.from(letters.toUpperCase(), (letter, column) => [ROLE_LETTERS[letter], column]).filter(
      ([role]) => role,
    ),
  );

const hasPair = ({n, e, lat, lon}) => (n >= 0 && e >= 0) || (lat >= 0 && lon >= 0);

/** Columns called X and Y, or nothing at all, may hold degrees. */
const withDegreesFound = (columns, profile, hasHeader) => {
  const {n, e, ...others} = columns;
  if (columns.lat >= 0 || !profile[n]?.angular || !profile[e]?.angular) return columns;
  // Near 0, 0 lies open sea, and the origin of every site grid.
  if (Math.max(profile[n].size, profile[e].size) < 10) return columns;
  const lonFirst = profile[n].size > 90 || (hasHeader && profile[e].size <= 90);
  return {...others, lat: lonFirst ? e : n, lon: lonFirst ? n : e};
};

/** Beside latitude and longitude or a second height, a small h is the ellipsoidal height. */
const withEllipsoidalHeight = (columns, titles) => {
  const {elev, ...others} = columns;
  return /^h\b/.test(titles?.[elev] ?? '') ? {...others, h: elev, elev: columns.h} : columns;
};

/** Between spaces, "Point name" is two titles over one column, and shifts every title after it. */
const fitsData = ({n, e, lat, lon}, profile) =>
  Math.min(...[n, e, lat, lon].filter((column) => column >= 0)) === guessColumns(profile).n;

const settleColumns = (header, titles, profile, separator) => {
  const named =
    hasPair(header?.columns ?? {}) && (separator !== ' ' || fitsData(header.columns, profile));
  const axesNamed = named && header.axesNamed;
  const given = named ? header.columns : guessColumns(profile);
  const columns = axesNamed ? given : withDegreesFound(given, profile, named);
  if (!Object.values(columns).includes(0) && profile[0]?.filled) columns.name ??= 0;
  const geographic = columns.lat >= 0 && columns.lon >= 0 && !profile[columns.n]?.filled;
  const twoHeights = geographic || columns.h >= 0;
  return {
    columns: twoHeights ? withEllipsoidalHeight(columns, titles) : columns,
    geographic,
    axesNamed,
  };
};

/** With no header, a row above the first good one is a title only if it has no coordinate at all. */
const firstUntitled = ({rows, number}, {n, e, lat, lon}, firstGood) =>
  rows.findIndex(
    ({cells}, index) => index === firstGood || [n, e, lat, lon].some((at) => number(cells[at])),
  );

const isLike = (row, model, number) =>
  !model || model.cells.every((cell, at) => !number(cell) || number(row.cells[at]));

/**
 * A first reading of a table of points, for the user to confirm or change: `firstRow` of the data,
 * the header's `titles` or null, the `width`, `columns` by role, whether they are `geographic`,
 * whether the header settles the axes (`axesNamed`), and the `unit` that it names.
 */
export const guessLayout = (table) => {
  const {rows, number, separator} = table;
  const holdsFigures = ({cells}) =>
    cells.slice(0, MAX_COLUMNS).filter((cell) => readDegrees(cell, number) !== null).length >= 2;
  const firstGood = rows.slice(0, 10 * SAMPLE_ROWS).findIndex(holdsFigures);
  if (firstGood < 0) throw new Problem('pointFile.noCoordinates');

  const header = findPointHeader(
    rows.slice(0, SAMPLE_ROWS).map((row) => (holdsFigures(row) ? {cells: []} : row)),
  );
  const start = Math.max(firstGood, header ? header.index + 1 : 0);
  const sample = rows.slice(start, start + SAMPLE_ROWS).filter(holdsFigures);
  const widths = sample.map(({cells}) => cells.length);
  const titles = header && rows[header.index].cells;
  const width = Math.min(MAX_COLUMNS, Math.max(titles?.length ?? 0, ...widths));
  const profile = Array.from({length: width}, (_, at) => describeColumn(sample, at, number));
  const settled = settleColumns(header, titles, profile, separator);

  const {n} = settled.columns;
  const below = header && rows[header.index + 1]?.cells;
  const units = below && !/\d/.test(below.join()) ? below : null;
  // Two lists pasted together may have their only header in the middle.
  const pointsAbove = header?.index > firstGood && isLike(rows[firstGood], sample[0], number);
  return {
    ...settled,
    firstRow:
      header && !pointsAbove
        ? header.index + (units ? 2 : 1)
        : firstUntitled(table, settled.columns, firstGood),
    titles,
    width,
    usualWidth: titles && separator !== ' ' ? titles.length : middleOf(widths),
    unit: unitIn(titles?.[n]) ?? unitIn(units?.[n]) ?? 'm',
  };
};

/** Gives `role` a column, or none. A role that had that column takes this role's old one. */
export const withColumn = (layout, role, column) => {
  const {columns} = layout;
  const rival = Object.keys(columns).find((other) => column != null && columns[other] === column);
  return {...layout, columns: {...columns, ...(rival && {[rival]: columns[role]}), [role]: column}};
};
