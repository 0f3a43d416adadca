import {dec} from '../decimal.js';
import {azimuthBetween, deltas, pointAlong, wrapTurn} from '../plane.js';
import {Problem} from '../problem.js';
import {chainElements, checkRowCount, endOf} from './elements.js';
import {ROUNDING_M} from './search.js';

const NO_CURVE = {tangentIn: dec(0), tangentOut: dec(0), parts: []};
const STRAIGHT_RAD = 1e-8;

/** BP, IP1, IP2 … EP. */
export const ipName = (index, count) => {
  if (index === 0) return 'BP';
  return index === count - 1 ? 'EP' : `IP${index}`;
};

/** A clothoid of parameter A into `radius`: how far it shifts the circle, and where its centre is. */
const transition = (parameter, radius) => {
  const length = dec(parameter ?? 0)
    .pow(2)
    .div(radius);
  const turnRad = length.div(radius).toNumber() / 2;
  if (length.isZero() || turnRad > Math.PI) return {length, turnRad, shift: dec(0), centre: dec(0)};
  const end = endOf({type: 'spiral', start: {n: 0, e: 0}, length, endRadius: radius});
  return {
    length,
    turnRad,
    shift: end.e.minus(radius.times(1 - Math.cos(turnRad))),
    centre: end.n.minus(radius.times(Math.sin(turnRad))),
  };
};

const curveAt = (ip, name, turnRad) => {
  const angle = Math.abs(turnRad);
  if (!Number(ip.radius)) {
    if (Number(ip.aIn) || Number(ip.aOut)) throw new Problem('ipTable.needsRadius', {name});
    return NO_CURVE;
  }
  if (angle < STRAIGHT_RAD) return NO_CURVE;
  const size = dec(ip.radius).abs();
  const [entry, exit] = [transition(ip.aIn, size), transition(ip.aOut, size)];
  const arcLength = size.times(angle - entry.turnRad - exit.turnRad);
  if (arcLength.lt(-ROUNDING_M)) throw new Problem('ipTable.spiralsTooLong', {name});

  const skew = exit.shift.minus(entry.shift).div(Math.sin(angle));
  const tangent = ({shift, centre}) =>
    size
      .plus(shift)
      .times(Math.tan(angle / 2))
      .plus(centre);
  const radius = size.times(Math.sign(turnRad));
  const parts = [
    {type: 'spiral', length: entry.length, startRadius: null, endRadius: radius},
    {type: 'arc', length: arcLength, radius},
    {type: 'spiral', length: exit.length, startRadius: radius, endRadius: null},
  ];
  return {
    tangentIn: tangent(entry).plus(skew),
    tangentOut: tangent(exit).minus(skew),
    parts: parts.filter(({length}) => !length.isZero()),
  };
};

const layOut = (parts, start, azimuthRad) => {
  let next = {...start, azimuthRad};
  return parts.map((part) => {
    const element = {...part, start: next, azimuthRad: next.azimuthRad};
    next = endOf(element);
    return element;
  });
};

/**
 * The elements through intersection points `{n, e, radius, aIn, aOut}`, where A² = R·L gives each
 * clothoid. The first and last rows are the ends of the road. A row with no radius is a corner.
 */
export const elementsFromIps = (ips, startStation = 0) => {
  if (ips.length < 2) throw new Problem('ipTable.tooFew');
  checkRowCount('ips', ips.length);
  const nameOf = (i) => ips[i].name || ipName(i, ips.length);
  const ends = (i) => ({from: nameOf(i), to: nameOf(i + 1)});

  const legs = ips.slice(1).map((to, i) => {
    const {distance} = deltas(ips[i], to);
    if (distance.lt(ROUNDING_M)) throw new Problem('ipTable.samePlace', ends(i));
    return {distance, azimuthRad: azimuthBetween(ips[i], to)};
  });
  const curves = ips.map((ip, i) =>
    legs[i - 1] && legs[i]
      ? curveAt(ip, nameOf(i), wrapTurn(legs[i].azimuthRad - legs[i - 1].azimuthRad))
      : NO_CURVE,
  );

  const drafts = legs.flatMap(({distance, azimuthRad}, i) => {
    const [{tangentOut}, {tangentIn, parts}] = [curves[i], curves[i + 1]];
    const length = distance.minus(tangentOut).minus(tangentIn);
    if (length.lt(-ROUNDING_M)) {
      throw new Problem('ipTable.overlap', {...ends(i), metres: length.neg().toFixed(3)});
    }
    return [
      {type: 'line', start: pointAlong(ips[i], azimuthRad, tangentOut), azimuthRad, length},
      ...layOut(parts, pointAlong(ips[i + 1], azimuthRad, tangentIn.neg()), azimuthRad),
    ];
  });
  return chainElements(drafts, startStation);
};
