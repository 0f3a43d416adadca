import {Problem} from '../../survey/problem.js';
import {decodeText, detectEncoding} from '../text.js';

const CHUNK_BYTES = 32768;
const LONGEST_LINE = 2 ** 20;
const LINE_END = /\r\n|\n|\r(?!$)/;

/** A file's lines, decoded a piece at a time so that a large one never holds up the screen. */
export const openLines = (bytes) => {
  const encoding = detectEncoding(bytes.subarray(0, CHUNK_BYTES));
  let offset = 0;
  let waiting = [];
  let unfinished = '';
  let number = 0;

  const refill = () => {
    const piece = decodeText(bytes.subarray(offset, offset + CHUNK_BYTES), encoding);
    offset += CHUNK_BYTES;
    waiting = (unfinished + piece).split(LINE_END);
    unfinished = offset < bytes.length ? waiting.pop() : '';
    if (unfinished.length > LONGEST_LINE) throw new Problem('geoidFile.unknown');
    waiting.reverse();
  };

  return {
    /** The next line, or undefined after the last. */
    next: () => {
      while (waiting.length === 0 && offset < bytes.length) refill();
      number += 1;
      return waiting.pop();
    },
    number: () => number,
    progress: () => Math.min(1, offset / bytes.length),
  };
};

const PUNCTUATED = /[,;"|]/;
const NO_WORDS = [];

// Commas are decimal marks where something else parts the numbers and no full stop is in sight.
const withoutPunctuation = (line) => {
  const decimalCommas = !line.includes('.') && /[;|"]|\d\s+[-\d]/.test(line);
  return (decimalCommas ? line.replace(/(\d),(\d)/g, '$1.$2') : line).replace(/[,;"|]/g, ' ');
};

export const wordsOf = (line) => {
  const text = (PUNCTUATED.test(line) ? withoutPunctuation(line) : line).trim();
  return text ? text.split(/\s+/) : NO_WORDS;
};

/** `NaN` is one of the ways to write "no data"; any other word is a fault. */
export const numberIn = (lines, word) => {
  const value = Number(word);
  if (Number.isNaN(value) && !/^-?nan$/i.test(word)) {
    throw new Problem('geoidFile.notNumber', {line: lines.number(), word: word.slice(0, 20)});
  }
  return value;
};
