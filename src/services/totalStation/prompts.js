import {cancellation} from '../../survey/problem.js';

/** Questions that a reading puts to the user. The one that is open is `state.prompt`. */
export const createPrompts = (state) => ({
  ask: (kind, details) =>
    new Promise((resolve, reject) => {
      const closing = (settle) => (value) => {
        state.setState({prompt: null});
        settle(value);
      };
      const cancel = closing(() => reject(cancellation()));
      state.setState({prompt: {kind, ...details, answer: closing(resolve), cancel}});
    }),

  dismiss: () => state.getState().prompt?.cancel(),
});
