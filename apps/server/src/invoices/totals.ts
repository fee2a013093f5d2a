import {
  INVOICE_TAXES,
  invoiceKindSchema,
  toMoney,
  type Centavos,
  type InvoiceStatus,
  type InvoiceSummary,
  type InvoiceTax,
  type InvoiceTotal,
} from '@ffm/models';
import { sql } from 'kysely';
import type { Db } from '../database/schema';
import type { InvoiceAmountColumn, InvoiceBucket } from '../database/tables/invoices';
import type { Filter } from '../http/scope';
import { periodsOf, PeriodTotals } from '../period-totals';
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

export const BUCKETS: InvoiceBucket[] = [...invoiceKindSchema.options, 'uncounted'];

export type Amounts = Record<InvoiceAmountColumn, Centavos>;
export type BucketSums = Amounts & { bucket: InvoiceBucket; count: number };

/** Selects the sum of each amount, from `invoices` or from `invoice_totals`. */
export const amountSums = AMOUNT_COLUMNS.map((column) => sql<Centavos>`sum(${sql.ref(column)})`.as(column));

const KEY_COLUMNS = ['network_id', 'company_id', 'status', 'bucket'] as const;

function totalsOf(
  changes: InvoiceChange[],
): PeriodTotals<Pick<InvoiceRow, (typeof KEY_COLUMNS)[number]>, InvoiceAmountColumn | 'count'> {
  const totals: ReturnType<typeof totalsOf> = new PeriodTotals([...KEY_COLUMNS], ['count', ...AMOUNT_COLUMNS]);
  function count(row: InvoiceRow, sign: 1 | -1): void {
    const { network_id, company_id, status, bucket } = row;
    totals.add({ network_id, company_id, status, bucket }, row.issue_date, { ...row, count: 1 }, sign);
  }
  for (const { before, after } of changes) {
    if (before) count(before, -1);
    if (after) count(after, 1);
  }
  return totals;
}

export async function updateTotals(writing: Writing, networkId: string, changes: InvoiceChange[]): Promise<void> {
  const rows = totalsOf(changes).rows();
  await writing.insertMany('invoice_totals', rows, {
    key: [...KEY_COLUMNS, 'period'],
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

/** Recomputes the totals from the invoices, a network at a time, and describes each difference. */
export async function verifyInvoiceTotals(db: Db): Promise<string[]> {
  const faults: string[] = [];
  for (const { id } of await db.selectFrom('networks').select('id').execute()) {
    const invoices = await db.selectFrom('invoices').selectAll().where('network_id', '=', id).execute();
    const stored = await db.selectFrom('invoice_totals').selectAll().where('network_id', '=', id).execute();
    const periods = totalsOf(invoices.map((after) => ({ before: undefined, after }))).periodsDifferingFrom(stored);
    faults.push(
      ...periods.map((period) => `The invoice totals of network ${id} differ from its invoices in ${period}`),
    );
  }
  return faults;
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

export function negated(sums: BucketSums): BucketSums {
  const amounts = Object.fromEntries(AMOUNT_COLUMNS.map((column) => [column, -sums[column]])) as Amounts;
  return { ...amounts, bucket: sums.bucket, count: -sums.count };
}

export function toSummary(sums: BucketSums[]): InvoiceSummary {
  const sumOf = (bucket: InvoiceBucket, column: InvoiceAmountColumn | 'count'): number =>
    sums.reduce((sum, row) => sum + (row.bucket === bucket ? row[column] : 0), 0);
  function totalOf(bucket: InvoiceBucket): InvoiceTotal {
    const taxes = INVOICE_TAXES.map((tax) => [tax, toMoney(sumOf(bucket, TAX_COLUMNS[tax]))]);
    return {
      count: sumOf(bucket, 'count'),
      value: toMoney(sumOf(bucket, 'total')),
      taxes: Object.fromEntries(taxes) as InvoiceTotal['taxes'],
      taxTotal: toMoney(INVOICE_TAXES.reduce((sum, tax) => sum + sumOf(bucket, TAX_COLUMNS[tax]), 0)),
    };
  }
  return {
    count: sums.reduce((sum, { count }) => sum + count, 0),
    purchases: totalOf('purchase'),
    returns: totalOf('return'),
    entryNotes: totalOf('entry'),
    uncounted: sumOf('uncounted', 'count'),
  };
}
