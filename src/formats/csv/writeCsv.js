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

/** Rows of finished cells as a file. Without the byte-order mark, Korean Excel assumes CP949. */
export const csvBytes = (rows, {markPlainText = true} = {}) => {
  const text = `${rows.map((cells) => cells.join(',')).join('\r\n')}\r\n`;
  return encodeText(markPlainText || /[^\s -~]/.test(text) ? `\ufeff${text}` : text);
};
