import {id, integer, map, oneOf, text} from './fields.js';

export const MAX_SHARED_FILE_NAME = 255;

/** A version of a point that another replaced. `version` is its fields, with who and when. */
export const pointHistory = {
  scope: 'job',
  write: 'createOnly',
  fields: {pointId: id, version: map(64), cause: oneOf('edit', 'conflict')},
};

/** The manifest of a shared file. It reaches the server after the last of its chunks. */
export const files = {
  scope: 'project',
  write: 'createOnly',
  fields: {name: text(MAX_SHARED_FILE_NAME), size: integer, sha256: id},
};
