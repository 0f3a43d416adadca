import {createSpace, widthOf} from '../../../../src/survey/plan/labelSpace.js';

export const LABEL_SIZE_MM = 2.1;
export const LABEL_LINE_MM = 2.2;

const UNITS_PER_MM = 8;
const SYMBOL_REACH_MM = 0.8;
const GAP_MM = 1.4;
const GRID_FIGURES_MM = 6;
const STEP_MM = 0.5;
const MOST_MARKS_TO_DODGE_LINES = 3000;

// Where a label may go beside its symbol, best first: right or left, and above or below.
const SIDES = [
  [1, 0],
  [1, 1],
  [1, -1],
  [-1, 0],
  [-1, 1],
  [-1, -1],
  [0, 1],
  [0, -1],
];

const boxAround = ({x, y}, reachX, reachY = reachX) =>
  [x - reachX, y - reachY, x + reachX, y + reachY].map((mm) => mm * UNITS_PER_MM);

const isInside = ([left, foot, right, top], {x, y, width, height}) =>
  Math.min(left / UNITS_PER_MM - x, foot / UNITS_PER_MM - y) > GRID_FIGURES_MM &&
  Math.max(right / UNITS_PER_MM - x - width, top / UNITS_PER_MM - y - height) < 0;

const spaceOn = ({width, height}) =>
  createSpace({width: width * UNITS_PER_MM, height: height * UNITS_PER_MM});

const takePath = (space, spots, longestMm) =>
  spots.slice(1).forEach((to, i) => {
    const from = spots[i];
    const steps = Math.ceil(
      Math.min(longestMm, Math.hypot(to.x - from.x, to.y - from.y)) / STEP_MM,
    );
    for (let step = 0; step < steps; step += 1) {
      const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / steps;
      space.take(boxAround({x: along('x'), y: along('y')}, 0));
    }
  });

const placesFor = ({at, lines}) => {
  const reachX = (Math.max(...lines.map(widthOf)) * LABEL_SIZE_MM) / 2;
  const reachY = (lines.length * LABEL_LINE_MM) / 2;
  return SIDES.map(([right, up]) => {
    const middle = {
      x: at.x + right * (GAP_MM + reachX),
      y: at.y + up * (reachY + (right ? GAP_MM / 2 : GAP_MM)),
    };
    return {
      box: boxAround(middle, reachX, reachY),
      x: middle.x - right * reachX,
      y: middle.y + reachY - LABEL_LINE_MM / 2,
      align: ['right', 'centre', 'left'][right + 1],
    };
  });
};

/**
 * For each mark `{at, lines}`, where its first line goes: `{x, y, align, hidden}`. A label covers no
 * symbol and no other label, and keeps off the `paths` if it can. One that finds no room is `hidden`.
 */
export const placeLabels = ({paper, field}, marks, paths) => {
  const [taken, drawn] = [spaceOn(paper), spaceOn(paper)];
  marks.forEach(({at}) => taken.take(boxAround(at, SYMBOL_REACH_MM)));
  if (marks.length <= MOST_MARKS_TO_DODGE_LINES) {
    paths().forEach((spots) => takePath(drawn, spots, paper.width));
  }
  return marks.map((mark) => {
    const places = placesFor(mark);
    const free = places.filter(({box}) => isInside(box, field) && taken.isFree(box));
    const {box, ...place} = free.find((each) => drawn.isFree(each.box)) ?? free[0] ?? places[0];
    if (free.length > 0) taken.take(box);
    return {...place, hidden: free.length === 0};
  });
};
