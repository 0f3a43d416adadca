import {findHeader, headerKey} from './table.js';

const words = (text) => text.trim().split(/\s+/);

const NORTH = words(
  'northing north n northings nord hochwert n좌표 북 북좌표 북거 종선 종선좌표 종좌표 ~northing',
);
const EAST = words(
  'easting east e eastings ost rechtswert e좌표 동좌표 동거 횡선 횡선좌표 횡좌표 ~easting',
);

/**
 * What each column may be called, best name first; `~` marks one word of a longer name. A
 * surveyor's X is north, and a GIS's is east.
 */
const NAMES = {
  lat: words('latitude lat 위도 위도좌표 breite ~latitude'),
  lon: words('longitude lon lng long 경도 경도좌표 länge ~longitude'),
  n: [...NORTH, ...words('x x좌표 좌표x x축 x값 pointy ycoord ycoordinate')],
  e: [...EAST, ...words('y y좌표 좌표y y축 y값 pointx xcoord xcoordinate')],
  elev: words(`elevation elev 표고 orthometricheight orthoheight 정표고 지반고 el z z좌표 좌표z z값
    pointz zcoord rl level height 높이 해발고도 고도 altitude alt höhe h h좌표 계획고 ~elevation ~elev
    ~altitude`),
  h: words(
    'ellipsoidalh ellipsoidalheight ellipsoidheight ellheight ellh hae 타원체고 타원체높이 h',
  ),
  name: words(`pointname name 점명 측점명 기준점명 점이름 점의명칭 점의번호 명칭 이름 label
    point pointid ptid ptname
    pointnumber pointno ptno pt pnt p 측점 측점번호 점번호 기준점 기준점번호 punkt punktnummer id
    station number no nr 번호`),
  code: words('code featurecode pointcode 코드 지형코드 feature description desc d 설명 종류 구분'),
  note: words('note notes comment comments remark remarks memo 비고 메모 description desc 설명'),
};

const NO_COORDINATE = /rms|err|sd|dev|sigma|prec|acc|delta|diff|resid|false|mask|ellip|base|Δ/i;

const UNIT = /(?:^|[\s_([])(m|mm|ft|feet|us ?ft|ft ?us|sft|met(?:er|re)s?)[)\]]?$/i;

/** The unit that a header such as `Northing (ft)` names, as a key of `LENGTH_UNITS`, or null. */
export const unitIn = (cell = '') => {
  const word = UNIT.exec(cell.slice(-20))?.[1].toLowerCase();
  if (!word) return null;
  if (word[0] === 'm') return word === 'mm' ? 'mm' : 'm';
  return word.includes('s') ? 'usft' : 'ft';
};

const isCompassWord = (key) => NORTH.includes(key) || EAST.includes(key);

/** `X(E)` and `Y_North` say which way they point, and that outranks the letter. */
const keysOf = (cell) => {
  const direction = /^[xy](?:좌표)?[\s_([/-]+([^\s_)\]]+)/i.exec(cell)?.[1].toLowerCase();
  if (isCompassWord(direction)) return [direction];
  const key = headerKey(cell.slice(0, 80).replace(/[\s_](m|mm|ft|deg|dd)$/i, ''));
  const parts = NO_COORDINATE.test(cell) ? [] : cell.toLowerCase().split(/[^a-z]+/, 8);
  return [key, key.replace(/^(grid|local|wgs84|utm|tm)/, ''), ...parts.map((part) => `~${part}`)];
};

/** `{index, columns, axesNamed}`, where `axesNamed` says that north and east are beyond doubt. */
export const findPointHeader = (rows) => {
  const header = findHeader(rows, NAMES, {keysOf});
  if (!header) return null;
  const {cells} = rows[header.index];
  const isNamed = (role) => keysOf(cells[header.columns[role]] ?? '').some(isCompassWord);
  return {...header, axesNamed: isNamed('n') && isNamed('e')};
};
