import fc from 'fast-check';
import {boundsOf} from '../../../../src/survey/plan/bounds.js';
import {
  fitted,
  following,
  panned,
  roundLength,
  toGround,
  toScreen,
  zoomed,
} from '../../../../src/survey/plan/camera.js';
import {viewOf} from '../../support/planScenes.js';

const place = fc.record({n: fc.integer({min: 0, max: 9000}), e: fc.integer({min: 0, max: 9000})});

const isInSight = (view, position) =>
  Object.values(toScreen(view, position)).every((v) => v >= 0 && v <= 400);

test('the ground under the fingers stays under them', () => {
  const view = viewOf({n: 4_150_000, e: 320_000, scale: 3});
  const ground = toGround(view, {x: 300, y: 50});
  const after = {...view, ...panned(zoomed(view, 7, 100, -150), 15, -20)};
  expect(toScreen(after, ground)).toEqual({x: expect.closeTo(315, 5), y: expect.closeTo(30, 5)});
});

test('a fit shows everything, even one point, and nothing has no fit', () => {
  expect(fitted(boundsOf([]), viewOf())).toBeNull();
  fc.assert(
    fc.property(fc.array(place, {minLength: 1}), (places) => {
      const view = viewOf(fitted(boundsOf(places), viewOf()));
      expect(places.every((position) => isInSight(view, position))).toBe(true);
    }),
  );
});

test.each([
  ['alone', []],
  ['to a target', [{n: 200, e: 0}]],
])('a walk of 200 m %s at 20 Hz stays in sight with few redraws', (_, targets) => {
  let view = viewOf({scale: 8});
  let redraws = 0;
  for (let n = 0; n <= 200; n += 0.0625) {
    const camera = following(view, {n, e: 0}, targets);
    if (camera) [view, redraws] = [viewOf(camera), redraws + 1];
    expect([isInSight(view, {n, e: 0}), isInSight(view, targets[0] ?? view)]).toEqual([true, true]);
  }
  expect(redraws).toBeLessThan(20);
  expect(view.scale > 30).toBe(targets.length > 0);
});

test('the scale bar has a round length', () => {
  expect([0.0071, 0.3, 1, 19.9, 20, 999].map(roundLength)).toEqual([0.005, 0.2, 1, 10, 20, 500]);
});
