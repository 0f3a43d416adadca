import {storedMetres} from '../decimal.js';
import {keyedCrsId} from '../frame/index.js';
import {azimuthBetween, pointAlong, roughDistance} from '../plane.js';
import {roadInJob} from '../roads/jobRoad.js';
import {alignmentAlong} from '../roads/polyline.js';
import {roadOf} from '../roads/road.js';
import {ROUNDING_M} from '../roads/search.js';

export const areApart = (from, to) => roughDistance(from, to) > ROUNDING_M;

/** The straight between two points of the job as an alignment, or null if they make none. */
export const lineBetween = (frame, from, to) =>
  from && to && areApart(from, to)
    ? alignmentAlong({
        name: `${from.name}-${to.name}`,
        crsId: keyedCrsId(frame),
        vertices: [from, to],
      })
    : null;

/**
 * The place on a line, or on its parallel at `offset`, that lies square to `position`. It carries
 * `onLine: {station, offset, beyond}`, where `position` itself is. The line runs on past its ends,
 * but its elevations do not.
 */
export const lineTarget = (frame, line, offset, position) => {
  const inJob = roadInJob(frame, line);
  const onLine = inJob.locate(position);
  if (!onLine) return null;
  const target = {...inJob.place(onLine.station, offset), onLine};
  if (!onLine.corner || Number(offset) === 0) return target;

  // Outside a corner the parallel swings round it.
  const corner = inJob.place(onLine.station);
  const outwardsM = onLine.offset.isNeg() ? -offset : offset;
  const swung = pointAlong(corner, azimuthBetween(corner, position), outwardsM);
  return {...target, ...swung, design: null};
};

/** Enough of a line through vertices, round `station`, to work a stake's deltas out again. */
export const lineExtract = (line, station, offset) => {
  const index = roadOf(line).indexAt(station);
  const from = Math.max(0, index - 1);
  return {
    crsId: line.crsId,
    elements: line.elements.slice(from, index + 2),
    profile: line.profile.slice(from, index + 3),
    offset: storedMetres(offset),
  };
};
