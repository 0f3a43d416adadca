import {useCallback, useEffect, useRef} from 'react';
import {useAction} from '../useAction.js';

/** `useAction` for `action({signal}, ...args)`, as `[run, busy, cancel]`. Leaving cancels it too. */
export const useInstrumentAction = (action) => {
  const controller = useRef(null);
  const cancel = useCallback(() => controller.current?.abort(), []);
  useEffect(() => cancel, [cancel]);
  const [run, busy] = useAction((...args) => {
    controller.current = new AbortController();
    return action({signal: controller.current.signal}, ...args);
  });
  return [run, busy, cancel];
};
