import {
  dayCount,
  daysOf,
  divideRounded,
  monthOf,
  toMoney,
  type AnnualComparison,
  type DailyReport,
  type DateRange,
  type PeriodComparison,
  type PeriodReport,
} from '@ffm/models';
import type { Db } from '../../database/schema';
import type { CompanyScope, Filter } from '../../http/scope';
import { exact } from '../exact';
import { DailySales, emptyTally, type Tally } from '../rollups/daily-sales';
import { addTallies, deltaOf, figuresOf } from './figures';

export function yearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

function compare(a: Tally, b: Tally): PeriodComparison {
  return { a: figuresOf(a), b: figuresOf(b), delta: deltaOf(a.total, b.total) };
}

export async function annualComparison(
  db: Db,
  scope: CompanyScope,
  yearA: number,
  yearB: number,
): Promise<AnnualComparison> {
  const sales = await DailySales.load(db, scope.companyIds, [yearRange(yearA), yearRange(yearB)]);
  const byMonth = (year: number): Tally[] =>
    Array.from({ length: 12 }, (_, offset) => sales.sum(monthOf(yearRange(year).from, offset)));
  const [monthsA, monthsB] = [byMonth(yearA), byMonth(yearB)];
  const months = monthsA.map((a, index) => {
    const b = monthsB[index] ?? emptyTally();
    return { month: index + 1, a: toMoney(a.total), b: toMoney(b.total), delta: deltaOf(a.total, b.total) };
  });
  return { yearA, yearB, ...compare(addTallies(monthsA), addTallies(monthsB)), months };
}

export async function periodComparison(db: Db, filter: Filter, rangeB: DateRange): Promise<PeriodComparison> {
  const sales = await DailySales.load(db, filter.companyIds, [filter, rangeB]);
  return compare(sales.sum(filter), sales.sum(rangeB));
}

export async function periodReport(db: Db, filter: Filter): Promise<PeriodReport> {
  const sales = await DailySales.load(db, filter.companyIds, [filter]);
  const [tally, delivery] = [sales.sum(filter), sales.sumOf('delivery', filter)];
  return {
    ...figuresOf(tally),
    dailyAverage: toMoney(divideRounded(tally.total, dayCount(filter))),
    refunds: toMoney(sales.sumOf('refunds', filter)),
    channels: { counter: toMoney(exact(tally.total - delivery)), delivery: toMoney(delivery) },
  };
}

export async function dailyReport(db: Db, filter: Filter): Promise<DailyReport> {
  const tallies = (await DailySales.load(db, filter.companyIds, [], [filter])).byDay(filter);
  const days = daysOf(filter).map((date, index) => {
    const { total, tickets } = tallies[index] ?? emptyTally();
    return { date, total: toMoney(total), tickets };
  });
  return { ...figuresOf(addTallies(tallies)), days };
}
