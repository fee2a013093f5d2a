import { dayCount, type Centavos, type DateRange } from '@ffm/models';
import type { Db } from '../../database/schema';
import { exact } from '../exact';
import { entryOf } from '../maps';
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

const ROW_LENGTH = SHEET_WIDTHS.days + 1;

/** The `days` sheets of some companies, read once and then added up in any way within the ranges that were loaded. */
export class DailySales {
  private constructor(private readonly months: CompanyMonth[]) {}

  static async load(db: Db, companyIds: string[], ranges: DateRange[]): Promise<DailySales> {
    const periods = new Set(ranges.flatMap(({ from, to }) => monthPeriods(periodOf(from), periodOf(to))));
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
    this.addUp(range, () => () => tally);
    return tally;
  }

  /** A company with no sales in the range may be left out. */
  byCompany(range: DateRange): Map<string, DayTally> {
    const tallies = new Map<string, DayTally>();
    this.addUp(range, ({ companyId }) => {
      const tally = entryOf(tallies, companyId, emptyTally);
      return () => tally;
    });
    return tallies;
  }

  /** A tally for every day of the range. */
  byDay(range: DateRange): DayTally[] {
    const tallies = Array.from({ length: dayCount(range) }, emptyTally);
    const offsets = new Map<Period, number>();
    this.addUp(range, ({ period }) => {
      const offset = entryOf(offsets, period, () => daysUntil(range, period));
      return (day) => tallies[offset + day] ?? emptyTally();
    });
    return tallies;
  }

  /** A tally for every month that the range touches. */
  byMonth(range: DateRange): DayTally[] {
    const periods = monthPeriods(periodOf(range.from), periodOf(range.to));
    const tallies = new Map(periods.map((period) => [period, emptyTally()]));
    this.addUp(range, ({ period }) => {
      const tally = entryOf(tallies, period, emptyTally);
      return () => tally;
    });
    return [...tallies.values()];
  }

  private addUp(range: DateRange, targetIn: (month: CompanyMonth) => (day: number) => DayTally): void {
    const [from, to] = [periodOf(range.from), periodOf(range.to)];
    for (const month of this.months) {
      const { period, view, length } = month;
      if (period >= to || period + 31 < from) continue;
      const tallyOn = targetIn(month);
      for (let row = 0; row < length; row += ROW_LENGTH) {
        const day = cellAt(view, row) | 0;
        if (period + day < from || period + day > to) continue;
        const tally = tallyOn(day);
        tally.total = exact(tally.total + cellAt(view, row + 1 + DAY_COLUMNS.total));
        tally.tickets += cellAt(view, row + 1 + DAY_COLUMNS.tickets);
        tally.records += cellAt(view, row + 1 + DAY_COLUMNS.records);
        tally.untimed += cellAt(view, row + 1 + DAY_COLUMNS.untimed);
        tally.refunds = exact(tally.refunds + cellAt(view, row + 1 + DAY_COLUMNS.refunds));
        tally.delivery = exact(tally.delivery + cellAt(view, row + 1 + DAY_COLUMNS.delivery));
      }
    }
  }
}

/** From the range's first day to the eve of the month. */
function daysUntil({ from }: DateRange, month: Period): number {
  const eve = new Date(Date.UTC(Math.floor(month / 10_000), (month % 10_000) / 100 - 1, 0));
  return dayCount({ from, to: eve.toISOString().slice(0, 10) }) - 1;
}
