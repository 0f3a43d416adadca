import {decimal, id, list, map, oneOf, optional, text} from './fields.js';
import {MAX_CRS_ID} from './frames.js';
import {MAX_NAME} from './points.js';

export const MAX_SIGHTS = 16;
export const MAX_CHECKS = 20;

/**
 * One standing of a total station. A place in it is `{name, pointId}` for a point of the job, or
 * `{name, crsId, n, e, elev}` for values from elsewhere.
 */
export const setups = {
  scope: 'job',
  write: 'owner',
  conflicts: true,
  fields: {
    name: text(MAX_NAME),
    method: oneOf('known', 'resection'),
    instrumentHeightM: decimal,
    // The place under the instrument. A resection has none.
    station: optional(map(6)),
    // Readings, each with its `target` place and its `use`: 'all', 'plan' (no height) or 'none'.
    sights: list(MAX_SIGHTS),
    // `{deg, crsId, n, e}`: the azimuth of the first sight, and the grid and spot it was given for.
    azimuth: optional(map(4)),
    // Takes the place of the job's ground-to-grid scale, in the grid that it was given for.
    fixedScale: optional(decimal),
    scaleCrsId: optional(text(MAX_CRS_ID)),
    // Later readings to the backsight, each with its `sightIndex` and time `at`, oldest first.
    checks: optional(list(MAX_CHECKS)),
    instrument: optional(text(64)),
    importId: optional(id),
  },
};
