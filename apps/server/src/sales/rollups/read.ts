import { groupBy } from '@ffm/models';
import { sql } from 'kysely';
import { joinedBytes } from '../../database/joined-values';
import type { Db } from '../../database/schema';
import type { Filter } from '../../http/scope';
import { entryOf } from '../maps';
import {
  dayOfMonth,
  daysInMonth,
  monthPeriod,
  monthPeriods,
  periodOf,
  SHEET_WIDTHS,
  type Period,
  type RunningKind,
  type SheetKind,
} from './layout';
import { CELL_BYTES, packedCells, Sheet, type PackedCells } from './sheet';

export interface PackedSheet extends PackedCells {
  companyId: string;
  period: Period;
}

/** Lists the rows as a JSON array does, in the order in which their cells are joined. */
const contents = sql<string | null>`string_agg('"' || company_id || '",' || period || ',' || length(cells), ',')`;

export async function loadSheets(
  db: Db,
  companyIds: string[],
  kind: SheetKind,
  periods: Period[],
): Promise<PackedSheet[]> {
  const joined = await db
    .selectFrom('sales_rollups')
    .select([contents.as('contents'), joinedBytes(db, 'cells').as('cells')])
    .where('company_id', 'in', companyIds)
    .where('period', 'in', periods)
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
  const { view } = packedCells(joined.cells ?? new Uint8Array());
  const listed = JSON.parse(`[${joined.contents ?? ''}]`) as (string | number)[];

  const sheets: PackedSheet[] = [];
  for (let index = 0, start = 0; index < listed.length; index += 3) {
    const end = start + (listed[index + 2] as number) / CELL_BYTES;
    sheets.push({ companyId: listed[index] as string, period: listed[index + 1] as Period, view, start, end });
    start = end;
  }
  return sheets;
}

/** A day with no copy of its own stands where its month does. */
function asOf(day: Period, month: PackedSheet, sheets: PackedSheet[]): PackedSheet {
  return sheets.find(({ period }) => period === day) ?? month;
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
  const end = dayOfMonth(to) < daysInMonth(to) ? to : undefined;
  const loaded = await loadSheets(db, filter.companyIds, kind, [
    ...months,
    ...[eve, end].filter((day) => day !== undefined),
  ]);

  for (const [companyId, sheets] of groupBy(loaded, (sheet) => sheet.companyId)) {
    const sum = sheetOf(companyId);
    for (const month of sheets) {
      if (dayOfMonth(month.period) > 0) continue;
      sum.addPacked(end && monthPeriod(end) === month.period ? asOf(end, month, sheets) : month);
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
