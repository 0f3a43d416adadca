import {Decimal} from './decimal.js';

const WORST_FIRST = ['single', 'dgps', 'float', 'fixed', 'ts', 'keyed'];

/** A point's first observation and those added to it since. */
export const observationsOf = (point) => [point.observation, ...(point.repeats ?? [])];

/** The pole or target height that an observation was made with; null for a keyed one. */
export const poleHeightOf = (observation) =>
  observation.poleHeightM ?? observation.targetHeightM ?? null;

export const isCheck = (point) => point.kind === 'check';

const worstPrecision = (a, b) => (a == null || b == null ? null : Decimal.max(a, b).toString());

/** The patch that adds `reading` to a point, which is then as good as its worst observation. */
export const withRepeat = (point, reading, useMean) => ({
  repeats: [...(point.repeats ?? []), reading.observation],
  useMean,
  solution: WORST_FIRST.find((each) => each === point.solution || each === reading.solution),
  hPrecM: worstPrecision(point.hPrecM, reading.hPrecM),
  vPrecM: worstPrecision(point.vPrecM, reading.vPrecM),
  epochs: (point.epochs ?? 0) + (reading.epochs ?? 0),
});
