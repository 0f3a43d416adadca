import {TYPE, VERTEX_SIZE} from '../../survey/drawing/model.js';
import {heightOf, systemOf} from './coordinates.js';
import {bulgeOf, path} from './entities.js';

// The flags of a POLYLINE.
const CLOSED = 1;
const SPLINE_FIT = 4;
const THREE_D = 8;
const GRID_MESH = 16;
const CLOSED_ACROSS = 32;
const FACE_MESH = 64;

// The flags of a VERTEX.
const SPLINE_FRAME = 16;
const MESH_CORNER = 64;
const OF_FACE_MESH = 128;

const FACE_CORNER_CODES = [71, 72, 73, 74];

const upTo = (count) => Array.from({length: count}, (_, i) => i);

const through = (vertices, corners, closed) => {
  const vertexAt = (i) => vertices.slice(i * VERTEX_SIZE, (i + 1) * VERTEX_SIZE);
  return path(TYPE.POLYLINE, corners.flatMap(vertexAt), closed, null);
};

const gridLines = (vertices, flags, rows, columns) => {
  if (!(rows >= 1 && columns >= 1) || rows * columns * VERTEX_SIZE !== vertices.length) return [];
  const alongRow = (row) => upTo(columns).map((column) => row * columns + column);
  const alongColumn = (column) => upTo(rows).map((row) => row * columns + column);
  return upTo(rows)
    .map((row) => through(vertices, alongRow(row), (flags & CLOSED_ACROSS) !== 0))
    .concat(upTo(columns).map((i) => through(vertices, alongColumn(i), (flags & CLOSED) !== 0)));
};

const mesh = (paths) => (paths.length > 0 ? {form: 'mesh', type: TYPE.POLYLINE, paths} : null);

/** Starts a POLYLINE, whose vertices follow it as records of their own. A mesh becomes its edges. */
export const startPolyline = (header) => {
  const flags = header.number(70);
  const isFlat = (flags & (THREE_D | GRID_MESH | FACE_MESH)) === 0;
  const system = isFlat ? systemOf(header) : null;
  const elevation = isFlat ? heightOf(header) : 0;
  const traced = (flags & SPLINE_FIT) !== 0;
  const rows = header.number(traced ? 73 : 71);
  const columns = header.number(traced ? 74 : 72);
  const vertices = [];
  const faces = [];

  const addVertex = ({number}) => {
    const role = number(70);
    if (role & SPLINE_FRAME) return;
    if ((role & (OF_FACE_MESH | MESH_CORNER)) === OF_FACE_MESH) {
      faces.push(FACE_CORNER_CODES.map((code) => Math.abs(number(code)) - 1).filter((i) => i >= 0));
    } else {
      vertices.push(
        number(10),
        number(20),
        elevation || number(30),
        isFlat ? bulgeOf(number(42)) : 0,
      );
    }
  };

  const finish = () => {
    if (flags & FACE_MESH) return mesh(faces.map((corners) => through(vertices, corners, true)));
    if (flags & GRID_MESH) return mesh(gridLines(vertices, flags, rows, columns));
    const line = path(TYPE.POLYLINE, vertices, (flags & CLOSED) !== 0, system);
    line.traced = traced;
    return line;
  };

  return {addVertex, finish};
};
