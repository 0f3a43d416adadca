import {createFramer} from '../instruments/rtcm/frames.js';
import {Problem} from '../survey/problem.js';
import {isGtx} from './geoid/gtx.js';
import {sniffRaw} from './raw/index.js';
import {decodeText} from './text.js';

const HEAD_BYTES = 65536;

/** Files that we know and cannot read, by their first bytes, with what to do about each. */
const REFUSED = [
  [/^AC(?:10\d\d|[12]\.\d+)\0/, 'fileKind.dwg'],
  [/^(?:PK[^ -~]{2}|\xd0\xcf.\xe0)/, 'fileKind.workbook'],
  [/^%PDF-/, 'fileKind.unknown'],
];

const SIGNS = [
  ['tribrach', /"format": ?"tribrach-raw"/],
  ['dxf', /(?:^|[\r\n]) {0,8}0 {0,8}[\r\n]{1,3} {0,8}SECTION\s/],
  ['landxml', /<(?:\w{1,16}:)?LandXML[\s>]/],
  ['sourceTable', /^SOURCETABLE 200|^(?:STR(?:;[^;\r\n]*){12}|ENDSOURCETABLE)/m],
  ['geoid', /^(?:ncols[ \t]+\d|begin_of_head)/im],
];

const GGA = /\$[A-Z]{2}GGA,/;
const OTHER_NMEA = /\$[A-Z]{2}(?:ZDA|GNS|RMC|GSA|GSV|GST|GLL|VTG),/;
const MARKUP = /^\s*(?:<[?!a-z]|\{\s*"|\[\s*[{[])/i;

const isLatitude = (value) => Math.abs(value) <= 90;

/** GRAVSOFT: south, north, west, east and two steps. */
const isGriHeader = ([south, north, west, east, ...steps]) =>
  steps.length === 2 &&
  [south, north].every(isLatitude) &&
  south < north &&
  west < east &&
  east <= 360 &&
  steps.every((step) => step > 0 && step <= 1);

/** Rows of latitude, longitude and undulation that walk along one parallel in small, even steps. */
const isNodeList = (rows) =>
  rows.length === 3 &&
  rows.every((row) => row.length === 3 && row[0] === rows[0][0] && isLatitude(row[0])) &&
  Math.abs(rows[1][1] - rows[0][1]) < 1 &&
  Math.abs(rows[2][1] - 2 * rows[1][1] + rows[0][1]) < 1e-4;

const isBareGrid = (head) => {
  const lines = head.trim().split(/[\r\n]+/, 3);
  const rows = lines.map((line) => line.trim().split(/\s+/).map(Number));
  return isGriHeader(rows[0]) || isNodeList(rows);
};

const holdsRtcm = (bytes) => {
  let frames = 0;
  createFramer({onFrame: () => (frames += 1)}).push(bytes.subarray(0, HEAD_BYTES));
  return frames > 0;
};

const isBinary = (head) =>
  head.length - head.replace(/[^\t\n\r -\uffff]/g, '').length > 4 + head.length / 20;

/**
 * What a file holds, told from its content alone: 'nmea', 'rtcm', 'sourceTable', 'dxf', 'landxml',
 * 'geoid', 'raw' (an instrument's), 'tribrach' (our own raw export) or, for any other text, 'csv'.
 */
export const detectFormat = (bytes) => {
  const magic = decodeText(bytes.subarray(0, 16), 'latin1');
  const refusal = REFUSED.find(([pattern]) => pattern.test(magic));
  if (refusal) throw new Problem(refusal[1]);
  if (magic.startsWith('AutoCAD Binary D')) return 'dxf';
  if (isGtx(bytes)) return 'geoid';

  const head = decodeText(bytes.subarray(0, HEAD_BYTES));
  if (!head.trim()) throw new Problem('fileKind.empty');
  const signed = SIGNS.find(([, pattern]) => pattern.test(head));
  if (signed) return signed[0];
  if (sniffRaw(head)) return 'raw';
  // A log that opens with a receiver's binary messages can pass for UTF-16.
  const logged = head + decodeText(bytes.subarray(0, HEAD_BYTES), 'latin1');
  if (GGA.test(logged)) return 'nmea';
  if (holdsRtcm(bytes)) return 'rtcm';
  if (OTHER_NMEA.test(logged)) return 'nmea';
  if (isBinary(head) || MARKUP.test(head)) throw new Problem('fileKind.unknown');
  return isBareGrid(head) ? 'geoid' : 'csv';
};
