import {string} from 'yup';
import {parseTypedAngle, parseTypedNumber} from '../survey/typed.js';

// A message is `{key, params}`; the field translates it. Casting gives the stored form: trimmed
// text, or a decimal string, with null for a number that was left empty.
export const message = (key, params) => ({key, params});

export const REQUIRED = message('form.required');

export const optionalText = (max) =>
  string().trim().default('').max(max, message('form.tooLong', {max}));

export const requiredText = (max) => optionalText(max).required(REQUIRED);

const typed =
  (parse, unreadable) =>
  ({min = -1e9, max = 1e9, whole = false, optional = false} = {}) => {
    const unlessEmpty = (holds) => (value) => value == null || holds(Number(value));
    const schema = string()
      .nullable()
      .transform((text) => (text?.trim() ? (parse(text) ?? 'NaN') : null))
      .test('readable', message(unreadable), unlessEmpty(Number.isFinite))
      .test(
        'range',
        message('form.range', {min, max}),
        unlessEmpty((value) => !(value < min || value > max)),
      )
      .test(
        'whole',
        message('form.whole'),
        unlessEmpty((value) => !whole || !(value % 1)),
      );
    return optional ? schema.default(null) : schema.required(REQUIRED);
  };

/** Options: `min`, `max`, `whole` and `optional`. */
export const typedNumber = typed(parseTypedNumber, 'form.number');

/** Degrees, typed as `123 45 30` or as a decimal. Same options as `typedNumber`. */
export const typedAngle = typed(parseTypedAngle, 'form.angle');
