import {packGrid} from '../../formats/geoid/packed.js';
import {storedDegrees} from '../../survey/decimal.js';
import {awaitsNationalModel, findGeoidFile, nationalModels} from '../../survey/geoid/choice.js';
import {gridBounds} from '../../survey/geoid/grid.js';
import {sha256Hex} from '../../survey/hash.js';
import {declaredFields} from '../../survey/sync/collections.js';

const describeGrid = (grid) => ({
  bounds: Object.fromEntries(
    Object.entries(gridBounds(grid)).map(([side, degrees]) => [side, storedDegrees(degrees)]),
  ),
  spacing: storedDegrees(grid.latStep),
  lonSpacing: storedDegrees(grid.lonStep),
  rows: grid.rows,
  columns: grid.columns,
});

/** The geoid grids of this device (no project) and of each project. */
export const createGeoidService = ({store, sharedFiles, projects}) => {
  const beingKept = new Map();

  const list = (projectId) => store.list('geoidFiles', projectId);

  const addUnlessThere = async (projectId, fields, readBytes) => {
    const isSame = (file) => file.sha256 === fields.sha256 && file.kind === fields.kind;
    const existing = (await list(projectId)).find(isSame);
    if (existing) return existing;
    const bytes = await readBytes();
    const storagePath = await sharedFiles.put({projectId, name: fields.name, bytes});
    const create = {...fields, projectId, storagePath};
    return (await store.commit([{collection: 'geoidFiles', create}]))[0];
  };

  const keep = (projectId, fields, readBytes) => {
    const key = [projectId, fields.kind, fields.sha256].join();
    if (!beingKept.has(key)) {
      const done = () => beingKept.delete(key);
      beingKept.set(key, addUnlessThere(projectId, fields, readBytes).finally(done));
    }
    return beingKept.get(key);
  };

  /** The file as one of the project's, so that its members and the cloud can read it. */
  const share = (file, projectId) =>
    keep(projectId, declaredFields('geoidFiles', file), () =>
      sharedFiles.read(file.projectId, file.storagePath),
    );

  /** Saves a grid from `readGeoid`. A national model is kept on the device too, for every job. */
  const install = async ({projectId = null, name, kind, format, grid}) => {
    const bytes = packGrid(grid);
    const fields = {name, kind, format, sha256: sha256Hex(bytes), ...describeGrid(grid)};
    const file = await keep(projectId, fields, () => bytes);
    if (kind === 'national') await keep(null, fields, () => bytes);
    return file;
  };

  /** The national model that a new job would take: the project's newest, or else the device's. */
  const national = async (projectId) =>
    nationalModels(await list(projectId)).pop() ?? nationalModels(await list(null)).pop() ?? null;

  /** Ties a choice of geoid to a file of the job's own project, where there is one to be had. */
  const settle = async (projectId, {geoidKind, geoidFileId}) => {
    if (geoidKind === 'none') return {geoidKind, geoidFileId: null};
    const chosen = geoidFileId && (await store.get('geoidFiles', geoidFileId));
    const file = !geoidFileId && geoidKind === 'national' ? await national(projectId) : chosen;
    const own = file && file.projectId !== projectId ? await share(file, projectId) : file;
    return {geoidKind, geoidFileId: own?.id ?? geoidFileId ?? null};
  };

  /** The file that a job uses. A project that lacks the national model is given the device's. */
  const fileOf = async ({projectId = null, ...job}) => {
    const get = (id) => store.get('geoidFiles', id);
    const file = await findGeoidFile(job, {get, list: () => list(projectId)});
    if (file || !awaitsNationalModel(job) || !projects.accessTo(projectId).canAdd) return file;
    const installed = await national(null);
    return installed && share(installed, projectId);
  };

  /** The geoid fields for a job that moves into a project, with the very file that it has used. */
  const carry = async (job, projectId) =>
    settle(projectId, {...job, geoidFileId: (await fileOf(job))?.id});

  /** Takes a grid off the list, with the device's copy. Jobs that were tied to it keep it. */
  const remove = async (file) => {
    const copies = nationalModels(await list(null)).filter(({sha256}) => sha256 === file.sha256);
    const ids = new Set([file, ...(file.kind === 'national' ? copies : [])].map(({id}) => id));
    await store.commit(
      [...ids].map((id) => ({collection: 'geoidFiles', id, patch: {deleted: true}})),
    );
  };

  return {install, share, remove, national, settle, carry, fileOf};
};
