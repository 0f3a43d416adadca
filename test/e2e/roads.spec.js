import {expect, test} from './support/fixtures.js';
import {measurePairs} from './support/frames.js';
import {seePoint} from './support/points.js';
import {chooseTwoPoints, expectNoScrolling, pickAlignmentFile, stake} from './support/stakeout.js';

const N = 551900;
const E = 198000;

// 50 m due north, then a quarter circle of R 100 to the right. It climbs 2% from 35 m.
const ROAD = `<LandXML><Units><Metric linearUnit="meter"/></Units><Alignments>
  <Alignment name="Access road" staStart="0"><CoordGeom>
    <Line><Start>${N} ${E}</Start><End>${N + 50} ${E}</End></Line>
    <Curve rot="cw"><Start>${N + 50} ${E}</Start><Center>${N + 50} ${E + 100}</Center>
      <End>${N + 150} ${E + 100}</End></Curve>
  </CoordGeom><Profile><ProfAlign name="Design">
    <PVI>0 35</PVI><ParaCurve length="80">140 37.8</ParaCurve><PVI>210 36.4</PVI>
  </ProfAlign></Profile></Alignment></Alignments></LandXML>`;

/** The site's coordinates are the national grid's plus 2 m north and 3 m west, and h minus 25. */
const onGrid = (north, east, elev) => ({n: N + north - 2, e: E + east + 3, h: elev + 25});

const standOnSite = (phone, ...place) => phone.standAt(onGrid(...place));

const startLocalizedJob = async (phone) => {
  await phone.createProject();
  await phone.tap('New job');
  await phone.fill({'Job name': 'Day 1'});
  await phone.tap('None', 'radio');
  await phone.tap('Save');
  await phone.connectReceiver();
  const control = Object.entries({C1: [-60, -80], C2: [260, -20], C3: [0, 220]});
  await phone.keyIn(
    ...control.map(([name, [north, east]]) => ({name, n: N + north, e: E + east, elev: 35})),
  );
  await phone.tapRow('Localization');
  await measurePairs(
    phone,
    control.map(([name, place]) => [name, onGrid(...place, 35)]),
  );
  await phone.tap('Compute');
  await phone.tap('Apply to job');
  await phone.tap('Apply');
  await phone.see('This job uses this localization.');
  await phone.backTo();
};

const addRow = async (phone, values) => {
  await phone.tap('Add a row');
  await phone.fill(values);
  await phone.tap('Apply');
  await expect(phone.control('button', 'Apply')).toBeHidden();
};

const goToStation = async (phone, label, values) => {
  await phone.tap(new RegExp(`^${label}.*: `));
  await phone.fill(values);
  await phone.tap('Apply');
};

const sectionTable = async (phone, station) => {
  await phone.tap('Sections');
  await phone.tap(/^Measured/, 'radio');
  await phone.tapRow(station);
  return phone.control('table', station).getByRole('cell');
};

