import { groupBy } from '@ffm/models';
import type { Db } from '../database/schema';
import { DaySheets, monthPeriod, periodOf, SHEET_KINDS, yearPeriod, type Period } from './rollups/layout';
import { loadRollups, rowsAfter, yearRowAfter } from './rollups/update';
import { countedClaims, factsOf, loadClaims, onDay } from './store/claims';
import { SalesDay, type DayRow } from './store/days';

const DAY_FIGURES = ['claims', 'records', 'last_second', 'sources', 'source_count'] as const;
const DAYS_OF_MONTH = Array.from({ length: 32 }, (_, day) => day);

/** Recomputes every rollup from the raw sales, a company's month at a time. Give it one snapshot of the database. */
export async function findRollupMismatches(db: Db): Promise<string[]> {
  const mismatches: string[] = [];
  for (const { id: companyId } of await db.selectFrom('companies').select('id').execute()) {
    const days = await db
      .selectFrom('sales_days')
      .selectAll()
      .where('company_id', '=', companyId)
      .orderBy('date')
      .execute();
    const daysByMonth = groupBy(days, (day) => monthPeriod(periodOf(day.date)));
    const stored = await db
      .selectFrom('sales_rollups')
      .select('period')
      .distinct()
      .where('company_id', '=', companyId)
      .execute();
    const periods = new Set([...daysByMonth.keys(), ...stored.map(({ period }) => monthPeriod(period))]);
    for (const [year, ofYear] of groupBy([...periods], yearPeriod)) {
      const months = ofYear.filter((period) => period !== year);
      for (const what of await faultsInYear(db, companyId, year, months, daysByMonth)) {
        mismatches.push(`Company ${companyId}: ${what} differs from its sales`);
      }
    }
  }
  return [...mismatches, ...(await findStraySales(db))];
}

async function recount(db: Db, { company_id, date, network_id, key }: DayRow): Promise<SalesDay> {
  const day = SalesDay.empty({ company_id, date, network_id, key });
  const claims = await loadClaims(db, network_id, onDay(key));
  day.claims = claims.length;
  for (const claim of countedClaims(claims)) day.count(claim.source, factsOf(claim), 1);
  return day;
}

async function faultsInYear(
  db: Db,
  companyId: string,
  year: Period,
  months: Period[],
  daysByMonth: Map<Period, DayRow[]>,
): Promise<string[]> {
  const faults: string[] = [];
  const changes: DaySheets[] = [];
  for (const month of months) {
    const ofMonth: DaySheets[] = [];
    for (const stored of daysByMonth.get(month) ?? []) {
      const day = await recount(db, stored);
      const row = day.toRow();
      if (DAY_FIGURES.some((figure) => row[figure] !== stored[figure])) faults.push(`the summary of ${stored.date}`);
      if (day.change) ofMonth.push(day.change);
    }
    faults.push(...(await faultsInMonth(db, companyId, month, ofMonth)));
    changes.push(...ofMonth);
  }
  const [stored] = await loadRollups(db, [companyId], [year]);
  const { cells } = yearRowAfter(companyId, year, changes, []);
  if (Buffer.compare(cells, stored?.cells ?? Buffer.alloc(0)) !== 0) faults.push(`the days rollup of ${year}`);
  return faults;
}

async function faultsInMonth(db: Db, companyId: string, month: Period, days: DaySheets[]): Promise<string[]> {
  const faults: string[] = [];
  // An empty change after the last day there can be makes a running total for every day.
  const changes = [...days, new DaySheets(companyId, month + DAYS_OF_MONTH.length)];
  const stored = await loadRollups(
    db,
    [companyId],
    DAYS_OF_MONTH.map((day) => month + day),
  );
  for (const kind of SHEET_KINDS) {
    const sheets = new Map(stored.filter((row) => row.kind === kind).map((row) => [row.period, row]));
    const { cells: monthCells = Buffer.alloc(0), copied_days: copiedDays = 0 } = sheets.get(month) ?? {};
    for (const { period, cells } of rowsAfter(kind, changes, [])) {
      const isInPlace = period === month || sheets.has(period) === period - month <= copiedDays;
      if (!isInPlace || Buffer.compare(cells, sheets.get(period)?.cells ?? monthCells) !== 0) {
        faults.push(`the ${kind} rollup of ${period}`);
      }
    }
  }
  return faults;
}

/** Raw rows that belong to no day would be in no report. */
async function findStraySales(db: Db): Promise<string[]> {
  const raw = await db
    .selectFrom('sales')
    .select(({ fn }) => ['network_id', fn.countAll<number>().as('rows')])
    .groupBy('network_id')
    .execute();
  const onDays = await db
    .selectFrom('sales_days')
    .select(({ fn }) => ['network_id', fn.sum<number>('claims').as('rows')])
    .groupBy('network_id')
    .execute();
  const expected = new Map(onDays.map((row) => [row.network_id, row.rows]));
  return raw
    .filter((row) => row.rows !== expected.get(row.network_id))
    .map((row) => `Network ${row.network_id}: some sales belong to no day`);
}
