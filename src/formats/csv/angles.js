import {parsePackedAngle, parseTypedAngle} from '../../survey/typed.js';

const HEMISPHERE = /^[NSEW]|[NSEW]$|^(?:북위|남위|동경|서경)/;

/** A latitude or longitude in decimal degrees or as `37°30′12.5″N`, as a decimal string or null. */
export const readDegrees = (cell, number) => {
  if (!cell || cell.length > 48) return null;
  const plain = number(cell);
  if (plain !== null) return plain;
  const hemisphere = HEMISPHERE.exec(cell)?.[0] ?? '';
  const text = cell
    .replace(HEMISPHERE, '')
    .replace(/[˚º도d]/, '°')
    .replace(/[’분m]/, "'")
    .replace(/''|[”초s]/, '"')
    .trim();
  const degrees = number(text) ?? parseTypedAngle(text);
  if (degrees === null || !/^[SW남서]/.test(hemisphere)) return degrees;
  return degrees[0] === '-' ? null : `-${degrees}`;
};

/** The same for a file in which 37.301250 stands for 37°30′12.50″. */
export const readPackedDegrees = (cell, number) => {
  const packed = readDegrees(cell, number);
  if (packed === null || number(cell.replace(HEMISPHERE, '').trim()) === null) return packed;
  return parsePackedAngle(packed);
};
