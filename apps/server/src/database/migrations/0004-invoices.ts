import type { CreateTableBuilder } from 'kysely';
import { ownedBy, primaryKey, required, type SchemaKit } from '../columns';

const AMOUNTS = ['total', 'icms', 'icms_st', 'ipi', 'pis', 'cofins', 'ibs', 'cbs', 'selective'];

export async function createInvoiceTables({ db, table, text, integer, bytes }: SchemaKit): Promise<void> {
  const index = (name: string, on: string, columns: string[]) => db.schema.createIndex(name).on(on).columns(columns);
  const amounts = (builder: CreateTableBuilder<string, string>) =>
    AMOUNTS.reduce((built, column) => built.addColumn(column, integer, required), builder);

  await table('invoice_copies')
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('batch_id', text, ownedBy('import_batches'))
    .addColumn('access_key', text, required)
    .addColumn('company_id', text, ownedBy('companies'))
    .addColumn('standing', integer, required)
    .addColumn('supplied_at', integer, required)
    .addColumn('xml', bytes, required)
    .addPrimaryKeyConstraint('invoice_copies_key', ['batch_id', 'access_key'])
    .execute();
  await index('invoice_copies_by_key', 'invoice_copies', ['network_id', 'access_key']).execute();

  await table('invoice_events')
    .addColumn('id', text, primaryKey)
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('batch_id', text, ownedBy('import_batches'))
    .addColumn('access_key', text, required)
    .addColumn('reach', text)
    .addColumn('is_embedded', integer, required)
    .addColumn('kind', text, required)
    .addColumn('type', text, required)
    .addColumn('sequence', integer, required)
    .addColumn('is_test', integer, required)
    .addColumn('description', text)
    .addColumn('text', text)
    .addColumn('occurred_at', text)
    .addColumn('protocol_number', text)
    .execute();
  await index('invoice_events_by_key', 'invoice_events', ['network_id', 'access_key']).execute();
  await index('invoice_events_by_batch', 'invoice_events', ['batch_id']).execute();

  await table('invoice_issuers', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('id', text, required)
    .addColumn('cnpj', text, required)
    .addColumn('folded_name', text, required)
    .addPrimaryKeyConstraint('invoice_issuers_key', ['network_id', 'id'])
    .execute();

  // Stored in the list's order, with the columns that it filters on first.
  await table('invoices', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('issue_date', text, required)
    .addColumn('issue_order', text, required)
    .addColumn('id', text, (column) => required(column).unique())
    .addColumn('company_id', text, ownedBy('companies'))
    .addColumn('status', text, required)
    .addColumn('bucket', text, required)
    .addColumn('issuer_id', text, required)
    .$call(amounts)
    .addColumn('number', text, required)
    .addColumn('access_key', text, required)
    .addColumn('series', text, required)
    .addColumn('issuer_cnpj', text, required)
    .addColumn('issuer_name', text, required)
    .addColumn('kind', text, required)
    .addColumn('is_test', integer, required)
    .addColumn('own_status', text, required)
    .addColumn('batch_id', text, required)
    .addPrimaryKeyConstraint('invoices_key', ['network_id', 'issue_date', 'issue_order', 'id'])
    .execute();
  await index('invoices_by_access_key', 'invoices', ['network_id', 'access_key']).unique().execute();
  // Holds all that a search by issuer filters, sorts and sums, already grouped by bucket.
  const searched = ['issuer_id', 'issue_date', 'issue_order', 'id', 'company_id', 'status'];
  await index('invoices_by_issuer', 'invoices', ['network_id', 'bucket', ...searched, ...AMOUNTS]).execute();
  await index('invoices_by_number', 'invoices', ['network_id', 'number']).execute();

  await table('invoice_prices', { clustered: true })
    .addColumn('invoice_id', text, ownedBy('invoices'))
    .addColumn('product_key', text, required)
    .addColumn('network_id', text, required)
    .addColumn('issue_order', text, required)
    .addColumn('unit_price', text, required)
    .addPrimaryKeyConstraint('invoice_prices_key', ['invoice_id', 'product_key'])
    .execute();
  await index('invoice_prices_by_product', 'invoice_prices', ['network_id', 'product_key', 'issue_order']).execute();

  await table('invoice_totals', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('period', text, required)
    .addColumn('company_id', text, ownedBy('companies'))
    .addColumn('status', text, required)
    .addColumn('bucket', text, required)
    .addColumn('count', integer, required)
    .$call(amounts)
    .addPrimaryKeyConstraint('invoice_totals_key', ['network_id', 'period', 'company_id', 'status', 'bucket'])
    .execute();
}
