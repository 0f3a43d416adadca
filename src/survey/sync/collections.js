import * as records from '../records/index.js';

/** The declaration of every collection that is stored and synced, by name. */
export const COLLECTIONS = new Map(
  Object.entries(records)
    .filter(([, declaration]) => declaration?.scope && declaration.fields)
    .sort(([a], [b]) => (a < b ? -1 : 1)),
);

export const declarationOf = (collection) => {
  const declaration = COLLECTIONS.get(collection);
  if (!declaration) throw new Error(`No collection is declared as "${collection}"`);
  return declaration;
};

/** The id of the job or project that lists the record; null for a local, project-scoped one. */
export const scopeOf = (collection, record) =>
  declarationOf(collection).scope === 'job' ? record.jobId : record.projectId;

/** The job that a record is, or belongs to, or null. */
export const jobOf = (collection, record) =>
  collection === 'jobs' ? record.id : (record.jobId ?? null);

export const pickFields = (record, names) =>
  Object.fromEntries(names.map((name) => [name, record[name] ?? null]));

/** Every declared field of a record, with null for those that it lacks. */
export const declaredFields = (collection, record) =>
  pickFields(record, Object.keys(declarationOf(collection).fields));

/** All that an edit can change: the declared fields, and whether the record is deleted. */
export const contentOf = (collection, record) =>
  pickFields(record, [...Object.keys(declarationOf(collection).fields), 'deleted']);

/** `names`, with the rest of the fields that conflict as a group if one of those is among them. */
export const withGroup = (collection, names) => {
  const {conflicts} = declarationOf(collection);
  const inGroup = Array.isArray(conflicts) && conflicts.some((name) => names.includes(name));
  return inGroup ? [...names, ...conflicts] : names;
};
