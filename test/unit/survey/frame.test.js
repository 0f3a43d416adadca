import {
  createDeriver,
  designConverter,
  designToJob,
  isOutsideControl,
  jobToDesign,
  keyedCrsId,
  needsLocalization,
  resolveFrame,
} from '../../../src/survey/frame/index.js';
import {findGridReadings} from '../../../src/survey/gridFinder.js';
import {makePair} from '../../../src/survey/localization/pairs.js';
import {roadInJob} from '../../../src/survey/roads/jobRoad.js';
import {computePairs, flatModel, HALL, misses, shotAt, SITE_CONTROL} from '../support/frames.js';
import {alignmentOf, line} from '../support/roads.js';
import {goodObservation} from '../support/shots.js';

const CENTRAL = 'KR-TM-CENTRAL';
const UTM = 'UTM-52N';

const geoidOf = (undulationM) => ({sha256: `flat ${undulationM}`, ...flatModel(undulationM)});
const place = (frame, observation, more) => createDeriver({frame}).derive({observation, ...more});
const keyed = (crsId, position) => ({source: 'keyed', crsId, ...position});

const localized = (crsId, knownOf, options) => {
  const pairs = SITE_CONTROL.map((one) => makePair(knownOf(one), {observation: shotAt(one.mark)}));
  const {localization} = computePairs(resolveFrame({crsId}), pairs, options);
  return {crsId, localization, localizationId: 'one'};
};
const onSiteGrid = ({site}) => site;
const twoMetresOff = ({mark: {n, e}}) => ({n: n + 2, e: e + 2});

describe('heights', () => {
  const frame = resolveFrame({crsId: CENTRAL, geoidKind: 'user'}, geoidOf(23.5));

  test('the pole and the antenna offset each come off once', () => {
    const point = place(frame, goodObservation({antennaOffsetM: '0.134'}));
    expect(misses(point, HALL.central)).toEqual([]);
    expect(point).toMatchObject({h: '59.866', elev: '36.366', noElev: null});
  });

  test('nothing comes off where the receiver reports the pole tip', () => {
    expect(place(frame, goodObservation({atTip: true, antennaOffsetM: '0.1'})).h).toBe('62');
  });

  test.each([
    ['noGeoid', resolveFrame({crsId: CENTRAL}, geoidOf(23.5)), {}, '60'],
    ['geoidMissing', resolveFrame({crsId: CENTRAL, geoidKind: 'national'}), {}, '60'],
    ['outsideGeoid', frame, {lat: '36.9'}, '60'],
    ['noHeight', frame, {antennaH: null}, null],
  ])('with %s the elevation is empty', (noElev, inFrame, changes, h) => {
    expect(place(inFrame, goodObservation(changes))).toMatchObject({elev: null, noElev, h});
  });

  test('a keyed elevation is kept, and a keyed h gives one', () => {
    expect(place(frame, keyed(CENTRAL, {...HALL.central, elev: '12', h: '60'})).elev).toBe('12');
    expect(place(frame, {source: 'keyed', lat: '37.5', lon: '127', h: '60'}).elev).toBe('36.5');
  });
});

test('a point is derived again only when its frame has changed', () => {
  const point = place(resolveFrame({crsId: CENTRAL}), goodObservation());
  const deriveIn = (crsId) => createDeriver({frame: resolveFrame({crsId})}).derive(point);
  expect(deriveIn(CENTRAL)).toBe(point);
  expect(misses(deriveIn(UTM), HALL.utm)).toEqual([]);
});

test('keyed points are converted from their system, and site coordinates stay', () => {
  const frame = resolveFrame({crsId: UTM});
  expect(misses(place(frame, keyed(CENTRAL, HALL.central)), HALL.utm)).toEqual([]);
  expect(place(frame, keyed(null, {n: '1000', e: '2000'}))).toMatchObject({n: '1000', e: '2000'});
  expect(misses(jobToDesign(frame, CENTRAL, HALL.utm), HALL.central)).toEqual([]);
  expect(misses(designConverter(frame, CENTRAL)(HALL.central), HALL.utm)).toEqual([]);
  expect(designConverter(frame, UTM)).toBeNull();
  expect(designConverter(undefined, null)).toBeNull();
});

test('repeats are weighted by 1/σ², component by component', () => {
  const first = shotAt({n: 551000, e: 198000, h: 60}, {sigmaN: '0.01', sigmaU: '0.02'});
  const repeats = [shotAt({n: 551000.05, e: 198000.02, h: 60.1}, {sigmaN: '0.02', sigmaU: null})];
  const frame = resolveFrame({crsId: CENTRAL});
  const mean = {n: 551000.01, e: 198000.01, h: 60.05};
  expect(misses(place(frame, first, {repeats, useMean: true}), mean, 1e-5)).toEqual([]);
  expect(misses(place(frame, first, {repeats}), {n: 551000}, 1e-5)).toEqual([]);
});

