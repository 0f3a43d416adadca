import {displaced} from '../../dev/simulators/world.js';
import {unproject} from '../../src/survey/crs/index.js';
import {FILES} from '../unit/formats/raw/files.js';
import {expect, test} from './support/fixtures.js';
import {pickPoint} from './support/points.js';
import {chooseTwoPoints, importAlignment, stake} from './support/stakeout.js';
import {connectTotalStation, measureSight, standOn} from './support/totalStation.js';

const store = async (phone, name) => {
  await phone.tap('Measure');
  await phone.see(`Stored ${name}`);
};

const figuresOf = async (phone, name) => {
  await phone.tapRow(name);
  const valueOf = (label) => phone.control('group', label).locator('> :last-child').innerText();
  const values = await Promise.all(['Northing', 'Easting', 'Ellipsoidal h'].map(valueOf));
  await phone.back();
  return values.map(Number);
};

test('a shot from a resection on GNSS control agrees with GNSS 300 m away', async ({
  phone,
  sim,
}) => {
  // Near the middle of the zone and 400 m up, where 300 m of ground is 139 mm less on the grid.
  const mark = {lat: 37.2, lon: 128.9, h: 400};
  const spots = {
    P1: {north: 110, east: 40, up: 3},
    P2: {north: -30, east: 130, up: -2},
    P3: {north: -180, east: -240, up: 12},
  };
  const standAt = (name) => sim.world.place(displaced(mark, spots[name]));
  sim.totalStation.set({mark});

  await phone.startSurvey({crsId: 'UTM-52N'});
  await phone.tap('Topo survey');
  await phone.fill({'Pole (m)': '2'});
  for (const name of Object.keys(spots)) {
    standAt(name);
    await phone.nextEpochs(3);
    await store(phone, name);
  }
  await phone.back();

  await connectTotalStation(phone);
  await phone.tap('Topo survey');
  await expect(phone.control('button', 'Measure')).toBeDisabled();
  await phone.inspect('ts-topo-no-setup');
  await phone.tap(/No setup/);
  await phone.tapRow('Resection');
  await phone.fill({'Instrument height': '1.5'});
  await phone.inspect('ts-resection-station');
  await phone.tap('Next');
  await phone.inspect('ts-add-sight');
  standAt('P1');
  await measureSight(phone, 'P1');
  await expect(phone.control('button', 'Use this setup')).toBeDisabled();
  await phone.tap('Add a sight');
  standAt('P2');
  await measureSight(phone, 'P2');
  await phone.seeFigures({'Δ distance': '0.000', 'Δ across': '0.000', 'Δ height': '0.000'});
  await phone.inspect('ts-resection');
  await phone.tap('Use this setup');

  standAt('P3');
  await phone.fill({'Target (m)': '2'});
  await store(phone, 'P4');
  await phone.inspect('ts-topo');
  await phone.tap('Points');
  const [byGnss, byTotalStation] = [await figuresOf(phone, 'P3'), await figuresOf(phone, 'P4')];
  expect(byGnss[0]).toBeGreaterThan(4e6);
  expect(Math.hypot(...byGnss.map((value, i) => value - byTotalStation[i]))).toBeLessThan(0.002);
  expect((await figuresOf(phone, 'ST1'))[2]).toBe(400);
});

const CONTROL = {
  A: {n: 551900, e: 198000},
  B: {n: 552000, e: 198000},
  C: {n: 551930, e: 198040},
  D: {n: 552000, e: 198006},
};

// Due north, 20 m east of A.
const ROAD = `<LandXML><Units><Metric linearUnit="meter"/></Units><Alignments>
  <Alignment name="Lane" staStart="0"><CoordGeom>
    <Line><Start>551900 198020</Start><End>552000 198020</End></Line>
  </CoordGeom></Alignment></Alignments></LandXML>`;

/** The control lies at elevation 35, which is 25 m under its ellipsoidal height. */
const onGround = (position, elev = 35) => ({...unproject('KR-TM-CENTRAL', position), h: elev + 25});

