import {dec, storedMetres} from '../decimal.js';
import {swapAxes} from '../plane.js';
import {chainElements} from './elements.js';

const LENGTHS = new Set([
  ...['n', 'e', 'elev', 'station', 'startStation', 'ahead', 'length', 'lengthIn', 'lengthOut'],
  ...['radius', 'startRadius', 'endRadius', 'aIn', 'aOut'],
]);

const scaled = (row, factor) => {
  const scale = (key, value) => {
    if (key === 'start') return scaled(value, factor);
    return LENGTHS.has(key) && value != null ? storedMetres(dec(value).times(factor)) : value;
  };
  return Object.fromEntries(Object.entries(row).map(([key, value]) => [key, scale(key, value)]));
};

const opposite = (radius) => (radius == null ? null : dec(radius).neg());

const mirrored = (element) => ({
  ...element,
  start: swapAxes(element.start),
  azimuthRad: Math.PI / 2 - element.azimuthRad,
  radius: opposite(element.radius),
  startRadius: opposite(element.startRadius),
  endRadius: opposite(element.endRadius),
});

/** The alignment that a file means in a given grid, axis order and unit. */
export const withReading = (alignment, {crsId, swapped, metresPerUnit = 1}) => {
  if (!swapped && Number(metresPerUnit) === 1) return {...alignment, crsId};
  const inMetres = (rows) => rows && rows.map((row) => scaled(row, metresPerUnit));
  const elements = inMetres(swapped ? alignment.elements.map(mirrored) : alignment.elements);
  return {
    ...alignment,
    crsId,
    elements: chainElements(elements, elements[0].startStation),
    ips: inMetres(swapped && alignment.ips ? alignment.ips.map(swapAxes) : alignment.ips),
    profile: inMetres(alignment.profile),
    equations: inMetres(alignment.equations),
  };
};
