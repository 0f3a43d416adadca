import {STARTER_CODES} from '../survey/codes/starterCodes.js';

const STARTERS = new Set(STARTER_CODES.map(({code}) => code));

/** A starter code that nobody has described is described in the reader's language. */
export const describeCode = (t, {code, description}) =>
  description || (STARTERS.has(code) ? t(`starterCodes.${code}`) : '');
