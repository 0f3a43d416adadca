export {createDeriver, DERIVED_FIELDS} from './deriver.js';
export * from './designs.js';
export {tipHeight} from './observations.js';
export * from './positions.js';
export {resolveFrame, undulationOf} from './resolve.js';
