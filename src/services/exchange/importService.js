import {draftRecords} from '../../formats/import/index.js';
import {resolveFrame} from '../../survey/frame/index.js';
import {byName, findDuplicates} from '../../survey/importing/duplicates.js';
import {importChanges} from '../../survey/importing/importChanges.js';
import {Problem} from '../../survey/problem.js';
import {partOf, runInSlices} from '../../survey/slices.js';
import {createEmitter} from '../subscriptions.js';
import {undoChanges} from './importUndo.js';

const REMEMBERED = 20;

/** Making the records takes about this share of an import's time, and storing them the rest. */
const PREPARING = 0.3;

/** Our raw export holds whole records, and someone may have edited them into nonsense. */
const blameArchive = (error) => {
  throw error instanceof Problem ? error : new Problem('archive.damaged');
};

/**
 * Stores the points of a file, all or none. A `request` is `{name, kind, listing, settings}`, as
 * the preview left it, and the `policy` for names that are taken: 'rename', 'skip' or 'overwrite'.
 */
export const createImportService = ({store, storage, projects, frames, jobs}) => {
  const {subscribe, emit} = createEmitter();
  const historyKey = (jobId) => `imports/${jobId}`;

  /** The imports made into a job on this device that can be undone, newest first. */
  const history = async (jobId) => JSON.parse(await storage.getItem(historyKey(jobId))) ?? [];

  const remember = async (jobId, entries) => {
    await storage.setItem(historyKey(jobId), JSON.stringify(entries.slice(0, REMEMBERED)));
    emit();
  };

  const namesIn = async (job) => ({
    existing: byName(await store.list('points', job.id)),
    canEdit: projects.accessTo(job.projectId).canEdit,
  });

  const duplicates = async (job, points) => {
    const {existing, canEdit} = await namesIn(job);
    return findDuplicates(points, existing, canEdit);
  };

  const prepare = async ({kind, listing, settings}, target, task) => {
    const context = {newId: store.newId, frame: target.frame, now: Date.now()};
    const drafting = draftRecords(kind, listing, settings, context);
    const records = await runInSlices(drafting, partOf(task, 0, PREPARING / 2));
    const placing = importChanges({
      ...target,
      records,
      kind: settings.control ? 'control' : 'topo',
    });
    return runInSlices(placing, partOf(task, PREPARING / 2, PREPARING));
  };

  /** Resolves to `{id, name, at, added, renamed, replaced, skipped}`. */
  const run = async (job, request, task) => {
    const target = {
      jobId: job.id,
      importId: store.newId(),
      frame: await frames.resolve(job),
      names: {...(await namesIn(job)), policy: request.policy},
      restoring: request.kind === 'tribrach',
    };
    const prepared = prepare(request, target, task);
    const {changes, tally} = await (target.restoring ? prepared.catch(blameArchive) : prepared);
    const entry = {id: target.importId, name: request.name, at: Date.now(), ...tally};
    if (tally.added + tally.replaced === 0) return entry;
    await store.commit(changes, partOf(task, PREPARING, 1));
    await remember(job.id, [entry, ...(await history(job.id))]);
    return entry;
  };

  const sameGeoidFile = async (projectId, geoid) => {
    const lists = await Promise.all([projectId, null].map((id) => store.list('geoidFiles', id)));
    const file = lists.flat().find(({sha256}) => sha256 === geoid.sha256);
    if (!file) throw new Problem('archive.geoidMissing', {name: geoid.name});
    return file.id;
  };

  /** Makes our raw export a job again, in the frame that it had, and resolves to that job. */
  const restoreJob = async (projectId, request, task) => {
    const {job: fields, geoid} = request.listing;
    await Promise.resolve(fields).then(resolveFrame).catch(blameArchive);
    const geoidFileId = geoid ? await sameGeoidFile(projectId, geoid) : null;
    const job = await jobs.create({...fields, projectId, geoidFileId});
    try {
      await run(job, {...request, policy: 'rename'}, task);
      return job;
    } catch (error) {
      await store.commit([{collection: 'jobs', id: job.id, patch: {deleted: true}}]);
      throw error;
    }
  };

  /** Resolves to the number of points that were kept because they had been worked on since. */
  const undo = async (jobId, entry, task) => {
    const {changes, kept} = await undoChanges(store, jobId, entry);
    await store.commit(changes, task);
    await remember(
      jobId,
      (await history(jobId)).filter(({id}) => id !== entry.id),
    );
    return kept;
  };

  return {history, subscribe, duplicates, run, restoreJob, undo};
};
