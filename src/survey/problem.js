/**
 * A failure that the user can understand and act on. `key` is a translation key and `params`
 * fills its blanks, so that pure modules and the server need no language of their own.
 */
export class Problem extends Error {
  constructor(key, params = {}) {
    super(key);
    this.name = 'Problem';
    this.key = key;
    this.params = params;
  }
}

const CANCELLED = 'common.cancelled';

/** The user called the work off. Screens show no error for it. */
export const cancellation = () => new Problem(CANCELLED);

export const isCancellation = (error) => error?.key === CANCELLED;

export const throwIfCancelled = (signal) => {
  if (signal?.aborted) throw cancellation();
};
