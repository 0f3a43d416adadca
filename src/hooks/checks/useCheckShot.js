import {useState} from 'react';
import {useServices} from '../../context/ServicesContext.jsx';
import {checkAgainst} from '../../survey/checks/evaluateCheck.js';
import {useShot} from '../survey/useShot.js';
import {useJob} from '../useJob.js';
import {useChecks} from './useChecks.js';

/** A check on a known point. It starts on the one last checked, since a day closes where it opened. */
export const useCheckShot = () => {
  const {checks: service, uid} = useServices();
  const {frame} = useJob();
  const shot = useShot();
  const checks = useChecks();

  const [known, setChosen] = useState(() => {
    const last = checks.find(({createdBy}) => createdBy === uid);
    const place = last && service.evaluate(last)?.known;
    return place ? {...place, name: last.name, check: last.check} : null;
  });

  return {
    shot,
    checks,
    known,
    setKnown: (point) => setChosen({...point, check: checkAgainst(point, frame)}),
    measure: () => shot.take({name: known.name, kind: 'check', check: known.check}),
  };
};
