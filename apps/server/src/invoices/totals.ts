import {
  daysOf,
  groupBy,
  INVOICE_TAXES,
  monthOf,
  toMoney,
  type Centavos,
  type DateRange,
  type InvoiceStatus,
  type InvoiceSummary,
  type InvoiceTax,
  type InvoiceTotal,
} from '@ffm/models';
import { sql } from 'kysely';
import type { Db, Tables } from '../database/schema';
import type { InvoiceAmountColumn, InvoiceBucket } from '../database/tables/invoices';
import type { Filter } from '../http/scope';
import type { Writing } from '../workers/tasks';
import type { InvoiceChange, InvoiceRow } from './store';

export const TAX_COLUMNS: Record<InvoiceTax, InvoiceAmountColumn> = {
  icms: 'icms',
  icmsSt: 'icms_st',
  ipi: 'ipi',
  pis: 'pis',
  cofins: 'cofins',
  ibs: 'ibs',
  cbs: 'cbs',
  is: 'selective',
};
const AMOUNT_COLUMNS: InvoiceAmountColumn[] = ['total', ...Object.values(TAX_COLUMNS)];
const NO_AMOUNTS = Object.fromEntries(AMOUNT_COLUMNS.map((column) => [column, 0])) as Amounts;

export type Amounts = Record<InvoiceAmountColumn, Centavos>;
export type BucketSums = Amounts & { bucket: InvoiceBucket; count: number };

/** Selects the sum of each amount, from `invoices` or from `invoice_totals`. */
export const amountSums = AMOUNT_COLUMNS.map((column) => sql<Centavos>`sum(${sql.ref(column)})`.as(column));

export async function updateTotals(writing: Writing, networkId: string, changes: InvoiceChange[]): Promise<void> {
  const deltas = new Map<string, Tables['invoice_totals']>();
  function add(row: InvoiceRow, sign: number): void {
    const { company_id, status, bucket } = row;
    for (const period of [row.issue_date, row.issue_date.slice(0, 7)]) {
      const key = [period, company_id, status, bucket].join();
      const delta = deltas.get(key) ?? {
        network_id: networkId,
        period,
        company_id,
        status,
        bucket,
        count: 0,
        ...NO_AMOUNTS,
      };
      delta.count += sign;
      for (const column of AMOUNT_COLUMNS) delta[column] += sign * row[column];
      deltas.set(key, delta);
    }
  }
  for (const { before, after } of changes) {
    if (before) add(before, -1);
    if (after) add(after, 1);
  }

  const rows = [...deltas.values()];
  await writing.insertMany('invoice_totals', rows, {
    key: ['network_id', 'period', 'company_id', 'status', 'bucket'],
    add: ['count', ...AMOUNT_COLUMNS],
  });
  const lowered = rows.flatMap(({ period, count }) => (count < 0 ? period : []));
  await writing.tx
    .deleteFrom('invoice_totals')
    .where('network_id', '=', networkId)
    .where('period', 'in', lowered)
    .where('count', '=', 0)
    .execute();
}

/** A range is its whole months plus the days at its edges. */
function periodsOf({ from, to }: DateRange): string[] {
  const periods: string[] = [];
  for (let month = monthOf(from); month.from <= to; month = monthOf(month.from, 1)) {
    const part = { from: from > month.from ? from : month.from, to: to < month.to ? to : month.to };
    if (part.from === month.from && part.to === month.to) periods.push(month.from.slice(0, 7));
    else periods.push(...daysOf(part));
  }
  return periods;
}

export async function readTotals(db: Db, filter: Filter, status: InvoiceStatus | undefined): Promise<BucketSums[]> {
  let query = db
    .selectFrom('invoice_totals')
    .select(({ fn }) => ['bucket', fn.sum<number>('count').as('count'), ...amountSums])
    .where('network_id', '=', filter.networkId)
    .where('period', 'in', periodsOf(filter))
    .where('company_id', 'in', filter.companyIds)
    .groupBy('bucket');
  if (status) query = query.where('status', '=', status);
  return query.execute();
}

export function toSummary(sums: BucketSums[]): InvoiceSummary {
  const byBucket = groupBy(sums, ({ bucket }) => bucket);
  function totalOf(bucket: InvoiceBucket): InvoiceTotal {
    const row = byBucket.get(bucket)?.[0] ?? { count: 0, ...NO_AMOUNTS };
    const taxes = INVOICE_TAXES.map((tax) => [tax, toMoney(row[TAX_COLUMNS[tax]])]);
    return {
      count: row.count,
      value: toMoney(row.total),
      taxes: Object.fromEntries(taxes) as InvoiceTotal['taxes'],
      taxTotal: toMoney(INVOICE_TAXES.reduce((sum, tax) => sum + row[TAX_COLUMNS[tax]], 0)),
    };
  }
  return {
    count: sums.reduce((sum, { count }) => sum + count, 0),
    purchases: totalOf('purchase'),
    returns: totalOf('return'),
    entryNotes: totalOf('entry'),
    uncounted: byBucket.get('uncounted')?.[0].count ?? 0,
  };
}
