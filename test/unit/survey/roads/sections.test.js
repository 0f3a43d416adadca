import {resolveFrame} from '../../../../src/survey/frame/index.js';
import {
  jobSections,
  sectionTags,
  withCurrentStation,
} from '../../../../src/survey/roads/sections.js';
import {alignmentOf, line, near, plain} from '../../support/roads.js';

const frame = resolveFrame({crsId: 'KR-TM-CENTRAL', geoidKind: 'none'});
const alignment = alignmentOf([line(100)], {
  id: 'road',
  profile: [
    {station: '0', elev: '10'},
    {station: '100', elev: '12'},
  ],
  crossFalls: [{station: '0', left: '-2', right: '-2'}],
  equations: [{station: '30', ahead: '1030'}],
});

const shot = (station, n, e, elev) => ({
  n,
  e,
  elev,
  ...sectionTags(frame, alignment, station, {n, e, elev}),
});

const points = [
  shot(40, 40, 0, '11'),
  shot(20, 20.2, 5, '10'),
  shot(20, 19.9, -4, null),
  {n: 1, e: 1},
];

test('a shot is tagged with the station that a peg would read', () => {
  expect(points[0]).toMatchObject({kind: 'xsection', station: '1040', offset: '0'});
  expect(points[1]).toMatchObject({station: '20.2', offset: '5'});
});

test('sections run along the road, and their points from left to right', () => {
  const sections = jobSections({frame, points, alignments: [alignment]});
  expect(sections.map(({shown}) => Number(shown))).toEqual([20, 1040]);
  expect(sections[0].rows.map((row) => plain(row, ['offset', 'ahead', 'dH']))).toEqual([
    {offset: near(-4), ahead: near(-0.1), dH: null},
    {offset: near(5), ahead: near(0.2), dH: near(0.3)},
  ]);
});

test('station and offset follow a point that has moved', () => {
  const moved = {...points[1], n: 20.5, e: 5.25};
  expect(withCurrentStation(frame, alignment, moved)).toMatchObject({
    station: '20.5',
    offset: '5.25',
  });
});

test('sections outlive their alignment', () => {
  const [first, second] = jobSections({frame, points, alignments: []});
  expect([first.rows.map(({offset}) => offset), second.shown]).toEqual([['-4', '5'], '1040']);
});
