// A grid is `{south, west, latStep, lonStep, rows, columns, nodes}`, in degrees. `nodes` is an
// Int32Array of undulations in hundredths of a millimetre, row by row from the south-west corner.

export const UNITS_PER_METRE = 100000;
export const NO_DATA = -(2 ** 31);

// A place within this share of a cell from a grid line is on it: a few millimetres.
const ON_LINE = 1e-6;

const snapped = (cells) => {
  const nearest = Math.round(cells);
  return Math.abs(cells - nearest) < ON_LINE ? nearest : cells;
};

export const gridBounds = ({south, west, latStep, lonStep, rows, columns}) => ({
  south,
  north: south + (rows - 1) * latStep,
  west,
  east: west + (columns - 1) * lonStep,
});

const alongRow = ({nodes, columns}, row, x) => {
  const column = Math.floor(x);
  const left = nodes[row * columns + column];
  const right = nodes[row * columns + (Math.ceil(x) % columns)];
  return left === NO_DATA || right === NO_DATA ? NaN : left + (right - left) * (x - column);
};

/** The geoid's height in metres, bilinear. Null outside the grid or beside a node with no data. */
export const undulationAt = (grid, {lat, lon}) => {
  const turn = snapped(360 / grid.lonStep);
  const eastward = snapped((lon - grid.west) / grid.lonStep);
  const x = snapped(eastward - turn * Math.floor(eastward / turn));
  const y = snapped((lat - grid.south) / grid.latStep);
  const circlesTheGlobe = grid.columns === turn;
  if (y < 0 || y > grid.rows - 1 || (x > grid.columns - 1 && !circlesTheGlobe)) return null;

  const below = alongRow(grid, Math.floor(y), x);
  const units = below + (alongRow(grid, Math.ceil(y), x) - below) * (y % 1);
  return Number.isNaN(units) ? null : units / UNITS_PER_METRE;
};

/** The least and greatest undulation in metres, and the share of the nodes that have one. */
export const gridValues = ({nodes}) => {
  let least = Infinity;
  let greatest = -Infinity;
  let known = 0;
  for (let i = 0; i < nodes.length; i += 1) {
    const node = nodes[i];
    if (node === NO_DATA) continue;
    if (node < least) least = node;
    if (node > greatest) greatest = node;
    known += 1;
  }
  return {
    leastM: least / UNITS_PER_METRE,
    greatestM: greatest / UNITS_PER_METRE,
    coverage: known / nodes.length,
  };
};
