import { ownedBy, primaryKey, required, type SchemaKit } from '../columns';

export async function createLedgerTables({ db, table, text, integer }: SchemaKit): Promise<void> {
  await table('ledger_accounts')
    .addColumn('id', text, primaryKey)
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('level1', text, required)
    .addColumn('level2', text, required)
    .addColumn('code', text, required)
    .addColumn('name', text, required)
    .addColumn('sign', text, required)
    .addColumn('archived', integer, required)
    .addUniqueConstraint('ledger_accounts_by_code', ['network_id', 'code'])
    .execute();

  await table('ledger_entries')
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('date', text, required)
    .addColumn('created_at', integer, required)
    .addColumn('id', text, required)
    .addColumn('company_id', text, required)
    .addColumn('account_id', text, required)
    .addColumn('direction', text, required)
    .addColumn('amount', integer, required)
    .addColumn('description', text, required)
    .addColumn('batch_id', text)
    .addColumn('source', text)
    .addPrimaryKeyConstraint('ledger_entries_key', ['id', 'network_id'])
    .execute();
  // These two end in the list's filters, so that a row is read only if it belongs on the page.
  await db.schema
    .createIndex('ledger_entries_by_date')
    .on('ledger_entries')
    .columns(['network_id', 'date', 'created_at', 'id', 'company_id', 'direction'])
    .execute();
  await db.schema
    .createIndex('ledger_entries_by_account')
    .on('ledger_entries')
    .columns(['account_id', 'date', 'created_at', 'id', 'company_id', 'direction'])
    .execute();
  await db.schema
    .createIndex('ledger_entries_by_batch')
    .on('ledger_entries')
    .columns(['batch_id', 'network_id'])
    .execute();

  await table('ledger_claims', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('entry_id', text, required)
    .addColumn('batch_id', text, ownedBy('import_batches'))
    .addColumn('source', text, required)
    .addPrimaryKeyConstraint('ledger_claims_key', ['entry_id', 'batch_id'])
    .execute();
  await db.schema.createIndex('ledger_claims_by_batch').on('ledger_claims').column('batch_id').execute();

  // The company comes last in the key: scanning a period's companies is quicker than seeking each of them.
  await table('ledger_totals', { clustered: true })
    .addColumn('account_id', text, ownedBy('ledger_accounts'))
    .addColumn('period', text, required)
    .addColumn('direction', text, required)
    .addColumn('company_id', text, required)
    .addColumn('amount', integer, required)
    .addColumn('entries', integer, required)
    .addColumn('network_id', text, ownedBy('networks'))
    .addPrimaryKeyConstraint('ledger_totals_key', ['account_id', 'period', 'direction', 'company_id'])
    .execute();
}
