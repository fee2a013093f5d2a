import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { CNPJS, createNetwork } from '../../../test/client';
import { row, salesFile } from '../../../test/sales';
import { useTestServer } from '../../../test/server';
import { baselineOf, cutOf } from './baseline';

const server = useTestServer();
const TODAY = '2025-03-10';
const today = { from: TODAY, to: TODAY };

beforeAll(() => void vi.useFakeTimers({ toFake: ['Date'], now: new Date(`${TODAY}T14:30:00-03:00`) }));
afterAll(() => void vi.useRealTimers());

async function networkWith(...rows) {
  const network = await createNetwork(server.url);
  await network.admin.importFiles('sales', salesFile(...rows));
  return network;
}

describe('the baseline', () => {
  test.each([
    ['2025-03-01', '2025-03-01', 'same_weekday', '2025-02-22', '2025-02-22', null],
    ['2025-01-01', '2025-01-20', 'previous_month', '2024-12-01', '2024-12-20', null],
    ['2024-03-01', '2024-03-31', 'previous_month', '2024-02-01', '2024-02-29', { date: '2024-03-29', hour: null }],
    ['2025-01-01', '2025-02-28', 'previous_range', '2024-11-03', '2024-12-31', null],
    ['2025-03-04', '2025-03-10', 'previous_range', '2025-02-25', '2025-03-03', { date: TODAY, hour: 14 }],
    ['2025-03-01', '2025-03-31', 'previous_month', '2025-02-01', '2025-02-28', { date: TODAY, hour: 14 }],
    ['2025-03-20', '2025-03-20', 'same_weekday', '2025-03-13', '2025-03-13', { date: '2025-03-19', hour: null }],
  ])('of %s to %s is the %s', (from, to, kind, baselineFrom, baselineTo, cut) => {
    const baseline = baselineOf({ from, to });
    expect(baseline).toEqual({ kind, from: baselineFrom, to: baselineTo });
    expect(cutOf({ from, to }, baseline, { date: TODAY, hour: 14 }, () => false)).toEqual(cut);
  });

  test('of days 1 to 7 is the week before, unless they are the month so far', async () => {
    const { admin } = await networkWith(row({ date: '2025-02-03' }), row({ date: '2025-02-24', total: '4.00' }));
    const week = { from: '2025-03-01', to: '2025-03-07' };
    expect((await admin.get('/dashboard', week)).baseline).toMatchObject({
      from: '2025-02-22',
      previous: { total: '4.00' },
    });
    expect((await admin.get('/dashboard', { ...week, preset: 'month' })).baseline).toMatchObject({
      from: '2025-02-01',
      previous: { total: '10.00' },
    });
  });

  test('of today is cut at the last completed hour on both sides, while the total and the chart are whole', async () => {
    const { admin, a, b } = await networkWith(
      row({ time: '13:59', total: '30.00' }),
      row({ time: '14:10', total: '5.00' }),
      row({ time: '09:00', total: '4.00', cnpj: CNPJS.b }),
      row({ date: '2025-03-03', time: '10:00', total: '20.00' }),
      row({ date: '2025-03-03', time: '20:00', total: '70.00' }),
    );
    const dashboard = await admin.get('/dashboard', today);
    expect(dashboard).toMatchObject({
      total: '39.00',
      averageTicket: '13.00',
      baseline: { comparable: true, current: { total: '34.00', tickets: 2 }, previous: { total: '20.00', tickets: 1 } },
      changes: { total: 0.7, tickets: 1, averageTicket: -0.15 },
      types: [
        { establishmentType: 'store', total: '35.00', change: 0.5 },
        { establishmentType: 'drive_thru', total: '4.00', change: null },
      ],
      ranking: [{ companyId: a, name: 'Company A', change: 0.5 }, { companyId: b }],
    });
    expect([14, 20].map((hour) => dashboard.chart.points[hour])).toMatchObject([
      { hour: 14, total: '5.00', baselineTotal: '0.00' },
      { hour: 20, total: null, baselineTotal: '70.00' },
    ]);
  });

  test('is cut at the last completed day when a side has sales with no time', async () => {
    const { admin } = await networkWith(
      row({ total: '99.00' }),
      row({ date: '2025-03-09', total: '15.00' }),
      row({ date: '2025-03-03', time: '', total: '80.00' }),
      row({ date: '2025-03-02' }),
    );
    expect(await admin.get('/dashboard', { from: '2025-03-04', to: TODAY })).toMatchObject({
      baseline: { cut: { date: '2025-03-09', hour: null } },
      changes: { total: 0.5 },
    });
    expect(await admin.get('/dashboard', today)).toMatchObject({
      baseline: { comparable: false },
      changes: { total: null, tickets: null, averageTicket: null },
      chart: { noTime: { total: '0.00', baselineTotal: '80.00' } },
    });
  });
});

test('a long range is charted by month, beside as many days of the range before', async () => {
  const { admin } = await networkWith(
    row({ date: '2024-09-30' }),
    row({ date: '2024-10-01', total: '2.00' }),
    row({ date: '2024-06-14', total: '7.00' }),
  );
  const { chart } = await admin.get('/dashboard', { from: '2024-09-21', to: '2024-12-29' });
  expect(chart.grain).toBe('month');
  expect(
    chart.points.map(({ date, total, baselineDate, baselineTotal }) => [date, total, baselineDate, baselineTotal]),
  ).toEqual([
    ['2024-09-21', '10.00', '2024-06-13', '7.00'],
    ['2024-10-01', '2.00', '2024-06-23', '0.00'],
    ['2024-11-01', '0.00', '2024-07-24', '0.00'],
    ['2024-12-01', '0.00', '2024-08-23', '0.00'],
  ]);
});

test('silent units are the active ones with no sale, each with its last sale that still counts', async () => {
  const ofB = (changes) => row({ cnpj: CNPJS.b, date: '2025-03-08', ...changes });
  const { admin, b, addCompany } = await networkWith(row(), ofB({ time: '21:05' }), ofB({ time: '22:00', sale_id: 9 }));
  const c = await addCompany('Company C', CNPJS.c, 'box');
  await admin.importFiles('sales', salesFile(ofB({ sale_id: 9, status: 'cancelled' })));
  expect((await admin.get('/dashboard', today)).units).toEqual({
    expected: 3,
    reported: 1,
    silent: [
      { companyId: b, name: 'Company B', lastSale: { date: '2025-03-08', time: '21:05' } },
      { companyId: c, name: 'Company C', lastSale: null },
    ],
  });
  expect(await admin.get('/dashboard', { ...today, companyIds: b })).toMatchObject({ total: '0.00', hasSales: true });
  await admin.delete(`/companies/${b}`, { confirmName: 'Company B' });
  expect((await admin.get('/dashboard', today)).units).toMatchObject({ expected: 2, silent: [{ companyId: c }] });
});

test("targets show the progress of the range's last day and of its month so far", async () => {
  const { admin, a } = await networkWith(row({ total: '50.00' }), row({ date: '2025-03-02', total: '200.00' }));
  await admin.put('/targets', { companyId: a, span: 'day', amount: '40.00' });
  await admin.put('/targets', { companyId: a, span: 'month', amount: '1000.00' });
  expect((await admin.get('/dashboard', today)).targets).toMatchObject([
    { span: 'day', total: '50.00', progress: 1.25 },
    { span: 'month', from: '2025-03-01', to: TODAY, total: '250.00', progress: 0.25 },
  ]);
});
