// One working day, from a new account to the report, on the phones of a lead and a crew.
import {randomUUID} from 'node:crypto';
import {unproject} from '../../src/survey/crs/index.js';
import {readWithGdal} from '../unit/support/cadTools.js';
import {pdfPages} from '../unit/support/readBack.js';
import {checkOn} from './support/checks.js';
import {createAccount, expect, test} from './support/fixtures.js';
import {flatGeoid, installGeoid, measurePairs} from './support/frames.js';
import {startCorrections} from './support/instruments.js';
import {measureAt, pickPoint, seePoint} from './support/points.js';
import {generateReport, readingBack, runQualityCheck, takeReport} from './support/report.js';
import {importAlignment, stake} from './support/stakeout.js';
import {certify, invite, signUp, verifyEmail} from './support/team.js';
import {connectTotalStation, standOn} from './support/totalStation.js';

const GEOID_M = 23;
const GROUND_M = 37;

const CONTROL = {
  BM1: {n: 551850, e: 198020},
  BM2: {n: 551950, e: 198020},
  BM3: {n: 551880, e: 198130},
};
const PILE = {n: 551900, e: 198050};

// The same spot in the central belt and in UTM 52N, by PROJ.
const MANHOLE = {n: 551885.031, e: 198056.367};
const MANHOLE_IN_UTM = {Northing: /^4159640\.64[123]$/, Easting: /^321424\.28[567]$/};

const ROAD = 'IP,X,Y,R\nBP,551860,198040,\nEP,551920,198040,';

/** The site's control sits 20 mm north and 10 mm west of where GNSS puts it. */
const onGround = ({n, e}) => ({n: n - 0.02, e: e + 0.01, h: GROUND_M + GEOID_M});

const inTheWorld = (place) => ({
  ...unproject('KR-TM-CENTRAL', onGround(place)),
  h: GROUND_M + GEOID_M,
});

const editCode = async (phone, name, code) => {
  await phone.tap('Points');
  await phone.tapRow(name);
  await phone.tap('Edit');
  await phone.fill({Code: code});
  await phone.tap('Save');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await phone.backTo();
};

