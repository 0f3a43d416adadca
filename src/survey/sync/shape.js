import {id, optional} from '../records/fields.js';
import {COLLECTIONS} from './collections.js';
import {ENVELOPE} from './envelope.js';

// The security rules are generated from the same patterns.
export const ID_PATTERN = '[A-Za-z0-9][A-Za-z0-9_-]{0,127}';
export const DECIMAL_PATTERN = '-?[0-9]{1,32}([.][0-9]{1,64})?';

export const ID = new RegExp(`^${ID_PATTERN}$`);
const DECIMAL = new RegExp(`^${DECIMAL_PATTERN}$`);

// Within Firestore's 1 MiB and 20 levels, with room for the copy that history keeps.
const MAX_WEIGHT = 450_000;
const MAX_DEPTH = 16;
const RESERVED_KEY = /^(__.*__)?$/;

const isMap = (value) =>
  typeof value === 'object' && Object.getPrototypeOf(Object.getPrototypeOf(value) ?? {}) === null;

const ACCEPTS = {
  text: (value, {max}) => typeof value === 'string' && value.length <= max,
  oneOf: (value, {values}) => values.includes(value),
  map: (value, {max}) => isMap(value) && Object.keys(value).length <= max,
  list: (value, {max}) => Array.isArray(value) && value.length <= max,
  id: (value) => typeof value === 'string' && ID.test(value),
  decimal: (value) => typeof value === 'string' && DECIMAL.test(value),
  integer: (value) => Number.isSafeInteger(value),
  flag: (value) => typeof value === 'boolean',
};

/** Roughly the characters that a value takes, or Infinity if JSON or Firestore cannot hold it. */
export const weightOf = (value, depth = 0) => {
  if (typeof value === 'string') return value.length + 1;
  if (value === null || typeof value === 'boolean' || Number.isFinite(value)) return 8;
  if (depth === MAX_DEPTH) return Infinity;
  let weight = 0;
  if (Array.isArray(value)) {
    for (const item of value) weight += Array.isArray(item) ? Infinity : weightOf(item, depth + 1);
    return weight;
  }
  if (!isMap(value)) return Infinity;
  for (const key in value) {
    weight += RESERVED_KEY.test(key) ? Infinity : key.length + weightOf(value[key], depth + 1);
  }
  return weight;
};

const shapeOf = ({scope, fields}) => {
  const place = {projectId: optional(id), ...(scope === 'job' && {jobId: id})};
  const all = Object.entries({...fields, ...ENVELOPE, ...place});
  const required = all.filter(([, field]) => !field.optional).map(([name]) => name);
  return {fields: new Map(all), required};
};

const SHAPES = new Map([...COLLECTIONS].map(([name, declaration]) => [name, shapeOf(declaration)]));

/** The name of a field that is missing, undeclared, of the wrong type or too big, or null. */
export const faultyField = (collection, record) => {
  const {fields, required} = SHAPES.get(collection);
  let weight = 0;
  for (const name in record) {
    const field = fields.get(name);
    const value = record[name];
    if (!field) return name;
    if (value == null) continue;
    weight += weightOf(value);
    if (!ACCEPTS[field.type](value, field) || weight > MAX_WEIGHT) return name;
  }
  return required.find((name) => record[name] == null) ?? null;
};
