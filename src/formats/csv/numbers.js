import {dec} from '../../survey/decimal.js';

const ORDINARY = /^-?(?:0|[1-9]\d{0,14})(?:\.\d{1,20})?$/;
const PLAIN = /^[+-]?(?:\d+(?:[.,]\d+|\.)?|[.,]\d+)(?:e[+-]?\d{1,3})?$/i;
const MAX_LENGTH = 48;

/** Thousands set apart, by the decimal mark that goes with them. */
const GROUPED = {
  '.': /^[+-]?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d*)?$/,
  ',': /^[+-]?[1-9]\d{0,2}(?:\.\d{3})+(?:,\d*)?$/,
};
const SPACED = /^[+-]?\d{1,3}(?:[ '’]\d{3})+(?:[.,]\d*)?$/;

/** 1,234 and 1.234 mean either of two numbers. */
const TWO_FACED = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

const tidy = (cell) => {
  const text = cell.normalize('NFKC').replace(/^[−–]/, '-').replace(/ ?m$/, '');
  return SPACED.test(text) ? text.replace(/[ '’]/g, '') : text;
};

const groupingMark = (text) => ['.', ','].find((mark) => GROUPED[mark].test(text));

export const looksLikeNumber = (cell) => {
  const text = tidy(cell);
  return text.length <= MAX_LENGTH && (PLAIN.test(text) || groupingMark(text) !== undefined);
};

/** How these cells write numbers: their decimal `mark`, and whether thousands are `grouped`. */
export const findNotation = (cells) => {
  const votes = {'.': 0, ',': 0};
  let grouped = false;
  for (const text of cells.filter(looksLikeNumber).map(tidy)) {
    const sure = !TWO_FACED.test(text);
    const groupedBy = sure ? groupingMark(text) : undefined;
    const mark = groupedBy ?? /[.,]/.exec(text)?.[0];
    if (mark) votes[mark] += sure ? 1 : 0.6;
    if (groupedBy) grouped = true;
  }
  return {mark: votes[','] > votes['.'] ? ',' : '.', grouped};
};

const withDecimalPoint = (text, {mark, grouped}) => {
  if (TWO_FACED.test(text) && !text.includes(mark)) {
    return grouped ? text.replace(/[.,]/, '') : null;
  }
  if (PLAIN.test(text)) return text.replace(',', '.');
  const groupedBy = groupingMark(text);
  if (!groupedBy) return null;
  return text.replace(groupedBy === '.' ? /,/g : /\./g, '').replace(',', '.');
};

/** A cell as a decimal string. Null where it is empty, no number, or could be two numbers. */
export const readNumber = (cell, notation) => {
  if (!cell || cell.length > MAX_LENGTH) return null;
  if (notation.mark === '.' && ORDINARY.test(cell)) return cell;
  const text = withDecimalPoint(tidy(cell), notation);
  return text !== null && Math.abs(Number(text)) < 1e15
    ? dec(text).toDecimalPlaces(20).toString()
    : null;
};
