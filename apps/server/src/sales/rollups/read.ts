import { sql, type SelectQueryBuilder } from 'kysely';
import { joinedBytes } from '../../database/joined-values';
import type { Db, Tables } from '../../database/schema';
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
import { CELL_BYTES, packedCells, Sheet, type PackedCells } from './sheet';

export interface PackedSheet extends PackedCells {
  companyId: string;
  period: Period;
}

type SheetsQuery = SelectQueryBuilder<Tables, 'sales_rollups', { contents: string | null; cells: Uint8Array | null }>;

/** Lists the rows as a JSON array does, in the order in which their cells are joined. */
const contents = sql<string | null>`string_agg('"' || company_id || '",' || period || ',' || length(cells), ',')`;

function selectSheets(db: Db, companyIds: string[], kind: SheetKind, periods: Period[]): SheetsQuery {
  return db
    .selectFrom('sales_rollups')
    .select([contents.as('contents'), joinedBytes(db, 'cells').as('cells')])
    .where('company_id', 'in', companyIds)
    .where('period', 'in', periods)
    .where('kind', '=', kind);
}

async function sheetsOf(query: SheetsQuery): Promise<PackedSheet[]> {
  const joined = await query.executeTakeFirstOrThrow();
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

export function loadDaySheets(db: Db, companyIds: string[], periods: Period[]): Promise<PackedSheet[]> {
  return sheetsOf(selectSheets(db, companyIds, 'days', periods));
}

/** Adds each company's part of the filter's range to the sheet that `sheetOf` gives for it. */
async function addRange(
  db: Db,
  filter: Filter,
  kind: RunningKind,
  sheetOf: (companyId: string) => Sheet,
): Promise<void> {
  const [from, to] = [periodOf(filter.from), periodOf(filter.to)];
  const eves = dayOfMonth(from) > 1 ? [from - 1] : [];
  // A day with no copy of its own stands where its month does. So the last month counts only if the last day has no
  // copy to take its place, and the first only if the eve has one, since otherwise all of it was sold before the range.
  const query = selectSheets(db, filter.companyIds, kind, [...eves, ...monthPeriods(from, to), to]).where(
    sql<boolean>`(period <> ${monthPeriod(to)} or copied_days < ${dayOfMonth(to)})
      and (period <> ${monthPeriod(from)} or copied_days >= ${dayOfMonth(from) - 1})`,
  );
  for (const sheet of await sheetsOf(query)) {
    sheetOf(sheet.companyId).addPacked(sheet, sheet.period === eves[0] ? -1 : 1);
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
