import {dec} from '../../survey/decimal.js';
import {toDegrees, toRadians} from '../../survey/plane.js';
import {
  aimedAt,
  chainElements,
  checkRowCount,
  endOf,
  isPlausible,
  newAlignment,
} from '../../survey/roads/elements.js';
import {curvatureOf} from '../../survey/roads/shape.js';
import {steadyShortElements} from '../../survey/roads/shortElements.js';
import {stationJumps} from '../../survey/roads/statedStations.js';
import {parsePackedAngle, parseTypedAngle} from '../../survey/typed.js';
import {COLUMNS, rowsUnderHeader} from './rows.js';

const NAMES = {
  type: ['type', 'element', 'elementtype', 'kind', '선형요소', '요소', '종류', '구분'],
  ...COLUMNS,
  length: ['length', 'len', 'l', '길이', '연장', '요소길이'],
  azimuth: [
    'azimuth',
    'az',
    'startazimuth',
    'azimuthdeg',
    'azimuthrad',
    'bearing',
    '방위각',
    '방향각',
  ],
  startRadius: ['startradius', 'radiusstart', 'r1', '시점반지름', '시점반경'],
  endRadius: ['endradius', 'radiusend', 'r2', '종점반지름', '종점반경'],
  endN: ['endnorthing', 'endn', 'endx', '종점x'],
  endE: ['endeasting', 'ende', 'endy', '종점y'],
  turn: ['turn', 'rot', 'rotation', 'hand', 'side', '회전방향', '곡선방향', '방향'],
};

const TYPES = [
  [/^(spiral|[ck]lothoid|transition|완화|클로소이드|크로소이드)/i, 'spiral'],
  [/^(line|straight|tangent|직선)/i, 'line'],
  [/^(arc|curve|circ|원곡선|단곡선|곡선|원호)/i, 'arc'],
  [/^(ep|end|종점)$/i, 'end'],
];
const TURNS = [
  [/^(r|right|cw|우.*)$/i, 1],
  [/^(l|left|ccw|좌.*)$/i, -1],
];
const among = (choices) => (cell) =>
  choices.find(([pattern]) => pattern.test(cell.normalize('NFKC')))?.[1];

const PACKED = /^(\d+)[.,]([0-5]\d)([0-5]\d)(\d*)$/;

const unpack = (degrees) => parsePackedAngle(dec(degrees).toFixed(8));

/** Degrees, decimal or with minutes and seconds set apart, unless the column's title says more. */
const azimuthOf = (row) =>
  row.read('azimuth', (cell) => {
    const title = row.title('azimuth');
    const value = parseTypedAngle(cell);
    if (value == null) return null;
    if (/gon|grad/i.test(title)) return toRadians(value * 0.9);
    if (/rad/i.test(title)) return Number(value);
    const degrees =
      /dms|mmss|도분초/i.test(title) && /^[\d.,]+$/.test(cell) ? unpack(value) : value;
    return degrees && toRadians(degrees);
  });

const pointOf = (row, n, e) =>
  row.text(n) || row.text(e) ? {n: row.required(n), e: row.required(e)} : null;

/** A table with no column for the type shows it by the radii. */
const typeFromRadii = ({radius, startRadius, endRadius}, row) => {
  if (Number(row.number('a')) || Number(startRadius) !== Number(endRadius)) return 'spiral';
  if (radius || startRadius) return 'arc';
  return row.text('length') ? 'line' : 'end';
};

const readRow = (row) => {
  if (row.title('type') && !row.text('type')) throw row.unreadable('type');
  const turn = row.read('turn', among(TURNS));
  const radiusOf = (role) => {
    const radius = dec(row.number(role) ?? 0);
    if (radius.isZero()) return null;
    return turn ? radius.abs().times(turn) : radius;
  };
  const radii = {
    radius: radiusOf('radius'),
    startRadius: radiusOf('startRadius'),
    endRadius: radiusOf('endRadius'),
  };
  return {
    row,
    type: row.read('type', among(TYPES)) ?? typeFromRadii(radii, row),
    start: pointOf(row, 'n', 'e'),
    end: pointOf(row, 'endN', 'endE'),
    ...radii,
  };
};

const arcRadius = (given) => (given?.type === 'arc' ? (given.radius ?? given.startRadius) : null);

/** A spiral without radii of its own joins its neighbours, or reaches its one radius from straight. */
const radiiOf = (given, previous, next) => {
  const {type, radius, startRadius, endRadius} = given;
  if (type !== 'spiral') return {radius: arcRadius(given)};
  if (startRadius || endRadius) return {startRadius, endRadius};
  const from = previous?.radius ?? previous?.endRadius ?? null;
  return {startRadius: from, endRadius: arcRadius(next) ?? (from ? null : radius)};
};

const lengthOf = ({row, type}, {startRadius, endRadius}) => {
  if (type !== 'spiral' || row.text('length') || !row.text('a')) return row.required('length');
  const change = Math.abs(curvatureOf(endRadius) - curvatureOf(startRadius));
  return dec(row.number('a')).pow(2).times(change);
};

/** Coordinates give the direction where they can, then the azimuth, then the element before. */
const draftOf = (given, previous, next) => {
  const {row, type} = given;
  const radii = radiiOf(given, previous, next);
  if (type !== 'line' && !Object.values(radii).some(Boolean)) throw row.unreadable('radius');
  const reached = previous && endOf(previous);
  const start = given.start ?? reached;
  if (!start) throw row.unreadable('n');
  const draft = {
    type,
    start,
    ...radii,
    length: lengthOf(given, radii),
    statedStation: row.station(),
  };
  if (!isPlausible(draft)) throw row.unreadable('length');
  const end = given.end ?? (given.start && next?.start);
  if (end) return aimedAt(draft, end);
  const azimuthRad = azimuthOf(row) ?? reached?.azimuthRad;
  if (azimuthRad == null) throw row.unreadable('azimuth');
  const mayBePacked = PACKED.test(row.text('azimuth')) && !/\(|deg|rad/i.test(row.title('azimuth'));
  return {...draft, azimuthRad, mayBePacked};
};

export const findElementRows = (table, style) => {
  const rows = rowsUnderHeader(table, NAMES, ['type', 'n', 'e', 'length'], style);
  const known = rows?.filter((row) => among(TYPES)(row.text('type'))).length;
  return known > 0 && known >= rows.length / 2 ? rows : null;
};

export const findUntypedElementRows = (table, style) => {
  const rows = rowsUnderHeader(table, NAMES, ['n', 'e', 'azimuth', 'length'], style);
  const has = (role) => Boolean(rows?.[0]?.title(role));
  return !has('type') && (has('radius') || has('startRadius')) ? rows : null;
};

export const designFromElementRows = (rows) => {
  checkRowCount('elements', rows.length);
  const given = rows.map(readRow);
  const drafts = [];
  given.forEach((element, i) => {
    if (element.type === 'end') return;
    const draft = draftOf(element, drafts.at(-1), given[i + 1]);
    if (Number(draft.length) > 0) drafts.push(draft);
  });
  const startStation = drafts[0]?.statedStation ?? 0;
  const elements = chainElements(steadyShortElements(drafts), startStation);
  const equations = stationJumps(drafts, startStation);
  checkRowCount('equations', equations.length);
  const doubtful = drafts.find(({mayBePacked}) => mayBePacked);
  return {
    alignment: newAlignment({elements, equations}),
    findings: [
      doubtful && {kind: 'decimalAzimuth', degrees: toDegrees(doubtful.azimuthRad)},
      ...equations.map(({station}) => ({kind: 'impliedEquation', station})),
    ].filter(Boolean),
  };
};
