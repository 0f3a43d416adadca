import fc from 'fast-check';
import {freeName, nameAfter} from '../../../src/survey/names.js';

test.each([
  ['P9', 'P10'],
  ['CP-007', 'CP-008'],
  ['099', '100'],
  ['12A', '13A'],
  ['B2-19', 'B2-20'],
  ['도근', '도근1'],
])('after %s comes %s', (name, next) => expect(nameAfter(name)).toBe(next));

test('a free name is not taken, and follows one that is', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(fc.integer({min: 2, max: 30})), async (numbers) => {
      const taken = new Set(['P1', ...numbers.map((number) => `P${number}`)]);
      const name = await freeName('P1', (each) => taken.has(each));
      expect(taken.has(name)).toBe(false);
      expect(taken.has(`P${name.slice(1) - 1}`)).toBe(true);
    }),
  );
});

test('the end of a long run is found with few questions', async () => {
  const isTaken = jest.fn((name) => name.slice(1) <= 100_000);
  expect(await freeName('P1', isTaken)).toBe('P100001');
  expect(isTaken.mock.calls.length).toBeLessThan(40);
});
