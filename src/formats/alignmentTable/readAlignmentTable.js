import {storedMetres} from '../../survey/decimal.js';
import {Problem} from '../../survey/problem.js';
import {checkRowCount} from '../../survey/roads/elements.js';
import {vipCurve} from '../../survey/roads/profile.js';
import {byStation} from '../../survey/roads/search.js';
import {readStation} from '../../survey/roads/stationText.js';
import {runToEnd} from '../../survey/slices.js';
import {readTable} from '../csv/table.js';
import {designFromElementRows, findElementRows, findUntypedElementRows} from './elementRows.js';
import {designFromIpRows, findIpRows} from './ipRows.js';
import {COLUMNS, rowsUnderHeader} from './rows.js';

const HEAD_CHARACTERS = 8192;
const IP_NAME = /^(b\.?p|i\.?p|p\.?i|교점)(?![a-z])/i;

const isIp = (row) =>
  IP_NAME.test(row.text('name')) || IP_NAME.test(row.title('name') ?? '') || row.title('aIn');

/** An IP table may list azimuths and curve lengths too, so its names are heard first. */
const findRows = (table, style) => {
  const ipRows = findIpRows(table, style);
  const namesIps = ipRows?.some(isIp);
  const elementRows =
    findElementRows(table, style) ?? (namesIps ? null : findUntypedElementRows(table, style));
  return {elementRows, ipRows, namesIps};
};

/** Sliceable work that reads an IP table or an element table as `{alignment, findings}`. */
export function* readAlignmentTable(text, stationStyle) {
  const {elementRows, ipRows} = findRows(yield* readTable(text), stationStyle);
  if (elementRows) return designFromElementRows(elementRows);
  if (!ipRows) throw new Problem('roadFile.noHeader');
  return designFromIpRows(ipRows);
}

/** Tells an alignment from a list of points, which may have a radius too: trees do. */
export const isAlignmentTable = (text) => {
  const {elementRows, namesIps} = findRows(runToEnd(readTable(text.slice(0, HEAD_CHARACTERS))));
  return Boolean(elementRows || namesIps);
};

const BY_STATION = {
  profile: {
    names: {
      elev: ['elevation', 'elev', 'el', 'level', 'z', 'h', 'fh', '계획고', '표고'],
      length: ['curvelength', 'length', 'vcl', 'l', '종곡선장', '종단곡선장', '종단곡선길이'],
      radius: COLUMNS.radius,
    },
    needed: ['elev'],
    read: (row) => ({
      elev: storedMetres(row.required('elev')),
      ...vipCurve({length: row.number('length'), radius: row.number('radius')}),
    }),
  },
  crossFalls: {
    names: {
      left: ['left', 'l', '좌', '좌측', '좌측편경사'],
      right: ['right', 'r', '우', '우측', '우측편경사'],
    },
    needed: ['left', 'right'],
    read: (row) => ({
      left: storedMetres(row.required('left')),
      right: storedMetres(row.required('right')),
    }),
  },
};

/** Sliceable work that reads a road's `profile` or `crossFalls` from a table of its pegs' stations. */
export function* readStationTable(text, kind, road, stationStyle) {
  const {names, needed, read} = BY_STATION[kind];
  const table = yield* readTable(text);
  const rows = rowsUnderHeader(
    table,
    {station: COLUMNS.station, ...names},
    ['station', ...needed],
    stationStyle,
  );
  if (!rows?.length) throw new Problem(`roadFile.noColumns.${kind}`);
  checkRowCount(kind, rows.length);
  const stationOf = (row) => {
    if (!row.text('station')) throw row.unreadable('station');
    const typed = row.text('station').includes('/') ? row.text('station') : row.station();
    return readStation(road, typed, stationStyle, {pastEnds: true});
  };
  return rows.map((row) => ({station: stationOf(row), ...read(row)})).sort(byStation);
}
