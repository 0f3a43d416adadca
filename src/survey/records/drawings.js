import {MAX_SET_NAME} from './exchange.js';
import {id, integer, optional, text} from './fields.js';

/** A job's own drawing. The content is a shared file, and no `crsId` means site coordinates. */
export const drawings = {
  scope: 'job',
  write: 'owner',
  fields: {name: text(MAX_SET_NAME), fileId: id, crsId: optional(text(160)), count: integer},
};
