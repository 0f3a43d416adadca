import {segmentsOf} from '../lists.js';
import {clamp} from '../numbers.js';
import {leftOf, roughDistance, roughPlace} from '../plane.js';

// The ground that a localization can vouch for: the convex hull of its control, and a margin.
// Plain numbers, since this only raises a warning.

const MIN_MARGIN_M = 10;
const MARGIN_OF_SPAN = 0.15;

const halfHull = (sorted) => {
  const chain = [];
  for (const place of sorted) {
    while (chain.length > 1 && leftOf(chain.at(-2), chain.at(-1), place) <= 0) {
      chain.pop();
    }
    chain.push(place);
  }
  return chain.slice(0, -1);
};

const distanceToEdge = ([a, b], place) => {
  const dN = b.n - a.n;
  const dE = b.e - a.e;
  const along = ((place.n - a.n) * dN + (place.e - a.e) * dE) / (dN ** 2 + dE ** 2 || 1);
  const share = clamp(along, 0, 1);
  return Math.hypot(place.n - a.n - share * dN, place.e - a.e - share * dE);
};

/** `corners` run anticlockwise. Needs at least two places. */
export const controlArea = (places) => {
  const sorted = places.map(roughPlace).sort((a, b) => a.e - b.e || a.n - b.n);
  const corners = [...halfHull(sorted), ...halfHull([...sorted].reverse())];
  const reach = (from) => Math.max(...corners.map((to) => roughDistance(from, to)));
  return {
    corners,
    edges: segmentsOf({vertices: corners, closed: true}),
    marginM: Math.max(MIN_MARGIN_M, MARGIN_OF_SPAN * Math.max(...corners.map(reach))),
  };
};

export const isOutsideArea = ({edges, marginM}, place) => {
  const inside = edges.length > 2 && edges.every(([a, b]) => leftOf(a, b, place) >= 0);
  return !inside && edges.every((edge) => distanceToEdge(edge, place) > marginM);
};
