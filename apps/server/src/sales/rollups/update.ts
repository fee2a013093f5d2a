import { groupBy } from '@ffm/models';
import type { Db, Tables } from '../../database/schema';
import type { Writing } from '../../workers/tasks';
import {
  dayOfMonth,
  monthPeriod,
  SHEET_KINDS,
  SHEET_WIDTHS,
  yearPeriod,
  type DaySheets,
  type Period,
  type SheetKind,
} from './layout';
import { packedCells, Sheet } from './sheet';

export type RollupRow = Omit<Tables['sales_rollups'], 'network_id'>;

const EMPTY = Buffer.alloc(0);

export function loadRollups(db: Db, companyIds: string[], periods: Period[]): Promise<RollupRow[]> {
  return db
    .selectFrom('sales_rollups')
    .select(['company_id', 'period', 'kind', 'copied_days', 'cells'])
    .where('company_id', 'in', companyIds)
    .where('period', 'in', periods)
    .execute();
}

/**
 * The rows to write for one sheet of a company's month, given the changes in the order of their days. Sales of the
 * month's latest day touch only the month's own sheet, which keeps the feed cheap.
 */
export function rowsAfter(kind: SheetKind, changes: DaySheets[], stored: RollupRow[]): RollupRow[] {
  const [first, last] = [changes[0], changes.at(-1)];
  if (!first || !last) return [];
  const month = monthPeriod(first.period);
  const storedAt = (period: Period): RollupRow | undefined =>
    stored.find((row) => row.period === period && row.kind === kind);
  const { cells: monthCells = EMPTY, copied_days: copiedBefore = 0 } = storedAt(month) ?? {};
  const copiedAfter = kind === 'days' ? 0 : Math.max(copiedBefore, dayOfMonth(last.period) - 1);

  const rows: RollupRow[] = [];
  const changeSoFar = new Sheet(SHEET_WIDTHS[kind]);
  const pending = [...changes];
  const write = (period: Period, through: Period, cells: Uint8Array, copiedDays: number): void => {
    for (let next = pending[0]; next && next.period <= through; pending.shift(), next = pending[0])
      changeSoFar.addSheet(next[kind]);
    const sheet = new Sheet(changeSoFar.width).addPacked(packedCells(cells)).addSheet(changeSoFar);
    rows.push({ company_id: first.companyId, period, kind, copied_days: copiedDays, cells: sheet.pack() });
  };
  for (let day = Math.min(dayOfMonth(first.period), copiedBefore + 1); day <= copiedAfter; day++) {
    write(month + day, month + day, storedAt(month + day)?.cells ?? monthCells, 0);
  }
  write(month, last.period, monthCells, copiedAfter);
  return rows;
}

/** The `days` sheet of a company's year, after some changes within that year. */
export function yearRowAfter(companyId: string, year: Period, changes: DaySheets[], stored: RollupRow[]): RollupRow {
  const { cells = EMPTY } = stored.find((row) => row.period === year) ?? {};
  const sheet = new Sheet(SHEET_WIDTHS.days).addPacked(packedCells(cells));
  for (const { period, days } of changes) {
    sheet.addRows(days.rows().map(([, amounts]) => [monthPeriod(period) - year, amounts]));
  }
  return { company_id: companyId, period: year, kind: 'days', copied_days: 0, cells: sheet.pack() };
}

export async function updateRollups(
  { tx, insertMany }: Writing,
  networkId: string,
  changes: DaySheets[],
): Promise<void> {
  const inOrder = changes.toSorted((a, b) => a.period - b.period);
  for (const [month, ofMonth] of groupBy(inOrder, ({ period }) => monthPeriod(period))) {
    const changesByCompany = groupBy(ofMonth, ({ companyId }) => companyId);
    const year = yearPeriod(month);
    const loaded = groupBy(await loadRollups(tx, [...changesByCompany.keys()], [year, month]), (row) => row.company_id);

    for (const [companyId, ofCompany] of changesByCompany) {
      const stored: RollupRow[] = loaded.get(companyId) ?? [];
      const lastCopy = month + Math.max(0, ...stored.map((row) => row.copied_days));
      const firstChange = Math.min(...ofCompany.map(({ period }) => period));
      if (firstChange <= lastCopy) {
        const outdated = Array.from({ length: lastCopy - firstChange + 1 }, (_, index) => firstChange + index);
        stored.push(...(await loadRollups(tx, [companyId], outdated)));
      }
      const rows = SHEET_KINDS.flatMap((kind) => rowsAfter(kind, ofCompany, stored));
      rows.push(yearRowAfter(companyId, year, ofCompany, stored));
      await insertMany(
        'sales_rollups',
        rows.map((row) => ({ ...row, network_id: networkId })),
        {
          key: ['company_id', 'period', 'kind'],
          replace: ['copied_days', 'cells'],
        },
      );
    }
  }
}
