import {db} from '../../functions/src/admin.js';
import {expect, test} from './support/fixtures.js';
import {measureAt, seePoint} from './support/points.js';

// 37.5665°N, 126.978°E by PROJ.
const CENTRAL = {n: 551885.031, e: 198056.367};
const IN_UTM = {Northing: '4159640.641', Easting: '321424.286'};

test('the picker suggests the receiver’s zone, and takes a custom projection', async ({
  phone,
  sim,
}) => {
  sim.world.place({lat: 37.5665, lon: 126.978, h: 60});
  await phone.startSurvey({crsId: 'KR-TM-EASTSEA'});
  await phone.tap('Topo survey');
  await phone.see('Far outside the job’s zone');
  await phone.tap('Change');
  await phone.see('The receiver is far outside this zone. It stands in Korea TM Central Belt.');

  await phone.tap(/^Coordinate system: /);
  const first = phone.page.getByRole('dialog').getByRole('radio').first();
  await expect(first).toContainText('Korea TM Central BeltThe receiver is here');
  await phone.inspect('crs-picker');
  await phone.tap('Custom transverse Mercator');
  await phone.fill({
    'Latitude of origin': 0,
    'Central meridian': '129-0-0',
    'Scale factor': 0.9996,
    'False northing': 0,
    'False easting': 500000,
  });
  await phone.inspect('custom-crs');
  await phone.tap('Use this system');
  await phone.control('button', 'Coordinate system: Custom TM 129°E').waitFor();
  await phone.tap('Save');
  await phone.see(IN_UTM.Northing);
  await phone.see(IN_UTM.Easting);
});

test('a wrong system and a wrong pole height are mended, and undone', async ({phone}) => {
  await phone.startSurvey({crsId: 'EPSG:5181'});
  await phone.keyIn({name: 'CP1', ...CENTRAL});
  await phone.tap('Topo survey');
  for (const name of ['P1', 'P2', 'P3']) await measureAt(phone, name, CENTRAL);
  await phone.back();

  await phone.tapRow('Correct afterwards');
  await phone.tapRow('Coordinate system and geoid');
  await phone.chooseCrs('KR-TM-CENTRAL');
  await phone.tap('Save');
  await phone.see('4 of 4 points will move');
  await phone.tap('Keep their numbers', 'radio');
  await phone.see('3 of 4 points will move');
  await phone.seeFigures({'Most in plan': '100000.000 m'});
  await phone.inspect('movement');
  await phone.tap('Apply');

  await phone.tapRow('Pole 2.000 m');
  await phone.choose('First point', 'P2');
  await phone.fill({'True pole height': '1.8'});
  await phone.inspect('correct-height');
  await phone.tap('Show what moves');
  await phone.seeFigures({'Most in height': '0.200 m'});
  await phone.tap('Apply');
  await phone.see('Pole 1.800 m');
  await phone.inspect('correct');
  await phone.back();
  await seePoint(phone, 'P3', {Northing: '551885.031', 'Ellipsoidal h': '60.200'});

  await phone.tapRow('Correct afterwards');
  for (const undo of ['Undo the change of settings', 'Undo the height correction']) {
    await phone.tapRow(undo);
    await phone.tap('Apply');
    await expect(phone.text(undo)).toHaveCount(0);
  }
  await phone.back();
  await seePoint(phone, 'P3', {Northing: '451885.031', 'Ellipsoidal h': '60.000'});
  await seePoint(phone, 'CP1', {Northing: '551885.031'});
});

test('a lead recalculates the project, and the cloud and a second phone agree', async ({
  phone,
  newPhone,
}) => {
  await phone.createProject();
  await phone.createJob();
  await phone.keyIn({name: 'Hall', ...CENTRAL});
  await phone.back();
  await phone.tap('Project menu');
  await phone.tapRow('Recalculate');
  await phone.chooseCrs('UTM-52N');
  await phone.tap('Recalculate');
  await phone.see('Recalculate to UTM 52N?');
  await phone.tap('Recalculate');
  await phone.see('Recalculated to UTM 52N');
  await phone.inspect('recalculate');

  const projects = db().collection('projects').where('ownerId', '==', phone.account.uid);
  const [project] = (await projects.get()).docs;
  const [point] = (await project.ref.collection('points').get()).docs;
  expect(Math.abs(point.get('n') - IN_UTM.Northing)).toBeLessThan(0.001);
  expect(Math.abs(point.get('e') - IN_UTM.Easting)).toBeLessThan(0.001);

  const second = await newPhone();
  await second.signIn(phone.account);
  await second.tapRow('Riverside');
  await second.tapRow('Day 1');
  // Keyed to the millimetre, the point is at N 4159640.6418 by PROJ.
  await seePoint(second, 'Hall', {...IN_UTM, Northing: '4159640.642'});
});
