import {createStore} from 'zustand/vanilla';
import {createQueue} from './queue.js';

/** Small choices kept in one row of `storage`. `state` changes at once; `set` resolves when saved. */
export const loadPreferences = async (storage, row = 'preferences') => {
  const saved = JSON.parse((await storage.getItem(row)) ?? '{}');
  const state = createStore(() => saved);
  const save = () => storage.setItem(row, JSON.stringify(state.getState()));
  // Android runs writes on several threads, so an older one could land last.
  const inTurn = createQueue();
  return {
    state,
    get: (key) => state.getState()[key],
    set: (values) => {
      state.setState(values);
      return inTurn(save);
    },
  };
};