test('a road is staked and sectioned in a localized job, and follows a corrected pole height', async ({
  phone,
  sim,
}) => {
  test.slow();
  await startLocalizedJob(phone);

  await test.step('import the road and give it a cross-fall', async () => {
    await pickAlignmentFile(phone, {name: 'road.xml', content: ROAD});
    await phone.see('No gaps or kinks');
    await phone.seeFigures({'End station': '0+207.080'});
    await phone.inspect('alignment-import');
    await phone.tap('Import 1 alignment');
    await phone.tapRow('Access road');
    await phone.tapRow('Cross-fall');
    await addRow(phone, {Station: '0', Left: '-2', Right: '-4'});
    await phone.tap('Done');
    await phone.tap('Save');
    await phone.see('Alignment saved');
    await phone.inspect('alignments');
    await phone.backTo();
  });

  await test.step('stake along and across it', async () => {
    await phone.tap('Road stakeout');
    sim.world.setPoleHeight(1.8);
    await phone.fill({'Pole (m)': '1.8'});
    await standOnSite(phone, -4, 0, 35);
    await phone.seeFigures({'You are at': '4.000 m before the start'});
    await phone.tap('Next station');
    await standOnSite(phone, 17, 1.25, 35.1);
    await phone.seeFigures({
      'Go forward': '3.000',
      'Go left': '1.250',
      Fill: '0.300',
      'You are at': '0+017.000 · R 1.250',
    });
    await expectNoScrolling(phone);
    await phone.inspect('road-stakeout');
    await standOnSite(phone, 20, 0.01, 35.15);
    await stake(phone, '0+020.000 CL-S1');
    await phone.seeFigures({Fill: '0.250', Distance: '0.010'});
    await phone.inspect('road-staked');
    await phone.tap('Next: 0+040.000 CL');
    await phone.seeFigures({'Go forward': '20.000'});
    await phone.tap('Next station');
    await phone.see('0+050.000 · BC');

    await goToStation(phone, 'Station', {Station: 'No.30', Offset: '-5'});
    await phone.see('That station is not on this road, which runs from 0+000.000 to 0+207.080');
    await phone.inspect('road-station');
    await phone.fill({Station: 'No.3+0.00'});
    await phone.tap('Apply');
    await phone.see('Design 36.100');
    await standOnSite(phone, 50 + 105 * Math.sin(0.1), 100 - 105 * Math.cos(0.1), 36.16);
    await phone.see('Within tolerance');
    await phone.inspect('road-arrived');
    await stake(phone, '0+060.000 L5-S1');
    await phone.seeFigures({Cut: '0.060', Distance: '0.000'});
    await phone.tap('R 5.000', 'radio');
    await phone.seeFigures({'Go right': '10.000', Cut: '0.160'});
    await phone.back();
  });

  await test.step('measure two cross-sections', async () => {
    let count = 0;
    const shoot = async (north, east, elev, answer) => {
      await standOnSite(phone, north, east, elev);
      await phone.seeFigures({Elevation: elev.toFixed(3)});
      await phone.tap('Measure');
      if (answer) await phone.tap(answer);
      count += 1;
      await phone.see(`Stored X${count}`);
    };
    await phone.tap('Cross-section');
    await standOnSite(phone, 0.4, -6, 35.5);
    await phone.seeFigures({Station: '0+000.400', Offset: 'L 6.000', 'Ahead of line': '0.400'});
    await expectNoScrolling(phone);
    await phone.inspect('section-empty');
    await shoot(0, -6, 35.5);
    await shoot(0.05, 0, 35.2);
    await shoot(0, 5, 34.5);
    await expect(phone.control('img', 'Section plot').locator('circle')).toHaveCount(3);
    await phone.inspect('section');

    await shoot(40, 5, 35.3, '0+040.000');
    await shoot(40, -5, 36);
    await phone.tap('Sections');
    await phone.see('To do (10)');
    await phone.inspect('section-list');
    await phone.tap('Close');
    await expect(await sectionTable(phone, '0+040.000')).toHaveText([
      ...['X5', 'L 5.000', '36.000', 'Cut 0.300'],
      ...['X4', 'R 5.000', '35.300', 'Fill 0.300'],
    ]);
    await phone.inspect('section-measured');
    await phone.tap('Measure this section');
    await phone.back();
  });

  await test.step('the pole was really 10 cm longer', async () => {
    await phone.tapRow('Correct afterwards');
    await phone.tapRow('Pole 1.800 m');
    await phone.fill({'True pole height': '1.9'});
    await phone.tap('Show what moves');
    await phone.tap('Apply');
    await phone.see('7 points corrected');
    await phone.backTo();

    await phone.tap('Road stakeout');
    await phone.tap('Stake list');
    await expect(phone.control('button', /^Access road 0\+020.000 CL/)).toContainText('Fill 0.350');
    await expect(phone.control('button', /^Access road 0\+060.000 L5/)).toContainText('Fill 0.040');
    await phone.inspect('staked-list');
    await phone.tapRow('Access road 0+020.000 CL');
    await phone.seeFigures({Fill: '0.350', 'Shown when staked': /Fill 0.250$/});
    await phone.backTo();
    await seePoint(phone, 'X2', {Station: '0+000.050', Offset: '0.000'});
    await phone.tap('Cross-section');
    await expect(await sectionTable(phone, '0+040.000')).toHaveText([
      ...['X5', 'L 5.000', '35.900', 'Cut 0.200'],
      ...['X4', 'R 5.000', '35.200', 'Fill 0.400'],
    ]);
  });
});

