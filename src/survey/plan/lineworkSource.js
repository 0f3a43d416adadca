import {drawnSegments} from '../codes/lineShape.js';
import {storedMetres} from '../decimal.js';
import {arcBetween, arcExtremes, gapBetween, nearestOnSegment} from '../drawing/arcs.js';
import {keyedCrsId} from '../frame/index.js';
import {boundsAround, boundsOf, emptyBounds, extend} from './bounds.js';
import {createBoxIndex} from './boxIndex.js';
import {boundsOfView} from './camera.js';
import {createPen} from './pen.js';
import {RANK} from './scene.js';

const MANY_LINES = 500;
const CROWDED_GRAIN = 3;

const boxOf = (line) => {
  const box = boundsOf(line.vertices);
  if (!line.vertices.some(({bulge}) => bulge)) return box;
  return drawnSegments(line)
    .filter(([from]) => from.bulge)
    .flatMap(([from, to]) => arcExtremes(arcBetween(from, to)))
    .reduce((bounds, {x, y}) => extend(bounds, x, y), box);
};

const hitOn = ({code, layer, closed, vertices}, {x, y, z}, crsId) => {
  const design = {crsId, n: storedMetres(y), e: storedMetres(x)};
  const elev = vertices.every((vertex) => vertex.elev != null) ? storedMetres(z) : null;
  const entity = {layer, closed, crsId, vertices};
  return {type: 'entity', name: code, n: design.n, e: design.e, elev, design, entity};
};

/** The surveyed lines as a source of the plan. Their points already give Fit its bounds. */
export const createLineworkSource = (frame) => {
  const index = createBoxIndex();
  const lines = [];
  const slots = new Map();

  const linesIn = (bounds) =>
    index
      .search(bounds)
      .map((slot) => lines[slot])
      .filter(Boolean);

  const draw = (sketch) => {
    const {view} = sketch;
    const bounds = boundsOfView(view);
    const shown = linesIn(bounds);
    const pen = createPen(view, shown.length > MANY_LINES ? CROWDED_GRAIN : 0);
    const x = ({e}) => (e - bounds.minE) * view.scale;
    const y = ({n}) => (bounds.maxN - n) * view.scale;
    for (const {vertices, closed, colour} of shown) {
      const paths = sketch.pathsFor({ink: colour, weight: 2});
      for (let i = 0; i < vertices.length - (closed ? 0 : 1); i += 1) {
        const [from, to] = [vertices[i], vertices[(i + 1) % vertices.length]];
        pen(paths, x(from), y(from), x(to), y(to), from.bulge);
      }
    }
  };

  const pick = (probe) => {
    const tap = {x: probe.e, y: probe.n};
    return linesIn(boundsAround(probe, probe.reachM))
      .slice(0, MANY_LINES)
      .flatMap((line) =>
        drawnSegments(line).map(([from, to]) => {
          const spot = nearestOnSegment(from, to, tap);
          const hit = () => hitOn(line, spot, keyedCrsId(frame));
          return {rank: RANK.entity, gapM: gapBetween(spot, tap), hit};
        }),
      );
  };

  const update = ({added, removed}) => {
    for (const line of removed.filter((each) => slots.has(each))) {
      lines[slots.get(line)] = null;
      slots.delete(line);
    }
    for (const line of added.filter(({vertices}) => vertices.length > 1)) {
      const {minE, minN, maxE, maxN} = boxOf(line);
      slots.set(line, lines.push(line) - 1);
      index.add(minE, minN, maxE, maxN);
    }
    source.revision += 1;
  };

  const identity = {key: 'linework', labelKey: 'lines.title', layers: [], revision: 0};
  const source = {...identity, bounds: emptyBounds, draw, pick, update};
  return source;
};
