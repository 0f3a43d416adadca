import {createDeriver, resolveFrame} from '../../../../src/survey/frame/index.js';
import {expectNear} from '../../support/totalStation.js';

const frame = resolveFrame({crsId: 'SITE', geoidKind: 'none'});
const place = (index) => ({name: `P${index}`, pointId: `p${index}`});
const keyed = (n, e = '0') => ({observation: {source: 'keyed', crsId: null, n, e, elev: '0'}});

const foresight = (index) => ({
  observation: {
    source: 'ts',
    setupId: `s${index}`,
    hzDeg: 180,
    zenithDeg: 90,
    slopeM: 10,
    targetHeightM: 1.5,
  },
});

/** A traverse due north in 10 m legs. Setup i stands on point i and sights back to point i − 1. */
const traverse = (legs) => {
  const records = new Map([
    ['p0', keyed('0')],
    ['p1', keyed('10')],
  ]);
  for (let i = 1; i <= legs; i += 1) {
    const sights = [{target: place(i - 1), hzDeg: 0}];
    records.set(`s${i}`, {
      id: `s${i}`,
      method: 'known',
      instrumentHeightM: 1.5,
      station: place(i),
      sights,
    });
    records.set(`p${i + 1}`, foresight(i));
  }
  const get = (id) => records.get(id);
  const deriver = () => createDeriver({frame, getPoint: get, getSetup: get});
  const change = (id, patch) => records.set(id, {...get(id), ...patch});
  return {records, get, change, deriver, derive: (id) => deriver().derive(get(id))};
};

test('a traverse of 5,000 setups is solved from its far end', () => {
  expectNear(traverse(5000).derive('p5001'), {n: 50_010, e: 0});
});

test.each([
  ['a height', 's1', {instrumentHeightM: 1.7}, {n: 40, elev: 0.2}],
  ['a station', 'p1', keyed('15'), {n: 45, e: 0}],
  ['a backsight', 'p0', keyed('10', '-10'), {n: 10, e: 30}],
])('correcting %s moves stored points through later setups', (_what, id, patch, wanted) => {
  const job = traverse(3);
  for (const pointId of ['p2', 'p3', 'p4']) job.change(pointId, job.derive(pointId));
  expect(job.derive('p4')).toBe(job.get('p4'));
  job.change(id, patch);
  expectNear(job.derive('p4'), wanted);
});

test.each([
  ['a deleted station', (job) => job.change('p1', {deleted: true}), 'missingPoint'],
  ['a backsight that has not arrived', (job) => job.records.delete('p0'), 'missingPoint'],
  ['a deleted setup', (job) => job.change('s1', {deleted: true}), 'missingSetup'],
  ['a station overwritten from a later setup', (job) => job.change('p1', foresight(3)), 'circular'],
  [
    'a backsight overwritten from its own setup',
    (job) => job.change('p0', foresight(1)),
    'circular',
  ],
])('%s leaves dependent points without coordinates', (_what, damage, key) => {
  const job = traverse(3);
  job.change('p4', job.derive('p4'));
  damage(job);
  expect(job.derive('p4')).toMatchObject({n: null, e: null, elev: null});
  expect(job.deriver().setups.solve('s3').problem.key).toBe(`setupProblem.${key}`);
});

test('a correction that would make a circle is seen before it is stored', () => {
  const job = traverse(3);
  const {setups} = job.deriver();
  expect(setups.attempt({...job.get('s1'), station: place(4)}).problem.key).toBe(
    'setupProblem.circular',
  );
  expect(setups.attempt({...job.get('s3'), station: place(1)}).problem).toBeNull();
  expect(['p0', 'p4'].map((id) => setups.restsOn('s3', id))).toEqual([true, false]);
});
