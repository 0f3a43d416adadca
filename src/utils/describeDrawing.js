import {formatCount} from './format.js';

export const skippedTotal = (skipped) => [...skipped.values()].reduce((sum, n) => sum + n, 0);

const MAX_TYPES = 12;

/** Such as `HATCH 12, 3DSOLID 1`, the commonest first. */
export const skippedTypes = (skipped) =>
  [...skipped]
    .sort((a, b) => b[1] - a[1])
    .slice(0, MAX_TYPES)
    .map(([type, count]) => `${type} ${formatCount(count)}`)
    .join(', ');
