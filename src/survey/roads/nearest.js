import Flatbush from 'flatbush';
import {roughPlace} from '../plane.js';
import {ROUNDING_M} from './search.js';
import {azimuthAt, curvatureAt, roughPoint, shapeOf, turnBound} from './shape.js';

// The centreline is cut into pieces that turn so little that each has one nearest point, and the
// pieces go into a spatial index, so a search costs about the same on a road of any length.
const PIECE_RAD = 0.25;
const CLOSE_ENOUGH_M = 1e-7;
const MOST_STEPS = 60;
const INDEX_NODE_SIZE = 4;

const piecesOf = (element, index) => {
  const shape = shapeOf(element);
  const start = roughPlace(element.start);
  const count = Math.max(1, Math.ceil(turnBound(shape) / PIECE_RAD));
  const lengthM = shape.lengthM / count;
  const bowM = (lengthM * turnBound(shape)) / count / 4;
  const common = {index, shape, start, bowM, station: Number(element.startStation)};
  return Array.from({length: count}, (_, i) => ({
    ...common,
    fromM: i * lengthM,
    toM: (i + 1) * lengthM,
  }));
};

const indexPieces = (pieces) => {
  const boxes = new Flatbush(pieces.length, INDEX_NODE_SIZE);
  for (const {shape, start, fromM, toM, bowM} of pieces) {
    const a = roughPoint(shape, start, fromM);
    const b = roughPoint(shape, start, toM);
    boxes.add(
      Math.min(a.e, b.e) - bowM,
      Math.min(a.n, b.n) - bowM,
      Math.max(a.e, b.e) + bowM,
      Math.max(a.n, b.n) + bowM,
    );
  }
  boxes.finish();
  return boxes;
};

/** How `position` looks from `alongM`. A square foot beats an end that is nearer by rounding. */
const sight = ({index, shape, start}, alongM, position) => {
  const {n, e} = roughPoint(shape, start, alongM);
  const azimuthRad = azimuthAt(shape, alongM);
  const cos = Math.cos(azimuthRad);
  const sin = Math.sin(azimuthRad);
  const aheadM = (position.n - n) * cos + (position.e - e) * sin;
  const rightM = (position.e - e) * cos - (position.n - n) * sin;
  const square = Math.abs(aheadM) < CLOSE_ENOUGH_M;
  const cost = Math.hypot(aheadM, rightM) + (square ? 0 : ROUNDING_M);
  return {index, alongM, aheadM, rightM, square, cost};
};

/** Newton's method on the distance ahead, kept inside the piece by bisection. */
const footOnPiece = (piece, position) => {
  let low = sight(piece, piece.fromM, position);
  let high = sight(piece, piece.toM, position);
  if (low.aheadM <= 0 || high.aheadM >= 0) return low.cost <= high.cost ? low : high;
  let foot = low;
  for (let step = 0; step < MOST_STEPS && !foot.square; step += 1) {
    const slope = 1 - curvatureAt(piece.shape, foot.alongM) * foot.rightM;
    const guessM = foot.alongM + foot.aheadM / slope;
    const inside = guessM > low.alongM && guessM < high.alongM;
    foot = sight(piece, inside ? guessM : (low.alongM + high.alongM) / 2, position);
    if (foot.aheadM > 0) low = foot;
    else high = foot;
  }
  return foot;
};

/**
 * Gives `nearest({n, e}, window?)`, in plain numbers: the `index` of the nearest element, how far
 * `alongM` it, and whether the position lies `square` to it there. `window` is `{from, to}`, the
 * stations to look between; it must touch the road.
 */
export const createNearestFinder = (elements) => {
  const pieces = elements.flatMap(piecesOf);
  const boxes = indexPieces(pieces);
  const touching = (window) => (i) =>
    pieces[i].station + pieces[i].toM >= window.from &&
    pieces[i].station + pieces[i].fromM <= window.to;

  return (position, window) => {
    const filter = window && touching(window);
    const [first] = boxes.neighbors(position.e, position.n, 1, Infinity, filter);
    let best = footOnPiece(pieces[first], position);
    for (const i of boxes.neighbors(position.e, position.n, Infinity, best.cost, filter)) {
      const foot = i === first ? best : footOnPiece(pieces[i], position);
      if (foot.cost < best.cost) best = foot;
    }
    return best;
  };
};
