// A table is `{key, title, note, columns, items}`, and is the same in the PDF and the workbook. A
// column is `{title, width, cell(item), groups}`: widths are shares of the page, and `groups` are the
// headings above its own. A cell is a string, or an object with `text`, `date` or `value`.
import {formatFixed} from '../../../../src/utils/format.js';

export const figure = (value, places) => ({value: value ?? null, places});

export const metres = (value) => figure(value, 3);

export const count = (value) => figure(value, 0);

export const asCell = (cell) =>
  cell == null || typeof cell === 'string' ? {text: cell ?? ''} : cell;

/** Shows in red where `alert` holds. */
export const flagged = (cell, alert) => ({...asCell(cell), alert});

export const isFigure = (cell) => cell.places != null;

export const textOf = (cell) => (isFigure(cell) ? formatFixed(cell.value, cell.places) : cell.text);

export const column = (title, width, cell, options) => ({
  title,
  width,
  cell,
  groups: [],
  ...options,
});

export const under = (group, columns) =>
  columns.map((each) => ({...each, groups: [group, ...each.groups]}));

/** A column for which a page has no room. */
export const workbookColumn = (title, cell) => column(title, 12, cell, {workbookOnly: true});

export const verdictColumn = (t, isWithin) =>
  column(t('paper.verdict'), 7, (item) => {
    const within = isWithin(item);
    return within == null ? '' : flagged(t(within ? 'paper.within' : 'paper.over'), !within);
  });

/** A table of `[label, cell]` rows; false ones are left out. */
export const factTable = (t, key, title, facts) => ({
  key,
  title,
  headless: true,
  columns: [
    column(t('paper.item'), 24, ([text]) => ({text, heading: true})),
    column(t('paper.value'), 60, ([, cell]) => ({...asCell(cell), align: 'left'})),
  ],
  items: facts.filter(Boolean),
});
