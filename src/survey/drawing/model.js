// A drawing is a few flat arrays, so that a large one costs little memory and loads at once:
//   layers    [{name, colour, visible, concealed}]
//   shapes    Int32Array, a row of SHAPE for each line, point, text or block anchor
//   vertices  Float64Array, a row of x, y, z and bulge for each vertex
//   texts     the strings, with a row of height, angle and alignment each in `textLayouts`
// x is east and y is north. A bulge is the tangent of a quarter of the arc to the next vertex,
// positive anticlockwise, so that circular arcs stay exact.

export const VERTEX_SIZE = 4;
export const TEXT_LAYOUT_SIZE = 3;

export const SHAPE = {first: 0, count: 1, type: 2, flags: 3, layer: 4, colour: 5, text: 6};
export const SHAPE_SIZE = 7;

export const TYPE_NAMES = [
  'LINE',
  'LWPOLYLINE',
  'POLYLINE',
  'ARC',
  'CIRCLE',
  'ELLIPSE',
  'SPLINE',
  'POINT',
  'TEXT',
  'MTEXT',
  'INSERT',
];
export const TYPE = Object.fromEntries(TYPE_NAMES.map((name, code) => [name, code]));

export const CLOSED = 1;
/** The vertices only trace a curve, so nothing snaps to them but the ends. */
export const TRACED = 2;
/** Comes from the same model-space entity as the shape before it. */
export const PART = 4;

/** The colour that is black on paper and white on a dark screen. Others are 0xRRGGBB. */
export const FOREGROUND = -1;

/** Where a text's anchor lies: column 0–2 from the left, and row 0–2 from the baseline up. */
export const alignment = (column, row) => row * 3 + column;

/** How many model-space entities a drawing holds. An insert counts once, whatever is in it. */
export const entityCount = ({shapes}) => {
  let count = 0;
  for (let i = SHAPE.flags; i < shapes.length; i += SHAPE_SIZE) count += shapes[i] & PART ? 0 : 1;
  return count;
};

export const vertexAt = (vertices, index) => {
  const at = index * VERTEX_SIZE;
  return {x: vertices[at], y: vertices[at + 1], z: vertices[at + 2], bulge: vertices[at + 3]};
};

/** One shape as an object, with its vertices as `{x, y, z, bulge}`. */
export const shapeAt = ({shapes, vertices, layers, texts}, index) => {
  const row = shapes.subarray(index * SHAPE_SIZE);
  const vertex = (_, i) => vertexAt(vertices, row[SHAPE.first] + i);
  return {
    type: TYPE_NAMES[row[SHAPE.type]],
    layer: layers[row[SHAPE.layer]].name,
    colour: row[SHAPE.colour],
    closed: (row[SHAPE.flags] & CLOSED) !== 0,
    traced: (row[SHAPE.flags] & TRACED) !== 0,
    part: (row[SHAPE.flags] & PART) !== 0,
    text: texts[row[SHAPE.text]] ?? null,
    vertices: Array.from({length: row[SHAPE.count]}, vertex),
  };
};
