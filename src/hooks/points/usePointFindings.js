import {useReview} from '../checks/useChecks.js';

/**
 * Returns `findingsOf(point)` for the open job. A closing check that is still to come is no mark
 * against a point while the work goes on; Before you leave asks for it.
 */
export const usePointFindings = () => {
  const {findingsOf} = useReview();
  return (point) => findingsOf(point).filter(({rule}) => rule !== 'noCheckAfter');
};
