import {readDegrees} from './angles.js';

export const middleOf = (values) => [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;

export const describeColumn = (rows, column, number) => {
  const cells = rows.map((row) => row.cells[column]).filter(Boolean);
  const figures = cells.filter((cell) => readDegrees(cell, number) !== null);
  const values = figures.map((cell) => Math.abs(readDegrees(cell, number)));
  const fine = figures.filter((cell) => /[.,]\d{5}|\d[°˚도 :-]+\d+['′분 :-]/.test(cell));
  return {
    filled: cells.length > 0,
    numeric: figures.length > cells.length / 2,
    whole: figures.every((cell) => /^[NSEW]?\d+([.,]0)?$/.test(cell)),
    size: middleOf(values),
    // Degrees are written finely, and one survey spans few of them.
    angular:
      fine.length > figures.length / 2 &&
      Math.max(...values) <= 180 &&
      Math.max(...values) - Math.min(...values) < 6,
  };
};

/** A point number or a running number, as opposed to the first coordinate. */
const isCounter = (profile, column) => {
  const [own, next, third, fourth] = profile.slice(column, column + 4);
  if (!third?.numeric || own.angular) return false;
  const pairFollows = (next.angular && third.angular) || (own.size < 1e5 && third.size > 1e5);
  if (pairFollows || column > 0) return pairFollows;
  const heightFollowsPair = own.size > 1e5 && next.size > 1e5 && third.size < 1e4;
  return !heightFollowsPair && (own.whole || Boolean(fourth?.numeric));
};

/** Roles for columns that have no names, from what `describeColumn` found in each. */
export const guessColumns = (profile) => {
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