test.describe('on keyed control', () => {
  test.beforeEach(async ({phone, sim}) => {
    await phone.createProject();
    await phone.createJob();
    await phone.keyIn(...Object.entries(CONTROL).map(([name, at]) => ({name, ...at, elev: 35})));
    sim.totalStation.set({mark: onGround(CONTROL.A)});
    sim.world.place(onGround(CONTROL.B));
  });

  const sightBackToB = async (phone, height) => {
    await phone.tapRow('Station setup');
    await standOn(phone, 'A', height);
    await pickPoint(phone, 'Backsight point', 'B');
    await phone.fill({'Target height': '2'});
  };

  test('a wrong instrument height shows on the backsight and is corrected afterwards', async ({
    phone,
    sim,
  }) => {
    await connectTotalStation(phone, 'Sokkia SET');
    await sightBackToB(phone, '1.6');
    await phone.inspect('ts-backsight');
    await phone.tap('Measure backsight');
    await phone.see('Confirm the reading');
    await phone.inspect('ts-confirm');
    await phone.tap('Slope distance is 100.002 m');
    await phone.seeFigures({'Δ distance': '0.000', 'Δ height': '0.100 !'});
    await phone.inspect('ts-review');
    await phone.tap('Use this setup');
    await phone.tap('Use anyway');

    await phone.tap('Topo survey');
    await phone.fill({'Target (m)': '2'});
    sim.world.place(onGround(CONTROL.C, 37));
    sim.totalStation.set({fault: 'notLevel'});
    await phone.tap('Measure');
    await phone.see('The instrument is not level. Level it, then check the backsight.');
    await phone.tap('OK');
    sim.totalStation.set({fault: 'none'});
    await phone.fill({'Point name': 'T1'});
    await store(phone, 'T1');
    await phone.seeFigures({Elevation: '37.100'});

    await phone.tap(/Check backsight/);
    await phone.tap('Station setup');
    await phone.inspect('ts-setups');
    await phone.tap(/^A .*1 point$/);
    await phone.tapRow('A Instrument height');
    await phone.fill({'Instrument height': '1.5'});
    await phone.inspect('ts-edit-station');
    await phone.tap('Apply');
    await phone.tapRow('B');
    await phone.inspect('ts-edit-sight');
    await phone.tap('Apply');
    await phone.inspect('ts-setup');
    await phone.tap('Save the correction');
    await phone.see('Setup corrected');
    await phone.back();

    sim.world.place(onGround(CONTROL.B));
    await phone.tap('Check backsight');
    await phone.tap('Measure backsight');
    await phone.see('Within the job’s tolerance.');
    await phone.inspect('ts-check');
    await phone.tap('Close');
    await phone.backTo();
    await phone.tap('Points');
    await phone.tapRow('T1');
    await phone.seeFigures({Northing: '551930.000', Easting: '198040.000', Elevation: '37.000'});
    await phone.inspect('ts-point');
  });

  test('stakeout gives the angle to turn, then in or out and left or right', async ({
    phone,
    sim,
  }) => {
    await connectTotalStation(phone);
    await phone.tap('Instrument');
    await phone.tap('Test shot');
    await phone.seeFigures({'Slope distance': '100.002'});
    await phone.inspect('ts-instrument');
    sim.totalStation.set({prismMm: -30});
    await phone.tapRow('Prism constant');
    await phone.fill({'Constant of the prism in use': '-30'});
    await phone.inspect('ts-prism');
    await phone.tap('Save');
    await phone.back();
    await sightBackToB(phone);
    await phone.tap('To zero', 'radio');
    await phone.tap('Measure backsight');
    await phone.tap('Use this setup');

    await phone.tap('Point stakeout');
    await pickPoint(phone, 'Target', 'C');
    await phone.fill({'Target (m)': '2'});
    await phone.seeFigures({'Turn right': '53°07′48″', Distance: '50.000'});
    await phone.tap('Turn to the target');
    await expect.poll(() => sim.totalStation.status().display.hzDeg).toBeCloseTo(53.1301, 3);

    sim.world.place(onGround({n: 551930.2, e: 198041.1}));
    await phone.tap('Read without storing');
    await phone.seeFigures({In: '1.005', Left: '0.490'});
    await phone.inspect('ts-stakeout');
    await phone.tap(/TS ready/);
    await phone.inspect('ts-tools');
    await phone.tap('Left and right as seen from the pole', 'switch');
    await phone.tap('Close');
    await phone.seeFigures({Right: '0.490'});

    sim.world.place(onGround(CONTROL.C));
    await phone.tap('Stake');
    await phone.see('Staked as C-S1');
    await phone.see('Within tolerance');

    await phone.back();
    await phone.tapRow('Correct afterwards');
    await phone.tapRow('Target 2.000 m');
    await phone.fill({'Constant of the prism in use': '0'});
    await phone.inspect('ts-correct-prism');
    await phone.tap('Show what moves');
    await phone.seeFigures({'Most in plan': '0.030 m'});
    await phone.tap('Apply');
    await phone.see(/Prism constant 0 mm/);
  });

  test('a line, a road and a cross-section are worked from one setup', async ({phone, sim}) => {
    const poleAt = (north, east) =>
      sim.world.place(onGround({n: CONTROL.A.n + north, e: CONTROL.A.e + east}));
    await importAlignment(phone, {name: 'road.xml', content: ROAD});
    await connectTotalStation(phone, 'Topcon GTS');
    await sightBackToB(phone);
    await phone.tap('To azimuth', 'radio');
    await phone.tap('Measure backsight');
    await phone.tap('Slope distance is 100.002 m');
    await phone.tap('Use this setup');

    await phone.tap('Road stakeout');
    await phone.fill({'Target (m)': '2'});
    await phone.tap('Next station');
    await phone.seeFigures({'Turn to': '45°00′00″', Distance: '28.284'});
    await phone.inspect('ts-road');
    poleAt(20, 20);
    await stake(phone, '0+020.000 CL-S1');
    await phone.back();

    await phone.tap('Cross-section');
    poleAt(0.2, 14);
    await store(phone, 'X1');
    await phone.seeFigures({Station: '0+000.200', Offset: 'L 6.000'});
    await phone.inspect('ts-section');
    await phone.back();

    await phone.tap('Line stakeout');
    await phone.tap('Choose two points');
    await chooseTwoPoints(phone, 'A', 'B');
    poleAt(60, 2);
    await phone.tap('Read without storing');
    await phone.seeFigures({Along: '60.000', Offset: 'R 2.000'});
    await phone.inspect('ts-line');
    poleAt(60, 0);
    await stake(phone, 'A-B-S1');
  });

  test('a resection from two points close together is refused until a third is added', async ({
    phone,
    sim,
  }) => {
    await connectTotalStation(phone, 'Leica GSI Online');
    await phone.tapRow('Station setup');
    await phone.tapRow('Resection');
    await phone.fill({'Instrument height': '1.5'});
    await phone.tap('Next');
    await measureSight(phone, 'B');
    for (const name of ['D', 'C']) {
      await expect(phone.control('button', 'Use this setup')).toBeDisabled();
      if (name === 'C') await phone.see(/^These points cannot fix the station well/);
      sim.world.place(onGround(CONTROL[name]));
      await phone.tap('Add a sight');
      await measureSight(phone, name);
    }
    await phone.seeFigures({Northing: '551900.000', Easting: '198000.000', Elevation: '35.000'});
  });

  test('keyed readings and an azimuth need no instrument link', async ({phone}) => {
    const keyIn = async (hz, slope) => {
      await phone.fill({
        'Horizontal angle': hz,
        'Zenith angle': '90',
        ...(slope && {'Slope distance': slope}),
      });
      await phone.inspect('ts-keyed');
      await phone.tap('Use this reading');
    };
    await phone.tapRow('Station setup');
    await phone.inspect('ts-offline');
    await phone.tapRow('Keyed readings');
    await standOn(phone, 'A');
    await phone.tap('Azimuth', 'radio');
    await phone.fill({'Backsight azimuth': '45 30 00'});
    await phone.tap('Angles only', 'radio');
    await phone.tap('Measure backsight');
    await keyIn('0');
    await phone.tap('Use this setup');

    await phone.tap('Topo survey');
    await phone.fill({'Point name': 'T1', 'Target (m)': '1.3'});
    await phone.tap('Measure');
    await keyIn('44-30-00', '25');
    await phone.see('Stored T1');
    await phone.seeFigures({N: '551900.000', E: '198025.000', Elevation: '35.200'});
  });
});

test('an imported field book keeps its setups, so a correction reaches the next station’s shots', async ({
  phone,
}) => {
  await phone.createProject();
  await phone.createJob({crsId: 'SITE'});
  await phone.tap('Import');
  await phone.pickFile('Choose a file', {name: 'yard.raw', content: FILES.nikon.join('\r\n')});
  await phone.tap('Import 4 points');
  await phone.see('4 points imported');
  await phone.backTo();

  await phone.tapRow('Station setup');
  await phone.tapRow('A');
  await phone.tapRow('A Instrument height');
  await phone.fill({'Instrument height': '1.75'});
  await phone.tap('Apply');
  await phone.tap('Save the correction');
  await phone.see('Setup corrected');
  await phone.backTo();
  await phone.tap('Points');
  await phone.tapRow('D');
  await phone.seeFigures({Northing: '980.000', Easting: '2050.000', Elevation: '49.250'});
});
