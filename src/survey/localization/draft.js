import {combinedScale, convertGrid, groundCrsId, SITE_CRS_ID} from '../crs/index.js';
import {Decimal, storedMetres} from '../decimal.js';
import {planePairs, projectionOf} from '../frame/resolve.js';
import {diagnose} from './diagnosis.js';
import {fitLocalization, fitObstacle, MOST_SHIFT_IN_SYSTEM_M} from './fit.js';

// A draft is a localization being put together: `{pairs, holdScale, site, controlCrsId}`, where
// `site` is null until the user has said whose coordinates the known ones are.

export const EMPTY_DRAFT = {pairs: [], holdScale: false, site: null, controlCrsId: null};

/** A localization, of this job or another, with its known coordinates as `frame` would give them. */
export const draftIn = (frame, draft) => {
  const from = draft.controlCrsId;
  const to = frame.gridCrsId ?? SITE_CRS_ID;
  if (from === to) return draft;
  if (draft.site || from == null || [from, to].includes(SITE_CRS_ID)) {
    return {...draft, controlCrsId: to};
  }
  const convert = (pair) => {
    const {n, e} = convertGrid(pair.grid, from, to) ?? pair.grid;
    return {...pair, grid: {...pair.grid, n: storedMetres(n), e: storedMetres(e)}};
  };
  return {...draft, controlCrsId: to, pairs: draft.pairs.map(convert)};
};

const settingsFor = (frame, {pairs, holdScale, site, controlCrsId}) => {
  const inSite = frame.crsId === SITE_CRS_ID;
  const baseCrsId = inSite ? groundCrsId(pairs[0].measured) : frame.crsId;
  return {
    crsId: frame.crsId,
    geoidKind: frame.geoidKind,
    localization: {pairs, holdScale, controlCrsId, baseCrsId, site: mustBeSite(frame) || site},
  };
};

/** True where the known coordinates cannot be in the job's system. */
export const mustBeSite = (frame) => frame.gridCrsId !== frame.crsId;

/** Why the draft cannot be computed yet, as a key under `localization.cannot`, or null. */
export const draftObstacle = (frame, draft) =>
  fitObstacle(draft.pairs.length > 0 ? planePairs(settingsFor(frame, draft), frame.geoid) : []);

/** Fits a draft: `{pairs (on the plane), fit, fault, suspect, localization (to apply)}`. */
export const computeDraft = (frame, draft) => {
  const settings = settingsFor(frame, draft);
  const pairs = planePairs(settings, frame.geoid);
  const fit = fitLocalization(pairs, draft);
  const {measured} = draft.pairs[pairs.findIndex((pair) => pair.used && pair.measured.n != null)];
  const groundScale = combinedScale(projectionOf(settings), measured);
  const isFar = Decimal.hypot(fit.params.shiftN, fit.params.shiftE).gt(MOST_SHIFT_IN_SYSTEM_M);
  return {
    pairs,
    fit,
    ...diagnose(pairs, fit, {holdScale: draft.holdScale, groundScale}),
    localization: {...settings.localization, site: settings.localization.site ?? isFar},
  };
};
