import {totalOf} from '../../../../src/survey/numbers.js';
import {asCell, isFigure, textOf} from '../tables/cells.js';
import {wrapText} from '../wrapText.js';
import {MARGIN} from './flow.js';
import {COLOURS, LEADING} from './type.js';

// A look is `{size, rule, tint, rowHeight}`.
export const TABLE_LOOK = {size: 7.5, rule: COLOURS.rule, tint: COLOURS.tint, rowHeight: 14};

const PADDING = 3;

/** The x of each edge of columns that take these shares of the page's width. */
export const edgesOf = (flow, shares) => {
  const unit = flow.width() / totalOf(shares);
  return shares.reduce((edges, share) => [...edges, edges.at(-1) + share * unit], [MARGIN.side]);
};

/** Fits a cell between two edges. Words wrap; a figure, which must stay whole, shrinks. */
export const layCell = ({type}, given, [left, right], {size}) => {
  const cell = asCell(given);
  const font = cell.font ?? (isFigure(cell) ? 'figures' : 'regular');
  const align = cell.align ?? (isFigure(cell) ? 'right' : 'left');
  const style = {font, size, align, colour: cell.alert ? COLOURS.alert : null};
  const room = right - left - 2 * PADDING;
  const text = textOf(cell);
  const unbroken = font === 'figures' ? [text] : (cell.words ?? []);
  for (const part of unbroken) style.size *= Math.min(1, (room - 0.01) / type.measure(part, style));
  const lines =
    font === 'figures' ? [text] : wrapText(text, (tried) => type.measure(tried, style) <= room);
  const x = {left: left + PADDING, centre: (left + right) / 2, right: right - PADDING}[align];
  return {lines, style, x, heading: cell.heading, height: lines.length * size * LEADING + PADDING};
};

export const paintCell = ({type}, {lines, style, x}, middle) => {
  const step = style.size * LEADING;
  lines.forEach(
    (line, i) => line && type.put(line, x, middle + (i - (lines.length - 1) / 2) * step, style),
  );
};

export const layRow = (flow, cells, edges, look) => {
  const laid = cells.map((cell, i) => layCell(flow, cell, [edges[i], edges[i + 1]], look));
  return {cells: laid, height: Math.max(look.rowHeight, ...laid.map(({height}) => height))};
};

export const tintBox = ({doc}, [x, y, width, height], {tint}) => {
  if (tint) doc.save().rect(x, y, width, height).fill(tint).restore();
};

export const strokeRules = ({doc}, {rule}, trace) => {
  doc.save().lineWidth(0.4).strokeColor(rule);
  trace(doc);
  doc.stroke().restore();
};

/** Adds ruled rows that share their edges, and that fit the page. */
export const addRows = (flow, rows, edges, look) => {
  const total = totalOf(rows, ({height}) => height);
  flow.add(total, (top) => {
    const levels = [top];
    for (const {cells, height} of rows) {
      const y = levels.at(-1);
      cells.forEach((cell, i) => {
        if (cell.heading) tintBox(flow, [edges[i], y, edges[i + 1] - edges[i], height], look);
        paintCell(flow, cell, y + height / 2);
      });
      levels.push(y + height);
    }
    strokeRules(flow, look, (doc) => {
      levels.forEach((y) => doc.moveTo(edges[0], y).lineTo(edges.at(-1), y));
      edges.forEach((x) => doc.moveTo(x, top).lineTo(x, top + total));
    });
  });
};

/** Adds one row of a form, from `[share of the width, cell]` pairs. */
export const addFormRow = (flow, pairs, look) => {
  const shares = pairs.map(([share]) => share);
  const cells = pairs.map(([, cell]) => cell);
  const edges = edgesOf(flow, shares);
  const row = layRow(flow, cells, edges, look);
  flow.need(row.height);
  addRows(flow, [row], edges, look);
};
