import {DxfWriter, Units} from '@tarikjabiri/dxf';
import {isEmpty} from '../../survey/plan/bounds.js';
import {CODE_PAGE} from './safeText.js';

/** Every Windows has it, and it has Hangul, which CAD's default font shows as question marks. */
const FONT = 'malgun.ttf';
const ENTITIES_START = '\n0\nSECTION\n2\nENTITIES\n';

/** The library writes R2007, which cannot have a code page. R2004 does not know these tags. */
const LATER_CODES = {
  VPORT: [60, 61, 63, 141, 142, 282, 292, 348, 421],
  BLOCK_RECORD: [70, 280, 281],
};

const asR2004 = (text) => {
  const lines = text.split('\n');
  const kept = [];
  let type = null;
  for (let i = 0; i < lines.length; i += 2) {
    if (lines[i] === '0') type = lines[i + 1];
    if (!LATER_CODES[type]?.includes(Number(lines[i]))) kept.push(lines[i], lines[i + 1]);
  }
  return kept.join('\n');
};

export const createDocument = () => {
  const document = new DxfWriter();
  document.setUnits(Units.Meters);
  document.setVariable('$ACADVER', {1: 'AC1018'});
  document.setVariable('$DWGCODEPAGE', {3: `ANSI_${CODE_PAGE}`});
  document.document.styleStandard.fontFileName = FONT;
  return document;
};

/** `[head, tail]`. Two passing points at the corners of `bounds` make CAD open on the work. */
export const textAroundEntities = (document, bounds) => {
  if (!isEmpty(bounds)) {
    const margin = 1 + (bounds.maxE - bounds.minE) / 4;
    document.addPoint(bounds.minE, bounds.minN - margin, 0);
    document.addPoint(bounds.maxE, bounds.maxN + margin, 0);
    document.setVariable('$EXTMIN', {10: bounds.minE, 20: bounds.minN, 30: 0});
    document.setVariable('$EXTMAX', {10: bounds.maxE, 20: bounds.maxN, 30: 0});
  }
  const [head, rest] = asR2004(document.stringify()).split(ENTITIES_START);
  return [head + ENTITIES_START, `${rest.slice(rest.indexOf('0\nENDSEC\n'))}\n`];
};
