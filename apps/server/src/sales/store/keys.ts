import type { Db } from '../../database/schema';

type KeyedTable = 'products' | 'sales_segments' | 'sales_suppliers' | 'sales_days';

/** The first free key of a table in a network. A write holds the network's lock, so no other takes it. */
export async function nextKey(db: Db, table: KeyedTable, networkId: string): Promise<number> {
  const last = await db
    .selectFrom(table)
    .select('key')
    .where('network_id', '=', networkId)
    .orderBy('key', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (last?.key ?? 0) + 1;
}