test('an IP table is keyed in, mended, and given a start, an equation and a profile', async ({
  phone,
}) => {
  await phone.createProject();
  await phone.createJob();
  await phone.tap('Road stakeout');
  await phone.tap('Add an alignment');
  await phone.inspect('alignment-sources');
  await phone.tapRow('Key in an IP table');
  await addRow(phone, {Northing: 1000, Easting: 2000});
  await addRow(phone, {Northing: 1300, Easting: 2100, Radius: 200, 'A in': 300, 'A out': 120});
  await addRow(phone, {Northing: 1400, Easting: 2450});
  await phone.inspect('ip-table');
  await phone.tap('Done');
  await phone.see('The clothoids at IP1 turn further than the road does. Check A and the radius.');
  await expect(phone.control('button', 'Save')).toBeDisabled();

  await phone.tapRow('IP table');
  await phone.tapRow('IP1');
  await phone.fill({'A in': 100});
  await phone.inspect('ip-row');
  await phone.tap('Apply');
  await phone.tap('Done');
  await phone.seeFigures({Length: '662.607 m'});

  await phone.tapRow('Name, start and grid');
  await phone.fill({Name: 'Ramp A', 'Start station': 'No.12+5.00'});
  await phone.tap('Apply');
  await phone.tapRow('Station equations');
  await addRow(phone, {'Station behind': '0+845', 'Station ahead': '2+000'});
  await phone.see('0+845.000 = 2+000.000');
  await phone.tap('Done');
  await phone.tapRow('Profile');
  await phone.pickFile('Import CSV', {
    name: 'vip.csv',
    content: 'Station,Elevation,Length\n245,10,\n545,16,80\n2100,2,',
  });
  await phone.see('16.000 · L 80');
  await phone.tap('Done');
  await phone.inspect('alignment');
  await phone.tap('Save');
  await phone.see('0+245.000 – 2+062.607 · Profile');

  await phone.back();
  await phone.tap('Next station');
  await phone.see('Design 10.300');
  await phone.tap('More');
  await phone.inspect('road-menu');
  await phone.tap('Station notation');
  await phone.tap('No.12+5.000', 'radio');
  await phone.tap('Save');
  await phone.tap('More');
  await phone.tap('Go to a key point');
  await phone.tap(/^SC/, 'radio');
  await phone.see('No.23+19.798 · SC');
});

test('cross-sections run along a centreline between two points', async ({phone}) => {
  await phone.startSurvey();
  await phone.keyIn({name: 'A', n: N, e: E}, {name: 'B', n: N, e: E + 90});
  await phone.tap('Cross-section');
  await phone.tap('Add an alignment');
  await phone.tapRow('Between two points');
  await chooseTwoPoints(phone, 'A', 'B');
  await phone.tap('Save');
  await phone.see('0+000.000 – 0+090.000');
  await phone.back();
  await phone.standAt({n: N - 7, e: E + 58});
  await phone.tap('More');
  await phone.tap('Nearest to me');
  await phone.see('0+060.000');
  await phone.seeFigures({Station: '0+058.000', Offset: 'R 7.000', 'Behind line': '2.000'});
});

test('a table with its easting first is recognised, and a bad file says why', async ({phone}) => {
  await phone.startSurvey();
  await phone.standAt({n: N, e: E});
  await pickAlignmentFile(phone, {name: 'ip.csv', content: 'IP,X,Y,R\nBP,1,2,\nEP,3,,'});
  await phone.see('Line 3 has no Y. Fill it in and import again.');
  await phone.inspect('alignment-refused');
  const content = `IP,X,Y,R\nBP,${E},${N},\nIP1,${E},${N + 150},100\nEP,${E + 100},${N + 150},`;
  await phone.pickFile('Choose a file', {name: 'ip.csv', content});
  await phone.seeFigures({'Starts at': 'N 551900.000, E 198000.000', Length: '207.080 m'});
  await expect(phone.control('radio', 'Easting')).toBeChecked();
});

test('of a file’s several alignments, the chosen ones are imported and staked', async ({phone}) => {
  await phone.startSurvey();
  await phone.standAt({n: N + 5, e: E});
  const lanes = ['Main', 'Old', 'Ramp'].map(
    (name, i) => `<Alignment name="${name}" staStart="${i * 100}"><CoordGeom><Line>
      <Start>${N} ${E + i * 10}</Start><End>${N + 50} ${E + i * 10}</End>
    </Line></CoordGeom></Alignment>`,
  );
  const content = ROAD.replace(/<Alignment .*<\/Alignment>/s, lanes.join(''));
  await pickAlignmentFile(phone, {name: 'junction.xml', content});
  await phone.choose('Alignment 1 of 3', 'Old');
  await phone.tap('Import this alignment', 'switch');
  await phone.inspect('alignment-several');
  await phone.tap('Import 2 alignments');
  await phone.see('0+200.000 – 0+250.000');
  await expect(phone.text('Old')).toHaveCount(0);
  await phone.backTo();
  await phone.tap('Road stakeout');
  await phone.seeFigures({'You are at': /^0\+005.000/});
});
