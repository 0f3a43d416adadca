import {NO_DATA} from '../../survey/geoid/grid.js';
import {Problem} from '../../survey/problem.js';
import {isGtx, readGtx} from './gtx.js';
import {ascLayout, griLayout, isgLayout, isgValues} from './headers.js';
import {numberIn, openLines, wordsOf} from './lines.js';
import {readNodeList} from './nodeList.js';
import {emptyGrid, toNode} from './nodes.js';

export const MAX_GEOID_BYTES = 50 * 2 ** 20;

const MAX_HEAD_LINES = 500;
const ISG_FIELD = /^([^:=]+)[:=](.*)$/;
const ASC_FIELD = /^\s*(\w+)\s(.*)$/;
const LON_BEFORE_LAT = /^\W*(lon|경도).*(lat|위도)/i;

const NUMBER = /^[-+.]*\d[\d.e+-]*$|^-?nan$/i;

// Mostly numbers is enough, so that a first row with a fault in it is not passed over as a title.
const isNumbers = (words) => 2 * words.filter((word) => NUMBER.test(word)).length > words.length;

/** The lines above the first row of numbers, and that row. */
const readHead = (lines) => {
  const head = [];
  for (let line = lines.next(); line !== undefined; line = lines.next()) {
    const words = wordsOf(line);
    // A lone number above a header is a year or a version in its title.
    const headerSeen = () => head.some((above) => /^\s*(ncols|end_of_head)/i.test(above));
    if (isNumbers(words) && (words.length > 1 || headerSeen())) return {head, firstLine: line};
    if (head.push(line) > MAX_HEAD_LINES) break;
  }
  throw new Problem('geoidFile.unknown');
};

const fieldsOf = (head, pattern) =>
  new Map(
    head
      .map((line) => pattern.exec(line))
      .filter(Boolean)
      .map(([, key, value]) => [
        key.trim().toLowerCase(),
        value.trim().replace(/(\d),(\d)/, '$1.$2'),
      ]),
  );

/** Values row by row from the north-west corner, however they are wrapped into lines. */
function* readRows(lines, firstLine, {noData, metresPerUnit = 1, ...layout}) {
  const grid = emptyGrid(layout);
  const {nodes, rows, columns} = grid;
  let found = 0;
  for (let line = firstLine; line !== undefined; line = lines.next()) {
    const words = wordsOf(line);
    for (let i = 0; i < words.length; i += 1, found += 1) {
      const value = numberIn(lines, words[i]);
      const at = (rows - 1 - Math.floor(found / columns)) * columns + (found % columns);
      if (at >= 0 && value !== noData) nodes[at] = toNode(value * metresPerUnit);
      if (found % 2048 === 0) yield lines.progress();
    }
  }
  const expected = nodes.length;
  if (found !== expected) throw new Problem('geoidFile.wrongCount', {found, expected});
  return grid;
}

function* readIsg(lines, firstLine, fields) {
  const values = isgValues(fields);
  const grid = yield* fields.get('data format') === 'sparse'
    ? readNodeList(lines, firstLine, values)
    : readRows(lines, firstLine, {...isgLayout(fields), ...values});
  return {grid, name: fields.get('model name')?.replace(/^-+$/, '') || null};
}

function* readText(bytes) {
  const lines = openLines(bytes);
  const {head, firstLine} = readHead(lines);
  if (head.some((line) => /^\s*end_of_head/.test(line))) {
    return yield* readIsg(lines, firstLine, fieldsOf(head, ISG_FIELD));
  }
  const asc = fieldsOf(head, ASC_FIELD);
  if (asc.has('ncols')) return {grid: yield* readRows(lines, firstLine, ascLayout(asc))};

  const numbers = wordsOf(firstLine).map(Number);
  if (numbers.length === 6) return {grid: yield* readRows(lines, '', griLayout(numbers))};
  if (numbers.length !== 3) throw new Problem('geoidFile.unknown');
  const lonFirst = head.some((line) => LON_BEFORE_LAT.test(line));
  return {grid: yield* readNodeList(lines, firstLine, {lonFirst})};
}

/**
 * Reads GRAVSOFT .gri, ISG, ESRI .asc, a list of nodes or .gtx, told apart by content, as sliceable
 * work. Gives `{grid, format, name}`; the name is null unless the file states one.
 */
export function* readGeoid(bytes) {
  const model = isGtx(bytes)
    ? {grid: yield* readGtx(bytes), format: 'grid-binary'}
    : {...(yield* readText(bytes)), format: 'grid-ascii'};
  if (model.grid.nodes.every((node) => node === NO_DATA)) throw new Problem('geoidFile.noValues');
  return {name: null, ...model};
}
