const STEP_M = 1000;

export const uniformGrid = (scale) => ({scale: Number(scale), perMetreN: 0, perMetreE: 0});

/** The ground-to-grid scale at a station, and its relative change per metre north and east. */
export const gridAround = (station, scaleAt) => {
  const scaleBy = (dN, dE) =>
    Number(scaleAt({...station, n: Number(station.n) + dN, e: Number(station.e) + dE}));
  const scale = scaleBy(0, 0);
  return {
    scale,
    perMetreN: (scaleBy(STEP_M, 0) / scale - 1) / STEP_M,
    perMetreE: (scaleBy(0, STEP_M) / scale - 1) / STEP_M,
  };
};

/**
 * The grid chord of a level sight. On a conformal grid, the change of scale along a line gives its
 * mean scale and the change across it gives the arc-to-chord angle. Good to 0.5 mm at 2 km.
 */
export const chordOf = (grid, azimuthRad, levelM) => {
  const midN = (levelM * Math.cos(azimuthRad)) / 2;
  const midE = (levelM * Math.sin(azimuthRad)) / 2;
  return {
    lengthM: levelM * grid.scale * (1 + grid.perMetreN * midN + grid.perMetreE * midE),
    bendRad: grid.perMetreN * midE - grid.perMetreE * midN,
  };
};
