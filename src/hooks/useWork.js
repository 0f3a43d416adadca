import {useEffect, useState} from 'react';

/**
 * Runs `work({signal, onProgress})` again whenever it changes, and cancels the run before. Gives
 * `{result, error, progress, busy}`; while it is busy, the result is that of the last run.
 */
export const useWork = (work) => {
  const [outcome, setOutcome] = useState({});
  const [progress, setProgress] = useState(null);

  useEffect(() => {
    if (!work) return undefined;
    const controller = new AbortController();
    const finish = (ending) => controller.signal.aborted || setOutcome({work, ...ending});
    work({signal: controller.signal, onProgress: setProgress}).then(
      (result) => finish({result}),
      (error) => finish({error}),
    );
    return () => controller.abort();
  }, [work]);

  const {result, error} = work ? outcome : {};
  return {result, error, progress, busy: Boolean(work) && outcome.work !== work};
};
