import {expect, test} from './support/fixtures.js';
import {pickPoint} from './support/points.js';
import {watchRenders} from './support/renders.js';
import {
  chooseTwoPoints,
  expectNoScrolling,
  importPolyline,
  recordPrompts,
  stake,
  tapPlanCentre,
} from './support/stakeout.js';

const N = 551900;
const E = 198000;
const at = (north, east, rest) => ({n: N + north, e: E + east, ...rest});

const chooseTarget = (phone, name) => pickPoint(phone, 'Target', name);

test('acceptance 3: stakeout shows the deltas to the target', async ({phone}) => {
  await phone.startSurvey();
  await phone.standAt({n: 100, e: 200});
  await phone.tap('Point stakeout');
  await phone.inspect('stakeout-empty');
  await phone.tap('Choose a target');
  await phone.tap('Key in coordinates');
  await phone.fill({'Point name': 'T1', Northing: '101.000', Easting: '200.500'});
  await phone.tap('Store');
  await phone.seeFigures({ΔN: '1.000', ΔE: '0.500', Distance: '1.118', 'Cut or fill': '—'});
  await expectNoScrolling(phone);
  await phone.inspect('stakeout');
});

test.describe('with three design points', () => {
  test.beforeEach(async ({phone}) => {
    await phone.startSurvey();
    await phone.keyIn(at(0, 0, {name: 'K1'}), at(40, 0, {name: 'K2'}), at(0, 10, {name: 'K3'}));
    await phone.standAt(at(0, -8));
  });

  test('the list leads from target to target, one tap after each Stake', async ({phone, sim}) => {
    const prompts = await recordPrompts(phone);
    await phone.tap('Point stakeout');
    await phone.tap('Nearest open target');
    await phone.seeFigures({ΔN: '0.000', ΔE: '8.000'});
    await phone.standAt(at(0.01, 0));
    await phone.see('Within tolerance');
    expect(await prompts()).toEqual(
      expect.arrayContaining([
        {said: 'East 8 metres'},
        {said: 'On target'},
        {vibrated: [180, 90, 180]},
      ]),
    );
    await phone.inspect('stakeout-arrived');

    await stake(phone, 'K1-S1');
    await phone.tap('Next: K3');
    await phone.seeFigures({ΔN: '-0.010', ΔE: '10.000'});

    sim.receiver.set({fix: 'float'});
    await phone.standAt(at(0, 10));
    await phone.see('Poor fix');
    await phone.standAt(at(0.03, 10.04));
    await phone.tap('Stake');
    await phone.tap('Store marked');
    await phone.see('Out of tolerance');

    await phone.tap('Stake list');
    await phone.inspect('stake-list');
    await phone.tap('Staked (2)', 'radio');
    await phone.see('0.050 m off, out of tolerance');
    await phone.tapRow('K3');
    await phone.seeFigures({ΔN: '-0.030', ΔE: '-0.040'});
    await phone.inspect('staked-point');
    await phone.back();
    await phone.tap('To do (1)', 'radio');
    await phone.tapRow('K2');
    await phone.seeFigures({ΔN: '39.970'});
  });

  test('a list of one’s own holds only the chosen targets', async ({phone}) => {
    await phone.tap('Point stakeout');
    await phone.tap('Stake list');
    await phone.tap('Add targets');
    await phone.tap('Select all');
    await phone.tap(/^K1/, 'checkbox');
    await phone.inspect('stake-list-add');
    await phone.tap('Add 2 targets');
    await phone.tap('Remove K3 from the list');
    await phone.see('To do (1)');
    await phone.back();
    await phone.tap('Nearest open target');
    await phone.seeFigures({ΔN: '40.000', ΔE: '8.000'});
  });

  test('near the target the view holds a fixed direction', async ({phone}) => {
    await phone.tap('Point stakeout');
    await chooseTarget(phone, 'K1');
    await phone.tap('Guidance');
    await phone.tap('The way I walk', 'radio');
    await phone.inspect('guidance');
    await phone.tap('Save');
    await phone.standAt(at(0, -3));
    await phone.seeFigures({'Go forward': '3.000'});
    await expect(phone.control('img', 'Direction to the target')).toBeVisible();

    await phone.standAt(at(0, -0.8));
    await phone.seeFigures({'Go forward': '0.800'});
    await phone.standAt(at(0.5, 0.4));
    await phone.seeFigures({'Go back': '0.400', 'Go right': '0.500'});
    await phone.standAt(at(-0.3, -0.2));
    await phone.seeFigures({'Go forward': '0.200', 'Go left': '0.300'});
    await expect(phone.control('img', 'Bullseye')).toBeVisible();
    await expect(phone.control('img', 'Direction to the target')).toBeHidden();
    await phone.inspect('bullseye');
  });

  test('a line between two points gives the distance along it and the offset', async ({phone}) => {
    await phone.tap('Line stakeout');
    await phone.tap('Choose two points');
    await chooseTwoPoints(phone, 'K1', 'K2');
    await phone.standAt(at(43, 2));
    await phone.seeFigures({'Past the end': '43.000', Offset: 'R 2.000', 'Go left': '2.000'});
    await phone.tap(/^Parallel at/);
    await phone.fill({Offset: '-1.5'});
    await phone.tap('Apply');
    await phone.standAt(at(12.5, -4));
    await phone.seeFigures({Along: '12.500', Offset: 'L 4.000', 'Go right': '2.500'});
    await expectNoScrolling(phone);
    await phone.inspect('line-stakeout');
    await phone.standAt(at(17, -1.49));
    await stake(phone, 'K1-K2-S1');
    await phone.seeFigures({Distance: '0.010'});
  });

  test('a 20 Hz stream renders only the live parts', async ({phone, sim}) => {
    const renders = await watchRenders(phone.page);
    await phone.restart();
    await phone.tapRow('Continue surveying');
    await phone.backTo();
    await phone.tap('Point stakeout');
    await chooseTarget(phone, 'K1');
    sim.receiver.set({rateHz: 20, noise: true});
    await phone.standAt(at(0.4, 0));
    await phone.nextEpochs(20);
    const counts = await renders.during(() => phone.nextEpochs(60));
    const following = Object.keys(counts).filter((name) => counts[name] > counts.GuideFigures / 4);
    expect(following).toContain('Bullseye');
    expect(['GuideFigures', 'Bullseye', 'ReceiverStatus', 'LiveMarker']).toEqual(
      expect.arrayContaining(following),
    );
  });
});

