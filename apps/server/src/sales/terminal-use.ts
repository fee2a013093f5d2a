import type { Db } from '../database/schema';
import { onDay } from './store/claims';

/** Whether any stored sale names the terminal, cancelled ones included, since an undo may bring them back. */
export async function terminalHasSales(db: Db, terminalId: string): Promise<boolean> {
  const { network_id, company_id, sales_key } = await db
    .selectFrom('terminals')
    .select(['network_id', 'company_id', 'sales_key'])
    .where('id', '=', terminalId)
    .executeTakeFirstOrThrow();
  if (sales_key === null) return false;

  // A terminal keeps its key after an undo, and keys repeat from one company to the next.
  const days = await db
    .selectFrom('sales_days')
    .select('key')
    .where('company_id', '=', company_id)
    .orderBy('date', 'desc')
    .execute();
  const sales = db
    .selectFrom('sales')
    .select('terminal')
    .where('network_id', '=', network_id)
    .where('terminal', '=', sales_key);
  for (const { key } of days) if (await sales.where(onDay(key)).limit(1).executeTakeFirst()) return true;
  return false;
}
