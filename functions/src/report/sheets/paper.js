// A sheet is `{title, subject, paper, scale, draw(pen)}`, drawn once for both the PDF and the DXF, in
// millimetres from the paper's lower left corner. An ink is `{layer, colour, weightMm}`. A pen has:
//   path(ink, spots, {closed})                    text(ink, at, words, {size, align, upright})
//   symbol(ink, at, name)                         within(box, draw), which clips paper but not a model
//   surveyPoint(ink, point), surveyLine(line, trace) and hiddenText(…), for what only CAD keeps in full

export const PAPERS = [
  {name: 'A3', width: 420, height: 297},
  {name: 'A2', width: 594, height: 420},
  {name: 'A1', width: 841, height: 594},
  {name: 'A0', width: 1189, height: 841},
];

const BLACK = '#000000';

export const INKS = {
  border: {layer: 'SHEET', colour: BLACK, weightMm: 0.5},
  sheet: {layer: 'SHEET', colour: BLACK},
  grid: {layer: 'SHEET-GRID', colour: '#6B7280', weightMm: 0.13},
  name: {layer: 'NAMES', colour: BLACK},
  elevation: {layer: 'ELEVATIONS', colour: '#2563EB'},
  ground: {layer: 'SECTION-GROUND', colour: '#15803D', weightMm: 0.35},
  design: {layer: 'SECTION-DESIGN', colour: '#DC2626', weightMm: 0.25},
  centreline: {layer: 'DESIGN-CENTRELINE', colour: '#7C3AED'},
};

const BORDER_MM = 12;
const PANEL_MM = 72;
const SCALE_STEPS = [1, 2, 2.5, 3, 5, 6, 10];

/** The part of the paper that is drawn in. */
export const fieldOf = ({width, height}) => ({
  x: BORDER_MM,
  y: BORDER_MM,
  width: width - 2 * BORDER_MM - PANEL_MM,
  height: height - 2 * BORDER_MM,
});

/** The strip beside it, for the legend and the title block. */
export const panelOf = (paper) => ({
  ...fieldOf(paper),
  x: paper.width - BORDER_MM - PANEL_MM,
  width: PANEL_MM,
});

export const across = (x, y, length) => [
  {x, y},
  {x: x + length, y},
];

export const upward = (x, y, length) => [
  {x, y},
  {x, y: y + length},
];

export const cornersOf = ({x, y, width, height}) => [
  {x, y},
  {x: x + width, y},
  {x: x + width, y: y + height},
  {x, y: y + height},
];

/** The denominator of the largest usual scale, from 1:100, at which `metres` fit into `mm`. */
export const scaleToFit = (metres, mm) => {
  const least = Math.max(100, (metres * 1000) / mm);
  const power = 10 ** Math.floor(Math.log10(least));
  return power * SCALE_STEPS.find((step) => step * power >= least);
};
