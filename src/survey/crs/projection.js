import proj4 from 'proj4';
import {entryOf} from '../lists.js';
import {toRadians} from '../plane.js';
import {Problem} from '../problem.js';
import {crsById} from './catalogue.js';
import {ELLIPSOIDS, heightFactor, normalRadiusM} from './earth.js';

// Transverse Mercator by proj4's sixth-order Krüger series, within 0.1 mm of PROJ in and around a
// zone. Latitudes and longitudes are always on the GNSS datum, in degrees. Results are plain
// numbers, and null for a place that the projection cannot show, a quarter of the globe away.

const projections = new Map();

const buildProjection = (crsId) => {
  const crs = crsById(crsId);
  if (!crs?.ellipsoid) throw new Problem('crs.unknown', {id: crsId});
  const {a, rf, toWgs84} = ELLIPSOIDS[crs.ellipsoid];
  const definition = [
    `+proj=tmerc +lat_0=${crs.lat0} +lon_0=${crs.lon0} +k_0=${crs.k0}`,
    `+x_0=${crs.falseE} +y_0=${crs.falseN} +a=${a} +rf=${rf}`,
    toWgs84 ? `+towgs84=${toWgs84}` : '',
  ].join(' ');
  return {crs, shifted: Boolean(toWgs84), converter: proj4(definition)};
};

const projectionOf = (crsId) => entryOf(projections, crsId, buildProjection);

/** The ellipsoidal height `h` matters only across a datum shift. */
export const project = (crsId, {lat, lon, h}) => {
  const [e, n] = projectionOf(crsId).converter.forward([Number(lon), Number(lat), Number(h ?? 0)]);
  return Number.isFinite(n + e) ? {n, e} : null;
};

const invert = (converter, n, e) => {
  const [lon, lat] = converter.inverse([e, n]);
  return Number.isFinite(lat + lon) ? {lat, lon} : null;
};

export const unproject = (crsId, {n, e, h}) => {
  const {converter, shifted} = projectionOf(crsId);
  const first = invert(converter, Number(n), Number(e));
  if (!shifted || !first) return first;
  // proj4 takes the height as above the old ellipsoid. One correction makes this undo `project`.
  const back = project(crsId, {...first, h});
  return back && invert(converter, 2 * Number(n) - back.n, 2 * Number(e) - back.e);
};

/** The same place in another system. Within one system, the values come back as they were given. */
export const convertGrid = ({n, e}, fromCrsId, toCrsId) => {
  if (fromCrsId === toCrsId || n == null) return {n, e};
  const place = unproject(fromCrsId, {n, e});
  return place && project(toCrsId, place);
};

const HALF_SPAN_DEG = 0.001;

/**
 * Grid metres per ground metre at a place. It is measured along a short piece of the parallel, so
 * that it takes in what a datum shift does to lengths.
 */
export const combinedScale = (crsId, {lat, lon, h}) => {
  const [west, east] = [-1, 1].map((side) =>
    project(crsId, {lat, lon: Number(lon) + side * HALF_SPAN_DEG, h}),
  );
  const parallelRadiusM = normalRadiusM(lat) * Math.cos(toRadians(lat));
  const groundM = parallelRadiusM * toRadians(2 * HALF_SPAN_DEG) * heightFactor({lat, h});
  return Math.hypot(east.n - west.n, east.e - west.e) / groundM;
};
