// Reads deliverables with Poppler and GDAL, which share no code with the writers.
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {inScratchFolder, readWithGdal} from './cadTools.js';

const run = (name, bytes, command, argsFor) =>
  inScratchFolder((folder) => {
    const file = join(folder, name);
    writeFileSync(file, bytes);
    return execFileSync(command, argsFor(file), {encoding: 'utf8', maxBuffer: 2 ** 28});
  });

const pdfToText = (bytes, mode) =>
  run('report.pdf', bytes, 'pdftotext', (file) => [mode, file, '-']);

/** The text of each page as it is laid out, with single spaces between the cells of a row. */
export const pdfPages = (bytes) =>
  pdfToText(bytes, '-layout')
    .replace(/ +/g, ' ')
    .replace(/ ?\n[ \n]*/g, '\n')
    .split('\f')
    .slice(0, -1);

const WORD = /<word xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax="(.*?)">(.*?)</g;

// Poppler's box is the font's whole line, about half of which is empty.
const inkOf = ([, ...fields]) => {
  const [left, top, right, bottom] = fields.map(Number);
  const inset = Math.min(right - left, bottom - top) / 4;
  return {
    text: fields[4],
    left: left + inset,
    top: top + inset,
    right: right - inset,
    bottom: bottom - inset,
  };
};

const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** The words of a PDF that lie on another word or run off their page. */
export const misplacedWords = (bytes) =>
  pdfToText(bytes, '-bbox')
    .split('<page ')
    .slice(1)
    .flatMap((page, index) => {
      const [width, height] = page.match(/[\d.]+/g).map(Number);
      const words = [...page.matchAll(WORD)].map(inkOf);
      const isOff = ({left, top, right, bottom}) =>
        left < 0 || top < 0 || right > width || bottom > height;
      return words
        .filter((word, i) => isOff(word) || words.some((other, j) => j < i && overlap(word, other)))
        .map(({text}) => `page ${index + 1}: ${text}`);
    });

/** The rows of one sheet, by their headers. GDAL makes a column numeric only if all its cells are. */
export const sheetRows = (bytes, sheet) => {
  const args = (file) => [
    '--config',
    'OGR_XLSX_HEADERS',
    'FORCE',
    '-f',
    'GeoJSON',
    '/vsistdout/',
    file,
    sheet,
  ];
  return JSON.parse(run('report.xlsx', bytes, 'ogr2ogr', args)).features.map(
    ({properties}) => properties,
  );
};

/** The `{layer, text, coordinates}` of a DXF's points, texts and 3D polylines. */
export const dxfContents = (bytes) => {
  const features = readWithGdal(bytes);
  const ofClass = (name) =>
    features
      .filter(({properties}) => properties.SubClasses?.includes(name))
      .map(({properties, geometry}) => ({
        layer: properties.Layer,
        text: properties.Text,
        coordinates: geometry.coordinates,
      }));
  return {
    points: ofClass('AcDbPoint'),
    texts: ofClass('AcDbText'),
    lines: ofClass('AcDb3dPolyline'),
  };
};
