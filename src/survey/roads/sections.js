import {difference, storedMetres} from '../decimal.js';
import {groupBy} from '../lists.js';
import {roadInJob} from './jobRoad.js';
import {listPegs} from './pegs.js';
import {roadOf} from './road.js';
import {byStation} from './search.js';

/** A section with fewer points than this has no shape yet, and is still to do. */
export const FEWEST_SECTION_POINTS = 2;

/** Sections within the same millimetre are one. */
export const stationKey = (station) => Math.round(Number(station) * 1000);

/**
 * Where `position` lies for the cross-section at the unbroken `sectionStation`: its own unbroken
 * `station`, its `offset` along the section line, how far it is `ahead` of that line, and
 * `dH`, the design elevation minus its own. Null where the alignment's grid does not reach.
 */
export const placeInSection = (frame, alignment, sectionStation, position) => {
  const inJob = roadInJob(frame, alignment);
  const fromPeg = inJob.fromPeg(sectionStation, position);
  if (!fromPeg) return null;
  const {ahead, right: offset} = fromPeg;
  const {station, beyond} = inJob.locate(position, sectionStation);
  const designElev = roadOf(alignment).elevationAt(sectionStation, offset);
  return {station, beyond, offset, ahead, designElev, dH: difference(designElev, position.elev)};
};

const shownAt = (alignment, station) =>
  storedMetres(roadOf(alignment).stationing.show(station).shown);

/** The fields that make a shot at `position` a point of that section. */
export const sectionTags = (frame, alignment, sectionStation, position) => {
  const place = placeInSection(frame, alignment, sectionStation, position);
  return {
    kind: 'xsection',
    station: place && shownAt(alignment, place.station),
    offset: storedMetres(place?.offset),
    section: {
      alignmentId: alignment.id,
      station: storedMetres(sectionStation),
      shown: shownAt(alignment, sectionStation),
    },
  };
};

/**
 * A point's own `station` and `offset` are what the screen showed at the time. This gives the point
 * with today's. `alignment` is that of its section; without one the point stays as it is.
 */
export const withCurrentStation = (frame, alignment, point) => {
  if (!alignment || !point.section || point.n == null) return point;
  const {station, offset} = sectionTags(frame, alignment, point.section.station, point);
  return {...point, station, offset};
};

/** The points of each section of an alignment, by `stationKey`. */
export const sectionsByStation = (points, alignmentId) =>
  groupBy(
    points.filter(({section, n}) => section?.alignmentId === alignmentId && n != null),
    ({section}) => stationKey(section.station),
  );

/** One section's derived points as `{point, offset, elev, ahead, designElev, dH}`, left to right. */
export const sectionRows = (frame, alignment, points) =>
  points
    .map((point) => ({
      point,
      elev: point.elev ?? null,
      offset: point.offset,
      ahead: null,
      designElev: null,
      dH: null,
      ...(alignment && placeInSection(frame, alignment, point.section.station, point)),
    }))
    .sort((a, b) => a.offset - b.offset);

const describeSection = (frame, alignment, points) => {
  const {station, shown} = points[0].section;
  const label = alignment ? roadOf(alignment).stationing.show(station) : {shown, zone: null};
  return {alignment, station, ...label, rows: sectionRows(frame, alignment, points)};
};

/**
 * A job's cross-sections from its derived points: `{alignment, station, shown, zone, rows}`, by
 * alignment and along it. `shown` is the station on the peg. Sections whose alignment is gone have
 * a null one, and keep the offsets that were stored with their points.
 */
export const jobSections = ({frame, points, alignments}) => {
  const tagged = Array.from(points).filter((point) => point.section);
  const alignmentIds = new Set(tagged.map((point) => point.section.alignmentId));
  return Array.from(alignmentIds).flatMap((alignmentId) => {
    const alignment = alignments.find(({id}) => id === alignmentId) ?? null;
    return Array.from(sectionsByStation(tagged, alignmentId).values())
      .map((ofSection) => describeSection(frame, alignment, ofSection))
      .sort(byStation);
  });
};

/** Every peg and every measured section of a road in order, as `{station, count, done}`. */
export const sectionProgress = (road, spacing, sections) => {
  const stations = new Map(listPegs(road, spacing).map((peg) => [stationKey(peg), peg]));
  sections.forEach(([point], key) => stations.set(key, Number(point.section.station)));
  return Array.from(stations, ([key, station]) => {
    const count = sections.get(key)?.length ?? 0;
    return {station, count, done: count >= FEWEST_SECTION_POINTS};
  }).sort(byStation);
};

/**
 * The sections still to do between the first and the last that were begun, at the interval of the
 * latest shot. `points` come newest first.
 */
export const skippedSections = (alignment, points) => {
  const sections = sectionsByStation(points, alignment.id);
  const intervalM = sections.values().next().value?.[0].section.intervalM;
  if (!intervalM) return [];
  const progress = sectionProgress(roadOf(alignment), {intervalM}, sections);
  const begun = progress.filter(({count}) => count > 0);
  const [from, to] = [begun[0].station, begun.at(-1).station];
  return progress.filter(({station, done}) => !done && station >= from && station <= to);
};
