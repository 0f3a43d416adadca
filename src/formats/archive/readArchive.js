import {Problem} from '../../survey/problem.js';
import {forEachLine} from '../text.js';
import {ARCHIVE_VERSION, ARCHIVED, knownFields} from './writeArchive.js';

const SOURCES = ['gnss', 'ts', 'keyed'];
const RESULTS = ['n', 'e', 'elev', 'h', 'lat', 'lon'];

const parse = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

const isPoint = (point) =>
  typeof point.name === 'string' &&
  typeof point.code === 'string' &&
  SOURCES.includes(point.observation?.source) &&
  RESULTS.every((name) => /^-?\d+(\.\d+)?$/.test(point[name] ?? 0));

const isRecord = (entry) =>
  ARCHIVED.includes(entry?.type) &&
  typeof entry.id === 'string' &&
  (entry.type !== 'points' || isPoint(entry));

const readHeading = (entry) => {
  if (entry?.version > ARCHIVE_VERSION) throw new Problem('archive.newer');
  if (typeof entry?.job?.name !== 'string') throw new Problem('archive.damaged');
  return {job: knownFields('jobs', entry.job), frameTag: entry.frameTag, geoid: entry.geoid};
};

/** Sliceable work that gives the heading's `job`, `frameTag` and `geoid`, and a list per collection. */
export function* readArchive(bytes) {
  const lists = Object.fromEntries(ARCHIVED.map((type) => [type, []]));
  const problems = [];
  const seen = new Set();
  let [heading, promised, line] = [null, null, 0];

  yield* forEachLine(bytes, 'UTF-8', (text) => {
    line += 1;
    if (!text.trim()) return;
    const entry = parse(text);
    if (!heading) heading = readHeading(entry);
    else if (entry?.type === 'end') promised = entry.records;
    else if (isRecord(entry) && !seen.has(entry.type + entry.id)) {
      seen.add(entry.type + entry.id);
      lists[entry.type].push(Object.assign(knownFields(entry.type, entry), {id: entry.id}));
    } else problems.push({line, key: 'archive.badLine'});
  });

  const whole = promised !== null && promised <= seen.size + problems.length;
  return {...heading, ...lists, problems, notices: whole ? [] : [{key: 'archive.cutShort'}]};
}
