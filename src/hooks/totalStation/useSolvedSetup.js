import {useMemo} from 'react';
import {setupAgrees} from '../../survey/totalStation/checks.js';
import {useJob} from '../useJob.js';

/** A stored or draft setup, solved in the open job: `{setup, station, problem, agrees, locate}`. */
export const useSolvedSetup = (setup) => {
  const {job, deriver} = useJob();
  return useMemo(() => {
    const {attempt, locate} = deriver.setups;
    const solved = {setup, locate, ...attempt(setup)};
    return {...solved, agrees: !solved.station || setupAgrees(solved, job)};
  }, [setup, job, deriver]);
};
