import {NEW_DAY_MS} from './brackets.js';

/**
 * Why the public survey rules want a check before the next GNSS shot, as a key of `checks.due`, or
 * null. `lastCheck` is `{at, streamId, passed}`; `lastWorkAt` is the last shot or check.
 */
export const dueCheck = ({lastCheck, lastWorkAt, exceededAt, streamId, now}) => {
  if (!lastCheck || now - lastWorkAt > NEW_DAY_MS) return 'beforeWork';
  if (!lastCheck.passed) return 'failed';
  if (streamId && streamId !== lastCheck.streamId) return 'reconnected';
  return exceededAt > lastCheck.at ? 'precision' : null;
};
