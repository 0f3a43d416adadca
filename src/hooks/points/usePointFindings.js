import {useMemo} from 'react';
import {useServices} from '../../context/ServicesContext.jsx';
import {useJob, useJobPoints} from '../useJob.js';

const NONE = [];

/**
 * Returns `findingsOf(point)` for the open job. A closing check that is still to come is no mark
 * against a point while the work goes on; Before you leave asks for it.
 */
export const usePointFindings = () => {
  const {checks} = useServices();
  const open = useJob();
  const {points, loaded} = useJobPoints();
  const complete = loaded ? points : NONE;
  return useMemo(() => {
    const findingsOf = checks.ruleCheck(open, complete);
    return (point) => findingsOf(point).filter(({rule}) => rule !== 'noCheckAfter');
  }, [checks, open, complete]);
};
