import fc from 'fast-check';
import {shapeAt} from '../../../../src/survey/drawing/model.js';
import {inMetres, likelyUnits} from '../../../../src/survey/drawing/units.js';
import {runToEnd} from '../../../../src/survey/slices.js';
import {arc, circle, layer, line, polyline, text} from '../../support/dxfText.js';
import {drawingOf, pairsOf, pathsOf, sketchOf, sourceOf, viewOf} from '../../support/planScenes.js';

const times = (length, make) => Array.from({length}, (_, i) => make(i));

test('north is up, and a line is cut at the edge of the canvas', () => {
  const source = sourceOf(drawingOf([line([10, 20], [10, 9e6]), line([900, 0], [900, 5])]));
  expect(pathsOf(sketchOf(source, viewOf({scale: 2})))).toEqual([
    [220, 160, 220, expect.closeTo(0)],
  ]);
});

test('an arc is drawn on its circle with few points, however close the view', () => {
  const source = sourceOf(drawingOf(arc([0, 0], 5000, -20, 200)));
  fc.assert(
    fc.property(
      fc.integer({min: -10, max: 190}),
      fc.integer({min: -5, max: 14}),
      (degrees, zoom) => {
        const angle = (degrees * Math.PI) / 180;
        const view = viewOf({
          e: 5000 * Math.cos(angle),
          n: 5000 * Math.sin(angle),
          scale: 2 ** zoom,
        });
        const spots = pairsOf(pathsOf(sketchOf(source, view)).flat());
        expect(spots.length).toBeGreaterThan(1);
        expect(spots.length).toBeLessThan(100);
        for (const [x, y] of spots) {
          const radius = Math.hypot(view.e * view.scale + x - 200, view.n * view.scale - y + 200);
          expect(Math.abs(radius - 5000 * view.scale)).toBeLessThan(0.3);
        }
      },
    ),
  );
});

test('a long closed line is drawn whole, across the runs of its index', () => {
  const corners = times(48, (i) => [100 * Math.cos(i / 7.7), 100 * Math.sin(i / 7.7)]);
  const [path, ...others] = pathsOf(
    sketchOf(sourceOf(drawingOf(polyline(corners, 70, 1))), viewOf()),
  );
  expect([path.length, others]).toEqual([49 * 2, []]);
  expect(path.slice(-2)).toEqual(path.slice(0, 2));
});

test('a crowded view is thinned, and a lone line in it is kept', () => {
  const crowd = times(33_000, (i) => line([i % 170, i / 170], [(i % 170) + 0.4, i / 170]));
  const source = sourceOf(drawingOf([crowd, line([-150, -150], [-140, -150])]));
  const paths = pathsOf(sketchOf(source, viewOf()));
  expect(paths.length).toBeGreaterThan(1000);
  expect(paths.length).toBeLessThan(8000);
  expect(paths).toContainEqual([50, 350, 60, 350]);
});

test('a layer is off as its file left it, until its switch says otherwise', () => {
  const drawing = drawingOf([line([0, 0], [1, 1], 8, 'old'), line([5, 5], [9, 9])], {
    layers: layer('old', -1),
  });
  const source = sourceOf(drawing);
  const [zero, old] = source.layers.map(({key}) => key);
  const drawn = (switches) => pathsOf(sketchOf(source, viewOf(), switches)).map(([x]) => x);
  expect([drawn({}), drawn({[old]: true, [zero]: false})]).toEqual([[205], [200]]);
});

test('text shows once it is near enough, and never upside down', () => {
  const source = sourceOf(drawingOf(text([0, 0], 'BM', 50, 180)));
  expect(sketchOf(source, viewOf()).labels).toEqual([]);
  const [label] = sketchOf(source, viewOf({scale: 4})).labels;
  expect([label.text, label.column, Math.cos(label.angleRad)]).toEqual([
    'BM',
    2,
    expect.closeTo(1),
  ]);
});

test('the bounds take in whole arcs, and leave out a stray at the origin', () => {
  const site = times(30, (i) => circle([200_000 + i, 550_000], 10));
  expect(sourceOf(drawingOf([site, circle([0, 0], 1)])).bounds()).toEqual({
    minE: 199_990,
    minN: 549_990,
    maxE: 200_039,
    maxN: 550_010,
  });
});

test('exchanging the axes turns arcs the other way, and heights are scaled too', () => {
  const drawing = drawingOf(
    polyline(
      [
        [1000, 2000, 0.5],
        [3000, 2000],
      ],
      38,
      500,
    ),
  );
  const {vertices} = shapeAt(runToEnd(inMetres(drawing, {units: 'mm', swapped: true})), 0);
  expect(vertices[0]).toEqual({x: 2, y: 1, z: 0.5, bulge: -0.5});
});

test.each([
  ['in', [200_000, 200_300], true, 'm'],
  ['mm', [200_000, 200_300], true, 'm'],
  [null, [2e8, 2.003e8], true, 'mm'],
  ['usft', [1_600_000, 1_601_000], true, 'usft'],
  ['mm', [0, 120_000], true, 'mm'],
  ['mm', [200_000, 200_300], false, 'mm'],
  [null, [0, 50], false, 'm'],
])(
  'declared %s with eastings %j (on a grid: %s) is offered as %s',
  (declared, eastings, onGrid, units) => {
    expect(
      likelyUnits(
        declared,
        eastings.map((e) => ({n: 0, e})),
        onGrid,
      ),
    ).toBe(units);
  },
);
