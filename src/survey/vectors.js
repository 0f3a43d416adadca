// A vector is `[x, y, z]`, in plain numbers.

export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a, b) => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const scaled = (v, factor) => [v[0] * factor, v[1] * factor, v[2] * factor];

export const added = (a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];

export const between = (a, b) => [b[0] - a[0], b[1] - a[1], b[2] - a[2]];

export const lengthOf = (v) => Math.hypot(v[0], v[1], v[2]);

export const unit = (v) => scaled(v, 1 / lengthOf(v));
