import {storedMetres} from '../decimal.js';
import {elementsFromIps} from './ipTable.js';
import {byStation, SAME_STATION_M} from './search.js';

const startOf = ({elements}) => elements[0]?.startStation ?? '0';

export const isStartEquation = (alignment, {station}) =>
  station - startOf(alignment) < SAME_STATION_M;

/**
 * The alignment with its first peg reading `shown`. An equation at the start does it, so that the
 * profile and everything measured along the road stay where they are.
 */
export const withStartStation = (alignment, shown) => {
  const station = startOf(alignment);
  const later = alignment.equations.filter((equation) => !isStartEquation(alignment, equation));
  const moved = Math.abs(shown - station) >= SAME_STATION_M;
  return {
    ...alignment,
    equations: moved ? [{station, ahead: storedMetres(shown)}, ...later] : later,
  };
};

export const shownStart = (alignment) =>
  alignment.equations.find((equation) => isStartEquation(alignment, equation))?.ahead ??
  startOf(alignment);

export const withRows = (alignment, table, rows) => ({
  ...alignment,
  [table]: table === 'ips' ? rows : [...rows].sort(byStation),
});

/** The alignment with the elements of its IP table, if it has one. Throws what is wrong with it. */
export const withSolvedIps = (alignment) =>
  alignment.ips
    ? {...alignment, elements: elementsFromIps(alignment.ips, startOf(alignment))}
    : alignment;
