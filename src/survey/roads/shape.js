// A line, an arc and a clothoid are one shape: a curvature that changes evenly with distance.
// A shape is `{azimuthRad, lengthM, curvature, rate}` in plain numbers; right turns are positive.

const GAUSS_LEGENDRE = [
  [0.046910077030668, 0.118463442528095],
  [0.230765344947158, 0.239314335249683],
  [0.5, 0.284444444444444],
  [0.769234655052842, 0.239314335249683],
  [0.953089922969332, 0.118463442528095],
];
const PANEL_RAD = 0.25;

export const curvatureOf = (radius) => (radius == null ? 0 : 1 / Number(radius));

export const shapeOf = ({type, length, azimuthRad = 0, radius, startRadius, endRadius}) => {
  const lengthM = Number(length);
  const curvature = curvatureOf(type === 'spiral' ? startRadius : radius);
  const rate = type === 'spiral' ? (curvatureOf(endRadius) - curvature) / lengthM : 0;
  return {azimuthRad: Number(azimuthRad), lengthM, curvature, rate};
};

export const curvatureAt = ({curvature, rate}, alongM) => curvature + rate * alongM;

export const azimuthAt = ({azimuthRad, curvature, rate}, alongM) =>
  azimuthRad + alongM * (curvature + (rate * alongM) / 2);

/** An upper bound of the angle turned in the first `alongM`. */
export const turnBound = (shape, alongM = shape.lengthM) =>
  Math.abs(alongM) * Math.max(Math.abs(shape.curvature), Math.abs(curvatureAt(shape, alongM)));

const integrateDirection = (shape, alongM) => {
  const panels = Math.max(1, Math.ceil(turnBound(shape, alongM) / PANEL_RAD));
  let n = 0;
  let e = 0;
  for (let panel = 0; panel < panels; panel += 1) {
    for (let i = 0; i < GAUSS_LEGENDRE.length; i += 1) {
      const azimuthRad = azimuthAt(shape, (alongM * (panel + GAUSS_LEGENDRE[i][0])) / panels);
      n += GAUSS_LEGENDRE[i][1] * Math.cos(azimuthRad);
      e += GAUSS_LEGENDRE[i][1] * Math.sin(azimuthRad);
    }
  }
  return {n: n / panels, e: e / panels};
};

/**
 * The mean cosine (`n`) and sine (`e`) of the azimuth over the first `alongM`; times `alongM` it is
 * the chord. Closed form for lines and arcs. Clothoids use five-point Gauss–Legendre quadrature on
 * panels of a quarter radian, which is good to 1e-9 of the length however far they wind.
 */
export const meanDirection = (shape, alongM) => {
  if (shape.rate !== 0) return integrateDirection(shape, alongM);
  const half = (shape.curvature * alongM) / 2;
  const shortening = half === 0 ? 1 : Math.sin(half) / half;
  const chordRad = shape.azimuthRad + half;
  return {n: shortening * Math.cos(chordRad), e: shortening * Math.sin(chordRad)};
};

/** The point `alongM` from `start` in plain numbers, for drawing and searching. */
export const roughPoint = (shape, start, alongM) => {
  const {n, e} = meanDirection(shape, alongM);
  return {n: start.n + n * alongM, e: start.e + e * alongM};
};
