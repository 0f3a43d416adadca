import {designToJob, storedDesign} from '../frame/index.js';
import {roughDistance, roughPlace} from '../plane.js';
import {roadInJob} from '../roads/jobRoad.js';
import {stationKey} from '../roads/sections.js';

// A target is `{id, name, code, n, e, elev}` in the job's frame. One that does not come from a
// point of the job also has `design: {crsId, n, e}`, the coordinates that it was given in.

const placeId = ({n, e}) => `at:${Number(n).toFixed(3)}:${Number(e).toFixed(3)}`;

/** True for a vertex, a computed place or a road's peg, which is no stored point. */
export const isPlace = (targetId) => targetId.includes(':');

/** True once a target's point, or its reference data, has been deleted: a superseded design. */
export const isWithdrawn = (targetId, {getPoint, referenceSets}) =>
  !isPlace(targetId) &&
  !getPoint(targetId) &&
  !referenceSets.some(({id}) => targetId.startsWith(id));

/** The fields that a stake list entry and a stake record keep of their target. */
export const storedTarget = (frame, target) => {
  const design = storedDesign(frame, target);
  return {targetId: target.id ?? placeId(design), targetName: target.name, design};
};

/** The reverse of `storedTarget`, in today's frame. `getPoint(id)` gives a derived job point. */
export const currentTarget = ({targetId, targetName, design}, {frame, getPoint}) => {
  const point = getPoint(targetId);
  if (point?.n != null) return point;
  const {n, e} = designToJob(frame, design.crsId ?? null, design);
  return {id: targetId, name: targetName, n, e, elev: design.elev ?? null, design};
};

export const roadTargetId = (alignment, station, offset) =>
  `${alignment.id}:${stationKey(station)}:${stationKey(offset)}`;

export const roadTarget = (frame, alignment, {station, offset, name}) => ({
  id: roadTargetId(alignment, station, offset),
  name,
  ...roadInJob(frame, alignment).place(station, offset),
});

const isDesignPoint = (point) =>
  point.solution === 'keyed' && point.n != null && point.kind !== 'control';

/** What is there to be staked: typed, imported and reference points, but not the job's own control. */
export const designTargets = (frame, points, references) => {
  const control = new Set(frame.localization?.pairs.map(({gridPointId}) => gridPointId));
  return points
    .filter(isDesignPoint)
    .reverse()
    .concat(references)
    .filter(({id}) => !control.has(id));
};

export const nearestTarget = (targets, position) => {
  const from = roughPlace(position);
  let nearest = null;
  let shortestM = Infinity;
  for (const target of targets) {
    const distanceM = roughDistance(from, target);
    if (distanceM < shortestM) [nearest, shortestM] = [target, distanceM];
  }
  return nearest;
};
