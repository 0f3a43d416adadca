import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {isEmpty} from '../../survey/plan/bounds.js';
import {useJob} from '../useJob.js';

/** The open job's `{sources, notices}`. */
export const useScene = () => {
  const {plan} = useServices();
  const {job, frame} = useJob();
  useEffect(() => plan.start(), [plan, job, frame]);
  return useStore(plan.state);
};

export const useIsPlanEmpty = () => {
  const {plan, session} = useServices();
  const hasNoPoints = useStore(session.state, ({loaded}) => loaded && session.points.size === 0);
  const showsNothing = useStore(
    plan.state,
    ({sources, notices}) =>
      notices.length === 0 && sources.every((source) => isEmpty(source.bounds())),
  );
  return hasNoPoints && showsNothing;
};
