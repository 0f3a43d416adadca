import {createSpace, widthOf} from './labelSpace.js';

const MAX_LABELS = 200;
const MAX_MARKS_TO_AVOID = 1000;
const MARK_REACH = 3;
const MAX_LINES = 8;
const MAX_LINE_LENGTH = 60;

export const LINE_HEIGHT = 1.2;

const shortened = (line) =>
  line.length > MAX_LINE_LENGTH ? `${line.slice(0, MAX_LINE_LENGTH)}…` : line;

/** Upright boxes that together cover a label, which may be turned about its anchor. */
export const boxesOf = ({x, y, angleRad, column, top, width, height}) => {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  const pieces = angleRad === 0 ? 1 : Math.ceil(width / height);
  const length = width / pieces;
  const reachX = (Math.abs(cos) * length + Math.abs(sin) * height) / 2;
  const reachY = (Math.abs(sin) * length + Math.abs(cos) * height) / 2;
  const down = top + height / 2;
  return Array.from({length: pieces}, (_, i) => {
    const along = (i + 0.5) * length - (column * width) / 2;
    const midX = x + along * cos + down * sin;
    const midY = y - along * sin + down * cos;
    return [midX - reachX, midY - reachY, midX + reachX, midY + reachY];
  });
};

const takeMarks = (space, sketches) => {
  const groups = sketches.flatMap(({marks}) => [...marks.values()]);
  for (const {spots} of groups.filter((group) => group.spots.length <= 2 * MAX_MARKS_TO_AVOID)) {
    for (let i = 0; i < spots.length; i += 2) {
      const x = spots[i];
      const y = spots[i + 1];
      space.take([x - MARK_REACH, y - MARK_REACH, x + MARK_REACH, y + MARK_REACH]);
    }
  }
};

/** A label with a `gap` may go on any side of its symbol. Others have one place. */
const placesFor = ({x, y, gap, column, row}) =>
  gap
    ? [
        {x: x + gap, y, column: 0, row: 1},
        {x: x - gap, y, column: 2, row: 1},
        {x, y: y - gap, column: 1, row: 0},
        {x, y: y + gap, column: 1, row: 2},
      ]
    : [{x, y, column, row}];

const grant = (space, wish) => {
  const {text, ink, size, strong = false, angleRad = 0} = wish;
  const lines = text.split('\n', MAX_LINES).map(shortened);
  const width = Math.max(...lines.map(widthOf)) * size;
  const height = lines.length * size * LINE_HEIGHT;
  for (const {x, y, column, row} of placesFor(wish)) {
    const top = (row / 2 - 1) * height;
    const label = {lines, ink, size, strong, angleRad, x, y, column, top, width, height};
    const boxes = boxesOf(label);
    if (boxes.every(space.isFree)) {
      boxes.forEach(space.take);
      return label;
    }
  }
  return null;
};

/**
 * Grants the labels of the topmost sketch first, leaving out any that would cover another label or
 * a symbol. A wish is `{text, x, y, size, ink}` with a `gap`, or with `column`, `row` and `angleRad`.
 */
export const placeLabels = (sketches, view) => {
  const wishes = sketches.reduceRight((all, {labels}) => all.concat(labels), []);
  if (wishes.length === 0) return [];
  const space = createSpace(view);
  takeMarks(space, sketches);
  const placed = [];
  for (let i = 0; i < wishes.length && placed.length < MAX_LABELS; i += 1) {
    const label = wishes[i].text && grant(space, wishes[i]);
    if (label) placed.push(label);
  }
  return placed;
};
