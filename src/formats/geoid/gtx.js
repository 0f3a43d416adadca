import {emptyGrid, toNode} from './nodes.js';

// NOAA's .gtx, big-endian: south, west and the two steps as doubles, the rows and columns as
// 32-bit integers, then 32-bit floats from the south-west corner.

const HEADER_BYTES = 40;
const NO_DATA_M = Math.fround(-88.8888);

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const isGtx = (bytes) =>
  bytes.length > HEADER_BYTES &&
  bytes.length === HEADER_BYTES + 4 * viewOf(bytes).getInt32(32) * viewOf(bytes).getInt32(36);

export function* readGtx(bytes) {
  const view = viewOf(bytes);
  const grid = emptyGrid({
    south: view.getFloat64(0),
    west: view.getFloat64(8),
    latStep: view.getFloat64(16),
    lonStep: view.getFloat64(24),
    rows: view.getInt32(32),
    columns: view.getInt32(36),
  });
  for (let i = 0; i < grid.nodes.length; i += 1) {
    const metres = view.getFloat32(HEADER_BYTES + 4 * i);
    if (metres !== NO_DATA_M) grid.nodes[i] = toNode(metres);
    if (i % 4096 === 0) yield i / grid.nodes.length;
  }
  return grid;
}
