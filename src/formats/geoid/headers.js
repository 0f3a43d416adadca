import {Problem} from '../../survey/problem.js';
import {parseTypedAngle} from '../../survey/typed.js';
import {METRES_IN} from '../../survey/units.js';

// Each of these gives where the nodes lie: `{south, west, latStep, lonStep, rows, columns}`.

// Headers round their step, so the true one comes from the bounds and the number of cells.
const cellsBetween = (min, max, step) => {
  const cells = Math.round((max - min) / step);
  const agrees = Math.abs((max - min) / step - cells) < 0.25;
  if (!agrees) throw new Problem('geoidFile.badHeader');
  return {cells, step: (max - min) / cells};
};

/** GRAVSOFT: the outermost nodes and the two steps. */
export const griLayout = ([south, north, west, east, latStep, lonStep]) => {
  const lat = cellsBetween(south, north, latStep);
  const lon = cellsBetween(west, east, lonStep);
  return {
    south,
    west,
    latStep: lat.step,
    lonStep: lon.step,
    rows: lat.cells + 1,
    columns: lon.cells + 1,
  };
};

/** ESRI: values belong to the centres of cells, and the origin is a corner or a centre. */
export const ascLayout = (fields) => {
  const number = (key, fallback) => Number(fields.get(key) ?? fallback);
  const latStep = number('dy', fields.get('cellsize'));
  const lonStep = number('dx', fields.get('cellsize'));
  return {
    south: number('yllcenter', number('yllcorner') + latStep / 2),
    west: number('xllcenter', number('xllcorner') + lonStep / 2),
    latStep,
    lonStep,
    rows: number('nrows'),
    columns: number('ncols'),
    noData: number('nodata_value'),
  };
};

// ISG bounds are either the outermost nodes or the edges of their cells. The count tells which.
const isgAxis = (fields, axis, count) => {
  const degrees = (key) => Number(parseTypedAngle(fields.get(key)) ?? NaN);
  const min = degrees(`${axis} min`);
  const {cells, step} = cellsBetween(min, degrees(`${axis} max`), degrees(`delta ${axis}`));
  if (cells !== count && cells !== count - 1) throw new Problem('geoidFile.badHeader');
  return {first: cells === count ? min + step / 2 : min, step};
};

export const isgValues = (fields) => ({
  noData: Number(fields.get('nodata')),
  metresPerUnit: /^feet/i.test(fields.get('data units') ?? fields.get('units'))
    ? METRES_IN.ft.toNumber()
    : 1,
});

/** The International Service for the Geoid's format, versions 1 and 2. */
export const isgLayout = (fields) => {
  if (fields.get('coord type') === 'projected') throw new Problem('geoidFile.notDegrees');
  if (/S-to-N|E-to-W/i.test(fields.get('data ordering'))) throw new Problem('geoidFile.badHeader');
  const rows = Number(fields.get('nrows'));
  const columns = Number(fields.get('ncols'));
  const lat = isgAxis(fields, 'lat', rows);
  const lon = isgAxis(fields, 'lon', columns);
  return {south: lat.first, west: lon.first, latStep: lat.step, lonStep: lon.step, rows, columns};
};
