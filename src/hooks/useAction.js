import {useRef, useState} from 'react';
import {useDialogs} from '../context/DialogContext.jsx';

/**
 * Wraps an async handler as `[run, busy]`. A failure is shown to the user, and a second press
 * while it runs does nothing.
 */
export const useAction = (action) => {
  const {showError} = useDialogs();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  const run = async (...args) => {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    try {
      return await action(...args);
    } catch (error) {
      showError(error);
      return undefined;
    } finally {
      running.current = false;
      setBusy(false);
    }
  };

  return [run, busy];
};
