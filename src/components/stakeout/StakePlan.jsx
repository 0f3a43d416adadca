import JobPlan from '../plan/JobPlan.jsx';
import Bullseye from './Bullseye.jsx';

/** A target as overlays of the plan. */
export const targetOverlays = (target) => {
  if (!target) return [];
  const at = {n: Number(target.n), e: Number(target.e)};
  return [
    {type: 'guide', to: at},
    {type: 'marker', at, tone: 'danger'},
  ];
};

/** The plan, which gives way to the bullseye near the target until that is staked. */
const StakePlan = ({staking, ...plan}) => (
  <>
    <JobPlan {...plan} />
    {staking.result ? null : <Bullseye guide={staking.guide} />}
  </>
);

export default StakePlan;
