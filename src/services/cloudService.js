import {httpsCallable} from 'firebase/functions';
import {Problem} from '../survey/problem.js';

const UNREACHABLE = 'cloud.unreachable';

// The SDK reports a dead network as `internal`, and a failed token refresh as `unauthenticated`.
const PASSING_FAULTS = ['internal', 'unavailable', 'unauthenticated', 'deadline-exceeded'].map(
  (code) => `functions/${code}`,
);

/** True where the same call may succeed later. */
export const isUnreachable = (error) => error?.key === UNREACHABLE;

export const createCloudService = ({platform, network}) => {
  const {missing, functions} = platform.firebase;
  if (missing) throw new Problem('cloud.notConfigured', {missing: missing.join(', ')});

  /** Calls a Cloud Function and resolves to its answer. Its refusal is thrown as a `Problem`. */
  const call = async (name, args, options) => {
    if (!network.state.getState().online) throw new Problem(UNREACHABLE);
    try {
      return (await httpsCallable(functions, name, options)(args)).data;
    } catch (error) {
      if (error.details?.key) throw new Problem(error.details.key, error.details.params);
      throw PASSING_FAULTS.includes(error.code) ? new Problem(UNREACHABLE) : error;
    }
  };

  return {call};
};
