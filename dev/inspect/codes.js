import {readCodeTable} from '../../src/formats/csv/codeTable.js';
import {runToEnd} from '../../src/survey/slices.js';

export const readers = {codes: (bytes) => ({codes: runToEnd(readCodeTable(bytes))})};
