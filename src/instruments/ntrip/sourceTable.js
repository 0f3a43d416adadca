import {Buffer} from 'buffer';
import {groundDistanceM} from '../../survey/crs/earth.js';

export const END_OF_TABLE = 'ENDSOURCETABLE';

/** Tables give 0, 0 or nothing for a stream with no place, and some count longitude to 360. */
const placeOf = (latField, lonField) => {
  const [lat, lon] = [parseFloat(latField), parseFloat(lonField)];
  const known = Math.abs(lat) <= 90 && Math.abs(lon) <= 360 && (lat !== 0 || lon !== 0);
  return known ? {lat, lon} : null;
};

const readStream = (line) => {
  const fields = line.split(';').map((field) => field.trim());
  return {
    name: fields[1],
    identifier: fields[2] ?? '',
    format: fields[3] ?? '',
    systems: fields[6] ?? '',
    place: placeOf(fields[9], fields[10]),
    needsGga: fields[11] === '1',
    network: fields[12] === '1',
  };
};

/** The mountpoints of a caster's source table, in its order. */
export const readSourceTable = (bytes) =>
  Buffer.from(bytes)
    .toString()
    .split(/[\r\n]+/)
    .filter((line) => line.startsWith('STR;'))
    .map(readStream)
    .filter(({name}) => name);

/** Adds `distanceM` from `position` and puts the nearest first. Without one, the order stays. */
export const byDistance = (mountpoints, position) => {
  const far = ({distanceM}) => distanceM ?? Number.MAX_SAFE_INTEGER;
  return mountpoints
    .map((mountpoint) => ({
      ...mountpoint,
      distanceM: position && mountpoint.place && groundDistanceM(position, mountpoint.place),
    }))
    .sort((a, b) => far(a) - far(b));
};
