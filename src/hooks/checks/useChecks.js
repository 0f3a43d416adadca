import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {bracketShots} from '../../survey/checks/brackets.js';
import {useJob, useJobPoint, useJobPoints} from '../useJob.js';

/** The open job's check shots, newest first. */
export const useChecks = () => useStore(useServices().checks.state, ({checks}) => checks);

/** A check shot's verdict, which follows the job's rules and the known point. */
export const useCheckResult = (point) => {
  const {checks} = useServices();
  useJob();
  useJobPoint(point?.check.knownId);
  return point && checks.evaluate(point);
};

/** The open job's shots, grouped by the checks around them. */
export const useBrackets = () => {
  const {points, loaded} = useJobPoints();
  const any = useChecks().length > 0;
  return useMemo(() => (loaded && any ? bracketShots(points) : []), [points, loaded, any]);
};
