import {block, dxfText, entity, insert, line} from '../unit/support/dxfText.js';
import {expect, test} from './support/fixtures.js';
import {importDrawing, openDrawing, planOf, SITE, streetCorner} from './support/plan.js';

const {n, e} = SITE;

test('acceptance 10: lines are shown, and a 3D solid is reported as skipped', async ({phone}) => {
  const plan = planOf(phone);
  await phone.createProject();
  await phone.createJob();
  await phone.tap('Plan');
  await phone.see('Nothing on the plan yet');
  await phone.inspect('plan-empty');
  await phone.back();

  const lines = [line([e, n], [e + 30, n + 20]), line([e, n + 20], [e + 10, n + 15])];
  await openDrawing(phone, dxfText([lines, entity('3DSOLID')]));
  await phone.see('1 entity skipped');
  await phone.seeFigures({Size: '30.000 × 20.000 m'});
  await phone.tap('Import (Metres)');
  await phone.see('2 entities imported · 1 entity skipped');
  await expect(plan.drawn).toHaveAttribute('d', /^(M\d+ \d+ \d+ \d+){2}$/);

  await phone.tap('Undo');
  await expect(plan.drawn).toHaveCount(0);
});

test('a drawing in millimetres finds its way to the rover', async ({phone}) => {
  await phone.startSurvey();
  await phone.standAt(SITE);
  await openDrawing(
    phone,
    dxfText(line([n * 1000, e * 1000], [n * 1000 + 12_000, e * 1000 + 5000])),
  );
  await expect(phone.control('radiogroup', /./).first()).toBeVisible();
  await phone.inspect('drawing-import-far');
  await phone.tap(/EPSG:5186/, 'radio');
  await phone.seeFigures({Size: '5.000 × 12.000 m', Centre: `N ${n + 6} · E ${e + 3}`});
  await expect(phone.control('button', 'Import (Millimetres)')).toBeEnabled();
});

test('files that cannot be drawn are refused with what to do', async ({phone}) => {
  await phone.createProject();
  await phone.createJob();
  await openDrawing(phone, 'AC1032\0\0\0\0\0', 'site.dwg');
  await phone.see(/DWG.*DXF/);
  await phone.tap('OK');

  const loop = insert('A', [1, 1]);
  await phone.pickFile('Import a DXF', {
    name: 'a.dxf',
    content: dxfText(loop, {blocks: block('A', loop)}),
  });
  await phone.see(/^The blocks in this drawing contain themselves/);
  await phone.inspect('drawing-refused');
  await phone.pickFile('Choose another file', {name: '세종대로.dxf', content: streetCorner()});
  await phone.see('13 entities · 5 layers');
  await phone.inspect('drawing-import');
});

test('a drawing outlasts a restart offline, and can be deleted and brought back', async ({
  phone,
}) => {
  await phone.createProject();
  await phone.createJob();
  await phone.setAirplaneMode(true);
  await importDrawing(phone, streetCorner());
  await phone.restart();
  await phone.tapRow('Continue surveying');
  await phone.backTo();
  await phone.tap('Plan');
  await expect(planOf(phone).drawn).toHaveCount(4);
  await phone.tap('Zoom in');
  await expect(planOf(phone).labels.getByText('세종대로')).toHaveCount(1);

  await phone.tap('Drawings');
  await phone.inspect('drawings');
  await phone.tap('Delete site.dxf');
  await phone.tap('Delete');
  await phone.see('No drawings yet');
  await phone.tap('Undo');
  await phone.see('site.dxf');
});
