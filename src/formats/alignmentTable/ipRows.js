import {dec, storedMetres} from '../../survey/decimal.js';
import {checkRowCount, newAlignment} from '../../survey/roads/elements.js';
import {elementsFromIps} from '../../survey/roads/ipTable.js';
import {COLUMNS, rowsUnderHeader} from './rows.js';

const NAMES = {
  ...COLUMNS,
  aIn: ['a1', 'ain', 'entrya'],
  aOut: ['a2', 'aout', 'exita'],
  lengthIn: ['ls1', 'l1', 'lsin', 'spiralin', '완화곡선장1'],
  lengthOut: ['ls2', 'l2', 'lsout', 'spiralout', '완화곡선장2'],
  spiralLength: ['ls', 'spiral', 'spirallength', '완화곡선장'],
  name: [
    'ip',
    'ipno',
    'ipname',
    'ip번호',
    'pi',
    'pino',
    '교점',
    '점명',
    '구분',
    'name',
    'point',
    'no',
  ],
};

const readIp = (row) => {
  const radius = row.number('radius');
  const parameter = (ownA, ownLength) => {
    const a = row.number(ownA) ?? row.number('a');
    const length = row.number(ownLength) ?? row.number('spiralLength');
    if (a != null || !Number(length)) return storedMetres(a);
    return storedMetres(dec(length).times(row.required('radius')).abs().sqrt());
  };
  return {
    name: row.text('name').slice(0, 32),
    n: storedMetres(row.required('n')),
    e: storedMetres(row.required('e')),
    radius: radius && storedMetres(dec(radius).abs()),
    aIn: parameter('aIn', 'lengthIn'),
    aOut: parameter('aOut', 'lengthOut'),
  };
};

export const findIpRows = (table, style) =>
  rowsUnderHeader(table, NAMES, ['n', 'e', 'radius'], style);

export const designFromIpRows = (rows) => {
  checkRowCount('ips', rows.length);
  const ips = rows.map(readIp);
  const elements = elementsFromIps(ips, rows[0]?.station() ?? 0);
  const unnamed = ips.map(({name, ...ip}) => ip);
  return {alignment: newAlignment({ips: unnamed, elements}), findings: []};
};
