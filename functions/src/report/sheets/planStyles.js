import {
  CODE_SYMBOLS,
  codeWord,
  createCodeLookup,
  drawsLines,
} from '../../../../src/survey/codes/codeList.js';
import {describeCode} from '../../../../src/utils/describeCode.js';
import {joinParts} from '../../../../src/utils/format.js';

const UNCODED = {
  control: {layer: 'POINTS-CONTROL', symbol: 'triangle', key: 'sheet.control'},
  staked: {layer: 'POINTS-STAKED', symbol: 'cross', key: 'sheet.staked'},
  other: {layer: 'POINTS', symbol: 'dot', key: 'sheet.uncoded'},
};

const plain = (layer) => ({layer, colour: '#000000'});

const styleFor = (t, {code, kind}, entry) => {
  if (entry) {
    return {
      label: joinParts(entry.code, describeCode(t, entry)),
      ink: {layer: entry.layer, colour: entry.colour},
      symbol: CODE_SYMBOLS.includes(entry.symbol) ? entry.symbol : 'dot',
      isLine: drawsLines(entry),
    };
  }
  const word = codeWord(code);
  if (word) return {label: word, ink: plain(`POINTS-${word}`), symbol: 'dot'};
  const {layer, symbol, key} = UNCODED[kind] ?? UNCODED.other;
  return {label: t(key), ink: plain(layer), symbol};
};

/** `styleOf(point)` gives `{label, ink, symbol, isLine}`, and `used()` all that it has given. */
export const createStyles = ({t, codes}) => {
  const featureOf = createCodeLookup(codes);
  const styles = new Map();
  return {
    styleOf: (point) => {
      const entry = featureOf(point.code);
      const key = entry ?? (codeWord(point.code) || UNCODED[point.kind]);
      if (!styles.has(key)) styles.set(key, styleFor(t, point, entry));
      return styles.get(key);
    },
    used: () => [...styles.values()].sort((a, b) => a.label.localeCompare(b.label)),
  };
};
