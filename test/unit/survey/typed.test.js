import fc from 'fast-check';
import {parseTypedAngle, parseTypedNumber} from '../../../src/survey/typed.js';
import {formatDms, formatMetres} from '../../../src/utils/format.js';
import {typedNumber} from '../../../src/utils/validation.js';

describe('typed numbers', () => {
  test.each([
    [' 1.800 ', '1.8'],
    ['1,8', '1.8'],
    ['−0.25', '-0.25'],
    ['.5', '0.5'],
    ['551,885.031', '551885.031'],
    ['4 159 640,641', '4159640.641'],
    ['4,159,640', '4159640'],
  ])('%s is %s', (typed, value) => expect(parseTypedNumber(typed)).toBe(value));

  test.each(['', '-', '1.2.3', '12m', '1e3', '0x10', '1,2,3'])('"%s" is no number', (typed) =>
    expect(parseTypedNumber(typed)).toBeNull(),
  );

  test('a form refuses words, and never reads an empty box as zero', () => {
    expect(typedNumber().isValidSync('two')).toBe(false);
    expect(typedNumber().isValidSync('')).toBe(false);
    expect(typedNumber({min: 0, max: 10}).isValidSync('10.001')).toBe(false);
    expect(typedNumber({optional: true}).cast(' ')).toBeNull();
    expect(typedNumber().cast('1,80')).toBe('1.8');
  });
});

describe('typed angles', () => {
  test.each(['123 45 36', '123-45-36', '123°45′36″', '123.76'])('%s is 123.76°', (typed) =>
    expect(parseTypedAngle(typed)).toBe('123.76'),
  );

  test('the sign covers minutes and seconds', () => expect(parseTypedAngle('-0 30')).toBe('-0.5'));

  test('61 minutes is no angle', () => expect(parseTypedAngle('10 61 00')).toBeNull());

  test('what is shown can be typed again', () => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: 360 * 3600 - 1}), (seconds) => {
        expect(parseTypedAngle(formatDms(seconds / 3600)) * 3600).toBeCloseTo(seconds, 6);
      }),
    );
  });
});

describe('display', () => {
  test('rounds the decimal, not its binary neighbour', () =>
    expect(formatMetres('1.0005')).toBe('1.001'));

  test('has no negative zero', () => expect(formatMetres('-0.0002')).toBe('0.000'));

  test('shows the unknown as a dash', () => expect(formatMetres(null)).toBe('—'));

  test('carries 59.9 seconds', () => expect(formatDms(359.99999)).toBe('0°00′00″'));
});
