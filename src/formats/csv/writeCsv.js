import {encodeText} from '../text.js';

// A spreadsheet runs a cell that starts with one of these, and an apostrophe in front stops it.
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

/** A user's text as one cell. Numbers need no such care, and a negative one must not get it. */
export const csvText = (text) => {
  if (!text) return '';
  const inert = FORMULA.test(text) ? `'${text}` : text;
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
};

/** Takes back the apostrophe that `csvText` put before a formula. */
export const unguardedText = (cell) =>
  cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;

/** Without it, Korean Excel takes a UTF-8 file for CP949. */
export const BYTE_ORDER_MARK = '\ufeff';

export const csvLine = (cells) => `${cells.join(',')}\r\n`;

/** Rows of finished cells as a file. */
export const csvBytes = (rows) => encodeText(BYTE_ORDER_MARK + rows.map(csvLine).join(''));
