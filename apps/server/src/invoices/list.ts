import { toMoney, type InvoiceListItem, type InvoicePage, type InvoiceStatus } from '@ffm/models';
import type { Db } from '../database/schema';
import { pageOf, readCursor } from '../http/paging';
import type { Filter } from '../http/scope';
import { matchSearch } from './search';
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

export async function listInvoices(db: Db, filter: Filter, options: ListOptions): Promise<InvoicePage> {
  const { status, cursor, limit } = options;
  const search = options.search?.trim();
  let matching = db
    .selectFrom('invoices')
    .where('network_id', '=', filter.networkId)
    .where('issue_date', '>=', filter.from)
    .where('company_id', 'in', filter.companyIds);
  if (status) matching = matching.where('status', '=', status);
  if (search) matching = matching.where(await matchSearch(db, filter.networkId, search));

  const after = cursor ? readCursor(cursor, ['text', 'text', 'text']) : undefined;
  // One upper bound only, so that a late page starts at its cursor and not at the top of the range.
  matching =
    after && after[0] <= filter.to
      ? matching.where((is) => is(is.refTuple('issue_date', 'issue_order', 'id'), '<', is.tuple(...after)))
      : matching.where('issue_date', '<=', filter.to);

  const sumMatching = (): Promise<BucketSums[]> =>
    matching
      .select(({ fn }) => ['bucket', fn.countAll<number>().as('count'), ...amountSums])
      .groupBy('bucket')
      .execute();
  const summary = after ? null : toSummary(await (search ? sumMatching() : readTotals(db, filter, status)));
  if (summary?.count === 0) return { items: [], nextCursor: null, summary };

  const found = await matching
    .selectAll()
    .orderBy('issue_date', 'desc')
    .orderBy('issue_order', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { rows, nextCursor } = pageOf(found, limit, (row) => [row.issue_date, row.issue_order, row.id]);
  return { items: rows.map(toListItem), nextCursor, summary };
}
