import Papa from 'papaparse';
import {Problem} from '../../survey/problem.js';
import {forEachLine} from '../text.js';
import {findNotation, looksLikeNumber, readNumber} from './numbers.js';

/** In order of preference, where several split a file equally well. A space means any run of them. */
const SEPARATORS = ['\t', ';', ',', '|', ' '];

export const MAX_ROWS = 250_000;

const SAMPLE_LINES = 200;
const MAX_LINES_IN_CELL = 20;
const NOT_A_ROW = /^(?:sep=.|```\w*)\s*$/i;
const SEXAGESIMAL = /^[NSEW-]? ?\d{1,3}[°˚도d :-]+\d{1,2}['′분m :-]+\d/;

const splitLine = (line, separator) =>
  separator === ' ' ? (line.match(/"[^"]*"|\S+/g) ?? []) : line.split(separator);

const bare = (cell) => {
  const text = cell.trim();
  return text[0] === '"' && text.length > 1 && text.endsWith('"') ? text.slice(1, -1) : text;
};

const parseQuoted = (text, delimiter) => Papa.parse(text, {delimiter, newline: '\n'});

/** The row that starts at a line. A quote that never closes is an inch mark, and swallows nothing. */
const rowAt = (lines, index, separator) => {
  if (separator !== ' ' && lines[index].includes('"')) {
    const most = Math.min(MAX_LINES_IN_CELL, lines.length - index);
    for (let span = 1; span <= most; span += 1) {
      if (!lines[index + span - 1].includes('"')) continue;
      const {data, errors} = parseQuoted(lines.slice(index, index + span).join('\n'), separator);
      if (errors.length === 0) return {span, cells: data[0].map((cell) => cell.trim())};
      if (errors.some(({code}) => code !== 'MissingQuotes')) break;
    }
  }
  return {span: 1, cells: splitLine(lines[index], separator).map(bare)};
};

/** What the wrong separator leaves: `197 118` of `119,197 118,827`, or a remark's date and time. */
const SCRAPS = {',': /^\d+ \d+$/, ' ': /^\d+[-:]\d+[-:]\d+$/};

const isFigure = (cell, separator) =>
  (looksLikeNumber(cell) || SEXAGESIMAL.test(cell)) && !SCRAPS[separator]?.test(cell);

const scoreOf = (lines, separator) =>
  lines.reduce((score, _line, index) => {
    const {cells} = rowAt(lines, index, separator);
    if (cells.filter((cell) => isFigure(cell, separator)).length >= 2) return score + 1;
    return cells.length > 1 && separator !== ' ' ? score + 0.25 : score;
  }, 0);

const findSeparator = (lines) => {
  const sample = lines.slice(0, SAMPLE_LINES).map((line) => line.slice(0, 1000));
  const scores = SEPARATORS.map((separator) => scoreOf(sample, separator));
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
};

// Fixed-width exports pad with NUL, DOS ends a file with Ctrl-Z, and macOS takes Hangul apart.
const tidyLine = (line) =>
  /[^\t -~]/.test(line) ? line.replaceAll('\0', '').replaceAll('\x1a', '').normalize('NFC') : line;

function* tableOf(lines) {
  const separator = findSeparator(lines);
  const rows = [];
  for (let index = 0, count = 1; index < lines.length; count += 1) {
    const {span, cells} = rowAt(lines, index, separator);
    if (cells.some(Boolean) && !NOT_A_ROW.test(lines[index])) rows.push({line: index + 1, cells});
    if (rows.length > MAX_ROWS) throw new Problem('pointFile.tooMany', {limit: MAX_ROWS});
    index += span;
    if (count % 256 === 0) yield index / lines.length;
  }
  const sample = rows.slice(0, SAMPLE_LINES).flatMap(({cells}) => cells.slice(0, 64));
  const notation = findNotation(sample);
  return {rows, separator, number: (cell) => readNumber(cell, notation)};
}

/**
 * Sliceable work that gives `{rows: [{line, cells}], separator, number(cell)}`. Lines count from 1,
 * cells are trimmed, and empty rows are left out. `number` reads a cell the way this file writes
 * numbers, as a decimal string or null.
 */
export const readTable = (text) => tableOf(text.split(/\r\n?|\n/).map(tidyLine));

/** `readTable` for a file that may be too large to decode in one go. */
export function* readTableFile(bytes, encoding) {
  const lines = [];
  yield* forEachLine(bytes, encoding, (line) => {
    if (lines.push(tidyLine(line)) <= 4 * MAX_ROWS) return;
    throw new Problem('pointFile.tooMany', {limit: MAX_ROWS});
  });
  return yield* tableOf(lines);
}
