import {useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext.jsx';
import {deadlineOf} from '../survey/sync/runs.js';

/** Whether the record of a server run that `isRunning` has stopped reporting. */
export const useIsSilent = (run, isRunning) => {
  const {clock} = useServices();
  const [silent, setSilent] = useState(null);
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setTimeout(() => setSilent(run), Math.max(0, deadlineOf(run) - clock.now()));
    return () => clearTimeout(timer);
  }, [run, isRunning, clock]);
  return isRunning && run === silent;
};
