import { sql } from 'kysely';
import { ownedBy, primaryKey, required, type SchemaKit } from '../columns';

export async function createSalesTables({ db, table, text, integer, bytes }: SchemaKit): Promise<void> {
  await db.schema.alterTable('terminals').addColumn('sales_key', integer).execute();

  await table('products')
    .addColumn('id', text, primaryKey)
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('key', integer, required)
    .addColumn('sku', text, required)
    .addColumn('sku_key', text, required)
    .addColumn('name', text, required)
    .addColumn('unit_cost', integer)
    .addColumn('marketing_cost', integer)
    .addUniqueConstraint('products_by_key', ['network_id', 'key'])
    .addUniqueConstraint('products_by_sku', ['network_id', 'sku_key'])
    .execute();

  await table('sales_segments', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('key', integer, required)
    .addColumn('name', text, required)
    .addColumn('name_key', text, required)
    .addPrimaryKeyConstraint('sales_segments_key', ['network_id', 'key'])
    .addUniqueConstraint('sales_segments_by_name', ['network_id', 'name_key'])
    .execute();

  await table('sales_suppliers')
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('key', integer, required)
    .addColumn('batch_id', text, ownedBy('import_batches'))
    .addColumn('source', text, required)
    .addColumn('day_keys', text, required)
    .addPrimaryKeyConstraint('sales_suppliers_key', ['network_id', 'key'])
    .execute();
  await db.schema.createIndex('sales_suppliers_by_batch').on('sales_suppliers').column('batch_id').execute();

  await table('sales_days', { clustered: true })
    .addColumn('company_id', text, ownedBy('companies'))
    .addColumn('date', text, required)
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('key', integer, required)
    .addColumn('claims', integer, required)
    .addColumn('records', integer, required)
    .addColumn('last_second', integer)
    .addColumn('sources', text, required)
    .addColumn('source_count', integer, required)
    .addPrimaryKeyConstraint('sales_days_key', ['company_id', 'date'])
    .addUniqueConstraint('sales_days_by_key', ['network_id', 'key'])
    .execute();
  await db.schema
    .createIndex('sales_days_mixed')
    .on('sales_days')
    .columns(['company_id', 'date', 'source_count'])
    .where('source_count', '>', sql.lit(1))
    .execute();

  await table('sales', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('identity', text, required)
    .addColumn('copy', integer, required)
    .addColumn('turn', integer, required)
    .addColumn('supplier', integer, required)
    .addColumn('cancels', integer, required)
    .addColumn('terminal', integer, required)
    .addColumn('second', integer)
    .addColumn('delivery', integer, required)
    .addColumn('total', integer, required)
    .addColumn('parts', text, required)
    .addColumn('items', text, required)
    .addPrimaryKeyConstraint('sales_key', ['network_id', 'identity', 'copy', 'turn'])
    .execute();

  await table('sales_rollups')
    .addColumn('company_id', text, ownedBy('companies'))
    .addColumn('period', integer, required)
    .addColumn('kind', text, required)
    .addColumn('network_id', text, required)
    .addColumn('copied_days', integer, required)
    .addColumn('cells', bytes, required)
    .addPrimaryKeyConstraint('sales_rollups_key', ['company_id', 'period', 'kind'])
    .execute();
}
