import {test} from './support/fixtures.js';
import {importDrawing, planOf, SITE, streetCorner} from './support/plan.js';
import {pickPoint, seePoint} from './support/points.js';

// A 30 × 40 m rectangle, whose diagonal is 50 m at atan(4/3) = 53°07′48″.
const CORNERS = [
  {name: 'K1', n: 551800, e: 198000, elev: 10},
  {name: 'K2', n: 551830, e: 198000, elev: 11},
  {name: 'K3', n: 551830, e: 198040, elev: 12.5},
  {name: 'K4', n: 551800, e: 198040},
];

test('inverse, area and intersection; a result is stored and staked', async ({phone}) => {
  const pick = (slot, name) => pickPoint(phone, `Point ${slot}`, name);
  const addCorner = async (name) => {
    await phone.tap('Add a corner from the list');
    await phone.tapRow(name);
  };
  await phone.startSurvey();
  await phone.keyIn(...CORNERS);
  await phone.standAt({n: 551797, e: 198036});
  await phone.tapRow('Calculations');

  await pick('A', 'K1');
  await pick('B', 'K3');
  await phone.seeFigures({Distance: '50.000', Azimuth: '53°07′48″', Grade: '5.00%'});
  await phone.inspect('calculate-inverse');

  await phone.choose('Calculation', 'Area and perimeter');
  await addCorner('K2');
  await phone.seeFigures({Area: '600.00 m²', Perimeter: '120.000'});
  await phone.inspect('calculate-area');
  await addCorner('K4');
  await phone.see('The outline crosses itself. Pick the corners in order around the area.');

  await phone.choose('Calculation', 'Intersect two distances');
  await phone.fill({'Distance from A (m)': 4, 'Distance from B (m)': 30});
  await phone.see('These do not meet. Check the distances.');
  await phone.fill({'Distance from A (m)': 40});
  await phone.tap('Take the other solution');
  await phone.seeFigures({Northing: '551800.000', Easting: '198040.000'});
  await phone.inspect('calculate-intersection');
  await phone.tap('Stake out');
  await phone.seeFigures({Distance: '5.000'});
  await phone.back();

  await phone.choose('Calculation', 'Point by azimuth and distance');
  await phone.fill({Azimuth: '90-0-0', 'Distance (m)': '12,5', 'ΔH (m)': -1});
  await phone.inspect('calculate-polar');
  await phone.tap('Store');
  await phone.fill({'Point name': 'New'});
  await phone.tap('Store');
  await phone.backTo();
  await seePoint(phone, 'New', {Northing: '551800.000', Easting: '198012.500', Elevation: '9.000'});
});

test('an outline and its corners are picked by tapping the plan', async ({phone}) => {
  const plan = planOf(phone);
  // The rover's marker shows the test where a place lies on the screen.
  const tapAt = async (east, north) => {
    await phone.standAt({n: SITE.n + north, e: SITE.e + east});
    const {x, y} = await plan.centreOf(plan.marker);
    await phone.page.mouse.click(x, y);
  };
  await phone.startSurvey();
  await importDrawing(phone, streetCorner());
  await phone.backTo();
  await phone.tapRow('Calculations');

  await tapAt(4, 0);
  await phone.control('button', /^Point A: (?!Choose)/).waitFor();
  await tapAt(20, 22);
  await phone.seeFigures({ΔN: '22.000', ΔE: '16.000'});

  await phone.tap('Clear the points');
  await phone.choose('Calculation', 'Area and perimeter');
  await tapAt(20, 11);
  await phone.seeFigures({Area: '352.00 m²', Perimeter: '76.000'});
  await phone.inspect('calculate-outline');
});
