import {SYMBOLS} from '../survey/plan/symbols.js';

/** Paths are written in whole fractions of a point, since integers turn into text much faster. */
export const PATH_UNITS = 8;

const whole = (value) => Math.round(value * PATH_UNITS);

export const strokePath = (paths) => paths.map((path) => `M${path.map(whole).join(' ')}`).join('');

/** A symbol as relative moves, to follow a move to its point. */
const outlineOf = ({paths}) => {
  let last = [0, 0];
  const stepsOf = (path) => {
    const values = path.map(whole);
    const steps = values.map((value, i) => value - (i < 2 ? last[i] : values[i - 2]));
    last = values.slice(-2);
    return `m${steps.join(' ')}`;
  };
  return paths.map(stepsOf).join('');
};

/** `{d, weight}` for one symbol at each of `spots`. */
export const markPath = ({symbol: name, spots}) => {
  const symbol = Object.hasOwn(SYMBOLS, name) ? SYMBOLS[name] : SYMBOLS.dot;
  const outline = outlineOf(symbol);
  const parts = [];
  for (let i = 0; i < spots.length; i += 2) {
    parts.push(`M${whole(spots[i])} ${whole(spots[i + 1])}${outline}`);
  }
  return {d: parts.join(''), weight: symbol.weight};
};
