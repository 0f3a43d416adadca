import {averageOf, totalOf} from '../numbers.js';
import {roughDistance, toRadians, wrapTurn} from '../plane.js';
import {Problem} from '../problem.js';
import {cross, dot} from '../vectors.js';

// A ray is `{n, e, hzRad, lengthM}`: a known point in metres from a nearby origin, the circle
// reading to it, and its grid distance or null.

const POINT_SIGMA_M = 0.005;
const DIRECTION_SIGMA_RAD = toRadians(5 / 3600);
const MAX_DILUTION = 5;
const MAX_ORIENTATION_SIGMA_RAD = 0.002;
const MAX_STEPS = 50;
const SETTLED_M = 1e-8;

/** Least squares for three unknowns, from rows `[a, b, c, value]` of unit weight. */
const solveRows = (rows) => {
  const [a, b, c, right] = [0, 1, 2, 3].map((i) =>
    [0, 1, 2].map((j) => totalOf(rows, (row) => row[i] * row[j])),
  );
  const determinant = dot(a, cross(b, c));
  const adjugate = [cross(b, c), cross(c, a), cross(a, b)];
  return {
    determinant,
    unknowns: adjugate.map((row) => dot(row, right) / determinant),
    variances: adjugate.map((row, i) => row[i] / determinant),
  };
};

/** Turns and shifts the measured figure onto the known points. */
const guessFromDistances = (rays) => {
  const centreN = averageOf(rays, (ray) => ray.n);
  const centreE = averageOf(rays, (ray) => ray.e);
  const north = (ray, turn = 0) => ray.lengthM * Math.cos(ray.hzRad + turn);
  const east = (ray, turn = 0) => ray.lengthM * Math.sin(ray.hzRad + turn);
  const orientationRad = Math.atan2(
    totalOf(rays, (ray) => north(ray) * (ray.e - centreE) - east(ray) * (ray.n - centreN)),
    totalOf(rays, (ray) => north(ray) * (ray.n - centreN) + east(ray) * (ray.e - centreE)),
  );
  return {
    n: averageOf(rays, (ray) => ray.n - north(ray, orientationRad)),
    e: averageOf(rays, (ray) => ray.e - east(ray, orientationRad)),
    orientationRad,
  };
};

/** "Each point lies on its ray" is linear in the tangent of the orientation, less `turnRad`. */
const intersectRays = (rays, turnRad) => {
  const rows = rays.map(({n, e, hzRad}) => {
    const [sin, cos] = [Math.sin(hzRad + turnRad), Math.cos(hzRad + turnRad)];
    return [n * cos + e * sin, -sin, cos, e * cos - n * sin];
  });
  const {unknowns, determinant} = solveRows(rows);
  const [tan, u, v] = unknowns;
  return {n: (u - tan * v) / (1 + tan ** 2), e: (v + tan * u) / (1 + tan ** 2), determinant};
};

const guessFromAngles = (rays) => {
  const [straight, turned] = [intersectRays(rays, 0), intersectRays(rays, Math.PI / 2)];
  const {n, e} = straight.determinant > turned.determinant ? straight : turned;
  return {n, e, orientationRad: Math.atan2(rays[0].e - e, rays[0].n - n) - rays[0].hzRad};
};

const sidewaysSigmaM = (distanceM) => Math.hypot(POINT_SIGMA_M, distanceM * DIRECTION_SIGMA_RAD);

const weightedRows = (ray, station) => {
  const distanceM = roughDistance(ray, station);
  const [cos, sin] = [(ray.n - station.n) / distanceM, (ray.e - station.e) / distanceM];
  const missRad = wrapTurn(ray.hzRad + station.orientationRad - Math.atan2(sin, cos));
  const sigmaM = sidewaysSigmaM(distanceM);
  const direction = [sin, -cos, -distanceM, missRad * distanceM].map((x) => x / sigmaM);
  if (ray.lengthM == null) return [direction];
  return [direction, [-cos, -sin, 0, ray.lengthM - distanceM].map((x) => x / POINT_SIGMA_M)];
};

const countPlaces = (rays) => new Set(rays.map(({n, e}) => `${n} ${e}`)).size;

const firstGuess = (rays) => {
  const measured = rays.filter((ray) => ray.lengthM != null);
  if (countPlaces(measured) >= 2) return guessFromDistances(measured);
  if (countPlaces(rays) >= 3) return guessFromAngles(rays);
  throw new Problem('setupProblem.tooFewSights');
};

const judged = (rays, station, variances) => {
  const sigmaM = Math.sqrt(variances[0] + variances[1]);
  const dilution = sigmaM / averageOf(rays, (ray) => sidewaysSigmaM(roughDistance(ray, station)));
  const isStrong = dilution <= MAX_DILUTION && Math.sqrt(variances[2]) <= MAX_ORIENTATION_SIGMA_RAD;
  if (!isStrong) throw new Problem('setupProblem.weakGeometry');
  return {...station, sigmaM};
};

/**
 * The station `{n, e, orientationRad, sigmaM}` by weighted least squares on directions and
 * distances, with the scale held. It needs two points with distances, or three without. Geometry
 * that magnifies the error of one sight more than five times is refused: points bunched together,
 * or angles alone from near the circle through them.
 */
export const resect = (rays) => {
  const station = firstGuess(rays);
  for (let step = 0; step < MAX_STEPS; step += 1) {
    const {unknowns, variances} = solveRows(rays.flatMap((ray) => weightedRows(ray, station)));
    const result = judged(rays, station, variances);
    if (Math.hypot(unknowns[0], unknowns[1], unknowns[2] * 100) < SETTLED_M) return result;
    station.n += unknowns[0];
    station.e += unknowns[1];
    station.orientationRad += unknowns[2];
  }
  throw new Problem('setupProblem.noFit');
};
