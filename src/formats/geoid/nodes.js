import {NO_DATA, UNITS_PER_METRE} from '../../survey/geoid/grid.js';
import {Problem} from '../../survey/problem.js';

export const MAX_NODES = 4_000_000;

// The geoid is nowhere 110 m from the ellipsoid. Values from 999 up are "no data" in every format.
const MAX_UNDULATION_M = 150;
const LEAST_NO_DATA_M = 999;
const SLACK_DEG = 1e-4;

export const toNode = (metres) => {
  const size = Math.abs(metres);
  if (size <= MAX_UNDULATION_M) return Math.round(metres * UNITS_PER_METRE);
  if (size < LEAST_NO_DATA_M) throw new Problem('geoidFile.notUndulation', {value: metres});
  return NO_DATA;
};

/** A grid with no data yet. Its west edge is brought into −180…180. */
export const emptyGrid = ({south, west, latStep, lonStep, rows, columns}) => {
  const counts = [rows, columns].every((count) => Number.isInteger(count) && count >= 2);
  if (!counts || !(latStep > 0 && lonStep > 0) || !Number.isFinite(south + west)) {
    throw new Problem('geoidFile.badHeader');
  }
  const north = south + (rows - 1) * latStep;
  const overshoots = [-90 - south, north - 90, Math.abs(west) - 360, (columns - 1) * lonStep - 360];
  if (Math.max(...overshoots) > SLACK_DEG) throw new Problem('geoidFile.notDegrees');
  if (rows * columns > MAX_NODES) throw new Problem('geoidFile.tooManyNodes');
  return {
    south,
    west: west >= 180 ? west - 360 : west,
    latStep,
    lonStep,
    rows,
    columns,
    nodes: new Int32Array(rows * columns).fill(NO_DATA),
  };
};
