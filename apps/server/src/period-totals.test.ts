import { addDays, daysOf, monthOf } from '@ffm/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { periodsOf } from './period-totals';

test('a range is its whole months and its edge days', () => {
  expect(periodsOf({ from: '2023-12-31', to: '2024-03-01' })).toEqual([
    '2023-12-31',
    '2024-01',
    '2024-02',
    '2024-03-01',
  ]);
  expect(periodsOf({ from: '2024-02-01', to: '2024-02-28' })).toHaveLength(28);
});

test('the periods of any range hold each of its days once', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(400), (start, length) => {
      const range = { from: addDays('2023-01-01', start), to: addDays('2023-01-01', start + length) };
      const days = periodsOf(range).flatMap((period) =>
        period.length === 7 ? daysOf(monthOf(`${period}-01`)) : period,
      );
      expect(days).toEqual(daysOf(range));
    }),
    { seed: 1 },
  );
});
