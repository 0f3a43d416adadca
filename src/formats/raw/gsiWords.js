import {Problem} from '../../survey/problem.js';
import {READ_ANGLE, READ_LENGTH, withPoint} from './units.js';

// A word is two digits of index, four of information (the last is the unit), a sign, and eight or
// sixteen characters of data.
const HEADER = 7;
const UNIT_AT = 5;
const WORD_START = /^\d\d[\d. ]{4}[+-]/;
const BETWEEN_WORDS = /\s\*?(?=\d\d[\d. ]{4}[+-])/;
const NOT_MEASURED = /^[+-]0*(?:-+|\.+)$/;

const {dms, degrees, gon, mil} = READ_ANGLE;
const {metres, feet} = READ_LENGTH;
const ANGLES = {2: [gon, 5], 3: [degrees, 5], 4: [dms, 5], 5: [mil, 4]};
const LENGTHS = {
  '.': [metres, 3],
  0: [metres, 3],
  1: [feet, 3],
  6: [metres, 4],
  7: [feet, 4],
  8: [metres, 5],
};

/** The words of a line, by index. Those with a three-digit index, such as 531, are left out. */
export const gsiWords = (line) => {
  const text = (line[0] === '*' ? line.slice(1) : line).trim();
  if (!WORD_START.test(text)) throw new Problem('rawFile.damagedLine');
  const words = new Map();
  for (const word of text.split(BETWEEN_WORDS)) {
    if (word[0] !== '5' || word[2] === '.') words.set(Number(word.slice(0, 2)), word.trimEnd());
  }
  return words;
};

const measure = (units) => (word) => {
  if (word === undefined) return null;
  const digits = word.slice(HEADER - 1);
  if (NOT_MEASURED.test(digits)) return null;
  const unit = units[word[UNIT_AT]];
  const isWhole = word.length === HEADER + 8 || word.length === HEADER + 16;
  if (!unit || !isWhole) throw new Problem('rawFile.damagedLine');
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
