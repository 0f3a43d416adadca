import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';

/**
 * Returns `openJob(jobId, routeName, {params, replace})`. The job's menu goes under the route, so
 * that Back leads to it. With `replace`, the calling screen leaves the stack.
 */
export const useOpenJob = () => {
  const {session} = useServices();
  const {showError} = useDialogs();
  const navigation = useNavigation();
  return useCallback(
    async (jobId, routeName = 'Job', {params, replace = false} = {}) => {
      try {
        await session.open(jobId);
      } catch (error) {
        showError(error);
        return;
      }
      navigation[replace ? 'replace' : 'navigate']('Job');
      if (routeName !== 'Job') navigation.navigate(routeName, params);
    },
    [session, navigation, showError],
  );
};
