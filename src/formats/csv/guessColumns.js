import {medianOf} from '../../survey/numbers.js';
import {readDegrees} from './angles.js';

/** `10:07:28`, `12-05-17` and `1-2-3` pass for angles, but without a header they are none. */
const CLOCK_OR_NAME = /^\d+[-:]\d+(?:[-:]\d+)?$/;

export const describeColumn = (rows, column, number) => {
  const cells = rows.map((row) => row.cells[column]).filter(Boolean);
  const isFigure = (cell) => !CLOCK_OR_NAME.test(cell) && readDegrees(cell, number) !== null;
  const figures = cells.filter(isFigure);
  const values = figures.map((cell) => Math.abs(readDegrees(cell, number)));
  const mostly = (form) => figures.filter((cell) => form.test(cell)).length > figures.length / 2;
  const sexagesimal = mostly(/\d[°˚도 :-]+\d+['′분 :-]/);
  const most = Math.max(...values);
  return {
    figures,
    filled: cells.length > 0,
    numeric: figures.length > cells.length / 2,
    whole: figures.every((cell) => /^[NSEW-]?\d+([.,]0)?$/.test(cell)),
    toMillimetres: mostly(/[.,]\d{3}/),
    sexagesimal,
    size: medianOf(values),
    most,
    // Degrees are written finely, and one survey spans few of them.
    angular: (sexagesimal || mostly(/[.,]\d{5}/)) && most <= 180 && most - Math.min(...values) < 6,
  };
};

/** Degrees, minutes and seconds, each in a column of its own. */
export const startsSplitAngle = (profile, column) =>
  [180, 59, 60].every((limit, part) => {
    const own = profile[column + part];
    return own?.numeric && own.most <= limit && (own.whole || part === 2);
  });

/** A letter for the hemisphere may stand between the two. */
const splitDegrees = (profile) => {
  const starts = (at) => startsSplitAngle(profile, at) && !profile[at + 2].whole;
  const lat = profile.findIndex((_, at) => starts(at) && [at + 3, at + 4].some(starts));
  return lat < 0 ? null : {lat, lon: [lat + 3, lat + 4].find(starts)};
};

const hasFractions = (column) => column?.numeric && !column.whole;

/** A point number, a running number or a code, as opposed to the first coordinate. */
const isCounter = (profile, column) => {
  const [own, next, third, fourth] = profile.slice(column, column + 4);
  if (!third?.numeric || own.angular) return false;
  const pairFollows = (next.angular && third.angular) || (own.size < 1e5 && third.size > 1e5);
  if (pairFollows || (own.whole && [next, third, fourth].every(hasFractions))) return true;
  const heightFollowsPair = own.size > 1e5 && next.size > 1e5 && third.size < 1e4;
  if (column > 0 || heightFollowsPair) return false;
  return own.whole || (own.toMillimetres ? hasFractions(fourth) : fourth?.numeric);
};

const plainPair = (profile) => {
  const n = profile.findIndex((own, column) => {
    const next = profile[column + 1];
    const alike = own.numeric && next?.numeric && own.sexagesimal === next.sexagesimal;
    return alike && !isCounter(profile, column);
  });
  return n < 0 ? null : {n, e: n + 1};
};

/** Roles for columns that have no names, from what `describeColumn` found in each. */
export const guessColumns = (profile) => {
  const columns = splitDegrees(profile) ?? plainPair(profile);
  if (!columns) return {};
  const {n, e, lat, lon} = columns;
  const [first, after] = n >= 0 ? [n, e + 1] : [lat, 2 * lon - lat];
  if (profile[after]?.numeric) columns.elev = after;
  columns.name = profile.slice(0, first).findIndex(({filled}) => filled);
  const isFree = (at) => at !== columns.name && (at < first || at >= after);
  columns.code = profile.findIndex((own, at) => own.filled && !own.numeric && isFree(at));
  return Object.fromEntries(Object.entries(columns).filter(([, column]) => column >= 0));
};
