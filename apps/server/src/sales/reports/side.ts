import { addDays, type DateRange, type LocalDate } from '@ffm/models';
import type { Db } from '../../database/schema';
import type { CompanyScope } from '../../http/scope';
import { sumOf } from '../exact';
import type { DailySales, Tally } from '../rollups/daily-sales';
import { TERMINAL_COLUMNS } from '../rollups/layout';
import { readSheetsByCompany } from '../rollups/read';
import { sumOfColumns } from '../rollups/sheet';
import type { Cut } from './baseline';
import { addTallies } from './figures';

/** The sales of one day by hour. */
export class DayHours {
  private constructor(private readonly terminalsByCompany: [companyId: string, cells: number[][]][]) {}

  static async load(db: Db, scope: CompanyScope, date: LocalDate): Promise<DayHours> {
    const sheets = await readSheetsByCompany(db, { ...scope, from: date, to: date }, 'terminals');
    return new DayHours([...sheets].map(([companyId, sheet]) => [companyId, sheet.rows().map(([, cells]) => cells)]));
  }

  totalIn(slot: number): number {
    return sumOf(this.terminalsByCompany, ([, terminals]) =>
      sumOf(terminals, (cells) => cells[TERMINAL_COLUMNS.totals + slot] ?? 0),
    );
  }

  byCompanyBefore(hour: number): [companyId: string, tally: Tally][] {
    return this.terminalsByCompany.map(([companyId, terminals]) => {
      const before = (firstColumn: number): number =>
        sumOf(terminals, (cells) => sumOfColumns(cells, firstColumn, hour));
      return [companyId, { total: before(TERMINAL_COLUMNS.totals), tickets: before(TERMINAL_COLUMNS.tickets) }];
    });
  }
}

/** The dashboard's range or its baseline. */
export interface Side {
  range: DateRange;
  /** Each company's sales up to the cut. */
  compared: Map<string, Tally>;
  /** Loaded when the range is one day, or is cut within a day. */
  hours?: DayHours;
}

/** The days of the range that the cut leaves whole. */
export function wholeDaysOf({ from, to }: DateRange, cut: Cut): DateRange {
  if (!cut) return { from, to };
  return { from, to: cut.hour === null ? cut.date : addDays(cut.date, -1) };
}

/** `cut` is given as a day of this side's own range. */
export async function loadSide(
  db: Db,
  scope: CompanyScope,
  sales: DailySales,
  range: DateRange,
  cut: Cut,
): Promise<Side> {
  const compared = sales.byCompany(wholeDaysOf(range, cut));
  if (!cut || cut.hour === null) {
    const hours = range.from === range.to ? await DayHours.load(db, scope, range.from) : undefined;
    return { range, hours, compared };
  }
  const hours = await DayHours.load(db, scope, cut.date);
  for (const [companyId, onLastDay] of hours.byCompanyBefore(cut.hour)) {
    const before = compared.get(companyId);
    compared.set(companyId, before ? addTallies([before, onLastDay]) : onLastDay);
  }
  return { range, hours, compared };
}
