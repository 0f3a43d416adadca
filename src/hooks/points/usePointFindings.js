import {useMemo} from 'react';
import {useServices} from '../../context/ServicesContext.jsx';
import {createRuleCheck} from '../../survey/rules/pointFindings.js';
import {useJob, useJobPoints} from '../useJob.js';

/**
 * Returns `findingsOf(point)` for the open job. A closing check that is still to come is no mark
 * against a point while the work goes on; Before you leave asks for it.
 */
export const usePointFindings = () => {
  const {session} = useServices();
  const context = useJob();
  const {points, loaded} = useJobPoints();
  const complete = loaded ? points : null;
  return useMemo(() => {
    const getPoint = (id) => session.points.get(id);
    const findingsOf = createRuleCheck({...context, points: complete ?? [], getPoint});
    return (point) => findingsOf(point).filter(({rule}) => rule !== 'noCheckAfter');
  }, [context, complete, session]);
};
