import { addDays, dayCount, daysOf, toMoney } from '@ffm/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createNetwork } from '../../../test/client';
import { row, salesFile } from '../../../test/sales';
import { useTestServer } from '../../../test/server';
import { counterpartOf } from './baseline';
import { dashboardReport } from './dashboard';

const server = useTestServer();

const FIRST_DAY = '2023-10-01';
const DAYS = daysOf({ from: FIRST_DAY, to: '2025-03-31' });

/** Each day sells one centavo more than the day before, at noon. */
const soldIn = (from, to) => toMoney(DAYS.reduce((sum, day, i) => (day >= from && day <= to ? sum + i + 1 : sum), 0));

test('the dashboard of any range, at any moment, is a plain sum of its days', async () => {
  const { admin, a } = await createNetwork(server.url);
  await admin.importFiles(
    'sales',
    salesFile(...DAYS.map((date, index) => row({ date, time: '12:00', total: toMoney(index + 1) }))),
  );
  const scope = { networkId: admin.networkId, timeZone: 'UTC', companyIds: [a] };
  const day = fc.nat(DAYS.length).map((days) => addDays(FIRST_DAY, days));
  const start = fc.oneof(
    day,
    day.map((date) => `${date.slice(0, 8)}01`),
  );
  const length = fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 85, max: 400 }));

  const property = fc.asyncProperty(start, length, day, fc.constantFrom(0, 9), async (from, days, today, hour) => {
    const filter = { ...scope, from, to: addDays(from, days) };
    const at = Date.parse(`${today}T0${hour}:30:00Z`);
    const { total, baseline, chart } = await dashboardReport(server.services.db, filter, at);
    expect(total).toBe(soldIn(from, filter.to));

    const { date: cutDate = filter.to, hour: cutHour = null } = baseline.cut ?? {};
    const lastCompared = cutHour === null ? cutDate : addDays(cutDate, -1);
    expect(baseline.current.total).toBe(soldIn(from, lastCompared));
    expect(baseline.previous.total).toBe(soldIn(baseline.from, counterpartOf(lastCompared, filter, baseline)));

    chart.points.forEach(({ date, total, baselineDate, baselineTotal }, index) => {
      const to = addDays(chart.points[index + 1]?.date ?? addDays(filter.to, 1), -1);
      expect(total ?? '0.00').toBe(soldIn(date, to));
      if (baselineDate === null) return;
      expect(baselineDate).toBe(counterpartOf(date, filter, baseline));
      expect(baselineTotal).toBe(soldIn(baselineDate, addDays(baselineDate, dayCount({ from: date, to }) - 1)));
    });
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
