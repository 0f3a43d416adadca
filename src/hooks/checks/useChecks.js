import {keepPreviousData} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {useDeviceQuery} from '../useDeviceQuery.js';
import {useJob, useJobPoint} from '../useJob.js';

/** The open job's check shots, newest first. */
export const useChecks = () => useStore(useServices().checks.state, ({checks}) => checks);

/** A check shot's verdict, which follows the job's rules and the known point. */
export const useCheckResult = (point) => {
  const {checks} = useServices();
  useJob();
  useJobPoint(point?.check.knownId);
  return point && checks.evaluate(point);
};

/** `{brackets, findingsOf}` of the open job. What the checks say of a shot arrives a moment later. */
export const useReview = () => {
  const {checks, session} = useServices();
  const version = useStore(session.state, (state) => state.loaded && state.version);
  const {data} = useDeviceQuery(['review', version], ({signal}) => checks.review({signal}), {
    enabled: Boolean(version),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return data ?? checks.untiedReview();
};
