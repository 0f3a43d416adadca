import {useMemo} from 'react';
import JobPlan from '../plan/JobPlan.jsx';

/** The plan, leading from the pole to `known` once there is one. */
const KnownPointPlan = ({known, onPick}) => {
  const overlays = useMemo(
    () =>
      known
        ? [
            {type: 'guide', to: known},
            {type: 'marker', at: known, label: known.name, tone: 'info'},
          ]
        : [],
    [known],
  );
  return <JobPlan follow overlays={overlays} onPick={onPick} />;
};

export default KnownPointPlan;
