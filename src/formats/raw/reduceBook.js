import {mean} from '../../survey/decimal.js';
import {pointAlong, roughDistance, storedPlace, toDegrees, toRadians} from '../../survey/plane.js';
import {Problem} from '../../survey/problem.js';
import {MAX_REPEATS} from '../../survey/records/points.js';
import {faceOf, isFaceRight} from '../../survey/totalStation/reduction.js';
import {shotPosition, sightAzimuth} from '../../survey/totalStation/station.js';
import {sameDirection, solveStand} from './stands.js';
import {circleDegrees} from './units.js';

const ROUNDING_M = 0.001;
const AGREES_M = 0.01;
const SAME_MARK_M = 0.1;
const ORIGIN = {n: '0', e: '0', elev: '0'};

const within = (a, b, limitM) =>
  roughDistance(a, b) <= limitM &&
  (b.elev == null || (a.elev != null && Math.abs(a.elev - b.elev) <= limitM));

const positionOf = ({station, reading}, shift) => {
  const position = shotPosition(station, reading);
  if (!shift) return position;
  const azimuthRad = sightAzimuth(station, reading) + toRadians(shift.angleDeg);
  return {
    ...pointAlong(position, azimuthRad, shift.distanceM),
    elev: position.elev?.plus(shift.dH),
  };
};

const meanOf = (sightings) => {
  const positions = sightings.map(({position}) => position);
  const along = (axis) =>
    positions.some((each) => each[axis] == null) ? null : mean(positions.map((each) => each[axis]));
  return storedPlace({n: along('n'), e: along('e'), elev: along('elev')});
};

/** Joins a further face or set to a point that the same station has just measured. */
const joinSet = (point, sighting) => {
  const last = point.sightings.at(-1);
  const isOtherFace =
    last.setup === sighting.setup &&
    !last.reading.otherFace &&
    isFaceRight(last.reading) !== isFaceRight(sighting.reading) &&
    last.reading.targetHeightM === sighting.reading.targetHeightM &&
    sameDirection(last.reading, sighting.reading);
  if (isOtherFace) {
    last.reading = {...last.reading, otherFace: faceOf(sighting.reading)};
    last.position = positionOf(last);
  } else {
    point.sightings.push(sighting);
  }
  Object.assign(point, meanOf(point.sightings));
};

const continuesSet = (point, {setup}, position) =>
  point?.sightings?.[0].setup.station === setup.station &&
  point.sightings.length <= MAX_REPEATS &&
  !(point.isStated || point.isControl || point.shift) &&
  within(point, position, SAME_MARK_M);

/**
 * Works through a field book as the instrument did. A point that was shot has its `sightings`.
 * Where the file also states its coordinates they win, and the readings are kept only if they agree.
 */
export function* reduceBook(book, skip) {
  const points = [];
  const latest = new Map();
  const stated = new Map();
  for (const entry of book.entries) {
    if (entry.type === 'point' && !stated.has(entry.name)) stated.set(entry.name, entry);
  }
  let mayAssumeOrigin = !book.entries.some(({place}) => place);
  let statesResults = false;

  const add = ({name, code, note, line}, {n, e, elev}, more) => {
    const point = {name, code, note, line, n, e, elev, ...more};
    points.push(point);
    latest.set(name, point);
    return point;
  };

  const addStated = (entry) => {
    entry.isAdded = true;
    return add(entry, entry.place, {isStated: true});
  };

  // Some files list their control after the shots.
  const find = (name) =>
    latest.get(name) ?? (stated.has(name) ? addStated(stated.get(name)) : null);

  const markOf = ({name, isDamaged}, line) => {
    if (isDamaged) throw new Problem('rawFile.damagedSetup');
    const mark = find(name);
    if (mark) return mark;
    if (!mayAssumeOrigin) {
      throw name ? new Problem('rawFile.unknownStation', {name}) : new Problem('rawFile.noStation');
    }
    mayAssumeOrigin = false;
    const origin = addStated({name: name ?? 'STN', code: '', line, place: ORIGIN});
    latest.set(name, origin);
    book.notice('rawFile.assumedStation', {name: origin.name});
    return origin;
  };

  const solved = ({stand, line, scale}) => {
    if (stand.solution) return stand.solution;
    try {
      const known = (name) => (name === stand.backsight?.name ? find(name) : latest.get(name));
      const context = {find: known, notice: book.notice, scale};
      stand.solution = solveStand(stand, markOf(stand, line), context);
      const {station, sights} = stand.solution.setup;
      for (const point of [station, sights[0].target]) if (point) point.isControl = true;
    } catch (problem) {
      if (!(problem instanceof Problem)) throw problem;
      stand.solution = {problem};
    }
    return stand.solution;
  };

  const takePoint = (entry, previous) => {
    const point = latest.get(entry.name);
    const agrees = point && within(point, entry.place, point.isStated ? ROUNDING_M : AGREES_M);
    const isItsShot = point && previous?.point === point;
    if (!agrees && !isItsShot) return addStated(entry);
    point.code ||= entry.code;
    if (point.isStated) return point;
    statesResults ||= agrees;
    return Object.assign(point, entry.place, {isStated: true}, !agrees && {sightings: null});
  };

  const takeShot = (shot) => {
    const {name, stand, shift} = shot;
    if (shot.fixesNextStation) return skip(shot.line, new Problem('rawFile.stationSight', {name}));
    const known = latest.get(name);
    const isBacksight = name === stand.backsight?.name;
    if (shot.reading.slopeM == null) {
      const isNeeded = !(shot.place || isBacksight || shot.isSetupSight || known);
      return isNeeded ? skip(shot.line, new Problem('rawFile.noDistance', {name})) : null;
    }
    const {setup, station, problem} = solved(shot);
    if (problem) return shot.place ? null : skip(shot.line, problem);
    if (!shot.place && setup.sights[0].target?.name === name) return null;

    const hzDeg = shot.isAzimuth && shot.reading.hzDeg - toDegrees(station.orientationRad);
    const reading = shot.isAzimuth ? {...shot.reading, hzDeg: circleDegrees(hzDeg)} : shot.reading;
    const position = storedPlace(positionOf({station, reading}, shift));
    const sighting = {setup, station, reading, position};
    if (!shot.place && !shift && continuesSet(known, sighting, position)) joinSet(known, sighting);
    else if (!(known && shot.isSetupSight)) {
      shot.point = add(shot, position, {sightings: [sighting], shift});
    }
  };

  for (const [index, entry] of book.entries.entries()) {
    if (entry.type === 'unplaced' && !entry.isPlaced) {
      skip(entry.line, new Problem('rawFile.noGridValues', {name: entry.name}));
    }
    if (entry.type === 'shot') takeShot(entry);
    if (entry.place && !entry.isAdded) {
      takePoint(entry, entry.type === 'shot' ? entry : book.entries[index - 1]);
    }
    if (index % 64 === 63) yield 0.5 + index / book.entries.length / 2;
  }
  return {points, statesResults};
}
