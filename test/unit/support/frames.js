import {readFileSync} from 'node:fs';
import {readGeoid} from '../../../src/formats/geoid/index.js';
import {unproject} from '../../../src/survey/crs/index.js';
import {computeDraft, draftIn, EMPTY_DRAFT} from '../../../src/survey/localization/draft.js';
import {runToEnd} from '../../../src/survey/slices.js';
import {goodObservation} from './shots.js';

/** 37.5665°N, 126.978°E in two systems, by PROJ. */
export const HALL = {
  central: {n: '551885.031', e: '198056.367'},
  utm: {n: '4159640.641', e: '321424.286'},
};

export const vectors = (name) => JSON.parse(readFileSync(`test/vectors/${name}.json`, 'utf8'));

/** The fields of `expected` that `actual` misses. `tolerance` is a number, or one for each field. */
export const misses = (actual, expected, tolerance = 0.001) =>
  Object.entries(expected)
    .filter(([name, value]) =>
      value == null || actual[name] == null
        ? value !== actual[name]
        : !(Math.abs(actual[name] - value) <= (tolerance[name] ?? tolerance)),
    )
    .map(([name, value]) => `${name} is ${actual[name]}, not ${value}`);

export const readGeoidText = (text) => runToEnd(readGeoid(Buffer.from(text)));

/** A model as `readGeoid` gives it, of one height from 37° to 38°N and 126° to 128°E. */
export const flatModel = (undulationM) =>
  readGeoidText(`37 38 126 128 1 1\n${`${undulationM} `.repeat(6)}`);

/** A shot whose pole tip is at these central-belt coordinates and ellipsoidal height. */
export const shotAt = ({n, e, h = 60}, changes) => {
  const {lat, lon} = unproject('KR-TM-CENTRAL', {n, e});
  return goodObservation({lat: `${lat}`, lon: `${lon}`, antennaH: `${h + 2}`, ...changes});
};

/** Three marks 300 m apart, and their coordinates on a site grid whose east is the belt's north. */
export const SITE_CONTROL = [
  {mark: {n: 551000, e: 198000, h: 60}, site: {n: '1000', e: '5000', elev: '10'}},
  {mark: {n: 551300, e: 198000, h: 61}, site: {n: '1000', e: '5300', elev: '11'}},
  {mark: {n: 551000, e: 198300, h: 62}, site: {n: '700', e: '5000', elev: '12'}},
];

export const computePairs = (frame, pairs, options) =>
  computeDraft(frame, {...draftIn(frame, EMPTY_DRAFT), pairs, ...options});

/** Stores a point in the job that `device` has open. */
export const storePoint = async (device, name, observation) => {
  const solution = observation.solution ?? observation.source;
  const create = device.points.prepare({name, solution, observation});
  return (await device.store.commit([{collection: 'points', create}]))[0];
};

export const pointNamed = async (device, job, name) =>
  (await device.points.load(job.id)).points.find((point) => point.name === name);
