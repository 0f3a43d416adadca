import {stepStation} from '../roads/pegs.js';
import {roadOf} from '../roads/road.js';
import {roadTargetId} from './targets.js';

/** The targets that are done. Deleting an as-staked point opens its target again. */
export const stakedIds = (stakeRecords, getPoint) =>
  new Set(stakeRecords.filter(({pointId}) => getPoint(pointId)).map(({targetId}) => targetId));

/**
 * The road peg to stake after `{station, offset}`, or null at the end. `order` is `along`, `back`, or
 * `across`, which first takes the open `offsets` of this station, nearest first, and so zigzags.
 */
export const nextRoadPeg = (alignment, {station, offset}, {order, offsets, spacing, staked}) => {
  const [beside] = (order === 'across' ? offsets : [])
    .filter((other) => Number(other) !== Number(offset))
    .filter((other) => !staked.has(roadTargetId(alignment, station, other)))
    .sort((a, b) => Math.abs(a - offset) - Math.abs(b - offset));
  if (beside != null) return {station, offset: beside};
  const next = stepStation(roadOf(alignment), station, order === 'back' ? -1 : 1, spacing);
  return next == null ? null : {station: next, offset};
};
