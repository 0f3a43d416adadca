import {dec, raised} from '../decimal.js';
import {azimuthBetween, pointAlong, toRadians} from '../plane.js';
import {createSetupSolver} from '../totalStation/setupSolver.js';
import {designToJobScale} from './designs.js';
import {fromPlane, gnssPosition, keyedPosition, meanPosition} from './observedPositions.js';
import {groundToGridScale, toJobPosition} from './positions.js';

/** The fields of a point that are a cached result. */
export const DERIVED_FIELDS = ['n', 'e', 'h', 'elev', 'lat', 'lon', 'noElev', 'frameTag'];

// About 100 m: long enough for micrometres to give a direction, short enough to be straight.
const NORTHWARD_DEG = 0.001;

const UNSOLVED = {noElev: 'noSetup'};

const nothing = () => null;

/**
 * The one way from what was observed to a point's coordinates, on the device and in the cloud.
 * `getPoint(id)` and `getSetup(id)` give the job's stored records, for total-station shots.
 */
export const createDeriver = ({frame, getPoint = nothing, getSetup = nothing}) => {
  const locate = (ref) => {
    const found = ref.pointId ? derive(getPoint(ref.pointId)) : keyedPosition(frame, ref);
    return found.n == null ? null : found;
  };

  const scaleAt = (place) => groundToGridScale(frame, place);
  const stretchOf = (crsId, place) => designToJobScale(frame, crsId, place);
  const setups = createSetupSolver({scaleAt, stretchOf, getSetup, getPoint, locate});

  const position = (observation) => {
    if (observation.source === 'gnss') return gnssPosition(frame, observation);
    if (observation.source === 'keyed') return keyedPosition(frame, observation);
    return fromPlane(frame, setups.position(observation) ?? UNSOLVED);
  };

  /** The job azimuth, in radians, from which an offset shot's angle is turned. */
  const referenceAzimuth = (observation) => {
    if (observation.source === 'ts') return setups.sightAzimuth(observation);
    const {n, lat, lon} = position(observation);
    const inSiteCoordinates = observation.n != null && observation.crsId == null;
    if (inSiteCoordinates || n == null || lat == null) return 0;
    const north = {lat: Number(lat) + NORTHWARD_DEG, lon};
    return azimuthBetween(toJobPosition(frame, {lat, lon}), toJobPosition(frame, north));
  };

  const observedPosition = ({observation, repeats, useMean}) => {
    const first = position(observation);
    if (!useMean || !repeats?.length || first.n == null) return first;
    return meanPosition(frame, [observation, ...repeats], [first, ...repeats.map(position)]);
  };

  const pointPosition = (point) => {
    const observed = observedPosition(point);
    if (!point.shift || observed.n == null) return observed;
    const {angleDeg, distanceM, dH} = point.shift;
    const azimuth = referenceAzimuth(point.observation) + toRadians(angleDeg ?? 0);
    return fromPlane(frame, {
      ...pointAlong(observed, azimuth, dec(distanceM ?? 0).times(scaleAt(observed))),
      h: raised(observed.h, dH),
      elev: raised(observed.elev, dH),
      noElev: observed.noElev,
    });
  };

  const withSetupTag = (tag, observation) => {
    if (observation.source !== 'ts') return tag;
    const part = `|${setups.tag(observation)}`;
    return tag.includes(part) ? tag : tag + part;
  };

  const tagOf = ({observation, repeats, useMean}) => {
    const tag = withSetupTag(frame.tag, observation);
    return useMean && repeats ? repeats.reduce(withSetupTag, tag) : tag;
  };

  /** A point's derived fields and their tag, worked out afresh: what to store after an edit. */
  const results = (point) => ({...pointPosition(point), frameTag: tagOf(point)});

  /** The point with current coordinates: the same object if it already had them. */
  const derive = (point) =>
    point.frameTag === tagOf(point) ? point : {...point, ...results(point)};

  return {derive, results, position, referenceAzimuth, setups};
};
