import {typedAngle, typedNumber} from './validation.js';

const FARTHEST_M = 100000;

const RULES = {
  angle: typedAngle({min: 0, max: 360}),
  length: typedNumber({min: 0.001, max: FARTHEST_M}),
  signed: typedNumber({min: -FARTHEST_M, max: FARTHEST_M}),
  offset: typedNumber({min: -FARTHEST_M, max: FARTHEST_M, optional: true}),
  rise: typedNumber({min: -10000, max: 10000, optional: true}),
};

/** `values` is null until every input holds. One that is still empty has no error. */
export const readInputs = (inputs, typed) => {
  const values = {};
  const errors = {};
  for (const [name, kind] of Object.entries(inputs)) {
    try {
      values[name] = RULES[kind].validateSync(typed[name] ?? '');
    } catch (error) {
      errors[name] = typed[name]?.trim() ? error.errors[0] : null;
    }
  }
  return {values: Object.keys(errors).length === 0 ? values : null, errors};
};