const STEPS = {
  'a new account is certified': async ({lead, newPhone}) => {
    const email = `${randomUUID().slice(0, 8)}@example.test`;
    await lead.tap('Skip');
    await signUp(lead, {displayName: 'Lead', email, password: randomUUID()});
    await verifyEmail(lead);
    const office = await newPhone();
    await office.signIn(await createAccount({displayName: 'Office', admin: true}));
    await certify(office, lead.account);
    await office.page.close();
    await lead.tap('Check again');
  },

  'the lead makes a project, invites the crew and shares control': async ({lead, crew}) => {
    await crew.signIn(await createAccount({displayName: 'Crew'}));
    await lead.createProject();
    await invite(lead, crew.account.email);
    await lead.tap(/Reference data/, 'tab');
    const rows = Object.entries({...CONTROL, PILE}).map(([name, {n, e}]) => [name, n, e, GROUND_M]);
    const content = ['점명,X,Y,표고', ...rows].join('\r\n');
    await lead.pickFile('Upload DXF or CSV', {name: '기준점.csv', content});
    await lead.tap('Share 4 points');
    await lead.tap('Yes, import');
    await lead.tap(/Jobs/, 'tab');
    await lead.createJob();
  },

  'the geoid, the receiver and corrections': async ({lead, sim}) => {
    await lead.connectReceiver();
    await startCorrections(lead, sim);
    await lead.tap('Check shot');
    await lead.tap('Install');
    await installGeoid(lead, 'Install NGII’s file', flatGeoid('KNGeoid.gri', GEOID_M));
    await lead.back();
  },

  'a check on a known point': async ({lead}) => {
    await lead.standAt(onGround(CONTROL.BM1));
    await checkOn(lead, {known: 'BM1'});
    await lead.seeFigures({ΔN: '-0.020', ΔE: '0.010', ΔH: '0.000'});
    await lead.tap('Done');
  },

  'the job is localized': async ({lead}) => {
    await lead.tap('Localization');
    await measurePairs(
      lead,
      Object.entries(CONTROL).map(([name, at]) => [name, onGround(at)]),
    );
    await lead.tap('Compute');
    await lead.seeFigures({'Shift at centre N': '0.020', 'Shift at centre E': '-0.010'});
    await lead.tap('Apply to job');
    await lead.tap('Apply');
    await lead.see('This job uses this localization.');
    await lead.backTo();
  },

  'topo with a line': async ({lead}) => {
    await lead.tap('Topo survey');
    await lead.fill({Code: 'MH'});
    await measureAt(lead, 'P1', onGround(MANHOLE));
    await lead.seeFigures({N: '551885.031', E: '198056.367', Elevation: '37.000'});
    await lead.fill({Code: 'FN'});
    await measureAt(lead, 'P2', onGround({n: 551880, e: 198060}));
    await measureAt(lead, 'P3', onGround({n: 551890, e: 198070}));
    await lead.tap('End');
    await lead.see('Ended FN');
    await lead.backTo();
  },

  'offline, a cross-section and a stake': async ({lead}) => {
    await lead.see('synced');
    await lead.setAirplaneMode(true);
    await importAlignment(lead, {name: 'road.csv', content: ROAD});
    await lead.tap('Cross-section');
    await measureAt(lead, 'X1', onGround({n: 551860, e: 198036}));
    await measureAt(lead, 'X2', onGround({n: 551860, e: 198045}));
    await lead.seeFigures({Offset: 'R 5.000'});
    await lead.backTo();

    await lead.tap('Point stakeout');
    await lead.tap('Choose a target');
    await lead.tapRow('PILE');
    await lead.standAt(onGround({...PILE, n: PILE.n - 0.008}));
    await lead.seeFigures({ΔN: '0.008', ΔE: '0.000'});
    await stake(lead, 'PILE-S1');
  },

  'still offline and after a restart, the total station': async ({lead, sim}) => {
    await lead.restart();
    await lead.tapRow('Continue surveying');
    await lead.backTo();
    sim.totalStation.set({mark: inTheWorld(CONTROL.BM1)});
    sim.world.place(inTheWorld(CONTROL.BM2));
    await connectTotalStation(lead);
    await lead.tap('Station setup');
    await standOn(lead, 'BM1');
    await pickPoint(lead, 'Backsight point', 'BM2');
    await lead.fill({'Target height': '2'});
    await lead.tap('Measure backsight');
    await lead.seeFigures({'Δ distance': '0.000', 'Δ height': '0.000'});
    await lead.tap('Use this setup');

    await lead.tap('Topo survey');
    await lead.fill({Code: 'TR', 'Target (m)': '2'});
    await measureAt(lead, 'P4', onGround(MANHOLE));
    await lead.seeFigures({N: '551885.031', E: '198056.367', Elevation: '37.000'});
    await lead.backTo();
  },

  'two edits of one point meet, and the crew chooses': async ({lead, crew}) => {
    await lead.setAirplaneMode(false);
    await crew.tapRow('Riverside');
    await crew.tapRow('Day 1');
    await crew.keyIn({name: 'K1', n: 551870, e: 198030});
    await crew.see('12 points');
    await lead.see('12 points');

    await crew.setAirplaneMode(true);
    await editCode(crew, 'K1', 'PP');
    await editCode(lead, 'K1', 'LP');
    await lead.see('synced');
    await crew.setAirplaneMode(false);
    await crew.tap('Review');
    await crew.tapRow('Point K1');
    await crew.tap('Keep mine');
    await crew.see('All your project work is on the server');
    await crew.backTo();
    await lead.tap('Points');
    await lead.see('K1 · PP');
  },

  'the project is recalculated to UTM': async ({lead, crew}) => {
    await lead.backTo('Settings');
    await lead.tapRow('Riverside');
    await lead.tap('Project menu');
    await lead.tapRow('Recalculate');
    await lead.chooseCrs('UTM-52N');
    await lead.tap('Recalculate');
    await lead.see('Recalculate to UTM 52N?');
    await lead.tap('Recalculate');
    await lead.see('Recalculated to UTM 52N');
    await lead.backTo('Project menu');

    for (const name of ['P1', 'P4']) {
      await seePoint(crew, name, {...MANHOLE_IN_UTM, Elevation: '37.000'});
    }
  },

  'one press gives everyone the report and the drawing': async ({lead, crew}) => {
    await lead.tapRow('Day 1');
    await runQualityCheck(lead, 'No open issues');
    await generateReport(lead);

    await crew.backTo('Project menu');
    await crew.tap('Project menu');
    await crew.tapRow('Reports');
    const {pdf, dxf} = await takeReport(crew);
    await readingBack(() => {
      expect(pdfPages(pdf).join('\n')).toMatch(/^P1 .* 4159640\.64[123] 321424\.28[567] 37\.000/m);
      const fence = readWithGdal(dxf).find(
        ({properties, geometry}) => properties.Layer === 'FENCE' && geometry.type === 'LineString',
      );
      expect(fence.geometry.coordinates).toHaveLength(2);
    });
  },
};

test('a crew’s first day', async ({newPhone, sim}) => {
  const cast = {lead: await newPhone(), crew: await newPhone(), newPhone, sim};
  for (const [title, play] of Object.entries(STEPS)) await test.step(title, () => play(cast));
});