test('a drawing gives a vertex to stake, a line to follow and a centreline', async ({phone}) => {
  await phone.startSurvey();
  await phone.standAt(at(13, 4));
  await importPolyline(phone, 'KERB', [
    at(0, -10, {bulge: -Math.tan(Math.PI / 8)}),
    at(10, 0),
    at(10, 10),
    at(20, 10),
  ]);

  await phone.tap('Point stakeout');
  await tapPlanCentre(phone);
  await phone.seeFigures({ΔN: '-3.000', ΔE: '-4.000', 'Cut or fill': '—'});
  await phone.back();

  await phone.tap('Line stakeout');
  await tapPlanCentre(phone);
  await phone.seeFigures({Along: '19.708', Offset: 'L 3.000'});
  await phone.tap('Start from the other end');
  await phone.seeFigures({Along: '16.000', Offset: 'R 3.000'});
  await phone.back();

  await phone.tapRow('Alignments');
  await phone.tap('Add an alignment');
  await phone.tapRow('Take a line from a drawing');
  await tapPlanCentre(phone);
  await phone.inspect('alignment-from-drawing');
  await phone.tap('Use this line');
  await phone.see('Kink of 90°00′00″ at 0+025.708');
  await phone.tap('Save');
  await phone.see('0+000.000 – 0+035.708');
});

test('a reference point in another system is staked, until its file is removed', async ({
  phone,
}) => {
  await phone.createProject();
  await phone.tap(/Reference data/, 'tab');
  const content = 'Name,N,E\nHall,551885.031,198056.367\nGate,551890,198060';
  await phone.pickFile('Upload DXF or CSV', {name: 'piles.csv', content});
  await phone.tap('Share 2 points');
  await phone.tap(/Jobs/, 'tab');
  await phone.createJob({crsId: 'UTM-52N'});
  await phone.connectReceiver();

  // By PROJ, Hall is at N 4159640.6418, E 321424.286.
  await phone.standAt({n: 4159637.6418, e: 321428.286}, 'UTM-52N');
  await phone.tap('Point stakeout');
  await phone.tap('Stake list');
  await phone.tap('Add targets');
  await phone.tap(/^Hall/, 'checkbox');
  await phone.tap('Add 1 target');
  await phone.see('To do (1)');
  await phone.tapRow('Hall');
  await phone.seeFigures({ΔN: '3.000', ΔE: '-4.000'});

  await phone.backTo();
  await phone.back();
  await phone.tap(/Reference data/, 'tab');
  await phone.tap('Options for piles.csv');
  await phone.tap('Remove');
  await phone.see('Remove piles.csv?');
  await phone.tap('Remove');
  await phone.tap(/Jobs/, 'tab');
  await phone.tapRow('Day 1');
  await phone.tap('Point stakeout');
  await expect(phone.control('button', 'Choose a target')).toBeVisible();
  await phone.tap('Stake list');
  await phone.see('To do (0)');
});
