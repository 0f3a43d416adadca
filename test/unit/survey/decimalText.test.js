import Decimal from 'decimal.js';
import fc from 'fast-check';
import {storedMetres} from '../../../src/survey/decimal.js';
import {formatFixed} from '../../../src/utils/format.js';

const decimalText = fc.stringMatching(/^-?(0|[0-9]{1,13})(\.([0459]{1,8}|[0-9]{0,12}))?$/);

test('text is stored and rounded exactly as decimal arithmetic would', () => {
  fc.assert(
    fc.property(decimalText, fc.integer({min: 0, max: 9}), (text, places) => {
      const rounded = (to) => new Decimal(text).toDecimalPlaces(to, Decimal.ROUND_HALF_UP);
      expect(storedMetres(text)).toBe(rounded(6).toFixed());
      expect(formatFixed(text, places)).toBe(rounded(places).toFixed(places));
    }),
    {numRuns: 2000},
  );
});
