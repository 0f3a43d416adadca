// Every function loads all of this when it starts, so long work is imported only when it is called.
export * from './team/index.js';
export * from './sync/index.js';
export * from './recalculation/index.js';
export * from './report/index.js';
