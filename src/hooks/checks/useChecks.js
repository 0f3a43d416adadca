import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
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
  const {data} = useQuery({
    queryKey: ['review', version],
    queryFn: ({signal}) => checks.review({signal}),
    enabled: Boolean(version),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
    throwOnError: true,
  });
  return data ?? checks.untiedReview();
};
