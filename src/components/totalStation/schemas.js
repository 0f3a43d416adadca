import {mixed} from 'yup';
import {REQUIRED, typedAngle, typedNumber} from '../../utils/validation.js';

export const CIRCLE = typedAngle({min: 0, max: 360});
export const INSTRUMENT_HEIGHT = typedNumber({min: -10, max: 10});
export const TARGET_HEIGHT = typedNumber({min: -20, max: 20});
export const PRISM_MM = typedNumber({min: -99.9, max: 99.9, optional: true});
export const PLACE = mixed().required(REQUIRED);
