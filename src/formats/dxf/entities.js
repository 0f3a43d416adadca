import {TYPE} from '../../survey/drawing/model.js';
import {FULL_TURN, toRadians, wrapAzimuth} from '../../survey/plane.js';
import {cross, lengthOf, scaled, unit} from '../../survey/vectors.js';
import {heightOf, normalOf, pointAt, systemOf} from './coordinates.js';
import {toNumber} from './records.js';
import {splineFromControls, splineThrough} from './splines.js';
import {readParagraph, readText} from './textEntities.js';

// Each reader turns a record into an entity of one `form`, or into null where it makes no sense.
// `system` is the transform from the entity's own coordinates to those of the space it is in.

/** `vertices` holds x, y, z and bulge for each vertex in turn. */
export const path = (type, vertices, closed, system) => ({
  form: 'path',
  type,
  vertices,
  closed,
  system,
  traced: false,
});

/** The anticlockwise turn from start to end. Ends that lie whole turns apart make a full one. */
const sweepBetween = (startRad, endRad) => {
  const sweepRad = wrapAzimuth(endRad - startRad);
  return sweepRad < 1e-9 && Math.abs(endRad - startRad) > 1 ? FULL_TURN : sweepRad;
};

const readLine = (record) => {
  const {number} = record;
  const z = number(38);
  const vertices = [
    number(10),
    number(20),
    number(30, z),
    0,
    number(11),
    number(21),
    number(31, z),
    0,
  ];
  return path(TYPE.LINE, vertices, false, null);
};

const readPoint = (record) =>
  path(TYPE.POINT, [record.number(10), record.number(20), heightOf(record), 0], false, null);

/** A smaller bulge is rounding noise: it bends a kilometre by less than 0.05 mm. */
export const bulgeOf = (value) => (Math.abs(value) < 1e-7 ? 0 : value);

const readLightPolyline = (record) => {
  const {tags, first, count, codes} = record.raw();
  const z = record.number(38);
  const vertices = [];
  for (let i = 0, at = first; i < count; i += 1, at += 2) {
    const code = codes[i];
    if (code === 10) {
      const hasY = codes[i + 1] === 20 && i + 1 < count;
      vertices.push(toNumber(tags[at]), hasY ? toNumber(tags[at + 2]) : NaN, z, 0);
      i += 1;
      at += 2;
    } else if (code === 42 && vertices.length > 0) {
      vertices[vertices.length - 1] = bulgeOf(toNumber(tags[at]));
    }
  }
  return path(TYPE.LWPOLYLINE, vertices, (record.number(70) & 1) === 1, systemOf(record));
};

const readCircle = (record) => {
  const [x, y] = pointAt(record, 10);
  const z = heightOf(record);
  const radius = Math.abs(record.number(40));
  return path(TYPE.CIRCLE, [x + radius, y, z, 1, x - radius, y, z, 1], true, systemOf(record));
};

const readArc = (record) => {
  const [x, y] = pointAt(record, 10);
  const z = heightOf(record);
  const radius = Math.abs(record.number(40));
  const startRad = toRadians(record.number(50));
  const sweepRad = sweepBetween(startRad, toRadians(record.number(51, 360)));
  // The bulge of a nearly full turn grows without bound, so such an arc is kept as two halves.
  const pieces = sweepRad > 1.5 * Math.PI ? 2 : 1;
  const vertices = [];
  for (let i = 0; i <= pieces; i += 1) {
    const angle = startRad + (sweepRad * i) / pieces;
    const bulge = i < pieces ? bulgeOf(Math.tan(sweepRad / pieces / 4)) : 0;
    vertices.push(x + radius * Math.cos(angle), y + radius * Math.sin(angle), z, bulge);
  }
  return path(TYPE.ARC, vertices, false, systemOf(record));
};

/** 2π written to a few decimals overshoots a full turn by up to this much. */
const ROUNDED_TURN_RAD = 1e-4;

const readEllipse = (record) => {
  const major = pointAt(record, 11);
  const minorLength = lengthOf(major) * record.number(40, 1);
  const [startRad, endRad] = [record.number(41), record.number(42, FULL_TURN)];
  const closed = Math.abs(endRad - startRad - FULL_TURN) < ROUNDED_TURN_RAD;
  return {
    form: 'ellipse',
    type: TYPE.ELLIPSE,
    centre: pointAt(record, 10),
    major,
    minor: scaled(unit(cross(normalOf(record), major)), minorLength),
    startRad,
    sweepRad: closed ? FULL_TURN : sweepBetween(startRad, endRad),
    closed,
  };
};

const readSpline = (record) => {
  const numbers = (code) => record.all(code).map(toNumber);
  const points = (code) => {
    const [ys, zs] = [numbers(code + 10), numbers(code + 20)];
    return numbers(code).map((x, i) => [x, ys[i] ?? NaN, zs[i] ?? 0]);
  };
  const spline = record.has(10)
    ? splineFromControls({
        degree: record.number(71, 3),
        points: points(10),
        weights: numbers(41),
        knots: numbers(40),
      })
    : splineThrough({
        points: points(11),
        closed: (record.number(70) & 1) === 1,
        startTangent: pointAt(record, 12),
        endTangent: pointAt(record, 13),
      });
  return spline && {form: 'spline', type: TYPE.SPLINE, spline};
};

const readInsert = (record) => {
  const {number} = record;
  const repeats = (countCode, stepCode) =>
    number(stepCode) ? Math.max(1, Math.floor(number(countCode)) || 1) : 1;
  return {
    form: 'insert',
    type: TYPE.INSERT,
    blockName: record.text(2),
    at: [number(10), number(20), heightOf(record)],
    scale: [number(41, 1), number(42, 1), number(43, 1)].map((s) => (s === 0 ? 1 : s)),
    angleRad: toRadians(number(50)),
    columns: repeats(70, 44),
    rows: repeats(71, 45),
    columnStep: number(44),
    rowStep: number(45),
    system: systemOf(record),
    attributes: [],
  };
};

export const ENTITY_READERS = new Map([
  ['LINE', readLine],
  ['POINT', readPoint],
  ['LWPOLYLINE', readLightPolyline],
  ['CIRCLE', readCircle],
  ['ARC', readArc],
  ['ELLIPSE', readEllipse],
  ['SPLINE', readSpline],
  ['TEXT', readText],
  ['MTEXT', readParagraph],
  ['INSERT', readInsert],
]);
