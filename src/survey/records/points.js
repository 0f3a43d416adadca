import {decimal, flag, id, integer, list, map, oneOf, optional, text} from './fields.js';

export const MAX_NAME = 64;
export const MAX_CODE = 128;
export const MAX_NOTE = 1000;
export const MAX_REPEATS = 19;
export const MAX_RAW_CHARACTERS = 400_000;

export const points = {
  scope: 'job',
  write: 'owner',
  conflicts: true,
  fields: {
    name: text(MAX_NAME),
    code: text(MAX_CODE),
    note: optional(text(MAX_NOTE)),
    kind: oneOf('topo', 'xsection', 'staked', 'control', 'reference', 'check'),
    solution: oneOf('fixed', 'float', 'dgps', 'single', 'ts', 'keyed'),
    hPrecM: optional(decimal),
    vPrecM: optional(decimal),
    epochs: optional(integer),

    // What was observed. Everything in the next group is derived from these.
    observation: map(32),
    repeats: optional(list(MAX_REPEATS)),
    useMean: optional(flag),
    shift: optional(map(3)),

    n: optional(decimal),
    e: optional(decimal),
    h: optional(decimal),
    elev: optional(decimal),
    lat: optional(decimal),
    lon: optional(decimal),
    noElev: optional(text(32)),
    frameTag: text(160),

    // Where it lies on a road.
    station: optional(decimal),
    offset: optional(decimal),
    section: optional(map(8)),

    line: optional(map(8)),
    check: optional(map(16)),
    answers: optional(map(8)),
    importId: optional(id),
  },
};

/** The sentences or replies behind a point, exactly as the instrument sent them. */
export const rawObservations = {
  scope: 'job',
  write: 'createOnly',
  fields: {pointId: optional(id), nmea: text(MAX_RAW_CHARACTERS), receivedAt: integer},
};
