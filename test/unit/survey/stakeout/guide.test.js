import fc from 'fast-check';
import {createCueTimer} from '../../../../src/survey/stakeout/cues.js';
import {advanceGuide, moveOf, NO_GUIDE} from '../../../../src/survey/stakeout/guide.js';
import {metres, near, plain} from '../../support/roads.js';

const TARGET = {n: 0, e: 0, elev: null};

const readingsAlong = (path, settings) => {
  let guide = NO_GUIDE;
  return path.map(([n, e]) => {
    guide = advanceGuide(guide, {
      position: {n, e},
      target: TARGET,
      stakeTolM: '0.02',
      orientation: 'north',
      ...settings,
    });
    return guide.reading;
  });
};

const words = (reading) =>
  ['ahead', 'right']
    .map((axis) => moveOf(reading, axis))
    .map(({word, metres: size}) => `${word} ${size.toFixed(3)}`);

test('by north, the moves are north and east', () => {
  expect(words(readingsAlong([[3, -4]])[0])).toEqual(['south 3.000', 'east 4.000']);
});

test('by travel, forward is the way walked, and north serves until the first stride', () => {
  const [first, swayed, walked] = readingsAlong(
    [
      [3, -6],
      [3.1, -6],
      [3, -4],
    ],
    {orientation: 'travel'},
  );
  expect([first.facingRad, swayed.facingRad]).toEqual([null, null]);
  expect(words(walked)).toEqual(['forward 4.000', 'right 3.000']);
});

test('by a reference point, forward is towards it', () => {
  const [reading] = readingsAlong([[3, -4]], {orientation: 'reference', reference: {n: 3, e: -90}});
  expect(words(reading)).toEqual(['back 4.000', 'left 3.000']);
});

test.each([
  ['travel', {}],
  ['reference', {reference: {n: 0, e: 2}}],
])(
  'near the target the view by %s holds its direction, however the pole moves',
  (orientation, rest) => {
    const shuffle = fc.array(fc.tuple(metres(-0.9, 0.9), metres(-0.9, 0.9)), {minLength: 5});
    fc.assert(
      fc.property(shuffle, (moves) => {
        const readings = readingsAlong([[0, -5], [0, -2], [0, -0.9], ...moves], {
          orientation,
          ...rest,
        });
        for (const reading of readings.slice(2)) {
          expect(reading).toMatchObject({close: true, facingRad: near(Math.PI / 2, 9)});
        }
      }),
      {numRuns: 30},
    );
  },
);

test('the bullseye does not flicker on its edge', () => {
  const readings = readingsAlong([1.05, 0.99, 1.05, 1.25, 1.4, 1.05].map((n) => [n, 0]));
  expect(readings.map(({close}) => close)).toEqual([false, true, true, true, false, false]);
});

test('a lost position leaves no reading behind', () => {
  const settings = {target: TARGET, stakeTolM: '0.02', orientation: 'north'};
  const guide = advanceGuide(NO_GUIDE, {...settings, position: {n: 1, e: 0}});
  expect(plain(guide.reading, ['dN'])).toEqual({dN: -1});
  expect(advanceGuide(guide, {...settings, position: null}).reading).toBeNull();
});

describe('cues', () => {
  const cuesAlong = (path, everyMs) => {
    const next = createCueTimer();
    return readingsAlong(path).map((reading, i) => next(reading, '0.02', i * everyMs));
  };

  test('noise round the tolerance buzzes once, and straying arms it again', () => {
    const cues = cuesAlong(
      [5, 0.8, 0.5, 0.019, 0.022, 0.018, 0.1, 0.01].map((n) => [n, 0]),
      50,
    );
    expect(cues.map(({pulse}) => pulse)).toEqual([
      null,
      'close',
      null,
      'arrived',
      null,
      null,
      null,
      'arrived',
    ]);
  });

  test('a doubtful position never arrives', () => {
    const [reading] = readingsAlong([[0.001, 0]], {doubtful: true});
    expect(createCueTimer()(reading, '0.02', 0)).toEqual({pulse: 'close', say: null});
  });

  test('speech leaves time to walk, drops a minor move and never repeats itself', () => {
    const cues = cuesAlong(
      [
        [12.4, 1],
        [8, 1],
        [3.04, 1],
        [3.04, 1],
        [3.04, 1],
      ],
      2500,
    );
    expect(cues.map(({say}) => say)).toEqual([
      [{word: 'south', unit: 'metres', count: 12}],
      null,
      [
        {word: 'south', unit: 'metres', count: 3},
        {word: 'west', unit: 'metres', count: 1},
      ],
      null,
      null,
    ]);
  });
});
