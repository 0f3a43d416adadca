const polygon = (sides, radius, turnRad = 0) =>
  Array.from({length: sides + 1}, (_, i) => turnRad + (2 * Math.PI * i) / sides).flatMap(
    (angle) => [radius * Math.sin(angle), -radius * Math.cos(angle)],
  );

const crossed = (reach) => [
  [-reach, 0, reach, 0],
  [0, -reach, 0, reach],
];

const SPOT = [[0, 0, 0.1, 0]];

/** Each symbol is a few round-ended strokes about its point, in screen points with y downward. */
export const SYMBOLS = {
  speck: {weight: 3.5, paths: SPOT},
  dot: {weight: 7, paths: SPOT},
  circle: {weight: 2, paths: [polygon(10, 3.5)]},
  triangle: {weight: 2, paths: [polygon(3, 7), ...SPOT]},
  square: {weight: 2, paths: [polygon(4, 5.5, Math.PI / 4)]},
  diamond: {weight: 2, paths: [polygon(4, 5.5)]},
  plus: {weight: 1.5, paths: crossed(4)},
  cross: {
    weight: 2,
    paths: [
      [-4, -4, 4, 4],
      [-4, 4, 4, -4],
    ],
  },
  target: {weight: 2.5, paths: [polygon(20, 9), ...SPOT]},
};
