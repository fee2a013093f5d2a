import { ownedBy, primaryKey, required, type SchemaKit } from '../columns';

export async function createAlertTables({ db, table, text, integer }: SchemaKit): Promise<void> {
  await table('targets', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('company_id', text, ownedBy('companies'))
    .addColumn('span', text, required)
    .addColumn('amount', integer, required)
    .addColumn('reached_in', text)
    .addPrimaryKeyConstraint('targets_key', ['company_id', 'span'])
    .execute();

  await table('alerts')
    .addColumn('id', text, primaryKey)
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('batch_id', text, (column) => column.references('import_batches.id').onDelete('cascade'))
    .addColumn('facts', text, required)
    .addColumn('about_companies', integer, required)
    .addColumn('created_at', integer, required)
    .execute();
  await db.schema.createIndex('alerts_by_batch').on('alerts').column('batch_id').execute();
  await db.schema.createIndex('alerts_by_time').on('alerts').column('created_at').execute();

  await table('alert_companies', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('alert_id', text, ownedBy('alerts'))
    .addColumn('company_id', text, ownedBy('companies'))
    .addColumn('count', integer, required)
    .addColumn('total', integer, required)
    .addPrimaryKeyConstraint('alert_companies_key', ['alert_id', 'company_id'])
    .execute();

  await table('inboxes', { clustered: true })
    .addColumn('user_id', text, (column) => ownedBy('users')(column).primaryKey())
    .addColumn('last_position', integer, required)
    .execute();

  await table('notifications', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('user_id', text, ownedBy('users'))
    .addColumn('position', integer, required)
    .addColumn('alert_id', text, ownedBy('alerts'))
    .addColumn('read_at', integer)
    .addPrimaryKeyConstraint('notifications_key', ['user_id', 'position'])
    .addUniqueConstraint('notifications_by_alert', ['alert_id', 'user_id'])
    .execute();

  await table('muted_alerts', { clustered: true })
    .addColumn('user_id', text, ownedBy('users'))
    .addColumn('type', text, required)
    .addPrimaryKeyConstraint('muted_alerts_key', ['user_id', 'type'])
    .execute();

  await table('devices')
    .addColumn('id', text, (column) => ownedBy('sessions')(column).primaryKey())
    .addColumn('user_id', text, ownedBy('users'))
    .addColumn('token', text, (column) => column.notNull().unique())
    .addColumn('platform', text, required)
    .addColumn('relayed', integer, required)
    .addColumn('updated_at', integer, required)
    .execute();
  await db.schema.createIndex('devices_by_user').on('devices').column('user_id').execute();

  await table('relay_outbox')
    .addColumn('id', text, primaryKey)
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('alert_id', text, ownedBy('alerts'))
    // No foreign key, so that a sign-out cannot fail an import that is queueing for that device.
    .addColumn('device_id', text, required)
    .addColumn('attempts', integer, required)
    .addColumn('due_at', integer)
    .execute();
  for (const column of ['alert_id', 'device_id', 'due_at']) {
    await db.schema.createIndex(`relay_outbox_by_${column}`).on('relay_outbox').column(column).execute();
  }
}
