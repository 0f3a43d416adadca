import {headerKey} from './header.js';
import {findPointHeader, hasPair} from './pointHeaders.js';

// Any text with two numbers in a row could be taken for a list of points. These are the tables
// that must not be.

const READINGS = new Set(
  `hz ha va vz za sd hd zenith azimuth bearing distance slopedistance horizontalangle
  station chainage offset 측점  수평각 연직각 천정각 방위각 거리 사거리 수평거리 이격거리`.split(
    /\s+/,
  ),
);

const namesReadings = (cells) => cells.filter((cell) => READINGS.has(headerKey(cell))).length >= 2;

/** Coordinates that are not round fit DDD.MMSS one time in three, so this many fit by no chance. */
const TELLING_ROWS = 8;

const isPackedAngle = ({figures}) => {
  const fitting = figures.filter((cell) => /^[1-3]?\d?\d[.,][0-5]\d[0-5]\d$/.test(cell));
  const telling = new Set(
    fitting.filter((cell) => !cell.endsWith('00')).map((cell) => cell.slice(-4, -1)),
  );
  return fitting.length >= 0.9 * figures.length && telling.size >= TELLING_ROWS;
};

const EARTH_RADIUS_M = {least: 6.35e6, most: 6.39e6};

const isEarthCentred = ([x, y, z]) => {
  const radius = Math.hypot(x?.size, y?.size, z?.size);
  return z?.size > 1e4 && radius > EARTH_RADIUS_M.least && radius < EARTH_RADIUS_M.most;
};

/** 'readings' or 'earthCentred' where these columns seem to hold that, and otherwise null. */
export const otherContent = ({columns: {n, e, elev}, named}, profile, rowsAbove) => {
  if (isEarthCentred([n, e, elev].map((column) => profile[column]))) return 'earthCentred';
  if (named || !(profile[e]?.size < 1e4)) return null;
  const hasAngles = profile.filter(isPackedAngle).length >= 2;
  return hasAngles || rowsAbove.some(({cells}) => namesReadings(cells)) ? 'readings' : null;
};

/** Between spaces a title may be several words, so only the order of the titles counts. */
const arrangementOf = (cells, separator) => {
  const columns = findPointHeader([{cells}])?.columns ?? {};
  if (!hasPair(columns)) return namesReadings(cells) ? 'readings' : null;
  const {n, e, lat, lon} = columns;
  return String(separator === ' ' ? [n < e, lat < lon] : [n, e, lat, lon]);
};

/**
 * Whether the last header among these rows of words starts a table of other columns than the
 * file's first, as in a report or in lists pasted together. Null where none is a header.
 */
export const startsOtherTable = (wordRows, {titles}, {separator}) => {
  const found = wordRows.map((cells) => arrangementOf(cells, separator)).filter(Boolean);
  if (found.length === 0) return null;
  const last = found.pop();
  const first = titles && arrangementOf(titles, separator);
  return first ? last !== first : last === 'readings';
};
