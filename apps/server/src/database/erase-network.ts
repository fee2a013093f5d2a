import { sql } from 'kysely';
import type { Db } from './schema';

/** Most rows go by cascade. The largest tables do without foreign keys, so every table with a `network_id` is swept. */
export async function eraseNetwork(tx: Db, networkId: string): Promise<void> {
  await tx.deleteFrom('networks').where('id', '=', networkId).execute();
  const tables = await tx.introspection.getTables();
  const ownSchema = tables.find(({ name }) => name === 'membership_companies')?.schema;
  for (const { name, schema, isView, columns } of tables) {
    if (schema !== ownSchema || isView || !columns.some((column) => column.name === 'network_id')) continue;
    await sql`delete from ${sql.table(name)} where network_id = ${networkId}`.execute(tx);
  }
}
