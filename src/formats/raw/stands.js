import {roughDistance, toRadians, wrapTurn} from '../../survey/plane.js';
import {Problem} from '../../survey/problem.js';
import {faceOf, isFaceRight, meanReading} from '../../survey/totalStation/reduction.js';
import {MIN_BACKSIGHT_M, solveSetup} from '../../survey/totalStation/solveSetup.js';
import {sightAzimuth} from '../../survey/totalStation/station.js';

const SAME_DIRECTION_RAD = toRadians(3 / 60);
const SAME_DISTANCE_M = 0.25;
const NORTH = {azimuthDeg: '0', hzDeg: '0'};

export const sameDirection = (a, b) =>
  Math.abs(wrapTurn(meanReading(a).hzRad - meanReading(b).hzRad)) < SAME_DIRECTION_RAD;

/** With no backsight record, a shot to a known point serves, if its distance bears the name out. */
const impliedBacksight = (stand, mark, find) => {
  const shot = stand.shots.find(({name, reading, place, isAzimuth}) => {
    const known = !place && !isAzimuth && find(name);
    if (!known || roughDistance(mark, known) < MIN_BACKSIGHT_M) return false;
    const {zenithRad, slopeM} = meanReading(reading);
    const missM = slopeM == null ? 0 : slopeM * Math.sin(zenithRad) - roughDistance(mark, known);
    return Math.abs(missM) < SAME_DISTANCE_M + 0.001 * slopeM;
  });
  return shot && {name: shot.name, reading: shot.reading};
};

/** The backsight's circle reading, with the distance and other face of the shots to it. */
const backsightReading = (stand, {name, hzDeg, reading}) => {
  if (reading) return reading;
  const readings = stand.shots.filter((shot) => shot.name === name).map((shot) => shot.reading);
  const matching = readings.filter((each) => sameDirection(each, {hzDeg}));
  const left = matching.find((each) => !isFaceRight(each));
  const right = left?.hzDeg === hzDeg && matching.find(isFaceRight);
  const blank = {zenithDeg: null, slopeM: null, targetHeightM: '0'};
  return {...blank, ...left, hzDeg, ...(right && {otherFace: faceOf(right)})};
};

const orientationOf = (stand, mark, backsight, find) => {
  const sight = {...backsightReading(stand, backsight), use: 'all', target: null};
  const target = find(backsight.name);
  if (target && roughDistance(mark, target) > MIN_BACKSIGHT_M) {
    return {sights: [{...sight, target}]};
  }
  if (backsight.azimuthDeg == null) return null;
  return {sights: [sight], azimuth: {deg: backsight.azimuthDeg, n: mark.n, e: mark.e}};
};

/**
 * A stand as `{setup, station}`, where the setup's places are the file's own points. `find(name)`
 * gives such a point. Nothing is assumed about a station that the file placed by a shot, since a
 * wrong guess would put its points among the others with nothing to show for it.
 */
export const solveStand = (stand, mark, {find, notice, scale}) => {
  // A change of height alone leaves the circle as it was.
  stand.backsight ??= stand.earlier?.backsight ?? impliedBacksight(stand, mark, find);
  let orientation = stand.backsight && orientationOf(stand, mark, stand.backsight, find);
  if (!orientation) {
    const isOriented = stand.shots.every(({place, isAzimuth}) => place || isAzimuth);
    if (!isOriented && !mark.isStated) {
      throw new Problem('rawFile.noOrientation', {name: mark.name});
    }
    if (!stand.shots.some(({place, isAzimuth}) => place || isAzimuth)) {
      notice('rawFile.circleAsAzimuth', {name: mark.name});
    }
    orientation = orientationOf(stand, mark, NORTH, find);
  }

  const setup = {
    name: mark.name,
    method: 'known',
    instrumentHeightM: stand.heightM,
    station: mark,
    fixedScale: String(scale),
    ...orientation,
  };
  const station = solveSetup(setup, {locate: (place) => place});
  const stated = stand.backsight?.azimuthDeg;
  const missRad = wrapTurn(sightAzimuth(station, setup.sights[0]) - toRadians(stated));
  if (Number(stated) && Math.abs(missRad) > SAME_DIRECTION_RAD) {
    notice('rawFile.azimuthDiffers', {name: mark.name});
  }
  return {setup, station};
};
