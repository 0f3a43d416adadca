import {declarationOf} from '../../../src/survey/sync/collections.js';

const SAMPLES = {
  text: () => 'x',
  oneOf: ({values}) => values[0],
  map: () => ({a: '1'}),
  list: () => [{a: '1'}],
  id: () => 'some-id',
  decimal: () => '-1.5',
  integer: () => 1,
  flag: () => true,
};

/** A value of the right type for each required field of a collection, or for all with `full`. */
export const sampleFields = (collection, {full = false} = {}) =>
  Object.fromEntries(
    Object.entries(declarationOf(collection).fields)
      .filter(([, field]) => full || !field.optional)
      .map(([name, field]) => [name, SAMPLES[field.type](field)]),
  );

export const newJob = (projectId, fields) => ({
  collection: 'jobs',
  create: {...sampleFields('jobs'), projectId, crsId: 'UTM-52N', geoidKind: 'none', ...fields},
});

export const newPoint = (jobId, name, {n = '100', e = '200', elev = '10', ...fields} = {}) => ({
  collection: 'points',
  create: {
    jobId,
    name,
    code: '',
    kind: 'topo',
    solution: 'keyed',
    observation: {source: 'keyed', crsId: null, n, e, elev},
    n,
    e,
    elev,
    frameTag: 'sample',
    ...fields,
  },
});

export const newPoints = (jobId, count, prefix = 'P') =>
  Array.from({length: count}, (_, i) => newPoint(jobId, `${prefix}${i}`));

export const editPoint = ({id}, patch) => ({collection: 'points', id, patch});

export const editJob = ({id}, patch) => ({collection: 'jobs', id, patch});
