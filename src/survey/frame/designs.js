import {convertGrid, project, SITE_CRS_ID, unproject} from '../crs/index.js';
import {entryOf} from '../lists.js';
import {MOST_SHIFT_IN_SYSTEM_M} from '../localization/fit.js';
import {roughDistance, storedPlace} from '../plane.js';
import {
  fromJobPosition,
  isLocalizedInPlan,
  isOnEarth,
  keyedCrsId,
  storedPlane,
  toJobPlane,
} from './positions.js';

// The ways from known coordinates in a system, `crsId`, to the job's and back.

const unchanged = (frame, crsId, {n, e}) => ({n, e});

const AS_THEY_ARE = {toJob: unchanged, toDesign: unchanged};

const BY_GRID = {
  toJob: (frame, crsId, position) => convertGrid(position, crsId, frame.gridCrsId),
  toDesign: (frame, crsId, position) => convertGrid(position, frame.gridCrsId, crsId),
};

const BY_LOCALIZATION = {
  toJob: (frame, crsId, {n, e}) => {
    const place = unproject(crsId, {n, e});
    return place && toJobPlane(frame, place);
  },
  toDesign: (frame, crsId, {n, e}) => {
    const place = fromJobPosition(frame, {n, e});
    return place && project(crsId, place);
  },
};

/** No site is this wide, so a way that lands so much further from the control is the wrong one. */
const OFF_SITE_M = 50_000;

const gapBetween = (from, to) => (to ? roughDistance(from, to) : Infinity);

const controlOf = (frame) => frame.localization.area.corners[0];

const usualWay = ({gridCrsId}, crsId) => {
  if (!gridCrsId) return BY_LOCALIZATION;
  return crsId === gridCrsId ? AS_THEY_ARE : BY_GRID;
};

/**
 * The usual way, and on a site another. There a system's name is borne both by its true coordinates
 * and by site coordinates that were entered under it before the job was localized.
 */
const listWays = (frame, crsId) => {
  const usual = usualWay(frame, crsId);
  if (!frame.site || !isLocalizedInPlan(frame)) return [usual];
  const control = controlOf(frame);
  const shiftM = gapBetween(control, BY_LOCALIZATION.toDesign(frame, crsId, control));
  if (shiftM <= MOST_SHIFT_IN_SYSTEM_M) return [AS_THEY_ARE];
  return [usual, usual === BY_LOCALIZATION ? AS_THEY_ARE : BY_LOCALIZATION];
};

const knownWays = new WeakMap();

const waysOf = (frame, crsId) => {
  if (crsId == null || crsId === SITE_CRS_ID || !isOnEarth(frame)) return [AS_THEY_ARE];
  const bySystem = entryOf(knownWays, frame, () => new Map());
  return entryOf(bySystem, crsId, () => listWays(frame, crsId));
};

const wayOf = (frame, crsId, position) => {
  const [usual, other] = waysOf(frame, crsId);
  if (!other || !position) return usual;
  const missBy = (way) => gapBetween(controlOf(frame), way.toJob(frame, crsId, position));
  const missM = missBy(usual);
  return missM > OFF_SITE_M && missM - missBy(other) > OFF_SITE_M ? other : usual;
};

const fromDesign = (frame, crsId, position) =>
  wayOf(frame, crsId, position).toJob(frame, crsId, position);

const stored = (plane) => ({n: storedPlane(plane?.n), e: storedPlane(plane?.e)});

/** A known place as `{crsId, n, e, elev}`, in the coordinates that it was given in. */
export const storedDesign = (frame, place) => {
  const {crsId, n, e} = place.design ?? {...place, crsId: keyedCrsId(frame)};
  return {crsId, ...storedPlace({n, e, elev: place.elev})};
};

/** Known coordinates in `crsId` (null for site coordinates) as the job's, in decimal strings. */
export const designToJob = (frame, crsId, position) => stored(fromDesign(frame, crsId, position));

/** The job's localized position in the coordinates of a design, of which `sample` is any point. */
export const jobToDesign = (frame, crsId, position, sample) =>
  stored(wayOf(frame, crsId, sample).toDesign(frame, crsId, position));

/**
 * `designToJob` in plain numbers, for drawing: a function of `{n, e}` that gives NaN for a place
 * off the projection. Null where the design needs no converting.
 */
export const designConverter = (frame, crsId) => {
  if (waysOf(frame, crsId).every((way) => way === AS_THEY_ARE)) return null;
  return (position) => {
    const plane = fromDesign(frame, crsId, position);
    return {n: Number(plane?.n), e: Number(plane?.e)};
  };
};

const BASE_M = 100;

/** Job metres per metre of `crsId`, at a position in the job. */
export const designToJobScale = (frame, crsId, position) => {
  const way = wayOf(frame, crsId);
  const from = way === AS_THEY_ARE ? null : way.toDesign(frame, crsId, position);
  if (!from) return 1;
  const ends = [0, BASE_M].map((dN) => way.toJob(frame, crsId, {n: from.n + dN, e: from.e}));
  return gapBetween(...ends) / BASE_M;
};
