import {designConverter} from '../frame/index.js';
import {boundsOf, isPlaced} from './bounds.js';
import {boundsOfView, roundLength, toScreen} from './camera.js';
import {createSketch} from './sketch.js';

const WIDEST_GRID_GAP = 110;
const FEW_MARKERS = 12;

const drawMarker = (sketch, {at, label, tone = 'info', symbol}, prominent) => {
  const {width, height} = sketch.view;
  const {x, y} = toScreen(sketch.view, at);
  if (x < 0 || y < 0 || x > width || y > height) return;
  sketch.mark(x, y, {ink: tone, symbol: symbol ?? (prominent ? 'target' : 'dot')});
  const look = prominent ? {size: 14, gap: 14, strong: true} : {size: 12, gap: 9};
  sketch.labels.push({...look, x, y, ink: tone, text: String(label ?? '')});
};

/** The paths and markers that a screen lays over the plan. */
export const sketchOverlays = (overlays, view) => {
  const sketch = createSketch(view);
  for (const {points, tone = 'info', dashed, closed} of overlays.filter((o) => o.type === 'path')) {
    sketch.line(points, {ink: tone, weight: 2.5, dashed, closed});
  }
  const markers = overlays.filter(({type, at}) => type === 'marker' && isPlaced(at));
  markers.forEach((marker) => drawMarker(sketch, marker, markers.length <= FEW_MARKERS));
  return {...sketch, key: 'overlays'};
};

export const overlayBounds = (overlays) =>
  boundsOf(overlays.flatMap(({points, at, to}) => points ?? at ?? to));

/** One square of the grid, which is also the length of the scale bar. */
export const gridStepM = (scale) => roundLength(WIDEST_GRID_GAP / scale);

/** Lines at round northings and eastings. */
export const sketchGrid = (view) => {
  const sketch = createSketch(view);
  const paths = sketch.pathsFor({ink: 'grid'});
  const stepM = gridStepM(view.scale);
  const {minE, maxN} = boundsOfView(view);
  const corner = {e: Math.ceil(minE / stepM) * stepM, n: Math.floor(maxN / stepM) * stepM};
  const first = toScreen(view, corner);
  const gap = stepM * view.scale;
  for (let x = first.x; x <= view.width; x += gap) paths.push([x, 0, x, view.height]);
  for (let y = first.y; y <= view.height; y += gap) paths.push([0, y, view.width, y]);
  return {...sketch, key: 'grid'};
};

/** Overlays that show what a tap picked. */
export const highlightOf = (hit, frame) => {
  const marker = {type: 'marker', at: hit, tone: 'info'};
  if (!hit.entity) return [marker];
  const {vertices, closed, crsId} = hit.entity;
  const convert = designConverter(frame, crsId);
  const points = convert ? vertices.map((vertex) => ({...vertex, ...convert(vertex)})) : vertices;
  return [{type: 'path', points, closed, tone: 'info'}, marker];
};
