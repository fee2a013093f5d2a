import { toMoney, type InvoiceListItem, type InvoicePage, type InvoiceStatus, type InvoiceSummary } from '@ffm/models';
import type { Db } from '../database/schema';
import { pageOf, readCursor } from '../http/paging';
import type { Filter } from '../http/scope';
import { idsOf, searchInvoices, type InvoiceQuery, type InvoiceSearch } from './search';
import type { InvoiceRow } from './store';
import { amountSums, negated, readTotals, toSummary, type BucketSums } from './totals';

const FEW_MATCHES = 1000;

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

/** A search that matches most invoices is summed as the stored totals less what it leaves out. */
async function summaryOf(
  db: Db,
  filter: Filter,
  status?: InvoiceStatus,
  search?: InvoiceSearch,
): Promise<InvoiceSummary> {
  if (!search) return toSummary(await readTotals(db, filter, status));
  const sumsIn = (source: InvoiceQuery): Promise<BucketSums[]> => sumsOf(within(source, filter, status));
  const byIssuer = search.ofOtherIssuers
    ? [...(await readTotals(db, filter, status)), ...(await sumsIn(search.ofOtherIssuers)).map(negated)]
    : await sumsIn(search.byIssuer);
  return toSummary([...byIssuer, ...(await sumsIn(search.byCodeAlone))]);
}

/** Ids among which are the newest `count` matches. Reading in the list's order is quick only where matches are common. */
async function candidatesIn(matches: InvoiceQuery, count: number): Promise<string[]> {
  const some = await idsOf(matches.limit(FEW_MATCHES + 1));
  return some.length <= FEW_MATCHES ? some : idsOf(newest(matches, count));
}

export async function listInvoices(db: Db, filter: Filter, options: ListOptions): Promise<InvoicePage> {
  const { status, cursor, limit } = options;
  const text = options.search?.trim();
  const after = cursor ? readCursor(cursor, ['text', 'text', 'text']) : undefined;
  const search = text ? await searchInvoices(db, filter.networkId, text) : undefined;
  const summary = after ? null : await summaryOf(db, filter, status, search);
  if (summary?.count === 0) return { items: [], nextCursor: null, summary };

  // Ids first, so that few rows are read whole.
  const invoices = db.selectFrom('invoices');
  const listed = (source: InvoiceQuery): InvoiceQuery => within(source, filter, status, after);
  const ids = search
    ? [
        ...(await candidatesIn(listed(search.byIssuer), limit + 1)),
        ...(await idsOf(newest(listed(search.byCodeAlone), limit + 1))),
      ]
    : await idsOf(newest(listed(invoices.where('network_id', '=', filter.networkId)), limit + 1));
  const found = await newest(invoices.where('id', 'in', ids), limit + 1)
    .selectAll()
    .execute();
  const { rows, nextCursor } = pageOf(found, limit, (row): SortKey => [row.issue_date, row.issue_order, row.id]);
  return { items: rows.map(toListItem), nextCursor, summary };
}
