import {traceSegment} from '../../survey/drawing/arcs.js';
import {CLOSED, TRACED, VERTEX_SIZE} from '../../survey/drawing/model.js';
import {segmentsOf} from '../../survey/lists.js';
import {Problem} from '../../survey/problem.js';
import {lengthOf} from '../../survey/vectors.js';
import {addShape} from './builder.js';
import {MAX_VERTICES, soundOrNaN} from './limits.js';
import {circleSense, compose, turn} from './transform.js';

// A placement says where entities land: `{builder, transform, flags, tolerance}`.

const hasArcs = (values) => values.some((value, i) => i % VERTEX_SIZE === 3 && value !== 0);

const moved = (values, {x, y, z, origin}, sense) => {
  const result = values.slice();
  for (let i = 0; i < values.length; i += VERTEX_SIZE) {
    for (let axis = 0; axis < 3; axis += 1) {
      const turned = x[axis] * values[i] + y[axis] * values[i + 1] + z[axis] * values[i + 2];
      result[i + axis] = soundOrNaN(origin[axis] + turned);
    }
    if (sense < 0) result[i + 3] = 0 - values[i + 3];
  }
  return result;
};

const withArcsTraced = ({vertices: values, closed}, tolerance) => {
  const vertices = [];
  for (let i = 0; i < values.length; i += VERTEX_SIZE) {
    vertices.push({x: values[i], y: values[i + 1], z: values[i + 2], bulge: values[i + 3]});
  }
  const traced = [values[0], values[1], values[2], 0];
  for (const [from, to] of segmentsOf({vertices, closed})) {
    for (const {x, y, z} of traceSegment(from, to, tolerance)) traced.push(x, y, z, 0);
    if (traced.length > MAX_VERTICES * VERTEX_SIZE) throw new Problem('dxf.tooDetailed');
  }
  return closed ? traced.slice(0, -VERTEX_SIZE) : traced;
};

/** The tolerance to trace with before a transform, for `tolerance` to hold after it. */
export const toleranceBefore = (transform, tolerance) =>
  transform
    ? tolerance / Math.max(lengthOf(transform.x), lengthOf(transform.y), lengthOf(transform.z))
    : tolerance;

/** Arcs stay exact unless the transform tilts or squashes them. */
export const placePath = (placement, entity, layer, colour) => {
  const transform = compose(placement.transform, entity.system);
  let flags = placement.flags | (entity.closed ? CLOSED : 0) | (entity.traced ? TRACED : 0);
  let values = entity.vertices;
  if (transform) {
    // All the entities of an insert share one transform, so this is worked out once.
    const sense = (transform.sense ??= circleSense(transform));
    if (sense === 0 && hasArcs(values) && !values.includes(NaN)) {
      values = withArcsTraced(entity, toleranceBefore(transform, placement.tolerance));
      flags |= TRACED;
    }
    values = moved(values, transform, sense);
  }
  return addShape(placement.builder, entity.type, values, flags, layer, colour);
};

export const placeText = ({builder, transform: outer, flags}, entity, layer, colour) => {
  const transform = compose(outer, entity.system);
  const {direction, type} = entity;
  const at = [entity.at[0], entity.at[1], entity.at[2], 0];
  const anchor = transform ? moved(at, transform, 1) : at;
  if (!addShape(builder, type, anchor, flags, layer, colour, builder.texts.length)) return;
  const along = turn(transform, direction);
  const upright = [-direction[1], direction[0], 0];
  const growth = transform ? lengthOf(turn(transform, upright)) / lengthOf(upright) : 1;
  const angleRad = Math.atan2(along[1], along[0]) || 0;
  builder.texts.push(entity.raw);
  builder.textLayouts.push(Math.abs(entity.height * growth) || 0, angleRad, entity.align);
};
