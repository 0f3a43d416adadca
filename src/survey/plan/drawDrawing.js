import {SHAPE, TEXT_LAYOUT_SIZE, TYPE, VERTEX_SIZE} from '../drawing/model.js';
import {clamp} from '../numbers.js';
import {boundsOfView} from './camera.js';
import {chooseDetail} from './detail.js';
import {createCells, createPen} from './pen.js';

const POINT_CELL = 10;
const TEXT_CELL = 16;
const MAX_TEXTS = 600;
/** Text shows once its true height reaches `from` points, and then at a size that can be read. */
const TEXT_SIZE = {from: 2.5, least: 11, most: 24};

const createRunDrawer = ({drawing, vertices, runs}, sketch, {grain, step}) => {
  const {minE, maxN} = boundsOfView(sketch.view);
  const {scale} = sketch.view;
  const {rows, starts, lengths, ends} = runs;
  const {shapes} = drawing;
  const pen = createPen(sketch.view, grain);
  const least = step * step;
  const pathsByColour = new Map();

  const open = (ink) => pathsByColour.set(ink, sketch.pathsFor({ink, weight: 1.25})).get(ink);

  return (run) => {
    const colour = shapes[rows[run] + SHAPE.colour];
    const paths = pathsByColour.get(colour) ?? open(colour);
    let at = starts[run] * VERTEX_SIZE;
    let x0 = (vertices[at] - minE) * scale;
    let y0 = (maxN - vertices[at + 1]) * scale;
    for (let left = lengths[run]; left > 0; left -= 1) {
      const bulge = vertices[at + 3];
      at = left === 1 ? ends[run] * VERTEX_SIZE : at + VERTEX_SIZE;
      const x1 = (vertices[at] - minE) * scale;
      const y1 = (maxN - vertices[at + 1]) * scale;
      const isCorner = left === 1 || bulge !== 0 || vertices[at + 3] !== 0;
      if (isCorner || (x1 - x0) * (x1 - x0) + (y1 - y0) * (y1 - y0) >= least) {
        pen(paths, x0, y0, x1, y1, bulge);
        x0 = x1;
        y0 = y1;
      }
    }
  };
};

const textWish = ({texts, textLayouts}, text, trueSize) => {
  const align = textLayouts[text * TEXT_LAYOUT_SIZE + 2];
  const angleRad = textLayouts[text * TEXT_LAYOUT_SIZE + 1];
  const [column, row] = [align % 3, Math.floor(align / 3)];
  const upsideDown = Math.cos(angleRad) < -0.01;
  return {
    text: texts[text],
    size: clamp(Math.round(trueSize), TEXT_SIZE.least, TEXT_SIZE.most),
    ...(upsideDown
      ? {angleRad: angleRad + Math.PI, column: 2 - column, row: 2 - row}
      : {angleRad, column, row}),
  };
};

const createSpotDrawer = ({drawing, vertices, runs}, sketch) => {
  const {view, labels} = sketch;
  const {minE, maxN} = boundsOfView(view);
  const {shapes, textLayouts} = drawing;
  const claimForPoint = createCells(view, POINT_CELL);
  const claimForText = createCells(view, TEXT_CELL);

  return (run) => {
    const row = runs.rows[run];
    const x = (vertices[runs.starts[run] * VERTEX_SIZE] - minE) * view.scale;
    const y = (maxN - vertices[runs.starts[run] * VERTEX_SIZE + 1]) * view.scale;
    const ink = shapes[row + SHAPE.colour];
    const text = shapes[row + SHAPE.text];
    if (text >= 0) {
      const trueSize = textLayouts[text * TEXT_LAYOUT_SIZE] * view.scale || TEXT_SIZE.least;
      const wanted = trueSize >= TEXT_SIZE.from && labels.length < MAX_TEXTS && claimForText(x, y);
      if (wanted) labels.push({...textWish(drawing, text, trueSize), x, y, ink});
    } else if (shapes[row + SHAPE.type] !== TYPE.INSERT && claimForPoint(x, y)) {
      sketch.mark(x, y, {ink, symbol: 'plus'});
    }
  };
};

export const drawDrawing = (placed, sketch, isOn) => {
  const {found, ...detail} = chooseDetail(placed, sketch.view, isOn);
  const drawRun = createRunDrawer(placed, sketch, detail);
  const drawSpot = createSpotDrawer(placed, sketch);
  const {lengths} = placed.runs;
  for (let i = 0; i < found.length; i += 1) {
    if (lengths[found[i]] > 0) drawRun(found[i]);
    else drawSpot(found[i]);
  }
};
