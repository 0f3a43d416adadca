export const emptyBounds = () => ({
  minE: Infinity,
  minN: Infinity,
  maxE: -Infinity,
  maxN: -Infinity,
});

export const isEmpty = ({minE, maxE}) => !(minE <= maxE);

/** Grows `bounds` in place. A NaN leaves them as they are. */
export const extend = (bounds, e, n) => {
  if (e < bounds.minE) bounds.minE = e;
  if (e > bounds.maxE) bounds.maxE = e;
  if (n < bounds.minN) bounds.minN = n;
  if (n > bounds.maxN) bounds.maxN = n;
  return bounds;
};

export const isPlaced = (position) => position?.n != null && position.e != null;

export const boundsOf = (positions) =>
  positions
    .filter(isPlaced)
    .reduce((bounds, {n, e}) => extend(bounds, Number(e), Number(n)), emptyBounds());

export const unionOf = (list) =>
  list
    .filter((bounds) => !isEmpty(bounds))
    .reduce((all, b) => extend(extend(all, b.minE, b.minN), b.maxE, b.maxN), emptyBounds());

export const boundsAround = ({n, e}, reachE, reachN = reachE) => ({
  minE: e - reachE,
  minN: n - reachN,
  maxE: e + reachE,
  maxN: n + reachN,
});

export const centreOf = ({minE, minN, maxE, maxN}) => ({
  n: (minN + maxN) / 2,
  e: (minE + maxE) / 2,
});
