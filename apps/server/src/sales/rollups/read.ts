import { groupBy, monthOf } from '@ffm/models';
import type { Db } from '../../database/schema';
import type { Filter } from '../../http/scope';
import { entryOf } from '../maps';
import {
  dayOfMonth,
  monthPeriod,
  monthPeriods,
  periodOf,
  SHEET_WIDTHS,
  type Period,
  type RunningKind,
  type SheetKind,
} from './layout';
import { Sheet } from './sheet';

export interface PackedSheet {
  companyId: string;
  period: Period;
  cells: Uint8Array;
}

export function loadSheets(db: Db, companyIds: string[], kind: SheetKind, periods: Period[]): Promise<PackedSheet[]> {
  return db
    .selectFrom('sales_rollups')
    .select(['company_id as companyId', 'period', 'cells'])
    .where('company_id', 'in', companyIds)
    .where('period', 'in', periods)
    .where('kind', '=', kind)
    .execute();
}

/** A day with no copy of its own stands where its month does. */
function asOf(day: Period, month: PackedSheet, sheets: PackedSheet[]): Uint8Array {
  return (sheets.find(({ period }) => period === day) ?? month).cells;
}

/** Adds each company's part of the filter's range to the sheet that `sheetOf` gives for it. */
async function addRange(
  db: Db,
  filter: Filter,
  kind: RunningKind,
  sheetOf: (companyId: string) => Sheet,
): Promise<void> {
  const [from, to] = [periodOf(filter.from), periodOf(filter.to)];
  const months = monthPeriods(from, to);
  const eve = dayOfMonth(from) > 1 ? from - 1 : undefined;
  const end = filter.to < monthOf(filter.to).to ? to : undefined;
  const loaded = await loadSheets(db, filter.companyIds, kind, [
    ...months,
    ...[eve, end].filter((day) => day !== undefined),
  ]);

  for (const [companyId, sheets] of groupBy(loaded, (sheet) => sheet.companyId)) {
    const sum = sheetOf(companyId);
    for (const month of sheets) {
      if (dayOfMonth(month.period) > 0) continue;
      sum.addPacked(end && monthPeriod(end) === month.period ? asOf(end, month, sheets) : month.cells);
      if (eve && monthPeriod(eve) === month.period) sum.addPacked(asOf(eve, month, sheets), -1);
    }
  }
}

/** The filter's range, over all of its companies. */
export async function readSheet(db: Db, filter: Filter, kind: RunningKind): Promise<Sheet> {
  const sheet = new Sheet(SHEET_WIDTHS[kind]);
  await addRange(db, filter, kind, () => sheet);
  return sheet;
}

export async function readSheetsByCompany(db: Db, filter: Filter, kind: RunningKind): Promise<Map<string, Sheet>> {
  const sheets = new Map<string, Sheet>();
  await addRange(db, filter, kind, (companyId) => entryOf(sheets, companyId, () => new Sheet(SHEET_WIDTHS[kind])));
  return sheets;
}
