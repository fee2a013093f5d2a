import { groupTargets, openPoints } from './dashboard';

function hoursShown(sold: Record<number, string>, baseline: Record<number, string> = {}) {
  const points = Array.from({ length: 24 }, (_, hour) => ({
    hour,
    total: sold[hour] ?? '0.00',
    baselineTotal: baseline[hour] ?? '0.00',
  }));
  const hours = openPoints({ grain: 'hour', points } as any).map(({ hour }) => hour);
  return [hours[0], hours.at(-1)];
}

test('an hourly chart spans the hours in which either day sold, and at least eight', () => {
  expect(hoursShown({ 9: '1.00' }, { 21: '-1.00' })).toEqual([9, 21]);
  expect(hoursShown({ 9: '1.00' })).toEqual([9, 16]);
  expect(hoursShown({ 23: '1.00' })).toEqual([16, 23]);
  expect(hoursShown({})).toEqual([undefined, undefined]);
});

test('targets add up by span, in centavos', () => {
  const groups = groupTargets([
    { span: 'month', total: '0.10', amount: '0.40', progress: 0.25 },
    { span: 'month', total: '0.20', amount: '0.20', progress: 1 },
  ] as any);
  expect(groups).toMatchObject([{ span: 'month', total: '0.30', amount: '0.60', progress: 0.5, reached: 1 }]);
});
