import {resolveFrame} from '../../../../src/survey/frame/index.js';
import {pickAt, switchReader} from '../../../../src/survey/plan/scene.js';
import {createJobPointSource} from '../../../../src/survey/plan/surveyPoints.js';
import {block, circle, entity, insert, line, polyline, xyz} from '../../support/dxfText.js';
import {CENTRAL, drawingOf, sourceOf, viewOf} from '../../support/planScenes.js';

/** A tap at ten points to the metre, where a fingertip reaches 2.4 m. */
const tap = (sources, e, n, switches = {}) =>
  pickAt(sources, viewOf({n, e, scale: 10}), {x: 200, y: 200}, switchReader(switches));

const site = sourceOf(
  drawingOf(
    [
      line([0, 0, 10], [40, 0, 14], 8, 'Pipe'),
      polyline(
        [
          [0, 50, 1],
          [20, 50],
        ],
        8,
        'Kerb',
      ),
      circle([60, 0, 3], 0.5),
      insert('POLE', [80.1234564, 0]),
      entity('ELLIPSE', xyz(10, [0, 100]), xyz(11, [10, 0]), 40, 0.5),
    ],
    {blocks: block('POLE', line([5, 5], [6, 6]))},
  ),
);

test('a tap near a vertex snaps to it, and carries its entity', () => {
  expect(tap([site], 39.2, 0.3)).toMatchObject({
    type: 'vertex',
    name: 'Pipe',
    n: '0',
    e: '40',
    elev: '14',
    design: {crsId: 'KR-TM-CENTRAL', n: '0', e: '40'},
    entity: {
      closed: false,
      vertices: [
        {n: 0, e: 0, elev: 10},
        {n: 0, e: 40, elev: 14},
      ],
    },
  });
});

test('a tap along a line lands on it, at the height that it has there', () => {
  expect(tap([site], 10, 1)).toMatchObject({type: 'entity', n: '0', e: '10', elev: '11'});
  expect(tap([site], 10, 3)).toBeNull();
});

test('a tap on an arc lands on the true curve, and a flat drawing gives no elevation', () => {
  expect(tap([site], 16.6, 41.2)).toMatchObject({
    e: '16',
    n: '42',
    elev: null,
    entity: {vertices: [{bulge: 1, elev: null}, {bulge: 0}]},
  });
  expect(tap([site], 10, 50)).toBeNull();
  expect(tap([site], 10, 60)).toBeNull();
});

test('a small circle snaps to its centre, a block to its anchor, and a traced curve to no vertex', () => {
  expect(tap([site], 60.5, 0.1)).toMatchObject({type: 'vertex', e: '60', n: '0', elev: '3'});
  expect(tap([site], 80, 1)).toMatchObject({type: 'vertex', e: '80.123456', entity: undefined});
  expect(tap([site], 10, 100).type).toBe('entity');
});

test('a survey point wins over the vertex beneath it, unless it is switched off', () => {
  const points = createJobPointSource({frame: CENTRAL, uid: 'me'});
  points.update({changed: [{id: 'p', name: 'P1', n: '0.02', e: '0', elev: null, createdBy: 'me'}]});
  expect(tap([site, points], 0, -0.5)).toMatchObject({
    type: 'point',
    point: {id: 'p', origin: 'job'},
  });
  expect(tap([site, points], 0, -0.5, {'points/mine': false}).type).toBe('vertex');
  expect(tap([site], 0, -0.5, {site: false})).toBeNull();
});

test('a drawing in another system is picked where PROJ puts it, and keeps its own numbers', () => {
  const frame = resolveFrame({crsId: 'UTM-52N'});
  const source = sourceOf(drawingOf(line([200_000, 550_000], [200_100, 550_000])), {frame});
  const hit = tap([source], 323327, 4157715);
  expect(hit.design).toEqual({crsId: 'KR-TM-CENTRAL', n: '550000', e: '200000'});
  expect([Number(hit.e), Number(hit.n)]).toEqual([
    expect.closeTo(323327.3408, 3),
    expect.closeTo(4157714.6957, 3),
  ]);
});
