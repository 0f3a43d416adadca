import {Problem} from '../../survey/problem.js';
import {ANGLE_UNITS, LENGTH_UNITS, withPoint} from './units.js';

// A word is two digits of index, four of information (the last is the unit), a sign, and eight or
// sixteen characters of data.
const HEADER = 7;
const UNIT_AT = 5;
const WORD = /\d\d[\d. ]{4}[+-](?:.{8}(?= +\d\d[\d. ]{4}[+-]|\s*$)|.{16}(?= |$))/g;
const NOT_MEASURED = /^[+-]0*(?:-+|\.+)$/;

const {dms, degrees, gon, mil} = ANGLE_UNITS;
const {metres, feet} = LENGTH_UNITS;
const ANGLES = {2: [gon, 5], 3: [degrees, 5], 4: [dms, 5], 5: [mil, 4]};
const LENGTHS = {
  '.': [metres, 3],
  0: [metres, 3],
  1: [feet, 3],
  6: [metres, 4],
  7: [feet, 4],
  8: [metres, 5],
};

/** The words of a line, by index. A line with anything else in it is refused as damaged. */
export const gsiWords = (line) => {
  const words = new Map();
  let length = line[0] === '*' ? 0 : -1;
  for (const word of line.match(WORD) ?? []) {
    const index = Number(word.slice(0, 2));
    const isLongIndex = word[2] !== '.' && index !== 11 && index !== 41;
    if (!isLongIndex) words.set(index, word);
    length += word.length + 1;
  }
  if (length !== line.length && /[^* ]/.test(line.replace(WORD, ''))) {
    throw new Problem('rawFile.damagedLine');
  }
  return words;
};

const measure = (units) => (word) => {
  if (word === undefined) return null;
  const digits = word.slice(HEADER - 1);
  if (NOT_MEASURED.test(digits)) return null;
  const unit = units[word[UNIT_AT]];
  if (!unit) throw new Problem('rawFile.unknownUnit', {unit: word.slice(0, HEADER - 1)});
  return unit[0](withPoint(digits, unit[1]));
};

export const gsiAngle = measure(ANGLES);

export const gsiLength = measure(LENGTHS);

export const gsiText = (word) => word?.slice(HEADER).replace(/^[0 ]+(?=.)/, '') ?? null;

/** Word 58, or the second number of word 51, which is in millimetres. */
export const gsiPrismConstant = (words) => {
  if (words.has(58)) return gsiLength(words.get(58));
  const millimetres = words.get(51)?.match(/\d([+-]\d{3})$/);
  return millimetres ? withPoint(millimetres[1], 3) : null;
};
