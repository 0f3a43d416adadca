/** 'local', 'pending', 'synced', 'conflict' or 'rejected', from the counts of unsent work. */
export const syncStateOf = (job, tally) => {
  if (job.projectId === null) return 'local';
  const own = tally.find(({jobId}) => jobId === job.id);
  if (own?.conflicts) return 'conflict';
  if (own?.rejected) return 'rejected';
  // The job may depend on the project's own unsent work, such as the file of its drawing.
  const shared = tally.find(({projectId, jobId}) => projectId === job.projectId && jobId === null);
  return own || shared?.unsent ? 'pending' : 'synced';
};
