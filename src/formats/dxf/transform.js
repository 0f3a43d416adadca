import {added, cross, lengthOf, unit} from '../../survey/vectors.js';

// A transform is three axes and an origin, each `[x, y, z]`. Null stands for no change.

export const turn = (transform, v) => {
  if (!transform) return v;
  const {x, y, z} = transform;
  return [
    x[0] * v[0] + y[0] * v[1] + z[0] * v[2],
    x[1] * v[0] + y[1] * v[1] + z[1] * v[2],
    x[2] * v[0] + y[2] * v[1] + z[2] * v[2],
  ];
};

export const move = (transform, point) =>
  transform ? added(turn(transform, point), transform.origin) : point;

/** `inner`, and then `outer`. */
export const compose = (outer, inner) => {
  if (!outer || !inner) return outer ?? inner;
  return {
    x: turn(outer, inner.x),
    y: turn(outer, inner.y),
    z: turn(outer, inner.z),
    origin: move(outer, inner.origin),
  };
};

/** The object coordinate system of an extrusion direction, by DXF's arbitrary axis algorithm. */
export const objectSystem = (normal) => {
  if (normal[0] === 0 && normal[1] === 0 && normal[2] >= 0) return null;
  const z = unit(normal);
  const nearPole = Math.abs(z[0]) < 1 / 64 && Math.abs(z[1]) < 1 / 64;
  const x = unit(cross(nearPole ? [0, 1, 0] : [0, 0, 1], z));
  return {x, y: cross(z, x), z, origin: [0, 0, 0]};
};

/** 1 where level circles stay level circles, −1 where they are mirrored too, and otherwise 0. */
export const circleSense = ({x, y}) => {
  const slack = lengthOf(x) * 1e-9;
  if (Math.hypot(x[2], y[2]) > slack) return 0;
  if (Math.hypot(x[0] - y[1], x[1] + y[0]) <= slack) return 1;
  return Math.hypot(x[0] + y[1], x[1] - y[0]) <= slack ? -1 : 0;
};
