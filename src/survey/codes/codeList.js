import {COLOURS, STARTER_CODES} from './starterCodes.js';

export const CODE_TYPES = ['point', 'line', 'area'];
export const CODE_SYMBOLS = ['dot', 'circle', 'square', 'triangle', 'diamond', 'plus', 'cross'];
export const CODE_LIMITS = {code: 24, description: 80, layer: 60};

export const BLANK_CODE = {
  code: '',
  description: '',
  type: 'point',
  layer: '',
  colour: COLOURS.grey,
  symbol: 'dot',
};

export const codeListId = (projectId) => `codes-${projectId ?? 'local'}`;

/** The codes of a project, from its `codeLists` record if it has one. */
export const codesOf = (record) => (record && !record.deleted ? record.codes : STARTER_CODES);

/** A point's code is its first word, in any case. What follows is a remark. */
export const codeWord = (text) => text.trim().split(/\s/, 1)[0].toUpperCase();

/**
 * Returns `featureOf(text)`: the entry of the list that a point's code names, or null. A number after
 * the code tells lines apart, so EP and EP2 are two edges of one kind.
 */
export const createCodeLookup = (codes) => {
  const byWord = new Map(codes.map((entry) => [codeWord(entry.code), entry]));
  const found = new Map();
  return (text) => {
    if (!found.has(text)) {
      const word = codeWord(text);
      found.set(text, byWord.get(word) ?? byWord.get(word.replace(/[-_.]?\d+$/, '')) ?? null);
    }
    return found.get(text);
  };
};

export const drawsLines = (entry) => entry != null && entry.type !== 'point';

/** The next numbered variant of a code for which `isTaken` is false: EP2, EP3…, or 101-2 for 101. */
export const nextVariant = (code, isTaken) => {
  const stem = /\d$/.test(code) ? `${code}-` : code;
  let number = 2;
  while (isTaken(stem + number)) number += 1;
  return stem + number;
};

/** `codes` with each of `entries` in the place of its namesake, or at the end. */
export const withCodes = (codes, entries) => [
  ...new Map([...codes, ...entries].map((entry) => [codeWord(entry.code), entry])).values(),
];
