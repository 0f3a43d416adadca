import {difference} from '../../survey/decimal.js';
import {azimuthBetween, deltas, wrapAzimuth, wrapTurn} from '../../survey/plane.js';
import {Problem} from '../../survey/problem.js';
import {
  aimedAt,
  checkRowCount,
  chordAngle,
  isPlausible,
  SHORTEST_M,
} from '../../survey/roads/elements.js';
import {ROUNDING_M} from '../../survey/roads/search.js';
import {meanDirection, shapeOf} from '../../survey/roads/shape.js';
import {childOf, childrenOf, tagOf, wordsOf} from './nodes.js';

// Producers disagree on the zero, sense and unit of `dir`, so no direction is read from a file.
// Each element is aimed from its start to its end.

const AGREE_M = 0.002;
const LOOSE_M = 0.05;
const LENGTH_STEPS = 40;
const SENSES = new Map([
  ['cw', 1],
  ['ccw', -1],
]);

const roughChord = (from, to) =>
  Math.hypot(difference(to.n, from.n).toNumber(), difference(to.e, from.e).toNumber());

const agrees = (stated, metres, withinM = AGREE_M) =>
  stated != null && Math.abs(stated.toNumber() - metres) <= withinM;

/** A stated length made the stationing, so it holds unless the coordinates contradict it. */
const distanceBetween = (from, to, stated) =>
  agrees(stated, roughChord(from, to)) ? stated : deltas(from, to).distance;

/** The angle at the start from the tangent through `pi` to the chord; right turns are positive. */
const angleFromPi = ({start, pi, end}) =>
  pi && wrapTurn(azimuthBetween(start, end) - azimuthBetween(start, pi));

const line = ({start, end, length}) =>
  aimedAt({type: 'line', start, length: distanceBetween(start, end, length)}, end);

const arcAboutCentre = (given) => {
  const {start, end, centre, length: stated} = given;
  const size = distanceBetween(centre, start, given.radius);
  const outwardsRad = azimuthBetween(centre, start);
  const sweepRad = azimuthBetween(centre, end) - outwardsRad;
  const closed = roughChord(start, end) < AGREE_M;
  const lengthFor = (sense) => size.times(closed ? 2 * Math.PI : wrapAzimuth(sense * sweepRad));
  const likely = given.sense ?? (Math.sign(wrapTurn(sweepRad)) || 1);
  const fits = (sense) => agrees(stated, lengthFor(sense), LOOSE_M);
  const sense = !fits(likely) && fits(-likely) ? -likely : likely;
  const length = agrees(stated, lengthFor(sense)) ? stated : lengthFor(sense);
  const azimuthRad = outwardsRad + (sense * Math.PI) / 2;
  return {type: 'arc', start, length, radius: size.times(sense), azimuthRad};
};

const arcOnChord = (given) => {
  const {start, end, length: stated} = given;
  const halfChord = deltas(start, end).distance.div(2);
  const fromPi = angleFromPi(given);
  const sense = given.sense ?? Math.sign(fromPi);
  const size = given.radius ?? (fromPi && halfChord.div(Math.sin(Math.abs(fromPi))));
  if (!sense || !size || halfChord.minus(size).gt(ROUNDING_M)) return null;
  const minorRad = 2 * Math.asin(Math.min(1, halfChord / size));
  const measured = size.times(stated > Math.PI * size ? 2 * Math.PI - minorRad : minorRad);
  const length = agrees(stated, measured) ? stated : measured;
  return aimedAt({type: 'arc', start, length, radius: size.times(sense)}, end);
};

const isCentred = ({start, centre, end}) =>
  centre && Math.abs(roughChord(centre, start) - roughChord(centre, end)) <= LOOSE_M;

const arc = (given) => {
  // Rounding can put the end of a tiny arc behind its start, which is no reason to go right round.
  const isSpeck = roughChord(given.start, given.end) < ROUNDING_M && !(given.length > 1);
  if (isSpeck) return line(given);
  return isCentred(given) ? arcAboutCentre(given) : arcOnChord(given);
};

