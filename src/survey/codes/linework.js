import {entryOf, indexById} from '../lists.js';
import {byAge} from '../sync/envelope.js';
import {BLANK_CODE, codeWord, createCodeLookup} from './codeList.js';
import {verticesOf} from './lineShape.js';

// No line is stored. One person's points with one code, in the order shot, are a string, and the
// marks in each point's `line` cut that string into lines:
//   start, end, close   as the surveyor gave them
//   arc                 the middle of a three-point arc
//   run                 shared by the shots of one line, which so stays apart from the next even
//                       when the point that ended it is deleted
//   at                  when it was shot, for a shot that took an older point's name

const stringKey = (uid, code) => `${uid} ${codeWord(code)}`;

const shotAt = ({line, createdAt}) => line?.at ?? createdAt;

const inOrderShot = (a, b) => shotAt(a) - shotAt(b) || byAge(a, b);

const finishes = ({line}) => Boolean(line?.end || line?.close);

const cut = (points) => {
  const pieces = [];
  let run = null;
  points.forEach((point, i) => {
    const {start, run: own} = point.line ?? {};
    if (i === 0 || start || finishes(points[i - 1]) || (own && run && own !== run)) {
      pieces.push([]);
      run = null;
    }
    run ??= own;
    pieces.at(-1).push(point);
  });
  return pieces;
};

/** Lines that follow their points. A change costs as much as the lines from its own onward. */
export const createLinework = (codes) => {
  const featureOf = createCodeLookup(codes);
  const strings = new Map();
  const members = new Map();

  // Imported points are in no known order, so only those that came with line marks are joined.
  const isOnLine = ({kind, n, code, line, importId}) => {
    if (kind !== 'topo' || n == null) return false;
    const type = featureOf(code)?.type;
    return type !== 'point' && (line != null || (type != null && !importId));
  };

  const lineThrough = (points) => {
    const [first, last] = [points[0], points.at(-1)];
    const code = codeWord(first.code);
    const {type, layer, colour} = featureOf(code) ?? {...BLANK_CODE, layer: code};
    const closed = points.length > 2 && (type === 'area' || Boolean(last.line?.close));
    const vertices = verticesOf(points, closed);
    return {id: first.id, code, layer, colour, closed, open: !finishes(last), points, vertices};
  };

  function* gather(changes) {
    const touched = new Map();
    const touch = (point) => {
      const key = stringKey(point.createdBy, point.code);
      if (!touched.has(key)) touched.set(key, {oldest: point, arrivals: []});
      const string = touched.get(key);
      if (inOrderShot(point, string.oldest) < 0) string.oldest = point;
      return string;
    };
    let count = 0;
    for (const [id, point] of changes) {
      if (members.has(id)) touch(members.get(id));
      members.delete(id);
      if (point && isOnLine(point)) {
        members.set(id, point);
        touch(point).arrivals.push(point);
      }
      count += 1;
      if (count % 512 === 0) yield count / changes.size;
    }
    return touched;
  }

  /** Takes a Map from id to the derived point, or to null. Sliceable; gives `{added, removed}`. */
  function* update(changes) {
    const [added, removed] = [[], []];
    for (const [key, {oldest, arrivals}] of yield* gather(changes)) {
      const lines = entryOf(strings, key, () => []);
      let from = lines.length - 1;
      while (from > 0 && inOrderShot(lines[from].points[0], oldest) > 0) from -= 1;
      const stale = lines.splice(Math.max(0, from));
      stale.forEach((line) => removed.push(line));
      const kept = stale.flatMap(({points}) => points).filter(({id}) => !changes.has(id));
      for (const points of cut(kept.concat(arrivals).sort(inOrderShot))) {
        const line = lineThrough(points);
        lines.push(line);
        added.push(line);
        if (added.length % 128 === 0) yield 1;
      }
    }
    return {added, removed};
  }

  return {
    update,
    lines: () => [...strings.values()].flat(),

    /** The line that `uid`'s next shot with this code would continue, or null. */
    openLine: (uid, code) => {
      const line = strings.get(stringKey(uid, code))?.at(-1);
      return line?.open ? line : null;
    },

    openLines: (uid) =>
      Array.from(strings.values(), (lines) => lines.at(-1)).filter(
        (line) => line?.open && line.points[0].createdBy === uid,
      ),
  };
};

/**
 * The lines of a job's derived points, as `{code, layer, colour, closed, points, vertices}` with at
 * least two vertices. Sliceable work.
 */
export function* buildLinework(points, codes) {
  const linework = createLinework(codes);
  yield* linework.update(indexById(points));
  return linework.lines().filter(({vertices}) => vertices.length > 1);
}
