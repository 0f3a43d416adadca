import * as declarations from '../../survey/records/index.js';
import {encodeEach} from '../text.js';

// Our raw export, as JSON Lines: a heading with the job, one line for each record, and a last line
// that counts them, so that a file which was cut short is noticed.

export const ARCHIVE_VERSION = 1;
export const ARCHIVE_EXTENSION = 'jsonl';
export const MAX_ARCHIVE_BYTES = 200 * 2 ** 20;
export const ARCHIVED = ['frames', 'setups', 'points', 'rawObservations'];

/** The declared fields of a record that have a value. */
export const knownFields = (collection, record) => {
  const fields = {};
  for (const name in declarations[collection].fields) {
    if (record[name] != null) fields[name] = record[name];
  }
  return fields;
};

const lineOf = (value) => `${JSON.stringify(value)}\n`;

/** `records` has a list for each of `ARCHIVED`. */
export function* writeArchive({job, frame, records, now}) {
  const entries = ARCHIVED.flatMap((type) => records[type].map((record) => ({type, record})));
  const head = lineOf({
    format: 'tribrach-raw',
    version: ARCHIVE_VERSION,
    exportedAt: now,
    job: knownFields('jobs', job),
    frameTag: frame.tag,
    geoid: frame.geoid && {name: frame.geoid.name, sha256: frame.geoid.sha256},
  });
  const toLine = ({type, record}) =>
    lineOf({type, id: record.id, createdAt: record.createdAt, ...knownFields(type, record)});
  const tail = lineOf({type: 'end', records: entries.length});
  return {bytes: yield* encodeEach(entries, toLine, {head, tail})};
}
