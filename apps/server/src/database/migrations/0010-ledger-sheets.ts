import { sql } from 'kysely';
import { ownedBy, required, type SchemaKit } from '../columns';

// A sheet at this release: rows of an account's key, then the amount and count of its credits and of its debits.
// Each cell is a little-endian double.
const [ROW_LENGTH, CELL_BYTES] = [5, 8];

/** Packs each company's totals of a day or month into one row, and numbers the accounts for that. */
export async function packLedgerTotals({ db, table, text, integer, bytes }: SchemaKit): Promise<void> {
  await db.schema.alterTable('ledger_accounts').addColumn('sheet_key', integer).execute();
  await sql`update ledger_accounts set sheet_key = (
    select count(*) from ledger_accounts as other
    where other.network_id = ledger_accounts.network_id and other.id <= ledger_accounts.id)`.execute(db);

  await table('ledger_sheets')
    .addColumn('company_id', text, ownedBy('companies'))
    .addColumn('period', text, required)
    .addColumn('network_id', text, required)
    .addColumn('cells', bytes, required)
    .addPrimaryKeyConstraint('ledger_sheets_key', ['company_id', 'period'])
    .execute();

  await db.schema.createIndex('ledger_totals_by_company').on('ledger_totals').column('company_id').execute();
  const companies = await sql<{ id: string; network_id: string }>`select id, network_id from companies`.execute(db);
  for (const { id, network_id } of companies.rows) {
    const totals = await sql<Record<string, number> & { period: string }>`
      select period, sheet_key,
        sum(amount) filter (where direction = 'credit') as credits,
        sum(entries) filter (where direction = 'credit') as credit_entries,
        sum(amount) filter (where direction = 'debit') as debits,
        sum(entries) filter (where direction = 'debit') as debit_entries
      from ledger_totals join ledger_accounts on ledger_accounts.id = account_id
      where company_id = ${id} and entries <> 0 group by period, sheet_key order by period, sheet_key`.execute(db);
    const sheets = new Map<string, Buffer[]>();
    for (const { period, ...cells } of totals.rows) {
      const row = Buffer.alloc(ROW_LENGTH * CELL_BYTES);
      Object.values(cells).forEach((cell, index) => row.writeDoubleLE(cell ?? 0, index * CELL_BYTES));
      sheets.set(period, [...(sheets.get(period) ?? []), row]);
    }
    for (const [period, rows] of sheets) {
      await sql`insert into ledger_sheets (company_id, period, network_id, cells)
        values (${id}, ${period}, ${network_id}, ${Buffer.concat(rows)})`.execute(db);
    }
  }
  await db.schema.dropTable('ledger_totals').execute();
}
