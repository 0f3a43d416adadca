import {roundLength} from '../../../../src/survey/plan/camera.js';
import {widthOf} from '../../../../src/survey/plan/labelSpace.js';
import {wrapText} from '../wrapText.js';
import {across, cornersOf, fieldOf, INKS, panelOf} from './paper.js';

const INSET_MM = 3;
const LEGEND_ROW_MM = 5;
const SAMPLE_MM = 10;
const LONGEST_BAR_MM = 50;

const fitted = (text, size, widthMm, mostLines) =>
  wrapText(text, (tried) => widthOf(tried) * size <= widthMm, mostLines);

const rule = (pen, {x, width}, y) => pen.path(INKS.sheet, across(x, y, width));

/** Draws `[label, value, size]` rows up from the foot of the panel, and returns their top. */
const drawTitleBlock = (pen, panel, rows) => {
  const x = panel.x + INSET_MM;
  return rows.reduceRight((foot, [label, value, size = 2.8]) => {
    const lines = fitted(value, size, panel.width - 2 * INSET_MM, 6);
    const top = foot + 5.5 + lines.length * size * 1.35;
    rule(pen, panel, top);
    pen.text(INKS.grid, {x, y: top - 2.4}, label, {size: 2.1});
    lines.forEach((line, i) =>
      pen.text(INKS.sheet, {x, y: top - 4.3 - (i + 0.5) * size * 1.35}, line, {size}),
    );
    return top;
  }, panel.y);
};

const drawNorthArrow = (pen, {x, y}) => {
  const spots = [
    [0, 0],
    [3.5, -15],
    [0, -11.5],
    [0, 0],
    [-3.5, -15],
    [0, -11.5],
  ];
  pen.text(INKS.sheet, {x, y: y + 3.5}, 'N', {size: 4.5, align: 'centre'});
  pen.path(
    {...INKS.sheet, weightMm: 0.3},
    spots.map(([dx, dy]) => ({x: x + dx, y: y + dy})),
  );
};

const drawScaleBar = (pen, {x, y}, scale) => {
  const metres = roundLength((LONGEST_BAR_MM * scale) / 1000);
  const width = (metres * 1000) / scale;
  const left = x - width / 2;
  for (let part = 0; part < 4; part += 1) {
    const box = {x: left + (part * width) / 4, y, width: width / 4, height: 1.6};
    pen.path(INKS.sheet, cornersOf(box), {closed: true});
    if (part % 2 === 0) rule(pen, box, y + 0.8);
  }
  ['0', String(metres / 2), `${metres} m`].forEach((label, i) =>
    pen.text(INKS.sheet, {x: left + (i * width) / 2, y: y - 2.4}, label, {
      size: 2.4,
      align: 'centre',
    }),
  );
};

/** `entries` are `{label, ink, symbol, isLine}`. Samples get layers of their own, apart from the survey. */
const drawLegend = (pen, t, {x: left, width, top, foot}, entries) => {
  const x = left + INSET_MM;
  const room = Math.floor((top - foot) / LEGEND_ROW_MM) - 2;
  const shown = entries.length > room ? entries.slice(0, room - 1) : entries;
  const rowAt = (i) => top - (i + 2.2) * LEGEND_ROW_MM;
  pen.text(INKS.sheet, {x, y: top - LEGEND_ROW_MM}, t('sheet.legend'), {size: 3.2});
  shown.forEach(({label, ink, symbol, isLine}, i) => {
    const y = rowAt(i);
    const sample = {...ink, layer: `LEGEND-${ink.layer}`};
    if (isLine) pen.path(sample, across(x, y, SAMPLE_MM));
    if (symbol) pen.symbol(sample, {x: x + SAMPLE_MM / 2, y}, symbol);
    const [line] = fitted(label, 2.5, width - SAMPLE_MM - 3 * INSET_MM, 1);
    pen.text(INKS.sheet, {x: x + SAMPLE_MM + INSET_MM, y}, line, {size: 2.5});
  });
  if (shown === entries) return;
  pen.text(
    INKS.grid,
    {x, y: rowAt(shown.length)},
    t('sheet.more', {total: entries.length - shown.length}),
    {size: 2.5},
  );
};

const drawNotes = (pen, panel, foot, notes) => {
  const lines = notes.flatMap((note) => fitted(note, 2.2, panel.width - 2 * INSET_MM));
  const top = foot + lines.length * 3.2;
  lines.forEach((line, i) =>
    pen.text(INKS.grid, {x: panel.x + INSET_MM, y: top - i * 3.2}, line, {size: 2.2}),
  );
  return top;
};

/** A sheet's border, and its panel: north arrow if it is a plan, scale bar, legend and title block. */
export const drawPanel = (pen, t, {paper, scale, origin, legend, notes = []}, titleRows) => {
  const panel = panelOf(paper);
  const x = panel.x + panel.width / 2;
  const head = panel.y + panel.height;
  const top = head - (origin ? 43 : 17);
  [fieldOf(paper), panel].forEach((box) => pen.path(INKS.border, cornersOf(box), {closed: true}));
  if (origin) drawNorthArrow(pen, {x, y: head - 11});
  drawScaleBar(pen, {x, y: top + 9}, scale);
  rule(pen, panel, top);
  const foot = drawNotes(pen, panel, drawTitleBlock(pen, panel, titleRows), notes);
  drawLegend(pen, t, {...panel, top, foot}, legend);
};
