import {groundCrsId, unproject} from '../crs/index.js';
import {createDeriver, resolveFrame} from '../frame/index.js';
import {isCheck} from '../observations.js';
import {storedPlace} from '../plane.js';
import {MAX_NAME} from '../records/points.js';

export const MAX_PAIRS = 100;

const SAME = {lat: 1e-9, lon: 1e-9, h: 1e-4, n: 1e-4, e: 1e-4, elev: 1e-4};

/** True for a point whose place on the Earth is known without any localization. */
export const canBeMeasuredSide = ({observation}) =>
  observation?.lat != null || observation?.crsId != null;

/** What a pair keeps of its measured point. It is the same whatever the job's frame. */
const measuredSide = (point) => {
  const {observation} = point;
  const near = observation.lat == null ? unproject(observation.crsId, observation) : observation;
  const frame = resolveFrame({crsId: groundCrsId(near)});
  const {lat, lon, h, elev} = createDeriver({frame}).results(point);
  return {lat, lon, h, elev};
};

export const makePair = (known, measured, mode = 'both') => ({
  name: known.name,
  gridPointId: known.id,
  grid: storedPlace(known),
  measuredName: measured.name,
  measuredPointId: measured.id,
  measured: measuredSide(measured),
  mode,
  used: true,
});

/** The name that a shot on a known point gets. */
export const shotNameFor = (known) => `${known.name.slice(0, MAX_NAME - 8)}_GNSS`;

const SHOT_MARK = /^(gnss|gps|rtk)[-_. ]?|[-_. ]?((gnss|gps|rtk|obs)[-_]?\d*|m|g)$/;

/**
 * New pairs of a known point and the GNSS shot that bears its name, plain or marked as in CP1_GNSS
 * or CP1m. `points` come newest first, and the newest shot wins.
 */
export const pairByName = (points, pairs) => {
  const isShot = (point) => point.observation?.source === 'gnss';
  const unpaired = new Map();
  for (const point of points) {
    const name = point.name.toLowerCase();
    const isKnown = !isShot(point) && point.n != null && !isCheck(point);
    if (isKnown && !unpaired.has(name)) unpaired.set(name, point);
  }
  pairs.forEach((pair) => unpaired.delete(pair.name.toLowerCase()));

  const found = [];
  for (const shot of points) {
    if (!isShot(shot) || shot.kind === 'staked') continue;
    if (pairs.length + found.length === MAX_PAIRS) break;
    const plain = shot.name.toLowerCase();
    const name = unpaired.has(plain) ? plain : plain.replace(SHOT_MARK, '');
    if (unpaired.has(name)) found.push(makePair(unpaired.get(name), shot));
    unpaired.delete(name);
  }
  return found.reverse();
};

const agrees = (kept, fresh) =>
  Object.entries(fresh).every(([name, value]) =>
    value == null || kept[name] == null
      ? value == null && kept[name] == null
      : Math.abs(value - kept[name]) <= SAME[name],
  );

// A known point that was itself measured moves with the localization, so it is not followed.
const isKeyedOnGrid = ({observation}) => observation.source === 'keyed' && observation.n != null;

const followPair = (pair, pointOf) => {
  const shot = pointOf(pair.measuredPointId);
  const known = pointOf(pair.gridPointId);
  const measured = shot && canBeMeasuredSide(shot) ? measuredSide(shot) : pair.measured;
  const grid = known && isKeyedOnGrid(known) ? storedPlace(known) : pair.grid;
  return agrees(pair.measured, measured) && agrees(pair.grid, grid)
    ? pair
    : {...pair, measured, grid};
};

/**
 * The localization with each pair as its points now stand: the same object if none was edited.
 * `pointOf(id)` gives a point in the localization's `controlCrsId`, or nothing if it is gone.
 */
export const followPoints = (localization, pointOf) => {
  const pairs = localization.pairs.map((pair) => followPair(pair, pointOf));
  return pairs.every((pair, i) => pair === localization.pairs[i])
    ? localization
    : {...localization, pairs};
};
