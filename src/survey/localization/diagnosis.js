import {averageOf, totalOf} from '../numbers.js';
import {roughDistance, swapAxes, toRadians} from '../plane.js';
import {METRES_IN} from '../units.js';
import {fitLocalization, pairsInHeight, pairsInPlan, RESIDUAL_LIMIT_M} from './fit.js';

// What is wrong with a fit, and which pair is to blame. Plain numbers, since none is a result.

// Projections and heights explain a few hundred ppm between one grid and another.
const SCALE_SLACK = 0.001;
const FEET_PER_METRE = 1 / METRES_IN.ft;
// Grids that are both meant to point north differ by their meridian convergence at most.
const SMALL_ROTATION_RAD = toRadians(3);

export const isOverLimit = (residualM) =>
  residualM != null && Math.abs(Number(residualM)) > RESIDUAL_LIMIT_M;

const indexOfLargest = (values) => values.indexOf(Math.max(...values));

const isTurned = ({params}) => params.rotationRad.abs().gt(SMALL_ROTATION_RAD);

// Swapping the axes mirrors the control, which no rotation undoes. Two pairs, or pairs in a line,
// fit their mirror image too, and then only the rotation gives it away.
const looksSwapped = (pairs, fit, options) => {
  const swap = (pair) => ({...pair, grid: swapAxes(pair.grid)});
  const swapped = fitLocalization(pairs.map(swap), options);
  if (isOverLimit(fit.maxResidualM)) return swapped.maxResidualM.times(10).lt(fit.maxResidualM);
  return !isOverLimit(swapped.maxResidualM) && isTurned(fit) && !isTurned(swapped);
};

const scaleFault = (scale, groundScale) => {
  const isNear = (expected, slack) => Math.abs(scale / expected - 1) <= slack;
  if (isNear(1, SCALE_SLACK) || isNear(1 / groundScale, SCALE_SLACK)) return null;
  return isNear(FEET_PER_METRE, 0.01) ? 'feet' : 'scale';
};

// Of three pairs, the two whose distance apart is the same on both sides clear each other.
const oddOneOfThree = (plan) => {
  const gaps = plan.map((_, i) => {
    const [a, b] = plan.filter((__, other) => other !== i);
    return Math.abs(roughDistance(a.grid, b.grid) - roughDistance(a.measured, b.measured));
  });
  const [least, next] = [...gaps].sort((a, b) => a - b);
  return 3 * least < next ? plan[gaps.indexOf(least)] : null;
};

// The pair whose exclusion lowers the sum of squares most: v² / (1 − leverage). An outlying pair
// pulls the fit towards itself, so the largest residual is often an innocent neighbour's.
const worstInPlan = (plan) => {
  if (plan.length < 4) return plan.length === 3 ? oddOneOfThree(plan) : null;
  const mean = (axis) => averageOf(plan, ({measured}) => Number(measured[axis]));
  const centre = {n: mean('n'), e: mean('e')};
  const arms = plan.map((pair) => roughDistance(pair.measured, centre) ** 2);
  const spread = totalOf(arms);
  const gains = fitLocalization(plan).residuals.map(
    ({horizontalM}, i) => horizontalM ** 2 / (1 - 1 / plan.length - arms[i] / spread),
  );
  return plan[indexOfLargest(gains)];
};

const worstInHeight = (heights) => {
  if (heights.length < 3) return null;
  const {residuals} = fitLocalization(heights.map((pair) => ({...pair, mode: 'vertical'})));
  return heights[indexOfLargest(residuals.map(({verticalM}) => Math.abs(verticalM)))];
};

/**
 * `fault` is 'swapped', 'feet', 'scale', 'residuals' or null; `suspect` is the pair most likely to
 * be a blunder, or null. `groundScale` is the projection's grid metres per ground metre there.
 */
export const diagnose = (pairs, fit, {holdScale = false, groundScale = 1} = {}) => {
  const plan = pairsInPlan(pairs);
  if (plan.length > 0 && looksSwapped(pairs, fit, {holdScale})) {
    return {fault: 'swapped', suspect: null};
  }
  const missesInPlan = isOverLimit(fit.maxResidualM);
  const missesInHeight = isOverLimit(fit.maxVerticalM);
  const freeScale = scaleFault(fitLocalization(pairs).params.scale.toNumber(), groundScale);
  if (freeScale === 'feet') return {fault: 'feet', suspect: null};
  const badScale = holdScale ? null : freeScale;
  const inPlan = missesInPlan || badScale ? worstInPlan(plan) : null;
  return {
    fault: badScale ?? (missesInPlan || missesInHeight ? 'residuals' : null),
    suspect: inPlan ?? (missesInHeight ? worstInHeight(pairsInHeight(pairs)) : null),
  };
};
