import {createStore} from 'zustand/vanilla';

const KEY = 'preferences';

/** Small choices kept in one row of `storage`. `state` changes at once; `set` resolves when saved. */
export const loadPreferences = async (storage) => {
  const saved = JSON.parse((await storage.getItem(KEY)) ?? '{}');
  const state = createStore(() => saved);
  return {
    state,
    get: (key) => state.getState()[key],
    set: (values) => {
      state.setState(values);
      return storage.setItem(KEY, JSON.stringify(state.getState()));
    },
  };
};
