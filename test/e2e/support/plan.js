import {
  block,
  circle,
  dxfText,
  entity,
  insert,
  layer,
  line,
  polyline,
  text,
} from '../../unit/support/dxfText.js';

/** Where the simulated receiver starts, to the nearest ten metres in the central belt. */
export const SITE = {n: 551800, e: 198060};

const at = (east, north, third) => [SITE.e + east, SITE.n + north, third];

/** A street corner, 100 m by 80 m about SITE. */
export const streetCorner = () => {
  const kerb = (o) => [
    at(-50, -30 + o),
    at(20, -30 + o, 0.41421356237),
    at(40 - o, -10),
    at(40 - o, 40),
  ];
  const house = (east) => [at(east, 0), at(east + 16, 0), at(east + 16, 22), at(east, 22)];
  const entities = [
    [-5, 5].map((offset) => polyline(kerb(offset), 8, '경계석', 38, 31.5)),
    line(at(-50, -40, 31), at(50, -40, 32), 8, 'Sewer'),
    [-44, -20, 4].map((east, i) => [
      polyline(house(east), 8, 'Buildings', 70, 1),
      text(at(east + 2, 10), `${101 + i}동`, 8, 'Buildings'),
    ]),
    [-40, -10, 20].map((east) => insert('TREE', at(east, -14), 8, 'Trees')),
    text(at(41, 0), '세종대로', 50, 90),
    entity('HATCH'),
  ];
  return dxfText(entities, {
    header: [9, '$ACADVER', 1, 'AC1032', 9, '$INSUNITS', 70, 6],
    layers: [layer('경계석', 2), layer('Sewer', 5), layer('Buildings', 1), layer('Trees', 3)],
    blocks: block('TREE', circle([0, 0], 3), line([-1, 0], [1, 0]), line([0, -1], [0, 1])),
  });
};

/** From the job's menu to the import's preview. */
export const openDrawing = async (phone, content, name = 'site.dxf') => {
  await phone.tap('Plan');
  await phone.tap('Drawings');
  await phone.pickFile('Import a DXF', {name, content});
};

/** From the job's menu to its plan, with a drawing in metres on it. */
export const importDrawing = async (phone, content) => {
  await openDrawing(phone, content);
  await phone.tap('Import (Metres)');
  await planOf(phone).drawn.first().waitFor({state: 'attached'});
};

/** The plan on the screen that is showing. */
export const planOf = ({page, control}) => {
  const canvas = control('img', 'Plan of the job');
  const centreOf = async (locator) => {
    const {x, y, width, height} = await locator.boundingBox();
    return {x: x + width / 2, y: y + height / 2};
  };
  return {
    canvas,
    centreOf,
    drawn: canvas.getByTestId(/^sketch-[\da-f-]{36}$/).locator('path'),
    labels: canvas.getByTestId('plan-label'),
    marker: canvas.getByTestId('live-marker'),
    legend: control('img', /^Grid north is up/),
    drag: async (dx, dy) => {
      const {x, y} = await centreOf(canvas);
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + dx, y + dy, {steps: 10});
      await page.mouse.up();
    },
  };
};
