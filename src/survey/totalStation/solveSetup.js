import {dec, difference, mean} from '../decimal.js';
import {azimuthBetween, pointAlong, toRadians, wrapAzimuth, wrapTurn} from '../plane.js';
import {Problem} from '../problem.js';
import {chordOf, gridAround, uniformGrid} from './localGrid.js';
import {meanReading, overCurvedEarth} from './reduction.js';
import {resect} from './resection.js';
import {aimAt, asMark, riseTo} from './station.js';

export const MIN_BACKSIGHT_M = 0.5;
const AZIMUTH_BASE_M = 100;

const placeOf = (place, locate) => {
  const position = place && locate(place);
  if (position?.n == null) throw new Problem('setupProblem.missingPoint', {name: place?.name});
  return position;
};

const usedSights = ({sights}, locate) =>
  sights
    .filter((sight) => sight.target && sight.use !== 'none')
    .map((sight) => ({sight, known: placeOf(sight.target, locate)}));

/** An azimuth is carried as a short line, so that it turns with the grid when the CRS changes. */
const orientByAzimuth = ({azimuth, sights}, locate) => {
  if (sights.length === 0) throw new Problem('setupProblem.noBacksight');
  const {deg, ...from} = azimuth;
  const to = {...from, ...pointAlong(from, toRadians(deg), AZIMUTH_BASE_M)};
  return azimuthBetween(placeOf(from, locate), placeOf(to, locate)) - meanReading(sights[0]).hzRad;
};

/** The mean over the backsights, in which a longer one counts for more. */
const orientByPoints = (station, backsights) => {
  if (backsights.length === 0) throw new Problem('setupProblem.noBacksight');
  let [orientationRad, weight] = [0, 0];
  for (const {sight, known} of backsights) {
    const {hzRad: azimuthRad, levelM} = aimAt({...station, orientationRad: 0}, known);
    if (levelM < MIN_BACKSIGHT_M) throw new Problem('setupProblem.backsightOnStation');
    weight += levelM ** 2;
    const turnRad = wrapTurn(azimuthRad - meanReading(sight).hzRad - orientationRad);
    orientationRad += (turnRad * levelM ** 2) / weight;
  }
  return orientationRad;
};

const onKnownPoint = (setup, base, {locate, gridAt}) => {
  const mark = asMark(placeOf(setup.station, locate));
  const station = {...base, ...mark, grid: gridAt(mark), sigmaM: null};
  const orientationRad = setup.azimuth
    ? orientByAzimuth(setup, locate)
    : orientByPoints(station, usedSights(setup, locate));
  return {...station, orientationRad};
};

/** Sights with a distance settle the height. Angles alone are used only where there are none. */
const resectedHeight = (station, sighted, kind) => {
  const usable = sighted
    .map(({sight, known}) => ({sight, height: known[kind], riseM: riseTo(station, sight, known)}))
    .filter(({sight, height, riseM}) => sight.use !== 'plan' && height != null && riseM != null);
  const measured = usable.filter(({sight}) => sight.slopeM != null);
  const chosen = measured.length > 0 ? measured : usable;
  return chosen.length > 0 ? mean(chosen.map(({height, riseM}) => dec(height).minus(riseM))) : null;
};

const resectOn = (station, sighted) => {
  const origin = sighted[0]?.known;
  const rays = sighted.map(({sight, known}) => {
    const {hzRad, zenithRad, slopeM} = meanReading(sight);
    const levelM = slopeM == null ? null : station.earth(zenithRad, slopeM).levelM;
    const reachM = levelM ?? (station.n ? aimAt(station, known).levelM : 0);
    const chord = chordOf(station.grid, hzRad + station.orientationRad, reachM);
    return {
      n: difference(known.n, origin.n).toNumber(),
      e: difference(known.e, origin.e).toNumber(),
      hzRad: hzRad + chord.bendRad,
      lengthM: levelM == null ? null : chord.lengthM,
    };
  });
  const fit = resect(rays);
  const placed = {...station, ...fit, n: dec(origin.n).plus(fit.n), e: dec(origin.e).plus(fit.e)};
  return {
    ...placed,
    elev: resectedHeight(placed, sighted, 'elev'),
    h: resectedHeight(placed, sighted, 'h'),
  };
};

/** The scale depends on where the station is, so it is found once on the ground, then again. */
const byResection = (setup, base, {locate, gridAt}) => {
  const sighted = usedSights(setup, locate);
  const rough = resectOn({...base, grid: uniformGrid(1), orientationRad: 0}, sighted);
  return resectOn({...rough, grid: gridAt(asMark(rough))}, sighted);
};

/**
 * The station of a setup, or a `Problem` that says why it has none. `stretchOf(crsId, mark)` gives
 * the job's metres per metre of another grid.
 */
export const solveSetup = (setup, {locate, scaleAt, stretchOf, earth = overCurvedEarth}) => {
  const ownScale = (mark) => setup.fixedScale * (stretchOf?.(setup.scaleCrsId, mark) ?? 1);
  const gridAt = (mark) =>
    setup.fixedScale == null ? gridAround(mark, scaleAt) : uniformGrid(ownScale(mark));
  const solve = setup.method === 'resection' ? byResection : onKnownPoint;
  const base = {earth, instrumentHeightM: Number(setup.instrumentHeightM)};
  const station = solve(setup, base, {locate, gridAt});
  const {scale, perMetreN, perMetreE} = station.grid;
  if (!Number.isFinite(station.orientationRad + scale + perMetreN + perMetreE)) {
    throw new Problem('setupProblem.offGrid');
  }
  return {...station, orientationRad: wrapAzimuth(station.orientationRad)};
};
