export * from './catalogue.js';
export * from './earth.js';
export * from './projection.js';
export * from './zones.js';
