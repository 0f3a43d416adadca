import {
  combinedScale,
  crsById,
  hasDatumShift,
  project,
  SITE_CRS_ID,
  unproject,
} from '../crs/index.js';
import {dec, storedMetres} from '../decimal.js';
import {isOutsideArea} from '../localization/controlArea.js';
import {applySimilarity} from '../localization/fit.js';
import {undulationOf} from './resolve.js';

export const isLocalizedInPlan = (frame) => frame.localization?.planCount > 0;

export const isOnEarth = (frame) => frame.crsId !== SITE_CRS_ID || isLocalizedInPlan(frame);

/** True while the frame cannot place a GNSS position well enough to store or stake it. */
export const needsLocalization = (frame) =>
  !isLocalizedInPlan(frame) && (frame.crsId === SITE_CRS_ID || hasDatumShift(frame.crsId));

/** The tag for coordinates that are typed in this job: its system, or null for site coordinates. */
export const keyedCrsId = (frame) => (frame.site ? null : frame.crsId);

export const isOutsideControl = (frame, place) =>
  Boolean(frame.localization) && place.n != null && isOutsideArea(frame.localization.area, place);

const without = (noElev) => ({elev: null, noElev});

/** `elev = h − N + dH`, or the reason why there is none. */
export const elevationOf = (frame, place) => {
  const dH = frame.localization?.params.dH;
  if (place.h == null) return without('noHeight');
  if (frame.geoidKind === 'none' && !dH) return without('noGeoid');
  const undulation = undulationOf(frame, place);
  if (undulation == null) return without(frame.geoid ? 'outsideGeoid' : 'geoidMissing');
  const elev = dec(place.h).minus(undulation.toFixed(6));
  return {elev: storedMetres(dH ? elev.plus(dH) : elev), noElev: null};
};

export const toJobPlane = (frame, place) => {
  const projected = isOnEarth(frame) ? project(frame.projectionId, place) : null;
  return projected && isLocalizedInPlan(frame)
    ? applySimilarity(frame.localization.params, projected)
    : projected;
};

// A projection's plain result needs no arithmetic, so it is rounded without the cost of a decimal.
export const storedPlane = (value) =>
  typeof value === 'number' ? String(Math.round(value * 1e6) / 1e6) : storedMetres(value);

/** A place on the GNSS datum in the job's coordinates, as decimal strings or null. */
export const toJobPosition = (frame, place) => {
  const plane = toJobPlane(frame, place);
  const {elev, noElev} = elevationOf(frame, place);
  return {
    n: storedPlane(plane?.n),
    e: storedPlane(plane?.e),
    h: storedMetres(place.h),
    elev,
    noElev,
  };
};

const undoSimilarity = ({a, b, tE, tN}, {n, e, h}) => ({
  n: (a * (n - tN) - b * (e - tE)) / (a * a + b * b),
  e: (a * (e - tE) + b * (n - tN)) / (a * a + b * b),
  h,
});

/** `{lat, lon}` as plain numbers, or null in site coordinates that have no localization. */
export const fromJobPosition = (frame, position) => {
  if (!isOnEarth(frame) || position.n == null) return null;
  const {localization, projectionId} = frame;
  return unproject(
    projectionId,
    localization ? undoSimilarity(localization.plain, position) : position,
  );
};

const heightFromElevation = (frame, place, elev) =>
  elev == null
    ? 0
    : Number(elev) + (undulationOf(frame, place) ?? 0) - Number(frame.localization?.params.dH ?? 0);

// The named systems all have their 0, 0 out at sea or far outside the zone.
const ASSUMED_WITHIN_M = 30_000;

/** True for coordinates such as 1000, 5000 that were made up in a job left in its default system. */
const isAssumed = (frame, {n, e}) =>
  !isLocalizedInPlan(frame) &&
  crsById(frame.crsId).epsg != null &&
  Math.hypot(n, e) < ASSUMED_WITHIN_M;

/** Job metres per ground metre, as a plain number: 1 for site coordinates with no localization. */
export const groundToGridScale = (frame, position) => {
  const place = isAssumed(frame, position) ? null : fromJobPosition(frame, position);
  if (!place) return 1;
  const h = position.h ?? heightFromElevation(frame, place, position.elev);
  const localScale = Number(frame.localization?.params.scale ?? 1);
  return combinedScale(frame.projectionId, {...place, h}) * localScale;
};
