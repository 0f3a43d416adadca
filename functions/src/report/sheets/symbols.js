import {SYMBOLS} from '../../../../src/survey/plan/symbols.js';

const MM_PER_SCREEN_POINT = 0.18;
const SPOT = [0.12, 0.3];
const ROUND = {dot: SPOT, circle: [0.75]};

const spotsOf = (path) =>
  Array.from({length: path.length / 2}, (_, i) => ({
    x: path[2 * i] * MM_PER_SCREEN_POINT,
    y: -path[2 * i + 1] * MM_PER_SCREEN_POINT,
  }));

/** A symbol of the screen's plan in millimetres: its `paths`, and the `radii` of its circles. */
export const symbolShape = (name) =>
  ROUND[name]
    ? {paths: [], radii: ROUND[name]}
    : {paths: SYMBOLS[name].paths.map(spotsOf), radii: []};
