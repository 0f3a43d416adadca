import {createDeriver, resolveFrame} from '../../../../src/survey/frame/index.js';
import {RETAGGERS} from '../../../../src/survey/frame/retag.js';
import {makePair} from '../../../../src/survey/localization/pairs.js';
import {computePairs, misses} from '../../support/frames.js';

const CENTRAL = 'KR-TM-CENTRAL';
const UTM = 'UTM-52N';
const BESSEL = 'EPSG:5174';

// Three marks 400 m up, by PROJ, and a free station's readings to them from Earth-centred vectors.
// C is 600 m away. The site grid is UTM turned by 0.5 rad, so its metre is not a ground metre.
const MARKS = {
  A: {
    place: [37.201892088, 127.9004505449, 403.0036],
    reading: [87.7842979, 89.0618949, 213.8043],
    [CENTRAL]: [511798.6619, 279939.0915],
    site: [1529.8582, 5772.6772],
  },
  B: {
    place: [37.199729673, 127.9025905614, 398.0042],
    reading: [174.431408, 90.3703886, 231.9532],
    [CENTRAL]: [511560.4735, 280131.3655],
    site: [1227.6726, 5820.8335],
  },
  C: {
    reading: [310.1301023, 89.8564102, 600.0021],
    [CENTRAL]: [511223.7404, 279424.5204],
    [UTM]: [4117271.7048, 401897.6606],
    [BESSEL]: [410916.9341, 279354.8533],
    site: [1287.5075, 5040.4509],
  },
};

const gridOf = (name, grid) => ({n: MARKS[name][grid][0], e: MARKS[name][grid][1]});

const byGnss = (name) => {
  const [lat, lon, antennaH] = MARKS[name].place.map(String);
  return {id: name, observation: {source: 'gnss', lat, lon, antennaH, atTip: true}};
};

const readingTo = (name) => {
  const [hzDeg, zenithDeg, slopeM] = MARKS[name].reading;
  return {hzDeg, zenithDeg, slopeM, targetHeightM: 2};
};

const RESECTION = {
  method: 'resection',
  instrumentHeightM: 1.5,
  sights: ['A', 'B'].map((name) => ({...readingTo(name), target: {pointId: name}, use: 'all'})),
};

const shoot = (job, setup = RESECTION, reading = readingTo('C')) =>
  createDeriver({frame: resolveFrame(job), getPoint: byGnss, getSetup: () => setup}).position({
    source: 'ts',
    setupId: 'one',
    ...reading,
  });

test.each([CENTRAL, UTM, BESSEL])('a shot from a resection lands on its mark in %s', (crsId) => {
  expect(misses(shoot({crsId}), {...gridOf('C', crsId), h: 401.0282})).toEqual([]);
});

test.each([
  ['SITE', 'SITE'],
  ['SITE', UTM],
  [CENTRAL, CENTRAL],
  [CENTRAL, UTM],
  [BESSEL, CENTRAL],
])('and on a site grid that was localized in %s and is now in %s', (localizedIn, crsId) => {
  const pairs = ['A', 'B'].map((name) => makePair(gridOf(name, 'site'), byGnss(name)));
  const {localization} = computePairs(resolveFrame({crsId: localizedIn}), pairs);
  expect(misses(shoot({crsId, localization}), gridOf('C', 'site'), 0.002)).toEqual([]);
});

test('a setup’s own scale factor follows its grid into another system', () => {
  const setup = {...RESECTION, fixedScale: '1.0000152', scaleCrsId: CENTRAL};
  expect(misses(shoot({crsId: CENTRAL}, setup), gridOf('C', CENTRAL))).toEqual([]);
  expect(misses(shoot({crsId: UTM}, setup), gridOf('C', UTM), 0.0015)).toEqual([]);
  expect(RETAGGERS.setups(setup, {from: CENTRAL, to: UTM}).scaleCrsId).toBe(UTM);
});

test.each([CENTRAL, UTM])('made-up coordinates in a job left in %s are on the ground', (crsId) => {
  const station = {crsId, n: 1000, e: 5000};
  const setup = {
    method: 'known',
    instrumentHeightM: 1.5,
    station,
    azimuth: {...station, deg: 0},
    sights: [{hzDeg: 0}],
  };
  const shot = shoot({crsId}, setup, {hzDeg: 90, zenithDeg: 90, slopeM: 100});
  expect(misses(shot, {n: 1000, e: 5100})).toEqual([]);
});
