import {decimal, flag, id, list, map, oneOf, optional, text} from './fields.js';

export const MAX_DESIGN_NAME = 140;

/** The most rows in each table of an alignment. Together they fit one record. */
export const MAX_ROWS = {elements: 1500, profile: 2000, crossFalls: 500, equations: 100, ips: 500};

/**
 * Stations here run on unbroken from the first element; `equations` turn them into the stations
 * that people read. A positive radius turns right. `crsId` is null for site coordinates.
 */
export const alignments = {
  scope: 'job',
  write: 'owner',
  fields: {
    name: text(MAX_DESIGN_NAME),
    crsId: optional(text(160)),
    // {type, startStation, length, start: {n, e}, azimuthRad, radius | startRadius, endRadius}
    elements: list(MAX_ROWS.elements),
    // {station, elev}, with {lengthIn, lengthOut} for a parabola or {radius} for a circle
    profile: list(MAX_ROWS.profile),
    // {station, left, right} in percent, negative where the road falls away from the centreline
    crossFalls: list(MAX_ROWS.crossFalls),
    // {station, ahead, decreasing}
    equations: list(MAX_ROWS.equations),
    // {n, e, radius, aIn, aOut}: the table that gave `elements`, kept so that it can be edited
    ips: optional(list(MAX_ROWS.ips)),
  },
};

const TARGET = {
  targetId: text(200),
  targetName: text(2 * MAX_DESIGN_NAME),
  // {crsId, n, e, elev}. A target that is a point of the job follows that point instead.
  design: map(4),
};

/** An entry of a job's stake list. */
export const stakeTargets = {scope: 'job', write: 'owner', fields: TARGET};

export const stakeRecords = {
  scope: 'job',
  write: 'owner',
  fields: {
    ...TARGET,
    pointId: id,
    kind: oneOf('point', 'line', 'road'),
    // {crsId, elements, profile, offset}: the stretch of a staked line beside the point
    line: optional(map(4)),

    // What the screen showed at the time. `currentStake` gives today's values.
    dN: decimal,
    dE: decimal,
    dH: optional(decimal),
    withinTol: flag,
  },
};
