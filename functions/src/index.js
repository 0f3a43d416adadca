export * from './team/index.js';
export * from './sync/index.js';
export * from './recalculation/index.js';
export * from './report/index.js';
