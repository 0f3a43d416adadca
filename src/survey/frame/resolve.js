import {convertGrid, project, SITE_CRS_ID} from '../crs/index.js';
import {difference} from '../decimal.js';
import {undulationAt} from '../geoid/grid.js';
import {controlArea} from '../localization/controlArea.js';
import {applySimilarity, fitLocalization} from '../localization/fit.js';

// A job's `localization` is `{pairs, holdScale, site, controlCrsId, baseCrsId}`. Each pair keeps
// what was observed, `measured: {lat, lon, h}`, and what is known, `grid: {n, e, elev}`, so that it
// can be fitted again in any system and on any geoid.
//
// `controlCrsId` is the system that the job had when the control was entered. Control in that
// system is converted along with the job. With `site`, the numbers are the site's own and stay.

const NOWHERE = {n: null, e: null};

const isSite = ({crsId, localization}) => crsId === SITE_CRS_ID || Boolean(localization?.site);

/** The system that observations are projected in, before the localization. */
export const projectionOf = (settings) => {
  const {crsId, localization} = settings;
  // A scale held at 1 in one projection is not 1 in another, and site coordinates must not move.
  const keepsBase = crsId === SITE_CRS_ID || (isSite(settings) && localization.holdScale);
  return keepsBase ? (localization?.baseCrsId ?? null) : crsId;
};

/** N at a place: 0 with no geoid model, and null where the chosen model has no value. */
export const undulationOf = ({geoidKind, geoid}, place) => {
  if (geoidKind === 'none') return 0;
  return geoid ? undulationAt(geoid.grid, place) : null;
};

// With no geoid the vertical shift stands in for N, so only an ellipsoidal height can give it.
const measuredElevation = (model, {h, elev = null, ...place}) => {
  if (h != null) return difference(h, undulationOf(model, place));
  return model.geoidKind === 'none' ? null : elev;
};

/** A localization's pairs as plane coordinates, ready to be fitted. */
export const planePairs = (settings, geoid) => {
  const {crsId, geoidKind, localization} = settings;
  const known = (grid) =>
    isSite(settings) ? {n: grid.n, e: grid.e} : convertGrid(grid, localization.controlCrsId, crsId);
  return localization.pairs.map(({measured, grid, ...pair}) => ({
    ...pair,
    measured: {
      ...(project(projectionOf(settings), measured) ?? NOWHERE),
      elev: measuredElevation({geoidKind, geoid}, measured),
    },
    grid: {...(known(grid) ?? NOWHERE), elev: grid.elev},
  }));
};

const resolveLocalization = (settings, geoid) => {
  const pairs = planePairs(settings, geoid);
  const fit = fitLocalization(pairs, settings.localization);
  const {a, b, tE, tN} = fit.params;
  const placed = pairs.filter((pair) => pair.used && pair.measured.n != null);
  return {
    ...settings.localization,
    ...fit,
    id: settings.localizationId,
    plain: {a: a.toNumber(), b: b.toNumber(), tE: tE.toNumber(), tN: tN.toNumber()},
    area: controlArea(placed.map((pair) => applySimilarity(fit.params, pair.measured))),
  };
};

/**
 * Everything that turns an observation into a job's coordinates. `job` gives `crsId`, `geoidKind`
 * and `localization`; `geoid` is `{id, name, sha256, grid}`, or null while there is none to hand.
 * Two frames with the same `tag` give the same coordinates.
 */
export const resolveFrame = (job, geoid = null) => {
  const {crsId, geoidKind = 'none', localization = null, localizationId = null} = job;
  const settings = {crsId, geoidKind, localization, localizationId};
  const model = geoidKind === 'none' ? null : geoid;
  const site = isSite(settings);
  const gridCrsId = site && localization ? localization.controlCrsId : crsId;
  return {
    id: job.frameId ?? null,
    tag: [crsId, model?.sha256.slice(0, 12) ?? geoidKind, localizationId?.slice(-12)].join('|'),
    crsId,
    site,
    gridCrsId: gridCrsId === SITE_CRS_ID ? null : gridCrsId,
    projectionId: projectionOf(settings),
    geoidKind,
    geoid: model,
    localization: localization && resolveLocalization(settings, model),
  };
};
