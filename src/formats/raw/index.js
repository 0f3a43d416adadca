import {Problem} from '../../survey/problem.js';
import {createFieldBook} from './fieldBook.js';
import {gsi} from './gsi.js';
import {gts7} from './gts7.js';
import {nikon} from './nikon.js';
import {reduceBook} from './reduceBook.js';
import {rw5} from './rw5.js';
import {sdr} from './sdr.js';

export {rawRecords} from './records.js';

// A format has the `signs` that give it away, a pattern for each `setupRecord` on which later shots
// depend, and `createReader(book)`, which returns a function that takes one line at a time.
const FORMATS = {gsi, sdr, rw5, nikon, gts7};

const HEAD_CHARACTERS = 65_536;
const MAX_LINE = 2000;
const MAX_RECORDS = 500_000;

/** 'gsi', 'sdr', 'rw5', 'nikon' or 'gts7', or null for any other text. */
export const sniffRaw = (text) => {
  const head = text.slice(0, HEAD_CHARACTERS);
  const matches = (kind) => FORMATS[kind].signs.some((sign) => sign.test(head));
  return Object.keys(FORMATS).find(matches) ?? null;
};

/** Without the blanks and the control characters of a serial transfer around it. */
const bare = (line) => {
  let [start, end] = [0, line.length];
  while (start < end && line.charCodeAt(start) <= 32) start += 1;
  while (end > start && line.charCodeAt(end - 1) <= 32) end -= 1;
  return line.slice(start, end);
};

function* fillBook(text, format, skip) {
  const book = createFieldBook();
  const readLine = format.createReader(book);
  const lines = text.split(/\r{0,3}\n|\r/, 4 * MAX_RECORDS + 1);
  if (lines.length > 4 * MAX_RECORDS) throw new Problem('rawFile.tooLarge');
  for (const untrimmed of lines) {
    book.line += 1;
    const line = bare(untrimmed.trim());
    try {
      if (line.length > MAX_LINE) throw new Problem('rawFile.damagedLine');
      if (line) readLine(line);
    } catch (problem) {
      if (!(problem instanceof Problem) || problem.key === 'rawFile.unknownUnit') throw problem;
      if (format.setupRecord.test(line)) book.loseStand();
      skip(book.line, problem);
    }
    if (book.entries.length > MAX_RECORDS) throw new Problem('rawFile.tooLarge');
    if (book.line % 256 === 0) yield book.line / lines.length / 2;
  }
  return book;
}

/**
 * Sliceable work that gives `{kind, points, setups, problems, notices}`. `points` are
 * `{name, code, n, e, elev, line}` in metres, with shots reduced. `problems` are the records that
 * were left out, as `{line, key, params}`, and `notices` are what had to be assumed. A file of
 * GNSS points with no grid values at all is `inDegrees`, and its points have `lat`, `lon` and `h`.
 */
export function* readRaw(text, kind = sniffRaw(text)) {
  if (!kind) throw new Problem('fileKind.unknown');
  const problems = [];
  const skip = (line, {key, params}) => {
    problems.push({line, key, params});
  };
  const book = yield* fillBook(text, FORMATS[kind], skip);
  const inDegrees = book.entries.every(({type}) => type === 'unplaced');
  const {points, statesResults} = inDegrees
    ? {points: book.entries}
    : yield* reduceBook(book, skip);
  problems.sort((a, b) => a.line - b.line);
  if (points.length === 0) {
    throw problems.length > 0
      ? new Problem(problems[0].key, problems[0].params)
      : new Problem('rawFile.noPoints');
  }
  const setups = new Set(points.flatMap(({sightings}) => sightings?.map(({setup}) => setup) ?? []));
  const notices = [...book.notices.values()];
  return {kind, points, setups: [...setups], problems, notices, statesResults, inDegrees};
}
