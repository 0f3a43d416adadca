// The ground that a localization can vouch for: the convex hull of its control, and a margin.
// Plain numbers, since this only raises a warning.

const MIN_MARGIN_M = 10;
const MARGIN_OF_SPAN = 0.15;

/** Positive where `place` lies to the left of the line from `a` to `b`. */
const leftOf = (a, b, place) => (b.e - a.e) * (place.n - a.n) - (b.n - a.n) * (place.e - a.e);

const halfHull = (sorted) => {
  const chain = [];
  for (const place of sorted) {
    while (
      chain.length > 1 &&
      leftOf(chain[chain.length - 2], chain[chain.length - 1], place) <= 0
    ) {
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
  const share = Math.max(0, Math.min(1, along));
  return Math.hypot(place.n - a.n - share * dN, place.e - a.e - share * dE);
};

/** `corners` run anticlockwise. Needs at least two places. */
export const controlArea = (places) => {
  const sorted = places
    .map(({n, e}) => ({n: Number(n), e: Number(e)}))
    .sort((a, b) => a.e - b.e || a.n - b.n);
  const corners = [...halfHull(sorted), ...halfHull([...sorted].reverse())];
  const reach = (from) => Math.max(...corners.map(({n, e}) => Math.hypot(n - from.n, e - from.e)));
  return {
    corners,
    edges: corners.map((corner, i) => [corner, corners[(i + 1) % corners.length]]),
    marginM: Math.max(MIN_MARGIN_M, MARGIN_OF_SPAN * Math.max(...corners.map(reach))),
  };
};

export const isOutsideArea = ({edges, marginM}, place) => {
  const inside = edges.length > 2 && edges.every(([a, b]) => leftOf(a, b, place) >= 0);
  return !inside && edges.every((edge) => distanceToEdge(edge, place) > marginM);
};
