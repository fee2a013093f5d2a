import type { Centavos, Direction } from '@ffm/models';
import type { Db, Tables } from '../database/schema';
import type { Filter } from '../http/scope';
import { PeriodTotals, periodsOf } from '../period-totals';
import type { Writing } from '../workers/tasks';

export type EntryRow = Tables['ledger_entries'];
type TotalsKey = Pick<EntryRow, 'network_id' | 'account_id' | 'direction' | 'company_id'>;
type Totals = PeriodTotals<TotalsKey, 'amount' | 'entries'>;

function totalsOf(added: EntryRow[], removed: EntryRow[] = []): Totals {
  const totals: Totals = new PeriodTotals(['account_id', 'direction', 'company_id'], ['amount', 'entries']);
  function count({ network_id, account_id, direction, company_id, date, amount }: EntryRow, sign: 1 | -1): void {
    totals.add({ network_id, account_id, direction, company_id }, date, { amount, entries: 1 }, sign);
  }
  for (const entry of added) count(entry, 1);
  for (const entry of removed) count(entry, -1);
  return totals;
}

/** The one place where entries come and go, so that the totals always follow. An edit is a removal and an addition. */
export async function changeEntries(
  { tx, insertMany, publish }: Writing,
  networkId: string,
  { add = [], remove = [] }: { add?: EntryRow[]; remove?: EntryRow[] },
): Promise<void> {
  const changes = totalsOf(add, remove).rows();
  await insertMany('ledger_totals', changes, {
    key: ['account_id', 'period', 'direction', 'company_id'],
    add: ['amount', 'entries'],
  });
  if (remove.length > 0) {
    await tx
      .deleteFrom('ledger_entries')
      .where('network_id', '=', networkId)
      .where(
        'id',
        'in',
        remove.map(({ id }) => id),
      )
      .execute();
    await tx
      .deleteFrom('ledger_totals')
      .where('account_id', 'in', [...new Set(changes.map((row) => row.account_id))])
      .where('period', 'in', [...new Set(changes.map((row) => row.period))])
      .where('entries', '=', 0)
      .execute();
  }
  await insertMany('ledger_entries', add);
  const companyIds = [...new Set([...add, ...remove].map((entry) => entry.company_id))];
  if (companyIds.length > 0) publish({ type: 'changed', networkId, topics: ['ledger'], companyIds });
}

export type AccountTotals = { accountId: string } & Record<Direction, { amount: Centavos; entries: number }>;

/** Answers the accounts that have entries within the filter. The P&L and the list of entries both add these up. */
export async function readAccountTotals(db: Db, filter: Filter, accountIds: string[]): Promise<AccountTotals[]> {
  const rows = await db
    .selectFrom('ledger_totals')
    .select(({ fn }) => [
      'account_id',
      fn.sum<number>('amount').as('amount'),
      fn.sum<number>('entries').as('entries'),
      fn.sum<number | null>('amount').filterWhere('direction', '=', 'credit').as('credits'),
      fn.sum<number | null>('entries').filterWhere('direction', '=', 'credit').as('credit_entries'),
    ])
    .where('account_id', 'in', accountIds)
    .where('period', 'in', periodsOf(filter))
    .where('company_id', 'in', filter.companyIds)
    .groupBy('account_id')
    .execute();
  return rows.map((row) => {
    const credit = { amount: row.credits ?? 0, entries: row.credit_entries ?? 0 };
    const debit = { amount: row.amount - credit.amount, entries: row.entries - credit.entries };
    return { accountId: row.account_id, credit, debit };
  });
}

/** Recomputes the totals from the entries, an account at a time, and describes each difference. */
export async function verifyLedgerTotals(db: Db): Promise<string[]> {
  const faults: string[] = [];
  for (const { id } of await db.selectFrom('ledger_accounts').select('id').execute()) {
    const entries = await db.selectFrom('ledger_entries').selectAll().where('account_id', '=', id).execute();
    const stored = await db.selectFrom('ledger_totals').selectAll().where('account_id', '=', id).execute();
    for (const period of totalsOf(entries).periodsDifferingFrom(stored)) {
      faults.push(`The ledger totals of account ${id} differ from its entries in ${period}`);
    }
  }
  return faults;
}
