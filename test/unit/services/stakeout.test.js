import {MAX_ROWS} from '../../../src/survey/records/stakeout.js';
import {sectionTags} from '../../../src/survey/roads/sections.js';
import {nextRoadPeg} from '../../../src/survey/stakeout/stakeList.js';
import {roadTargetId} from '../../../src/survey/stakeout/targets.js';
import {createTestDevice} from '../support/device.js';
import {alignmentOf, line, spiral} from '../support/roads.js';

const TARGETS = ['A', 'B', 'C'].map((name, i) => ({
  id: `at:${name}`,
  name,
  n: String(i),
  e: '0',
  elev: null,
}));

let device;
let speech;

beforeEach(async () => {
  speech = {say: jest.fn()};
  device = await createTestDevice({platform: {speech}});
  const job = await device.jobs.create({name: 'Day 1', crsId: 'UTM-52N'});
  await device.session.open(job.id);
});

afterEach(() => device.dispose());

const store = (position, draft, also) =>
  device.measure.storeNew(device.points.keyedReading(position), {name: 'P', ...draft}, also);

test('a target is open until it is staked, and again once that point is deleted', async () => {
  const {stakeout, points} = device;
  await stakeout.addTargets(TARGETS.slice(0, 2));
  await stakeout.addTargets(TARGETS);
  const record = (point) => [stakeout.stakeChange({kind: 'point', target: TARGETS[0]}, point)];
  const point = await store(
    TARGETS[0],
    {name: await stakeout.stakedName('A'), kind: 'staked'},
    record,
  );
  expect([point.name, await stakeout.stakedName('A')]).toEqual(['A-S1', 'A-S2']);
  expect(await stakeout.openWork()).toMatchObject({openTargets: 2});

  await points.remove(point);
  expect(await stakeout.openWork()).toMatchObject({openTargets: 3});
});

test('a listed point that is deleted is no longer there to be staked', async () => {
  const point = await store(TARGETS[0]);
  await device.stakeout.addTargets([point]);
  expect(await device.stakeout.openWork()).toMatchObject({openTargets: 1});
  await device.points.remove(point);
  expect(await device.stakeout.openWork()).toMatchObject({openTargets: 0});
});

test('a list that is too long is refused whole', async () => {
  const many = Array.from({length: 5001}, (_, i) => ({...TARGETS[0], id: `T${i}`}));
  await expect(device.stakeout.addTargets(many)).rejects.toThrow('stakeList.tooLong');
  expect(await device.stakeout.openWork()).toMatchObject({openTargets: 0});
});

test('sections that were passed over or left at one point are missing; those ahead are not', async () => {
  const [alignment] = await device.alignments.save([alignmentOf([line(500)], {name: 'Road'})]);
  const {frame} = device.session.state.getState();
  for (const [n, e] of [
    [20, -3],
    [20, 3],
    [60, 0],
    [80, -3],
    [80, 3],
  ]) {
    const {section, ...tags} = sectionTags(frame, alignment, n, {n, e});
    await store(
      {n: String(n), e: String(e), elev: null},
      {...tags, section: {...section, intervalM: '20'}},
    );
  }
  expect(await device.stakeout.openWork()).toMatchObject({missingSections: 2});
});

test('the largest alignment that a reader lets through can be stored', async () => {
  const rows = (length, row) => Array.from({length}, () => ({station: '123456.654321', ...row}));
  const largest = alignmentOf(
    rows(MAX_ROWS.elements, spiral(100.123456, -91234.123456, 92345.123456)),
    {
      name: 'Motorway',
      start: {n: 4_150_000, e: 24_525_276},
      profile: rows(MAX_ROWS.profile, {
        elev: '1234.123456',
        lengthIn: '123.123456',
        lengthOut: '123.123456',
      }),
      crossFalls: rows(MAX_ROWS.crossFalls, {left: '-2.123456', right: '-2.123456'}),
    },
  );
  const [stored] = await device.alignments.save([largest]);
  expect(await device.store.get('alignments', stored.id)).toMatchObject({name: 'Motorway'});
});

test('staking across a road zigzags, so that nobody walks back over it', () => {
  const alignment = alignmentOf([line(20)], {id: 'road'});
  const staked = new Set();
  const plan = {order: 'across', offsets: ['-3', '0', '4'], spacing: {intervalM: 20}, staked};
  const walked = [];
  for (let peg = {station: '0', offset: '-3'}; peg; peg = nextRoadPeg(alignment, peg, plan)) {
    walked.push(`${peg.station} ${peg.offset}`);
    staked.add(roadTargetId(alignment, peg.station, peg.offset));
  }
  expect(walked).toEqual(['0 -3', '0 0', '0 4', '20 4', '20 0', '20 -3']);
});

test('a phone that cannot speak is asked to only once', async () => {
  speech.say.mockRejectedValue(new Error('no engine'));
  expect(await device.prompts.say('North 5 metres', 'en')).toBe(false);
  await device.prompts.say('North 2 metres', 'en');
  expect(speech.say).toHaveBeenCalledTimes(1);
});
