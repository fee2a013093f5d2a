import type { Db } from '../database/schema';

/** A company with a row in any of these has history, so it is deactivated instead of deleted. */
const HISTORY_TABLES = ['sales_days', 'invoices', 'ledger_totals', 'delivery_orders'] as const;

export async function companyHasData(db: Db, networkId: string, companyId: string): Promise<boolean> {
  for (const table of HISTORY_TABLES) {
    const rows = db.selectFrom(table).select('company_id').where('network_id', '=', networkId);
    if (await rows.where('company_id', '=', companyId).limit(1).executeTakeFirst()) return true;
  }
  return false;
}

/** A terminal gets its key with its first sale, and keeps it after an undo, so the sales themselves are asked. */
export async function terminalHasSales(db: Db, terminalId: string): Promise<boolean> {
  const { network_id, sales_key } = await db
    .selectFrom('terminals')
    .select(['network_id', 'sales_key'])
    .where('id', '=', terminalId)
    .executeTakeFirstOrThrow();
  if (sales_key === null) return false;
  const sales = db.selectFrom('sales').select('terminal').where('network_id', '=', network_id);
  return (await sales.where('terminal', '=', sales_key).limit(1).executeTakeFirst()) !== undefined;
}
