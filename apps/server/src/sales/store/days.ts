import { groupBy, type Centavos, type LocalDate } from '@ffm/models';
import type { Db, Tables } from '../../database/schema';
import type { Writing } from '../../workers/tasks';
import { exact, sumOf } from '../exact';
import type { IncomingSale } from '../incoming';
import { distinct, entryOf } from '../maps';
import { DaySheets, periodOf } from '../rollups/layout';
import { updateRollups } from '../rollups/update';
import { countedClaims, loadClaims, onDay, type SaleFacts, type StoredClaim } from './claims';
import { nextKey } from './keys';

export type DayRow = Tables['sales_days'];

export type SourceTally = [source: string, records: number, total: Centavos];

/** One company's day, and what a write does to it. */
export class SalesDay {
  readonly key: number;
  readonly companyId: string;
  readonly date: LocalDate;
  readonly sources: SourceTally[];
  claims: number;
  lastSecond: number | null;
  /** Set when the day's last sale goes, so that the one before it must be found. */
  lostLastSale = false;
  change?: DaySheets;
  /** By how much the write raises the day's total. */
  gain = 0;

  constructor(readonly stored: DayRow) {
    this.key = stored.key;
    this.companyId = stored.company_id;
    this.date = stored.date;
    this.sources = JSON.parse(stored.sources);
    this.claims = stored.claims;
    this.lastSecond = stored.last_second;
  }

  static empty(day: Pick<DayRow, 'company_id' | 'date' | 'network_id' | 'key'>): SalesDay {
    return new SalesDay({ ...day, claims: 0, records: 0, last_second: null, sources: '[]', source_count: 0 });
  }

  /** A sale starts or stops counting. */
  count(source: string, sale: SaleFacts, sign: 1 | -1): void {
    (this.change ??= new DaySheets(this.companyId, periodOf(this.date))).add(sale, sign);
    let tally = this.sources.find(([name]) => name === source);
    if (!tally) this.sources.push((tally = [source, 0, 0]));
    tally[1] += sign;
    tally[2] = exact(tally[2] + sign * sale.total);
    this.gain += sign * sale.total;
    if (sale.second === null) return;
    if (sign > 0) this.lastSecond = Math.max(this.lastSecond ?? 0, sale.second);
    else if (sale.second === this.lastSecond) this.lostLastSale = true;
  }

  toRow(): DayRow {
    const sources = this.sources.filter(([, records]) => records > 0).sort(([a], [b]) => (a < b ? -1 : 1));
    return {
      ...this.stored,
      claims: this.claims,
      records: sumOf(sources, ([, records]) => records),
      last_second: this.lastSecond,
      sources: JSON.stringify(sources),
      source_count: sources.length,
    };
  }
}

/** Answers how to find the day of each of the sales. A day that is not stored yet gets the next key. */
export async function loadDaysOf(
  db: Db,
  networkId: string,
  sales: IncomingSale[],
): Promise<(sale: IncomingSale) => SalesDay> {
  const rows = await db
    .selectFrom('sales_days')
    .selectAll()
    .where(
      'company_id',
      'in',
      distinct(sales, (sale) => sale.companyId),
    )
    .where(
      'date',
      'in',
      distinct(sales, (sale) => sale.date),
    )
    .execute();
  const companies = new Map<string, Map<LocalDate, SalesDay>>();
  const daysOf = (companyId: string): Map<LocalDate, SalesDay> => entryOf(companies, companyId, () => new Map());
  for (const row of rows) daysOf(row.company_id).set(row.date, new SalesDay(row));

  const allStored = sales.every((sale) => daysOf(sale.companyId).has(sale.date));
  let key = allStored ? 0 : await nextKey(db, 'sales_days', networkId);
  return ({ companyId, date }) =>
    entryOf(daysOf(companyId), date, () =>
      SalesDay.empty({ company_id: companyId, date, network_id: networkId, key: key++ }),
    );
}

function lastSecondOf(claims: StoredClaim[]): number | null {
  return claims.reduce<number | null>(
    (last, { second }) => (second === null ? last : Math.max(last ?? 0, second)),
    null,
  );
}

/** Saves the days and their rollups, once their rows in `sales` are written. */
export async function saveDays(writing: Writing, networkId: string, days: SalesDay[]): Promise<void> {
  const { tx } = writing;
  const kept = days.filter((day) => day.claims > 0);
  for (const day of kept) {
    if (day.lostLastSale) day.lastSecond = lastSecondOf(countedClaims(await loadClaims(tx, networkId, onDay(day.key))));
  }
  await writing.insertMany(
    'sales_days',
    kept.map((day) => day.toRow()),
    {
      key: ['company_id', 'date'],
      replace: ['claims', 'records', 'last_second', 'sources', 'source_count'],
    },
  );
  const emptied = days.filter((day) => day.claims === 0);
  for (const [companyId, ofCompany] of groupBy(emptied, (day) => day.companyId)) {
    const dates = ofCompany.map((day) => day.date);
    await tx.deleteFrom('sales_days').where('company_id', '=', companyId).where('date', 'in', dates).execute();
  }
  await updateRollups(
    writing,
    networkId,
    days.flatMap((day) => day.change ?? []),
  );
}
