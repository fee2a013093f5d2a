import { dayCount, type Centavos, type DateRange } from '@ffm/models';
import type { Db } from '../../database/schema';
import { exact } from '../exact';
import { entryOf, knownEntry } from '../maps';
import { DAY_COLUMNS, monthPeriods, periodOf, SHEET_WIDTHS, type Period } from './layout';
import { loadSheets, type PackedSheet } from './read';
import { cellAt } from './sheet';

export interface Tally {
  total: Centavos;
  tickets: number;
}

type DayColumn = keyof typeof DAY_COLUMNS;

export function emptyTally(): Tally {
  return { total: 0, tickets: 0 };
}

/** A row is its day, then its cells. */
const ROW_LENGTH = SHEET_WIDTHS.days + 1;

/** The `days` sheets of some companies, read once and then added up in any way within the ranges that were loaded. */
export class DailySales {
  private constructor(private readonly months: PackedSheet[]) {}

  static async load(db: Db, companyIds: string[], ranges: DateRange[]): Promise<DailySales> {
    const periods = new Set(ranges.flatMap(monthsOf));
    return new DailySales(await loadSheets(db, companyIds, 'days', [...periods]));
  }

  sum(range: DateRange): Tally {
    const tally = emptyTally();
    this.visit(range, ({ view }, start, end) => addRows(tally, view, start, end));
    return tally;
  }

  sumOf(column: DayColumn, range: DateRange): number {
    let sum = 0;
    this.visit(range, ({ view }, start, end) => (sum = exact(sum + sumOfRows(view, start, end, DAY_COLUMNS[column]))));
    return sum;
  }

  /** Holds the companies that have a ticket or a refund in the range. */
  byCompany(range: DateRange): Map<string, Tally> {
    const tallies = new Map<string, Tally>();
    this.visit(range, ({ companyId, view }, start, end) =>
      addRows(entryOf(tallies, companyId, emptyTally), view, start, end),
    );
    return tallies;
  }

  /** A tally for every day of the range. */
  byDay(range: DateRange): Tally[] {
    const tallies = Array.from({ length: dayCount(range) }, emptyTally);
    const offsets = new Map(monthsOf(range).map((period) => [period, daysUntil(range, period)]));
    this.visit(range, ({ period, view }, start, end) => {
      const offset = knownEntry(offsets, period);
      for (let row = start; row < end; row += ROW_LENGTH) {
        const tally = tallies[offset + (cellAt(view, row) | 0)] as Tally;
        tally.total = exact(tally.total + cellAt(view, row + 1 + DAY_COLUMNS.total));
        tally.tickets += cellAt(view, row + 1 + DAY_COLUMNS.tickets);
      }
    });
    return tallies;
  }

  /** A tally for every month that the range touches. */
  byMonth(range: DateRange): Tally[] {
    const tallies = new Map(monthsOf(range).map((period) => [period, emptyTally()]));
    this.visit(range, ({ period, view }, start, end) => addRows(knownEntry(tallies, period), view, start, end));
    return [...tallies.values()];
  }

  /** Gives each sheet with the cells at which its rows within the range start and end. Rows are in day order. */
  private visit(range: DateRange, visitor: (month: PackedSheet, start: number, end: number) => void): void {
    const [from, to] = [periodOf(range.from), periodOf(range.to)];
    for (const month of this.months) {
      const { period, view } = month;
      if (period >= to || period + 31 < from) continue;
      let { start, end } = month;
      while (start < end && period + cellAt(view, start) < from) start += ROW_LENGTH;
      while (start < end && period + cellAt(view, end - ROW_LENGTH) > to) end -= ROW_LENGTH;
      if (start < end) visitor(month, start, end);
    }
  }
}

function sumOfRows(view: DataView, start: number, end: number, column: number): number {
  // No check: a month's rows cannot overflow, since each cell has a limit.
  let sum = 0;
  for (let cell = start + 1 + column; cell < end; cell += ROW_LENGTH) sum += cellAt(view, cell);
  return sum;
}

function addRows(tally: Tally, view: DataView, start: number, end: number): void {
  tally.total = exact(tally.total + sumOfRows(view, start, end, DAY_COLUMNS.total));
  tally.tickets += sumOfRows(view, start, end, DAY_COLUMNS.tickets);
}

function monthsOf({ from, to }: DateRange): Period[] {
  return monthPeriods(periodOf(from), periodOf(to));
}

/** From the range's first day to the eve of the month. */
function daysUntil({ from }: DateRange, month: Period): number {
  const eve = new Date(Date.UTC(Math.floor(month / 10_000), (month % 10_000) / 100 - 1, 0));
  return dayCount({ from, to: eve.toISOString().slice(0, 10) }) - 1;
}
