import {poleHeightOf} from '../../survey/observations.js';
import {formatDateTime} from '../../utils/dates.js';
import {formatDegrees, formatMetres} from '../../utils/format.js';
import {BYTE_ORDER_MARK, csvLine, csvText} from '../csv/writeCsv.js';
import {encodeEach} from '../text.js';

const orEmpty = (format) => (value) => (value == null ? '' : format(value));
const metres = orEmpty(formatMetres);
const degrees = orEmpty(formatDegrees);

const CELLS = {
  name: ({name}) => csvText(name),
  n: ({n}) => metres(n),
  e: ({e}) => metres(e),
  elev: ({elev}) => metres(elev),
  code: ({code}) => csvText(code),
  lat: ({lat}) => degrees(lat),
  lon: ({lon}) => degrees(lon),
  h: ({h}) => metres(h),
  station: ({station}) => metres(station),
  offset: ({offset}) => metres(offset),
  solution: ({solution}) => solution,
  hPrec: ({hPrecM}) => metres(hPrecM),
  vPrec: ({vPrecM}) => metres(vPrecM),
  epochs: ({epochs}) => epochs ?? '',
  poleHeight: ({observation}) => metres(poleHeightOf(observation)),
  time: ({observation, createdAt}) => formatDateTime(observation.endedAt ?? createdAt),
  note: ({note}) => csvText(note),
};

export const CSV_COLUMNS = Object.keys(CELLS);

/** The usual five, and the ellipsoidal height where that is the only height that a point has. */
export const usualColumns = (points) => {
  const needsH = points.some(({elev, h}) => elev == null && h != null);
  return ['name', 'n', 'e', 'elev', 'code', ...(needsH ? ['h'] : [])];
};

const isAscii = ({name, code, note}) => !/[^\s -~]/.test(name + code + note);

const SWAPPED = {n: 'e', e: 'n'};

export function* writeCsv(points, {columns = usualColumns(points), eastFirst, header = true, t}) {
  const order = CSV_COLUMNS.map((column) => (eastFirst && SWAPPED[column]) || column);
  const chosen = order.filter((column) => columns.includes(column));
  const writers = chosen.map((column) => CELLS[column]);
  const toLine = (point) => csvLine(writers.map((write) => write(point)));
  // CAD programs, which want no header, would take the byte-order mark into the first name.
  const mark = header || !points.every(isAscii) ? BYTE_ORDER_MARK : '';
  const titles = header ? csvLine(chosen.map((column) => t(`column.${column}`))) : '';
  return {bytes: yield* encodeEach(points, toLine, {head: mark + titles})};
}
