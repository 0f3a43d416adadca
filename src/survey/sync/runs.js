// Long work on the server keeps writing to its record. A run that has been silent this long has died.
const SILENCE_MS = 120_000;

/** When a run counts as dead, by the server's clock, unless it reports again before. */
export const deadlineOf = (run) => run.updatedAt + SILENCE_MS;
