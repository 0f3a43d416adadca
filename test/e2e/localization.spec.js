import {expect, test} from './support/fixtures.js';
import {measurePairs} from './support/frames.js';
import {measureAt} from './support/points.js';

const UTM = 'UTM-52N';
const MARKS = [
  {n: 4159600, e: 321400, h: 60},
  {n: 4159800, e: 321450, h: 61},
  {n: 4159650, e: 321650, h: 62},
  {n: 4159850, e: 321700, h: 63},
];

const shifted = ({n, e, h}, i) => ({name: `CP${i + 1}`, n: n + 2, e: e + 2, elev: h - 23});
const pairsOf = (marks) => marks.map((mark, i) => [`CP${i + 1}`, mark]);

test('acceptance 4 and 5: one pair is too few, and three find a 2 m shift', async ({phone}) => {
  const pairs = pairsOf(MARKS.slice(0, 3));
  await phone.startSurvey({crsId: UTM});
  await phone.keyIn(...MARKS.slice(0, 3).map(shifted));
  await phone.tapRow('Localization');
  await phone.inspect('localization-empty');

  await measurePairs(phone, pairs.slice(0, 1), UTM);
  await phone.see('CP1_GNSS');
  await expect(phone.control('button', 'Need at least 2 pairs')).toBeDisabled();

  await measurePairs(phone, pairs.slice(1), UTM);
  await phone.tap('Compute');
  await phone.seeFigures({
    'Shift at centre N': '2.000',
    'Shift at centre E': '2.000',
    Scale: '1.000000',
    'Vertical shift dH': '-23.000',
    'Largest plan residual': '0.000',
  });
  await phone.inspect('localization');

  await phone.tap('Use CP3', 'checkbox');
  await expect(phone.page.getByText(/always fit exactly in plan/)).toBeVisible();
  await phone.tap('Use CP3', 'checkbox');

  await phone.tap('Apply to job');
  await phone.see('3 of 6 points will move');
  await phone.seeFigures({'Most in plan': '2.828 m'});
  await phone.tap('Apply');
  await phone.see('This job uses this localization.');

  await phone.backTo();
  await phone.tap('Topo survey');
  await phone.standAt({n: 4159700, e: 321500, h: 60}, UTM);
  await phone.see('4159702.000');
  await phone.see('37.000');
  await expect(phone.text('Outside the localization’s control')).toHaveCount(0);
  await phone.standAt({n: 4159300, e: 321500}, UTM);
  await phone.see('Outside the localization’s control');
  await phone.inspect('outside-control');
});

test('pairing by name points to the blunder, and another job reuses the rest', async ({phone}) => {
  const control = MARKS.map(shifted);
  control[3].n += 0.4;
  await phone.startSurvey({crsId: UTM});
  await phone.keyIn(...control);
  await phone.tap('Topo survey');
  for (const [name, mark] of pairsOf(MARKS)) {
    await phone.fill({'Point name': `${name}m`});
    await measureAt(phone, `${name}m`, mark, UTM);
  }
  await phone.back();

  await phone.tapRow('Localization');
  await phone.tap('Add pair');
  await phone.tapRow('Pair by name');
  await phone.tap('Compute');
  await phone.see('A residual is over 0.05 m. CP4 is the most likely blunder.');
  await phone.page
    .getByRole('img', {name: 'Plot of the residual vectors'})
    .scrollIntoViewIfNeeded();
  await phone.inspect('localization-blunder');
  await phone.tap('Apply to job');
  await phone.see('This localization looks wrong');
  await phone.tap('Cancel');

  await phone.tap('Use CP4', 'checkbox');
  await phone.seeFigures({'Largest plan residual': '0.000'});
  await expect(phone.control('group', 'Pair CP4')).toContainText('! 0.400');
  await phone.tap('Apply to job');
  await phone.tap('Apply');
  await phone.see('This job uses this localization.');

  await phone.backTo('New job');
  await phone.createJob({name: 'Day 2', crsId: UTM});
  await phone.tapRow('Localization');
  await phone.tap('Add pair');
  await phone.tapRow('Copy from another job');
  await phone.tap(/^Day 1/, 'radio');
  await phone.tap('Compute');
  await phone.seeFigures({'Shift at centre N': '2.000'});
  await phone.tap('Add pair');
  await phone.tapRow('Pick stored points');
  await phone.inspect('localization-pair');
});

test('a job in site coordinates stores no GNSS shot until it is localized', async ({phone}) => {
  await phone.startSurvey({crsId: 'SITE'});
  await phone.keyIn({name: 'CP1', n: 1000, e: 5000, elev: 10}, {name: 'CP2', n: 1080, e: 5060});
  await phone.tap('Topo survey');
  await phone.see('GNSS needs a localization in this job');
  await phone.tap('Measure');
  await phone.see('Localize this job first');
  await phone.tap('Localize');

  // The site is turned by atan(3/4), and at h = 0 on the meridian the grid is at ground scale.
  const onMeridian = (n) => ({n, e: 200000, h: 0});
  await measurePairs(phone, pairsOf([551000, 551100].map(onMeridian)));
  await phone.tap('Compute');
  await phone.seeFigures({Scale: '1.000000'});
  await phone.tap('Apply to job');
  await phone.see('2 points get coordinates.');
  await phone.tap('Apply');
  await phone.see('This job uses this localization.');
  await phone.tap('Add pair');
  await phone.tapRow('Measure on the spot');
  await phone.inspect('measure-pair');
  await phone.tap('Done');

  await phone.back();
  await phone.standAt({n: 551040, e: 200005, h: 1});
  await phone.see('1029.000');
  await phone.see('5028.000');
  await phone.see('11.000');
});
