import {difference} from '../decimal.js';
import {changeOrZero} from '../numbers.js';
import {deltas} from '../plane.js';

// Below half a millimetre, nothing changes on a screen or in an export.
const NOTICED_M = 0.0005;
const MOST_LISTED = 5;

const tallyChange = (summary, name, before, after) => {
  if (before == null && after != null) summary.gained[name] += 1;
  if (before != null && after == null) summary.lost[name] += 1;
};

const keepFarthest = (farthest, move) => {
  if (farthest.length === MOST_LISTED && move.size <= farthest[MOST_LISTED - 1].size) return;
  farthest.push(move);
  farthest.sort((a, b) => b.size - a.size).splice(MOST_LISTED);
};

const describe = ({before, after, height}) => ({
  name: before.name,
  ...(before.n == null || after.n == null ? {} : deltas(before, after)),
  dH: difference(after[height], before[height]),
});

const measureMove = (before, after) => {
  const height = before.elev == null && after.elev == null ? 'h' : 'elev';
  const plan = Math.hypot(changeOrZero(before.n, after.n), changeOrZero(before.e, after.e));
  const rise = Math.abs(changeOrZero(before[height], after[height]));
  return {before, after, height, plan, rise, size: Math.hypot(plan, rise)};
};

/**
 * How far points would move, as sliceable work. `before(id)` and `after(id)` derive one.
 * Heights are compared as elevations, or as `h` for a point that has none either way.
 */
export function* summarizeMovement(points, {before, after}) {
  const summary = {moved: 0, gained: {elev: 0, position: 0}, lost: {elev: 0, position: 0}};
  const farthest = [];
  let widest = null;
  let tallest = null;
  for (let i = 0; i < points.length; i += 1) {
    if (i % 32 === 0) yield i / points.length;
    const was = before(points[i].id);
    const will = after(points[i].id);
    tallyChange(summary, 'elev', was.elev, will.elev);
    tallyChange(summary, 'position', was.n, will.n);
    const move = measureMove(was, will);
    if (move.size < NOTICED_M) continue;
    summary.moved += 1;
    keepFarthest(farthest, move);
    if (!widest || move.plan > widest.plan) widest = move;
    if (!tallest || move.rise > tallest.rise) tallest = move;
  }
  return {
    ...summary,
    total: points.length,
    mostInPlanM: widest && describe(widest).distance,
    mostInHeightM: tallest && describe(tallest).dH,
    farthest: farthest.map(describe),
  };
}
