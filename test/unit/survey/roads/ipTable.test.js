import fc from 'fast-check';
import {endOf, newAlignment} from '../../../../src/survey/roads/elements.js';
import {findFaults} from '../../../../src/survey/roads/findings.js';
import {elementsFromIps} from '../../../../src/survey/roads/ipTable.js';
import {CURVE, expectTheCurve, metres, near, plain} from '../../support/roads.js';

const withIp = (changes) => CURVE.ips.map((ip, i) => (i === 1 ? {...ip, ...changes} : ip));

test('unequal clothoids give the tangent points that SciPy finds', () => {
  const elements = elementsFromIps(CURVE.ips, 500);
  expectTheCurve(elements);
  expect(elements[1].startStation).toBe('684.797969');
});

test('any table that fits gives a road with no gap or kink, which ends on its last point', () => {
  const curve = fc.record({
    e: metres(-200, 200),
    radius: metres(150, 300),
    aIn: metres(0, 60),
    aOut: metres(0, 60),
  });
  fc.assert(
    fc.property(fc.array(curve, {minLength: 2, maxLength: 6}), (rows) => {
      const ips = rows.map((row, i) => ({...row, n: i * 1500, e: row.e + (i % 2) * 900}));
      const elements = elementsFromIps(ips);
      const {n, e} = ips.at(-1);
      expect(findFaults(newAlignment({elements}))).toEqual([]);
      expect(plain(endOf(elements.at(-1)))).toEqual({n: near(n), e: near(e)});
    }),
    {numRuns: 50},
  );
});

test.each([
  [{radius: 900}, 'ipTable.overlap'],
  [{aIn: 300}, 'ipTable.spiralsTooLong'],
  [{radius: null}, 'ipTable.needsRadius'],
  [{n: 1000, e: 2000}, 'ipTable.samePlace'],
])('%j is refused as %s', (changes, key) => {
  expect(() => elementsFromIps(withIp(changes))).toThrow(key);
});
