import { dayCount, type Centavos, type DateRange } from '@ffm/models';
import type { Db } from '../../database/schema';
import { exact } from '../exact';
import { entryOf, knownEntry } from '../maps';
import {
  DAY_COLUMNS,
  dayOfMonth,
  daysInMonth,
  monthPeriod,
  monthPeriods,
  periodOf,
  SHEET_WIDTHS,
  yearPeriod,
  type Period,
} from './layout';
import { loadDaySheets, type PackedSheet } from './read';
import { cellAt } from './sheet';

export interface Tally {
  total: Centavos;
  tickets: number;
}

type DayColumn = keyof typeof DAY_COLUMNS;

export function emptyTally(): Tally {
  return { total: 0, tickets: 0 };
}

/** A row is its key, then its cells. */
const ROW_LENGTH = SHEET_WIDTHS.days + 1;

/** A run of rows, by their keys, in the `days` sheet of a month or of a year. */
interface Run {
  period: Period;
  first: number;
  last: number;
}

function runsOfDays(range: DateRange): Run[] {
  const [from, to] = [periodOf(range.from), periodOf(range.to)];
  return monthPeriods(from, to).map((period) => ({
    period,
    first: period === monthPeriod(from) ? dayOfMonth(from) : 1,
    last: period === monthPeriod(to) ? dayOfMonth(to) : daysInMonth(period),
  }));
}

/** Whole months come from their year's sheet, so a range of any length takes the days of two months at most. */
function fewestRuns(range: DateRange): Run[] {
  const runs: Run[] = [];
  for (const days of runsOfDays(range)) {
    const year = yearPeriod(days.period);
    const [key, previous] = [days.period - year, runs.at(-1)];
    if (days.first > 1 || days.last < daysInMonth(days.period)) runs.push(days);
    else if (previous?.period === year) previous.last = key;
    else runs.push({ period: year, first: key, last: key });
  }
  return runs;
}

/** The `days` sheets of some companies, read at once and then added up. Only the loaded ranges can be asked for. */
export class DailySales {
  private constructor(private readonly sheets: Map<Period, PackedSheet[]>) {}

  /** Takes the ranges that will be added up whole, and those that are wanted day by day. */
  static async load(db: Db, companyIds: string[], whole: DateRange[], byDay: DateRange[] = []): Promise<DailySales> {
    const runs = [...whole.flatMap(fewestRuns), ...byDay.flatMap(runsOfDays)];
    const sheets = new Map(runs.map(({ period }): [Period, PackedSheet[]] => [period, []]));
    for (const sheet of await loadDaySheets(db, companyIds, [...sheets.keys()])) {
      knownEntry(sheets, sheet.period).push(sheet);
    }
    return new DailySales(sheets);
  }

  sum(range: DateRange): Tally {
    const tally = emptyTally();
    this.visit(fewestRuns(range), ({ view }, start, end) => addRows(tally, view, start, end));
    return tally;
  }

  sumOf(column: DayColumn, range: DateRange): number {
    let sum = 0;
    this.visit(fewestRuns(range), ({ view }, start, end) => {
      sum = exact(sum + sumOfRows(view, start, end, DAY_COLUMNS[column]));
    });
    return sum;
  }

  /** Holds the companies that have a ticket or a refund in the range. */
  byCompany(range: DateRange): Map<string, Tally> {
    const tallies = new Map<string, Tally>();
    this.visit(fewestRuns(range), ({ companyId, view }, start, end) =>
      addRows(entryOf(tallies, companyId, emptyTally), view, start, end),
    );
    return tallies;
  }

  /** A tally for every day of the range. */
  byDay(range: DateRange): Tally[] {
    const tallies = Array.from({ length: dayCount(range) }, emptyTally);
    let daysBefore = 0;
    for (const run of runsOfDays(range)) {
      const offset = daysBefore - run.first;
      this.visit([run], ({ view }, start, end) => {
        for (let row = start; row < end; row += ROW_LENGTH) {
          const tally = tallies[offset + (cellAt(view, row) | 0)] as Tally;
          tally.total = exact(tally.total + cellAt(view, row + 1 + DAY_COLUMNS.total));
          tally.tickets += cellAt(view, row + 1 + DAY_COLUMNS.tickets);
        }
      });
      daysBefore += run.last - run.first + 1;
    }
    return tallies;
  }

  /** Gives each sheet with the cells at which its rows within a run start and end. Rows are in key order. */
  private visit(runs: Run[], visitor: (sheet: PackedSheet, start: number, end: number) => void): void {
    for (const { period, first, last } of runs) {
      for (const sheet of knownEntry(this.sheets, period)) {
        let { start, end } = sheet;
        while (start < end && cellAt(sheet.view, start) < first) start += ROW_LENGTH;
        while (start < end && cellAt(sheet.view, end - ROW_LENGTH) > last) end -= ROW_LENGTH;
        if (start < end) visitor(sheet, start, end);
      }
    }
  }
}

function sumOfRows(view: DataView, start: number, end: number, column: number): number {
  // No check: the rows of one sheet cannot overflow, since each cell has a limit.
  let sum = 0;
  for (let cell = start + 1 + column; cell < end; cell += ROW_LENGTH) sum += cellAt(view, cell);
  return sum;
}

function addRows(tally: Tally, view: DataView, start: number, end: number): void {
  tally.total = exact(tally.total + sumOfRows(view, start, end, DAY_COLUMNS.total));
  tally.tickets += sumOfRows(view, start, end, DAY_COLUMNS.tickets);
}
