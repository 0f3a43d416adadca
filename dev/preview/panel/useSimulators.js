import {useCallback, useEffect, useState} from 'react';
import {control} from '../bridge.js';

const REFRESH_MS = 1000;

/** `send(name, …args)` runs a simulator's control, and `status` follows what they are doing. */
export const useSimulators = (bridgeUrl) => {
  const [status, setStatus] = useState(null);
  const [error, setError] = useState(null);

  const refresh = useCallback(
    () => control(bridgeUrl, 'all.status').then(setStatus, setError),
    [bridgeUrl],
  );

  useEffect(() => {
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  const send = useCallback(
    async (name, ...args) => {
      setError(null);
      const result = await control(bridgeUrl, name, ...args).catch(setError);
      await refresh();
      return result;
    },
    [bridgeUrl, refresh],
  );

  return {status, error, send};
};
