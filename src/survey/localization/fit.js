import {dec, Decimal, difference, mean, sum} from '../decimal.js';
import {roughDistance} from '../plane.js';

// The least-squares similarity  E' = a·E − b·N + tE,  N' = b·E + a·N + tN,  in closed form about
// the centroids, and a vertical shift dH that is the mean difference in elevation.
// A pair is `{measured: {n, e, elev}, grid: {n, e, elev}, used, mode}`.

const MIN_PAIRS = 2;
export const RESIDUAL_LIMIT_M = 0.05;
export const PAIR_MODES = ['both', 'horizontal', 'vertical'];

/** Control in the job's own system is out by a few metres at worst, even on the old datum. */
export const MOST_SHIFT_IN_SYSTEM_M = 20;

// Control closer together than this fixes no direction.
const MIN_SPREAD_M = 0.1;

const hasPlan = ({mode, measured, grid}) =>
  mode !== 'vertical' && measured.n != null && grid.n != null;

const heightGap = ({mode, measured, grid}) =>
  mode === 'horizontal' ? null : difference(grid.elev, measured.elev);

export const pairsInPlan = (pairs) => pairs.filter((pair) => pair.used && hasPlan(pair));

export const pairsInHeight = (pairs) => pairs.filter((pair) => pair.used && heightGap(pair));

const isSpread = (places) =>
  places.some((place) => roughDistance(places[0], place) >= MIN_SPREAD_M);

/** Why these pairs cannot be fitted, as a key under `localization.cannot`; null if they can. */
export const fitObstacle = (pairs) => {
  const plan = pairsInPlan(pairs);
  const placed = pairs.filter((pair) => pair.used && pair.measured.n != null);
  if (placed.length < MIN_PAIRS) return 'tooFew';
  if (plan.length === 0) return pairsInHeight(pairs).length > 0 ? null : 'noHeights';
  if (plan.length < MIN_PAIRS) return 'tooFewInPlan';
  const spread = ['measured', 'grid'].every((side) => isSpread(plan.map((pair) => pair[side])));
  return spread ? null : 'samePlace';
};

const centroid = (places) => ({n: mean(places.map(({n}) => n)), e: mean(places.map(({e}) => e))});

const about = (centre, {n, e}) => ({n: dec(n).minus(centre.n), e: dec(e).minus(centre.e)});

export const applySimilarity = ({a, b, tE, tN}, place) => {
  const n = dec(place.n);
  const e = dec(place.e);
  return {n: e.times(b).plus(n.times(a)).plus(tN), e: e.times(a).minus(n.times(b)).plus(tE)};
};

const UNMOVED = {a: dec(1), b: dec(0), tE: dec(0), tN: dec(0), shiftN: dec(0), shiftE: dec(0)};

const fitPlan = (pairs, holdScale) => {
  const from = centroid(pairs.map((pair) => pair.measured));
  const to = centroid(pairs.map((pair) => pair.grid));
  const arms = pairs.map((pair) => [about(from, pair.measured), about(to, pair.grid)]);
  const dot = sum(arms.map(([m, g]) => m.e.times(g.e).plus(m.n.times(g.n))));
  const cross = sum(arms.map(([m, g]) => m.e.times(g.n).minus(m.n.times(g.e))));
  const norm = holdScale
    ? Decimal.hypot(dot, cross)
    : sum(arms.map(([m]) => m.e.times(m.e).plus(m.n.times(m.n))));
  const {a, b} = norm.isZero() ? UNMOVED : {a: dot.div(norm), b: cross.div(norm)};
  const origin = about(applySimilarity({a, b, tE: 0, tN: 0}, from), to);
  const shift = about(from, to);
  return {a, b, tE: origin.e, tN: origin.n, shiftN: shift.n, shiftE: shift.e};
};

const residualOf = (params, pair) => {
  const miss = hasPlan(pair) ? about(applySimilarity(params, pair.measured), pair.grid) : null;
  return {
    dN: miss && miss.n,
    dE: miss && miss.e,
    horizontalM: miss && Decimal.hypot(miss.n, miss.e),
    verticalM: difference(heightGap(pair), params.dH),
  };
};

const largest = (values) => {
  const sizes = values.filter(Boolean).map((value) => value.abs());
  return sizes.length > 0 ? sizes.reduce((most, size) => Decimal.max(most, size)) : null;
};

/**
 * Fits pairs that have no `fitObstacle`. Residuals are known minus fitted, one for every pair,
 * excluded ones too. `shiftN` and `shiftE` are the movement at the centre of the control.
 */
export const fitLocalization = (pairs, {holdScale = false} = {}) => {
  const plan = pairsInPlan(pairs);
  const heights = pairsInHeight(pairs);
  const similarity = plan.length > 0 ? fitPlan(plan, holdScale) : UNMOVED;
  const params = {
    ...similarity,
    scale: Decimal.hypot(similarity.a, similarity.b),
    rotationRad: dec(Math.atan2(similarity.b.toNumber(), similarity.a.toNumber())),
    dH: heights.length > 0 ? mean(heights.map(heightGap)) : null,
  };
  const residuals = pairs.map((pair) => residualOf(params, pair));
  const counted = residuals.filter((_, i) => pairs[i].used);
  return {
    params,
    residuals,
    planCount: plan.length,
    heightCount: heights.length,
    maxResidualM: largest(counted.map((residual) => residual.horizontalM)),
    maxVerticalM: largest(counted.map((residual) => residual.verticalM)),
  };
};
