import {throwIfCancelled} from '../survey/problem.js';

/** For things that happen. Things that are belong in a zustand store. */
export const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
};

export const stopAll = (stops) => stops.forEach((stop) => stop());

/** Subscribes to an AbortSignal, if there is one. */
export const onAbort = (signal, listener) => {
  signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
};

/** Resolves once `isDone()` holds, and rejects with what it throws. Asks at each change of `stores`. */
export const until = (stores, isDone, signal) => {
  let stops;
  return new Promise((resolve, reject) => {
    const check = () => {
      try {
        throwIfCancelled(signal);
        if (isDone()) resolve();
      } catch (error) {
        reject(error);
      }
    };
    stops = [...stores.map((store) => store.subscribe(check)), onAbort(signal, check)];
    check();
  }).finally(() => stopAll(stops));
};