/** The length at which a spiral between two radii spans `chordM`. */
const lengthForChord = (radii, chordM) => {
  let length = chordM;
  for (let step = 0; step < LENGTH_STEPS && isPlausible({...radii, length}); step += 1) {
    const {n, e} = meanDirection(shapeOf({...radii, length}), length);
    length = chordM / Math.hypot(n, e);
  }
  return length;
};

/** Straight is written as `INF`, as 0 or as a huge number. */
const radiusOf = (context, text) => {
  const radius = context.length(text);
  return radius && !radius.isZero() ? radius.abs() : null;
};

const spiral = (given, {attributes}, context) => {
  const {start, end} = given;
  const chordM = roughChord(start, end);
  if (chordM < AGREE_M) return line(given);
  const type = attributes.spiType?.trim() || 'clothoid';
  if (!/^[ck]loth?oid/i.test(type)) throw new Problem('landXml.spiralType', {type});

  const turning = (sense) => ({
    type: 'spiral',
    startRadius: radiusOf(context, attributes.radiusStart)?.times(sense) ?? null,
    endRadius: radiusOf(context, attributes.radiusEnd)?.times(sense) ?? null,
  });
  if (attributes.radiusStart == null && attributes.radiusEnd == null) return null;
  const length = given.length?.gte(SHORTEST_M) ? given.length : lengthForChord(turning(1), chordM);
  if (!isPlausible({...turning(1), length})) return null;

  const fromPi = angleFromPi(given);
  const piFits = Math.abs(Math.abs(fromPi) / chordAngle({...turning(1), length}) - 1) < 0.05;
  const sense = piFits ? Math.sign(fromPi) : (given.sense ?? Math.sign(fromPi));
  return sense ? aimedAt({...turning(sense), start, length}, end) : null;
};

const single = (build) => (node, context, previousEnd) => {
  const point = (tag) => context.point(childOf(node, tag));
  const given = {
    start: childOf(node, 'Start') ? point('Start') : previousEnd,
    end: point('End'),
    centre: point('Center'),
    pi: point('PI'),
    length: context.length(node.attributes.length)?.abs(),
    radius: radiusOf(context, node.attributes.radius),
    sense: SENSES.get(node.attributes.rot?.trim().toLowerCase()),
  };
  const spans = given.start && given.end && roughChord(given.start, given.end) >= ROUNDING_M;
  if (given.length?.isZero() && !spans) return [];
  const element = given.start && given.end && build(given, node, context);
  const statedStation = context.length(node.attributes.staStart);
  return element && [{...element, end: given.end, statedStation}];
};

const linesThrough = (points) => {
  checkRowCount('elements', points.length - 1);
  if (points.includes(null)) return null;
  return points.slice(1).map((end, i) => ({...line({start: points[i], end}), end}));
};

const irregularLine = (node, context) => {
  const list = childOf(node, 'PntList3D') ?? childOf(node, 'PntList2D');
  const words = list ? wordsOf(list) : [];
  const size = list && tagOf(list) === 'PntList3D' ? 3 : 2;
  const between = Array.from({length: Math.ceil(words.length / size)}, (_, i) =>
    context.pointFrom(words.slice(i * size, (i + 1) * size)),
  );
  const ends = (tag) => childrenOf(node, tag).map((end) => context.point(end));
  return linesThrough(ends('Start').concat(between, ends('End')));
};

const READERS = new Map([
  ['Line', single(line)],
  ['Curve', single(arc)],
  ['Spiral', single(spiral)],
  ['IrregularLine', irregularLine],
  ['Chain', (node, context) => linesThrough(wordsOf(node).map(context.pointNamed))],
]);

/** The elements of an Alignment node, not yet stationed, each with the `end` that the file gives. */
export const readHorizontal = (alignment, context) => {
  const nodes = childrenOf(alignment, 'CoordGeom')
    .flatMap(({children}) => children)
    .filter((node) => READERS.has(tagOf(node)));
  checkRowCount('elements', nodes.length);
  let previousEnd = context.point(childOf(alignment, 'Start'));
  return nodes.flatMap((node, i) => {
    const drafts = READERS.get(tagOf(node))(node, context, previousEnd);
    if (!drafts?.every(isPlausible)) {
      throw new Problem('landXml.badElement', {number: i + 1, tag: tagOf(node)});
    }
    previousEnd = drafts.at(-1)?.end ?? previousEnd;
    return drafts;
  });
};