test('an offset 10 m to true east lands where PROJ’s geodesic does', () => {
  const shift = {angleDeg: '90', distanceM: '10', dH: '-0.5'};
  const point = place(resolveFrame({crsId: UTM}), goodObservation(), {shift});
  expect(misses(point, {n: 4159640.4262, e: 321434.2838, h: 59.5}, 0.0002)).toEqual([]);
});

describe.each([false, true])('a job localized to site control, scale held: %p', (holdScale) => {
  const job = localized(CENTRAL, onSiteGrid, {holdScale});
  const farCorner = shotAt({n: 551300, e: 198300, h: 65});

  test.each([CENTRAL, UTM, 'KR-TM-EAST', 'EPSG:5174'])('keeps its coordinates in %s', (crsId) => {
    const frame = resolveFrame({...job, crsId});
    expect(misses(place(frame, farCorner), {n: 700, e: 5300, elev: 15})).toEqual([]);
    expect(place(frame, keyed(CENTRAL, SITE_CONTROL[1].site))).toMatchObject(SITE_CONTROL[1].site);
    expect(keyedCrsId(frame)).toBeNull();
  });

  test('is fitted again on another geoid, so its elevations stay', () => {
    const frame = resolveFrame({...job, geoidKind: 'user'}, geoidOf(23.5));
    expect(misses(frame.localization.params, {dH: -26.5})).toEqual([]);
    expect(misses(place(frame, farCorner), {elev: 15})).toEqual([]);
  });
});

test('control in the job’s own system is converted with it, and shots still land on it', () => {
  const frame = resolveFrame({...localized(CENTRAL, twoMetresOff), crsId: UTM});
  const twoShort = shotAt({n: HALL.central.n - 2, e: HALL.central.e - 2});
  expect(misses(place(frame, twoShort), {...HALL.utm, elev: null})).toEqual([]);
  expect(misses(designToJob(frame, CENTRAL, HALL.central), HALL.utm)).toEqual([]);
  expect(keyedCrsId(frame)).toBe(UTM);
});

test('site and Bessel jobs need a localization for GNSS', () => {
  const needs = (job) => needsLocalization(resolveFrame(job));
  expect([CENTRAL, 'EPSG:5174', 'SITE'].map((crsId) => needs({crsId}))).toEqual([
    false,
    true,
    true,
  ]);
  expect(['EPSG:5174', 'SITE'].map((id) => needs(localized(id, onSiteGrid)))).toEqual([
    false,
    false,
  ]);
  expect(place(resolveFrame({crsId: 'SITE'}), goodObservation())).toMatchObject({
    n: null,
    lat: '37.5665',
  });
});

describe.each(['SITE', CENTRAL])('on a site that was localized in %s', (localizedIn) => {
  const job = localized(localizedIn, onSiteGrid);
  const site = {n: 700, e: 5000};
  const TRUE = {[CENTRAL]: {n: 551000, e: 198300}, [UTM]: {n: 4158750.6327, e: 321649.0255}};

  test.each([
    [localizedIn, CENTRAL],
    [localizedIn, UTM],
    [UTM, UTM],
  ])('and is now in %s, a design in %s goes through the localization', (crsId, designedIn) => {
    const frame = resolveFrame({...job, crsId});
    const design = TRUE[designedIn];
    expect(misses(designToJob(frame, designedIn, design), site)).toEqual([]);
    expect(misses(designConverter(frame, designedIn)(design), site)).toEqual([]);
    const road = roadInJob(frame, alignmentOf([line(50)], {crsId: designedIn, start: design}));
    expect(misses(road.locate(road.place(20, -3)), {station: 20, offset: -3})).toEqual([]);
  });

  test('site coordinates that bear a system’s name stay as they are', () => {
    const frame = resolveFrame(job);
    expect(misses(designToJob(frame, CENTRAL, site), site)).toEqual([]);
    expect(misses(jobToDesign(frame, CENTRAL, site, site), site)).toEqual([]);
  });

  test('the grid finder knows a file on the national grid, and one on the site’s', () => {
    const search = {frame: resolveFrame(job), anchors: [site], given: {}};
    const systemsOf = (position) =>
      findGridReadings({...search, positions: [position]}).map(({crsId}) => crsId);
    expect(systemsOf(TRUE[CENTRAL])).toContain(CENTRAL);
    expect(systemsOf(site)).toEqual([null]);
  });
});

test('a site job that was localized on grid control does not shift that grid’s designs', () => {
  const frame = resolveFrame(localized('SITE', twoMetresOff));
  const control = twoMetresOff(SITE_CONTROL[1]);
  expect(misses(designToJob(frame, CENTRAL, control), control)).toEqual([]);
});

test.each([
  [{n: 900, e: 5100}, false],
  [{n: 1040, e: 5100}, false],
  [{n: 700, e: 5300}, true],
  [{n: 1000, e: 5400}, true],
])('%p is outside the control: %p', (position, outside) => {
  expect(isOutsideControl(resolveFrame(localized(CENTRAL, onSiteGrid)), position)).toBe(outside);
  expect(isOutsideControl(resolveFrame({crsId: CENTRAL}), position)).toBe(false);
});
