import {
  addDays,
  dayCount,
  daysOf,
  monthOf,
  toMoney,
  type Centavos,
  type DateRange,
  type SalesChart,
} from '@ffm/models';
import type { DailySales } from '../rollups/daily-sales';
import { HOURS_IN_DAY, NO_TIME_SLOT } from '../rollups/layout';
import { earlierOf, type Clock } from './baseline';
import type { Side } from './side';

const MAX_DAILY_POINTS = 92;

/** The days of a monthly point, and as many days as far into the baseline. */
type MonthSpan = [days: DateRange, ofBaseline: DateRange];

/** A range that is drawn by month has a baseline of its own length. One that is not has no spans. */
export function monthSpansOf(range: DateRange, baseline: DateRange): MonthSpan[] {
  if (dayCount(range) <= MAX_DAILY_POINTS) return [];
  const shift = dayCount({ from: range.from, to: baseline.from }) - 1;
  const spans: MonthSpan[] = [];
  for (let from = range.from; from <= range.to;) {
    const to = earlierOf(monthOf(from).to, range.to);
    spans.push([
      { from, to },
      { from: addDays(from, shift), to: addDays(to, shift) },
    ]);
    from = addDays(to, 1);
  }
  return spans;
}

/** `sales` holds the spans or, where there are none, both sides day by day. */
export function chartOf(sales: DailySales, current: Side, baseline: Side, spans: MonthSpan[], now: Clock): SalesChart {
  if (current.range.from === current.range.to) return hourlyChart(current, baseline, now);
  const noTime = { total: toMoney(0), baselineTotal: toMoney(0) };
  return spans.length > 0
    ? { grain: 'month', points: monthlyPoints(sales, spans, now), noTime }
    : { grain: 'day', points: dailyPoints(sales, current.range, baseline.range, now), noTime };
}

/** A till whose clock is ahead has sales in the future, and those are still drawn. */
function totalSoFar(total: Centavos, hasCome: boolean): string | null {
  return hasCome || total !== 0 ? toMoney(total) : null;
}

function hourlyChart(current: Side, baseline: Side, now: Clock): SalesChart {
  const totalIn = ({ hours }: Side, slot: number): Centavos => hours?.totalIn(slot) ?? 0;
  const date = current.range.from;
  const points = Array.from({ length: HOURS_IN_DAY }, (_, hour) => ({
    date,
    hour,
    total: totalSoFar(totalIn(current, hour), date < now.date || (date === now.date && hour <= now.hour)),
    baselineDate: baseline.range.from,
    baselineTotal: toMoney(totalIn(baseline, hour)),
  }));
  const noTime = {
    total: toMoney(totalIn(current, NO_TIME_SLOT)),
    baselineTotal: toMoney(totalIn(baseline, NO_TIME_SLOT)),
  };
  return { grain: 'hour', points, noTime };
}

/** A shorter month leaves the last days with no baseline. */
function dailyPoints(sales: DailySales, range: DateRange, baseline: DateRange, now: Clock): SalesChart['points'] {
  const [days, baselineDays, baselineDates] = [sales.byDay(range), sales.byDay(baseline), daysOf(baseline)];
  return daysOf(range).map((date, index) => {
    const ofBaseline = baselineDays[index];
    return {
      date,
      hour: null,
      total: totalSoFar(days[index]?.total ?? 0, date <= now.date),
      baselineDate: baselineDates[index] ?? null,
      baselineTotal: ofBaseline ? toMoney(ofBaseline.total) : null,
    };
  });
}

function monthlyPoints(sales: DailySales, spans: MonthSpan[], now: Clock): SalesChart['points'] {
  return spans.map(([days, ofBaseline]) => ({
    date: days.from,
    hour: null,
    total: totalSoFar(sales.sum(days).total, days.from <= now.date),
    baselineDate: ofBaseline.from,
    baselineTotal: toMoney(sales.sum(ofBaseline).total),
  }));
}
