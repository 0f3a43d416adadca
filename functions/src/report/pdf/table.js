import {mapping} from '../../../../src/survey/slices.js';
import {
  addRows,
  edgesOf,
  layCell,
  layRow,
  paintCell,
  strokeRules,
  TABLE_LOOK,
  tintBox,
} from './boxes.js';
import {COLOURS} from './type.js';

// A title is never left at the foot of a page without its header and a few rows.
const ROOM_TO_START = 130;

/** One box for each column, and one over each run of columns in the same group. */
const headerSpans = (columns) => {
  const spans = [];
  columns.forEach(({title, groups}, i) => {
    groups.forEach((text, tier) => {
      const open = spans.find(
        (span) => span.isGroup && span.tier === tier && span.to === i && span.text === text,
      );
      if (open) open.to += 1;
      else spans.push({text, tier, from: i, to: i + 1, isGroup: true});
    });
    spans.push({text: title, tier: groups.length, from: i, to: i + 1});
  });
  return spans;
};

const layHeader = (flow, columns, edges, look) => {
  const tierHeight = look.size * 1.9;
  const boxes = headerSpans(columns).map(({text, tier, from, to, isGroup}) => {
    const cell = {text, words: text.split(/\s/), font: 'bold', align: 'centre'};
    const [left, right] = [edges[from], edges[to]];
    return {
      cell: layCell(flow, cell, [left, right], look),
      left,
      right,
      top: tier * tierHeight,
      isGroup,
    };
  });
  const height = Math.max(
    ...boxes.map(({cell, top}) => top + Math.max(cell.height + 2, tierHeight)),
  );
  const paint = (y) => {
    for (const {cell, left, right, top, isGroup} of boxes) {
      const tall = isGroup ? tierHeight : height - top;
      const box = [left, y + top, right - left, tall];
      tintBox(flow, box, look);
      strokeRules(flow, look, (doc) => doc.rect(...box));
      paintCell(flow, cell, y + top + tall / 2);
    }
  };
  return {height, paint};
};

/** Adds a table's rows under its header, again on each page after `onNewPage`. Sliceable work. */
export function* addGrid(flow, table, {look = TABLE_LOOK, onNewPage}) {
  const columns = table.columns.filter(({workbookOnly}) => !workbookOnly);
  const edges = edgesOf(
    flow,
    columns.map(({width}) => width),
  );
  const header = table.headless ? {height: 0} : layHeader(flow, columns, edges, look);
  let rows = [];
  let height = header.height;

  const endPage = () => {
    if (rows.length === 0) return;
    flow.add(header.height, header.paint);
    addRows(flow, rows, edges, look);
    rows = [];
    height = header.height;
  };

  yield* mapping(table.items, (item) => {
    const row = layRow(
      flow,
      columns.map(({cell}) => cell(item)),
      edges,
      look,
    );
    if (height + row.height > flow.room()) {
      endPage();
      flow.newPage();
      onNewPage();
    }
    rows.push(row);
    height += row.height;
  });
  endPage();
}

export const addHeading = (flow, text) => {
  flow.paragraph(text, {font: 'bold', size: 11, colour: COLOURS.brand});
  flow.add(3);
};

/** Adds a table with its title and note. `onTitle` is called on the page that it starts on. */
export function* addTable(flow, t, table, onTitle) {
  const {title, note} = table;
  flow.add(16);
  flow.need(ROOM_TO_START);
  onTitle?.(title);
  addHeading(flow, title);
  if (note) {
    flow.paragraph(note, {size: 8, colour: COLOURS.muted});
    flow.add(4);
  }
  yield* addGrid(flow, table, {onNewPage: () => addHeading(flow, t('paper.continued', {title}))});
}
