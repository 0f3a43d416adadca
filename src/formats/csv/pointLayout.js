import {medianOf} from '../../survey/numbers.js';
import {Problem} from '../../survey/problem.js';
import {readDegrees} from './angles.js';
import {describeColumn, guessColumns, startsSplitAngle} from './guessColumns.js';
import {otherContent} from './otherTables.js';
import {findPointHeader, hasPair, unitIn} from './pointHeaders.js';

const SAMPLE_ROWS = 100;
const MAX_COLUMNS = 256;

/** Columns called X and Y, or nothing at all, may hold degrees. */
const withDegreesFound = (columns, profile, hasHeader) => {
  const {n, e, ...others} = columns;
  if (!profile[n]?.angular || !profile[e]?.angular) return columns;
  // Near 0, 0 lies open sea, and the origin of every site grid.
  if (Math.max(profile[n].size, profile[e].size) < 10) return columns;
  return {lat: hasHeader ? e : n, lon: hasHeader ? n : e, ...others};
};

/** No latitude passes 90°, whatever its column is called. */
const withLatitudeFirst = (columns, profile) => {
  const [lat, lon] = [profile[columns.lat], profile[columns.lon]];
  const crossed = lat?.size > 90 && lat.size <= 180 && lon?.size <= 90;
  return crossed ? {...columns, lat: columns.lon, lon: columns.lat} : columns;
};

/** A small h, the H of B, L, H, and the height of RTKLIB's files are above the ellipsoid. */
const ELLIPSOIDAL_TITLES = /^(?:.*\t.*\th\b|B\tL\tH$|latitude\(deg\)\t.*\theight\(m\))/;

const withEllipsoidalHeight = (columns, {lat, lon, n, e, elev: height}, titles) => {
  const {elev, ...others} = columns;
  const spelled = [lat ?? n, lon ?? e, height].map((column) => titles?.[column]).join('\t');
  return ELLIPSOIDAL_TITLES.test(spelled) ? {...others, h: elev, elev: columns.h} : columns;
};

/** Beside latitude and longitude, small figures called X and Y are degrees, tilts or speeds. */
const holdsGrid = ({n, e}, profile) => Math.max(profile[n]?.size, profile[e]?.size) > 180;

/** Between spaces, "Point name" is two titles over one column, and shifts every title after it. */
const fitsData = ({n, e, lat, lon}, guessed) =>
  Math.min(...[n, e, lat, lon].filter((column) => column >= 0)) === guessed.n;

const settleColumns = (header, titles, profile, separator) => {
  const titled = header?.columns ?? {};
  const guessed = guessColumns(profile);
  const named = hasPair(titled) && (separator !== ' ' || fitsData(titled, guessed));
  const axesNamed = named && header.axesNamed;
  const inOrder = titled.e < titled.n ? {...guessed, n: guessed.e, e: guessed.n} : guessed;
  const given = named ? titled : inOrder;
  const found = axesNamed ? given : withDegreesFound(given, profile, named);
  const columns = withLatitudeFirst(found, profile);
  if (!Object.values(columns).includes(0) && profile[0]?.filled) columns.name ??= 0;
  const geographic = columns.lat >= 0 && columns.lon >= 0 && !holdsGrid(columns, profile);
  const twoHeights = geographic || columns.h >= 0;
  const inTitles = hasPair(titled) ? titled : columns;
  return {
    columns: twoHeights ? withEllipsoidalHeight(columns, inTitles, titles) : columns,
    geographic,
    named,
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
 * whether the header settles the axes (`axesNamed`), and the `unit` that it names. A table that
 * seems to hold something `other` than coordinates gets no columns until the user chooses them.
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
  const other = otherContent(settled, profile, rows.slice(Math.max(0, start - 2), start));
  // Emlid Flow names its unit only in the name of the coordinate system.
  const system = sample[0]?.cells[titles?.indexOf('CS name')]?.split(' + ')[0];
  return {
    ...settled,
    ...(other && {other, columns: {}}),
    splitAngles: profile.map((_, column) => startsSplitAngle(profile, column)),
    firstRow:
      header && !pointsAbove
        ? header.index + (units ? 2 : 1)
        : firstUntitled(table, settled.columns, firstGood),
    titles,
    width,
    usualWidth: titles && separator !== ' ' ? titles.length : medianOf(widths),
    unit: unitIn(titles?.[n]) ?? unitIn(units?.[n]) ?? unitIn(system) ?? 'm',
  };
};

/** Gives `role` a column, or none. A role that had that column takes this role's old one. */
export const withColumn = (layout, role, column) => {
  const {columns} = layout;
  const rival = Object.keys(columns).find((other) => column != null && columns[other] === column);
  return {...layout, columns: {...columns, ...(rival && {[rival]: columns[role]}), [role]: column}};
};
