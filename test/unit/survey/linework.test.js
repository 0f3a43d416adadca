import fc from 'fast-check';
import {createCodeLookup, nextVariant} from '../../../src/survey/codes/codeList.js';
import {cycleCodeAt} from '../../../src/survey/codes/cycle.js';
import {tracedVertices} from '../../../src/survey/codes/lineShape.js';
import {buildLinework, createLinework} from '../../../src/survey/codes/linework.js';
import {STARTER_CODES} from '../../../src/survey/codes/starterCodes.js';
import {runToEnd} from '../../../src/survey/slices.js';

const pointOf = (i, code, fields) => ({
  id: `p${i}`,
  name: String(i),
  code,
  kind: 'topo',
  createdBy: 'a',
  createdAt: i,
  n: i,
  e: i * i,
  elev: 10,
  ...fields,
});

const linesOf = (points) => runToEnd(buildLinework(points, STARTER_CODES));

const spelled = ({code, points, closed}) =>
  `${code}:${points.map(({name}) => name).join('')}${closed ? '*' : ''}`;

/** Shots as `CODE` or `CODE.mark`, numbered from 0. */
const survey = (story) =>
  story.split(' ').map((word, i) => {
    const [code, mark] = word.split('.');
    return pointOf(i, code, mark && {line: {[mark]: true}});
  });

test.each([
  ['EP CL EP2 EP2 CL EP', ['EP:05', 'CL:14', 'EP2:23']],
  ['EP MH ep TR TR', ['EP:02']],
  ['FN FN.end FN FN', ['FN:01', 'FN:23']],
  ['FN FN FN.start FN', ['FN:01', 'FN:23']],
  ['WL WL WL.close WL WL', ['WL:012*', 'WL:34']],
  ['BLD BLD BLD BLD', ['BLD:0123*']],
  ['UNKNOWN UNKNOWN', []],
])('%s draws %j', (story, lines) => expect(linesOf(survey(story)).map(spelled)).toEqual(lines));

test('two crews, sections and imports are not strung together', () => {
  const others = [{createdBy: 'b'}, {kind: 'xsection'}, {importId: 'file'}, {n: null}];
  const points = [{}, ...others, {}].map((fields, i) => pointOf(i, 'EP', fields));
  expect(linesOf(points).map(spelled)).toEqual(['EP:05']);
});

test('two lines stay apart when the points that parted them are deleted', () => {
  const points = ['x', 'x', 'y', 'y'].map((run, i) => pointOf(i, 'FN', {line: {run}}));
  expect(linesOf(points).map(spelled)).toEqual(['FN:01', 'FN:23']);
});

test('a three-point arc lies on its circle, passes through its middle, and rises evenly', () => {
  const turn = fc.double({min: 0.05, max: 2.5, noNaN: true});
  const radius = fc.double({min: 0.5, max: 500, noNaN: true});
  fc.assert(
    fc.property(radius, turn, turn, fc.constantFrom(1, -1), (r, first, second, sense) => {
      const centre = {n: 4159640, e: 321424};
      const points = [0, first, first + second].map((angle, i) =>
        pointOf(i, 'KB', {
          n: centre.n + r * Math.sin(sense * angle),
          e: centre.e + r * Math.cos(angle),
          elev: angle,
          line: {arc: i === 1},
        }),
      );
      const traced = tracedVertices(linesOf(points)[0], 0.002);
      for (const {n, e, elev} of traced) {
        expect(n - centre.n).toBeCloseTo(r * Math.sin(sense * elev), 4);
        expect(e - centre.e).toBeCloseTo(r * Math.cos(elev), 4);
      }
      expect(r * (1 - Math.cos(traced[1].elev / 2))).toBeLessThanOrEqual(0.002);
    }),
  );
});

test('an arc through points in a row, or on one spot, is straight', () => {
  const bulges = (eastings) =>
    linesOf(
      eastings.map((e, i) => pointOf(i, 'KB', {n: 0, e, line: {arc: i === 1}})),
    )[0].vertices.map(({bulge}) => bulge);
  expect(
    [
      [0, 1, 2],
      [0, 2, 1],
      [0, 0, 0],
    ].flatMap(bulges),
  ).toEqual(Array(9).fill(0));
});

test('lines kept up through any edits are those built afresh', () => {
  const marks = fc.constantFrom(
    null,
    {start: true},
    {end: true},
    {close: true},
    {run: 'x'},
    {run: 'y'},
  );
  const edit = fc.tuple(fc.nat(9), fc.constantFrom('EP', 'EP', 'BLD', 'MH', null), marks);
  fc.assert(
    fc.property(fc.array(fc.array(edit, {maxLength: 3}), {minLength: 15}), (batches) => {
      const linework = createLinework(STARTER_CODES);
      const [points, drawn] = [new Map(), new Set()];
      for (const batch of batches) {
        const changes = new Map(
          batch.map(([i, code, line]) => [`p${i}`, code && pointOf(i, code, {line})]),
        );
        changes.forEach((point, id) => points.set(id, point));
        const {added, removed} = runToEnd(linework.update(changes));
        removed.forEach((line) => drawn.delete(line));
        added.filter((line) => line.points.length > 1).forEach((line) => drawn.add(line));
      }
      const afresh = linesOf([...points.values()].filter(Boolean));
      expect([...drawn].map(spelled).sort()).toEqual(afresh.map(spelled).sort());
    }),
  );
});

test('a numbered code is of its feature, unless the list has it as a code of its own', () => {
  const featureOf = createCodeLookup([{code: 'EP'}, {code: 'EP1'}, {code: '101'}]);
  const found = ['ep2 by the gate', 'EP1', '101-2', '1012', 'constructor'].map(featureOf);
  expect(found.map((entry) => entry?.code)).toEqual(['EP', 'EP1', '101', undefined, undefined]);
  expect(nextVariant('EP', (code) => code === 'EP2')).toBe('EP3');
  expect(nextVariant('101', () => false)).toBe('101-2');
});

test.each([
  [true, 'ABCCBAABC'],
  [false, 'ABCABCABC'],
])('with zigzag %s the codes run %s', (zigzag, expected) => {
  const cycle = {codes: ['A', 'B', 'C'], zigzag};
  expect([...expected].map((_, step) => cycleCodeAt(cycle, step)).join('')).toBe(expected);
});
