import fc from 'fast-check';
import Flatbush from 'flatbush';
import {boundsOf} from '../../../../src/survey/plan/bounds.js';
import {boxesOf, placeLabels} from '../../../../src/survey/plan/labels.js';
import {createSketcher} from '../../../../src/survey/plan/scene.js';
import {createJobPointSource} from '../../../../src/survey/plan/surveyPoints.js';
import {line, text} from '../../support/dxfText.js';
import {CENTRAL, drawingOf, pairsOf, sketchOf, sourceOf, viewOf} from '../../support/planScenes.js';

const point = (id, e, n, more) => ({
  id,
  name: `P${id}`,
  e,
  n,
  createdBy: 'me',
  kind: 'topo',
  ...more,
});

const pointsOf = (changed) => {
  const source = createJobPointSource({frame: CENTRAL, uid: 'me'});
  source.update({changed});
  return source;
};

const spotsOf = ({marks}) => [...marks.values()].flatMap(({spots}) => pairsOf(spots));
const metres = fc.integer({min: -199, max: 199});

test('a teammate’s point differs in shape, and checks and unplaced points are not drawn', () => {
  const source = pointsOf([
    point(1, '0', '0'),
    point(2, '10', '0', {createdBy: 'other'}),
    point(3, '20', '0', {kind: 'check'}),
    point(4, null, null),
  ]);
  expect([...sketchOf(source, viewOf()).marks.values()]).toEqual([
    {ink: 'brand', symbol: 'dot', spots: [200, 200]},
    {ink: 'info', symbol: 'circle', spots: [210, 200]},
  ]);
});

test('after any run of adds, moves and deletes, the plan shows the points that remain', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(8), fc.option(fc.tuple(metres, metres))), {maxLength: 40}),
      (edits) => {
        const source = pointsOf([]);
        const kept = new Map();
        for (const [id, at] of edits) {
          if (at) kept.set(id, point(id, ...at));
          else kept.delete(id);
          source.update(at ? {changed: [kept.get(id)]} : {removed: [id]});
        }
        const expected = [...kept.values()].map(({n, e}) => [200 + e, 200 - n]);
        expect(spotsOf(sketchOf(source, viewOf())).sort()).toEqual(expected.sort());
        expect(source.bounds()).toEqual(boundsOf([...kept.values()]));
      },
    ),
  );
});

test('one more point in a large job rebuilds no index and redraws no drawing', () => {
  const points = pointsOf(Array.from({length: 50_000}, (_, i) => point(i, i % 250, i / 250)));
  const sources = [sourceOf(drawingOf(line([0, 0], [5, 5]))), points];
  const sketchScene = createSketcher(viewOf(), () => true);
  const before = sketchScene(sources);
  const build = jest.spyOn(Flatbush.prototype, 'add');

  points.update({changed: [point('new', -100, -100)]});
  const after = sketchScene(sources);

  expect(build).not.toHaveBeenCalled();
  expect(after[0]).toBe(before[0]);
  expect(spotsOf(after[1])).toContainEqual([100, 300]);
  expect(spotsOf(after[1]).length).toBeLessThan(6000);
  build.mockRestore();
});

test('labels never overlap, whichever sources they come from and however they are turned', () => {
  const overlap = (a, b) => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];
  const spots = fc.array(fc.tuple(metres, metres), {minLength: 1, maxLength: 60, size: 'max'});
  fc.assert(
    fc.property(spots, spots, (pointSpots, textSpots) => {
      const view = viewOf({scale: 10});
      const texts = textSpots.map(([e, n], i) => text([e / 20, n / 20], `Lot ${i}`, 50, e * 7));
      const points = pointsOf(pointSpots.map(([e, n], i) => point(i, e / 20, n / 20)));
      const sketches = [sourceOf(drawingOf(texts)), points].map((source) => sketchOf(source, view));
      const labels = placeLabels(sketches, view).map(boxesOf);
      const piled = labels.filter((boxes, i) =>
        labels
          .slice(0, i)
          .flat()
          .some((other) => boxes.some((box) => overlap(box, other))),
      );
      expect(labels.length).toBeGreaterThan(0);
      expect(piled).toEqual([]);
    }),
  );
});

test('where points crowd, the newest is the one that is named', () => {
  const source = pointsOf([1, 2, 3, 4, 5].map((id) => point(id, 0, 0, {createdAt: id})));
  expect(placeLabels([sketchOf(source, viewOf())], viewOf())[0].lines).toEqual(['P5']);
});
