import {createAccount, expect, test} from './support/fixtures.js';
import {importDrawing, planOf, SITE, streetCorner} from './support/plan.js';
import {invite} from './support/team.js';

const offset = (east, north) => ({n: SITE.n + north, e: SITE.e + east});

/** Where a place on the street corner is on the screen, going by its sewer, which is 100 m long. */
const findOnScreen = async (plan, east, north) => {
  const boxes = await plan.drawn.evaluateAll((paths) =>
    paths.map((p) => p.getBoundingClientRect()),
  );
  const {x, y, width} = boxes.find(({height}) => height === 0);
  return [x + ((east + 50) * width) / 100, y - ((north + 40) * width) / 100];
};

const scaleOf = async (plan) =>
  (await findOnScreen(plan, 1, 0))[0] - (await findOnScreen(plan, 0, 0))[0];

const pinchTogether = async (page, {x, y}) => {
  const touch = await page.context().newCDPSession(page);
  const send = (type, gaps) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: gaps.map((gap, id) => ({id, x: x + gap, y})),
    });
  await send('touchStart', [-100, 100]);
  for (let gap = 95; gap >= 30; gap -= 5) await send('touchMove', [-gap, gap]);
  await send('touchEnd', []);
};

test('the plan pans, zooms, switches layers and snaps a tap to the design', async ({phone}) => {
  const plan = planOf(phone);
  const {mouse} = phone.page;
  await phone.startSurvey();
  await phone.standAt(offset(10, -28));
  await phone.keyIn({name: 'BM1', code: 'NAIL', ...offset(-30, -20), elev: '31.2'});
  await importDrawing(phone, streetCorner());
  await expect(phone.control('button', 'Undo')).toHaveCount(0, {timeout: 20_000});
  await phone.inspect('plan');
  const fitScale = await scaleOf(plan);

  await pinchTogether(phone.page, await plan.centreOf(plan.canvas));
  await expect.poll(() => scaleOf(plan)).toBeLessThan(fitScale * 0.7);
  await phone.tap('Fit everything');
  await expect.poll(() => scaleOf(plan)).toBeCloseTo(fitScale);
  await plan.canvas.hover();
  await mouse.wheel(0, -150);
  await expect.poll(() => scaleOf(plan)).toBeCloseTo(fitScale * Math.SQRT2, 1);
  const [before] = await findOnScreen(plan, 0, 0);
  await plan.drag(60, -60);
  await expect.poll(async () => (await findOnScreen(plan, 0, 0))[0]).toBeGreaterThan(before + 40);

  await mouse.click(...(await findOnScreen(plan, 19.5, -24.6)));
  await phone.seeFigures({N: '551775.000', E: '198080.000', Elevation: '31.500'});
  await phone.inspect('plan-inspect');
  await mouse.click(...(await findOnScreen(plan, -20.4, 22.3)));
  await phone.seeFigures({N: '551822.000', E: '198040.000', Elevation: '—'});
  await mouse.click(...(await findOnScreen(plan, -30, -20)));
  await phone.see('NAIL · You');
  await phone.tap('Close');

  await phone.tap('Layers');
  await phone.inspect('plan-layers');
  await phone.tap('Elevations', 'checkbox');
  await phone.tap('Buildings', 'switch');
  await phone.tap('Close');
  await expect(plan.labels).toHaveText(['BM1', '31.200', '세종대로']);
});

test('a survey screen follows the rover, on imagery online and a grid offline', async ({
  phone,
  sim,
}) => {
  const plan = planOf(phone);
  await phone.startSurvey();
  await phone.standAt(offset(10, -20));
  await importDrawing(phone, streetCorner());
  await phone.back();
  await phone.tap('Topo survey');
  const offCentre = async () => {
    const [marker, middle] = [await plan.centreOf(plan.marker), await plan.centreOf(plan.canvas)];
    return Math.round(Math.hypot(marker.x - middle.x, marker.y - middle.y));
  };
  await phone.standAt(offset(-12, -8));
  await expect.poll(offCentre).toBe(0);

  await phone.tap('Stop following');
  await phone.standAt(offset(3, -8));
  await expect.poll(offCentre).toBe(120);
  await phone.tap('Follow my position');
  await expect.poll(offCentre).toBe(0);

  sim.receiver.set({fix: 'single', hPrecM: 3});
  await expect(plan.canvas.getByTestId('live-precision')).toHaveCSS('width', /^4[78]/);

  await phone.tap('Layers');
  await phone.tap('Satellite imagery', 'switch');
  await phone.tap('Close');
  await expect(phone.page.getByTestId('imagery')).toBeVisible();
  await expect(plan.canvas.getByTestId('sketch-grid')).toHaveCount(0);
  await phone.inspect('plan-satellite');
  await phone.setAirplaneMode(true);
  await expect(phone.page.getByTestId('imagery')).toHaveCount(0);
  await expect(plan.canvas.getByTestId('sketch-grid')).toBeVisible();
});

test('a member sees the reference data and a teammate’s point, also offline', async ({
  phone,
  newPhone,
}) => {
  const account = await createAccount({displayName: 'Crew A'});
  await phone.createProject();
  await invite(phone, account.email);
  await phone.tap(/Reference data/, 'tab');
  await phone.pickFile('Upload DXF or CSV', {name: 'site.dxf', content: streetCorner()});
  await phone.tap('Import (Metres)');
  const control = `Name,N,E,Z\nCP1,${SITE.n + 30},${SITE.e},30`;
  await phone.pickFile('Upload DXF or CSV', {name: 'control.csv', content: control});
  await phone.tap('Share 1 point');
  await phone.tap(/Jobs/, 'tab');
  await phone.createJob();
  await phone.keyIn({name: 'BM1', code: 'NAIL', ...offset(-30, -20)});

  const member = await newPhone();
  const plan = planOf(member);
  await member.signIn(account);
  for (const offline of [false, true]) {
    if (offline) await member.setUnreachable(true).then(member.restart);
    await member.tapRow('Riverside');
    await member.tapRow('Day 1');
    await member.tap('Plan');
    // One path for each of the drawing's four colours, and one for the control.
    await expect(plan.drawn).toHaveCount(5);
    await expect(plan.labels).toHaveText(['BM1', 'CP1']);
  }
  await member.page.mouse.click(...(await findOnScreen(plan, -30, -20)));
  await member.see('NAIL · Lead');
  await member.inspect('plan-team');

  await member.page.mouse.click(...(await findOnScreen(plan, 50, -40)));
  await member.tap('Stake this out');
  await expect(member.control('button', /Sewer/)).toBeVisible();
});
