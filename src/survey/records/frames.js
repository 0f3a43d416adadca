import {decimal, id, integer, list, map, oneOf, optional, text} from './fields.js';

export const MAX_JOB_NAME = 100;
export const MAX_GEOID_NAME = 100;
export const MAX_CRS_ID = 100;
export const GEOID_KINDS = ['national', 'user', 'none'];

const FRAME_SETTINGS = {
  crsId: text(MAX_CRS_ID),
  geoidKind: oneOf(...GEOID_KINDS),
  geoidFileId: optional(id),
  localizationId: optional(id),
  localization: optional(map(8)),
};

/** A job holds its current frame whole, so that it never arrives without it. */
export const jobs = {
  scope: 'project',
  write: 'owner',
  conflicts: ['frameId', ...Object.keys(FRAME_SETTINGS)],
  fields: {
    name: text(MAX_JOB_NAME),
    frameId: id,
    ...FRAME_SETTINGS,
    antennaHeightM: decimal,
    hTolM: decimal,
    vTolM: decimal,
    stakeTolM: decimal,
    ruleProfile: optional(text(32)),
    ruleLimits: optional(map(16)),
  },
};

/** Every frame that a job has had. Undo goes back to `previousId`. */
export const frames = {
  scope: 'job',
  write: 'createOnly',
  fields: {
    ...FRAME_SETTINGS,
    previousId: optional(id),
    reason: oneOf('created', 'edited', 'localized', 'recalculated'),
    // Present where typed coordinates kept their numbers: the setups and designs that did.
    retagged: optional(list(20000)),
  },
};

/** With no project, a grid that is installed on this device. */
export const geoidFiles = {
  scope: 'project',
  write: 'owner',
  fields: {
    name: text(MAX_GEOID_NAME),
    kind: oneOf('national', 'user'),
    format: oneOf('grid-ascii', 'grid-binary'),
    bounds: map(4),
    spacing: decimal,
    lonSpacing: decimal,
    rows: integer,
    columns: integer,
    sha256: text(64),
    storagePath: id,
  },
};

/** How a project's latest recalculation stands. It has one, which each run takes over. */
export const recalculations = {
  scope: 'project',
  write: 'server',
  fields: {
    runId: id,
    crsId: text(MAX_CRS_ID),
    status: oneOf('running', 'done', 'failed'),
    pointsDone: integer,
    pointsTotal: integer,
  },
};
