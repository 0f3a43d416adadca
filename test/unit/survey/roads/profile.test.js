import {findFaults} from '../../../../src/survey/roads/findings.js';
import {roadOf} from '../../../../src/survey/roads/road.js';
import {alignmentOf, line, near} from '../../support/roads.js';

const crest = (curve, rest) =>
  alignmentOf([line(200)], {
    profile: [
      {station: '0', elev: '100'},
      {station: '100', elev: '106', ...curve},
      {station: '200', elev: '102'},
    ],
    ...rest,
  });

const levels = (alignment, stations) =>
  stations.map((station) => roadOf(alignment).elevationAt(station)?.toNumber() ?? null);

test('a parabola passes A·L/800 under its intersection point', () => {
  expect(levels(crest({lengthIn: 40, lengthOut: 40}), [50, 80, 100, 120, 150])).toEqual([
    103, 104.55, 105, 104.95, 104,
  ]);
});

test('an unsymmetrical parabola shares that ordinate between its two lengths', () => {
  expect(levels(crest({lengthIn: 20, lengthOut: 60}), [80, 90, 100, 130, 160])).toEqual([
    104.8, 105.2125, 105.25, 104.6125, 103.6,
  ]);
});

test('a circular curve is the circle that SciPy fits to both grades', () => {
  expect(levels(crest({radius: 1000}), [40, 60, 100, 140])).toEqual(
    [102.4, 103.5507059, 104.7509671, 104.3503479].map((elev) => near(elev, 6)),
  );
});

test('there is no elevation without a profile, or past its ends', () => {
  expect(levels(crest({}), [-1, 201])).toEqual([null, null]);
  expect(levels(alignmentOf([line(200)]), [100])).toEqual([null]);
});

test('cross-fall runs evenly between its rows on each side, and holds beyond them', () => {
  const crossFalls = [
    {station: '20', left: '-2', right: '-2'},
    {station: '60', left: '6', right: '-6'},
  ];
  const {elevationAt} = roadOf(crest({}, {crossFalls}));
  const across = (station) => [-5, 0, 5].map((offset) => Number(elevationAt(station, offset)));
  expect(across(0)).toEqual([99.9, 100, 99.9]);
  expect(across(40)).toEqual([102.5, 102.4, 102.2]);
  expect(across(100)).toEqual([106.3, 106, 105.7]);
});

test('a vertical curve that overruns its neighbour is named', () => {
  expect(findFaults(crest({lengthIn: 110, lengthOut: 50}))).toEqual([
    {kind: 'verticalOverlap', station: '100', metres: 10},
  ]);
});
