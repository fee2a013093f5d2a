import { sql } from 'kysely';
import { required, type SchemaKit } from '../columns';

export async function countInvoicesOfIssuers({ db, integer }: SchemaKit): Promise<void> {
  await db.schema
    .alterTable('invoice_issuers')
    .addColumn('invoice_count', integer, (column) => required(column).defaultTo(0))
    .execute();
  await sql`
    update invoice_issuers set invoice_count = counted.invoices
    from (select network_id, issuer_id, count(*) as invoices from invoices group by network_id, issuer_id) as counted
    where counted.network_id = invoice_issuers.network_id and counted.issuer_id = invoice_issuers.id`.execute(db);

  await db.schema
    .createIndex('invoice_copies_by_company')
    .on('invoice_copies')
    .columns(['company_id', 'network_id'])
    .execute();
}
