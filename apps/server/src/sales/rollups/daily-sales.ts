import { dayCount, type Centavos, type DateRange } from '@ffm/models';
import type { Db } from '../../database/schema';
import { exact } from '../exact';
import { entryOf, knownEntry } from '../maps';
import { DAY_COLUMNS, monthPeriods, periodOf, SHEET_WIDTHS, type Period } from './layout';
import { loadSheets } from './read';
import { cellAt, cellCount, viewOf } from './sheet';

export interface Tally {
  total: Centavos;
  tickets: number;
}

export type DayTally = Record<keyof typeof DAY_COLUMNS, number>;

export function emptyTally(): DayTally {
  return { total: 0, tickets: 0, records: 0, untimed: 0, refunds: 0, delivery: 0 };
}

interface CompanyMonth {
  companyId: string;
  period: Period;
  view: DataView;
  length: number;
}

/** A row is its day, then its cells. */
const ROW_LENGTH = SHEET_WIDTHS.days + 1;

/** The `days` sheets of some companies, read once and then added up in any way within the ranges that were loaded. */
export class DailySales {
  private constructor(private readonly months: CompanyMonth[]) {}

  static async load(db: Db, companyIds: string[], ranges: DateRange[]): Promise<DailySales> {
    const periods = new Set(ranges.flatMap(monthsOf));
    const sheets = await loadSheets(db, companyIds, 'days', [...periods]);
    return new DailySales(
      sheets.map(({ companyId, period, cells }) => ({
        companyId,
        period,
        view: viewOf(cells),
        length: cellCount(cells),
      })),
    );
  }

  sum(range: DateRange): DayTally {
    const tally = emptyTally();
    this.visit(range, ({ view }, start, end) => addRows(tally, view, start, end));
    return tally;
  }

  /** A company with no sales in the range may be left out. */
  byCompany(range: DateRange): Map<string, DayTally> {
    const tallies = new Map<string, DayTally>();
    this.visit(range, ({ companyId, view }, start, end) =>
      addRows(entryOf(tallies, companyId, emptyTally), view, start, end),
    );
    return tallies;
  }

  /** A tally for every day of the range. */
  byDay(range: DateRange): Tally[] {
    const tallies = Array.from({ length: dayCount(range) }, () => ({ total: 0, tickets: 0 }));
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
  byMonth(range: DateRange): DayTally[] {
    const tallies = new Map(monthsOf(range).map((period) => [period, emptyTally()]));
    this.visit(range, ({ period, view }, start, end) => addRows(knownEntry(tallies, period), view, start, end));
    return [...tallies.values()];
  }

  /** Gives each sheet with the cells at which its rows within the range start and end. Rows are in day order. */
  private visit(range: DateRange, visitor: (month: CompanyMonth, start: number, end: number) => void): void {
    const [from, to] = [periodOf(range.from), periodOf(range.to)];
    for (const month of this.months) {
      const { period, view, length } = month;
      if (period >= to || period + 31 < from) continue;
      let start = 0;
      let end = length;
      while (start < end && period + cellAt(view, start) < from) start += ROW_LENGTH;
      while (start < end && period + cellAt(view, end - ROW_LENGTH) > to) end -= ROW_LENGTH;
      visitor(month, start, end);
    }
  }
}

function addRows(tally: DayTally, view: DataView, start: number, end: number): void {
  let { total, tickets, records, untimed, refunds, delivery } = tally;
  for (let row = start; row < end; row += ROW_LENGTH) {
    total = exact(total + cellAt(view, row + 1 + DAY_COLUMNS.total));
    tickets += cellAt(view, row + 1 + DAY_COLUMNS.tickets);
    records += cellAt(view, row + 1 + DAY_COLUMNS.records);
    untimed += cellAt(view, row + 1 + DAY_COLUMNS.untimed);
    refunds = exact(refunds + cellAt(view, row + 1 + DAY_COLUMNS.refunds));
    delivery = exact(delivery + cellAt(view, row + 1 + DAY_COLUMNS.delivery));
  }
  tally.total = total;
  tally.tickets = tickets;
  tally.records = records;
  tally.untimed = untimed;
  tally.refunds = refunds;
  tally.delivery = delivery;
}

function monthsOf({ from, to }: DateRange): Period[] {
  return monthPeriods(periodOf(from), periodOf(to));
}

/** From the range's first day to the eve of the month. */
function daysUntil({ from }: DateRange, month: Period): number {
  const eve = new Date(Date.UTC(Math.floor(month / 10_000), (month % 10_000) / 100 - 1, 0));
  return dayCount({ from, to: eve.toISOString().slice(0, 10) }) - 1;
}
