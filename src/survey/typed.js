import {dec, storedDegrees} from './decimal.js';

const PLAIN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const GROUPED = /^[+-]?\d{1,3}((,\d{3})+\.\d*|(,\d{3}){2,}|( \d{3})+([.,]\d*)?)$/;

/**
 * A number as a person types it, as a decimal string; null if it is not one. A lone comma is the
 * decimal mark, since that is what many number pads offer.
 */
export const parseTypedNumber = (typed) => {
  let text = String(typed ?? '')
    .trim()
    .replace('−', '-');
  if (GROUPED.test(text)) text = text.replace(text.includes(' ') ? / /g : /,/g, '');
  text = text.replace(',', '.');
  return PLAIN.test(text) ? dec(text).toString() : null;
};

const SEXAGESIMAL = /^(-?)(\d{1,3})[°\s:-]+(\d{1,2})(?:['′\s:-]+(\d{1,2}(?:[.,]\d*)?))?\s*['′"″]?$/;

/**
 * An angle typed as degrees, minutes and seconds (`123 45 30.5`, `123-45-30`, `123°45′30″`) or as
 * decimal degrees, as a decimal string of degrees; null if it is neither.
 */
export const parseTypedAngle = (typed) => {
  const text = String(typed ?? '').trim();
  const parts = SEXAGESIMAL.exec(text);
  if (!parts) return parseTypedNumber(text.replace(/°$/, ''));
  const [, sign, degrees, minutes, typedSeconds = '0'] = parts;
  const seconds = dec(parseTypedNumber(typedSeconds));
  if (Number(minutes) >= 60 || seconds.gte(60)) return null;
  const size = seconds.div(60).plus(minutes).div(60).plus(degrees);
  return storedDegrees(sign ? size.neg() : size);
};

/** `parseTypedAngle` for a decimal string in which 37.301250 stands for 37°30′12.50″. */
export const parsePackedAngle = (packed) => {
  const [whole, fraction = ''] = packed.split('.');
  const digits = fraction.padEnd(5, '0');
  return parseTypedAngle(`${whole} ${digits.slice(0, 2)} ${digits.slice(2, 4)}.${digits.slice(4)}`);
};
