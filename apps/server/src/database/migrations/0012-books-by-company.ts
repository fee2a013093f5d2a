import { sql } from 'kysely';
import { ownedBy, required, type SchemaKit } from '../columns';

const MEASURES = [
  'received',
  'preparing',
  'dispatched',
  'delivered',
  'cancelled',
  'value',
  'timed_orders',
  'prep_minutes',
];

/** Lets one company's entries and delivery totals be read without passing over those of the rest of its network. */
export async function orderBooksByCompany({ db, table, text, integer }: SchemaKit): Promise<void> {
  await db.schema
    .createIndex('ledger_entries_by_company')
    .on('ledger_entries')
    .columns(['company_id', 'date', 'created_at', 'id'])
    .execute();

  await db.schema.alterTable('delivery_totals').renameTo('delivery_totals_by_period').execute();
  let totals = table('delivery_totals', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('period', text, required)
    .addColumn('platform', text, required)
    .addColumn('company_id', text, required);
  for (const measure of MEASURES) totals = totals.addColumn(measure, integer, required);
  await totals
    .addPrimaryKeyConstraint('delivery_totals_by_company', ['network_id', 'company_id', 'period', 'platform'])
    .execute();
  await sql`insert into delivery_totals
    select * from delivery_totals_by_period order by network_id, company_id, period, platform`.execute(db);
  await db.schema.dropTable('delivery_totals_by_period').execute();
}
