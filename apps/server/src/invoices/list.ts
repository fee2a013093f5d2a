import { toMoney, type InvoiceListItem, type InvoicePage, type InvoiceStatus } from '@ffm/models';
import type { Db } from '../database/schema';
import { pageOf, readCursor } from '../http/paging';
import type { Filter } from '../http/scope';
import { searchInvoices, type InvoiceQuery } from './search';
import type { InvoiceRow } from './store';
import { amountSums, readTotals, toSummary, type BucketSums } from './totals';

export interface ListOptions {
  search?: string;
  status?: InvoiceStatus;
  cursor?: string;
  limit: number;
}

export function toListItem(row: InvoiceRow): InvoiceListItem {
  return {
    id: row.id,
    companyId: row.company_id,
    accessKey: row.access_key,
    number: row.number,
    series: row.series,
    issuerName: row.issuer_name,
    issuerCnpj: row.issuer_cnpj,
    issueDate: row.issue_date,
    totalValue: toMoney(row.total),
    status: row.status,
    isTest: row.is_test === 1,
    kind: row.kind,
  };
}

type SortKey = [issueDate: string, issueOrder: string, id: string];

function within(source: InvoiceQuery, filter: Filter, status?: InvoiceStatus, after?: SortKey): InvoiceQuery {
  let query = source.where('company_id', 'in', filter.companyIds).where('issue_date', '>=', filter.from);
  if (status) query = query.where('status', '=', status);
  // One upper bound only, so that a late page starts at its cursor and not at the top of the range.
  return after && after[0] <= filter.to
    ? query.where((is) => is(is.refTuple('issue_date', 'issue_order', 'id'), '<', is.tuple(...after)))
    : query.where('issue_date', '<=', filter.to);
}

function sumsOf(query: InvoiceQuery): Promise<BucketSums[]> {
  return query
    .select(({ fn }) => ['bucket', fn.countAll<number>().as('count'), ...amountSums])
    .groupBy('bucket')
    .execute();
}

function newest(query: InvoiceQuery, count: number): InvoiceQuery {
  return query.orderBy('issue_date', 'desc').orderBy('issue_order', 'desc').orderBy('id', 'desc').limit(count);
}

export async function listInvoices(db: Db, filter: Filter, options: ListOptions): Promise<InvoicePage> {
  const { status, cursor, limit } = options;
  const search = options.search?.trim();
  const after = cursor ? readCursor(cursor, ['text', 'text', 'text']) : undefined;
  const invoices = db.selectFrom('invoices');
  const sources = search
    ? await searchInvoices(db, filter.networkId, search)
    : [invoices.where('network_id', '=', filter.networkId)];
  const parts = sources.map((source) => within(source, filter, status, after));

  const sums = (): Promise<BucketSums[][]> =>
    Promise.all(search ? parts.map(sumsOf) : [readTotals(db, filter, status)]);
  const summary = after ? null : toSummary((await sums()).flat());
  if (summary?.count === 0) return { items: [], nextCursor: null, summary };

  // Ids first, so that only the rows of the page are read whole.
  const candidates = await Promise.all(
    parts.map((part) =>
      newest(part, limit + 1)
        .select('id')
        .execute(),
    ),
  );
  const ids = candidates.flat().map(({ id }) => id);
  const found = await newest(invoices.where('id', 'in', ids), limit + 1)
    .selectAll()
    .execute();
  const { rows, nextCursor } = pageOf(found, limit, (row): SortKey => [row.issue_date, row.issue_order, row.id]);
  return { items: rows.map(toListItem), nextCursor, summary };
}
