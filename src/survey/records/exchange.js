import {id, integer, oneOf, optional, text} from './fields.js';

export const MAX_SET_NAME = 120;

/** Control points or a drawing, shared with every job of a project. The content is a shared file. */
export const referenceSets = {
  scope: 'project',
  write: 'owner',
  fields: {
    name: text(MAX_SET_NAME),
    kind: oneOf('points', 'drawing'),
    fileId: id,
    crsId: optional(text(160)),
    count: optional(integer),
  },
};
