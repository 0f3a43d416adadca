import {joinParts} from './format.js';

const OUTCOMES = ['added', 'renamed', 'replaced', 'skipped'];

/** What became of a file's points, such as "12 points imported · 2 skipped". */
export const describeImport = (t, tally) =>
  joinParts(...OUTCOMES.map((key) => tally[key] > 0 && t(`importing.${key}`, {count: tally[key]})));
