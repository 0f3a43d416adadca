import {expect} from '@playwright/test';
import {openDrawing} from './plan.js';
import {pickPoint} from './points.js';

/** Presses Stake and waits for the result. */
export const stake = async (phone, pointName) => {
  await phone.tap('Stake');
  await phone.see(`Staked as ${pointName}`);
};

/** Fills in the open sheet that asks for two points. */
export const chooseTwoPoints = async (phone, from, to) => {
  await pickPoint(phone, 'From point', from);
  await pickPoint(phone, 'To point', to);
  await phone.tap('Use this line');
};

/** From the job's menu to the preview of `{name, content}`. */
export const pickAlignmentFile = async (phone, file) => {
  await phone.tapRow('Alignments');
  await phone.tap('Add an alignment');
  await phone.pickFile(/^Import a file/, file);
};

/** From the job's menu, and back to it. */
export const importAlignment = async (phone, file) => {
  await pickAlignmentFile(phone, file);
  await phone.tap('Import 1 alignment');
  await phone.see('1 alignment imported');
  await phone.backTo();
};

/** Imports a drawing of one polyline. From the job's menu, and back to it. */
export const importPolyline = async (phone, layer, vertices) => {
  const corners = vertices.flatMap(({n, e, bulge = 0}) => [10, e, 20, n, 42, bulge]);
  const entity = [0, 'LWPOLYLINE', 8, layer, 90, vertices.length, ...corners];
  const content = [0, 'SECTION', 2, 'ENTITIES', ...entity, 0, 'ENDSEC', 0, 'EOF'].join('\n');
  await openDrawing(phone, content, 'design.dxf');
  await phone.tap(/^Import \(/);
  await phone.see('1 entity imported');
  await phone.backTo();
};

export const tapPlanCentre = async (phone) => {
  await phone.tap('Fit everything');
  await phone.page.getByLabel('Plan of the job').filter({visible: true}).click();
};

/** Resolves to a function that gives what the phone has said and how it has buzzed since. */
export const recordPrompts = async ({page}) => {
  await page.evaluate(() => {
    window.prompts = [];
    window.addEventListener('guidance', ({detail}) => window.prompts.push(detail));
  });
  return () => page.evaluate(() => window.prompts);
};

export const expectNoScrolling = async ({page}) => {
  const scrolls = (view) =>
    ['auto', 'scroll'].includes(getComputedStyle(view).overflowY) &&
    view.scrollHeight > view.clientHeight;
  expect(await page.evaluate(`[...document.querySelectorAll('div')].some(${scrolls})`)).toBe(false);
};
