import {
  companyNameOf,
  toMoney,
  type Direction,
  type LedgerAccount,
  type Transaction,
  type TransactionPage,
  type TransactionQuery,
} from '@ffm/models';
import type { Db } from '../database/schema';
import { orNotFound } from '../http/api-error';
import { pageOf, readCursor } from '../http/paging';
import { seesAll, type CompanyScope, type Filter } from '../http/scope';
import { readChart } from './chart';
import { readAccountTotals, type EntryRow } from './totals';

async function describeEntries(db: Db, chart: LedgerAccount[], rows: EntryRow[]): Promise<Transaction[]> {
  const companies = await db
    .selectFrom('companies')
    .select(['id', 'legal_name as legalName', 'trade_name as tradeName'])
    .where(
      'id',
      'in',
      rows.map((row) => row.company_id),
    )
    .execute();
  return rows.map((row) => {
    const account = orNotFound(chart.find(({ id }) => id === row.account_id));
    return {
      id: row.id,
      companyId: row.company_id,
      companyName: companyNameOf(orNotFound(companies.find(({ id }) => id === row.company_id))),
      accountId: account.id,
      accountCode: account.code,
      accountName: account.name,
      date: row.date,
      description: row.description,
      amount: toMoney(row.amount),
      direction: row.direction,
      source: row.batch_id === null ? 'manual' : 'import',
      importBatchId: row.batch_id,
    };
  });
}

/** Undefined where the network has no entry of this id. One outside the scope is refused as not found. */
export async function findEntry(db: Db, scope: CompanyScope, id: string): Promise<EntryRow | undefined> {
  const row = await db
    .selectFrom('ledger_entries')
    .selectAll()
    .where('network_id', '=', scope.networkId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && orNotFound(seesAll(scope, [row.company_id]) ? row : undefined);
}

export async function readTransaction(db: Db, scope: CompanyScope, id: string): Promise<Transaction> {
  const row = orNotFound(await findEntry(db, scope, id));
  const [transaction] = await describeEntries(db, await readChart(db, scope), [row]);
  return orNotFound(transaction);
}

function readEntries(db: Db, filter: Filter, query: TransactionQuery): Promise<EntryRow[]> {
  const all = db.selectFrom('ledger_entries').selectAll().where('date', '>=', filter.from);
  const [companyId, another] = filter.companyIds;
  // A company or an account implies its network. Naming that too would let SQLite pick the widest index.
  let entries =
    companyId && !another ? all.where('company_id', '=', companyId) : all.where('company_id', 'in', filter.companyIds);
  if (query.accountId) entries = entries.where('account_id', '=', query.accountId);
  else if (another) entries = entries.where('network_id', '=', filter.networkId);
  if (query.direction) entries = entries.where('direction', '=', query.direction);
  // One upper bound only, so that the index is entered at the cursor.
  const after = query.cursor ? readCursor(query.cursor, ['text', 'integer', 'text']) : undefined;
  entries =
    after && after[0] <= filter.to
      ? entries.where((is) => is(is.refTuple('date', 'created_at', 'id'), '<', is.tuple(...after)))
      : entries.where('date', '<=', filter.to);
  return entries
    .orderBy('date', 'desc')
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1)
    .execute();
}

export async function listTransactions(db: Db, filter: Filter, query: TransactionQuery): Promise<TransactionPage> {
  const chart = await readChart(db, filter);
  const chosen = query.accountId && orNotFound(chart.find(({ id }) => id === query.accountId));
  const totals = (await readAccountTotals(db, filter)).filter(({ accountId }) => !chosen || accountId === chosen.id);
  function sumOf(direction: Direction, measure: 'amount' | 'entries'): number {
    if (query.direction && query.direction !== direction) return 0;
    return totals.reduce((sum, account) => sum + account[direction][measure], 0);
  }
  const [credits, debits] = [sumOf('credit', 'amount'), sumOf('debit', 'amount')];
  const count = sumOf('credit', 'entries') + sumOf('debit', 'entries');

  const found = count === 0 ? [] : await readEntries(db, filter, query);
  const { rows, nextCursor } = pageOf(found, query.limit, (row) => [row.date, row.created_at, row.id]);
  return {
    items: await describeEntries(db, chart, rows),
    nextCursor,
    count,
    credits: toMoney(credits),
    debits: toMoney(debits),
    total: toMoney(credits - debits),
  };
}
