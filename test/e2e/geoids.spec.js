import {expect, test} from './support/fixtures.js';
import {flatGeoid, installGeoid} from './support/frames.js';
import {measureAt, seePoint} from './support/points.js';

const INSIDE = {n: 551885, e: 198056, h: 60};
const OUTSIDE = {n: 571885, e: 198056, h: 60};

test('acceptance 6: a point outside the user grid has no elevation, and says why', async ({
  phone,
}) => {
  await phone.createProject();
  await phone.tap('New job');
  await phone.fill({'Job name': 'Day 1'});
  await phone.inspect('job-editor');
  await phone.tap('Grid file', 'radio');
  await phone.tap('Save');
  await phone.see('Add a grid file, or choose another geoid');

  await phone.pickFile('Add a grid file', {name: 'points.csv', content: 'P1,1,2,3\n'});
  await expect(phone.page.getByText(/^This is not a geoid grid/)).toBeVisible();
  await phone.tap('OK');
  await phone.pickFile('Add a grid file', flatGeoid('seoul.gri', 23.25));
  await phone.seeFigures({Latitude: '37.5°N – 37.6°N', Spacing: '0.1°'});
  await phone.inspect('geoid-preview');
  await phone.tap('Save');
  await phone.control('button', 'Geoid file: seoul').waitFor();
  await phone.tap('Save');

  await phone.connectReceiver();
  await phone.tap('Topo survey');
  await measureAt(phone, 'P1', INSIDE);
  await measureAt(phone, 'P2', OUTSIDE);
  await phone.see('No elevation here: outside geoid');
  await phone.back();

  await seePoint(phone, 'P1', {Elevation: '36.750'});
  await phone.tap('Points');
  await phone.tapRow('P2');
  await phone.seeFigures({Elevation: '—', 'Ellipsoidal h': '60.000'});
  await expect(phone.page.getByText(/outside geoid/).last()).toBeVisible();
});

test('points measured before the national model get their elevation from it', async ({phone}) => {
  await phone.startSurvey();
  await phone.setAirplaneMode(true);
  await phone.tap('Topo survey');
  await measureAt(phone, 'P1', INSIDE);
  await phone.see('No elevations: geoid not installed');
  await phone.tap('Install');
  await installGeoid(phone, 'Install NGII’s file', flatGeoid('KNGeoid.gri', 23.5));
  await phone.see('KNGeoid');
  await phone.inspect('geoids');
  await phone.backTo();
  await seePoint(phone, 'P1', {Elevation: '36.500'});

  await phone.backTo('New project');
  await phone.createProject('Hillside');
  await phone.tap('New job');
  await phone.control('button', 'Geoid file: KNGeoid').waitFor();
});
