import { groupBy, monthOf, type Centavos, type DateRange, type Direction } from '@ffm/models';
import { joinedBytes } from '../database/joined-values';
import type { Db, Tables } from '../database/schema';
import type { Filter } from '../http/scope';
import { monthPeriodOf, periodsOf, type Period } from '../period-totals';
import { distinct, entryOf, knownEntry } from '../sales/maps';
import { packedCells, Sheet } from '../sales/rollups/sheet';
import type { Writing } from '../workers/tasks';

// A company has a sheet for each day and each month with entries, with a row per account.

export type EntryRow = Tables['ledger_entries'];

const COLUMNS = { credit: { amount: 0, entries: 1 }, debit: { amount: 2, entries: 3 } } as const;
const WIDTH = 4;

/** By the account's id. An account gets its key with its first entry. */
type AccountKeys = Map<string, number>;

async function readAccountKeys(db: Db, networkId: string): Promise<AccountKeys> {
  const accounts = await db
    .selectFrom('ledger_accounts')
    .select(['id', 'sheet_key'])
    .where('network_id', '=', networkId)
    .execute();
  return new Map(accounts.flatMap(({ id, sheet_key }) => (sheet_key === null ? [] : [[id, sheet_key]])));
}

/** A deleted account had no entries, so no sheet holds its key and another may take it. */
async function giveAccountKeys(tx: Db, networkId: string, accountIds: string[]): Promise<AccountKeys> {
  const keys = await readAccountKeys(tx, networkId);
  for (const id of accountIds.filter((accountId) => !keys.has(accountId))) {
    const key = Math.max(0, ...keys.values()) + 1;
    await tx.updateTable('ledger_accounts').set({ sheet_key: key }).where('id', '=', id).execute();
    keys.set(id, key);
  }
  return keys;
}

/** What the entries of one company add to each of its sheets. */
function sheetsOf(keys: AccountKeys, added: EntryRow[], removed: EntryRow[] = []): Map<Period, Sheet> {
  const sheets = new Map<Period, Sheet>();
  function count({ account_id, direction, date, amount }: EntryRow, sign: 1 | -1): void {
    const key = knownEntry(keys, account_id);
    for (const period of [date, monthPeriodOf(date)]) {
      const sheet = entryOf(sheets, period, () => new Sheet(WIDTH));
      sheet.add(key, COLUMNS[direction].amount, sign * amount);
      sheet.add(key, COLUMNS[direction].entries, sign);
    }
  }
  for (const entry of added) count(entry, 1);
  for (const entry of removed) count(entry, -1);
  return sheets;
}

async function addToStored(
  { tx, insertMany }: Writing,
  owner: { network_id: string; company_id: string },
  changes: Map<Period, Sheet>,
): Promise<void> {
  const stored = await tx
    .deleteFrom('ledger_sheets')
    .where('company_id', '=', owner.company_id)
    .where('period', 'in', [...changes.keys()])
    .returning(['period', 'cells'])
    .execute();
  for (const { period, cells } of stored) knownEntry(changes, period).addPacked(packedCells(cells));
  const rows = [...changes].map(([period, sheet]) => ({ ...owner, period, cells: sheet.pack() }));
  await insertMany(
    'ledger_sheets',
    rows.filter(({ cells }) => cells.length > 0),
  );
}

/** The one place where entries come and go, so that the totals always follow. An edit is a removal and an addition. */
export async function changeEntries(
  writing: Writing,
  networkId: string,
  { add = [], remove = [] }: { add?: EntryRow[]; remove?: EntryRow[] },
): Promise<void> {
  const { tx, insertMany, publish } = writing;
  const keys = await giveAccountKeys(
    tx,
    networkId,
    distinct(add, (entry) => entry.account_id),
  );
  const added = groupBy(add, (entry) => entry.company_id);
  const removed = groupBy(remove, (entry) => entry.company_id);
  const companyIds = [...new Set([...added.keys(), ...removed.keys()])];
  for (const id of companyIds) {
    const changes = sheetsOf(keys, added.get(id) ?? [], removed.get(id));
    await addToStored(writing, { network_id: networkId, company_id: id }, changes);
  }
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
  }
  await insertMany('ledger_entries', add);
  if (companyIds.length > 0) publish({ type: 'changed', networkId, topics: ['ledger'], companyIds });
}

export type AccountTotals = { accountId: string } & Record<Direction, { amount: Centavos; entries: number }>;

/** Answers the accounts that have entries within the filter. The P&L and the list of entries both add these up. */
export async function readAccountTotals(db: Db, filter: Filter): Promise<AccountTotals[]> {
  const joined = await db
    .selectFrom('ledger_sheets')
    .select(joinedBytes(db, 'cells').as('cells'))
    .where('company_id', 'in', filter.companyIds)
    .where('period', 'in', periodsOf(filter))
    .executeTakeFirstOrThrow();
  if (!joined.cells) return [];
  const rows = new Map(new Sheet(WIDTH).addPacked(packedCells(joined.cells)).rows());
  return [...(await readAccountKeys(db, filter.networkId))].flatMap(([accountId, key]) => {
    const cells = rows.get(key);
    if (!cells) return [];
    const totalsOf = (direction: Direction): AccountTotals[Direction] => ({
      amount: cells[COLUMNS[direction].amount] ?? 0,
      entries: cells[COLUMNS[direction].entries] ?? 0,
    });
    return { accountId, credit: totalsOf('credit'), debit: totalsOf('debit') };
  });
}

async function faultsInMonth(db: Db, networkId: string, companyIds: string[], month: DateRange): Promise<string[]> {
  const keys = await readAccountKeys(db, networkId);
  const entries = await db
    .selectFrom('ledger_entries')
    .selectAll()
    .where('network_id', '=', networkId)
    .where((is) => is.between('date', month.from, month.to))
    .execute();
  const byCompany = groupBy(entries, (entry) => entry.company_id);
  const faults: string[] = [];
  for (const id of companyIds) {
    const differences = sheetsOf(keys, byCompany.get(id) ?? []);
    const stored = await db
      .selectFrom('ledger_sheets')
      .selectAll()
      .where('company_id', '=', id)
      .where((is) => is.between('period', monthPeriodOf(month.from), month.to))
      .execute();
    for (const { period, cells } of stored) {
      entryOf(differences, period, () => new Sheet(WIDTH)).addPacked(packedCells(cells), -1);
    }
    for (const [period, sheet] of differences) {
      if (sheet.rows().length > 0)
        faults.push(`The ledger totals of company ${id} differ from its entries in ${period}`);
    }
  }
  return faults;
}

/** Recomputes the totals from the entries, a network's month at a time, and describes each difference. */
export async function verifyLedgerTotals(db: Db): Promise<string[]> {
  const periods = await db
    .selectFrom('ledger_sheets')
    .select(['network_id', 'period'])
    .union(db.selectFrom('ledger_entries').select(['network_id', 'date as period']))
    .execute();
  const faults: string[] = [];
  for (const [networkId, ofNetwork] of groupBy(periods, (row) => row.network_id)) {
    const companies = await db.selectFrom('companies').select('id').where('network_id', '=', networkId).execute();
    const companyIds = companies.map(({ id }) => id);
    for (const month of distinct(ofNetwork, ({ period }) => monthPeriodOf(period))) {
      faults.push(...(await faultsInMonth(db, networkId, companyIds, monthOf(`${month}-01`))));
    }
  }
  return faults;
}
