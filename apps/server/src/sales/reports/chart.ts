import { addDays, dayCount, monthOf, toMoney, type Centavos, type DateRange, type SalesChart } from '@ffm/models';
import { sumOf } from '../exact';
import type { DailySales, Tally } from '../rollups/daily-sales';
import { HOURS_IN_DAY, NO_TIME_SLOT } from '../rollups/layout';
import type { Clock } from './baseline';
import type { Side } from './side';

const MAX_DAILY_POINTS = 92;

export function chartOf(sales: DailySales, current: Side, baseline: Side, now: Clock): SalesChart {
  return current.range.from === current.range.to
    ? hourlyChart(current, baseline, now)
    : calendarChart(sales, current.range, baseline.range, now);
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

/** Each point's baseline is the same number of days, as far into the baseline's range. */
function calendarChart(sales: DailySales, range: DateRange, baseline: DateRange, now: Clock): SalesChart {
  const [days, baselineDays] = [sales.byDay(range), sales.byDay(baseline)];
  const grain = days.length > MAX_DAILY_POINTS ? 'month' : 'day';
  const points: SalesChart['points'] = [];
  for (let start = 0; start < days.length;) {
    const date = addDays(range.from, start);
    const end = start + (grain === 'day' ? 1 : dayCount({ from: date, to: monthOf(date).to }));
    const totalIn = (tallies: Tally[]): Centavos => sumOf(tallies.slice(start, end), ({ total }) => total);
    const hasBaseline = start < baselineDays.length;
    points.push({
      date,
      hour: null,
      total: totalSoFar(totalIn(days), date <= now.date),
      baselineDate: hasBaseline ? addDays(baseline.from, start) : null,
      baselineTotal: hasBaseline ? toMoney(totalIn(baselineDays)) : null,
    });
    start = end;
  }
  return { grain, points, noTime: { total: toMoney(0), baselineTotal: toMoney(0) } };
}
