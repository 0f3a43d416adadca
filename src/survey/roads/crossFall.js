import {dec, difference} from '../decimal.js';
import {indexAtStation} from './search.js';

const percentAt = (rows, station, side) => {
  const i = indexAtStation(rows, Number(station));
  const [from, to] = [rows[i], rows[i + 1]];
  if (!from || !to) return dec((from ?? to)[side]);
  const share = difference(station, from.station).div(difference(to.station, from.station));
  return difference(to[side], from[side]).times(share).plus(from[side]);
};

/**
 * How far the road at `offset` lies above its centreline. The cross-fall changes evenly between
 * rows and holds beyond the first and last. With no rows the road is level across.
 */
export const crossFallRise = (rows, station, offset) => {
  if (rows.length === 0) return dec(0);
  const percent = percentAt(rows, station, Number(offset) < 0 ? 'left' : 'right');
  return dec(offset).abs().times(percent).div(100);
};
