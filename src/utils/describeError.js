import {Problem} from '../survey/problem.js';

/** The sentence to show for anything that was thrown. */
export const describeError = (t, error) =>
  error instanceof Problem
    ? t(error.key, error.params)
    : t('common.unexpectedError', {detail: error?.message ?? String(error)});
