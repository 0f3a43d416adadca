import {byAge} from '../sync/envelope.js';

/** The national models among a project's or the device's geoid files, oldest first. */
export const nationalModels = (files) =>
  files.filter((file) => file.kind === 'national' && !file.deleted).sort(byAge);

/** True for a job that was set to the national model before there was one. */
export const awaitsNationalModel = (job) => job.geoidKind === 'national' && !job.geoidFileId;

/**
 * The geoid file that a job uses, or null. A job that awaited the national model takes the first
 * to be installed, and so keeps it when a newer version follows. `get(id)` and `list()` read the
 * files of the job's project.
 */
export const findGeoidFile = async (job, {get, list}) => {
  if (awaitsNationalModel(job)) return nationalModels(await list())[0] ?? null;
  return job.geoidKind !== 'none' && job.geoidFileId ? get(job.geoidFileId) : null;
};
