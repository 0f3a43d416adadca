import {storedMetres} from '../../survey/decimal.js';
import {Problem} from '../../survey/problem.js';
import {METRES_IN} from '../../survey/units.js';

// Each unit turns a field's text into degrees (a number) or metres (a decimal string). A blank
// field is null, and anything else that is not a number is refused.

const NUMBER = /^[+-]?(?:\d{1,12}(?:\.\d{0,20})?|\.\d{1,20})$/;
const ALREADY_STORED = /^-?(?:0|[1-9]\d{0,8})(?:\.\d{1,6})?$/;

const field = (convert) => (text) => {
  const value = text?.trim();
  if (!value) return null;
  if (!NUMBER.test(value)) throw new Problem('rawFile.badNumber', {value: value.slice(0, 24)});
  return convert(value);
};

/** `ddd.mmss`, then decimals of a second. Writers that round up give 60 seconds. */
const fromPacked = (value) => {
  const [whole, fraction = ''] = value.split('.');
  const digits = fraction.padEnd(4, '0');
  const minutes = Number(digits.slice(0, 2));
  const seconds = Number(`${digits.slice(2, 4)}.${digits.slice(4)}`);
  if (minutes > 59 || seconds > 60) throw new Problem('rawFile.badAngle', {value});
  const size = Math.abs(Number(`${whole}.0`)) + minutes / 60 + seconds / 3600;
  return value[0] === '-' ? -size : size;
};

export const READ_ANGLE = {
  dms: field(fromPacked),
  degrees: field(Number),
  gon: field((value) => value * 0.9),
  mil: field((value) => (value * 360) / 6400),
};

export const READ_LENGTH = {
  metres: field((value) => (ALREADY_STORED.test(value) ? value : storedMetres(value))),
  feet: field((value) => storedMetres(METRES_IN.ft.times(value))),
  usFeet: field((value) => storedMetres(METRES_IN.usft.times(value))),
};

/** Digits with an implied decimal point: `withPoint('-0012345', 3)` is `-12.345`. */
export const withPoint = (digits, places) =>
  /^[+-]?\d{1,18}$/.test(digits) ? (digits / 10 ** places).toFixed(places) : `?${digits}`;

/** The stored form of a circle reading, from 0 up to 360. Null stays null. */
export const circleDegrees = (degrees) =>
  degrees == null ? null : (((degrees % 360) + 360) % 360).toFixed(9);

/** A direction as the digits `DDDMMSS`, with `secondPlaces` more for parts of a second. */
export const packedDigits = (degrees, secondPlaces = 0) => {
  const perSecond = 10 ** secondPlaces;
  const perDegree = 3600 * perSecond;
  const steps = Math.round(circleDegrees(Number(degrees)) * perDegree) % (360 * perDegree);
  const pad = (value, width) => String(Math.floor(value)).padStart(width, '0');
  return [
    pad(steps / perDegree, 3),
    pad((steps % perDegree) / (60 * perSecond), 2),
    pad(steps % (60 * perSecond), 2 + secondPlaces),
  ].join('');
};

/** A setting that a file declares. One that is unknown refuses the whole file. */
export const declared = (choices, value) => {
  if (Object.hasOwn(choices, value)) return choices[value];
  throw new Problem('rawFile.unknownUnit', {unit: String(value).slice(0, 24)});
};
