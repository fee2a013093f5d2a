import { author, ownedBy, primaryKey, required, type SchemaKit } from '../columns';

export async function createAccountTables({ db, table, text, integer }: SchemaKit): Promise<void> {
  await table('users')
    .addColumn('id', text, primaryKey)
    .addColumn('email', text, (column) => column.notNull().unique())
    .addColumn('display_name', text, required)
    .addColumn('password_hash', text, required)
    .addColumn('locale', text, required)
    .addColumn('biometric_enabled', integer, (column) => column.notNull().defaultTo(0))
    .addColumn('created_at', integer, required)
    .execute();

  await table('sessions')
    .addColumn('id', text, primaryKey)
    .addColumn('user_id', text, ownedBy('users'))
    .addColumn('created_at', integer, required)
    .execute();
  await db.schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();

  await table('session_tokens', { clustered: true })
    .addColumn('hash', text, primaryKey)
    .addColumn('session_id', text, ownedBy('sessions'))
    .addColumn('kind', text, required)
    .addColumn('expires_at', integer, required)
    .addColumn('parent_hash', text)
    .addColumn('retired_at', integer)
    .execute();
  await db.schema.createIndex('session_tokens_by_session').on('session_tokens').column('session_id').execute();

  await table('password_resets')
    .addColumn('user_id', text, (column) => ownedBy('users')(column).primaryKey())
    .addColumn('hash', text, (column) => column.notNull().unique())
    .addColumn('expires_at', integer, required)
    .execute();

  await table('auth_attempts')
    .addColumn('id', text, primaryKey)
    .addColumn('kind', text, required)
    .addColumn('email_hash', text, required)
    .addColumn('address_hash', text, required)
    .addColumn('expires_at', integer, required)
    .execute();
  for (const column of ['email_hash', 'address_hash']) {
    await db.schema.createIndex(`auth_attempts_by_${column}`).on('auth_attempts').column(column).execute();
  }

  await table('deletion_requests')
    .addColumn('id', text, primaryKey)
    .addColumn('user_id', text, (column) => author(column).unique())
    .addColumn('status', text, required)
    .addColumn('requested_at', integer, required)
    .addColumn('due_at', integer, required)
    .execute();

  await table('networks')
    .addColumn('id', text, primaryKey)
    .addColumn('name', text, required)
    .addColumn('holding_cnpj', text)
    .addColumn('time_zone', text, required)
    .addColumn('created_by', text, author)
    .addColumn('created_at', integer, required)
    .execute();

  await table('companies')
    .addColumn('id', text, primaryKey)
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('legal_name', text, required)
    .addColumn('trade_name', text)
    .addColumn('cnpj', text, required)
    .addColumn('segment', text, required)
    .addColumn('establishment_type', text, required)
    .addColumn('active', integer, required)
    .addUniqueConstraint('companies_by_cnpj', ['network_id', 'cnpj'])
    .execute();

  await table('terminals')
    .addColumn('id', text, primaryKey)
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('company_id', text, ownedBy('companies'))
    .addColumn('code', text, required)
    .addColumn('code_key', text, required)
    .addColumn('label', text, required)
    .addColumn('active', integer, required)
    .addUniqueConstraint('terminals_by_code', ['company_id', 'code_key'])
    .execute();

  await table('memberships')
    .addColumn('id', text, primaryKey)
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('user_id', text, (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('invited_email', text, required)
    .addColumn('role', text, required)
    .addColumn('all_companies', integer, required)
    .addColumn('status', text, required)
    .addColumn('invited_by', text, author)
    .addColumn('invite_hash', text, (column) => column.unique())
    .addColumn('invite_expires_at', integer)
    .addColumn('created_at', integer, required)
    .addUniqueConstraint('memberships_by_user', ['user_id', 'network_id'])
    .execute();
  await db.schema.createIndex('memberships_by_network').on('memberships').column('network_id').execute();

  await table('membership_companies', { clustered: true })
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('membership_id', text, ownedBy('memberships'))
    .addColumn('company_id', text, ownedBy('companies'))
    .addPrimaryKeyConstraint('membership_companies_key', ['membership_id', 'company_id'])
    .execute();

  await table('feed_keys')
    .addColumn('id', text, primaryKey)
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('company_id', text, ownedBy('companies'))
    .addColumn('hash', text, (column) => column.notNull().unique())
    .addColumn('label', text, required)
    .addColumn('created_at', integer, required)
    .addColumn('last_used_at', integer)
    .execute();
}
