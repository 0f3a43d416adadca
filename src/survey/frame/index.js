export {createDeriver, DERIVED_FIELDS} from './deriver.js';
export * from './designs.js';
export {tipHeight} from './observedPositions.js';
export * from './positions.js';
export {resolveFrame, undulationOf} from './resolve.js';
