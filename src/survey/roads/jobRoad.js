import {designToJob, jobToDesign} from '../frame/index.js';
import {aheadAndRight, azimuthBetween, pointAlong} from '../plane.js';
import {roadOf} from './road.js';

const SIGHT_M = 100;

/**
 * `roadOf(alignment)` for positions in a job's frame. The alignment itself is never converted,
 * since that would stretch its stationing: positions are taken into its coordinates and back.
 * Each function gives null for a place so far away that the other grid does not reach it.
 */
export const roadInJob = (frame, alignment) => {
  const road = roadOf(alignment);
  const crsId = alignment.crsId ?? null;
  const toJob = (position) => designToJob(frame, crsId, position);
  const inDesign = (position, compute) => {
    const converted = jobToDesign(frame, crsId, position, road.elements[0].start);
    return converted.n == null ? null : compute(converted);
  };

  /** `{n, e, elev, azimuthRad}` in the job, and the same place as `design`. */
  const place = (station, offset = 0) => {
    const point = road.pointAt(station, offset);
    const elev = road.elevationAt(station, offset);
    const {n, e} = toJob(point);
    const ahead = toJob(pointAlong(point, point.azimuthRad, SIGHT_M));
    if (n == null || ahead.n == null) return null;
    const azimuthRad = azimuthBetween({n, e}, ahead);
    return {n, e, elev, azimuthRad, design: {crsId, n: point.n, e: point.e}};
  };

  return {
    place,
    locate: (position, near) => inDesign(position, (at) => road.locate(at, near)),
    fromPeg: (station, position) =>
      inDesign(position, (at) => aheadAndRight(road.pointAt(station), at)),
  };
};
