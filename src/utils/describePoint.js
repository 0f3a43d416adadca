import {formatMetres} from './format.js';

/** The elevation, or where there is none but `h` is known, `h` under its own name. */
export const heightOf = (t, place) =>
  place?.elev == null && place?.h != null
    ? {label: t('coordinate.h'), short: 'h', value: formatMetres(place.h)}
    : {label: t('coordinate.elev'), short: 'Z', value: formatMetres(place?.elev)};

/** Coordinates as one line, which wraps only between them. */
export const describePlace = (t, place) => {
  const {short, value} = heightOf(t, place);
  return [
    ['N', formatMetres(place.n)],
    ['E', formatMetres(place.e)],
    [short, value],
  ]
    .map((part) => part.join('\u00A0'))
    .join('  ');
};

export const matchingPoints = (points, query) => {
  const text = query.trim().toLowerCase();
  if (!text) return points;
  return points.filter(
    ({name, code}) => name.toLowerCase().includes(text) || code?.toLowerCase().includes(text),
  );
};
