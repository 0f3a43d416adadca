import {expect, test} from './support/fixtures.js';
import {watchRenders} from './support/renders.js';

// 37.5665°N 126.978°E in the central belt, by PROJ.
const MARK = {lat: 37.5665, lon: 126.978, h: 60};
const MARK_GRID = {N: '551885.031', E: '198056.367'};

const openPoint = async (phone, name) => {
  await phone.tap('Points');
  await phone.tapRow(name);
};

const measure = async (phone, name) => {
  await phone.tap('Measure');
  await phone.see(`Stored ${name}`);
  await expect(phone.input('Point name')).not.toHaveValue(name);
};

test.beforeEach(async ({phone, sim}) => {
  sim.world.place(MARK);
  await phone.startSurvey();
  await phone.tap('Topo survey');
  await phone.fill({'Pole (m)': '2.000'});
  await phone.seeFigures({...MARK_GRID, 'Ellipsoidal h': '60.000'});
});

test('a shot is one tap, and can be found, edited, deleted and restored', async ({phone}) => {
  await phone.fill({Code: 'NAIL'});
  await measure(phone, 'P1');
  await phone.standAt({n: 551890, e: 198060});
  await measure(phone, 'P2');
  await phone.inspect('topo');

  await phone.tap('Points');
  await phone.inspect('points');
  await phone.fill({'Search by name or code': 'p1'});
  await expect(phone.control('button', /^P2/)).toBeHidden();
  await phone.tapRow('P1');
  await phone.seeFigures({Northing: MARK_GRID.N, Elevation: '—', 'Ellipsoidal h': '60.000'});
  await phone.inspect('point');

  await phone.tap('Edit');
  await phone.fill({'Point name': 'P2', 'Pole height': '1,8', Note: 'Under the hedge'});
  await phone.tap('Save');
  await phone.see('Another point of this job has that name');
  await phone.inspect('point-edit');
  await phone.fill({'Point name': 'P1'});
  await phone.tap('Save');
  await phone.seeFigures({'Ellipsoidal h': '60.200'});
  await phone.see('Under the hedge');

  await phone.tap('Delete');
  await phone.see('Delete P1?');
  await phone.tap('Delete');
  await phone.see('1 point');
  await phone.tap('More');
  await phone.tap('Deleted points');
  await phone.inspect('points-deleted');
  await phone.tap('Restore P1');
  await phone.backTo();
  await phone.see('2 points');
  await phone.inspect('job');
});

test('acceptance 7: a float shot asks, and is stored as float', async ({phone, sim}) => {
  sim.receiver.set({fix: 'float'});
  await phone.see('The solution is float, not fixed');
  await phone.tap('Measure');
  await phone.see('Store this shot?');
  await phone.inspect('topo-float');
  await phone.tap('Store marked');
  await phone.see('Stored P1');

  sim.receiver.set({fix: 'fixed'});
  await openPoint(phone, 'P1');
  await phone.see('float');
});

test('a lost link stops the measurement and stores nothing', async ({phone, sim}) => {
  await phone.tap('More');
  await phone.tap('Averaging and rules');
  await phone.fill({'Epochs to average': 600});
  await phone.tap('Save');
  await phone.tap('Measure');
  await phone.see('Hold still…');
  await phone.inspect('topo-measuring');

  sim.receiver.set({inRange: false});
  await phone.tap('OK');
  await phone.see('The link to the instrument is lost. Reconnecting…');
  await phone.seeFigures({N: '—', E: '—'});
  await expect(phone.control('button', 'Measure')).toBeDisabled();
  await phone.inspect('topo-link-lost');

  sim.receiver.set({inRange: true});
  await phone.seeFigures(MARK_GRID);
  await phone.tap('Points');
  await phone.see('No points yet');
  await phone.inspect('points-empty');
});

test('a name that is taken can be given up, changed or overwritten', async ({phone}) => {
  await measure(phone, 'P1');
  await phone.standAt({n: 551888.031, e: 198060.367});
  const measureAsP1 = async () => {
    await phone.fill({'Point name': 'P1'});
    await phone.tap('Measure');
    await phone.see(/^The new position is 5\.00\d m from it/);
  };

  await measureAsP1();
  await phone.inspect('topo-duplicate');
  await expect(phone.control('button', 'Add as another observation')).toBeHidden();
  await phone.tap('Cancel');

  await measureAsP1();
  await phone.tap('Rename');
  await expect(phone.input('New name')).toHaveValue('P2');
  await phone.tap('Store');
  await expect(phone.input('Point name')).toHaveValue('P3');

  await measureAsP1();
  await phone.tap('Overwrite');
  await phone.see('Stored P1');
  await openPoint(phone, 'P1');
  await phone.seeFigures({Northing: '551888.031', Easting: '198060.367'});
});

test('an offset moves one shot, and Undo takes the last shot back', async ({phone}) => {
  await phone.standAt({n: 551880, e: 198050});
  await measure(phone, 'P1');
  await phone.standAt({n: 551890, e: 198050});
  await phone.tap('More');
  await phone.tap('Offset shot');
  await phone.fill({Distance: '1.5'});
  await phone.inspect('topo-offset');
  await phone.tap('Use for the next shot');
  await measure(phone, 'P2');
  await measure(phone, 'P3');
  await phone.tap('Undo the last shot');
  await expect(phone.input('Point name')).toHaveValue('P3');

  await phone.tap('Points');
  await phone.see('2 points');
  await phone.tapRow('P2');
  await phone.seeFigures({Northing: '551890.000', Easting: '198048.500'});
});

test('a pole height in centimetres gives no height and no point', async ({phone}) => {
  await phone.fill({'Pole (m)': '180'});
  await phone.seeFigures({Elevation: '—'});
  await phone.tap('Measure');
  await phone.see('Enter the pole height in metres, from 0 to 10.');
});

test('yesterday’s job measures in two taps, with the pole as it was left', async ({phone, sim}) => {
  sim.world.setPoleHeight(1.65);
  await phone.fill({'Pole (m)': '1.65'});
  await phone.seeFigures({'Ellipsoidal h': '60.000'});
  await measure(phone, 'P1');

  await phone.restart();
  await phone.tapRow('Continue surveying');
  await measure(phone, 'P2');
  await openPoint(phone, 'P2');
  await phone.seeFigures({'Pole height (m)': '1.650', 'Ellipsoidal h': '60.000'});
});

test('a 20 Hz stream renders only the live figures and the marker', async ({phone, sim}) => {
  const renders = await watchRenders(phone.page);
  sim.receiver.set({rateHz: 20, noise: true});
  await phone.restart();
  await phone.tapRow('Continue surveying');
  await phone.seeFigures({N: /^551885/});
  await phone.nextEpochs(20);

  const counts = await renders.during(() => phone.nextEpochs(100));
  const following = Object.keys(counts).filter((name) => counts[name] > counts.LiveCoordinates / 4);
  expect(following).toContain('LiveCoordinates');
  expect(['LiveCoordinates', 'ReceiverStatus', 'LiveMarker']).toEqual(
    expect.arrayContaining(following),
  );
});
