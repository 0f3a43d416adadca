import {findHeader, headerKey} from './header.js';

const words = (text) => text.trim().split(/\s+/);

const NORTH = words(`northing north n northings nord norte hoch hochwert n좌표 북 북좌표 북거 종선
  종선좌표 종좌표 ~northing ~종선 ~종선좌표`);
const EAST = words(`easting east e eastings ost est este rechts rechtswert e좌표 동좌표 동거 횡선
  횡선좌표 횡좌표 ~easting ~횡선 ~횡선좌표`);

/**
 * What each column may be called, best name first; `~` marks one word of a longer name. A
 * surveyor's X is north, and a GIS's is east.
 */
const NAMES = {
  lat: words('latitude lat 위도 위도좌표 breite ~latitude ~lat ~위도'),
  lon: words('longitude lon lng long 경도 경도좌표 länge ~longitude ~lon ~long ~경도'),
  n: [...NORTH, ...words('x x좌표 좌표x x축 x값 pointy ycoord ycoordinate ~x ~n')],
  e: [...EAST, ...words('y y좌표 좌표y y축 y값 pointx xcoord xcoordinate ~y ~e')],
  elev: words(`orthometric 정표고 elevation elev 표고 지반고 el z z좌표 좌표z z값
    pointz zcoord rl level height 높이 해발고도 고도 altitude alt höhe cota h h좌표 계획고 ~elevation ~elev
    ~altitude ~표고 ~z ~h`),
  h: words('ellipsoidal h'),
  name: words(`pointname name 점명 측점명 기준점명 점이름 점의명칭 점의번호 명칭 이름 label
    point pointid ptid ptname
    pointnumber pointno ptno pt pnt p 측점 측점번호 점번호 기준점 기준점번호 ~점명 ~점번호
    punkt punktnummer punto id
    station number no nr 번호`),
  code: words('code featurecode pointcode 코드 지형코드 feature description desc d 설명 종류 구분'),
  note: words('note notes comment comments remark remarks memo 비고 메모 description desc 설명'),
};

const NO_COORDINATE =
  /rms|err|sd|dev|sigma|prec|acc|delta|diff|resid|false|mask|base|offset|sep|오차|편차|[Δσ]/i;

const HEIGHT = /height|alt|elev|hae|고|높이|(?:^|[^a-z]|ell)[hz](?![a-z])/i;
const ELLIPSOIDAL = /(?:^|[^a-z])(?:ell|hae)|ellips|타원체|wgs/i;
const ORTHOMETRIC = /ortho|msl/i;

/** Korean runs words together, and the last says what a column is: 지적기준점명, 평면직각종선좌표. */
const LAST_KOREAN_WORD = /(?:점명|점번호|[종횡]선(?:좌표)?|위도|경도|표고)$/;

const UNIT = /(?:^|[\s_([])(m|mm|ft|feet|us ?ft|ft ?us|sft|met(?:er|re)s?)[)\]]?$/i;

/** The unit that a header such as `Northing (ft)` names, as a key of `LENGTH_UNITS`, or null. */
export const unitIn = (cell = '') => {
  const word = UNIT.exec(cell.slice(-20))?.[1].toLowerCase();
  if (!word) return null;
  if (word[0] === 'm') return word === 'mm' ? 'mm' : 'm';
  return word.includes('s') ? 'usft' : 'ft';
};

const isCompassWord = (key) => NORTH.includes(key) || EAST.includes(key);

/** What a title says beside its letter outranks it: `X(E)`, `UTM X`, `Height (ellipsoidal)`. */
const statedKey = (title, parts) => {
  const direction = /^[xy](?:좌표)?[\s_([/-]+([^\s_)\]]+)/.exec(title)?.[1];
  if (isCompassWord(direction)) return direction;
  const axis = parts.find((part) => part === 'x' || part === 'y');
  if (axis) {
    return parts.find(isCompassWord) ?? (/utm|position/.test(title) ? `point${axis}` : null);
  }
  if (!HEIGHT.test(title)) return null;
  if (ORTHOMETRIC.test(title)) return 'orthometric';
  return ELLIPSOIDAL.test(title) ? 'ellipsoidal' : null;
};

const keysOf = (cell) => {
  const title = cell.slice(0, 80).toLowerCase();
  const key = headerKey(title.replace(/[\s_](m|mm|ft|deg|dd)$/, ''));
  if (NO_COORDINATE.test(title)) return [key];
  const parts = title.split(/utmk?|[^a-z]+/, 8);
  const stated = statedKey(title, parts);
  if (stated) return [stated];
  return [
    key,
    key.replace(/^(grid|local|wgs84|utm|tm)/, ''),
    ...parts.concat(LAST_KOREAN_WORD.exec(key) ?? []).map((part) => `~${part}`),
  ];
};

export const hasPair = ({n, e, lat, lon}) => (n >= 0 && e >= 0) || (lat >= 0 && lon >= 0);

/** `{index, columns, axesNamed}`, where `axesNamed` says that north and east are beyond doubt. */
export const findPointHeader = (rows) => {
  const header = findHeader(rows, NAMES, {keysOf});
  if (!header) return null;
  const {cells} = rows[header.index];
  const isNamed = (role) => keysOf(cells[header.columns[role]] ?? '').some(isCompassWord);
  return {...header, axesNamed: isNamed('n') && isNamed('e')};
};
