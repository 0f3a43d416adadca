import {MAX_CODE, MAX_NAME} from '../survey/records/points.js';
import {optionalText, requiredText, typedNumber} from './validation.js';

const gridValue = typedNumber({min: -2e7, max: 2e7});

export const NAME_INPUTS = {name: requiredText(MAX_NAME), code: optionalText(MAX_CODE)};

export const COORDINATE_INPUTS = {
  n: gridValue,
  e: gridValue,
  elev: typedNumber({min: -12_000, max: 12_000, optional: true}),
};
