import {utf8ToBytes} from '@noble/hashes/utils.js';
import {sha256Hex} from '../hash.js';
import {Problem} from '../problem.js';
import {solveSetup} from './solveSetup.js';
import {shotPosition, sightAzimuth} from './station.js';

const unsolved = (problem) => ({station: null, problem, tag: 'unsolved'});

const CIRCULAR = unsolved(new Problem('setupProblem.circular'));

const tagOf = ({n, e, elev, h, instrumentHeightM, orientationRad, grid}) => {
  const lengths = [n, e, elev, h, instrumentHeightM].map((value) => value?.toFixed(6));
  const summary = [...lengths, orientationRad.toFixed(10), grid.scale.toFixed(10)].join();
  return sha256Hex(utf8ToBytes(summary)).slice(0, 12);
};

/** The ids of the job's points on which a setup's solution rests. */
export const pointIdsOf = ({station, sights}) =>
  [station, ...sights.filter(({use}) => use !== 'none').map(({target}) => target)]
    .map((place) => place?.pointId)
    .filter((id) => id != null);

const setupIdsOf = (point) =>
  (point ? [point.observation, ...((point.useMean && point.repeats) || [])] : [])
    .map((observation) => observation?.setupId)
    .filter((id) => id != null);

/**
 * Solves a job's setups as they are asked for, and remembers the answers: make a new solver when a
 * setup, or a point that one rests on, changes. `locate(place)` gives `{n, e, elev, h}` or null,
 * and may ask this solver in turn. A setup that cannot be solved gives its shots no position.
 */
export const createSetupSolver = ({getSetup, getPoint, locate, ...surroundings}) => {
  const solutions = new Map();
  const living = (record) => (record && !record.deleted ? record : null);
  const locateLiving = (place) =>
    place.pointId == null || living(getPoint(place.pointId)) ? locate(place) : null;

  const pointsUnder = (setupId) => {
    const setup = living(getSetup(setupId));
    return setup ? pointIdsOf(setup) : [];
  };
  const setupsBehind = (pointIds) => pointIds.flatMap((id) => setupIdsOf(living(getPoint(id))));
  const setupsUnder = (setupId) => setupsBehind(pointsUnder(setupId));

  const solveAlone = (setup) => {
    try {
      if (!living(setup)) throw new Problem('setupProblem.missingSetup');
      const station = solveSetup(setup, {...surroundings, locate: locateLiving});
      return {station, problem: null, tag: tagOf(station)};
    } catch (error) {
      if (error instanceof Problem) return unsolved(error);
      throw error;
    }
  };

  // Earlier setups are solved first from a list, so a traverse of any length needs no deep stack.
  // While a setup waits it counts as circular, which is what anything that reaches it again is.
  const solve = (setupId) => {
    if (solutions.has(setupId)) return solutions.get(setupId);
    const waiting = [setupId];
    while (waiting.length > 0) {
      const id = waiting.at(-1);
      solutions.set(id, CIRCULAR);
      const earlier = setupsUnder(id);
      const next = earlier.find((other) => !solutions.has(other));
      if (next != null) {
        waiting.push(next);
        continue;
      }
      const failed = earlier.map((other) => solutions.get(other)).find(({problem}) => problem);
      solutions.set(waiting.pop(), failed ?? solveAlone(getSetup(id)));
    }
    return solutions.get(setupId);
  };

  const withEarlier = (setupIds) => {
    const reached = new Set(setupIds);
    for (const id of reached) setupsUnder(id).forEach((earlier) => reached.add(earlier));
    return reached;
  };

  /** Whether a setup rests on a point, itself or through earlier setups. */
  const restsOn = (setupId, pointId) =>
    [...withEarlier([setupId])].some((id) => pointsUnder(id).includes(pointId));

  /** What `solve` would give for a new or changed setup, before it is stored. */
  const attempt = (setup) =>
    withEarlier(setupsBehind(pointIdsOf(setup))).has(setup.id) ? CIRCULAR : solveAlone(setup);

  const fromStation = (compute) => (observation) => {
    const {station} = solve(observation.setupId);
    return station && compute(station, observation);
  };

  return {
    solve,
    attempt,
    restsOn,
    setupOf: (setupId) => living(getSetup(setupId)),
    locate: locateLiving,
    position: fromStation(shotPosition),
    sightAzimuth: fromStation(sightAzimuth),
    tag: (observation) => solve(observation.setupId).tag,
  };
};
