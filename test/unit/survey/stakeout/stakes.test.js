import {resolveFrame} from '../../../../src/survey/frame/index.js';
import {roadInJob} from '../../../../src/survey/roads/jobRoad.js';
import {alignmentFromVertices} from '../../../../src/survey/roads/polyline.js';
import {lineExtract, lineTarget} from '../../../../src/survey/stakeout/lines.js';
import {
  currentStake,
  cutOrFill,
  newStakeRecord,
  stakeDeltas,
} from '../../../../src/survey/stakeout/stakes.js';
import {alignmentOf, line, near, plain} from '../../support/roads.js';

const frame = resolveFrame({crsId: 'KR-TM-CENTRAL', geoidKind: 'none'});
const inUtm = resolveFrame({crsId: 'UTM-52N', geoidKind: 'none'});
const stakeTolM = '0.02';

const jobWith = (points, settings) => ({
  frame,
  stakeTolM,
  getPoint: (id) => points.find((point) => point.id === id),
  ...settings,
});

// Central belt 550000, 200000 and 551000, 200000 in UTM 52N, from PROJ.
const START_IN_UTM = {n: 4157714.69566, e: 323327.34077};
const END_IN_UTM = {n: 4158714.45366, e: 323348.62022};

test('deltas are the target minus the position', () => {
  const deltas = stakeDeltas(
    {n: '100', e: '200', elev: '9.7'},
    {n: '101', e: '200.5', elev: '10'},
    stakeTolM,
  );
  expect(plain(deltas, ['dN', 'dE', 'dH', 'distance'])).toEqual({
    dN: 1,
    dE: 0.5,
    dH: 0.3,
    distance: near(1.118, 3),
  });
});

test('a distance of exactly the tolerance is within it', () => {
  const from = {n: '4150000.1', e: '320000.1'};
  expect(stakeDeltas(from, {n: '4150000.112', e: '320000.116'}, stakeTolM).withinTol).toBe(true);
  expect(stakeDeltas(from, {n: '4150000.112', e: '320000.117'}, stakeTolM).withinTol).toBe(false);
});

test('a missing elevation gives no cut or fill', () => {
  const {dH} = stakeDeltas({n: 0, e: 0, elev: '12'}, {n: 0, e: 0, elev: null}, stakeTolM);
  expect([dH, 0.2, -0.2, 0.0004].map(cutOrFill)).toEqual([null, 'fill', 'cut', 'grade']);
});

describe('a stake record', () => {
  const target = {name: 'T1', n: '550000', e: '200000', elev: '30'};
  const point = {id: 'staked', n: '550000.01', e: '200000', elev: '30.1'};
  const record = newStakeRecord({frame, stakeTolM, kind: 'point', target}, point);

  test('keeps what was shown, and follows a corrected point and tolerance', () => {
    expect(record).toMatchObject({dN: '-0.01', dE: '0', dH: '-0.1', withinTol: true});
    const today = currentStake(record, jobWith([{...point, elev: '29.8'}], {stakeTolM: '0.005'}));
    expect([today.dH.toString(), today.withinTol]).toEqual(['0.2', false]);
  });

  test('takes its target along into a new coordinate system', () => {
    const today = currentStake(record, jobWith([{...point, ...START_IN_UTM}], {frame: inUtm}));
    expect(today.distance.toNumber()).toBeLessThan(0.0002);
  });

  test('follows a target that is a point of the job', () => {
    const ofPoint = newStakeRecord(
      {frame, stakeTolM, kind: 'point', target: {...target, id: 't'}},
      point,
    );
    const moved = {...target, id: 't', e: '200000.5'};
    expect(currentStake(ofPoint, jobWith([point, moved])).dE.toString()).toBe('0.5');
  });

  test('goes with its point', () => expect(currentStake(record, jobWith([]))).toBeNull());
});

describe('a line', () => {
  const vertices = [0, 10, 20, 30, 40]
    .map((n) => ({n, e: 0, elev: n / 10}))
    .concat({n: 40, e: 50, elev: 4});
  const kerb = alignmentFromVertices(vertices);

  test('counts only the distance across it, also after the point has moved along it', () => {
    const point = {id: 'p', n: '29.9', e: '2.01', elev: '3'};
    const target = {...lineTarget(frame, kerb, 2, point), name: 'Kerb'};
    const extract = lineExtract(kerb, target.onLine.station, 2);
    const record = newStakeRecord({frame, stakeTolM, kind: 'line', target, line: extract}, point);
    const today = currentStake(record, jobWith([{...point, n: '32'}]));
    expect(plain(today, ['dN', 'dE', 'dH'])).toEqual({dN: near(0), dE: near(-0.01), dH: near(0.2)});
  });

  test('has a parallel that swings round the outside of a corner', () => {
    expect(plain(lineTarget(frame, kerb, -2.5, {n: 44, e: -3}))).toEqual({
      n: near(42),
      e: near(-1.5),
    });
  });
});

test('a road in another grid keeps its own stationing', () => {
  const alignment = alignmentOf([line(1200)], {
    start: {n: 550000, e: 200000},
    crsId: 'KR-TM-CENTRAL',
  });
  const road = roadInJob(inUtm, alignment);
  expect(plain(road.locate(END_IN_UTM), ['station', 'offset'])).toEqual({
    station: near(1000, 3),
    offset: near(0, 3),
  });
  expect(plain(road.place(1000))).toEqual({n: near(END_IN_UTM.n, 3), e: near(END_IN_UTM.e, 3)});
});
