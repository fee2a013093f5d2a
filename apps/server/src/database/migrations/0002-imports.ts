import { author, ownedBy, primaryKey, required, type SchemaKit } from '../columns';

export async function createImportTables({ db, table, text, integer, bytes }: SchemaKit): Promise<void> {
  await table('import_batches')
    .addColumn('id', text, primaryKey)
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('kind', text, required)
    .addColumn('file_name', text, required)
    .addColumn('file_count', integer, required)
    .addColumn('status', text, required)
    .addColumn('rows_ok', integer, required)
    .addColumn('rows_failed', integer, required)
    .addColumn('rows_duplicate', integer, required)
    .addColumn('rows_ignored', integer, required)
    .addColumn('total', integer, required)
    .addColumn('first_date', text)
    .addColumn('last_date', text)
    .addColumn('created_by', text, author)
    .addColumn('created_at', integer, required)
    .execute();
  await db.schema
    .createIndex('import_batches_by_time')
    .on('import_batches')
    .columns(['network_id', 'created_at', 'id'])
    .execute();

  await table('import_batch_companies', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('batch_id', text, ownedBy('import_batches'))
    .addColumn('company_id', text, ownedBy('companies'))
    .addPrimaryKeyConstraint('import_batch_companies_key', ['batch_id', 'company_id'])
    .execute();

  await table('import_payloads')
    .addColumn('batch_id', text, (column) => primaryKey(column).references('import_batches.id').onDelete('cascade'))
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('company_ids', text, required)
    .addColumn('payload', bytes, required)
    .execute();
}
