import {storedMetres} from '../decimal.js';
import {arcBetween, gapBetween, nearestOnSegment} from '../drawing/arcs.js';
import {CLOSED, SHAPE, SHAPE_SIZE, shapeAt, TRACED, TYPE, vertexAt} from '../drawing/model.js';
import {designToJob, jobToDesign} from '../frame/index.js';
import {boundsAround} from './bounds.js';
import {runsIn} from './detail.js';
import {RANK} from './scene.js';

/** More than this under one fingertip is a blur, and any of it will do. */
const MAX_RUNS = 2000;

/** `spot` is in the drawing's own coordinates. */
const hitAt = ({drawing, frame, crsId, name}, row, type, spot) => {
  const shape = shapeAt(drawing, row / SHAPE_SIZE);
  // A flat drawing has z = 0 throughout, which is no elevation to cut or fill to.
  const hasHeights = shape.vertices.some(({z}) => Math.abs(z) > 1e-6);
  const position = ({x, y, z}) => ({n: y, e: x, elev: hasHeights ? z : null});
  const design = {crsId, n: storedMetres(spot.y), e: storedMetres(spot.x)};
  const vertices = shape.vertices.map((vertex) => ({...position(vertex), bulge: vertex.bulge}));
  const {layer, closed, text} = shape;
  return {
    type,
    ...designToJob(frame, crsId, design),
    elev: storedMetres(position(spot).elev),
    name: layer,
    design,
    entity: vertices.length > 1 ? {layer, closed, crsId, vertices} : undefined,
    drawing: {name, entityType: shape.type, text},
  };
};

/** Whether a vertex is one that the designer placed, and not one that only shapes a curve. */
const isDesigned = (shapes, row, vertex) => {
  const type = shapes[row + SHAPE.type];
  const flags = shapes[row + SHAPE.flags];
  if (!(flags & TRACED) && type !== TYPE.ARC && type !== TYPE.CIRCLE) return true;
  const order = vertex - shapes[row + SHAPE.first];
  return !(flags & CLOSED) && (order === 0 || order === shapes[row + SHAPE.count] - 1);
};

/**
 * What one run offers to a tap. Each `locate(vertices, tap)` is run on the placed vertices to find
 * the nearest, and then on the drawing's own, which are exact.
 */
const offersOf = ({drawing: {shapes, vertices: own}, runs}, run) => {
  const [row, start, length] = [runs.rows[run], runs.starts[run], runs.lengths[run]];
  const corners = Array.from({length}, (_, i) => start + i).concat(runs.ends[run]);
  const ends = (vertices, i) => [
    vertexAt(vertices, corners[i]),
    vertexAt(vertices, corners[i + 1]),
  ];
  // A text's anchor is no surveyed place, so it never wins over a vertex.
  const cornerType = shapes[row + SHAPE.text] >= 0 ? 'entity' : 'vertex';
  const offers = corners
    .filter((corner) => isDesigned(shapes, row, corner))
    .map((corner) => ({type: cornerType, locate: (vertices) => vertexAt(vertices, corner)}));
  for (let i = 0; i < length; i += 1) {
    const locate = (vertices, tap) => nearestOnSegment(...ends(vertices, i), tap);
    offers.push({type: 'entity', locate});
  }
  const {z, bulge} = vertexAt(own, start);
  if (bulge !== 0 && [TYPE.CIRCLE, TYPE.ARC].includes(shapes[row + SHAPE.type])) {
    offers.push({type: 'vertex', locate: (vertices) => ({...arcBetween(...ends(vertices, 0)), z})});
  }
  return offers;
};

const asSpot = ({n, e}) => ({x: Number(e), y: Number(n)});

export const pickDrawing = (placed, probe, isOn) => {
  const {drawing, vertices, runs, frame, crsId} = placed;
  const tap = asSpot(probe);
  const exactly = (run, locate) => {
    const {x, y} = vertexAt(drawing.vertices, runs.starts[run]);
    return locate(drawing.vertices, asSpot(jobToDesign(frame, crsId, probe, {n: y, e: x})));
  };
  return runsIn(placed, boundsAround(probe, probe.reachM), isOn)
    .slice(0, MAX_RUNS)
    .flatMap((run) =>
      offersOf(placed, run).map(({type, locate}) => ({
        rank: RANK[type],
        gapM: gapBetween(locate(vertices, tap), tap),
        hit: () => hitAt(placed, runs.rows[run], type, exactly(run, locate)),
      })),
    );
};
