import {alignment, TYPE} from '../../survey/drawing/model.js';
import {clamp} from '../../survey/numbers.js';
import {toRadians} from '../../survey/plane.js';
import {heightOf, pointAt, systemOf} from './coordinates.js';
import {EMBEDDED} from './records.js';
import {turn} from './transform.js';

const longText = (record, shift = 0) =>
  record
    .all(shift + 3)
    .concat(record.all(shift + 1))
    .map((piece) => piece.replaceAll('\r', ''))
    .join('');

// By DXF's horizontal justification: left, centre, right, aligned, middle and fit.
const TEXT_COLUMNS = [0, 1, 2, 0, 1, 0];
const [ALIGNED, MIDDLE, FIT] = [3, 4, 5];
// By its vertical justification: baseline, bottom, middle and top.
const TEXT_ROWS = [0, 0, 1, 2];

export const readText = (record, verticalCode = 73) => {
  const {number} = record;
  const across = number(72);
  const up = number(verticalCode);
  const justified = (across > 0 || up > 0) && across !== ALIGNED && across !== FIT;
  const anchor = justified && record.has(11) ? 11 : 10;
  const angleRad = toRadians(number(50));
  return {
    form: 'text',
    type: TYPE.TEXT,
    raw: record.text(1),
    at: [number(anchor), number(anchor + 10), heightOf(record)],
    direction: [Math.cos(angleRad), Math.sin(angleRad), 0],
    height: number(40, 1),
    align: alignment(TEXT_COLUMNS[across] ?? 0, across === MIDDLE ? 1 : (TEXT_ROWS[up] ?? 0)),
    system: systemOf(record),
  };
};

export const readParagraph = (record) => {
  const angleRad = toRadians(record.number(50));
  const corner = clamp((record.number(71, 1) | 0) - 1, 0, 8);
  return {
    form: 'text',
    type: TYPE.MTEXT,
    raw: longText(record),
    at: pointAt(record, 10),
    direction: record.has(11)
      ? pointAt(record, 11)
      : turn(systemOf(record), [Math.cos(angleRad), Math.sin(angleRad), 0]),
    height: record.number(40, 1),
    align: alignment(corner % 3, 2 - Math.floor(corner / 3)),
    system: null,
  };
};

/** An attribute of several lines carries them in an embedded MTEXT. */
export const readAttribute = (record) => {
  const text = readText(record, 74);
  const lines = record.has(EMBEDDED + 1) && longText(record, EMBEDDED);
  return lines ? {...text, type: TYPE.MTEXT, raw: lines} : text;
};
