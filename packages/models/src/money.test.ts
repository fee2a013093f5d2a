import fc from 'fast-check';
import { expect, test } from 'vitest';
import { divideRounded, fractionOf, toCentavos, toMoney, toScaled } from './money';

test('any amount survives the trip to text and back', () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), (centavos) => toCentavos(toMoney(centavos)) === centavos),
    { seed: 1 },
  );
  expect([toMoney(-5), toMoney(0), toMoney(123450)]).toEqual(['-0.05', '0.00', '1234.50']);
});

test('extra decimals round half away from zero', () => {
  expect(['1.005', '-1.005', '1.0049', '-0.001', '.5', '7'].map(toCentavos)).toEqual([101, -101, 100, 0, 50, 700]);
  expect(toScaled('0.3335', 3)).toBe(334);
});

test.each(['', '-', '.', '1,5', '1e3', '9'.repeat(20)])('"%s" is not an amount', (text) => {
  expect(() => toCentavos(text)).toThrow(RangeError);
});

test('averages round half away from zero', () => {
  expect([divideRounded(5, 2), divideRounded(-5, 2), divideRounded(4, 3), divideRounded(5, -2)]).toEqual([
    3, -3, 1, -3,
  ]);
});

test('a fraction of nothing is null', () => {
  expect([fractionOf(1, 0), fractionOf(1, 3), fractionOf(0, -4)]).toEqual([null, 0.333333, 0]);
});
