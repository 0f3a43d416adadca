import {throwIfCancelled} from './problem.js';

// Long work is written once, as a generator that yields its progress from 0 to 1 every few
// hundred items and returns its result. The phone runs it in slices; the server runs it through.

const SLICE_MS = 24;

export const runToEnd = (work) => {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
};

export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Lets touches, drawing and the instrument's bytes through. */
export const nextTurn = () => pause(0);

export const runInSlices = async (work, {onProgress, signal} = {}) => {
  let pauseAt = Date.now() + SLICE_MS;
  for (let step = work.next(); ; step = work.next()) {
    throwIfCancelled(signal);
    if (step.done) return step.value;
    if (Date.now() >= pauseAt) {
      onProgress?.(step.value);
      await nextTurn();
      pauseAt = Date.now() + SLICE_MS;
    }
  }
};

/** `items.map(transform)` as sliceable work. */
export function* mapping(items, transform) {
  const results = new Array(items.length);
  for (let i = 0; i < items.length; i += 1) {
    results[i] = transform(items[i], i);
    if (i % 64 === 63) yield i / items.length;
  }
  return results;
}

/** Reports the progress of `work` as the stretch from `start` to `end`. */
export function* stage(work, start, end) {
  let step = work.next();
  for (; !step.done; step = work.next()) yield start + (end - start) * step.value;
  return step.value;
}

/** The same for a task, `{onProgress, signal}`, that is handed to one part of the work. */
export const partOf = (task, start, end) => ({
  signal: task?.signal,
  onProgress: (done) => task?.onProgress?.(start + (end - start) * done),
});
