import {runInSlices} from '../../survey/slices.js';

const BATCH = 200;

// The points of one import share a time, and keep the order of their file.
const newestFirst = (a, b) => b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1);

const merge = (fresh, kept) => {
  const merged = [];
  let next = 0;
  for (const point of kept) {
    while (next < fresh.length && newestFirst(fresh[next], point) <= 0) merged.push(fresh[next++]);
    merged.push(point);
  }
  return merged.concat(fresh.slice(next));
};

/**
 * The points of a job as its current frame places them. `refresh(ids)` asks `derive(id)` for each
 * again, a few at once and many in slices, and tells `onChange` what differs. `onPause` is called
 * between slices and at the end.
 */
export const createDerivedPoints = ({derive, onChange, onPause}) => {
  const points = new Map();
  // Iterators over ids. The last goes first, so that a new shot overtakes a long pass.
  const waiting = [];
  const unlisted = new Set();
  let listed = [];
  let working = false;

  const deriveBatch = () => {
    const change = {changed: [], removed: []};
    for (let count = 0; count < BATCH && waiting.length > 0; count += 1) {
      const {value: id, done} = waiting[waiting.length - 1].next();
      if (done) {
        waiting.pop();
        continue;
      }
      const point = derive(id);
      if (point === points.get(id)) continue;
      unlisted.add(id);
      if (point) {
        points.set(id, point);
        change.changed.push(point);
      } else {
        points.delete(id);
        change.removed.push(id);
      }
    }
    if (change.changed.length + change.removed.length > 0) onChange(change);
  };

  function* drain() {
    try {
      deriveBatch();
      while (waiting.length > 0) {
        yield;
        deriveBatch();
      }
    } finally {
      working = false;
    }
    onPause();
  }

  return {
    points,
    isIdle: () => !working,

    refresh: (ids) => {
      waiting.push(ids[Symbol.iterator]());
      if (working) return;
      working = true;
      runInSlices(drain(), {onProgress: onPause});
    },

    clear: () => {
      points.clear();
      unlisted.clear();
      waiting.length = 0;
      listed = [];
    },

    /** Newest first. The same array until something changes or, while `loading`, until it doubles. */
    list: ({loading}) => {
      if (unlisted.size === 0 || (loading && unlisted.size < listed.length)) return listed;
      const fresh = Array.from(unlisted, (id) => points.get(id)).filter(Boolean);
      const kept = listed.filter(({id}) => !unlisted.has(id));
      listed = merge(fresh.sort(newestFirst), kept);
      unlisted.clear();
      return listed;
    },
  };
};
