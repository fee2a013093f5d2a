import { scaleFor } from '@/components/charts/scale';
import { createFormat } from './format';
import { rangeOf } from './periods';
import { readTypedMoney } from './typedMoney';

const saoPaulo = [
  { from: Date.parse('2018-11-04T03:00:00Z'), minutes: -120 },
  { from: Date.parse('2019-02-17T02:00:00Z'), minutes: -180 },
];
const pt = createFormat('pt-BR', saoPaulo);
const en = createFormat('en', saoPaulo);

test.each([
  [pt.money('1234567.80'), 'R$ 1.234.567,80'],
  [pt.money('-0.05'), '-R$ 0,05'],
  [en.money('90071992547409.91'), 'R$ 90,071,992,547,409.91'],
  [pt.money(null), '—'],
  [pt.number(1000), '1.000'],
  [pt.number(0), '0'],
  [pt.number(-1200.25), '-1.200,25'],
  [pt.compact('2500000.00'), '2,5 mi'],
  [pt.compact('999999.00'), '1 mi'],
  [en.compact('-15000.00'), '-15K'],
  [en.compact('0.00'), '0'],
  [pt.percent(0.1235), '12,4%'],
  [pt.percent(-0.1235), '-12,4%'],
  [en.percent(0.995, 0), '100%'],
  [pt.change(12.5), '+1.250,0%'],
  [pt.change(-0.0004), '0,0%'],
  [pt.dateTime('2026-03-01T02:30:00Z'), '28/02/2026 23:30'],
  [pt.dateTime('2018-12-02T02:30:00Z'), '02/12/2018 00:30'],
  [en.range({ from: '2020-02-01', to: '2020-02-29' }), '1 Feb 2020 – 29 Feb 2020'],
])('%s is written as %s', (written, expected) => {
  expect(written.replaceAll('\u00a0', ' ')).toBe(expected);
});

test.each([
  ['1.234,5', ',', '1234.50'],
  ['1234.5', ',', '1234.50'],
  ['1.234', ',', '1234.00'],
  ['R$ 1,234.56', ',', '1234.56'],
  [',5', ',', '0.50'],
  ['-12', '.', '-12.00'],
  ['1,234', '.', '1234.00'],
  ['1,234', ',', null],
  ['1.234', '.', null],
  ['0.125', ',', null],
  ['1.2.3', ',', null],
  ['-', ',', null],
  ['', ',', null],
])('typed %j with the decimal mark %j is %j', (typed, mark, amount) => {
  expect(readTypedMoney(typed, mark)).toBe(amount);
});

test('presets end today, across a new year', () => {
  expect(rangeOf({ preset: 'week' }, '2026-01-03')).toEqual({ from: '2025-12-28', to: '2026-01-03' });
  expect(rangeOf({ preset: 'month' }, '2026-01-03')).toEqual({ from: '2026-01-01', to: '2026-01-03' });
  expect(rangeOf({ preset: 'yesterday' }, '2026-01-01')).toEqual({ from: '2025-12-31', to: '2025-12-31' });
});

test("a chart's scale covers refunds, and an empty chart", () => {
  expect(scaleFor([74_000, -3000])).toEqual({ step: 25_000, above: 3, below: 1 });
  expect(scaleFor([0])).toEqual({ step: 100, above: 1, below: 0 });
});
