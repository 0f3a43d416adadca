import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useJob} from '../useJob.js';
import {useJobMemory, usePreference} from '../usePreference.js';

/**
 * The next name of a series in the open job, which starts at the user's prefix, `stem` and 1. It
 * skips names that are taken, so an ordinary shot never meets the duplicate question.
 */
export const usePointName = (stem = '') => {
  const {points, session} = useServices();
  const {showError} = useDialogs();
  const jobId = useJob().job.id;
  const [prefix] = usePreference('namePrefix', '');
  const first = `${prefix + stem || 'P'}1`;
  const key = `name ${first}`;
  const [name, setName] = useJobMemory(key, first);

  useFocusEffect(
    useCallback(() => {
      const current = () => session.state.getState().memory?.get(key) || first;
      const before = current();
      points
        .freeName(jobId, before)
        .then((free) => current() === before && setName(free))
        .catch(showError);
    }, [points, session, jobId, key, first, setName, showError]),
  );

  const advancePast = async (point) => setName(await points.freeName(jobId, point.name));

  return {name, setName, advancePast};
};
