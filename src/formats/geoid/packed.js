// An installed grid is kept in one form, whatever file it came from, so that opening a job parses
// nothing: six 64-bit floats and then the 32-bit nodes, little-endian as every Android device is.

const HEADER = ['south', 'west', 'latStep', 'lonStep', 'rows', 'columns'];
const HEADER_BYTES = HEADER.length * Float64Array.BYTES_PER_ELEMENT;

export const packGrid = (grid) => {
  const buffer = new ArrayBuffer(HEADER_BYTES + grid.nodes.byteLength);
  new Float64Array(buffer, 0, HEADER.length).set(HEADER.map((name) => grid[name]));
  new Int32Array(buffer, HEADER_BYTES).set(grid.nodes);
  return new Uint8Array(buffer);
};

export const unpackGrid = (bytes) => {
  // A copy, since the bytes may sit at any offset of a larger buffer.
  const {buffer} = new Uint8Array(bytes);
  const header = new Float64Array(buffer, 0, HEADER.length);
  return {
    ...Object.fromEntries(HEADER.map((name, i) => [name, header[i]])),
    nodes: new Int32Array(buffer, HEADER_BYTES),
  };
};
