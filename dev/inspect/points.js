import {isAlignmentTable} from '../../src/formats/alignmentTable/readAlignmentTable.js';
import {listPoints, openPointFile} from '../../src/formats/import/index.js';
import {decodeText} from '../../src/formats/text.js';
import {applyReading} from '../../src/survey/gridFinder.js';
import {runToEnd} from '../../src/survey/slices.js';
import {readAlignments} from './roads.js';

const ROLE_LETTERS = {P: 'name', N: 'n', E: 'e', Z: 'elev', D: 'code', C: 'code'};

/** An order of columns as CAD programs spell it, such as `PENZD`. Other letters skip a column. */
const columnsFromLetters = (letters) =>
  Object.fromEntries(
    Array.from(letters.toUpperCase(), (letter, column) => [ROLE_LETTERS[letter], column]).filter(
      ([role]) => role,
    ),
  );

const readerOf =
  (kind) =>
  (bytes, {columns}) => {
    const file = runToEnd(openPointFile(kind, bytes));
    const chosen = columns && {columns: columnsFromLetters(columns), geographic: false};
    const settings = {...file.settings, layout: {...file.settings.layout, ...chosen}};
    const {points, problems, notices} = runToEnd(listPoints(file, settings));
    return {points: points.map((point) => applyReading(point, settings)), problems, notices};
  };

export const readers = {
  csv: (bytes, options) =>
    isAlignmentTable(decodeText(bytes)) ? readAlignments(bytes) : readerOf('csv')(bytes, options),
  tribrach: readerOf('tribrach'),
};
