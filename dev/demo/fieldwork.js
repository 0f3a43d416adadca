import {checkAgainst} from '../../src/survey/checks/evaluateCheck.js';
import {unproject} from '../../src/survey/crs/index.js';
import {storedDegrees, storedMetres} from '../../src/survey/decimal.js';
import {azimuthBetween, deltas, toDegrees} from '../../src/survey/plane.js';
import {roadOf} from '../../src/survey/roads/road.js';
import {sectionTags} from '../../src/survey/roads/sections.js';
import {goodReading} from '../../test/unit/support/shots.js';
import {demoUndulation} from './demoGeoid.js';
import {CONTROL, CRS_ID, FEATURES, groundAt, ROAD, TREES} from './site.js';

const POLE_M = 2;
const INSTRUMENT_M = 1.5;
const SHOT_EVERY_MS = 60_000;

let clock = Date.now() - 2 * 3600_000;

const gnssAt = (place, changes) => {
  const position = unproject(CRS_ID, place);
  clock += SHOT_EVERY_MS;
  return goodReading({
    lat: storedDegrees(position.lat),
    lon: storedDegrees(position.lon),
    antennaH: storedMetres(Number(place.elev) + demoUndulation(position) + POLE_M),
    startedAt: clock,
    endedAt: clock + 10_000,
    receiver: 'Simulated receiver',
    ...changes,
  });
};

const sightTo = (place) => {
  const {distance, dH} = deltas(CONTROL[0], place);
  const rise = Number(dH) + POLE_M - INSTRUMENT_M;
  return {
    hzDeg: storedDegrees(toDegrees(azimuthBetween(CONTROL[0], place))),
    zenithDeg: storedDegrees(toDegrees(Math.atan2(distance, rise))),
    slopeM: storedMetres(Math.hypot(distance, rise)),
    targetHeightM: String(POLE_M),
    prismConstantM: '0',
  };
};

const nudged = ({n, e}, metres) => groundAt({n: Number(n) + metres, e: Number(e) - metres / 2});

const surveyFeatures = async ({measure}) => {
  for (const [i, [code, place, line = null]] of FEATURES.entries()) {
    const float = code === 'PP' && {
      solution: 'float',
      sigmaN: '0.12',
      sigmaE: '0.09',
      sigmaU: '0.3',
    };
    const reading = {...gnssAt(place, float), ...(float && {hPrecM: '0.15', vPrecM: '0.3'})};
    await measure.storeNew(reading, {name: `P${i + 1}`, code, line});
  }
};

const surveySections = async ({measure, alignments}, frame) => {
  const [road] = await alignments.save([ROAD]);
  for (const station of [20, 40, 60]) {
    for (const [i, offset] of [-8, -4, 0, 4, 8].entries()) {
      const place = groundAt(roadOf(road).pointAt(station, offset));
      const draft = {name: `S${station}-${i + 1}`, code: 'GL'};
      await measure.storeNew(gnssAt(place), {
        ...draft,
        ...sectionTags(frame, road, station, place),
      });
    }
  }
};

const stakePiles = async ({measure, stakeout}, piles) => {
  await stakeout.addTargets(piles);
  for (const [i, missM] of [0.006, 0.031].entries()) {
    const target = piles[i];
    const draft = {name: await stakeout.stakedName(target.name), kind: 'staked'};
    await measure.storeNew(gnssAt(nudged(target, missM)), draft, (point) => [
      stakeout.stakeChange({kind: 'point', target}, point),
    ]);
  }
};

const surveyTrees = async ({store, measure}, jobId) => {
  const [station, target] = CONTROL.map(({code, ...place}) => ({...place, crsId: CRS_ID}));
  const create = {
    jobId,
    name: station.name,
    method: 'known',
    instrumentHeightM: String(INSTRUMENT_M),
    instrument: 'Simulated Leica GeoCOM',
    station,
    sights: [{target, use: 'all', ...sightTo(target)}],
  };
  const [setup] = await store.commit([{collection: 'setups', create}]);
  for (const [i, tree] of TREES.entries()) {
    const observation = {source: 'ts', setupId: setup.id, ...sightTo(tree)};
    await measure.storeNew({observation, solution: 'ts'}, {name: `T${i + 1}`, code: 'TR'});
  }
};

/** A morning's work in the device's open job. One point is float, and one pile is staked too far off. */
export const doFieldwork = async (device, {benchmark, piles}) => {
  const {job, frame} = device.session.state.getState();
  const check = (missM) =>
    device.measure.storeNew(gnssAt(nudged(benchmark, missM)), {
      name: benchmark.name,
      kind: 'check',
      check: checkAgainst(benchmark, frame),
    });

  await check(0.004);
  await surveyFeatures(device);
  await surveySections(device, frame);
  await stakePiles(device, piles);
  await check(-0.007);
  await surveyTrees(device, job.id);
};
