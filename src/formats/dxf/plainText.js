import {decodeText} from '../text.js';

/** By the digit after `\M+`. The fourth, Johab, is one that iconv-lite cannot read. */
const ESCAPED_CODE_PAGES = {1: 'cp932', 2: 'cp950', 3: 'cp949', 5: 'cp936'};

const SYMBOLS = {c: 'Ø', d: '°', p: '±', '%': '%', u: '', o: '', k: ''};
const CARETS = {' ': '^', I: ' ', J: '\n', M: ''};
const BREAKS = {P: '\n', N: '\n', X: '\n', '~': ' '};

const CHARACTER_CODE = /\\U\+([\da-f]{4})|\\M\+([1235])([\da-f]{4})|%%(\d{3})|%%([cdpuok%])/gi;
const CARET_CODE = /\^([ IJM])/g;
const FORMAT_CODE =
  /\\([\\{}])|\\S([^;]{0,256});|\\[ACFHQTWcfp][^;\\]{0,256};|\\([PNX~])|\\[LlOoKk]|[{}]/g;

const character = (_, unicode, page, pair, decimal, symbol) => {
  if (unicode) return String.fromCharCode(parseInt(unicode, 16));
  if (decimal) return String.fromCharCode(Number(decimal));
  if (symbol) return SYMBOLS[symbol.toLowerCase()];
  const code = parseInt(pair, 16);
  return decodeText(Uint8Array.of(code >> 8, code & 255), ESCAPED_CODE_PAGES[page]);
};

const unformatted = (_, literal, stacked, gap, offset, text) => {
  if (stacked === undefined) return literal ?? BREAKS[gap] ?? '';
  const parts = stacked.split(/\^ ?|[/#]/).filter(Boolean);
  // Without a space, 1½ would read as 11/2.
  return (parts.length > 1 && text[offset - 1] !== ' ' ? ' ' : '') + parts.join('/');
};

/** A TEXT value or a name, as it reads on the drawing. */
export const plainLine = (text) =>
  /[\\%^]/.test(text)
    ? text.replace(CARET_CODE, (_, code) => CARETS[code]).replace(CHARACTER_CODE, character)
    : text;

/** An MTEXT value without its fonts, colours and other formatting. */
export const plainParagraph = (text) => plainLine(text.replace(FORMAT_CODE, unformatted));
