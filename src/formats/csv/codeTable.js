import {BLANK_CODE, CODE_LIMITS, codeWord} from '../../survey/codes/codeList.js';
import {COLOURS} from '../../survey/codes/starterCodes.js';
import {Problem} from '../../survey/problem.js';
import {MAX_CODES} from '../../survey/records/codes.js';
import {hexOfColourIndex} from '../dxf/colours.js';
import {decodeText} from '../text.js';
import {findHeader, headerKey} from './header.js';
import {readTable} from './table.js';
import {csvBytes, csvText, unguardedText} from './writeCsv.js';

const HEADERS = {
  code: ['code', 'featurecode', '코드', '코드명', '지형코드'],
  description: ['description', 'desc', 'name', '설명', '명칭', '이름', '내용'],
  type: ['type', 'geometry', 'kind', '종류', '유형', '형태', '구분'],
  layer: ['layer', 'layername', '레이어', '레이어명'],
  colour: ['colour', 'color', '색', '색상'],
  symbol: ['symbol', '기호', '심볼', '심벌'],
};

const TYPES = {
  point: ['p', 'pt', '점'],
  line: ['l', 'polyline', 'linestring', '선'],
  area: ['a', 'polygon', '면'],
};

const SYMBOLS = {
  dot: ['point', '점'],
  circle: ['원'],
  square: ['사각형', '네모'],
  triangle: ['삼각형', '세모'],
  diamond: ['마름모'],
  plus: ['+', '십자'],
  cross: ['x', '가위표'],
};

const COLOUR_NAMES = {
  red: ['빨강', '빨간색', '적색'],
  orange: ['주황', '주황색'],
  yellow: ['노랑', '노란색', '황색'],
  green: ['초록', '초록색', '녹색'],
  cyan: ['청록', '하늘색'],
  blue: ['파랑', '파란색', '청색'],
  magenta: ['purple', '자홍', '선홍색', '보라'],
  brown: ['갈색'],
  grey: ['gray', 'black', 'white', '회색', '검정', '흰색'],
};

const named = (names) => (cell) => {
  const key = headerKey(cell);
  return Object.keys(names).find((name) => name === key || names[name].includes(key));
};

const readColour = (cell) => {
  if (/^\d{1,3}([.,]0+)?$/.test(cell)) return hexOfColourIndex(parseInt(cell, 10));
  if (/^#?[\da-f]{6}$/i.test(cell)) return `#${cell.slice(-6).toUpperCase()}`;
  return COLOURS[named(COLOUR_NAMES)(cell)];
};

const upTo = (length) => (cell) => cell.length <= length && cell;

const READERS = {
  code: (cell) => !/\s/.test(cell) && upTo(CODE_LIMITS.code)(cell),
  description: upTo(CODE_LIMITS.description),
  type: named(TYPES),
  layer: upTo(CODE_LIMITS.layer),
  colour: readColour,
  symbol: named(SYMBOLS),
};

const FIELDS = Object.keys(READERS);
const USUAL_ORDER = {index: -1, columns: Object.fromEntries(FIELDS.map((field, i) => [field, i]))};

const readRow = ({line, cells}, columns) => {
  const entry = {...BLANK_CODE};
  for (const field of FIELDS) {
    const cell = unguardedText(cells[columns[field]] ?? '');
    if (cell === '' && field !== 'code') continue;
    entry[field] = READERS[field](cell);
    if (entry[field]) continue;
    const params = {line, value: cell.slice(0, 40), max: CODE_LIMITS[field]};
    throw new Problem(`codeFile.bad.${field}`, params);
  }
  return {...entry, layer: entry.layer || entry.code};
};

/** A code list from CSV, under a header or in the usual order. One bad row refuses the file. */
export function* readCodeTable(bytes) {
  const {rows} = yield* readTable(decodeText(bytes));
  const {index, columns} = findHeader(rows, HEADERS) ?? USUAL_ORDER;
  const body = rows.slice(index + 1);
  if (columns.code === undefined || body.length === 0) throw new Problem('codeFile.noCodes');
  if (body.length > MAX_CODES) throw new Problem('codeFile.tooMany', {limit: MAX_CODES});

  const entries = new Map();
  for (const row of body) {
    const entry = readRow(row, columns);
    const word = codeWord(entry.code);
    if (entries.has(word)) throw new Problem('codeFile.twice', {line: row.line, value: word});
    entries.set(word, entry);
  }
  return [...entries.values()];
}

export const writeCodeTable = (codes) =>
  csvBytes([FIELDS, ...codes.map((entry) => FIELDS.map((field) => csvText(entry[field])))]);
