import { ownedBy, required, type SchemaKit } from '../columns';

export async function createDeliveryTables({ table, text, integer }: SchemaKit): Promise<void> {
  await table('delivery_platforms', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('name_key', text, required)
    .addColumn('name', text, required)
    .addPrimaryKeyConstraint('delivery_platforms_key', ['network_id', 'name_key'])
    .execute();

  await table('delivery_orders', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('company_id', text, required)
    .addColumn('date', text, required)
    .addColumn('platform', text, required)
    .addColumn('external_key', text, required)
    .addColumn('placed_at', integer, required)
    .addColumn('value', integer, required)
    .addColumn('status', text, required)
    .addColumn('prep_minutes', integer)
    .addPrimaryKeyConstraint('delivery_orders_key', ['network_id', 'company_id', 'date', 'platform', 'external_key'])
    .execute();

  await table('delivery_totals', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('period', text, required)
    .addColumn('platform', text, required)
    .addColumn('company_id', text, required)
    .addColumn('received', integer, required)
    .addColumn('preparing', integer, required)
    .addColumn('dispatched', integer, required)
    .addColumn('delivered', integer, required)
    .addColumn('cancelled', integer, required)
    .addColumn('value', integer, required)
    .addColumn('timed_orders', integer, required)
    .addColumn('prep_minutes', integer, required)
    .addPrimaryKeyConstraint('delivery_totals_key', ['network_id', 'period', 'platform', 'company_id'])
    .execute();
}
