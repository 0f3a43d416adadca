import {
  crsById,
  KOREAN_SYSTEMS,
  project,
  SITE_CRS_ID,
  suggestCrsId,
  UTM_SYSTEMS,
} from './crs/index.js';
import {dec} from './decimal.js';
import {designConverter, fromJobPosition, keyedCrsId} from './frame/index.js';
import {roughDistance, swapAxes} from './plane.js';
import {METRES_IN} from './units.js';

// A reading is one way to take a file's numbers: `{crsId, swapped, metresPerUnit}`, where a null
// `crsId` means site coordinates.

/** The units on offer for a file of points, as metres in each. */
export const LENGTH_UNITS = Object.fromEntries(
  ['m', 'mm', 'ft', 'usft'].map((unit) => [unit, METRES_IN[unit].toString()]),
);

/** Data within this of the job is plausible. The nearest wrong Korean false northing is 50 km off. */
const NEAR_M = 20_000;

/** Site coordinates are small, so that even a wrong unit may leave data only kilometres away. */
const NEAR_ON_SITE_M = 2000;

const AGREEMENT_M = 25;
const SAMPLE_SIZE = 24;

export const isNear = (distanceM, frame) => distanceM <= (frame.site ? NEAR_ON_SITE_M : NEAR_M);

/** At most `size` items, evenly spread through the list. */
export const sampleOf = (items, size = SAMPLE_SIZE) =>
  items.length <= size
    ? items
    : Array.from({length: size}, (_, i) => items[Math.floor((i * items.length) / size)]);

/** A point of the file in metres, with north and east the right way round. */
export const applyReading = (point, {swapped, metresPerUnit = 1}) => {
  const turned = swapped ? swapAxes(point) : point;
  if (Number(metresPerUnit) === 1) return turned;
  const scaled = {...turned};
  for (const key of point.heightInMetres ? ['n', 'e'] : ['n', 'e', 'elev', 'h']) {
    if (scaled[key] != null) scaled[key] = dec(scaled[key]).times(metresPerUnit).toString();
  }
  return scaled;
};

const complete = ({crsId, swapped, metresPerUnit = 1}) => ({
  crsId: crsId === SITE_CRS_ID ? null : (crsId ?? null),
  swapped: Boolean(swapped),
  metresPerUnit,
});

export const readingKey = (reading) => {
  const {crsId, swapped, metresPerUnit} = complete(reading);
  return [crsId, swapped, Number(metresPerUnit)].join();
};

/**
 * How far the data lies from the nearest anchor when it is read this way, in metres. The nearest
 * quarter of the sample decides, so one stray point at 0, 0 changes nothing.
 */
export const distanceOf = (reading, {positions, frame, anchors}) => {
  const {crsId, swapped, metresPerUnit} = complete(reading);
  const convert = designConverter(frame, crsId) ?? ((position) => position);
  const distances = sampleOf(positions).map((position) => {
    const [n, e] = [position.n * metresPerUnit, position.e * metresPerUnit];
    const at = convert(swapped ? {n: e, e: n} : {n, e});
    const nearest = Math.min(...anchors.map((to) => roughDistance(at, to)));
    return Number.isNaN(nearest) ? Infinity : nearest;
  });
  return distances.sort((a, b) => a - b)[distances.length >> 2];
};

/** Some files give latitude and longitude too, and those tell an old datum from the new. */
const agreesWithDegrees = (reading, positions) => {
  const agreeing = sampleOf(positions).filter((position) => {
    const expected = reading.crsId && position.lat != null && project(reading.crsId, position);
    return expected && roughDistance(expected, applyReading(position, reading)) < AGREEMENT_M;
  });
  return agreeing.length > sampleOf(positions).length / 2;
};

/** The job's own system, and those that someone else might use for the same place. */
const systemsAround = (frame, anchor) => {
  const place = fromJobPosition(frame, anchor);
  if (!place) return [null];
  const national = crsById(suggestCrsId(place)).korean ? KOREAN_SYSTEMS : [];
  const zones = UTM_SYSTEMS.filter(({lon0}) => Math.abs(lon0 - place.lon) < 9);
  return [...new Set([keyedCrsId(frame), ...[...national, ...zones].map(({id}) => id)])];
};

/** On a site, a system's name may leave the numbers as they are, which is no other reading. */
const isDistinct = (reading, search) => {
  const crsId = keyedCrsId(search.frame);
  return reading.crsId === crsId || reading.distanceM !== distanceOf({...reading, crsId}, search);
};

/**
 * Every reading that puts `positions` (a file's own numbers) near one of the `anchors` (places in
 * the job's frame), each with its `distanceM`. The order says nothing about which is right: an old
 * Bessel file lands only 300 m from its true place when it is read on GRS80.
 */
export const findGridReadings = ({given, ...search}) => {
  const units = new Map([1, 0.001, complete(given).metresPerUnit].map((u) => [Number(u), u]));
  return systemsAround(search.frame, search.anchors[0])
    .flatMap((crsId) => [false, true].map((swapped) => ({crsId, swapped})))
    .flatMap((reading) =>
      Array.from(units.values(), (metresPerUnit) => ({...reading, metresPerUnit})),
    )
    .map((reading) => ({...reading, distanceM: distanceOf(reading, search)}))
    .filter((reading) => isNear(reading.distanceM, search.frame) && isDistinct(reading, search))
    .map((reading) => ({...reading, agrees: agreesWithDegrees(reading, search.positions)}));
};

/** True where the same numbers also fit in another system, so that lying near proves nothing. */
export const hasTwin = (given, readings) =>
  readings.filter((other) => readingKey(other) === readingKey({...given, crsId: other.crsId}))
    .length > 1;
