import {Problem} from '../../survey/problem.js';
import {readDegrees} from './angles.js';
import {findPointHeader, unitIn} from './pointHeaders.js';

const SAMPLE_ROWS = 100;
export const MAX_COLUMNS = 256;

const ROLE_LETTERS = {P: 'name', N: 'n', E: 'e', Z: 'elev', D: 'code', C: 'code'};

/** An order of columns as CAD programs spell it, such as `PENZD`. Other letters skip a column. */
export const columnsFromLetters = (letters) =>
  Object.fromEntries(
    Array.from(letters.toUpperCase(), (letter, column) => [ROLE_LETTERS[letter], column]).filter(
      ([role]) => role,
    ),
  );

const middleOf = (values) => [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;

const describeColumn = (rows, column, number) => {
  const cells = rows.map((row) => row.cells[column]).filter(Boolean);
  const figures = cells.filter((cell) => readDegrees(cell, number) !== null);
  const values = figures.map((cell) => Math.abs(readDegrees(cell, number)));
  const fine = figures.filter((cell) => /[.,]\d{5}|\d[°˚도 :-]+\d+['′분 :-]/.test(cell));
  return {
    filled: cells.length > 0,
    numeric: figures.length > cells.length / 2,
    whole: figures.every((cell) => /^[NSEW]?\d+$/.test(cell)),
    size: middleOf(values),
    // Degrees are written finely, and one survey spans few of them.
    angular:
      fine.length > figures.length / 2 &&
      Math.max(...values) <= 180 &&
      Math.max(...values) - Math.min(...values) < 6,
  };
};

/** A point number or a running number, as opposed to a coordinate in whole metres. */
const isCounter = (profile, column) => {
  const [own, next, third] = profile.slice(column, column + 3);
  if (!own.whole || !third?.numeric) return false;
  if (column === 0) return !(own.size > 1e5 && next.size > 1e5 && third.size < 1e4);
  return (next.angular && third.angular) || (own.size < 1e5 && third.size > 1e5);
};

const guessColumns = (profile) => {
  const n = profile.findIndex(
    (own, column) => own.numeric && profile[column + 1]?.numeric && !isCounter(profile, column),
  );
  if (n < 0) return {};
  const columns = {n, e: n + 1};
  if (profile[n + 2]?.numeric) columns.elev = n + 2;
  if (n > 0) columns.name = profile.slice(0, n).findIndex(({filled}) => filled);
  columns.code = profile.findIndex((own, at) => own.filled && !own.numeric && at !== columns.name);
  return Object.fromEntries(Object.entries(columns).filter(([, column]) => column >= 0));
};

const hasPair = ({n, e, lat, lon}) => (n >= 0 && e >= 0) || (lat >= 0 && lon >= 0);

/** Columns called X and Y, or nothing at all, may hold degrees. */
const withDegreesFound = (columns, profile, hasHeader) => {
  const {n, e, ...others} = columns;
  if (columns.lat >= 0 || !profile[n]?.angular || !profile[e]?.angular) return columns;
  const lonFirst = profile[n].size > 90 || (hasHeader && profile[e].size <= 90);
  return {...others, lat: lonFirst ? e : n, lon: lonFirst ? n : e};
};

/** Beside latitude and longitude, a small h is the ellipsoidal height. */
const withEllipsoidalHeight = (columns, titles) => {
  const {elev, ...others} = columns;
  return /^h\b/.test(titles?.[elev] ?? '') ? {...others, h: elev, elev: columns.h} : columns;
};

/**
 * A first reading of a table of points, for the user to confirm or change: `firstRow` of the data,
 * the header's `titles` or null, the `width`, `columns` by role, whether they are `geographic`,
 * whether the header settles the axes (`axesNamed`), and the `unit` that it names.
 */
export const guessLayout = ({rows, number}) => {
  const figuresIn = ({cells}) =>
    cells.slice(0, MAX_COLUMNS).filter((cell) => readDegrees(cell, number) !== null).length;
  const firstData = rows.slice(0, 1000).findIndex((row) => figuresIn(row) >= 2);
  if (firstData < 0) throw new Problem('pointFile.noCoordinates');

  const wordsOnly = rows
    .slice(0, SAMPLE_ROWS)
    .map((row) => (figuresIn(row) < 2 ? row : {cells: []}));
  const header = findPointHeader(wordsOnly);
  const start = Math.max(firstData, (header?.index ?? -1) + 1);
  const sample = rows.slice(start, start + SAMPLE_ROWS).filter((row) => figuresIn(row) >= 2);
  const titles = header ? rows[header.index].cells : null;
  const widest = Math.max(titles?.length ?? 0, ...sample.map(({cells}) => cells.length));
  const width = Math.min(MAX_COLUMNS, widest);
  const profile = Array.from({length: width}, (_, at) => describeColumn(sample, at, number));

  const named = header !== null && hasPair(header.columns);
  const axesNamed = named && header.axesNamed;
  const given = named ? header.columns : guessColumns(profile);
  const columns = axesNamed ? given : withDegreesFound(given, profile, named);
  const geographic = columns.lat >= 0 && columns.lon >= 0 && !profile[columns.n]?.filled;

  const below = header ? rows[header.index + 1]?.cells[columns.n] : undefined;
  const unitBelow = /\d/.test(below) ? null : unitIn(below);
  const isTitle = ({cells}) =>
    [columns.n ?? columns.lat, columns.e ?? columns.lon].every((at) => number(cells[at]) === null);
  const firstUntitled = rows.findIndex((row, index) => index === firstData || !isTitle(row));
  return {
    firstRow: header ? header.index + (unitBelow ? 2 : 1) : firstUntitled,
    titles,
    width,
    usualWidth: titles?.length ?? middleOf(sample.map(({cells}) => cells.length)),
    columns: geographic ? withEllipsoidalHeight(columns, titles) : columns,
    geographic,
    axesNamed,
    unit: unitIn(titles?.[columns.n]) ?? unitBelow ?? 'm',
  };
};

/** Gives `role` a column, or none. A role that had that column takes this role's old one. */
export const withColumn = (layout, role, column) => {
  const {columns} = layout;
  const rival = Object.keys(columns).find((other) => column != null && columns[other] === column);
  return {...layout, columns: {...columns, ...(rival && {[rival]: columns[role]}), [role]: column}};
};
